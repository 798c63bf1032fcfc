import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { OfflineMap } from "@/data/entities/offline-map";
import { listOfflineMaps } from "@/database/repositories/offline-map-repository";

import { useRuntime } from "../use-runtime";
import { useSettings } from "../use-settings";

export function useOfflineMaps() {
  const { database } = useRuntime();
  return useQuery({ queryKey: queryKeys.offlineMaps.all, queryFn: () => listOfflineMaps(database) });
}

/** Null when the settings choose no offline map, and while the list loads. */
export function useSelectedOfflineMap(): OfflineMap | null {
  const { offlineMapId } = useSettings();
  return useOfflineMaps().data?.find(({ id }) => id === offlineMapId) ?? null;
}
