import type { TrackPoint } from "@/data/entities/trail";

import { getDistanceM } from "./distance";

export const MAX_PROFILE_SAMPLE_COUNT = 120;

/** GPS heights wander by several metres, so a smaller reversal counts as neither ascent nor descent. */
const MIN_REVERSAL_M = 10;

export type ProfilePoint = Pick<TrackPoint, "segment" | "lat" | "lon" | "altitudeM">;

export interface ProfileSample {
  distanceM: number;
  altitudeM: number;
}

export interface ElevationProfile {
  /** Mean heights over equal stretches of the trail, in order. */
  samples: ProfileSample[];
  distanceM: number;
  lowestM: number;
  highestM: number;
  ascentM: number;
  descentM: number;
}

/** Accumulates a profile in constant memory from the points of a trail, in order. */
export class ElevationProfileBuilder {
  private readonly sumsByStretch = new Map<number, ProfileSample & { pointCount: number }>();
  private readonly totals = { distanceM: 0, lowestM: Infinity, highestM: -Infinity, ascentM: 0, descentM: 0 };
  private previousPoint: ProfilePoint | null = null;
  /** The last height that was counted in this segment, and the sign of the change that reached it. */
  private slope: { altitudeM: number; direction: number } | null = null;

  constructor(private readonly trailDistanceM: number) {}

  addPoint(point: ProfilePoint): void {
    if (this.previousPoint?.segment === point.segment) this.totals.distanceM += getDistanceM(this.previousPoint, point);
    else this.slope = null;
    this.previousPoint = point;
    if (point.altitudeM === null) return;
    this.totals.lowestM = Math.min(this.totals.lowestM, point.altitudeM);
    this.totals.highestM = Math.max(this.totals.highestM, point.altitudeM);
    this.addToSlope(point.altitudeM);
    this.addToStretch(point.altitudeM);
  }

  /** Null when there are too few heights to draw a line. */
  getProfile(): ElevationProfile | null {
    const samples = [...this.sumsByStretch.values()].map(({ distanceM, altitudeM, pointCount }) => ({
      distanceM: distanceM / pointCount,
      altitudeM: altitudeM / pointCount,
    }));
    return samples.length < 2 ? null : { samples, ...this.totals };
  }

  private addToSlope(altitudeM: number): void {
    this.slope ??= { altitudeM, direction: 0 };
    const changeM = altitudeM - this.slope.altitudeM;
    const direction = Math.sign(changeM);
    if (direction !== this.slope.direction && Math.abs(changeM) < MIN_REVERSAL_M) return;
    this.totals[direction > 0 ? "ascentM" : "descentM"] += Math.abs(changeM);
    this.slope = { altitudeM, direction };
  }

  private addToStretch(altitudeM: number): void {
    const { distanceM } = this.totals;
    const fraction = this.trailDistanceM > 0 ? Math.min(1, distanceM / this.trailDistanceM) : 0;
    const stretchIndex = Math.round(fraction * (MAX_PROFILE_SAMPLE_COUNT - 1));
    const sums = this.sumsByStretch.get(stretchIndex) ?? { distanceM: 0, altitudeM: 0, pointCount: 0 };
    sums.distanceM += distanceM;
    sums.altitudeM += altitudeM;
    sums.pointCount += 1;
    this.sumsByStretch.set(stretchIndex, sums);
  }
}
