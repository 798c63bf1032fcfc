import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "@/data/services/network-monitor";

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // By default NetInfo polls a Google server on iOS. The app sends no request that the user did not ask for.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    for (const listener of listeners) listener();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
