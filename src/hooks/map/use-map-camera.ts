import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Position } from "@/data/geo";
import type { MapCamera, MapRendererHandle } from "@/data/services/map-renderer";
import { centerCamera, getScreenDistance, WALKING_ZOOM, WORLD_CAMERA, type MapFrame } from "@/services/map/camera";
import { fitCameraAroundControls } from "@/services/map/controls-layout";
import type { Bounds } from "@/utils/geo/web-mercator";

// In points. The camera stays until the user has moved this far, so that most fixes redraw no overlay.
const FOLLOW_THRESHOLD = 40;
const MIN_FOLLOW_ZOOM = 16;

/** `fit` keeps the bounds in view, `follow` keeps the user in view, and `free` leaves the camera to gestures. */
export type CameraMode = "fit" | "follow" | "free";

interface Options extends MapFrame {
  initialMode: CameraMode;
  /** Defaults to the camera of `initialMode`. */
  initialCamera?: MapCamera;
  bounds: Bounds | null;
  position: Position | null;
}

export function useMapCamera({ initialMode, initialCamera, bounds, position, size, insets }: Options) {
  const frame = { size, insets };
  const rendererRef = useRef<MapRendererHandle>(null);
  const [mode, setMode] = useState(initialMode);
  const [requestedBounds, setRequestedBounds] = useState<Bounds | null>(null);
  const [camera, setCamera] = useState(() => {
    if (initialCamera) return initialCamera;
    if (position && (initialMode === "follow" || !bounds)) return centerCamera(position, WALKING_ZOOM, frame);
    return bounds ? fitCameraAroundControls(bounds, frame) : WORLD_CAMERA;
  });

  function centerOnUser(threshold: number) {
    if (!position) return;
    const target = centerCamera(position, camera.zoom < MIN_FOLLOW_ZOOM ? WALKING_ZOOM : camera.zoom, frame);
    if (target.zoom !== camera.zoom || getScreenDistance(camera.center, target.center, camera.zoom) > threshold) {
      rendererRef.current?.animateCamera(target);
    }
  }

  const followUser = useEffectEvent(() => centerOnUser(FOLLOW_THRESHOLD));
  useEffect(() => {
    if (mode === "follow") followUser();
  }, [mode, position, size, insets.top, insets.bottom]);

  const fittedBounds = requestedBounds ?? bounds;
  const applyFit = useEffectEvent(
    () => fittedBounds && rendererRef.current?.animateCamera(fitCameraAroundControls(fittedBounds, frame)),
  );
  useEffect(() => {
    if (mode === "fit") applyFit();
  }, [mode, fittedBounds, size, insets.top, insets.bottom]);

  return {
    rendererRef,
    camera,
    mode,
    setMode,
    onCameraChange: setCamera,
    recentre: () => {
      setMode("follow");
      centerOnUser(0);
    },
    /** Keeps `newBounds` in view as the panels change, until the next gesture. Null returns to the `bounds` option. */
    fitBounds: (newBounds: Bounds | null) => {
      setRequestedBounds(newBounds);
      setMode("fit");
    },
    moveTo: (target: MapCamera) => {
      setMode("free");
      rendererRef.current?.animateCamera(target);
    },
  };
}
