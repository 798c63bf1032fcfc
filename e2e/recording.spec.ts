import type { Page } from "@playwright/test";

import { getMarker, longPressMap } from "./map-actions";
import { pauseTrail, resumeTrail, startTrail, stopTrail, waitForBackgroundUpdates } from "./recording-actions";
import { expect, test } from "./support/fixtures";
import type { PreviewPage } from "./support/preview-page";

async function openEmptyMap(preview: PreviewPage, options?: Parameters<PreviewPage["open"]>[0]) {
  await preview.open(options);
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton("Save");
  await preview.openTab("Map");
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

test("acceptance check 2: a 200 m walk is drawn, stopped and shown as 0.20 km", async ({ page, preview }) => {
  await openEmptyMap(preview);

  await startTrail(preview);
  await preview.walk(200);
  await stopTrail(preview);

  await expect(page.getByTestId("map-trails")).toHaveAttribute("d", /L/);
  expect(await preview.queryDatabase("SELECT state FROM trail")).toEqual([{ state: "stopped" }]);
  await preview.openTab("Expeditions");
  await expect(getVisibleText(page, "0.20 km")).toBeVisible();
});

test("acceptance check 3: the 100 m walked during a pause do not count", async ({ page, preview }) => {
  await openEmptyMap(preview);
  await startTrail(preview);
  await preview.walk(80);

  await pauseTrail(preview);
  await preview.walk(100);
  await resumeTrail(preview);
  await preview.walk(50);
  await stopTrail(preview);

  await preview.openTab("Expeditions");
  await expect(getVisibleText(page, "0.13 km")).toBeVisible();
});

test("acceptance check 12: denied location disables Record, and a long press places a log", async ({
  page,
  preview,
}) => {
  await openEmptyMap(preview, { location: "denied" });
  await expect(page.getByText("Location access is off")).toBeVisible();
  await expect(page.getByRole("button", { name: "Record trail" })).toBeDisabled();

  await longPressMap(page);
  await preview.pressButton("Save");

  await expect(getMarker(page, / log$/)).toBeVisible();
});

test("a recording continues after a relaunch, without the gap", async ({ page, preview }) => {
  await openEmptyMap(preview);
  await startTrail(preview);
  await preview.walk(100);

  await preview.relaunch();
  await waitForBackgroundUpdates(preview);
  await preview.advanceClock(3600);
  await preview.stand(1);
  await preview.walk(100);
  await preview.openTab("Map");
  await stopTrail(preview);
  await preview.pressButton("View");

  await expect(getVisibleText(page, "Segment 2")).toBeVisible();
  await expect(getVisibleText(page, "0.20 km")).toBeVisible();
});

test("a walk on a full disk is stored when space returns", async ({ page, preview }) => {
  await openEmptyMap(preview);
  await startTrail(preview);
  await preview.setOptions({ storage: "full" });
  await preview.walk(200);
  await stopTrail(preview);
  await expect(page.getByText("Couldn't save — storage full?")).toBeVisible();

  await preview.setOptions({ storage: "normal" });

  await expect(page.getByText("Couldn't save — storage full?")).toBeHidden();
  expect(await preview.queryDatabase("SELECT state, round(distanceM / 1000, 2) AS distanceKm FROM trail")).toEqual([
    { state: "stopped", distanceKm: 0.2 },
  ]);
});
