import type { Point } from "@/utils/geo/web-mercator";

function getEdges(points: readonly Point[]): [start: Point, end: Point][] {
  return points.map((end, index) => [points[index - 1] ?? end, end]);
}

/** Infinity when `line` is empty. */
export function getDistanceToLine({ x, y }: Point, line: readonly Point[]): number {
  return getEdges(line).reduce((minDistance, [start, end]) => {
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const squaredLength = edgeX * edgeX + edgeY * edgeY;
    const projection = squaredLength === 0 ? 0 : ((x - start.x) * edgeX + (y - start.y) * edgeY) / squaredLength;
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.min(minDistance, Math.hypot(start.x + fraction * edgeX - x, start.y + fraction * edgeY - y));
  }, Infinity);
}

/** Returns the intervals of `x` that are inside the closed `ring` at `y`, from left to right. */
export function getInteriorSpans(ring: readonly Point[], y: number): { left: number; right: number }[] {
  const crossings = getEdges(ring)
    .filter(([start, end]) => start.y > y !== end.y > y)
    .map(([start, end]) => start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x))
    .sort((a, b) => a - b);
  return crossings.flatMap((left, index) => (index % 2 === 0 ? { left, right: crossings[index + 1] ?? left } : []));
}

export function isInsideRing({ x, y }: Point, ring: readonly Point[]): boolean {
  return getInteriorSpans(ring, y).some(({ left, right }) => left <= x && x <= right);
}
