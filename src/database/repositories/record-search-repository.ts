import { sql, type RawBuilder } from "kysely";

import { EMPTY_FILTER, type RecordFilter } from "@/data/record-list";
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
  // Unlike LIKE, instr has no wildcards, so "%" and "_" are plain text.
  for (const word of foldSearchText(filter.searchText).match(/\S+/g) ?? [])
    conditions.push(sql`instr(searchText, ${word}) > 0`);
  return conditions;
}

/** Returns one value per match, the latest first. They cross from SQLite as one JSON text, not as thousands of rows. */
async function selectFromMatches<Value>(
  database: Database,
  search: RecordSearch,
  value: RawBuilder<unknown>,
): Promise<Value[]> {
  const { rows } = await sql<{ json: string }>`
    SELECT json_group_array(${value} ORDER BY localDay DESC, ${RECORD_COLUMNS[search.recordType].instant} DESC) AS json
    FROM ${sql.table(search.recordType)}
    WHERE ${sql.join(createConditions(search), sql` AND `)}`.execute(database);
  return rows.flatMap(({ json }) => JSON.parse(json) as Value[]);
}

export function listMatchDays(database: Database, search: RecordSearch) {
  return selectFromMatches<[id: string, localDay: string]>(database, search, sql`json_array(id, localDay)`);
}

/** Positions are in whole microdegrees, which SQLite prints several times faster than fractions. */
export function listMatchPositions(database: Database, search: RecordSearch) {
  const { lat, lon } = RECORD_COLUMNS[search.recordType];
  return selectFromMatches<[id: string, latE6: number | null, lonE6: number | null]>(
    database,
    search,
    sql`json_array(id, CAST(${lat} * 1e6 AS INTEGER), CAST(${lon} * 1e6 AS INTEGER))`,
  );
}

export function listRecordIds(database: Database, expeditionId: string, recordType: RecordType): Promise<string[]> {
  return selectFromMatches<string>(database, { expeditionId, recordType, filter: EMPTY_FILTER }, sql`id`);
}
