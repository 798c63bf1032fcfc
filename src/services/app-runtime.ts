import type { AppServices } from "@/data/services/app-services";
import { openDatabase, type OpenedDatabase } from "@/database/open-database";

/** The device services with the opened database. It satisfies `StorageContext`. */
export interface AppRuntime extends AppServices, OpenedDatabase {
  /** When this process opened the database. */
  openedAt: number;
}

const runtimePromises = new WeakMap<AppServices, Promise<AppRuntime>>();

async function createRuntime(services: AppServices): Promise<AppRuntime> {
  const openedAt = services.clock.now();
  return { ...services, ...(await openDatabase(services.databaseProvider)), openedAt };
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
