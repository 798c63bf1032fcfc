import type { LocationAccess } from "@/data/services/location-provider";

import { useObservableValue } from "../use-observable-value";
import { useRuntime } from "../use-runtime";

/** Undefined for the first moments after launch. */
export function useLocationAccess(): LocationAccess | undefined {
  return useObservableValue(useRuntime().locationMonitor.access);
}
