import type { Coordinate, Position } from "@/data/geo";

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getPathLengthM(positions: readonly Position[]): number {
  let lengthM = 0;
  let previous: Position | undefined;
  for (const position of positions) {
    if (previous) lengthM += getDistanceM(previous, position);
    previous = position;
  }
  return lengthM;
}

export function toPosition([lon, lat]: Coordinate): Position {
  return { lat, lon };
}

export function toCoordinate({ lat, lon }: Position): Coordinate {
  return [lon, lat];
}

/** Returns `lon` shifted by whole turns to lie within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}
