import type { Coordinate, Position } from "@/data/geo";

import { unwrapLongitude } from "./distance";

/** The mean of the vertices, also across the antimeridian. */
export function getMeanPosition(coordinates: readonly Coordinate[]): Position {
  const [origin] = coordinates;
  if (!origin) throw new RangeError("coordinates.length must be at least 1, received 0");
  let latSum = 0;
  let lonSum = 0;
  for (const [lon, lat] of coordinates) {
    latSum += lat;
    lonSum += unwrapLongitude(lon, origin[0]);
  }
  return { lat: latSum / coordinates.length, lon: unwrapLongitude(lonSum / coordinates.length, 0) };
}
