import type { Coordinate } from "@/data/geo";

import { RADIANS_PER_DEGREE, unwrapLongitude } from "./distance";

/** About 5 cm, which absorbs the rounding of coordinates to 7 decimals. */
const COLLINEARITY_TOLERANCE_DEG = 5e-7;

/** In degrees. */
export interface PlanarPoint {
  x: number;
  y: number;
}

function projectAroundPole(coordinates: readonly Coordinate[]): PlanarPoint[] {
  const poleLat = coordinates.reduce((latSum, [, lat]) => latSum + lat, 0) < 0 ? -90 : 90;
  return coordinates.map(([lon, lat]) => {
    const radius = Math.abs(poleLat - lat);
    return { x: radius * Math.cos(lon * RADIANS_PER_DEGREE), y: radius * Math.sin(lon * RADIANS_PER_DEGREE) };
  });
}

/**
 * Projects a ring to the longitude-latitude plane, where GIS tools validate it, with no jump at the antimeridian.
 * A ring that spans 180° of longitude or more can enclose a pole, so it is projected around the nearer pole instead.
 */
export function projectRing(coordinates: readonly Coordinate[]): PlanarPoint[] {
  const referenceLon = coordinates[0]?.[0] ?? 0;
  const points = coordinates.map(([lon, lat]) => ({ x: unwrapLongitude(lon, referenceLon), y: lat }));
  const longitudes = points.map(({ x }) => x);
  return Math.max(...longitudes) - Math.min(...longitudes) < 180 ? points : projectAroundPole(coordinates);
}

function getPlanarDistance(from: PlanarPoint, to: PlanarPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** True when every point lies on the line through the first point and the point farthest from it. */
export function isCollinear(points: readonly PlanarPoint[]): boolean {
  const [start] = points;
  if (!start) return true;
  const end = points.reduce((farthest, point) =>
    getPlanarDistance(start, point) > getPlanarDistance(start, farthest) ? point : farthest,
  );
  // The cross product is a point's distance from the line, multiplied by the line's length.
  const maxCrossProduct = COLLINEARITY_TOLERANCE_DEG * getPlanarDistance(start, end);
  return points.every(
    ({ x, y }) => Math.abs((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)) <= maxCrossProduct,
  );
}
