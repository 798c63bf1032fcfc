import { PermissionsAndroid, Platform } from "react-native";

import { logError } from "@/utils/log-error";

const FIRST_API_LEVEL_WITH_PERMISSION = 33;

let hasRequested = false;

/**
 * Without this permission Android hides the recording notification, but still records. A request sends the app to the
 * background and back, which restarts the location updates, so a request on every start would loop.
 */
export function requestNotificationPermissionOnce(): void {
  if (hasRequested || Platform.OS !== "android" || Platform.Version < FIRST_API_LEVEL_WITH_PERMISSION) return;
  hasRequested = true;
  PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).catch((error: unknown) =>
    logError("Requesting POST_NOTIFICATIONS", error),
  );
}
