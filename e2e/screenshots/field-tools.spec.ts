import { DEMO_CENTER } from "@dev/demo/demo-center";
import { offsetPosition } from "@test/builders";
import { buildMbtiles } from "@test/offline-map-builders";

import { openCameraTrap, openOfflineMaps, pickMap, startGuidance, waitForTiles } from "../field-tool-actions";
import { openLogForm } from "../log-actions";
import { getCenter, getMap, getMarker } from "../map-actions";
import { startTrail } from "../recording-actions";
import { expect, test } from "../support/fixtures";

const SECOND_MAP = {
  name: "orthophoto.mbtiles",
  content: buildMbtiles({
    metadata: {
      name: "Upper catchment orthophoto, spring flight, 25 cm resolution",
      attribution: "&copy; <a href='#'>Regional Survey Office</a>, CC BY 4.0",
    },
  }),
};

test("position sheet", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogForm(page, preview, "Water");
  await preview.pressButton("Edit position");
  await takeScreenshot("position-decimal");

  await page.getByRole("radio", { name: "DMS" }).click();
  await preview.fillField("Latitude", "-12 30 S");
  await preview.pressButton("Use position");
  await takeScreenshot("position-dms-refused");

  await page.getByRole("radio", { name: "UTM" }).click();
  await preview.fillField("Zone, easting and northing", "33S 500000 4150341");
  await preview.pressButton("Use position");
  await takeScreenshot("position-utm-ambiguous");

  await page.getByRole("radio", { name: "MGRS" }).click();
  await preview.fillField("Grid reference", "33T VL 50058 68940");
  await takeScreenshot("position-mgrs");
});

test("go to a log", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  const target = await openCameraTrap(page, preview);
  await page.getByRole("button", { name: /^Go to/ }).scrollIntoViewIfNeeded();
  await takeScreenshot("go-to-button");

  await preview.moveTo(offsetPosition(-260, -150, target));
  await startGuidance(page, preview);
  await waitForTiles(page);
  await takeScreenshot("go-to-guidance");

  await startTrail(preview);
  await preview.walk(120, 30);
  await takeScreenshot("go-to-recording");

  await preview.walk(174, 30);
  await expect(page.getByText("You have arrived", { exact: true })).toBeVisible();
  await takeScreenshot("go-to-arrived");
});

test("go to a zone", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Records");
  await page.getByRole("radio", { name: /^Zones/ }).click();
  await preview.fillField("Search", "Plot A");
  await preview.pressButton(/Plot A/);
  await startGuidance(page, preview);
  await waitForTiles(page);
  await takeScreenshot("go-to-zone");

  await preview.walk(470, 143);
  await expect(page.getByText("You are in the zone")).toBeVisible();
  await takeScreenshot("go-to-inside-zone");
});

test("go to without a compass", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openCameraTrap(page, preview);
  await expect(page.getByRole("button", { name: /^Go to · / })).toBeAttached();
  // The simulated compass reports only together with a fix.
  await preview.setOptions({ signal: "none" });
  await startGuidance(page, preview);
  await expect(page.getByText("No compass · north is up")).toBeVisible();
  await waitForTiles(page);
  await takeScreenshot("go-to-no-compass");
});

test("arrival on another tab", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  const target = await openCameraTrap(page, preview);
  await startGuidance(page, preview);
  await preview.openTab("Expeditions");
  await preview.moveTo(target);
  await expect(page.getByText(/^You have arrived at Camera trap/)).toBeVisible();
  await takeScreenshot("go-to-arrived-elsewhere");
});

test("go to without a position", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ signal: "none" });
  await openCameraTrap(page, preview);
  await startGuidance(page, preview);
  await waitForTiles(page);
  await takeScreenshot("go-to-no-fix");

  await preview.setOptions({ location: "denied" });
  await preview.relaunch();
  await openCameraTrap(page, preview);
  await startGuidance(page, preview);
  await waitForTiles(page);
  await takeScreenshot("go-to-no-access");
});

test("offline maps", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openOfflineMaps(preview);
  await pickMap(preview, SECOND_MAP);
  await preview.pressButton("Use Alder Valley topo");
  await expect(page.getByText(/^Map imported/)).toBeHidden({ timeout: 10_000 });
  await takeScreenshot("offline-maps");

  await preview.pressButton("Delete Alder Valley topo");
  await takeScreenshot("offline-maps-delete");
});

test("offline map import", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ dataset: "empty" });
  await openOfflineMaps(preview);
  await takeScreenshot("offline-maps-empty");

  await pickMap(preview, { name: "streets.mbtiles", content: buildMbtiles({ metadata: { format: "pbf" } }) });
  await expect(page.getByText(/vector tiles/)).toBeVisible();
  await takeScreenshot("offline-maps-refused");

  await preview.setOptions({ storage: "full" });
  await pickMap(preview, SECOND_MAP);
  await expect(page.getByText(/storage/)).toBeVisible();
  await takeScreenshot("offline-maps-storage-full");

  await preview.setOptions({ storage: "stalled" });
  await pickMap(preview, SECOND_MAP);
  await expect(page.getByText("Copying the map")).toBeVisible();
  await takeScreenshot("offline-maps-importing");

  await preview.setOptions({ storage: "normal", database: "stalled" });
  await expect(page.getByText("Checking the map")).toBeVisible();
  await takeScreenshot("offline-maps-checking");
});

test("offline map on the Map", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ network: "offline" });
  await preview.openTab("Map");
  await waitForTiles(page);
  await takeScreenshot("offline-map-overview");

  const { x, y } = await getCenter(getMap(page));
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 600);
  await waitForTiles(page);
  await takeScreenshot("offline-map-bounds");
});

test("outside the offline map", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.moveTo(offsetPosition(0, 5000, DEMO_CENTER));
  await preview.openTab("Map");
  await getMarker(page, "Your position").waitFor({ state: "attached" });
  await preview.pressButton("Follow my position");
  await expect(page.getByText("Outside your offline map")).toBeVisible();
  await takeScreenshot("offline-map-outside");
});
