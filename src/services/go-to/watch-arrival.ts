import type { Unsubscribe } from "@/data/services/common";

import type { AppRuntime } from "../app-runtime";
import { isRecentFix } from "../recording/location-problem";
import type { Destination } from "./destination";
import { detectArrival } from "./guidance";

/** Calls `listener` at once with whether the user is at `destination`, and again each time that changes. */
export function watchArrival(
  { locationMonitor, clock }: Pick<AppRuntime, "locationMonitor" | "clock">,
  destination: Destination,
  listener: (hasArrived: boolean) => void,
): Unsubscribe {
  function evaluateLatestFix(hadArrived: boolean): boolean {
    const fix = locationMonitor.latestFix.get();
    return fix && isRecentFix(fix, clock.now()) ? detectArrival(destination, fix, hadArrived) : hadArrived;
  }

  let hasArrived = evaluateLatestFix(false);
  listener(hasArrived);
  return locationMonitor.watchLatestFix(() => {
    if (evaluateLatestFix(hasArrived) === hasArrived) return;
    hasArrived = !hasArrived;
    listener(hasArrived);
  });
}
