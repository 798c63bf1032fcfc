import type { Unsubscribe } from "@/data/services/common";
import type { LocationAccess, LocationFix, LocationProvider } from "@/data/services/location-provider";
import { createSerialQueue } from "@/utils/create-serial-queue";
import { logError } from "@/utils/log-error";
import { ObservableValue } from "@/utils/observable-value";

import { hasValidPosition } from "./point-filter";

type FixListener = (fix: LocationFix) => void;

export function canLocate(access: LocationAccess | undefined): boolean {
  return access?.permission === "granted" && access.areServicesEnabled;
}

function isSameAccess(first: LocationAccess | undefined, second: LocationAccess): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The app's view of location access, and its one foreground subscription, which all watchers share. */
export class LocationMonitor {
  /** Undefined until the first `refreshAccess`. */
  readonly access = new ObservableValue<LocationAccess | undefined>(undefined);
  /** False in a process without a UI. */
  readonly isForeground = new ObservableValue(false);
  /** May be old or inaccurate. Null while the app cannot locate the phone. */
  readonly latestFix = new ObservableValue<LocationFix | null>(null);
  private readonly listeners = new Set<FixListener>();
  private readonly runSerially = createSerialQueue();
  private unsubscribeFromProvider: Unsubscribe | null = null;

  constructor(private readonly provider: LocationProvider) {
    this.isForeground.subscribe(() => this.updateSubscription());
  }

  /** The system does not report changes of access, so callers refresh it. This also retries a failed subscription. */
  async refreshAccess(): Promise<LocationAccess> {
    const access = await this.provider.getAccess();
    if (!isSameAccess(this.access.get(), access)) this.access.set(access);
    if (!canLocate(access)) this.latestFix.set(null);
    this.updateSubscription();
    return access;
  }

  /** Delivers fixes whenever the app is in the foreground and can locate the phone. */
  watchPosition(listener: FixListener): Unsubscribe {
    this.listeners.add(listener);
    this.updateSubscription();
    return () => {
      this.listeners.delete(listener);
      this.updateSubscription();
    };
  }

  /** Keeps `latestFix` current, and calls `listener` when it changes. */
  watchLatestFix(listener: () => void): Unsubscribe {
    const stopWatching = this.watchPosition(() => undefined);
    const unsubscribe = this.latestFix.subscribe(listener);
    return () => {
      unsubscribe();
      stopWatching();
    };
  }

  private publishFix(fix: LocationFix): void {
    if (!hasValidPosition(fix)) return;
    this.latestFix.set(fix);
    for (const listener of this.listeners) listener(fix);
  }

  private updateSubscription(): void {
    this.runSerially(async () => {
      const isNeeded = this.listeners.size > 0 && this.isForeground.get() && canLocate(this.access.get());
      if (isNeeded) {
        this.unsubscribeFromProvider ??= await this.provider.watchPosition((fix) => this.publishFix(fix));
      } else {
        this.unsubscribeFromProvider?.();
        this.unsubscribeFromProvider = null;
      }
    }).catch((error: unknown) => logError("Position subscription", error));
  }
}
