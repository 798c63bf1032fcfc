import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { RecordSelection } from "@/data/record-selection";
import { listExpeditionRecordIds } from "@/database/repositories/export-repository";
import { getScopeMediaTotals } from "@/services/export/export-scope";

import { useRuntime } from "../use-runtime";

/** The IDs of everything that the expedition can export. A hidden tab does not read them again after each write. */
export function useStoredRecordIds(expeditionId: string) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.expeditions.view("exportRecordIds", { expeditionId }),
    queryFn: () => listExpeditionRecordIds(database, expeditionId),
    subscribed: useIsFocused(),
  });
}

/** The number and size of the photos and memos in `scope`; undefined until they are known. */
export function useScopeMediaTotals(scope: RecordSelection) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.expeditions.view("exportMediaTotals", scope),
    queryFn: () => getScopeMediaTotals(database, scope),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
