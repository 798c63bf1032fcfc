import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import type { LocationFix } from "@/data/services/location-provider";

import { useRuntime } from "../use-runtime";

/**
 * The latest fix, which may be old or inaccurate; null without location access. While the screen is focused, each fix
 * re-renders the caller, so call this in leaf components.
 */
export function useCurrentPosition(): LocationFix | null {
  const { locationMonitor } = useRuntime();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? locationMonitor.watchLatestFix(listener) : () => undefined),
    [isFocused, locationMonitor],
  );
  return useSyncExternalStore(subscribe, locationMonitor.latestFix.get);
}
