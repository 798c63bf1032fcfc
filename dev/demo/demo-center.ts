import type { Position } from "@/data/geo";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "@/utils/geo/distance";

export const DEMO_CENTER: Position = { lat: 45.77218, lon: 14.35765 };

/** Metres east and north of `DEMO_CENTER`. */
export type LocalPoint = readonly [eastM: number, northM: number];

const METRES_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const METRES_PER_LON_DEGREE = METRES_PER_LAT_DEGREE * Math.cos(DEMO_CENTER.lat * RADIANS_PER_DEGREE);

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

export function localPointToPosition([eastM, northM]: LocalPoint): Position {
  return {
    lat: roundDegrees(DEMO_CENTER.lat + northM / METRES_PER_LAT_DEGREE),
    lon: roundDegrees(DEMO_CENTER.lon + eastM / METRES_PER_LON_DEGREE),
  };
}

export function positionToLocalPoint({ lat, lon }: Position): LocalPoint {
  return [(lon - DEMO_CENTER.lon) * METRES_PER_LON_DEGREE, (lat - DEMO_CENTER.lat) * METRES_PER_LAT_DEGREE];
}
