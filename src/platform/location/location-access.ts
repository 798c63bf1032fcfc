import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import type { LocationAccess } from "@/data/services/location-provider";

export async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    permission: foreground.status,
    canAskAgain: foreground.canAskAgain,
    // Android also reports "denied" while it would still show the prompt.
    backgroundPermission: !background.granted && background.canAskAgain ? "undetermined" : background.status,
    // Approximate location also has the status "granted".
    isPrecise: foreground.android?.accuracy !== "coarse" && foreground.ios?.accuracy !== "reduced",
    areServicesEnabled,
  };
}

export async function requestPermission(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  return getAccess();
}

export async function requestBackgroundPermission(): Promise<LocationAccess> {
  await Location.requestBackgroundPermissionsAsync();
  return getAccess();
}

export function requestServices(): Promise<void> {
  // iOS lets an app open only its own settings page, which links to Location Services.
  return Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
}
