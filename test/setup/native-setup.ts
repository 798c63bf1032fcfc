import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

// Each of these libraries needs its native module, and publishes the mock that replaces it.
jest.mock("react-native-worklets", () => jest.requireActual<object>("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual<object>("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout, so FlashList needs sizes to render any row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

configure({ asyncUtilTimeout: 10_000 });

// The whole app runs on real timers, so queries also resolve between a test's steps, outside act().
const reportError = console.error;
jest.spyOn(console, "error").mockImplementation((...details: unknown[]) => {
  if (!String(details[0]).includes("was not wrapped in act(")) reportError(...details);
});
