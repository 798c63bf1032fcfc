import type { CommandEvent, TrailProgress } from "@/data/recording";
import { deleteJournalsEndedBefore } from "@/database/repositories/journal-repository";
import { insertTrail } from "@/database/repositories/trail-repository";
import type { Database } from "@/database/schema";
import { i18n } from "@/i18n";
import { createId } from "@/utils/create-id";
import { formatDateTime } from "@/utils/format/dates";
import { DAY_MS } from "@/utils/local-time";

import { appendEvents } from "./append-events";
import { createTrailProgress } from "./trail-builder";

/** A stopped trail accepts late fixes for at least this long. */
const JOURNAL_RETENTION_MS = DAY_MS;

/** Stores a recording trail with its first segment, and drops the journals that no late fix will need. */
export function createTrail(database: Database, expeditionId: string, start: CommandEvent): Promise<TrailProgress> {
  const { timestamp: startedAt, utcOffsetMin } = start;
  const id = createId();
  const name = i18n.t("trail.defaultName", { dateTime: formatDateTime(startedAt, utcOffsetMin) });
  return database.transaction().execute(async (transaction) => {
    await deleteJournalsEndedBefore(transaction, startedAt - JOURNAL_RETENTION_MS);
    await insertTrail(transaction, {
      id,
      expeditionId,
      name,
      notes: "",
      state: "recording",
      startedAt,
      endedAt: null,
      utcOffsetMin,
      distanceM: 0,
    });
    return appendEvents(transaction, createTrailProgress(id, expeditionId, startedAt), [start]);
  });
}
