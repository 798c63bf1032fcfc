import { openDatabaseAsync } from "expo-sqlite";
import { defineTask } from "expo-task-manager";

jest.mock("expo", () => ({ ...jest.requireActual<object>("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(() => Promise.resolve(true)) }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
// These libraries look for their native modules on import.
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
jest.mock("react-native-maps", () => ({}));

it("index.ts defines the location task on import, before any component or database exists", () => {
  jest.requireActual("../../../index");

  expect(defineTask).toHaveBeenCalledWith("record-trail", expect.any(Function));
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
