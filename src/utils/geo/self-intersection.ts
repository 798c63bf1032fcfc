import Flatbush from "flatbush";
import { orient2d } from "robust-predicates";

import type { PlanarPoint } from "./planar-ring";

interface Edge {
  start: PlanarPoint;
  end: PlanarPoint;
}

function getBounds({ start, end }: Edge): [minX: number, minY: number, maxX: number, maxY: number] {
  return [Math.min(start.x, end.x), Math.min(start.y, end.y), Math.max(start.x, end.x), Math.max(start.y, end.y)];
}

/** 1 or -1 for the two sides of the line through the edge, and 0 for a point exactly on it. */
function getSide({ start, end }: Edge, { x, y }: PlanarPoint): number {
  return Math.sign(orient2d(start.x, start.y, end.x, end.y, x, y));
}

/** The bounds of the edges must overlap, since that alone decides for collinear edges. */
function doEdgesIntersect(first: Edge, second: Edge): boolean {
  return (
    getSide(first, second.start) * getSide(first, second.end) <= 0 &&
    getSide(second, first.start) * getSide(second, first.end) <= 0
  );
}

/**
 * True when two edges of the closed ring that are not neighbours cross or touch. `ring` needs at least 3 points.
 * An R-tree limits the comparisons to edges whose bounds overlap.
 */
export function hasSelfIntersection(ring: readonly PlanarPoint[]): boolean {
  const edges = ring.map((start, index): Edge => ({ start, end: ring[(index + 1) % ring.length] ?? start }));
  const tree = new Flatbush(edges.length);
  for (const edge of edges) tree.add(...getBounds(edge));
  tree.finish();

  return edges.some((edge, index) =>
    tree.search(...getBounds(edge)).some((otherIndex) => {
      // Compares each pair once, and skips neighbours, which include the first and the last edge.
      const indexDistance = otherIndex - index;
      if (indexDistance <= 1 || indexDistance === edges.length - 1) return false;
      const otherEdge = edges[otherIndex];
      return otherEdge !== undefined && doEdgesIntersect(edge, otherEdge);
    }),
  );
}
