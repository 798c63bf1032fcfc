import { Platform } from "react-native";

import { createDeviceServices } from "../create-device-services";
import { GoogleMap } from "../google-map/google-map";

const mockConfig: { version: string; extra?: object } = { version: "1.2.3" };
jest.mock("expo-constants", () => ({
  get expoConfig() {
    return mockConfig;
  },
}));
// These libraries look for their native modules on import.
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("react-native-maps", () => ({}));

beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

it("uses the Google map when this platform has a key", () => {
  mockConfig.extra = { platformsWithMapsKey: ["android"] };

  expect(createDeviceServices().MapRenderer).toBe(GoogleMap);
});

it.each([{ platformsWithMapsKey: ["ios"] }, { platformsWithMapsKey: [] }, undefined])(
  "does not use the Google map on Android when extra is %j",
  (extra) => {
    mockConfig.extra = extra;

    expect(createDeviceServices().MapRenderer).toBeNull();
  },
);

it("takes the app's version from its configuration", () => {
  expect(createDeviceServices().appVersion).toBe("1.2.3");
});
