import { deleteEventBatch, listJournalledTrailIds } from "@/database/repositories/journal-repository";
import type { Database } from "@/database/schema";
import { DAY_MS } from "@/utils/local-time";
import { createCheckpoint } from "@/utils/time-slicing";

import { getSortKey } from "./event-order";

/** A fix may be delivered this late and still correct its trail. */
const JOURNAL_RETENTION_MS = DAY_MS;

/** Deletes in batches, so that fixes are stored in between. */
async function deleteEventsBefore(database: Database, trailIds: readonly string[], sortKey: number): Promise<void> {
  const checkpoint = createCheckpoint();
  for (const trailId of trailIds) {
    while (await deleteEventBatch(database, trailId, sortKey)) await checkpoint();
  }
}

/** Deletes the expired events of every trail, open or stopped. */
export async function pruneJournals(database: Database, now: number): Promise<void> {
  const sortKey = getSortKey({ type: "start", timestamp: now - JOURNAL_RETENTION_MS });
  await deleteEventsBefore(database, await listJournalledTrailIds(database), sortKey);
}

/** Call it before deleting the points, so that a late fix cannot store them again. */
export async function deleteExpeditionJournals(database: Database, expeditionId: string): Promise<void> {
  await deleteEventsBefore(database, await listJournalledTrailIds(database, expeditionId), Number.MAX_SAFE_INTEGER);
}
