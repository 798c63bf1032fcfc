import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import type { RecordTarget } from "@/data/entities/draft";
import type { ZoneKind } from "@/data/entities/zone";
import { proposeZoneName } from "@/services/zone/propose-zone-name";

import { useRuntime } from "../use-runtime";

/** The name that Save gives the zone when its name field is empty. */
export function useProposedZoneName(target: RecordTarget, kind: ZoneKind): string | undefined {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.zones.view("proposedName", { ...target, kind }),
    queryFn: () => proposeZoneName(database, target, kind),
    placeholderData: keepPreviousData,
  }).data;
}
