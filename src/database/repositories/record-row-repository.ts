import { sql } from "kysely";

import type { RecordRow } from "@/data/record-list";
import type { RecordType } from "@/data/record-selection";

import type { Database } from "../schema";
import { RECORD_COLUMNS } from "./record-columns";

const NOTES_PREVIEW_LENGTH = 120;

function selectSharedColumns<Type extends RecordType>(recordType: Type) {
  const { instant, lat, lon } = RECORD_COLUMNS[recordType];
  return [
    "id",
    "utcOffsetMin",
    "localDay",
    sql.lit(recordType).as("recordType"),
    instant.as("instant"),
    lat.as("lat"),
    lon.as("lon"),
  ] as const;
}

const ROW_READERS: Record<RecordType, (database: Database, ids: readonly string[]) => Promise<RecordRow[]>> = {
  log: (database, ids) =>
    database
      .selectFrom("log")
      .select(selectSharedColumns("log"))
      .select(["title", "category", "speciesName", "count", "severity"])
      .select(sql<string>`substr(notes, 1, ${NOTES_PREVIEW_LENGTH})`.as("notesPreview"))
      .select(sql<number>`(SELECT count(*) FROM media WHERE logId = log.id)`.as("mediaCount"))
      .where("id", "in", ids)
      .execute(),
  zone: (database, ids) =>
    database
      .selectFrom("zone")
      .select(selectSharedColumns("zone"))
      .select(["name as title", "kind", "colour", "areaHa", "lengthM"])
      .select(sql<number>`(SELECT count(*) FROM media WHERE zoneId = zone.id)`.as("mediaCount"))
      .where("id", "in", ids)
      .execute(),
  trail: (database, ids) =>
    database
      .selectFrom("trail")
      .select(selectSharedColumns("trail"))
      .select(["name as title", "state", "distanceM", sql.lit(0).as("mediaCount")])
      .where("id", "in", ids)
      .execute(),
};

/** Returns the rows in the order of `ids`, without those that were deleted meanwhile. */
export async function listRecordRows(
  database: Database,
  recordType: RecordType,
  ids: readonly string[],
): Promise<RecordRow[]> {
  const rowsById = new Map((await ROW_READERS[recordType](database, ids)).map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
