import type { Position } from "@/data/geo";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

export const ZONE_WIDTH_DEG = 6;
const ZONE_COUNT = 60;

const MIN_GRID_LAT = -80;
const MAX_GRID_LAT = 84;
const BAND_LETTERS = "CDEFGHJKLMNPQRSTUVWX";
const BAND_HEIGHT_DEG = 8;

/** About 1 km, because a rounded or shortened reference can fall just outside its band. */
const BAND_TOLERANCE_DEG = 0.01;

/** A regular expression group that matches a latitude band. */
export const BAND_GROUP = `([${BAND_LETTERS}])`;

/** UTM and MGRS leave out the polar regions. */
export function isInGrid(lat: number): boolean {
  return lat >= MIN_GRID_LAT && lat < MAX_GRID_LAT;
}

/** Whether `lat` lies in any band from `southernBand` to `northernBand`. */
export function isInBands(lat: number, southernBand: string, northernBand = southernBand): boolean {
  const getSouthLimit = (band: string) => MIN_GRID_LAT + BAND_LETTERS.indexOf(band) * BAND_HEIGHT_DEG;
  const northLimit = northernBand === "X" ? MAX_GRID_LAT : getSouthLimit(northernBand) + BAND_HEIGHT_DEG;
  return lat >= getSouthLimit(southernBand) - BAND_TOLERANCE_DEG && lat <= northLimit + BAND_TOLERANCE_DEG;
}

export function assertInBand(lat: number, band: string): void {
  if (!isInBands(lat, band)) throw new UserFacingError(i18n.t("position.problem.bandMismatch", { band }));
}

export function parseGridZone(text: string): number {
  const zone = Number(text);
  if (zone < 1 || zone > ZONE_COUNT) throw new UserFacingError(i18n.t("position.problem.zoneRange"));
  return zone;
}

/** Avoids two faults of the libraries: zone 61 at 180° E, and a northern band for a latitude such as -1e-20. */
export function normalizeForGrid({ lat, lon }: Position): Position {
  const roundedLon = Number(lon.toFixed(9));
  return { lat: Math.abs(lat) < 1e-9 ? 0 : lat, lon: roundedLon === 180 ? -180 : roundedLon };
}
