import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { getExpeditionOverview } from "@/database/repositories/expedition-summary-repository";

import { useRuntime } from "../use-runtime";

export function useExpeditionOverview(expeditionId: string) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.expeditions.view("overview", { expeditionId }),
    queryFn: () => getExpeditionOverview(database, expeditionId),
  });
}
