import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { listExpeditionOverviews } from "@/database/repositories/expedition-summary-repository";

import { useRefetchOnFocus } from "../use-refetch-on-focus";
import { useRuntime } from "../use-runtime";

/** All expeditions, archived ones included, the latest first. */
export function useExpeditionOverviews() {
  const { database } = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.expeditions.view("overviews"),
    queryFn: () => listExpeditionOverviews(database),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
