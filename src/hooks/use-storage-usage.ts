import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { getStorageUsage } from "@/services/get-storage-usage";

import { useRefetchOnFocus } from "./use-refetch-on-focus";
import { useRuntime } from "./use-runtime";

export function useStorageUsage() {
  const runtime = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.device.view("storageUsage"),
    queryFn: () => getStorageUsage(runtime),
    gcTime: 0,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
