import { useMemo } from "react";

import type { MapCamera, MapInsets } from "@/data/services/map-renderer";
import { selectLiveLine, selectOverlays, type MapContent } from "@/services/map/select-overlays";
import type { Bounds } from "@/utils/geo/web-mercator";

import { useCurrentPosition } from "../location/use-current-position";
import { useLiveSegment } from "../trail/use-live-segment";
import { useMapCamera, type CameraMode } from "./use-map-camera";
import { useMapSize } from "./use-map-size";
import { useViewport } from "./use-viewport";

interface Options {
  expeditionId: string;
  content: MapContent;
  /** What the `fit` mode shows. */
  bounds: Bounds | null;
  insets: MapInsets;
  initialMode: CameraMode;
  initialCamera?: MapCamera;
}

export type InteractiveMapState = ReturnType<typeof useInteractiveMap>;

/** The state that the Map tab and draw mode share. It re-renders its caller on each fix. */
export function useInteractiveMap({ expeditionId, content, insets, ...cameraOptions }: Options) {
  const { size, onLayout } = useMapSize();
  const position = useCurrentPosition();
  const cameraState = useMapCamera({ ...cameraOptions, position, size, insets });
  const viewport = useViewport(cameraState.camera, size);
  const overlays = useMemo(() => selectOverlays(content, viewport), [content, viewport]);

  const liveSegment = useLiveSegment();
  const liveCoordinates = liveSegment?.expeditionId === expeditionId ? liveSegment.coordinates : null;
  const liveLine = useMemo(
    () => liveCoordinates && selectLiveLine(liveCoordinates, viewport),
    [liveCoordinates, viewport],
  );

  return {
    ...cameraState,
    size,
    insets,
    onLayout,
    viewport,
    overlays,
    position,
    liveLine,
    isRecording: liveCoordinates !== null,
  };
}
