import { forward, toPoint } from "mgrs";

import type { Position } from "@/data/geo";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

import { unwrapLongitude } from "../geo/distance";
import { normalizeSymbols } from "./angle";
import { assertInBand, BAND_GROUP, normalizeForGrid, parseGridZone } from "./grid-zone";

/** From a 1 km square to a 1 m square. */
const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 10;

/** The column letters of the 100 km squares, indexed by the zone modulo 3. */
const COLUMN_LETTERS = ["STUVWXYZ", "ABCDEFGH", "JKLMNPQR"];
const ROW_LETTERS = "ABCDEFGHJKLMNPQRSTUV";

const MGRS_PATTERN = new RegExp(String.raw`^(\d{1,2}) ?${BAND_GROUP} ?([A-Z]{2}) ?(\d+)(?: (\d+))?$`);

export function formatMgrs(position: Position): string {
  const { lat, lon } = normalizeForGrid(position);
  return forward([lon, lat]).replace(/([A-Z]{2})(\d{5})(\d{5})$/, " $1 $2 $3");
}

export function isMgrsReference(text: string): boolean {
  return MGRS_PATTERN.test(normalizeSymbols(text));
}

/** Returns the centre of the square that `text` names. Throws `UserFacingError` with the cause of a refusal. */
export function parseMgrs(text: string): Position {
  const [, zoneText, band, square, firstDigits = "", secondDigits = ""] =
    MGRS_PATTERN.exec(normalizeSymbols(text)) ?? [];
  const digits = firstDigits + secondDigits;
  if (!zoneText || !band || !square || digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) {
    throw new UserFacingError(i18n.t("position.problem.unreadableMgrs"));
  }
  if (digits.length % 2 !== 0 || (secondDigits && secondDigits.length !== firstDigits.length)) {
    throw new UserFacingError(i18n.t("position.problem.unequalDigits"));
  }
  const zone = parseGridZone(zoneText);
  // toPoint checks neither the square nor the band, and returns a distant position for a wrong letter.
  if (!COLUMN_LETTERS[zone % 3]?.includes(square.charAt(0)) || !ROW_LETTERS.includes(square.charAt(1))) {
    throw new UserFacingError(i18n.t("position.problem.unknownSquare", { zone, square }));
  }
  const [lon, lat] = toPoint(`${zone}${band}${square}${digits}`);
  assertInBand(lat, band);
  return { lat, lon: unwrapLongitude(lon, 0) };
}
