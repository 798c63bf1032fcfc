import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";

import { createItisClient } from "@/api/itis-client";
import type { AppServices } from "@/data/services/app-services";

import { deviceDatabaseProvider } from "./device-database-provider";
import { deviceFilePicker } from "./device-file-picker";
import { deviceFileSharer } from "./device-file-sharer";
import { deviceFileStore } from "./device-file-store";
import { createDeviceNetworkMonitor } from "./device-network-monitor";
import { GoogleMap } from "./google-map/google-map";
import { deviceLocationProvider } from "./location/device-location-provider";
import { deviceMemoPlayer } from "./media/device-memo-player";
import { deviceMemoRecorder } from "./media/device-memo-recorder";
import { devicePhotoPicker } from "./media/device-photo-picker";
import { systemClock } from "./system-clock";

// app.config.ts writes this. The keys themselves are not readable at run time.
const extraSchema = z.object({ platformsWithMapsKey: z.array(z.string()) });

function hasMapsKey(): boolean {
  return extraSchema.safeParse(Constants.expoConfig?.extra).data?.platformsWithMapsKey.includes(Platform.OS) ?? false;
}

export function createDeviceServices(): AppServices {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    clock: systemClock,
    databaseProvider: deviceDatabaseProvider,
    filePicker: deviceFilePicker,
    fileSharer: deviceFileSharer,
    fileStore: deviceFileStore,
    locationProvider: deviceLocationProvider,
    memoPlayer: deviceMemoPlayer,
    memoRecorder: deviceMemoRecorder,
    networkMonitor: createDeviceNetworkMonitor(),
    photoPicker: devicePhotoPicker,
    speciesLookup: createItisClient(),
    // Mounting the Google view without a key crashes the app.
    MapRenderer: hasMapsKey() ? GoogleMap : null,
  };
}
