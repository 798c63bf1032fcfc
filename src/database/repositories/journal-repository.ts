import { recordingEventSchema, trailProgressSchema, type RecordingEvent, type TrailProgress } from "@/data/recording";
import { logError } from "@/utils/log-error";

import { executeSql } from "../execute-sql";
import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

const DELETION_BATCH_SIZE = 500;

export interface JournalEntry {
  sortKey: number;
  event: RecordingEvent;
  /** The trail's progress after this event. Only some entries have one. */
  checkpoint: TrailProgress | null;
}

interface JournalTail {
  checkpoint: TrailProgress;
  /** All events after `checkpoint`, in order. */
  events: RecordingEvent[];
}

export async function getGpsIntervalS(database: Database): Promise<number> {
  const [settings] = await executeSql<{ gpsIntervalS: number }>(database, "SELECT gpsIntervalS FROM settings");
  if (!settings) throw new Error("The settings table must have 1 row, found 0");
  return settings.gpsIntervalS;
}

export function insertJournalEntries(
  database: Database,
  trailId: string,
  entries: readonly JournalEntry[],
): Promise<void> {
  const rows = entries.map(({ sortKey, event, checkpoint }) => ({
    trailId,
    sortKey,
    event: JSON.stringify(event),
    checkpoint: checkpoint && JSON.stringify(checkpoint),
  }));
  return insertRows(database, "recordingEvent", ["trailId", "sortKey", "event", "checkpoint"], rows);
}

/** The journal from its last checkpoint before `sortKey`. Null when there is none, or a row from there is damaged. */
export async function findJournalTail(
  database: Database,
  trailId: string,
  sortKey: number,
): Promise<JournalTail | null> {
  const journal = database.selectFrom("recordingEvent").where("trailId", "=", trailId);
  const checkpointRow = await journal
    .select(["sortKey", "checkpoint"])
    .where("sortKey", "<", sortKey)
    .where("checkpoint", "is not", null)
    .orderBy("sortKey", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!checkpointRow?.checkpoint) return null;
  const rows = await journal.select("event").where("sortKey", ">", checkpointRow.sortKey).orderBy("sortKey").execute();
  try {
    const checkpoint = trailProgressSchema.parse(JSON.parse(checkpointRow.checkpoint));
    return {
      // The row's key overrides the JSON, which must not direct writes to another trail or event.
      checkpoint: { ...checkpoint, trailId, lastSortKey: checkpointRow.sortKey },
      events: rows.map(({ event }) => recordingEventSchema.parse(JSON.parse(event))),
    };
  } catch (error) {
    logError(`Parsing of the journal of trail ${trailId}`, error);
    return null;
  }
}

export async function findLastSortKey(database: Database, trailId: string): Promise<number | null> {
  const row = await database
    .selectFrom("recordingEvent")
    .select("sortKey")
    .where("trailId", "=", trailId)
    .orderBy("sortKey", "desc")
    .limit(1)
    .executeTakeFirst();
  return row?.sortKey ?? null;
}

export async function deleteEventsAfter(database: Database, checkpoint: TrailProgress): Promise<void> {
  await database
    .deleteFrom("recordingEvent")
    .where("trailId", "=", checkpoint.trailId)
    .where("sortKey", ">", checkpoint.lastSortKey)
    .execute();
}

function selectJournalledTrails(database: Database) {
  return database
    .selectFrom("trail")
    .where((builder) =>
      builder.exists(builder.selectFrom("recordingEvent").select("sortKey").whereRef("trailId", "=", "trail.id")),
    );
}

/** The last stopped trail that started at or before `time` and still has its journal. */
export function findJournalledTrail(database: Database, time: number) {
  return selectJournalledTrails(database)
    .select(["id", "startedAt", "endedAt"])
    .where("state", "=", "stopped")
    .where("startedAt", "<=", time)
    .orderBy("startedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

/** Without `expeditionId`, those of all expeditions. */
export async function listJournalledTrailIds(database: Database, expeditionId?: string): Promise<string[]> {
  const query = selectJournalledTrails(database).select("id");
  const trails = await (expeditionId ? query.where("expeditionId", "=", expeditionId) : query).execute();
  return trails.map(({ id }) => id);
}

/**
 * Deletes a batch of the trail's events before `sortKey`. The oldest go first, so that the remaining checkpoints can
 * still be replayed. Returns false when none was left.
 */
export async function deleteEventBatch(database: Database, trailId: string, sortKey: number): Promise<boolean> {
  const sortKeys = database
    .selectFrom("recordingEvent")
    .select("sortKey")
    .where("trailId", "=", trailId)
    .where("sortKey", "<", sortKey)
    .orderBy("sortKey");
  if (!(await sortKeys.limit(1).executeTakeFirst())) return false;
  await database
    .deleteFrom("recordingEvent")
    .where("trailId", "=", trailId)
    .where("sortKey", "in", sortKeys.limit(DELETION_BATCH_SIZE))
    .execute();
  return true;
}
