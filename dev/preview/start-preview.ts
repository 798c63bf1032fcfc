import type { AppServices } from "@/data/services/app-services";
import { registerLocationHandler } from "@/services/register-location-handler";
import { AdjustableClock } from "@dev/fakes/adjustable-clock";
import { createBrowserDatabaseProvider, openSeedConnection } from "@dev/fakes/browser-database-provider";
import { browserFilePicker } from "@dev/fakes/browser-file-picker";
import { BrowserFileStore } from "@dev/fakes/browser-file-store";
import { createBrowserMemoPlayer } from "@dev/fakes/browser-memo-player";
import { createDownloadFileSharer } from "@dev/fakes/download-file-sharer";
import { createFixedSpeciesLookup } from "@dev/fakes/fixed-species-lookup";
import { GpsSimulator } from "@dev/fakes/gps-simulator";
import { createSampleMemoRecorder } from "@dev/fakes/sample-memo-recorder";
import { createSamplePhotoPicker } from "@dev/fakes/sample-photo-picker";
import { SimulatedLocationProvider } from "@dev/fakes/simulated-location-provider";
import { addDatabaseFaults, addFileStoreFaults } from "@dev/fakes/storage-faults";

import packageJson from "../../package.json";
import { createPreviewControl } from "./create-preview-control";
import { OptionStore } from "./option-store";
import { readParameter, TEXT_SCALES } from "./preview-options";
import { simulateTextScale } from "./simulate-text-scale";
import { eraseStoredData, findPendingDataset, storeDataset } from "./stored-dataset";

/** Creates the fakes, stores the requested data set and publishes `window.previewControl`. */
export async function startPreview(): Promise<AppServices> {
  const parameters = new URLSearchParams(location.search);
  const textScale = readParameter(parameters, "textScale", TEXT_SCALES);
  if (textScale) simulateTextScale(Number(textScale));

  const options = new OptionStore();
  const pendingDataset = findPendingDataset();
  if (pendingDataset) await eraseStoredData();

  const clock = new AdjustableClock();
  const startTime = parameters.get("startTime");
  if (pendingDataset && startTime) clock.setTimeOfDay(startTime);
  const browserFileStore = await BrowserFileStore.open(() => clock.now());
  const browserDatabaseProvider = createBrowserDatabaseProvider(browserFileStore);
  const fileStore = addFileStoreFaults(browserFileStore, options);
  const locationProvider = new SimulatedLocationProvider(options);
  const services: AppServices = {
    appVersion: packageJson.version,
    clock,
    databaseProvider: addDatabaseFaults(browserDatabaseProvider, options),
    filePicker: browserFilePicker,
    fileSharer: createDownloadFileSharer(browserFileStore),
    fileStore,
    locationProvider,
    memoPlayer: createBrowserMemoPlayer(fileStore),
    memoRecorder: createSampleMemoRecorder(fileStore, clock, options),
    networkMonitor: {
      isOnline: () => options.current.network === "online",
      subscribe: (listener) => options.subscribe(listener),
    },
    photoPicker: createSamplePhotoPicker(fileStore, options),
    speciesLookup: createFixedSpeciesLookup(options),
    MapRenderer: null,
  };

  if (pendingDataset) {
    // The simulated faults do not apply to seeding.
    const databaseProvider = { ...browserDatabaseProvider, open: openSeedConnection };
    await storeDataset({ ...services, databaseProvider, fileStore: browserFileStore }, pendingDataset);
  }

  registerLocationHandler(services);
  const gps = new GpsSimulator(locationProvider, clock, options);
  gps.start();
  window.previewControl = createPreviewControl({ services, options, clock, gps, locationProvider });
  return services;
}
