import type { Page } from "@playwright/test";

import { openLogForm } from "../log-actions";
import { getCenter, getMap, getMarker, waitForStillMap } from "../map-actions";
import { expect, test } from "../support/fixtures";
import { openDrawMode, openZoneList } from "../zone-actions";

/** Taps at offsets in pixels from the centre of the map, so that the shape fits every viewport at any zoom. */
async function tapPixels(page: Page, offsets: [x: number, y: number][]) {
  await waitForStillMap(page);
  const { x, y } = await getCenter(getMap(page));
  const scale = (page.viewportSize()?.height ?? 0) / 844;
  for (const [offsetX, offsetY] of offsets) {
    await page.mouse.click(x + offsetX * scale, y + offsetY * scale);
    await waitForStillMap(page);
  }
}

async function scrollToText(page: Page, text: string) {
  const locator = page.getByText(text).filter({ visible: true }).first();
  await locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("draw mode and the Zone form", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openDrawMode(page, preview);
  await waitForStillMap(page);
  await takeScreenshot("zone-draw-empty");

  await tapPixels(page, [
    [-100, -150],
    [70, -185],
  ]);
  await preview.pressButton("Finish");
  await takeScreenshot("zone-draw-too-few-points");

  await tapPixels(page, [
    [-110, 20],
    [120, -40],
  ]);
  await takeScreenshot("zone-draw-crossing");

  await preview.pressButton("Undo");
  await preview.pressButton("Undo");
  await tapPixels(page, [
    [120, -40],
    [30, 70],
    [-110, 20],
  ]);
  await expect(getMarker(page, "Point 5")).toBeVisible();
  await takeScreenshot("zone-draw-area");

  await preview.pressButton("Finish");
  await page.getByRole("radio", { name: "Wetland" }).click();
  await takeScreenshot("zone-form-new");

  await preview.fillField("Name", "Alder fen ".repeat(11));
  await preview.pressButton("Save");
  await scrollToText(page, "Use at most 100 characters");
  await takeScreenshot("zone-form-errors");

  await preview.fillField("Name", "Alder fen");
  await preview.pressButton("Edit shape");
  await page.getByRole("radio", { name: "Line" }).click();
  await waitForStillMap(page);
  await takeScreenshot("zone-draw-line");

  await preview.pressButton("Close");
  await takeScreenshot("zone-draw-discard");

  await preview.pressButton("Keep editing");
  await preview.pressButton("Finish");
  await takeScreenshot("zone-form-line");

  await preview.setOptions({ storage: "full" });
  await preview.pressButton("Save");
  await expect(page.getByText("Couldn't save — storage full?")).toBeVisible();
  await takeScreenshot("zone-form-storage-full");
});

test("draw mode without a position", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ signal: "weak" });
  await openDrawMode(page, preview);
  await preview.pressButton(/^Here/);
  await takeScreenshot("zone-draw-weak-gps");

  await preview.open({ location: "denied" });
  await openDrawMode(page, preview);
  await preview.pressButton(/^Here/);
  await takeScreenshot("zone-draw-location-denied");
});

test("Zone Detail", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openZoneList(page, preview);
  await page.getByTestId("record-row").filter({ hasNotText: "Corridor" }).first().click();
  await expect(page.getByTestId("mini-map").last()).toBeVisible();
  await takeScreenshot("zone-detail");

  await preview.pressButton("Delete");
  await takeScreenshot("zone-detail-delete");

  await preview.pressButton("Cancel");
  await preview.pressButton("Edit");
  await takeScreenshot("zone-form-edit");

  await preview.pressButton("Close");
  await preview.pressButton("Back");
  await page.getByTestId("record-row").filter({ hasText: "Corridor" }).first().click();
  await takeScreenshot("zone-detail-line");
});

test("species lookup", async ({ page, preview, takeScreenshot }) => {
  async function captureState(name: string, text: string) {
    await scrollToText(page, text);
    await takeScreenshot(name);
  }

  await preview.open();
  await openLogForm(page, preview, "Wildlife");
  await preview.fillField("Species", "l");
  await captureState("species-suggestions", "Used before");

  await preview.fillField("Species", "bear");
  await preview.setOptions({ species: "stalled" });
  await preview.pressButton("Look up");
  await captureState("species-loading", "Searching ITIS…");

  await preview.setOptions({ species: "normal" });
  await captureState("species-matches", "Synonym");

  await preview.pressButton(/^Ursus horribilis/);
  await captureState("species-selected", "Brown Bear · TSN 180543");

  await preview.fillField("Species", "Jabberwock");
  await preview.pressButton("Look up");
  await captureState("species-no-match", "No species found");

  await preview.setOptions({ network: "offline" });
  await preview.pressButton("Look up");
  await captureState("species-unavailable", "Lookup unavailable");
});
