import type { TrailState } from "./entities/trail";
import type { LocationFix } from "./services/location-provider";

export type RecordingCommand = "start" | "pause" | "resume" | "stop";

export interface CommandEvent {
  type: RecordingCommand;
  timestamp: number;
  utcOffsetMin: number;
}

/** A fix with the settings at its delivery, so that replaying it gives the same result. */
export interface FixEvent extends LocationFix {
  type: "fix";
  utcOffsetMin: number;
  gpsIntervalS: number;
}

export type RecordingEvent = CommandEvent | FixEvent;

export interface SegmentProgress {
  segment: number;
  startedAt: number;
  utcOffsetMin: number;
  pointCount: number;
  distanceM: number;
  distanceMByDay: Record<string, number>;
  /** The time of the latest fix of any quality, or `startedAt` before the first. */
  lastActivityAt: number;
  lastStoredFix: LocationFix | null;
  /** The latest usable fix that was not a jump, whether or not it was stored. */
  lastPlausibleFix: LocationFix | null;
  /** Consecutive fixes that agree with each other but not with `lastPlausibleFix`. */
  jumpEvents: FixEvent[];
}

/** All that is needed to apply a trail's next event. Its size does not grow with the trail. */
export interface TrailProgress {
  trailId: string;
  expeditionId: string;
  state: TrailState;
  startedAt: number;
  endedAt: number | null;
  /** The sort key of the latest applied event. */
  lastSortKey: number;
  closedSegmentCount: number;
  closedDistanceM: number;
  closedDurationMs: number;
  /** Null unless `state` is `recording`. */
  openSegment: SegmentProgress | null;
}
