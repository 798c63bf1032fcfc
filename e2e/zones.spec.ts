import type { Page } from "@playwright/test";

import { doubleTap } from "./double-tap";
import { createExpedition, openLogForm } from "./log-actions";
import { dragOnMap, getCenter, getMarker, getMetresPerPixel, waitForStillMap } from "./map-actions";
import { expect, test } from "./support/fixtures";
import { openDrawMode, openZoneList, SQUARE_CORNERS, tapVertices } from "./zone-actions";

async function readAreaHa(page: Page): Promise<number> {
  return parseFloat(
    await page
      .getByText(/^[\d.]+ ha$/)
      .filter({ visible: true })
      .innerText(),
  );
}

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await createExpedition(preview);
});

test("acceptance check 5: offline, a log and a zone save, and the lookup is unavailable", async ({ page, preview }) => {
  await preview.setOptions({ network: "offline" });
  await openLogForm(page, preview, "Wildlife");
  await preview.fillField("Species", "wolf");
  await preview.pressButton("Look up");
  await expect(page.getByText("Lookup unavailable")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Species" })).toHaveValue("wolf");

  await page.getByRole("radio", { name: "Note" }).click();
  await preview.fillField("Title", "Gravel bar");
  await preview.pressButton("Save");
  await openDrawMode(page, preview);
  await tapVertices(page, SQUARE_CORNERS);
  await preview.pressButton("Finish");
  await page.getByRole("radio", { name: "Wetland" }).click();
  await preview.pressButton("Save");

  await preview.openTab("Records");
  await expect(page.getByRole("button", { name: "Gravel bar" })).toBeVisible();
  await openZoneList(page, preview);
  await expect(page.getByRole("button", { name: "Wetland 1" })).toBeVisible();
});

test("acceptance check 6: Finish after 2 vertices is refused", async ({ page, preview }) => {
  await openDrawMode(page, preview);
  await tapVertices(page, SQUARE_CORNERS.slice(0, 2));

  await preview.pressButton("Finish");

  await expect(page.getByText("An area needs at least 3 points")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Draw a zone" })).toBeVisible();
});

test("acceptance check 7: the Zone form shows about 1.0 ha for a 100 m square", async ({ page, preview }) => {
  await openDrawMode(page, preview);
  await tapVertices(page, SQUARE_CORNERS);

  await preview.pressButton("Finish");

  await expect(page.getByRole("heading", { name: "New zone" })).toBeVisible();
  expect(await readAreaHa(page)).toBeCloseTo(1, 1);
});

test("a double tap on Finish does not press Save", async ({ page, preview }) => {
  await openDrawMode(page, preview);
  await tapVertices(page, SQUARE_CORNERS);

  await doubleTap(page.getByRole("button", { name: "Finish" }));

  await page.getByRole("radio", { name: "Wetland" }).click();
  expect(await preview.queryDatabase("SELECT id FROM zone")).toEqual([]);
});

test("a double tap on Edit shape adds no vertex", async ({ page, preview }) => {
  await openDrawMode(page, preview);
  await tapVertices(page, SQUARE_CORNERS);
  await preview.pressButton("Finish");

  await doubleTap(page.getByRole("button", { name: "Edit shape" }));

  await waitForStillMap(page);
  await expect(page.getByText("4 points")).toBeVisible();
});

test("dragging a vertex changes the area", async ({ page, preview }) => {
  await openDrawMode(page, preview);
  await tapVertices(page, SQUARE_CORNERS);
  const pixelsPerMetre = 1 / (await getMetresPerPixel(page));

  await dragOnMap(page, await getCenter(getMarker(page, "Point 3")), { x: 0, y: -100 * pixelsPerMetre });

  expect(await readAreaHa(page)).toBeCloseTo(1.5, 1);
});

test("walking a boundary with Here measures its area", async ({ page, preview }) => {
  await openDrawMode(page, preview);

  for (const bearingDeg of [0, 90, 180, 270]) {
    await preview.walk(100, bearingDeg);
    await preview.pressButton(/^Here/);
  }

  await expect(page.getByText("4 points")).toBeVisible();
  expect(await readAreaHa(page)).toBeCloseTo(1, 1);
});

test("an unfinished shape survives a relaunch", async ({ page, preview }) => {
  await openDrawMode(page, preview);
  await tapVertices(page, SQUARE_CORNERS);
  await expect
    .poll(() =>
      preview.queryDatabase("SELECT json_array_length(fields, '$.drawnShape.coordinates') AS count FROM draft"),
    )
    .toEqual([{ count: 4 }]);

  await preview.relaunch();

  await expect(page.getByText("4 points")).toBeVisible();
});
