import type { Position } from "@/data/geo";
import { projectPosition, unwrapX, type Bounds, type Point } from "@/utils/geo/web-mercator";

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** `points` must not be empty. Their `x` is taken as it is, without unwrapping. */
export function getPointBounds(points: readonly Point[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  points.forEach(({ x, y }) => {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  });
  return { minX, minY, maxX, maxY };
}

/** The bounds of points that may lie on both sides of the antimeridian, or null when there are none. */
export function getWrappedBounds(points: readonly Point[]): Bounds | null {
  const [origin] = points;
  return origin ? getPointBounds(points.map(({ x, y }) => ({ x: unwrapX(x, origin.x), y }))) : null;
}

export function getPositionBounds(positions: readonly Position[]): Bounds | null {
  return getWrappedBounds(positions.map(projectPosition));
}

/** Shifts `bounds` by whole worlds to the copy that is nearest to `reference`. */
export function unwrapBounds(bounds: Bounds, reference: Bounds): Bounds {
  const shift = Math.round((bounds.minX + bounds.maxX - reference.minX - reference.maxX) / 2);
  return shift === 0 ? bounds : { ...bounds, minX: bounds.minX - shift, maxX: bounds.maxX - shift };
}

export function mergeBounds(boundsList: readonly (Bounds | null)[]): Bounds | null {
  return boundsList.reduce((merged, bounds) => {
    if (!merged || !bounds) return merged ?? bounds;
    const { minX, minY, maxX, maxY } = unwrapBounds(bounds, merged);
    return {
      minX: Math.min(merged.minX, minX),
      minY: Math.min(merged.minY, minY),
      maxX: Math.max(merged.maxX, maxX),
      maxY: Math.max(merged.maxY, maxY),
    };
  }, null);
}
