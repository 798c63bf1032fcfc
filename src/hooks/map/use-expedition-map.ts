import { useSetAtom } from "jotai";
import { useEffect, useEffectEvent, useMemo } from "react";

import { mapTabCameraAtom } from "@/atoms/map-atoms";
import type { MapInsets } from "@/data/services/map-renderer";
import { getPositionBounds } from "@/services/map/bounds";
import { getContentBounds, type MapContent } from "@/services/map/select-overlays";
import { toCoordinate } from "@/utils/geo/distance";

import { useGoToTarget } from "../go-to/use-go-to-target";
import { useInteractiveMap } from "./use-interactive-map";

/** The Map tab's map: it opens on the whole expedition, follows a recording, and frames a "Go to" target. */
export function useExpeditionMap(expeditionId: string, content: MapContent, insets: MapInsets) {
  const bounds = useMemo(() => getContentBounds(content), [content]);
  const map = useInteractiveMap({ expeditionId, content, bounds, insets, initialMode: bounds ? "fit" : "follow" });
  const { camera, position, isRecording, setMode } = map;
  const goToTarget = useGoToTarget();
  const target = goToTarget?.position;

  const setMapTabCamera = useSetAtom(mapTabCameraAtom);
  useEffect(() => setMapTabCamera({ expeditionId, camera }), [expeditionId, camera, setMapTabCamera]);

  useEffect(() => {
    if (isRecording) setMode("follow");
  }, [isRecording, setMode]);

  const hasPosition = position !== null;
  const frameTarget = useEffectEvent(() => {
    const targetBounds = target && getPositionBounds(position ? [position, target] : [target]);
    if (targetBounds) map.fitBounds(targetBounds);
  });
  useEffect(() => frameTarget(), [target?.lat, target?.lon, hasPosition]);

  const guideLine = position && goToTarget && [position, goToTarget.nearestPosition].map(toCoordinate);
  return { ...map, bounds, guideLine };
}
