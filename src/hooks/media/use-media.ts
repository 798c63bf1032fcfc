import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { MediaOwner } from "@/data/entities/media";
import { listMedia } from "@/database/repositories/media-repository";

import { useRuntime } from "../use-runtime";

const OWNER_QUERY_KEYS = { log: queryKeys.logs, zone: queryKeys.zones };

export function useMedia(owner: MediaOwner) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: OWNER_QUERY_KEYS[owner.ownerType].view("media", owner),
    queryFn: () => listMedia(database, owner),
  });
}
