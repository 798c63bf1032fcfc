import { useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { AppServices } from "@/data/services/app-services";
import { NewerDatabaseError } from "@/database/open-database";
import { openRuntime } from "@/services/app-runtime";

import { createSettingsQuery } from "./use-settings";

/** Opens the database and loads the settings, which every screen needs from its first render. */
export function useAppStart(services: AppServices) {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.runtime,
    queryFn: async () => {
      const runtime = await openRuntime(services);
      await queryClient.query(createSettingsQuery(runtime.database));
      return runtime;
    },
    staleTime: "static",
    structuralSharing: false,
  });
  return {
    runtime: data,
    hasFailed: error !== null,
    isNewerVersion: error instanceof NewerDatabaseError,
    retry: () => void refetch(),
  };
}
