// The demo valley in the detail that a map needs. All lengths are metres east and north of DEMO_CENTER.

import type { LocalPoint } from "../../demo/demo-center";
import { getElevationM, getRiverEastM, LAKE, RIVER_WIDTH_M } from "../../demo/terrain-model";

export const FLOOR_ELEVATION_M = getElevationM(LAKE.eastM, LAKE.northM);

const FEN_CENTER: LocalPoint = [-500, -300];

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Rises from 0 at `start` to 1 at `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = Math.max(0, Math.min(1, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** A repeatable value from 0 to 1 for each cell of an integer lattice. */
export function hashCell(column: number, row: number): number {
  const mixed = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  const scrambled = Math.imul(mixed ^ (mixed >>> 13), 1274126177);
  return ((scrambled ^ (scrambled >>> 16)) >>> 0) / 2 ** 32;
}

function getFadeWeight(fraction: number): number {
  return fraction * fraction * fraction * (fraction * (fraction * 6 - 15) + 10);
}

function getCornerValue(column: number, row: number, x: number, y: number): number {
  return (hashCell(column, row) - 0.5) * (x - column) + (hashCell(row + 977, column) - 0.5) * (y - row);
}

/** Gradient noise, from about -1 to 1. */
function getNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const eastWeight = getFadeWeight(x - column);
  const south = interpolate(getCornerValue(column, row, x, y), getCornerValue(column + 1, row, x, y), eastWeight);
  const north = interpolate(
    getCornerValue(column, row + 1, x, y),
    getCornerValue(column + 1, row + 1, x, y),
    eastWeight,
  );
  return 3 * interpolate(south, north, getFadeWeight(y - row));
}

function getFractalNoise(eastM: number, northM: number, wavelengthM: number, octaveCount: number): number {
  // The axes are rotated so that the lattice does not show as north-south lines.
  const x = (eastM * 0.8 + northM * 0.6) / wavelengthM;
  const y = (northM * 0.8 - eastM * 0.6) / wavelengthM;
  let sum = 0;
  for (
    let octave = 0, frequency = 1, amplitude = 1;
    octave < octaveCount;
    octave++, frequency *= 2, amplitude *= 0.45
  ) {
    sum += amplitude * getNoise(x * frequency + octave * 7.3, y * frequency);
  }
  return sum;
}

/** The model's elevation, with gullies and hummocks on its slopes and more hills beyond the area of the demo trails. */
export function getDetailedElevationM(eastM: number, northM: number): number {
  const valleyFactor = smoothStep(150, 1500, Math.abs(eastM - getRiverEastM(northM) * 0.3 - 0.08 * northM));
  const outerFactor = smoothStep(1400, 2700, Math.hypot(eastM, northM));
  const outerReliefM = outerFactor * valleyFactor * (150 + 130 * getFractalNoise(eastM, northM, 1700, 2));
  const reliefM = getElevationM(eastM, northM) - FLOOR_ELEVATION_M + outerReliefM;
  const gullyDepth = Math.hypot(getFractalNoise(eastM + 900, northM, 760, 3), 0.09) - 0.3;
  const hummockHeightM = 3.4 * smoothStep(0, 7, reliefM) * getFractalNoise(eastM, northM - 700, 190, 2);
  return FLOOR_ELEVATION_M + reliefM + 40 * smoothStep(0, 150, reliefM) * gullyDepth + hummockHeightM;
}

function getLakeDistanceM(eastM: number, northM: number): number {
  const radiusRatio = Math.hypot((eastM - LAKE.eastM) / LAKE.eastRadiusM, (northM - LAKE.northM) / LAKE.northRadiusM);
  return (radiusRatio - 0.93) * LAKE.northRadiusM + 44 * getFractalNoise(eastM, northM, 260, 3);
}

/** The distance to the nearest shore; negative on water. */
export function getShoreDistanceM(eastM: number, northM: number): number {
  const riverSlope = getRiverEastM(northM + 1) - getRiverEastM(northM);
  const riverDistanceM = Math.abs(eastM - getRiverEastM(northM)) / Math.hypot(1, riverSlope);
  const riverRadiusM = (RIVER_WIDTH_M / 2) * (1.1 + 0.3 * getNoise(northM / 130, 0.5));
  const riverShoreM = riverDistanceM - riverRadiusM;
  const lakeShoreM = getLakeDistanceM(eastM, northM);
  // Rounds the corners where the river meets the lake.
  return Math.min(riverShoreM, lakeShoreM) - Math.max(0, 50 - Math.abs(riverShoreM - lakeShoreM)) ** 2 / 200;
}

/** Positive in woodland, which covers the slopes below the summits, and patches of the river's banks. */
export function getWoodlandIndex(eastM: number, northM: number, elevationM: number): number {
  const reliefM = elevationM - FLOOR_ELEVATION_M;
  const slopeFactor = smoothStep(4, 50, reliefM) - smoothStep(150, 235, reliefM);
  const forestIndex = getFractalNoise(eastM - 4000, northM + 300, 520, 4) + 0.66 * slopeFactor - 0.36;
  const riverDistanceM = Math.abs(eastM - getRiverEastM(northM));
  if (riverDistanceM > 400) return forestIndex;
  return Math.max(forestIndex, 0.6 * getFractalNoise(eastM, northM, 150, 3) + 0.1 - riverDistanceM / 420);
}

export function isMarsh([eastM, northM]: LocalPoint): boolean {
  const widthM = 90 + 190 * getNoise(eastM / 330, northM / 330);
  const isInFen = Math.hypot(eastM - FEN_CENTER[0], northM - FEN_CENTER[1]) < 130 + widthM / 2;
  return (isInFen || getLakeDistanceM(eastM, northM) < widthM) && getShoreDistanceM(eastM, northM) > 14;
}
