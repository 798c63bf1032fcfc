import type { CommandEvent, TrailProgress } from "@/data/recording";
import { insertTrail } from "@/database/repositories/trail-repository";
import type { Database } from "@/database/schema";
import { i18n } from "@/i18n";
import { createId } from "@/utils/create-id";
import { formatDateTime } from "@/utils/format/dates";

import { appendEvents } from "./append-events";
import { createTrailProgress } from "./trail-builder";

/** Stores a recording trail with its first segment. */
export function createTrail(database: Database, expeditionId: string, start: CommandEvent): Promise<TrailProgress> {
  const { timestamp: startedAt, utcOffsetMin } = start;
  const id = createId();
  const name = i18n.t("trail.defaultName", { dateTime: formatDateTime(startedAt, utcOffsetMin) });
  return database.transaction().execute(async (transaction) => {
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
