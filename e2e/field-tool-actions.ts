import type { Page } from "@playwright/test";

import type { Position } from "@/data/geo";

import { openLogDetail } from "./log-actions";
import { getMap, waitForStillMap } from "./map-actions";
import { expect } from "./support/fixtures";
import type { FileContent, PreviewPage } from "./support/preview-page";

export async function openSettings(preview: PreviewPage): Promise<void> {
  await preview.openTab("Expeditions");
  await preview.pressButton("Settings");
}

export async function openOfflineMaps(preview: PreviewPage): Promise<void> {
  await openSettings(preview);
  await preview.pressButton(/Offline maps/);
}

export function pickMap(preview: PreviewPage, file: string | FileContent): Promise<void> {
  return preview.pickFile(file, () => preview.pressButton("Import a map"));
}

/** Opens the Detail of the demo's camera trap, and returns its position. */
export async function openCameraTrap(page: Page, preview: PreviewPage): Promise<Position> {
  await preview.openTab("Records");
  await preview.fillField("Search", "Camera trap");
  await openLogDetail(page, preview, /Camera trap/);
  const positionText = await page.getByText(/^45\.\d{5}, 14\.\d{5}$/).innerText();
  const [lat = NaN, lon = NaN] = positionText.split(", ").map(Number);
  return { lat, lon };
}

export async function startGuidance(page: Page, preview: PreviewPage): Promise<void> {
  await preview.pressButton(/^Go to/);
  await expect(page.getByRole("button", { name: "Stop guidance" })).toBeVisible();
}

export async function waitForTiles(page: Page): Promise<void> {
  await getMap(page).getByTestId("offline-tile").first().waitFor();
  await waitForStillMap(page);
}
