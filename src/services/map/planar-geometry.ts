import type { Point } from "@/utils/geo/web-mercator";

function getEdges(points: readonly Point[]): [start: Point, end: Point][] {
  return points.map((end, index) => [points[index - 1] ?? end, end]);
}

export function getDistanceToEdge(point: Point, start: Point, end: Point): number {
  const x = point.x - start.x;
  const y = point.y - start.y;
  const edgeX = end.x - start.x;
  const edgeY = end.y - start.y;
  // NaN for an edge of no length, which the comparisons below turn into 0.
  const projection = (x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY);
  const fraction = projection > 1 ? 1 : projection > 0 ? projection : 0;
  const offsetX = x - fraction * edgeX;
  const offsetY = y - fraction * edgeY;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** Infinity when `line` is empty. */
export function getDistanceToLine(point: Point, line: readonly Point[]): number {
  return getEdges(line).reduce((min, [start, end]) => Math.min(min, getDistanceToEdge(point, start, end)), Infinity);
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
