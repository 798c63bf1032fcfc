import type { Page } from "@playwright/test";

import { getMarker, tapMap, type MapOffset } from "./map-actions";
import { expect } from "./support/fixtures";
import type { PreviewPage } from "./support/preview-page";

/** The corners of a 100 m square around the centre of the map. */
export const SQUARE_CORNERS: MapOffset[] = [
  { eastM: -50, northM: -50 },
  { eastM: 50, northM: -50 },
  { eastM: 50, northM: 50 },
  { eastM: -50, northM: 50 },
];

export async function openDrawMode(page: Page, preview: PreviewPage): Promise<void> {
  await preview.openTab("Map");
  await preview.pressButton("+ Zone");
  await expect(page.getByRole("heading", { name: "Draw a zone" })).toBeVisible();
}

/** Taps the first vertices of a shape. */
export async function tapVertices(page: Page, offsets: readonly MapOffset[]): Promise<void> {
  for (const [index, offset] of offsets.entries()) {
    await tapMap(page, offset);
    await expect(getMarker(page, `Point ${index + 1}`)).toBeVisible();
  }
}

export async function openZoneList(page: Page, preview: PreviewPage): Promise<void> {
  await preview.openTab("Records");
  await page.getByRole("radio", { name: /^Zones/ }).click();
}
