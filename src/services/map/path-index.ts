import type { ZoneGeometryType } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import { projectLatitude, projectLongitude, unwrapX, type Bounds, type Point } from "@/utils/geo/web-mercator";

import { getPointBounds, mergeBounds } from "./bounds";

const CHUNK_EDGE_COUNT = 64;

export interface Path {
  coordinates: Coordinate[];
  /** A path without it is a line. */
  geometryType?: ZoneGeometryType;
}

export interface Vertex extends Point {
  coordinate: Coordinate;
}

/** A run of vertices that is culled as a whole. */
export interface PathChunk {
  /** Its last vertex is the first of the next chunk, so that every edge is inside one chunk's bounds. */
  vertices: Vertex[];
  bounds: Bounds;
}

export interface IndexedPath<Source extends Path> {
  source: Source;
  chunks: PathChunk[];
  bounds: Bounds;
}

/** Projects a path to world units, continuous across the antimeridian. A polygon gets its closing vertex. */
export function projectPath({ coordinates, geometryType }: Path): Vertex[] {
  let x = 0.5;
  const vertices = coordinates.map((coordinate) => {
    x = unwrapX(projectLongitude(coordinate[0]), x);
    return { x, y: projectLatitude(coordinate[1]), coordinate };
  });
  if (geometryType === "polygon" && vertices[0]) vertices.push(vertices[0]);
  return vertices;
}

/** Paths without a vertex are left out. */
export function indexPaths<Source extends Path>(sources: readonly Source[]): IndexedPath<Source>[] {
  return sources.flatMap((source) => {
    const allVertices = projectPath(source);
    const chunks: PathChunk[] = [];
    for (let start = 0; start < allVertices.length; start += CHUNK_EDGE_COUNT) {
      const vertices = allVertices.slice(start, start + CHUNK_EDGE_COUNT + 1);
      chunks.push({ vertices, bounds: getPointBounds(vertices) });
    }
    const bounds = mergeBounds(chunks.map((chunk) => chunk.bounds));
    return bounds ? [{ source, chunks, bounds }] : [];
  });
}
