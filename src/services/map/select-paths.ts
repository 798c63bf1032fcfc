import { getWorldSize, type Bounds, type Point } from "@/utils/geo/web-mercator";

import { unwrapBounds } from "./bounds";
import type { IndexedPath, Path, Vertex } from "./path-index";
import type { Viewport } from "./viewport";

// In points.
const MIN_TOLERANCE = 0.5;
const MIN_TOLERANCE_GROWTH = 1.25;
const MAX_TOLERANCE_GROWTH = 3;

function overlaps(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && a.maxX >= b.minX && a.minY <= b.maxY && a.maxY >= b.minY;
}

/** Returns one bit for each side of `viewport` that the point lies beyond; 0 when it is inside. */
function getOutcode({ x, y }: Point, viewport: Bounds): number {
  return (x < viewport.minX ? 1 : x > viewport.maxX ? 2 : 0) | (y < viewport.minY ? 4 : y > viewport.maxY ? 8 : 0);
}

/** A chunk outside `viewport` contributes only its end. */
function listVertices({ start, chunks }: IndexedPath<Path>, viewport: Bounds, tolerance: number): Vertex[] {
  const isSignificant = (vertex: Vertex) => vertex.significance > tolerance;
  const vertices = [start].filter(isSignificant);
  for (const { inner, end, bounds } of chunks) {
    // No inner vertex is more significant than the end.
    if (!isSignificant(end)) continue;
    if (overlaps(bounds, viewport)) vertices.push(...inner.filter(isSignificant));
    vertices.push(end);
  }
  return vertices;
}

/**
 * Drops each vertex that lies beyond the same side of `viewport` as its neighbours. The path stays in one piece, and
 * neither its line nor its fill changes inside the viewport.
 */
function cullVertices(vertices: Vertex[], viewport: Bounds): Vertex[] {
  let previousOutcode = 0;
  return vertices.filter((vertex, index) => {
    const outcode = getOutcode(vertex, viewport);
    const next = vertices[index + 1];
    if (next && (previousOutcode & outcode) !== 0 && (previousOutcode & outcode & getOutcode(next, viewport)) !== 0) {
      return false;
    }
    previousOutcode = outcode;
    return true;
  });
}

/** Returns the paths that reach into `viewport`, simplified until they have at most `maxVertexCount` in total. */
export function selectPaths<Source extends Path>(
  indexedPaths: readonly IndexedPath<Source>[],
  viewport: Viewport,
  maxVertexCount: number,
): Source[] {
  const candidates = indexedPaths
    .map((path) => ({ path, nearestViewport: unwrapBounds(viewport, path.bounds) }))
    .filter(({ path, nearestViewport }) => overlaps(path.bounds, nearestViewport));

  let tolerance = MIN_TOLERANCE / getWorldSize(viewport.zoom);
  while (true) {
    const paths = candidates.map(({ path, nearestViewport }) => ({
      source: path.source,
      vertices: cullVertices(listVertices(path, nearestViewport, tolerance), nearestViewport),
    }));
    const vertexCount = paths.reduce((sum, { vertices }) => sum + vertices.length, 0);
    if (vertexCount <= maxVertexCount) {
      return paths
        .filter(({ vertices }) => vertices.length > 1)
        .map(({ source, vertices }) => toPath(source, vertices));
    }
    tolerance *= Math.min(MAX_TOLERANCE_GROWTH, MIN_TOLERANCE_GROWTH * (vertexCount / maxVertexCount));
  }
}

function toPath<Source extends Path>(source: Source, vertices: Vertex[]): Source {
  const openVertices = source.geometryType === "polygon" ? vertices.slice(0, -1) : vertices;
  return { ...source, coordinates: openVertices.map(({ coordinate }) => coordinate) };
}
