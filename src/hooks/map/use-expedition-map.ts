import { useSetAtom } from "jotai";
import { useEffect, useEffectEvent, useMemo } from "react";

import { mapTabCameraAtom } from "@/atoms/map-atoms";
import type { MapInsets } from "@/data/services/map-renderer";
import { listPositions } from "@/services/go-to/destination";
import { getGuidance } from "@/services/go-to/guidance";
import { getPositionBounds } from "@/services/map/bounds";
import { getContentBounds, type MapContent } from "@/services/map/select-overlays";
import { toCoordinate } from "@/utils/geo/distance";

import { useActiveDestination } from "../go-to/use-active-destination";
import { useInteractiveMap } from "./use-interactive-map";

/** The Map tab's map: it opens on the whole expedition, follows a recording, and frames a "Go to" destination. */
export function useExpeditionMap(expeditionId: string, content: MapContent, insets: MapInsets) {
  const bounds = useMemo(() => getContentBounds(content), [content]);
  const map = useInteractiveMap({ expeditionId, content, bounds, insets, initialMode: bounds ? "fit" : "follow" });
  const { camera, position, isRecording, setMode } = map;
  const destination = useActiveDestination();

  const setMapTabCamera = useSetAtom(mapTabCameraAtom);
  useEffect(() => setMapTabCamera({ expeditionId, camera }), [expeditionId, camera, setMapTabCamera]);

  useEffect(() => {
    if (isRecording) setMode("follow");
  }, [isRecording, setMode]);

  const hasPosition = position !== null;
  const frameDestination = useEffectEvent(() => {
    if (destination) map.fitBounds(getPositionBounds(listPositions(destination).concat(position ?? [])));
  });
  useEffect(() => frameDestination(), [destination, hasPosition]);

  const guideLine = useMemo(
    () => position && destination && [position, getGuidance(destination, position).position].map(toCoordinate),
    [position, destination],
  );
  return { ...map, bounds, guideLine, isGuiding: destination !== null };
}
