import { useSyncExternalStore } from "react";

import type { RecorderStatus } from "@/services/recording/recorder";

import { useRuntime } from "../use-runtime";

/** Re-renders the caller only when the selected value changes, so `select` must not build a new object. */
export function useRecorderStatus<Value>(select: (status: RecorderStatus) => Value): Value {
  const { status } = useRuntime().recorder;
  return useSyncExternalStore(status.subscribe, () => select(status.get()));
}
