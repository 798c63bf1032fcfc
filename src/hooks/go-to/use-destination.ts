import { skipToken, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { getDestination, type Destination, type DestinationReference } from "@/services/go-to/destination";

import { useRuntime } from "../use-runtime";

/** Undefined while loading or without a reference, and null once the record is deleted. */
export function useDestination(reference: DestinationReference | null): Destination | null | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: queryKeys.expeditions.view("destination", { reference }),
    queryFn: reference ? () => getDestination(runtime, reference) : skipToken,
  }).data;
}
