import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { ExpeditionSketch } from "@/data/expedition-summary";
import { listSketchLines, listSketchLogs } from "@/database/repositories/expedition-sketch-repository";

import { useRuntime } from "../use-runtime";

/** Two queries, so that saving a log does not read the trails again. Undefined while loading. */
export function useExpeditionSketch(expeditionId: string): ExpeditionSketch | undefined {
  const { database } = useRuntime();
  const { data: lines } = useQuery({
    queryKey: queryKeys.trails.view("sketch", { expeditionId }),
    queryFn: () => listSketchLines(database, expeditionId),
  });
  const { data: logs } = useQuery({
    queryKey: queryKeys.logs.view("sketch", { expeditionId }),
    queryFn: () => listSketchLogs(database, expeditionId),
  });
  return lines && logs && { lines, logs };
}
