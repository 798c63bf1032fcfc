import { deleteDatabaseAsync } from "expo-sqlite";

import type { AppServices } from "@/data/services/app-services";
import { openRuntime } from "@/services/app-runtime";
import { seedDataset } from "@dev/demo/seed-dataset";
import { DATABASE_NAME } from "@dev/fakes/browser-database-provider";
import { deleteBrowserFiles } from "@dev/fakes/browser-file-store";

import { DATASET_NAMES, readParameter, type DatasetName } from "./preview-options";

const DATASET_KEY = "dataset";

export function getStoredDataset(): DatasetName | null {
  return DATASET_NAMES.find((name) => name === localStorage.getItem(DATASET_KEY)) ?? null;
}

/** Makes the next start erase the stored data. */
export function invalidateStoredDataset(): void {
  localStorage.removeItem(DATASET_KEY);
}

/** Returns the data set that has to replace the stored data, or null when the stored data stays. */
export function findPendingDataset(): DatasetName | null {
  const storedDataset = getStoredDataset();
  const dataset =
    readParameter(new URLSearchParams(location.search), "dataset", DATASET_NAMES) ?? storedDataset ?? "demo";
  return dataset === storedDataset ? null : dataset;
}

export async function eraseStoredData(): Promise<void> {
  localStorage.clear();
  await deleteBrowserFiles();
  await deleteDatabaseAsync(DATABASE_NAME);
}

export async function storeDataset(services: AppServices, dataset: DatasetName): Promise<void> {
  if (dataset !== "empty") {
    const runtime = await openRuntime(services);
    await seedDataset(runtime, dataset);
    await runtime.database.destroy();
  }
  localStorage.setItem(DATASET_KEY, dataset);
}
