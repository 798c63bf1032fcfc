import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { OfflineMap } from "@/data/entities/offline-map";
import { readThumbnailUri } from "@/services/offline-map/read-thumbnail";

import { useRuntime } from "../use-runtime";

/** Null while it loads, and for a map without a tile at its centre. */
export function useMapThumbnail(offlineMap: OfflineMap): string | null {
  const { databaseProvider } = useRuntime();
  const { data } = useQuery({
    queryKey: queryKeys.device.view("mapThumbnail", { offlineMapId: offlineMap.id }),
    queryFn: () => readThumbnailUri(databaseProvider, offlineMap),
  });
  return data ?? null;
}
