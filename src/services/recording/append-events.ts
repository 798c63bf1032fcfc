import type { RecordingEvent, TrailProgress } from "@/data/recording";
import { insertJournalEntries, type JournalEntry } from "@/database/repositories/journal-repository";
import { updateSimplifiedLine, upsertRecordedSegment } from "@/database/repositories/segment-repository";
import { listSegmentPositions, upsertRecordedPoint } from "@/database/repositories/track-point-repository";
import { updateTrailProgress } from "@/database/repositories/trail-repository";
import type { Database } from "@/database/schema";
import { simplifySegment } from "@/utils/geo/segment-totals";
import { MINUTE_MS } from "@/utils/local-time";

import { getSortKey, getSortKeyTime } from "./event-order";
import type { SegmentBuilder } from "./segment-builder";
import { getTrailDistanceM, TrailBuilder } from "./trail-builder";

/** A late fix replays the journal from the checkpoint before it, so this bounds the extra work. */
const CHECKPOINT_INTERVAL_MS = MINUTE_MS;

function getCheckpointPeriod(sortKey: number): number {
  return Math.floor(getSortKeyTime(sortKey) / CHECKPOINT_INTERVAL_MS);
}

async function storeSegment(transaction: Database, trailId: string, builder: SegmentBuilder): Promise<void> {
  const { progress, newPoints, endedAt } = builder;
  await upsertRecordedSegment(transaction, trailId, progress, endedAt);
  for (const { pointIndex, fix } of newPoints) {
    await upsertRecordedPoint(transaction, { trailId, segment: progress.segment, pointIndex }, fix);
  }
  if (endedAt === null) return;
  const positions = await listSegmentPositions(transaction, trailId, progress.segment);
  await updateSimplifiedLine(transaction, trailId, progress.segment, simplifySegment(positions));
}

/** Applies sorted `events` that follow `progress`, and stores them with the points and totals that they produce. */
export async function appendEvents(
  transaction: Database,
  progress: TrailProgress,
  events: readonly RecordingEvent[],
): Promise<TrailProgress> {
  const builder = new TrailBuilder(progress);
  const entries: JournalEntry[] = [];
  for (const event of events) {
    if (!builder.applyEvent(event)) continue;
    const sortKey = getSortKey(event);
    const previousSortKey = entries.at(-1)?.sortKey ?? progress.lastSortKey;
    const isCheckpoint = getCheckpointPeriod(sortKey) !== getCheckpointPeriod(previousSortKey);
    entries.push({ sortKey, event, checkpoint: isCheckpoint ? builder.getProgress() : null });
  }
  if (entries.length === 0) return progress;

  const nextProgress = builder.getProgress();
  await insertJournalEntries(transaction, progress.trailId, entries);
  for (const segment of builder.segments) await storeSegment(transaction, progress.trailId, segment);
  await updateTrailProgress(transaction, nextProgress, getTrailDistanceM(nextProgress));
  return nextProgress;
}
