import type { Position } from "@/data/geo";
import type { RecordRow } from "@/data/record-list";
import { listRecordRows } from "@/database/repositories/record-row-repository";
import {
  listMatchesByDay,
  listMatchPositions,
  type RecordSearch,
} from "@/database/repositories/record-search-repository";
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
  const days = await listMatchesByDay(database, search);
  return {
    ids: days.flatMap(({ ids }) => ids),
    countsByDay: new Map(days.map(({ localDay, ids }) => [localDay, ids.length])),
  };
}

async function findMatchesByDistance(
  database: Database,
  search: RecordSearch,
  origin: Position,
): Promise<RecordMatches> {
  const { ids, latitudesE6, longitudesE6 } = await listMatchPositions(database, search);
  const matches = ids.map((id, index) => {
    const latE6 = latitudesE6[index] ?? null;
    const lonE6 = longitudesE6[index] ?? null;
    const hasPosition = latE6 !== null && lonE6 !== null;
    return {
      id,
      distanceM: hasPosition ? getDistanceM(origin, { lat: latE6 / 1e6, lon: lonE6 / 1e6 }) : Number.MAX_VALUE,
    };
  });
  matches.sort((left, right) => left.distanceM - right.distanceM);
  return { ids: matches.map(({ id }) => id), countsByDay: null };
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
