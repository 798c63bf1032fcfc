import { sql, type RawBuilder } from "kysely";

import type { RecordFilter } from "@/data/record-list";
import type { RecordType } from "@/data/record-selection";
import { foldSearchText } from "@/utils/fold-search-text";

import type { Database } from "../schema";
import { RECORD_COLUMNS } from "./record-columns";

export interface RecordSearch {
  expeditionId: string;
  recordType: RecordType;
  filter: RecordFilter;
}

function createDayCondition({ recordType, filter: { fromDay, toDay } }: RecordSearch) {
  const isInRange = sql`localDay BETWEEN ${fromDay ?? "0000"} AND ${toDay ?? "9999"}`;
  // A trail across midnight belongs to both days.
  return recordType === "trail"
    ? sql`(${isInRange} OR id IN (SELECT trailId FROM segmentDay WHERE ${isInRange}))`
    : isInRange;
}

function createConditions(search: RecordSearch): RawBuilder<unknown>[] {
  const { expeditionId, recordType, filter } = search;
  const conditions = [sql`expeditionId = ${expeditionId}`];
  if (recordType === "log" && filter.categories.length > 0)
    conditions.push(sql`category IN (${sql.join(filter.categories)})`);
  if (recordType === "zone" && filter.kinds.length > 0) conditions.push(sql`kind IN (${sql.join(filter.kinds)})`);
  if (filter.fromDay !== null || filter.toDay !== null) conditions.push(createDayCondition(search));
  if (recordType !== "trail" && filter.hasMedia) conditions.push(sql`id IN (SELECT ownerId FROM media)`);
  for (const word of foldSearchText(filter.searchText).match(/\S+/g) ?? []) {
    // GLOB scans long notes faster than instr. Brackets make its wildcards plain text.
    conditions.push(sql`searchText GLOB ${`*${word.replace(/[*?[]/g, "[$&]")}*`}`);
  }
  return conditions;
}

function createSource(search: RecordSearch) {
  return sql`${sql.table(search.recordType)} WHERE ${sql.join(createConditions(search), sql` AND `)}`;
}

/** The IDs of the matches, the latest first. Each day's IDs cross from SQLite as one JSON text, not row by row. */
export async function listMatchesByDay(
  database: Database,
  search: RecordSearch,
): Promise<{ localDay: string; ids: string[] }[]> {
  const { rows } = await sql<{ localDay: string; idsJson: string }>`
    SELECT localDay, json_group_array(id ORDER BY ${RECORD_COLUMNS[search.recordType].instant} DESC) AS idsJson
    FROM ${createSource(search)}
    GROUP BY localDay
    ORDER BY localDay DESC`.execute(database);
  return rows.map(({ localDay, idsJson }) => ({ localDay, ids: JSON.parse(idsJson) as string[] }));
}

/** Parallel arrays, in no order. Coordinates are whole microdegrees, which SQLite prints faster than fractions. */
export interface MatchPositions {
  ids: string[];
  latitudesE6: (number | null)[];
  longitudesE6: (number | null)[];
}

export async function listMatchPositions(database: Database, search: RecordSearch): Promise<MatchPositions> {
  const { lat, lon } = RECORD_COLUMNS[search.recordType];
  const { json } = await database
    .selectNoFrom(
      sql<string>`(
        SELECT json_object(
          'ids', json_group_array(id),
          'latitudesE6', json_group_array(CAST(${lat} * 1e6 AS INTEGER)),
          'longitudesE6', json_group_array(CAST(${lon} * 1e6 AS INTEGER))
        )
        FROM ${createSource(search)}
      )`.as("json"),
    )
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as MatchPositions;
}
