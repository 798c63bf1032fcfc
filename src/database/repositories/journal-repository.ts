import type { RecordingEvent, TrailProgress } from "@/data/recording";

import { executeSql } from "../execute-sql";
import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

export interface JournalEntry {
  sortKey: number;
  event: RecordingEvent;
  /** The trail's progress after this event. Only some entries have one. */
  checkpoint: TrailProgress | null;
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

export async function findCheckpointBefore(
  database: Database,
  trailId: string,
  sortKey: number,
): Promise<TrailProgress | null> {
  const row = await database
    .selectFrom("recordingEvent")
    .select("checkpoint")
    .where("trailId", "=", trailId)
    .where("sortKey", "<", sortKey)
    .where("checkpoint", "is not", null)
    .orderBy("sortKey", "desc")
    .limit(1)
    .executeTakeFirst();
  // Only insertJournalEntries writes the JSON columns.
  return row?.checkpoint ? (JSON.parse(row.checkpoint) as TrailProgress) : null;
}

export async function listEventsAfter(database: Database, checkpoint: TrailProgress): Promise<RecordingEvent[]> {
  const rows = await database
    .selectFrom("recordingEvent")
    .select("event")
    .where("trailId", "=", checkpoint.trailId)
    .where("sortKey", ">", checkpoint.lastSortKey)
    .orderBy("sortKey")
    .execute();
  // Only insertJournalEntries writes the JSON columns.
  return rows.map(({ event }) => JSON.parse(event) as RecordingEvent);
}

export async function deleteEventsAfter(database: Database, checkpoint: TrailProgress): Promise<void> {
  await database
    .deleteFrom("recordingEvent")
    .where("trailId", "=", checkpoint.trailId)
    .where("sortKey", ">", checkpoint.lastSortKey)
    .execute();
}

/** The last stopped trail that started at or before `time` and still has its journal. */
export function findJournalledTrail(database: Database, time: number) {
  return database
    .selectFrom("trail")
    .select(["id", "startedAt", "endedAt"])
    .where("state", "=", "stopped")
    .where("startedAt", "<=", time)
    .where((builder) =>
      builder.exists(builder.selectFrom("recordingEvent").select("sortKey").whereRef("trailId", "=", "trail.id")),
    )
    .orderBy("startedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

export async function deleteJournalsEndedBefore(database: Database, time: number): Promise<void> {
  const endedTrailIds = database.selectFrom("trail").select("id").where("endedAt", "<", time);
  await database.deleteFrom("recordingEvent").where("trailId", "in", endedTrailIds).execute();
}
