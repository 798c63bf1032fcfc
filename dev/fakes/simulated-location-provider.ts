import type { LocationAccess, LocationFix, LocationProvider } from "@/data/services/location-provider";
import type { OptionStore } from "@dev/preview/option-store";
import type { PreviewOptions } from "@dev/preview/preview-options";

const GRANTED_ACCESS = { permission: "granted", canAskAgain: true, isPrecise: true, areServicesEnabled: true } as const;

const ACCESS_BY_OPTION: Record<PreviewOptions["location"], Omit<LocationAccess, "backgroundPermission">> = {
  granted: GRANTED_ACCESS,
  undetermined: { ...GRANTED_ACCESS, permission: "undetermined" },
  denied: { ...GRANTED_ACCESS, permission: "denied" },
  blocked: { ...GRANTED_ACCESS, permission: "denied", canAskAgain: false },
  approximate: { ...GRANTED_ACCESS, isPrecise: false },
  servicesOff: { ...GRANTED_ACCESS, areServicesEnabled: false },
};

/** Answers permission requests from the options, and passes on the fixes that `GpsSimulator` delivers. */
export class SimulatedLocationProvider implements LocationProvider {
  isBackgroundRunning = false;
  /** Runs when a position listener subscribes, so that it does not wait for its first fix. */
  onWatchStart: (() => void) | null = null;
  private readonly positionListeners = new Set<(fix: LocationFix) => void>();
  private readonly headingListeners = new Set<(headingDeg: number) => void>();
  private backgroundHandler: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  constructor(private readonly options: OptionStore) {}

  getAccess(): Promise<LocationAccess> {
    const access = ACCESS_BY_OPTION[this.options.current.location];
    const isGranted = access.permission === "granted";
    return Promise.resolve({
      ...access,
      backgroundPermission: isGranted ? this.options.current.backgroundLocation : access.permission,
    });
  }

  requestPermission() {
    if (this.options.current.location === "undetermined") this.options.update({ location: "granted" });
    return this.getAccess();
  }

  requestBackgroundPermission() {
    if (this.options.current.backgroundLocation === "undetermined") {
      this.options.update({ backgroundLocation: "granted" });
    }
    return this.getAccess();
  }

  requestServices() {
    if (this.options.current.location === "servicesOff") this.options.update({ location: "granted" });
    return Promise.resolve();
  }

  watchPosition(listener: (fix: LocationFix) => void) {
    this.positionListeners.add(listener);
    setTimeout(() => this.onWatchStart?.(), 0);
    return Promise.resolve(() => void this.positionListeners.delete(listener));
  }

  watchHeading(listener: (headingDeg: number) => void) {
    this.headingListeners.add(listener);
    return Promise.resolve(() => void this.headingListeners.delete(listener));
  }

  startBackgroundUpdates() {
    this.isBackgroundRunning = true;
    return Promise.resolve();
  }

  stopBackgroundUpdates() {
    this.isBackgroundRunning = false;
    return Promise.resolve();
  }

  setBackgroundHandler(handler: (fixes: LocationFix[]) => Promise<void>) {
    this.backgroundHandler = handler;
  }

  /** The location task receives every fix, and the foreground listeners the last one. */
  async deliverFixes(fixes: LocationFix[], headingDeg: number) {
    const { permission, areServicesEnabled } = ACCESS_BY_OPTION[this.options.current.location];
    const lastFix = fixes.at(-1);
    if (permission !== "granted" || !areServicesEnabled || !lastFix) return;
    for (const listener of this.headingListeners) listener(headingDeg);
    for (const listener of this.positionListeners) listener(lastFix);
    if (this.isBackgroundRunning) await this.backgroundHandler?.(fixes);
  }
}
