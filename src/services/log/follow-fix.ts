import type { LocationFix } from "@/data/services/location-provider";
import { getDistanceM } from "@/utils/geo/distance";

import { isRecentFix } from "../recording/location-problem";
import { hasUsableAccuracy } from "../recording/point-filter";
import type { LogLocation } from "./log-fields";

const SETTLING_DURATION_MS = 30_000;
const ASSUMED_ACCURACY_M = 50;

/** The fixes behind the position of a new log. */
export interface FollowedFixes {
  first: LocationFix;
  best: LocationFix;
}

/** iOS reports a negative accuracy for a fix whose coordinates are invalid. */
export function isValidFix({ accuracyM }: LocationFix): boolean {
  return accuracyM === null || accuracyM >= 0;
}

export function toLogLocation({ lat, lon, accuracyM }: LocationFix): LogLocation {
  return { lat, lon, accuracyM: accuracyM !== null && accuracyM > 0 ? accuracyM : null };
}

function getRadiusM(fix: LocationFix): number {
  return toLogLocation(fix).accuracyM ?? ASSUMED_ACCURACY_M;
}

/**
 * Returns `followed` itself unless `fix` improves the position. A log belongs where the form was opened, so a later
 * fix must be more accurate, lie within the first one's accuracy, and arrive while the receiver is still settling.
 */
export function followFix(followed: FollowedFixes | null, fix: LocationFix, now: number): FollowedFixes | null {
  if (!isValidFix(fix) || !isRecentFix(fix, now)) return followed;
  if (!followed) return { first: fix, best: fix };
  const { first, best } = followed;
  const isSettling = fix.timestamp - first.timestamp <= SETTLING_DURATION_MS || !hasUsableAccuracy(best);
  const isSamePlace = getDistanceM(first, fix) <= getRadiusM(first);
  return isSettling && isSamePlace && getRadiusM(fix) < getRadiusM(best) ? { first, best: fix } : followed;
}
