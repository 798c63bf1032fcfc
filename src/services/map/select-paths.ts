import simplify from "simplify-js";

import { getWorldSize, type Bounds } from "@/utils/geo/web-mercator";

import { unwrapBounds } from "./bounds";
import type { IndexedPath, Path, Vertex } from "./path-index";
import type { Viewport } from "./viewport";

// Tolerances are in points.
const MIN_TOLERANCE = 0.5;
const MAX_INITIAL_TOLERANCE = 4;
const TOLERANCE_GROWTH = 1.5;

/** Returns one bit for each side of `viewport` that `bounds` lies wholly beyond; 0 when they overlap. */
function getOutcode(bounds: Bounds, viewport: Bounds): number {
  return (
    (bounds.maxX < viewport.minX ? 1 : 0) |
    (bounds.minX > viewport.maxX ? 2 : 0) |
    (bounds.maxY < viewport.minY ? 4 : 0) |
    (bounds.minY > viewport.maxY ? 8 : 0)
  );
}

/**
 * Replaces each run of chunks beyond one side of `viewport` by a single edge, which is beyond that side too.
 * The path stays in one piece, and a polygon's fill inside the viewport is unchanged.
 */
function cullVertices({ chunks, bounds }: IndexedPath<Path>, viewport: Bounds): Vertex[] {
  const nearestViewport = unwrapBounds(viewport, bounds);
  if (getOutcode(bounds, nearestViewport) !== 0) return [];
  const keptVertices: Vertex[] = [];
  let runOutcode = 0;
  for (const { vertices, bounds: chunkBounds } of chunks) {
    const outcode = getOutcode(chunkBounds, nearestViewport);
    runOutcode &= outcode;
    // This removes the shared vertex, which is either added again or lies within the hidden run.
    keptVertices.pop();
    if (outcode === 0) keptVertices.push(...vertices);
    else if (runOutcode !== 0) keptVertices.push(...vertices.slice(-1));
    else {
      keptVertices.push(...vertices.slice(0, 1), ...vertices.slice(-1));
      runOutcode = outcode;
    }
  }
  return keptVertices;
}

/** Returns no vertex when the whole path is smaller than `tolerance`. */
function simplifyVertices(vertices: Vertex[], tolerance: number): Vertex[] {
  // simplify-js returns the objects that it was given, but its types drop their other properties.
  const keptVertices = simplify(vertices, tolerance) as Vertex[];
  const [first, second, third] = keptVertices;
  if (!first || !second) return [];
  return third || Math.hypot(second.x - first.x, second.y - first.y) > tolerance ? keptVertices : [];
}

function countVertices(paths: readonly { vertices: Vertex[] }[]): number {
  return paths.reduce((sum, { vertices }) => sum + vertices.length, 0);
}

/** Returns the paths that reach into `viewport`, simplified until they have at most `maxVertexCount` in total. */
export function selectPaths<Source extends Path>(
  indexedPaths: readonly IndexedPath<Source>[],
  viewport: Viewport,
  maxVertexCount: number,
): Source[] {
  let paths = indexedPaths.map((path) => ({ source: path.source, vertices: cullVertices(path, viewport) }));
  // A crowded view starts coarser: passes that cannot reach the limit would take most of the time.
  const crowding = Math.sqrt(countVertices(paths) / maxVertexCount);
  let tolerance = Math.min(MAX_INITIAL_TOLERANCE, Math.max(1, crowding) * MIN_TOLERANCE) / getWorldSize(viewport.zoom);
  do {
    paths = paths.filter(({ vertices }) => vertices.length > 0);
    for (const path of paths) path.vertices = simplifyVertices(path.vertices, tolerance);
    tolerance *= TOLERANCE_GROWTH;
  } while (countVertices(paths) > maxVertexCount);

  return paths
    .filter(({ vertices }) => vertices.length > 0)
    .map(({ source, vertices }) => {
      const openVertices = source.geometryType === "polygon" ? vertices.slice(0, -1) : vertices;
      return { ...source, coordinates: openVertices.map(({ coordinate }) => coordinate) };
    });
}
