import type { SegmentProgress, TrailProgress } from "@/data/recording";
import { MINUTE_MS } from "@/utils/local-time";

const MAX_SILENCE_MS = 5 * MINUTE_MS;

/** Whether the receiver was silent for so long before `time` that the segment ended at its last fix. */
export function hasGapBefore(segment: SegmentProgress, time: number): boolean {
  return time - segment.lastActivityAt > MAX_SILENCE_MS;
}

export function isAwaitingFirstFix({ pointCount, startedAt, lastActivityAt }: SegmentProgress): boolean {
  return pointCount === 0 && lastActivityAt === startedAt;
}

/** When the segment ends if it is closed at `time`. Without any fix there is no gap, so the commands alone decide. */
export function getSegmentEnd(segment: SegmentProgress, time: number): number {
  const endsAtLastFix = hasGapBefore(segment, time) && !isAwaitingFirstFix(segment);
  return endsAtLastFix ? segment.lastActivityAt : Math.max(time, segment.lastActivityAt);
}

export function getOpenSegmentDurationMs(trail: TrailProgress | null, now: number): number {
  const segment = trail?.openSegment;
  return segment ? getSegmentEnd(segment, now) - segment.startedAt : 0;
}

/** Excludes pauses and gaps. */
export function getRecordingTimeMs(trail: TrailProgress, now: number): number {
  return trail.closedDurationMs + getOpenSegmentDurationMs(trail, now);
}
