import type { TrackPoint } from "@/data/entities/trail";
import type { Coordinate, Position } from "@/data/geo";

import { DAY_MS, getDayStart, getLocalDay } from "../local-time";
import { getDistanceM } from "./distance";
import { simplifyPath } from "./simplify-path";

const SIMPLIFIED_LINE_TOLERANCE_M = 2;

export interface SegmentTotals {
  pointCount: number;
  distanceM: number;
  /** Each step counts toward the local day of its later point. Steps without a time count toward no day. */
  distanceMByDay: Map<string, number>;
  simplifiedLine: Coordinate[];
}

export function simplifySegment(positions: readonly Position[]): Coordinate[] {
  return simplifyPath(positions, SIMPLIFIED_LINE_TOLERANCE_M);
}

export function computeSegmentTotals(points: readonly TrackPoint[], utcOffsetMin: number): SegmentTotals {
  const distanceMByDay = new Map<string, number>();
  let distanceM = 0;
  let previous: TrackPoint | undefined;
  let day = "";
  let dayStart = Infinity;
  for (const point of points) {
    const stepM = previous ? getDistanceM(previous, point) : 0;
    distanceM += stepM;
    previous = point;
    if (point.recordedAt === null) continue;
    if (point.recordedAt < dayStart || point.recordedAt >= dayStart + DAY_MS) {
      day = getLocalDay(point.recordedAt, utcOffsetMin);
      dayStart = getDayStart(day, utcOffsetMin);
    }
    distanceMByDay.set(day, (distanceMByDay.get(day) ?? 0) + stepM);
  }
  return { pointCount: points.length, distanceM, distanceMByDay, simplifiedLine: simplifySegment(points) };
}
