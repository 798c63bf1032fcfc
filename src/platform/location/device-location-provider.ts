import { Accuracy, watchPositionAsync } from "expo-location";
import { Platform } from "react-native";

import type { Unsubscribe } from "@/data/services/common";
import type { LocationFix, LocationProvider } from "@/data/services/location-provider";

import { getAccess, requestBackgroundPermission, requestPermission, requestServices } from "./location-access";
import { setBackgroundHandler, startBackgroundUpdates, stopBackgroundUpdates } from "./location-task";
import { toLocationFix } from "./to-location-fix";
import { watchHeading } from "./watch-heading";

const WATCH_INTERVAL_MS = 1000;

async function watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe> {
  // Unlike its location task, iOS's watcher reports the height above sea level.
  const datum = Platform.OS === "ios" ? "seaLevel" : "ellipsoid";
  const subscription = await watchPositionAsync(
    {
      accuracy: Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: WATCH_INTERVAL_MS,
      mayShowUserSettingsDialog: false,
    },
    (location) => listener(toLocationFix(location, datum)),
  );
  return () => subscription.remove();
}

export const deviceLocationProvider: LocationProvider = {
  getAccess,
  requestPermission,
  requestBackgroundPermission,
  requestServices,
  watchPosition,
  watchHeading,
  startBackgroundUpdates,
  stopBackgroundUpdates,
  setBackgroundHandler,
};
