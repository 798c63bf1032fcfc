import { useMemo } from "react";

import type { MapCamera, MapSize } from "@/data/services/map-renderer";
import { getViewport, type Viewport } from "@/services/map/viewport";

/** Returns the same object until the camera leaves the snapped viewport. */
export function useViewport(camera: MapCamera, size: MapSize): Viewport {
  const { zoom, minX, minY, maxX, maxY } = getViewport(camera, size);
  return useMemo(() => ({ zoom, minX, minY, maxX, maxY }), [zoom, minX, minY, maxX, maxY]);
}
