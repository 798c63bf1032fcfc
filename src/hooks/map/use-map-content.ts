import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { queryKeys } from "@/constants/query-keys";
import { loadMapLogs, loadMapTrails, loadMapZones } from "@/services/map/load-content";
import type { MapContent } from "@/services/map/select-overlays";

import { useRuntime } from "../use-runtime";

// Structural sharing would compare every vertex of the previous result with the new one.
const INDEX_QUERY_OPTIONS = { structuralSharing: false } as const;

/** The data is empty when `expeditionId` is undefined. */
export function useMapTrails(expeditionId: string | undefined) {
  const { database } = useRuntime();
  return useQuery({
    ...INDEX_QUERY_OPTIONS,
    queryKey: queryKeys.trails.view("mapContent", { expeditionId }),
    queryFn: () => (expeditionId === undefined ? [] : loadMapTrails(database, expeditionId)),
  });
}

/** The logs, zones and finished trail segments of an expedition, in the shape that `QueryContent` takes. */
export function useMapContent(expeditionId: string) {
  const { database } = useRuntime();
  const trails = useMapTrails(expeditionId);
  const logs = useQuery({
    ...INDEX_QUERY_OPTIONS,
    queryKey: queryKeys.logs.view("mapContent", { expeditionId }),
    queryFn: () => loadMapLogs(database, expeditionId),
  });
  const zones = useQuery({
    ...INDEX_QUERY_OPTIONS,
    queryKey: queryKeys.zones.view("mapContent", { expeditionId }),
    queryFn: () => loadMapZones(database, expeditionId),
  });
  const data = useMemo<MapContent | undefined>(
    () => logs.data && zones.data && trails.data && { logs: logs.data, zones: zones.data, trails: trails.data },
    [logs.data, zones.data, trails.data],
  );
  const queries = [logs, zones, trails];
  return {
    data,
    isError: queries.some(({ isError }) => isError),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
