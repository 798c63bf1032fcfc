import type { AppServices } from "@/data/services/app-services";
import type { LocationFix } from "@/data/services/location-provider";

import { openRuntime } from "./app-runtime";
import { limitQueue } from "./recording/limit-queue";

/** Every entry point calls this before it renders, so that fixes are stored whether or not a UI is mounted. */
export function registerLocationHandler(services: AppServices): void {
  // Fixes stay here for the next batch when the database cannot be opened.
  let pendingFixes: LocationFix[] = [];
  services.locationProvider.setBackgroundHandler(async (fixes) => {
    pendingFixes = limitQueue(pendingFixes).concat(fixes);
    const { recorder, trackingController } = await openRuntime(services);
    await recorder.ingest(pendingFixes.splice(0));
    // The system restores the updates of a process that was killed before it could stop them.
    if (!recorder.isRecording()) await trackingController.synchronise();
  });
}
