import { existsSync } from "node:fs";
import { join } from "node:path";

import type { FrameLocator, Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

const DRIVE_PATH = join(process.env.CONFORMANCE_FIXTURES_DIR ?? "", "samples/garmin_etrex20x_drive.gpx");
const DRIVE_DISTANCE_M = 2733;

test.use({ viewport: { width: 1280, height: 900 } });

/** Returns the frame of the app. */
async function openWorkbench(page: Page, query: string): Promise<FrameLocator> {
  await page.goto(`/?${query}`);
  const app = page.frameLocator("iframe");
  await app.getByRole("heading").first().waitFor({ timeout: 180_000 });
  return app;
}

function getChoice(page: Page, groupLabel: string, name: string) {
  return page.getByRole("group", { name: groupLabel, exact: true }).getByRole("button", { name, exact: true });
}

function chooseGpxFile(page: Page, file: Parameters<Page["setInputFiles"]>[1]) {
  return page.getByLabel("Replay GPX").setInputFiles(file);
}

for (const viewport of [
  { width: 1280, height: 800 },
  { width: 800, height: 1100 },
]) {
  test(`the whole panel is visible in a window of ${viewport.width} × ${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);

    await openWorkbench(page, "dataset=empty");

    await expect(getChoice(page, "Database", "Newer")).toBeInViewport({ ratio: 1 });
  });
}

test("an option chosen in the panel survives a reload", async ({ page }) => {
  await openWorkbench(page, "dataset=empty");
  await getChoice(page, "Network", "Offline").click();

  await page.reload();

  await expect(getChoice(page, "Network", "Offline")).toHaveAttribute("aria-pressed", "true");
});

test("the panel replaces the demo data of a first visit with no data", async ({ page }) => {
  const app = await openWorkbench(page, "");
  await expect(app.getByText("River Survey").first()).toBeVisible();

  await getChoice(page, "Erase and load", "Empty").click();

  await expect(app.getByText("No expeditions yet")).toBeVisible();
});

test("the panel explains a file without a timed track", async ({ page }) => {
  await openWorkbench(page, "dataset=empty");

  await chooseGpxFile(page, { name: "empty.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from("<gpx/>") });

  await expect(page.getByRole("status")).toContainText("Could not replay empty.gpx");
});

test("a replayed GPS unit's track is recorded within 2% of its length", async ({ page }) => {
  test.skip(!existsSync(DRIVE_PATH), "CONFORMANCE_FIXTURES_DIR is not set");
  const app = await openWorkbench(page, "dataset=demo&movement=stand");
  await app.getByRole("tab", { name: "Map" }).click();
  await app.getByRole("button", { name: "Record trail" }).click();
  await expect(page.getByText("task running")).toBeVisible();

  await chooseGpxFile(page, DRIVE_PATH);
  await expect(page.getByRole("status")).toContainText("Replayed");

  const [trail] = await app
    .locator("body")
    .evaluate(
      () => window.previewControl?.queryDatabase("SELECT distanceM FROM trail WHERE state = 'recording'") ?? [],
    );
  expect(Math.abs(Number(trail?.distanceM) / DRIVE_DISTANCE_M - 1)).toBeLessThan(0.02);
});
