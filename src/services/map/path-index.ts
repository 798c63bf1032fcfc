import type { ZoneGeometryType } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import { projectLatitude, projectLongitude, unwrapX, type Bounds, type Point } from "@/utils/geo/web-mercator";

import { getPointBounds, mergeBounds } from "./bounds";
import { getDistanceToEdge } from "./planar-geometry";

const CHUNK_EDGE_COUNT = 32;

export interface Path {
  coordinates: Coordinate[];
  /** A path without it is a line. */
  geometryType?: ZoneGeometryType;
}

export interface Vertex extends Point {
  coordinate: Coordinate;
  /** The highest simplification tolerance, in world units, at which the vertex is kept. `indexPaths` sets it. */
  significance: number;
}

/** A run of edges that is culled as a whole. */
export interface PathChunk {
  /** The vertices between its ends. */
  inner: Vertex[];
  /** Also the start of the next chunk. */
  end: Vertex;
  bounds: Bounds;
}

export interface IndexedPath<Source extends Path> {
  source: Source;
  start: Vertex;
  chunks: PathChunk[];
  bounds: Bounds;
}

/** Projects a path to world units, continuous across the antimeridian. A polygon gets its closing vertex. */
export function projectPath({ coordinates, geometryType }: Path): Vertex[] {
  let x = 0.5;
  const vertices = coordinates.map((coordinate) => {
    x = unwrapX(projectLongitude(coordinate[0]), x);
    return { x, y: projectLatitude(coordinate[1]), coordinate, significance: 0 };
  });
  if (geometryType === "polygon" && vertices[0]) vertices.push(vertices[0]);
  return vertices;
}

/**
 * Runs Douglas-Peucker between two indexes with no tolerance, and records on each vertex the distance at which it was
 * chosen, which simplify-js does not expose. Simplifying for any zoom is then a filter. Returns the highest
 * significance that it found.
 */
function rankVertices(vertices: Vertex[], startIndex: number, endIndex: number, limit = Infinity): number {
  const start = vertices[startIndex];
  const end = vertices[endIndex];
  if (!start || !end) return 0;
  let farthestIndex = -1;
  let maxDistance = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const distance = getDistanceToEdge(vertices[index] ?? start, start, end);
    if (distance > maxDistance) {
      farthestIndex = index;
      maxDistance = distance;
    }
  }
  const farthest = vertices[farthestIndex];
  if (!farthest) return 0;
  const significance = Math.min(maxDistance, limit);
  raiseSignificance(farthest, significance);
  if (farthestIndex - startIndex > 1) rankVertices(vertices, startIndex, farthestIndex, significance);
  if (endIndex - farthestIndex > 1) rankVertices(vertices, farthestIndex, endIndex, significance);
  return significance;
}

function raiseSignificance(vertex: Vertex, significance: number): void {
  if (significance > vertex.significance) vertex.significance = significance;
}

function indexChunk(vertices: Vertex[], start: Vertex): PathChunk {
  const end = vertices.at(-1) ?? start;
  // The ends outlast every vertex between them.
  const significance = rankVertices(vertices, 0, vertices.length - 1);
  raiseSignificance(start, significance);
  raiseSignificance(end, significance);
  return { inner: vertices.slice(1, -1), end, bounds: getPointBounds(vertices) };
}

/** Ranks vertices within each chunk and then the chunks' ends, which keeps the time linear for a very long trail. */
function indexPath<Source extends Path>(source: Source): IndexedPath<Source> | null {
  const vertices = projectPath(source);
  const [start] = vertices;
  if (!start) return null;
  const chunks: PathChunk[] = [];
  for (let index = 0; index < vertices.length - 1; index += CHUNK_EDGE_COUNT) {
    chunks.push(indexChunk(vertices.slice(index, index + CHUNK_EDGE_COUNT + 1), chunks.at(-1)?.end ?? start));
  }
  rankVertices([start, ...chunks.map(({ end }) => end)], 0, chunks.length);

  const bounds = mergeBounds(chunks.map((chunk) => chunk.bounds)) ?? getPointBounds(vertices);
  // The whole path disappears once it is smaller than the tolerance.
  const diagonal = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  raiseSignificance(start, diagonal);
  raiseSignificance(vertices.at(-1) ?? start, diagonal);
  return { source, start, chunks, bounds };
}

/** Paths without a vertex are left out. */
export function indexPaths<Source extends Path>(sources: readonly Source[]): IndexedPath<Source>[] {
  return sources.flatMap((source) => indexPath(source) ?? []);
}
