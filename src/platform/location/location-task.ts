import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { lightTheme } from "@/constants/theme";
import type { LocationFix } from "@/data/services/location-provider";
import { i18n } from "@/i18n";
import { logError } from "@/utils/log-error";

import { requestNotificationPermissionOnce } from "./notification-permission";
import { toLocationFix } from "./to-location-fix";

// The system stores this name across app updates, so it must not change.
const TASK_NAME = "record-trail";

export function setBackgroundHandler(handler: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // iOS reports transient errors too, and keeps delivering fixes after them.
    if (error) logError("Location task", error);
    // The task reports ellipsoidal heights on both platforms.
    else await handler(data.locations.map((location) => toLocationFix(location, "ellipsoid")));
  });
}

export async function startBackgroundUpdates(intervalS: number): Promise<void> {
  // The deferredUpdates options stay unset: deferred fixes are held in memory, and are lost with the process.
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    // A phone at rest must keep reporting, or its silence would look like a gap in the recording.
    distanceInterval: 0,
    timeInterval: intervalS * 1000,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t("notification.recordingTitle"),
      notificationBody: i18n.t("notification.recordingBody"),
      notificationColor: lightTheme.colors.primary,
      killServiceOnDestroy: false,
    },
  });
  // After the start, which Android refuses while a prompt covers the app.
  requestNotificationPermissionOnce();
}

export async function stopBackgroundUpdates(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}
