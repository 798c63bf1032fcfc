import type { Position } from "@/data/geo";

import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, unwrapLongitude } from "./distance";

export const TILE_SIZE = 256;

// The latitude at which the projected world is square.
const MAX_LATITUDE = 85.0511287798066;

export interface Point {
  x: number;
  y: number;
}

/** A rectangle in world units. Across the antimeridian, `minX` is below 0 or `maxX` is above 1. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The width and height of the world, in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLatitude(lat: number): number {
  const clampedLat = lat > MAX_LATITUDE ? MAX_LATITUDE : lat < -MAX_LATITUDE ? -MAX_LATITUDE : lat;
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

/** Returns world units: `x` runs from 0 at 180° W to 1 at 180° E, and `y` from 0 in the north to 1 in the south. */
export function projectPosition({ lat, lon }: Position): Point {
  return { x: projectLongitude(lon), y: projectLatitude(lat) };
}

/** Returns a valid position for any point: `x` wraps around the world, and `y` is clamped to it. */
export function unprojectPoint({ x, y }: Point): Position {
  const clampedY = Math.min(1, Math.max(0, y));
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * clampedY))) / RADIANS_PER_DEGREE,
    lon: unwrapLongitude((x - 0.5) * 360, 0),
  };
}

/** Returns `x` shifted by whole worlds to lie within half a world of `referenceX`. */
export function unwrapX(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}
