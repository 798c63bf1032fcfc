import type { FixEvent, RecordingEvent, SegmentProgress } from "@/data/recording";
import type { LocationFix } from "@/data/services/location-provider";
import { getDistanceM } from "@/utils/geo/distance";
import { getLocalDay } from "@/utils/local-time";

import { isFarEnough, isJump, isNextPoint } from "./point-filter";

const JUMP_CONFIRMATION_MS = 30_000;
const MIN_CONFIRMING_FIX_COUNT = 2;

interface IndexedFix {
  pointIndex: number;
  fix: LocationFix;
}

export function createSegmentProgress(
  segment: number,
  { timestamp, utcOffsetMin }: Pick<RecordingEvent, "timestamp" | "utcOffsetMin">,
): SegmentProgress {
  return {
    segment,
    startedAt: timestamp,
    utcOffsetMin,
    pointCount: 0,
    distanceM: 0,
    distanceMByDay: {},
    lastActivityAt: timestamp,
    lastStoredFix: null,
    lastPlausibleFix: null,
    unstoredPathLengthM: 0,
    jumpEvents: [],
  };
}

/** Turns fixes, in time order, into the points and totals of one segment. It performs no I/O. */
export class SegmentBuilder {
  /** The points added since construction. A repeated `pointIndex` replaces the earlier point. */
  readonly newPoints: IndexedFix[] = [];
  endedAt: number | null = null;

  constructor(public progress: SegmentProgress) {}

  recordActivity(timestamp: number): void {
    this.update({ lastActivityAt: timestamp });
  }

  addUsableFix(event: FixEvent): void {
    const { lastPlausibleFix, jumpEvents } = this.progress;
    if (this.continuesJump(event)) this.update({ jumpEvents: [...jumpEvents, event] });
    else if (lastPlausibleFix && isJump(lastPlausibleFix, event)) this.update({ jumpEvents: [event] });
    else this.addPlausibleFix(event);
  }

  /** Whether the fixes after a jump have agreed for long enough to be trusted over those before it. */
  isJumpConfirmed(): boolean {
    const { jumpEvents, lastActivityAt, lastPlausibleFix } = this.progress;
    if (!lastPlausibleFix || jumpEvents.length < MIN_CONFIRMING_FIX_COUNT) return false;
    return lastActivityAt - lastPlausibleFix.timestamp >= JUMP_CONFIRMATION_MS;
  }

  hasWrongFirstPoint(): boolean {
    return this.progress.pointCount === 1 && this.progress.jumpEvents.length >= MIN_CONFIRMING_FIX_COUNT;
  }

  replaceFirstPoint(): void {
    const { jumpEvents } = this.progress;
    this.update({ pointCount: 0, lastStoredFix: null });
    for (const event of jumpEvents) this.addPlausibleFix(event);
  }

  /** Stores the last fix even if it was early or looked like drift, so that the segment keeps its full length. */
  close(endedAt: number): void {
    if (this.hasWrongFirstPoint() && !this.isLastPointConfirmed()) this.replaceFirstPoint();
    const { lastStoredFix, lastPlausibleFix } = this.progress;
    if (lastStoredFix && lastPlausibleFix && isFarEnough(lastStoredFix, lastPlausibleFix)) {
      this.addPoint(lastPlausibleFix);
    }
    this.endedAt = endedAt;
  }

  /** The implied speed of a jump falls as time passes, so a fix that stays with the jump is still part of it. */
  private continuesJump(fix: LocationFix): boolean {
    const { lastPlausibleFix, jumpEvents } = this.progress;
    const lastJumpFix = jumpEvents.at(-1);
    if (!lastPlausibleFix || !lastJumpFix || isJump(lastJumpFix, fix)) return false;
    return getDistanceM(lastJumpFix, fix) < getDistanceM(lastPlausibleFix, fix);
  }

  /** Whether the fixes agreed with the last point for long enough to outweigh an unconfirmed jump. */
  private isLastPointConfirmed(): boolean {
    const { lastStoredFix, lastPlausibleFix } = this.progress;
    if (!lastStoredFix || !lastPlausibleFix) return false;
    return lastPlausibleFix.timestamp - lastStoredFix.timestamp >= JUMP_CONFIRMATION_MS;
  }

  private addPlausibleFix(event: FixEvent): void {
    const { lastStoredFix, lastPlausibleFix } = this.progress;
    const stepM = lastPlausibleFix ? getDistanceM(lastPlausibleFix, event) : 0;
    const unstoredPathLengthM = this.progress.unstoredPathLengthM + stepM;
    this.update({ lastPlausibleFix: event, unstoredPathLengthM, jumpEvents: [] });
    if (!lastStoredFix || isNextPoint(lastStoredFix, event, unstoredPathLengthM)) this.addPoint(event);
  }

  private addPoint(fix: LocationFix): void {
    const { lastStoredFix, pointCount, distanceM, distanceMByDay, utcOffsetMin } = this.progress;
    const stepM = lastStoredFix ? getDistanceM(lastStoredFix, fix) : 0;
    const day = getLocalDay(fix.timestamp, utcOffsetMin);
    this.newPoints.push({ pointIndex: pointCount, fix });
    this.update({
      lastStoredFix: fix,
      unstoredPathLengthM: 0,
      pointCount: pointCount + 1,
      distanceM: distanceM + stepM,
      distanceMByDay: { ...distanceMByDay, [day]: (distanceMByDay[day] ?? 0) + stepM },
    });
  }

  private update(changes: Partial<SegmentProgress>): void {
    this.progress = { ...this.progress, ...changes };
  }
}
