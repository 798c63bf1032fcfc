import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { recordQueryKeys } from "@/constants/query-keys";
import { pruneJournals } from "@/services/recording/prune-journals";
import { logError } from "@/utils/log-error";

import { useObservableValue } from "../use-observable-value";
import { useRuntime } from "../use-runtime";
import { useSettings } from "../use-settings";

const POLL_INTERVAL_MS = 3000;

function useForegroundReporting(): void {
  const { isForeground } = useRuntime().locationMonitor;
  useEffect(() => {
    // iOS is "inactive" behind a permission prompt, where recording goes on.
    isForeground.set(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) => isForeground.set(state !== "background"));
    return () => {
      subscription.remove();
      isForeground.set(false);
    };
  }, [isForeground]);
}

/** No event reports that storage was freed, or that location was switched off in the quick settings. */
function useForegroundPolling(): void {
  const { recorder, locationMonitor } = useRuntime();
  const isForeground = useObservableValue(locationMonitor.isForeground);
  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(() => {
      void recorder.retrySave();
      locationMonitor.refreshAccess().catch((error: unknown) => logError("Refresh of location access", error));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, recorder, locationMonitor]);
}

function useJournalPruning(): void {
  const { database, clock, locationMonitor } = useRuntime();
  const isForeground = useObservableValue(locationMonitor.isForeground);
  useEffect(() => {
    if (!isForeground) return;
    pruneJournals(database, clock.now()).catch((error: unknown) => logError("Pruning of recording journals", error));
  }, [isForeground, database, clock]);
}

function useTrailQueryInvalidation(): void {
  const { status } = useRuntime().recorder;
  const queryClient = useQueryClient();
  useEffect(() => {
    let { revision } = status.get();
    return status.subscribe(() => {
      if (status.get().revision === revision) return;
      revision = status.get().revision;
      for (const queryKey of recordQueryKeys.trail) void queryClient.invalidateQueries({ queryKey });
    });
  }, [status, queryClient]);
}

/** Connects the recorder to the app's state, settings and queries. Mount it once. */
export function useRecordingLifecycle(): void {
  const { trackingController } = useRuntime();
  const { gpsIntervalS } = useSettings();
  useForegroundReporting();
  useForegroundPolling();
  useJournalPruning();
  useTrailQueryInvalidation();
  useEffect(() => void trackingController.synchronise(), [trackingController, gpsIntervalS]);
}
