import { QueryCache, QueryClient } from "@tanstack/react-query";

import { logError } from "@/utils/log-error";

/** Queries read local data: they never wait for a network, and go stale only when a write invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error, query) => logError(`Query ${query.queryHash}`, error) }),
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
