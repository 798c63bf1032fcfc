import { Geodesic } from "geographiclib-geodesic";

import { MAX_ZONE_VERTEX_COUNT, type Zone, type ZoneGeometryType, type ZoneShape } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import { i18n } from "@/i18n";

import { getPathLengthM, toPosition } from "./distance";
import { isCollinear, projectRing } from "./planar-ring";
import { hasSelfIntersection } from "./self-intersection";

const SQUARE_METRES_PER_HECTARE = 10_000;

const MIN_VERTEX_COUNTS: Record<ZoneGeometryType, number> = { polygon: 3, line: 2 };

export type ShapeProblem =
  "tooFewPolygonVertices" | "tooFewLineVertices" | "tooManyVertices" | "collinearVertices" | "selfIntersection";

export type ShapeMeasurements = Pick<Zone, "areaHa" | "lengthM">;

export function isSameCoordinate([lon, lat]: Coordinate, other: Coordinate | undefined): boolean {
  return other !== undefined && lat === other[1] && (lon - other[0]) % 360 === 0;
}

/** Removes each vertex that repeats the previous one, and a polygon's closing duplicate. */
export function removeRepeatedVertices({ geometryType, coordinates }: ZoneShape): ZoneShape {
  const vertices = coordinates.filter((vertex, index) => !isSameCoordinate(vertex, coordinates[index - 1]));
  const [firstVertex] = vertices;
  const isClosed = firstVertex !== undefined && vertices.length > 1 && isSameCoordinate(firstVertex, vertices.at(-1));
  return { geometryType, coordinates: geometryType === "polygon" && isClosed ? vertices.slice(0, -1) : vertices };
}

/** Returns why `shape` cannot be a zone, or null. Repeated vertices count once. A line may cross itself. */
export function findShapeProblem(shape: ZoneShape): ShapeProblem | null {
  const { geometryType, coordinates } = removeRepeatedVertices(shape);
  if (coordinates.length > MAX_ZONE_VERTEX_COUNT) return "tooManyVertices";
  if (geometryType === "line") return coordinates.length < MIN_VERTEX_COUNTS.line ? "tooFewLineVertices" : null;
  if (coordinates.length < MIN_VERTEX_COUNTS.polygon) return "tooFewPolygonVertices";
  const ring = projectRing(coordinates);
  if (isCollinear(ring)) return "collinearVertices";
  return hasSelfIntersection(ring) ? "selfIntersection" : null;
}

export function describeShapeProblem(problem: ShapeProblem): string {
  if (problem === "tooManyVertices") return i18n.t("validation.vertexLimit", { max: MAX_ZONE_VERTEX_COUNT });
  return i18n.t(`zone.shapeProblem.${problem}`);
}

function getAreaHa(coordinates: readonly Coordinate[]): number {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const [lon, lat] of coordinates) polygon.AddPoint(lat, lon);
  // A signed result makes a clockwise ring negative, rather than the rest of the Earth's surface.
  const { area = 0 } = polygon.Compute(false, true);
  return Math.abs(area) / SQUARE_METRES_PER_HECTARE;
}

/** A polygon has an area on the WGS 84 ellipsoid, and a line has a great-circle length. */
export function measureShape({ geometryType, coordinates }: ZoneShape): ShapeMeasurements {
  return geometryType === "polygon"
    ? { areaHa: getAreaHa(coordinates), lengthM: null }
    : { areaHa: null, lengthM: getPathLengthM(coordinates.map(toPosition)) };
}

export function getPerimeterM(coordinates: readonly Coordinate[]): number {
  return getPathLengthM([...coordinates, ...coordinates.slice(0, 1)].map(toPosition));
}
