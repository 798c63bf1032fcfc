import { MAX_ZOOM, MIN_ZOOM } from "@/constants/map-style";
import type { Position } from "@/data/geo";
import type { MapCamera, MapInsets, MapSize } from "@/data/services/map-renderer";
import { getWorldSize, projectPosition, unprojectPoint, unwrapX, type Bounds } from "@/utils/geo/web-mercator";

import { getBoundsCenter } from "./bounds";

/** Shows a few hundred metres around a position. */
export const WALKING_ZOOM = 17;
export const WORLD_CAMERA: MapCamera = { center: { lat: 20, lon: 0 }, zoom: MIN_ZOOM };

// In points. It keeps a marker on the edge of the fitted bounds whole.
const FIT_PADDING = 36;
const MIN_FIT_EXTENT = 64;

export interface MapFrame {
  size: MapSize;
  insets: MapInsets;
  /** The width, in points, to leave free along the right edge. */
  rightInset?: number;
}

/** Returns the camera that shows `position` midway between the top and bottom panels. */
export function centerCamera(position: Position, zoom: number, { insets, rightInset = 0 }: MapFrame): MapCamera {
  const { x, y } = projectPosition(position);
  const worldSize = getWorldSize(zoom);
  const center = { x: x + rightInset / 2 / worldSize, y: y + (insets.bottom - insets.top) / 2 / worldSize };
  return { center: unprojectPoint(center), zoom };
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `bounds` between the top and bottom panels. */
export function fitCamera(bounds: Bounds, frame: MapFrame, maxZoom = WALKING_ZOOM): MapCamera {
  const { size, insets, rightInset = 0 } = frame;
  const width = Math.max(MIN_FIT_EXTENT, size.width - rightInset - 2 * FIT_PADDING);
  const height = Math.max(MIN_FIT_EXTENT, size.height - insets.top - insets.bottom - 2 * FIT_PADDING);
  const worldSize = Math.min(width / (bounds.maxX - bounds.minX), height / (bounds.maxY - bounds.minY));
  const zoom = Math.max(MIN_ZOOM, Math.min(Math.log2(worldSize / getWorldSize(0)), maxZoom, MAX_ZOOM));
  return centerCamera(unprojectPoint(getBoundsCenter(bounds)), zoom, frame);
}

/** The distance between two positions on a map at `zoom`, in points. */
export function getScreenDistance(from: Position, to: Position, zoom: number): number {
  const start = projectPosition(from);
  const end = projectPosition(to);
  return Math.hypot(unwrapX(end.x, start.x) - start.x, end.y - start.y) * getWorldSize(zoom);
}
