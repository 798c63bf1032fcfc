import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.fieldfare";
const ICON_DIRECTORY = "./src/assets/icons";

// The `background` colours of src/constants/theme.ts, which Node cannot import because it loads React Native.
const LIGHT_BACKGROUND = "#F1F3EF";
const DARK_BACKGROUND = "#0E1311";

const PERMISSION_TEXTS = {
  locationWhenInUse: "Fieldfare uses your location to show you on the map, place your logs and record your trails.",
  locationAlways: "Fieldfare keeps recording your trail while the screen is off or you are in another app.",
  camera: "Fieldfare uses the camera to attach photos to your logs and zones.",
  photos: "Fieldfare attaches the photos you choose to your logs and zones.",
  microphone: "Fieldfare uses the microphone to attach voice memos to your logs and zones.",
};

export default function createConfig(): ExpoConfig {
  const mapsKeys = {
    android: process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim(),
    ios: process.env.GOOGLE_MAPS_IOS_API_KEY?.trim(),
  };

  return {
    name: "Fieldfare",
    slug: "fieldfare",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${ICON_DIRECTORY}/icon.png`,
    extra: {
      platformsWithMapsKey: Object.entries(mapsKeys).flatMap(([platform, key]) => (key ? [platform] : [])),
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
        backgroundImage: `${ICON_DIRECTORY}/adaptive-background.png`,
        monochromeImage: `${ICON_DIRECTORY}/adaptive-monochrome.png`,
      },
      permissions: [
        // expo-task-manager schedules persisted jobs, which crashes without this permission.
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.POST_NOTIFICATIONS",
      ],
      // The project template and libraries declare these for features that the app does not use.
      blockedPermissions: ["android.permission.READ_EXTERNAL_STORAGE", "android.permission.SYSTEM_ALERT_WINDOW"],
    },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
    },
    plugins: [
      // First in the list, because the modifications of earlier plugins run after those of later ones.
      "./plugins/with-minimal-permissions",
      "./plugins/with-android-backup-exclusion",
      "./plugins/with-icloud-backup-exclusion",
      [
        "expo-location",
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.locationWhenInUse,
          locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.locationAlways,
          locationAlwaysPermission: PERMISSION_TEXTS.locationAlways,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: `${ICON_DIRECTORY}/notification.png`,
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: PERMISSION_TEXTS.camera,
          photosPermission: PERMISSION_TEXTS.photos,
          // `false` would block RECORD_AUDIO for the whole app.
          microphonePermission: PERMISSION_TEXTS.microphone,
        },
      ],
      ["expo-audio", { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false }],
      ["react-native-maps", { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
      [
        "expo-splash-screen",
        {
          image: `${ICON_DIRECTORY}/splash.png`,
          imageWidth: 176,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: `${ICON_DIRECTORY}/splash.png`, backgroundColor: DARK_BACKGROUND },
        },
      ],
    ],
  };
}
