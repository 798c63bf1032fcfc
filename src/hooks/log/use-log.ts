import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { getLog } from "@/database/repositories/log-repository";

import { useRuntime } from "../use-runtime";

/** The data is null when the log no longer exists. */
export function useLog(logId: string) {
  const { database } = useRuntime();
  return useQuery({ queryKey: queryKeys.logs.detail(logId), queryFn: () => getLog(database, logId) });
}
