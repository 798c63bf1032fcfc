import { i18n } from "@/i18n";
import { getDistanceM } from "@/utils/geo/distance";

import type { PlannedSegment, PlannedTrail, RecordContext } from "./import-plan";
import { assertNotProjected } from "./invalid-position";
import { parseTime } from "./parse-time";
import { CHECKPOINT_INTERVAL, type ProgressCheckpoint } from "./progress-checkpoint";
import { takeMedia } from "./record-media";
import { takeTitleAndNotes } from "./record-text";
import { takeInstant, takeRecordTime, takeUtcOffsetMin, type RecordTime } from "./record-time";
import { isValidPosition, type SourcePoint, type SourceTrack } from "./source-feature";

/** A receiver without a time writes 1970 or 1901, both before GPS time began. */
const MIN_POINT_TIME = Date.parse("1980-01-07T00:00:00Z");
const MAX_POINT_TIME = Date.parse("2100-01-01T00:00:00Z");

/** Collects a track's valid points in the file's order. The recording filter does not apply. */
class TrackCollector {
  readonly segments: PlannedSegment[] = [];
  distanceM = 0;
  startedAt: number | null = null;
  endedAt: number | null = null;
  droppedPointCount = 0;
  droppedTimeCount = 0;
  private segment: PlannedSegment | null = null;

  constructor(private readonly record: RecordContext) {}

  addPoint(point: SourcePoint): void {
    if (!isValidPosition(point)) {
      assertNotProjected(this.record, point);
      this.droppedPointCount += 1;
      return;
    }
    if (!this.segment) this.segments.push((this.segment = { startedAt: null, endedAt: null, points: [] }));
    const { points } = this.segment;
    const previousPoint = points[points.length - 1];
    if (previousPoint) this.distanceM += getDistanceM(previousPoint, point);
    const time = point.recordedAt;
    const hasInvalidTime = time !== null && !(time >= MIN_POINT_TIME && time < MAX_POINT_TIME);
    points.push(hasInvalidTime ? { ...point, recordedAt: null } : point);
    if (hasInvalidTime) {
      this.droppedTimeCount += 1;
    } else if (time !== null) {
      extendTimeRange(this.segment, time);
      extendTimeRange(this, time);
    }
  }

  endSegment(): void {
    this.segment = null;
  }
}

function extendTimeRange(range: Pick<PlannedSegment, "startedAt" | "endedAt">, time: number): void {
  if (range.startedAt === null || time < range.startedAt) range.startedAt = time;
  if (range.endedAt === null || time > range.endedAt) range.endedAt = time;
}

function takeStartTime(record: RecordContext, firstPointTime: number | null, firstTimeText: string): RecordTime {
  if (firstPointTime === null) return takeRecordTime(record);
  // Another tool's date on a track may be that of its plan or upload, and stays in the notes.
  const exportedStart = record.fields.exportedRecordType === null ? null : takeInstant(record, "dateTime");
  const instant = Math.min(exportedStart ?? firstPointTime, firstPointTime);
  const zone = parseTime(firstTimeText.trim())?.zone;
  const impliedOffsetMin = typeof zone === "number" ? zone : record.document.clock.getUtcOffsetMin(instant);
  return { instant, utcOffsetMin: takeUtcOffsetMin(record) ?? impliedOffsetMin };
}

/** Returns null, after reporting why, when the track has no valid point. */
export async function planTrail(
  record: RecordContext,
  { segments: sourceSegments, firstTimeText = "", unreadValueNames = [] }: SourceTrack,
  checkpoint: ProgressCheckpoint,
): Promise<PlannedTrail | null> {
  const track = new TrackCollector(record);
  for (const points of sourceSegments) {
    for (let index = 0; index < points.length; index += CHECKPOINT_INTERVAL) {
      points.slice(index, index + CHECKPOINT_INTERVAL).forEach((point) => track.addPoint(point));
      await checkpoint();
    }
    track.endSegment();
  }
  const { segments, distanceM, droppedPointCount, droppedTimeCount } = track;
  if (segments.length === 0) {
    record.report(droppedPointCount > 0 ? "invalidPosition" : "emptyTrack");
    return null;
  }
  if (droppedPointCount > 0)
    record.report("pointsDropped", i18n.t("importing.pointCount", { count: droppedPointCount }));
  if (droppedTimeCount > 0)
    record.report("pointTimesDropped", i18n.t("importing.pointCount", { count: droppedTimeCount }));
  if (unreadValueNames.length > 0) record.report("pointValuesDropped", unreadValueNames.join(", "));

  const { instant: startedAt, utcOffsetMin } = takeStartTime(record, track.startedAt, firstTimeText);
  const endedAt = Math.max(startedAt, track.endedAt ?? startedAt, takeInstant(record, "endedAt") ?? startedAt);
  // A trail has no attachments, so this only reports its links and keeps them in the notes.
  takeMedia(record, 0);
  const { title: name, notes } = takeTitleAndNotes(record, i18n.t("importing.defaultTrailName"));
  return { name, notes, state: "stopped", startedAt, endedAt, utcOffsetMin, distanceM, segments };
}
