import type { Position } from "@/data/geo";
import type { RecordRow } from "@/data/record-list";
import { listRecordRows } from "@/database/repositories/record-row-repository";
import { listMatchDays, listMatchPositions, type RecordSearch } from "@/database/repositories/record-search-repository";
import type { Database } from "@/database/schema";
import { getDistanceM } from "@/utils/geo/distance";

const PAGE_SIZE = 50;

export interface RecordQuery extends RecordSearch {
  /** Sorts by the distance from this position. Null sorts by time, the latest first. */
  sortOrigin: Position | null;
}

/** All matches in list order. Their rows are read a page at a time. */
export interface RecordMatches {
  ids: string[];
  /** Null when the list is sorted by distance, and so not grouped by day. */
  countsByDay: Map<string, number> | null;
}

export interface RecordPage {
  matches: RecordMatches;
  rows: RecordRow[];
  nextOffset: number | null;
}

async function findMatchesByTime(database: Database, search: RecordSearch): Promise<RecordMatches> {
  const countsByDay = new Map<string, number>();
  const ids = (await listMatchDays(database, search)).map((match) => {
    const localDay = match[1];
    countsByDay.set(localDay, (countsByDay.get(localDay) ?? 0) + 1);
    return match[0];
  });
  return { ids, countsByDay };
}

async function findMatchesByDistance(
  database: Database,
  search: RecordSearch,
  origin: Position,
): Promise<RecordMatches> {
  const matches = (await listMatchPositions(database, search)).map(([id, latE6, lonE6]) => ({
    id,
    distanceM:
      latE6 === null || lonE6 === null
        ? Number.MAX_VALUE
        : getDistanceM(origin, { lat: latE6 / 1e6, lon: lonE6 / 1e6 }),
  }));
  return {
    ids: matches.sort((left, right) => left.distanceM - right.distanceM).map(({ id }) => id),
    countsByDay: null,
  };
}

export async function readRecordPage(
  database: Database,
  { recordType }: RecordSearch,
  matches: RecordMatches,
  offset: number,
): Promise<RecordPage> {
  const endOffset = offset + PAGE_SIZE;
  const rows = await listRecordRows(database, recordType, matches.ids.slice(offset, endOffset));
  return { matches, rows, nextOffset: endOffset < matches.ids.length ? endOffset : null };
}

/** Runs the search once, and returns its first page. */
export async function searchRecords(database: Database, query: RecordQuery): Promise<RecordPage> {
  const matches = query.sortOrigin
    ? await findMatchesByDistance(database, query, query.sortOrigin)
    : await findMatchesByTime(database, query);
  return readRecordPage(database, query, matches, 0);
}
