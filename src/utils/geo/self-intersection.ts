import { orient2d } from "robust-predicates";

import type { PlanarPoint } from "./planar-ring";

interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

interface Edge extends Bounds {
  start: PlanarPoint;
  end: PlanarPoint;
  halves: null;
}

/** Consecutive edges as a binary tree, with the bounds of each subtree. */
type Chain = Edge | (Bounds & { halves: { first: Chain; second: Chain } });

function createEdge(start: PlanarPoint, end: PlanarPoint): Edge {
  return {
    minX: Math.min(start.x, end.x),
    minY: Math.min(start.y, end.y),
    maxX: Math.max(start.x, end.x),
    maxY: Math.max(start.y, end.y),
    start,
    end,
    halves: null,
  };
}

function createChain(edges: readonly Edge[]): Chain {
  const firstEdge = edges[0];
  if (!firstEdge) throw new RangeError("edges must not be empty");
  if (edges.length === 1) return firstEdge;
  const middleIndex = Math.floor(edges.length / 2);
  const first = createChain(edges.slice(0, middleIndex));
  const second = createChain(edges.slice(middleIndex));
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
    halves: { first, second },
  };
}

function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX && second.minX <= first.maxX && first.minY <= second.maxY && second.minY <= first.maxY
  );
}

/** 1 or -1 for the two sides of the line through the edge, and 0 for a point exactly on it. */
function getSide({ start, end }: Edge, { x, y }: PlanarPoint): number {
  return Math.sign(orient2d(start.x, start.y, end.x, end.y, x, y));
}

/** The bounds of the edges must overlap, since that alone decides for collinear edges. */
function doEdgesIntersect(first: Edge, second: Edge): boolean {
  // Compares by identity: two vertices at one position are a contact, and only neighbours share a point object.
  const areNeighbours = first.end === second.start || first.start === second.end;
  return (
    !areNeighbours &&
    getSide(first, second.start) * getSide(first, second.end) <= 0 &&
    getSide(second, first.start) * getSide(second, first.end) <= 0
  );
}

/** Each call exchanges the chains, so that they are halved in turn. */
function doChainsIntersect(chain: Chain, other: Chain): boolean {
  if (!doBoundsOverlap(chain, other)) return false;
  if (chain.halves)
    return doChainsIntersect(other, chain.halves.first) || doChainsIntersect(other, chain.halves.second);
  return other.halves ? doChainsIntersect(other, chain) : doEdgesIntersect(chain, other);
}

function doesChainIntersectItself({ halves }: Chain): boolean {
  if (!halves) return false;
  const { first, second } = halves;
  return doesChainIntersectItself(first) || doesChainIntersectItself(second) || doChainsIntersect(first, second);
}

/** True when two edges of the closed ring that are not neighbours cross or touch. `ring` needs at least 3 points. */
export function hasSelfIntersection(ring: readonly PlanarPoint[]): boolean {
  const edges = ring.map((start, index) => createEdge(start, ring[(index + 1) % ring.length] ?? start));
  return doesChainIntersectItself(createChain(edges));
}
