import type { Position } from "@/data/geo";
import type { LocationFix } from "@/data/services/location-provider";
import { getBearingDeg } from "@/utils/geo/bearing";
import { getDistanceM } from "@/utils/geo/distance";
import { findNearestPosition } from "@/utils/geo/nearest-position";

import { hasUsableAccuracy } from "../recording/point-filter";
import { isShape, type Destination } from "./destination";

/** For a log or a line. An area is reached only inside it. */
const ARRIVAL_RADIUS_M = 10;

/** How much farther the user must go before an arrival ends, so that GPS jitter does not repeat the signal. */
const DEPARTURE_MARGIN_M = 10;

export interface Guidance {
  /** The point to walk to: a log's position, or the nearest point of a zone. */
  position: Position;
  distanceM: number;
  bearingDeg: number;
}

export function getGuidance({ geometry }: Destination, origin: Position): Guidance {
  const position = isShape(geometry) ? findNearestPosition(geometry, origin) : geometry;
  return { position, distanceM: getDistanceM(origin, position), bearingDeg: getBearingDeg(origin, position) };
}

export function isArea({ geometry }: Destination): boolean {
  return isShape(geometry) && geometry.geometryType === "polygon";
}

/** A fix of unusable accuracy neither starts nor ends an arrival. */
export function detectArrival(destination: Destination, fix: LocationFix, hadArrived: boolean): boolean {
  if (!hasUsableAccuracy(fix)) return hadArrived;
  const radiusM = (isArea(destination) ? 0 : ARRIVAL_RADIUS_M) + (hadArrived ? DEPARTURE_MARGIN_M : 0);
  return getGuidance(destination, fix).distanceM <= radiusM;
}
