import { sql } from "kysely";

import type { Database } from "../schema";

const RECORD_BATCH_SIZE = 100;
const POINT_BATCH_SIZE = 2000;

export async function listHiddenExpeditionIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom("expedition").select("id").where("lifecycle", "!=", "ready").execute();
  return rows.map(({ id }) => id);
}

export interface RecordBatchDeletion {
  recordCount: number;
  fileUris: string[];
}

/** Deletes a batch of the expedition's logs or zones, and returns the files that their media rows referenced. */
export function deleteRecordBatch(
  database: Database,
  table: "log" | "zone",
  expeditionId: string,
): Promise<RecordBatchDeletion> {
  return database.transaction().execute(async (transaction) => {
    const records = await transaction
      .selectFrom(table)
      .select("id")
      .where("expeditionId", "=", expeditionId)
      .limit(RECORD_BATCH_SIZE)
      .execute();
    const recordIds = records.map(({ id }) => id);
    const media = await transaction
      .deleteFrom("media")
      .where(`${table}Id`, "in", recordIds)
      .returning("fileUri")
      .execute();
    await transaction.deleteFrom(table).where("id", "in", recordIds).execute();
    return { recordCount: recordIds.length, fileUris: media.map(({ fileUri }) => fileUri) };
  });
}

/** Deletes a batch of the expedition's track points. Returns false when none was left. */
export async function deleteTrackPointBatch(database: Database, expeditionId: string): Promise<boolean> {
  const pointKeys = database
    .selectFrom("trail")
    .innerJoin("trackPoint", "trackPoint.trailId", "trail.id")
    .select(["trailId", "segment", "pointIndex"])
    .where("expeditionId", "=", expeditionId);
  if (!(await pointKeys.limit(1).executeTakeFirst())) return false;
  await database
    .deleteFrom("trackPoint")
    .where(sql`(trailId, segment, pointIndex)`, "in", pointKeys.limit(POINT_BATCH_SIZE))
    .execute();
  return true;
}

/** Deletes the expedition and whatever still cascades from it. Returns the `attachments` column of its drafts. */
export function deleteExpeditionRow(database: Database, expeditionId: string): Promise<string[]> {
  return database.transaction().execute(async (transaction) => {
    const drafts = await transaction
      .deleteFrom("draft")
      .where("expeditionId", "=", expeditionId)
      .returning("attachments")
      .execute();
    await transaction.deleteFrom("expedition").where("id", "=", expeditionId).execute();
    return drafts.map(({ attachments }) => attachments);
  });
}
