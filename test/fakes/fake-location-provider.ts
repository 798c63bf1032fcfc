import type { PermissionStatus } from "@/data/services/common";
import type { LocationAccess, LocationFix, LocationProvider } from "@/data/services/location-provider";

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = {
    permission: "granted",
    canAskAgain: true,
    backgroundPermission: "granted",
    isPrecise: true,
    areServicesEnabled: true,
  };
  /** What the user answers to the next permission prompt. */
  promptAnswer: PermissionStatus = "granted";
  isBackgroundRunning = false;
  readonly positionListeners = new Set<(fix: LocationFix) => void>();
  readonly headingListeners = new Set<(headingDeg: number) => void>();
  private backgroundHandler: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  getAccess() {
    return Promise.resolve(this.access);
  }

  requestPermission() {
    this.setAccess({ permission: this.promptAnswer });
    return this.getAccess();
  }

  requestBackgroundPermission() {
    this.setAccess({ backgroundPermission: this.promptAnswer });
    return this.getAccess();
  }

  requestServices() {
    this.setAccess({ areServicesEnabled: true });
    return Promise.resolve();
  }

  watchPosition(listener: (fix: LocationFix) => void) {
    this.positionListeners.add(listener);
    return Promise.resolve(() => void this.positionListeners.delete(listener));
  }

  watchHeading(listener: (headingDeg: number) => void) {
    this.headingListeners.add(listener);
    return Promise.resolve(() => void this.headingListeners.delete(listener));
  }

  startBackgroundUpdates(_intervalS: number) {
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

  setAccess(changes: Partial<LocationAccess>) {
    this.access = { ...this.access, ...changes };
  }

  /** Delivers a fix to every running subscription. */
  async emitFix(fix: LocationFix) {
    for (const listener of this.positionListeners) listener(fix);
    if (this.isBackgroundRunning) await this.deliverBatch([fix]);
  }

  /** Runs the location task, as the system also does for a batch that is delivered after the updates were stopped. */
  async deliverBatch(fixes: LocationFix[]) {
    await this.backgroundHandler?.(fixes);
  }

  emitHeading(headingDeg: number) {
    for (const listener of this.headingListeners) listener(headingDeg);
  }
}
