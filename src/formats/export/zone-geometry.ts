import type { ZoneShape } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import { cutLineAtAntimeridian, cutPolygonAtAntimeridian } from "@/utils/geo/antimeridian";

export type ZoneGeometry =
  | { type: "LineString"; coordinates: Coordinate[] }
  | { type: "MultiLineString" | "Polygon"; coordinates: Coordinate[][] }
  | { type: "MultiPolygon"; coordinates: Coordinate[][][] };

/** A zone's shape for the formats that are drawn on a plane: GeoJSON and WKT. */
export function getZoneGeometry({ geometryType, coordinates }: ZoneShape): ZoneGeometry {
  if (geometryType === "line") {
    const lines = cutLineAtAntimeridian(coordinates);
    return lines.length === 1 ? { type: "LineString", coordinates } : { type: "MultiLineString", coordinates: lines };
  }
  const rings = cutPolygonAtAntimeridian(coordinates);
  return rings.length === 1
    ? { type: "Polygon", coordinates: rings }
    : { type: "MultiPolygon", coordinates: rings.map((ring) => [ring]) };
}
