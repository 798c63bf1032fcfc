import type { RecordingEvent, TrailProgress } from "@/data/recording";
import { deleteEventsAfter, findJournalledTrail, findJournalTail } from "@/database/repositories/journal-repository";
import { truncateSegments } from "@/database/repositories/segment-repository";
import { upsertRecordedPoint } from "@/database/repositories/track-point-repository";
import type { Database } from "@/database/schema";

import { appendEvents } from "./append-events";
import { getSortKey, sortEvents } from "./event-order";

interface StoredEvents {
  /** Null when no trail is open afterwards. */
  openTrail: TrailProgress | null;
  /** Whether a late fix changed what was already stored. */
  isCorrection: boolean;
}

/** Removes what the events after `checkpoint` stored. */
async function rewindTrail(transaction: Database, checkpoint: TrailProgress): Promise<void> {
  const { trailId, closedSegmentCount: segment, openSegment } = checkpoint;
  await deleteEventsAfter(transaction, checkpoint);
  await truncateSegments(transaction, trailId, segment, openSegment?.pointCount ?? 0);
  // A later event may have replaced this point as a wrong first point.
  if (openSegment?.pointCount === 1 && openSegment.lastStoredFix) {
    await upsertRecordedPoint(transaction, { trailId, segment, pointIndex: 0 }, openSegment.lastStoredFix);
  }
}

/** Replays the trail with the sorted `events` merged in. Returns null when they add nothing, or the journal cannot be replayed. */
async function mergeLateEvents(
  transaction: Database,
  trailId: string,
  events: readonly RecordingEvent[],
): Promise<TrailProgress | null> {
  const tail = events[0] && (await findJournalTail(transaction, trailId, getSortKey(events[0])));
  if (!tail) return null;
  const { checkpoint, events: journalledEvents } = tail;
  const mergedEvents = sortEvents([...journalledEvents, ...events]);
  if (mergedEvents.length === journalledEvents.length) return null;
  await rewindTrail(transaction, checkpoint);
  return appendEvents(transaction, checkpoint, mergedEvents);
}

/** Assigns each of the sorted `events` to the last trail that started before it. Returns whether any changed. */
async function mergeIntoStoppedTrails(transaction: Database, events: readonly RecordingEvent[]): Promise<boolean> {
  const lastEvent = events.at(-1);
  const trail = lastEvent && (await findJournalledTrail(transaction, lastEvent.timestamp));
  if (!trail) return false;
  const [earlierEvents, trailEvents] = splitEvents(events, trail.startedAt);
  const recordedEvents = trailEvents.filter(({ timestamp }) => timestamp <= (trail.endedAt ?? Infinity));
  const progress = await mergeLateEvents(transaction, trail.id, recordedEvents);
  return (await mergeIntoStoppedTrails(transaction, earlierEvents)) || progress !== null;
}

function splitEvents(events: readonly RecordingEvent[], time: number): [RecordingEvent[], RecordingEvent[]] {
  return [events.filter(({ timestamp }) => timestamp < time), events.filter(({ timestamp }) => timestamp >= time)];
}

/** Stores `events`, in any order, with all that they change in one transaction. */
export function storeEvents(
  database: Database,
  openTrail: TrailProgress | null,
  events: readonly RecordingEvent[],
): Promise<StoredEvents> {
  const [earlierEvents, openTrailEvents] = splitEvents(sortEvents(events), openTrail?.startedAt ?? Infinity);
  return database.transaction().execute(async (transaction) => {
    const hasCorrectedStoppedTrail = await mergeIntoStoppedTrails(transaction, earlierEvents);
    if (!openTrail) return { openTrail, isCorrection: hasCorrectedStoppedTrail };

    const isInOrder = openTrailEvents.every((event) => getSortKey(event) > openTrail.lastSortKey);
    const mergedProgress = isInOrder ? null : await mergeLateEvents(transaction, openTrail.trailId, openTrailEvents);
    const progress = mergedProgress ?? (await appendEvents(transaction, openTrail, openTrailEvents));
    return {
      openTrail: progress.state === "stopped" ? null : progress,
      isCorrection: hasCorrectedStoppedTrail || mergedProgress !== null,
    };
  });
}
