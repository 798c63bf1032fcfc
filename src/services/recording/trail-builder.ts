import type { TrailState } from "@/data/entities/trail";
import type { CommandEvent, FixEvent, RecordingEvent, TrailProgress } from "@/data/recording";

import { getSortKey } from "./event-order";
import { hasUsableAccuracy, hasValidPosition } from "./point-filter";
import { getSegmentEnd, hasGapBefore, isAwaitingFirstFix } from "./recording-time";
import { createSegmentProgress, SegmentBuilder } from "./segment-builder";

/** The states in which each event applies. A new trail is `paused` until its `start` event. */
const ACCEPTING_STATES: Record<RecordingEvent["type"], readonly TrailState[]> = {
  start: ["paused"],
  resume: ["paused"],
  fix: ["recording"],
  pause: ["recording"],
  stop: ["recording", "paused"],
};

export function createTrailProgress(trailId: string, expeditionId: string, startedAt: number): TrailProgress {
  return {
    trailId,
    expeditionId,
    state: "paused",
    startedAt,
    endedAt: null,
    lastSortKey: -Infinity,
    closedSegmentCount: 0,
    closedDistanceM: 0,
    closedDurationMs: 0,
    openSegment: null,
  };
}

export function getTrailDistanceM({ closedDistanceM, openSegment }: TrailProgress): number {
  return closedDistanceM + (openSegment?.distanceM ?? 0);
}

/** The state machine of a trail. It performs no I/O, so the same events always give the same trail. */
export class TrailBuilder {
  /** The segments that were open at any time since construction, in order. */
  readonly segments: SegmentBuilder[] = [];
  private openSegment: SegmentBuilder | null = null;

  constructor(private trail: TrailProgress) {
    if (trail.openSegment) {
      this.openSegment = new SegmentBuilder(trail.openSegment);
      this.segments.push(this.openSegment);
    }
  }

  getProgress(): TrailProgress {
    return { ...this.trail, openSegment: this.openSegment?.progress ?? null };
  }

  /** Returns false for an event that is out of order or does not apply in the current state. */
  applyEvent(event: RecordingEvent): boolean {
    const sortKey = getSortKey(event);
    if (sortKey <= this.trail.lastSortKey || !ACCEPTING_STATES[event.type].includes(this.trail.state)) return false;
    if (event.type === "fix") this.applyFix(event);
    else this.applyCommand(event);
    this.trail = { ...this.trail, lastSortKey: sortKey };
    return true;
  }

  private applyCommand(command: CommandEvent): void {
    if (command.type === "start" || command.type === "resume") {
      this.startSegment(command);
      this.trail = { ...this.trail, state: "recording" };
      return;
    }
    if (this.openSegment)
      this.closeSegment(this.openSegment, getSegmentEnd(this.openSegment.progress, command.timestamp));
    const isStop = command.type === "stop";
    this.trail = { ...this.trail, state: isStop ? "stopped" : "paused", endedAt: isStop ? command.timestamp : null };
  }

  private applyFix(event: FixEvent): void {
    let segment = this.openSegment;
    if (!segment) return;
    if (hasGapBefore(segment.progress, event.timestamp)) segment = this.splitAtGap(segment, event);
    segment.recordActivity(event.timestamp);
    if (!hasUsableAccuracy(event) || !hasValidPosition(event)) return;
    segment.addUsableFix(event);
    if (!segment.isJumpConfirmed()) return;
    if (segment.hasWrongFirstPoint()) segment.replaceFirstPoint();
    else this.splitAtJump(segment);
  }

  private splitAtGap(segment: SegmentBuilder, event: FixEvent): SegmentBuilder {
    if (isAwaitingFirstFix(segment.progress)) {
      // Nothing precedes the gap, so the segment starts later instead of leaving an empty one behind.
      segment.progress = createSegmentProgress(segment.progress.segment, event);
      return segment;
    }
    this.closeSegment(segment, segment.progress.lastActivityAt);
    return this.startSegment(event);
  }

  /** Keeps the fixes on both sides of the jump, without the distance between them. */
  private splitAtJump(segment: SegmentBuilder): void {
    const { jumpEvents } = segment.progress;
    const [firstJumpEvent] = jumpEvents;
    if (!firstJumpEvent) return;
    this.closeSegment(segment, firstJumpEvent.timestamp);
    const nextSegment = this.startSegment(firstJumpEvent);
    nextSegment.recordActivity(segment.progress.lastActivityAt);
    for (const event of jumpEvents) nextSegment.addUsableFix(event);
  }

  private startSegment(event: RecordingEvent): SegmentBuilder {
    this.openSegment = new SegmentBuilder(createSegmentProgress(this.trail.closedSegmentCount, event));
    this.segments.push(this.openSegment);
    return this.openSegment;
  }

  private closeSegment(segment: SegmentBuilder, endedAt: number): void {
    segment.close(endedAt);
    this.openSegment = null;
    this.trail = {
      ...this.trail,
      closedSegmentCount: this.trail.closedSegmentCount + 1,
      closedDistanceM: this.trail.closedDistanceM + segment.progress.distanceM,
      closedDurationMs: this.trail.closedDurationMs + endedAt - segment.progress.startedAt,
    };
  }
}

/** The progress after `events`, which must be sorted. */
export function advanceProgress(progress: TrailProgress, events: readonly RecordingEvent[]): TrailProgress {
  const builder = new TrailBuilder(progress);
  for (const event of events) builder.applyEvent(event);
  return builder.getProgress();
}
