import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { getExpedition } from "@/database/repositories/expedition-repository";

import { useRuntime } from "../use-runtime";

/** The data is null when `expeditionId` is null or the expedition no longer exists. */
export function useExpedition(expeditionId: string | null) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.expeditions.view("expedition", { expeditionId }),
    queryFn: () => (expeditionId === null ? null : getExpedition(database, expeditionId)),
  });
}
