import { useCallback, useSyncExternalStore } from "react";

import { useRuntime } from "./use-runtime";

export function useIsOnline(): boolean {
  const { networkMonitor } = useRuntime();
  const subscribe = useCallback((listener: () => void) => networkMonitor.subscribe(listener), [networkMonitor]);
  return useSyncExternalStore(subscribe, () => networkMonitor.isOnline());
}
