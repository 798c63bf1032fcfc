import type { AppServices } from "@/data/services/app-services";
import { openDatabase } from "@/database/open-database";
import type { Database } from "@/database/schema";

import { loadOpenTrail } from "./recording/load-open-trail";
import { LocationMonitor } from "./recording/location-monitor";
import { Recorder } from "./recording/recorder";
import { TrackingController } from "./recording/tracking-controller";

/** The device services with the opened database. It satisfies `StorageContext`. */
export interface AppRuntime extends AppServices {
  database: Database;
  /** When this process opened the database. */
  openedAt: number;
  recorder: Recorder;
  locationMonitor: LocationMonitor;
  trackingController: TrackingController;
}

const runtimePromises = new WeakMap<AppServices, Promise<AppRuntime>>();

async function createRuntime(services: AppServices): Promise<AppRuntime> {
  const { clock, databaseProvider, locationProvider } = services;
  const openedAt = clock.now();
  const database = await openDatabase(databaseProvider);
  const recorder = new Recorder(database, clock, await loadOpenTrail(database));
  const locationMonitor = new LocationMonitor(locationProvider);
  const trackingController = new TrackingController({ database, locationProvider, locationMonitor, recorder });
  return { ...services, database, openedAt, recorder, locationMonitor, trackingController };
}

/** The UI and the location task share one runtime, and so one connection. After a failure, the next call retries. */
export function openRuntime(services: AppServices): Promise<AppRuntime> {
  let runtimePromise = runtimePromises.get(services);
  if (!runtimePromise) {
    runtimePromise = createRuntime(services);
    runtimePromises.set(services, runtimePromise);
    runtimePromise.catch(() => runtimePromises.delete(services));
  }
  return runtimePromise;
}
