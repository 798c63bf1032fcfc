import simplify from "simplify-js";

import type { Coordinate, Position } from "@/data/geo";

import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, toCoordinate, unwrapLongitude } from "./distance";

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Douglas-Peucker is quadratic and recurses once per vertex on a zigzag. Windows bound both, for one vertex each. */
const WINDOW_STEP_COUNT = 256;

function simplifyWindow(positions: readonly Position[], toleranceM: number): Coordinate[] {
  const origin = positions[0];
  if (!origin) return [];
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const planarPoints = positions.map((position) => ({
    x: unwrapLongitude(position.lon, origin.lon) * lonScale,
    y: position.lat,
    position,
  }));
  // simplify-js returns the objects that it was given, but its types drop their other properties.
  const keptPoints = simplify(planarPoints, toleranceM / METRES_PER_DEGREE) as typeof planarPoints;
  return keptPoints.map(({ position }) => toCoordinate(position));
}

/** Drops the positions that lie within about `toleranceM` of the remaining line. Keeps both ends. */
export function simplifyPath(positions: readonly Position[], toleranceM: number): Coordinate[] {
  const coordinates = positions[0] ? [toCoordinate(positions[0])] : [];
  for (let startIndex = 0; startIndex < positions.length - 1; startIndex += WINDOW_STEP_COUNT) {
    const windowPositions = positions.slice(startIndex, startIndex + WINDOW_STEP_COUNT + 1);
    coordinates.push(...simplifyWindow(windowPositions, toleranceM).slice(1));
  }
  return coordinates;
}
