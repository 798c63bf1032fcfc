const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const WRITE_STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
// expo-image-picker refuses to open the camera without the storage permission up to Android 9, and only there.
const LAST_WRITE_STORAGE_API_LEVEL = "28";

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withLimitedStoragePermission = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest["uses-permission"] ?? []) {
      if (attributes["android:name"] !== WRITE_STORAGE_PERMISSION) continue;
      attributes["android:maxSdkVersion"] = LAST_WRITE_STORAGE_API_LEVEL;
      attributes["tools:replace"] = "android:maxSdkVersion";
    }
    return modConfig;
  });

/**
 * expo-task-manager adds the "fetch" background mode, which location tasks do not use.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => withoutBackgroundFetch(withLimitedStoragePermission(config));
