import { MAX_ZOOM, MIN_ZOOM } from "@/constants/map-style";
import type { MapCamera, MapSize } from "@/data/services/map-renderer";
import { projectPosition, TILE_SIZE, unprojectPoint, type Point } from "@/utils/geo/web-mercator";

/** A camera in world units. `x` does not wrap, so a pan across the antimeridian is continuous. */
export type WorldCamera = { x: number; y: number; zoom: number };

export function toWorldCamera({ center, zoom }: MapCamera): WorldCamera {
  return { ...projectPosition(center), zoom };
}

export function toMapCamera(camera: WorldCamera): MapCamera {
  return { center: unprojectPoint(camera), zoom: camera.zoom };
}

// The functions below are worklets. They run on the UI thread, where they can call only worklets declared above them.

function getScale(zoom: number): number {
  "worklet";
  return TILE_SIZE * 2 ** zoom;
}

/** `point` is measured from the top left corner of a view of `size`. */
export function toWorldPoint(camera: WorldCamera, point: Point, size: MapSize): Point {
  "worklet";
  const scale = getScale(camera.zoom);
  return { x: camera.x + (point.x - size.width / 2) / scale, y: camera.y + (point.y - size.height / 2) / scale };
}

/** Moves the content by `deltaX` and `deltaY` points. */
export function panCamera({ x, y, zoom }: WorldCamera, deltaX: number, deltaY: number): WorldCamera {
  "worklet";
  const scale = getScale(zoom);
  return { x: x - deltaX / scale, y: Math.min(1, Math.max(0, y - deltaY / scale)), zoom };
}

/** Keeps the content under `focus` in place. */
export function zoomCamera(camera: WorldCamera, zoomDelta: number, focus: Point, size: MapSize): WorldCamera {
  "worklet";
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + zoomDelta));
  const { x, y } = toWorldPoint(camera, focus, size);
  return panCamera({ x, y, zoom }, focus.x - size.width / 2, focus.y - size.height / 2);
}

/** The distance between the centres, in points at the higher of the two zooms. */
export function getCameraDistance(from: WorldCamera, to: WorldCamera): number {
  "worklet";
  return Math.hypot(to.x - from.x, to.y - from.y) * getScale(Math.max(from.zoom, to.zoom));
}

/** The transform that makes content drawn for `from` look as it does through `to`. */
export function getCameraTransform(from: WorldCamera, to: WorldCamera) {
  "worklet";
  const scale = getScale(to.zoom);
  return [
    { translateX: (from.x - to.x) * scale },
    { translateY: (from.y - to.y) * scale },
    { scale: 2 ** (to.zoom - from.zoom) },
  ];
}

/** Returns the index in `points` (world units) of the nearest one within `radius` points of `target`, or -1. */
export function findNearestPoint(points: readonly Point[], target: Point, radius: number, zoom: number): number {
  "worklet";
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x - Math.round(x - target.x), y - target.y));
  const minDistance = Math.min(...distances);
  return minDistance * getScale(zoom) <= radius ? distances.indexOf(minDistance) : -1;
}
