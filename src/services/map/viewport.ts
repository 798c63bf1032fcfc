import type { MapCamera, MapSize } from "@/data/services/map-renderer";
import { getWorldSize, projectPosition, type Bounds } from "@/utils/geo/web-mercator";

/** Points beyond each edge of the map that are drawn too, so that a pan reveals finished content. */
export const OVERSCAN = 128;

const SNAP_SIZE = 64;
const ZOOM_STEP = 0.25;

/** The part of the world that overlays are selected for, and their level of detail. */
export interface Viewport extends Bounds {
  zoom: number;
}

/** The result is snapped outward, so that a small camera move gives an equal viewport and the same overlays. */
export function getViewport(camera: MapCamera, size: MapSize): Viewport {
  const { x, y } = projectPosition(camera.center);
  const zoom = Math.floor(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const step = SNAP_SIZE / getWorldSize(zoom);
  const halfWidth = (size.width / 2 + OVERSCAN) / getWorldSize(camera.zoom);
  const halfHeight = (size.height / 2 + OVERSCAN) / getWorldSize(camera.zoom);
  return {
    zoom,
    minX: Math.floor((x - halfWidth) / step) * step,
    minY: Math.floor((y - halfHeight) / step) * step,
    maxX: Math.ceil((x + halfWidth) / step) * step,
    maxY: Math.ceil((y + halfHeight) / step) * step,
  };
}
