import { mkdirSync } from "node:fs";

import { PNG } from "pngjs";

import { DEMO_CENTER } from "@dev/demo/demo-center";
import { createGdalMbtiles, findMarkCentre } from "@test/gdal-map";

import { openOfflineMaps, pickMap, waitForTiles } from "./field-tool-actions";
import { createExpedition, openLogDetail } from "./log-actions";
import { getCenter, getMap, getMarker, getMetresPerPixel } from "./map-actions";
import { expect, test } from "./support/fixtures";

test("a gdal_translate map draws a known point under the user's position", async ({ page, preview }, testInfo) => {
  mkdirSync(testInfo.outputDir, { recursive: true });
  await preview.open({ network: "offline" });
  await createExpedition(preview);
  await preview.openTab("Expeditions");
  await preview.pressButton("Back");
  await openOfflineMaps(preview);
  await pickMap(preview, createGdalMbtiles(testInfo.outputDir, DEMO_CENTER, "PNG"));
  await expect(page.getByText("In use", { exact: true })).toBeVisible();

  await preview.openTab("Map");
  await waitForTiles(page);
  const screenshot = await page.screenshot({ scale: "css", path: "artifacts/screenshots/gdal-control-point.png" });

  const mark = findMarkCentre(PNG.sync.read(screenshot));
  const marker = await getCenter(getMarker(page, "Your position"));
  expect(Math.hypot(mark.x - marker.x, mark.y - marker.y)).toBeLessThan(1.5);
});

test("the chosen map also draws in draw mode", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  await preview.openTab("Map");

  await preview.pressButton("+ Zone");

  await expect(page.getByRole("button", { name: "Finish" })).toBeVisible();
  await expect(getMap(page).getByTestId("offline-tile").first()).toBeVisible();
});

test("the chosen map also draws in a mini map", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });

  await openLogDetail(page, preview, /Otter family/);

  await expect(page.getByTestId("mini-map").getByTestId("offline-tile").first()).toBeVisible();
});

test("deleting the map in use removes its file and its tiles", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  await preview.openTab("Map");
  await waitForTiles(page);
  await openOfflineMaps(preview);

  await preview.pressButton("Delete Alder Valley topo");
  await preview.pressButton("Delete");
  await preview.openTab("Map");

  await expect(page.getByTestId("offline-tile")).toHaveCount(0);
  expect(await preview.listFiles("maps")).toEqual([]);
});

test("a decoded tile covers the centre of the map in every frame of a zoom", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  await preview.openTab("Map");
  await waitForTiles(page);
  const center = await getCenter(getMap(page));
  const frameCounts = await page.evaluateHandle(({ x, y }) => {
    const counts = { covered: 0, uncovered: 0 };
    function inspectFrame() {
      const isCovered = [...document.querySelectorAll<HTMLImageElement>("[data-testid=offline-tile] img")].some(
        (image) => {
          const { left, right, top, bottom } = image.getBoundingClientRect();
          return image.complete && left <= x && x <= right && top <= y && y <= bottom;
        },
      );
      counts[isCovered ? "covered" : "uncovered"] += 1;
      requestAnimationFrame(inspectFrame);
    }
    inspectFrame();
    return counts;
  }, center);
  const initialMetresPerPixel = await getMetresPerPixel(page);

  await page.mouse.move(center.x, center.y);
  await page.mouse.wheel(0, -900);

  await expect.poll(() => getMetresPerPixel(page)).toBeLessThan(initialMetresPerPixel / 2);
  expect(await frameCounts.jsonValue()).toMatchObject({ uncovered: 0 });
});
