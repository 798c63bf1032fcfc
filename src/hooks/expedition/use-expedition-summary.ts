import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { getExpeditionSummary } from "@/services/expedition/get-expedition-summary";

import { useRefetchOnFocus } from "../use-refetch-on-focus";
import { useRuntime } from "../use-runtime";

export function useExpeditionSummary(expeditionId: string) {
  const runtime = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.expeditions.view("summary", { expeditionId }),
    queryFn: () => getExpeditionSummary(runtime, expeditionId),
    refetchOnMount: "always",
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
