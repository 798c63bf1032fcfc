import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deviceFileSharer } from "../device-file-sharer";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it.each([
  { platform: "android", expectedOptions: { mimeType: "application/geo+json" } },
  { platform: "ios", expectedOptions: {} },
] as const)("shares a file URI with $expectedOptions on $platform", async ({ platform, expectedOptions }) => {
  jest.replaceProperty(Platform, "OS", platform);

  await deviceFileSharer.shareFile("exports/River Survey.geojson", "application/geo+json");

  expect(shareAsync).toHaveBeenCalledWith("file:///mock/document/exports/River%20Survey.geojson", expectedOptions);
});
