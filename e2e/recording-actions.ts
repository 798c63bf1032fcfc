import { expect } from "./support/fixtures";
import type { PreviewPage } from "./support/preview-page";

export async function waitForBackgroundUpdates(preview: PreviewPage, isRunning = true): Promise<void> {
  await expect.poll(async () => (await preview.getStatus()).isBackgroundRunning).toBe(isRunning);
}

/** Starts a trail from the Map, and delivers its first fix. */
export async function startTrail(preview: PreviewPage): Promise<void> {
  await preview.pressButton("Record trail");
  await waitForBackgroundUpdates(preview);
  await preview.stand(1);
}

export async function pauseTrail(preview: PreviewPage): Promise<void> {
  await preview.pressButton("Pause trail");
  await waitForBackgroundUpdates(preview, false);
}

export async function resumeTrail(preview: PreviewPage): Promise<void> {
  await preview.pressButton("Resume trail");
  await waitForBackgroundUpdates(preview);
  await preview.stand(1);
}

export async function stopTrail(preview: PreviewPage): Promise<void> {
  await preview.pressButton("Stop trail");
  await preview.pressButton("Stop and save");
  await waitForBackgroundUpdates(preview, false);
}
