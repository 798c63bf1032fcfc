import type { Position } from "@/data/geo";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

import { isSingleAngle, normalizeSymbols, parseAngle } from "./angle";
import { isMgrsReference, parseMgrs } from "./mgrs-reference";
import { isUtmReference, parseUtm } from "./utm-reference";

/** Each captures the two angles of a pair whose boundary is explicit. */
const PAIR_PATTERNS = [
  /^([^;/]+)[;/]([^;/]+)$/,
  /^([^NSEW]+[NSEW])[ ,]*([^NSEW]+[NSEW])$/,
  /^([NSEW][^NSEW]*[^NSEW, ])[ ,]*([NSEW][^NSEW]+)$/,
  /^(.+?)(?: , ?|, )(.+)$/,
];

function splitInHalf(text: string, separator: string): [string, string] | null {
  const parts = text.split(separator);
  if (parts.length % 2 !== 0) return null;
  return [parts.slice(0, parts.length / 2).join(separator), parts.slice(parts.length / 2).join(separator)];
}

function splitPair(text: string): [string, string] {
  for (const pattern of PAIR_PATTERNS) {
    const [, first, second] = pattern.exec(text) ?? [];
    if (first && second) return [first, second];
  }
  const spacedPair = splitInHalf(text, " ");
  if (spacedPair) return spacedPair;
  const commaPair = isSingleAngle(text) ? null : splitInHalf(text, ",");
  if (commaPair) return commaPair;
  throw new UserFacingError(i18n.t(`position.problem.${text.includes(",") ? "ambiguousComma" : "ambiguousPair"}`));
}

/**
 * Reads a whole position in any format. The latitude comes first, unless hemisphere letters say otherwise.
 * Throws `UserFacingError` with the cause of a refusal.
 */
export function parsePosition(text: string): Position {
  if (isMgrsReference(text)) return parseMgrs(text);
  if (isUtmReference(text)) return parseUtm(text);
  const [first, second] = splitPair(normalizeSymbols(text).replace(/^\((.*)\)$/, "$1"));
  const isLongitudeFirst = /[EW]/.test(first) && /[NS]/.test(second);
  const [latText, lonText] = isLongitudeFirst ? [second, first] : [first, second];
  return { lat: parseAngle(latText, "lat"), lon: parseAngle(lonText, "lon") };
}
