import { watchHeadingAsync, type LocationHeadingObject, type LocationSubscription } from "expo-location";

import type { Unsubscribe } from "@/data/services/common";

const UNKNOWN_HEADING = -1;

const listeners = new Set<(headingDeg: number) => void>();
// Android has room for one heading watcher: a second silences the first. All listeners therefore share one.
let subscriptionPromise: Promise<LocationSubscription> | null = null;

function publishHeading({ trueHeading }: LocationHeadingObject): void {
  if (trueHeading === UNKNOWN_HEADING) return;
  // Android's heading is negative just east of magnetic north where the declination is west.
  for (const listener of listeners) listener((trueHeading + 360) % 360);
}

export async function watchHeading(listener: (headingDeg: number) => void): Promise<Unsubscribe> {
  listeners.add(listener);
  try {
    const subscription = await (subscriptionPromise ??= watchHeadingAsync(publishHeading));
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      subscriptionPromise = null;
      subscription.remove();
    };
  } catch (error) {
    listeners.delete(listener);
    subscriptionPromise = null;
    throw error;
  }
}
