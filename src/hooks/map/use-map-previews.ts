import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { ClusterMarker } from "@/data/services/map-renderer";
import { listNewestLogs } from "@/database/repositories/map-repository";
import type { RecordHit } from "@/services/map/hit-test";
import { describeLog, loadRecordPreview } from "@/services/map/record-preview";

import { useRuntime } from "../use-runtime";
import { useSettings } from "../use-settings";

/** The data is null once the record is deleted. */
export function useRecordPreview(hit: RecordHit) {
  const { database } = useRuntime();
  const { units } = useSettings();
  return useQuery({
    queryKey: queryKeys.expeditions.view("mapPreview", { ...hit, units }),
    queryFn: () => loadRecordPreview(database, hit, units),
    placeholderData: keepPreviousData,
  });
}

/** The newest `limit` logs of a cluster. */
export function useClusterPreviews({ id, logs }: ClusterMarker, limit: number) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.logs.view("mapCluster", { id, logCount: logs.length, limit }),
    queryFn: async () => {
      const logIds = logs.map((log) => log.id);
      return (await listNewestLogs(database, logIds, limit)).map(describeLog);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
