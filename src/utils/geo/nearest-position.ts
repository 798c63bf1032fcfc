import type { ZoneShape } from "@/data/entities/zone";
import type { Position } from "@/data/geo";

import { RADIANS_PER_DEGREE, unwrapLongitude } from "./distance";

/** Degrees of latitude east and north of an origin. */
interface Offset {
  x: number;
  y: number;
}

function findNearestOnEdge(start: Offset, end: Offset): Offset {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return start;
  const fraction = Math.max(0, Math.min(1, -(start.x * deltaX + start.y * deltaY) / squaredLength));
  return { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
}

function crossesPositiveXAxis(start: Offset, end: Offset): boolean {
  return start.y > 0 !== end.y > 0 && start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0;
}

/** The point of a zone that is nearest to `origin`: on its outline, or `origin` itself inside a polygon. */
export function findNearestPosition({ geometryType, coordinates }: ZoneShape, origin: Position): Position {
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const referenceLon = unwrapLongitude(coordinates[0]?.[0] ?? 0, origin.lon);
  const vertices = coordinates.map(([lon, lat]) => ({
    x: (unwrapLongitude(lon, referenceLon) - origin.lon) * lonScale,
    y: lat - origin.lat,
  }));
  const isPolygon = geometryType === "polygon";
  let start = vertices.at(isPolygon ? -1 : 0);
  if (!start) throw new RangeError("coordinates.length must be at least 1, received 0");

  let nearest = start;
  let crossingCount = 0;
  for (const end of vertices) {
    const candidate = findNearestOnEdge(start, end);
    if (Math.hypot(candidate.x, candidate.y) < Math.hypot(nearest.x, nearest.y)) nearest = candidate;
    if (crossesPositiveXAxis(start, end)) crossingCount += 1;
    start = end;
  }
  if (isPolygon && crossingCount % 2 === 1) return { lat: origin.lat, lon: origin.lon };
  return { lat: origin.lat + nearest.y, lon: unwrapLongitude(origin.lon + nearest.x / lonScale, 0) };
}
