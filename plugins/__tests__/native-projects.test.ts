import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { DOMParser } from "@xmldom/xmldom";

const REPOSITORY_ROOT = resolve(__dirname, "../..");
const PROJECT_PATHS = ["package.json", "app.config.ts", "plugins", "src/assets"];
const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";
const INFO_PLIST_PATH = "ios/Fieldfare/Info.plist";

const projectRoot = mkdtempSync(join(tmpdir(), "fieldfare-prebuild-"));

function runExpo(...commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: projectRoot,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      GOOGLE_MAPS_ANDROID_API_KEY: "test-key",
      GOOGLE_MAPS_IOS_API_KEY: "",
    },
  });
}

function readProjectFile(path: string): string {
  return readFileSync(join(projectRoot, path), "utf8");
}

function findElements(path: string, tagName: string) {
  return [...new DOMParser().parseFromString(readProjectFile(path), "text/xml").getElementsByTagName(tagName)];
}

function findManifestElement(tagName: string, name: string) {
  return findElements(MANIFEST_PATH, tagName).find((element) => element.getAttribute("android:name") === name);
}

beforeAll(() => {
  for (const path of PROJECT_PATHS) cpSync(join(REPOSITORY_ROOT, path), join(projectRoot, path), { recursive: true });
  symlinkSync(join(REPOSITORY_ROOT, "node_modules"), join(projectRoot, "node_modules"), "junction");
  runExpo("prebuild", "--no-install");
});

afterAll(() => rmSync(projectRoot, { recursive: true, force: true }));

describe("the Android project", () => {
  it("requests only the permissions that the app uses", () => {
    const permissionNames = findElements(MANIFEST_PATH, "uses-permission")
      .filter((element) => element.getAttribute("tools:node") !== "remove")
      .map((element) => element.getAttribute("android:name")?.replace("android.permission.", ""));

    // CAMERA and the network state come from the libraries' own manifests, which Gradle merges in.
    expect(permissionNames.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("requests the storage permission only up to Android 9, where the camera needs it", () => {
    const permission = findManifestElement("uses-permission", "android.permission.WRITE_EXTERNAL_STORAGE");

    expect(permission?.getAttribute("android:maxSdkVersion")).toBe("28");
  });

  it.each([
    ["android:allowBackup", "false"],
    ["android:dataExtractionRules", "@xml/data_extraction_rules"],
  ])("sets %s to %s", (attributeName, expectedValue) => {
    expect(findManifestElement("application", ".MainApplication")?.getAttribute(attributeName)).toBe(expectedValue);
  });

  it.each(["cloud-backup", "device-transfer"])("excludes the app's files from %s", (tagName) => {
    const [rules] = findElements("android/app/src/main/res/xml/data_extraction_rules.xml", tagName);

    const excludedDomains = [...(rules?.getElementsByTagName("exclude") ?? [])].map((rule) =>
      rule.getAttribute("domain"),
    );
    expect(excludedDomains).toEqual(["root", "file", "database", "sharedpref", "external"]);
  });

  it("has the Maps key from the environment", () => {
    expect(findManifestElement("meta-data", "com.google.android.geo.API_KEY")?.getAttribute("android:value")).toBe(
      "test-key",
    );
  });

  it("has an icon for the recording notification", () => {
    expect(findManifestElement("meta-data", "expo.modules.location.foreground_service_icon")).toBeDefined();
  });
});

describe("the iOS project", () => {
  it("describes only the permissions that the app uses", () => {
    expect(
      readProjectFile(INFO_PLIST_PATH)
        .match(/NS\w+(?=UsageDescription)/g)
        ?.sort(),
    ).toEqual([
      "NSCamera",
      // expo-dev-client's build phase removes this one from a release build.
      "NSLocalNetwork",
      "NSLocationAlways",
      "NSLocationAlwaysAndWhenInUse",
      "NSLocationWhenInUse",
      "NSMicrophone",
      "NSPhotoLibrary",
    ]);
  });

  it("has none of the libraries' default permission texts", () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toContain("Allow $(PRODUCT_NAME)");
  });

  it("runs in the background for location only", () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toMatch(
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
    );
  });

  it("excludes the document directory from iCloud backup before React Native starts", () => {
    expect(readProjectFile("ios/Fieldfare/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^]+isExcludedFromBackup = true[^]+let delegate = ReactNativeDelegate/,
    );
  });

  it("does not build Google Maps without a key", () => {
    expect(readProjectFile("ios/Podfile")).not.toContain("react-native-maps/Google");
  });
});

it("tells the app which platforms have a Maps key", () => {
  expect(JSON.parse(runExpo("config", "--type", "public", "--json"))).toMatchObject({
    extra: { platformsWithMapsKey: ["android"] },
  });
});
