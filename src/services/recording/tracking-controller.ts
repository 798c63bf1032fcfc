import type { Unsubscribe } from "@/data/services/common";
import type { LocationProvider } from "@/data/services/location-provider";
import { getGpsIntervalS } from "@/database/repositories/journal-repository";
import type { Database } from "@/database/schema";
import { createSerialQueue } from "@/utils/create-serial-queue";
import { logError } from "@/utils/log-error";
import { ObservableValue } from "@/utils/observable-value";

import { canLocate, type LocationMonitor } from "./location-monitor";
import type { Recorder } from "./recorder";

/** Why the app, rather than the user, paused the trail. */
export type Interruption = "permissionRevoked" | "servicesOff";

interface TrackingContext {
  database: Database;
  locationProvider: LocationProvider;
  locationMonitor: LocationMonitor;
  recorder: Recorder;
}

/** Feeds the recorder from the source that the permissions allow, and holds no subscription while nothing records. */
export class TrackingController {
  readonly interruption = new ObservableValue<Interruption | null>(null);
  readonly isForegroundOnly = new ObservableValue(false);
  private readonly runSerially = createSerialQueue();
  /** The interval of the background updates that this process started. */
  private backgroundIntervalS: number | null = null;
  private stopForegroundUpdates: Unsubscribe | null = null;

  constructor(private readonly context: TrackingContext) {
    const { recorder, locationMonitor } = context;
    let previousState = recorder.status.get().trail?.state;
    recorder.status.subscribe(() => {
      const state = recorder.status.get().trail?.state;
      if (state === previousState) return;
      previousState = state;
      if (state !== "paused") this.interruption.set(null);
      void this.synchronise();
    });
    locationMonitor.access.subscribe(() => void this.synchronise());
    locationMonitor.isForeground.subscribe(() => {
      // Android drops background updates without an error, so each return to the foreground subscribes again.
      this.backgroundIntervalS = null;
      if (locationMonitor.isForeground.get()) void this.synchronise();
    });
  }

  /** Brings the subscriptions in line with the trail's state, the location access and the GPS interval. */
  synchronise(): Promise<void> {
    return this.runSerially(() => this.updateSources()).catch((error: unknown) => {
      logError("Update of location subscriptions", error);
    });
  }

  private async updateSources(): Promise<void> {
    const { recorder, locationMonitor } = this.context;
    const access = await locationMonitor.refreshAccess();
    if (recorder.isRecording() && !canLocate(access)) {
      await recorder.pause();
      // The user may have stopped the trail in the meantime.
      if (recorder.status.get().trail)
        this.interruption.set(access.areServicesEnabled ? "permissionRevoked" : "servicesOff");
    }
    if (!recorder.isRecording() || access.backgroundPermission !== "granted") {
      this.setForegroundOnly(recorder.isRecording());
      this.backgroundIntervalS = null;
      await this.context.locationProvider.stopBackgroundUpdates();
    } else if (locationMonitor.isForeground.get()) {
      this.setForegroundOnly(!(await this.startBackgroundUpdates()));
    }
  }

  /** Returns false when the system refuses. */
  private async startBackgroundUpdates(): Promise<boolean> {
    const intervalS = await getGpsIntervalS(this.context.database);
    if (intervalS === this.backgroundIntervalS) return true;
    try {
      await this.context.locationProvider.startBackgroundUpdates(intervalS);
      this.backgroundIntervalS = intervalS;
      return true;
    } catch (error) {
      logError("Start of background location updates", error);
      return false;
    }
  }

  private setForegroundOnly(isForegroundOnly: boolean): void {
    const { recorder, locationMonitor } = this.context;
    if (isForegroundOnly) {
      this.stopForegroundUpdates ??= locationMonitor.watchPosition((fix) => {
        recorder.ingest([fix]).catch((error: unknown) => logError("Ingestion of a foreground fix", error));
      });
    } else {
      this.stopForegroundUpdates?.();
      this.stopForegroundUpdates = null;
    }
    this.isForegroundOnly.set(isForegroundOnly);
  }
}
