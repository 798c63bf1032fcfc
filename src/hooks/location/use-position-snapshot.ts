import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import type { LocationFix } from "@/data/services/location-provider";
import { isRecentFix } from "@/services/recording/location-problem";

import { useRuntime } from "../use-runtime";

/** One fix each time the screen is focused, so that a list does not re-render as the user walks. */
export function usePositionSnapshot(): LocationFix | null {
  const { locationMonitor, clock } = useRuntime();
  const [snapshot, setSnapshot] = useState<LocationFix | null>(null);

  useFocusEffect(
    useCallback(() => {
      const latestFix = locationMonitor.latestFix.get();
      if (isRecentFix(latestFix, clock.now())) return setSnapshot(latestFix);
      const stopWatching = locationMonitor.watchPosition((fix) => {
        setSnapshot(fix);
        if (isRecentFix(fix, clock.now())) stopWatching();
      });
      return stopWatching;
    }, [locationMonitor, clock]),
  );

  return snapshot;
}
