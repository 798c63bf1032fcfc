import { useInfiniteQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import {
  readRecordPage,
  searchRecords,
  type RecordMatches,
  type RecordPage,
  type RecordQuery,
} from "@/services/records/search-records";

import { useRuntime } from "../use-runtime";

const QUERY_KEYS = { log: queryKeys.logs, zone: queryKeys.zones, trail: queryKeys.trails };

/** Null runs the search; later pages reuse its matches. */
type PageParameter = { matches: RecordMatches; offset: number } | null;

export function useRecordPages(query: RecordQuery) {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: QUERY_KEYS[query.recordType].view("pages", query),
    queryFn: ({ pageParam }: { pageParam: PageParameter }) =>
      pageParam ? readRecordPage(database, query, pageParam.matches, pageParam.offset) : searchRecords(database, query),
    initialPageParam: null,
    getNextPageParam: ({ matches, nextOffset }: RecordPage) =>
      nextOffset === null ? null : { matches, offset: nextOffset },
    // The previous rows stay while a changed filter loads, but never under another record type.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === QUERY_KEYS[query.recordType].all[0] ? previousData : undefined,
    // Each keystroke is a query of its own, with up to one ID per record.
    gcTime: 0,
    structuralSharing: false,
  });
}

export type RecordPagesQuery = ReturnType<typeof useRecordPages>;
