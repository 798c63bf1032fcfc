import type { Coordinate } from "@/data/geo";

import { formatDecimal } from "../export/format-decimal";
import type { ZoneGeometry } from "../export/zone-geometry";

function formatPath(coordinates: readonly Coordinate[]): string {
  return `(${coordinates.map((coordinate) => `${formatDecimal(coordinate[0])} ${formatDecimal(coordinate[1])}`).join(", ")})`;
}

function formatPaths(paths: readonly Coordinate[][]): string {
  return `(${paths.map(formatPath).join(", ")})`;
}

export function formatWkt(geometry: ZoneGeometry | { type: "Point"; coordinates: Coordinate }): string {
  switch (geometry.type) {
    case "Point":
      return `POINT ${formatPath([geometry.coordinates])}`;
    case "LineString":
      return `LINESTRING ${formatPath(geometry.coordinates)}`;
    case "MultiLineString":
      return `MULTILINESTRING ${formatPaths(geometry.coordinates)}`;
    case "Polygon":
      return `POLYGON ${formatPaths(geometry.coordinates)}`;
    case "MultiPolygon":
      return `MULTIPOLYGON (${geometry.coordinates.map(formatPaths).join(", ")})`;
  }
}
