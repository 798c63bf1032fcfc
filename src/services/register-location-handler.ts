import type { AppServices } from "@/data/services/app-services";
import type { LocationFix } from "@/data/services/location-provider";

import { openRuntime } from "./app-runtime";
import { limitQueue } from "./recording/limit-queue";

/** Every entry point calls this before it renders, so that fixes are stored whether or not a UI is mounted. */
export function registerLocationHandler(services: AppServices): void {
  // Fixes stay here for the next batch when the database cannot be opened or read.
  let pendingFixes: LocationFix[] = [];

  async function ingestFixes(fixes: LocationFix[]): Promise<void> {
    try {
      await (await openRuntime(services)).recorder.ingest(fixes);
    } catch (error) {
      pendingFixes = limitQueue(pendingFixes.concat(fixes));
      throw error;
    }
  }

  services.locationProvider.setBackgroundHandler(async (fixes) => {
    await ingestFixes(pendingFixes.splice(0).concat(fixes));
    const { recorder, trackingController } = await openRuntime(services);
    // The system restores the updates of a process that was killed before it could stop them.
    if (!recorder.isRecording()) await trackingController.synchronise();
  });
}
