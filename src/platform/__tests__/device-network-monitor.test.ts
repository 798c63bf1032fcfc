import NetInfo from "@react-native-community/netinfo";

import { createDeviceNetworkMonitor } from "../device-network-monitor";

let mockPublishState: (state: { isConnected: boolean | null }) => void;
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: (listener: typeof mockPublishState) => (mockPublishState = listener),
}));

it.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])("isOnline is $expected when isConnected is $isConnected", ({ isConnected, expected }) => {
  const monitor = createDeviceNetworkMonitor();

  mockPublishState({ isConnected });

  expect(monitor.isOnline()).toBe(expected);
});

it("notifies a listener until it unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = createDeviceNetworkMonitor().subscribe(listener);

  mockPublishState({ isConnected: false });
  unsubscribe();
  mockPublishState({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

it("turns off NetInfo's own network requests", () => {
  createDeviceNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
