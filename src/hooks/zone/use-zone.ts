import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { getZone } from "@/database/repositories/zone-repository";

import { useRuntime } from "../use-runtime";

/** The data is null when the zone no longer exists. */
export function useZone(zoneId: string) {
  const { database } = useRuntime();
  return useQuery({ queryKey: queryKeys.zones.detail(zoneId), queryFn: () => getZone(database, zoneId) });
}
