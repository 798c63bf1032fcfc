import { Geodesic } from "geographiclib-geodesic";

import type { Position } from "@/data/geo";

const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** The initial direction of the shortest path, in degrees clockwise from true north, from 0 to below 360. */
export function getBearingDeg(from: Position, to: Position): number {
  const { azi1 = 0 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.AZIMUTH);
  return (azi1 + 360) % 360;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const index = Math.round((bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? "n";
}
