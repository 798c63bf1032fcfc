import { useEffect, useState } from "react";

import { useObservableValue } from "../use-observable-value";
import { useRuntime } from "../use-runtime";

const TICK_INTERVAL_MS = 1000;

/** The time at render. Re-renders the caller every second while `isTicking` and the app is in the foreground. */
export function useNow(isTicking: boolean): number {
  const { clock, locationMonitor } = useRuntime();
  const isForeground = useObservableValue(locationMonitor.isForeground);
  const [, setTickTime] = useState(0);

  useEffect(() => {
    if (!isTicking || !isForeground) return;
    const timer = setInterval(() => setTickTime(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTicking, isForeground, clock]);

  return clock.now();
}
