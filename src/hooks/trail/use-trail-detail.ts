import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { Trail } from "@/data/entities/trail";
import { loadElevationProfile } from "@/services/trail/load-elevation-profile";
import { loadTrailDetail } from "@/services/trail/load-trail-detail";

import { useRuntime } from "../use-runtime";

/** Read again on each mount, because the fixes of an open trail invalidate no query. */
export function useTrailDetail(trailId: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: queryKeys.trails.view("trailDetail", { trailId }),
    queryFn: () => loadTrailDetail(runtime, trailId),
    refetchOnMount: "always",
  });
}

/** The data is null when the trail has no heights. */
export function useElevationProfile({ id, distanceM }: Trail) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.trails.view("elevationProfile", { id, distanceM }),
    queryFn: ({ signal }) => loadElevationProfile(database, { id, distanceM }, signal),
    placeholderData: keepPreviousData,
  });
}
