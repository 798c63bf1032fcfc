import { fromLatLon, toLatLon } from "utm";

import type { Position } from "@/data/geo";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

import { unwrapLongitude } from "../geo/distance";
import { normalizeSymbols } from "./angle";
import {
  assertInBand,
  BAND_GROUP,
  isInBands,
  isInGrid,
  normalizeForGrid,
  parseGridZone,
  ZONE_WIDTH_DEG,
} from "./grid-zone";

const MIN_EASTING_M = 100_000;
const MAX_EASTING_M = 900_000;
const MAX_NORTHING_M = 10_000_000;

/** All zones have the same projection, and this one is far from the antimeridian, where `fromLatLon` throws. */
const REFERENCE_ZONE = 31;

const METRES = String.raw`(\d{1,8}(?:[.,]\d+)?)`;
const UTM_PATTERN = new RegExp(String.raw`^(\d{1,2}) ?${BAND_GROUP},? ?${METRES}(?: ?M?E)?[,;]? ${METRES}(?: ?M?N)?$`);

export function formatUtm(position: Position): string {
  const { lat, lon } = normalizeForGrid(position);
  const { zoneNum, zoneLetter, easting, northing } = fromLatLon(lat, lon);
  // Band S is north of the equator, but many programs read S as south. N means north to all of them.
  const letter = zoneLetter === "S" ? "N" : zoneLetter;
  return `${zoneNum}${letter} ${Math.round(easting)} ${Math.round(northing)}`;
}

function unproject(zone: number, eastingM: number, northingM: number, isNorthern: boolean): Position {
  // The southern hemisphere mirrors the northern one.
  const equatorDistanceM = isNorthern ? northingM : MAX_NORTHING_M - northingM;
  const invert = (x: number, y: number) => toLatLon(x, y, REFERENCE_ZONE, undefined, true, false);
  let estimate = invert(eastingM, equatorDistanceM);
  // toLatLon is off by up to 0.8 m at the edge of a zone. fromLatLon is exact to 1 mm, so its residual corrects that.
  if (estimate.latitude >= 0 && isInGrid(estimate.latitude)) {
    const { easting, northing } = fromLatLon(estimate.latitude, estimate.longitude, REFERENCE_ZONE);
    estimate = invert(2 * eastingM - easting, 2 * equatorDistanceM - northing);
  }
  const lon = estimate.longitude + (zone - REFERENCE_ZONE) * ZONE_WIDTH_DEG;
  return { lat: isNorthern ? estimate.latitude : -estimate.latitude, lon: unwrapLongitude(lon, 0) };
}

export function isUtmReference(text: string): boolean {
  const [, , , easting = ""] = UTM_PATTERN.exec(normalizeSymbols(text)) ?? [];
  // "12S 14 30" is in degrees.
  return /^\d{4}/.test(easting);
}

/** The letter is a latitude band, or N or S for a hemisphere. Throws `UserFacingError` with the cause of a refusal. */
export function parseUtm(text: string): Position {
  const [, zoneText, letter, eastingText, northingText] = UTM_PATTERN.exec(normalizeSymbols(text)) ?? [];
  if (!zoneText || !letter || !eastingText || !northingText) {
    throw new UserFacingError(i18n.t("position.problem.unreadableUtm"));
  }
  const zone = parseGridZone(zoneText);
  const eastingM = Number(eastingText.replace(",", "."));
  const northingM = Number(northingText.replace(",", "."));
  if (eastingM < MIN_EASTING_M || eastingM > MAX_EASTING_M) {
    throw new UserFacingError(i18n.t("position.problem.eastingRange"));
  }

  const position = unproject(zone, eastingM, northingM, letter >= "N" && letter !== "S");
  if (northingM > MAX_NORTHING_M || !isInBands(position.lat, "C", "X")) {
    throw new UserFacingError(i18n.t("position.problem.northingRange"));
  }
  if (letter === "S" && isInBands(unproject(zone, eastingM, northingM, true).lat, "S")) {
    const southernBand = fromLatLon(position.lat, position.lon).zoneLetter;
    throw new UserFacingError(i18n.t("position.problem.ambiguousBand", { zone, southernBand }));
  }
  if (letter !== "N" && letter !== "S") assertInBand(position.lat, letter);
  return position;
}
