import { waitForTiles } from "../field-tool-actions";
import { getCenter, getMarker, getMap, tapMarker, waitForStillMap } from "../map-actions";
import { startTrail } from "../recording-actions";
import { expect, test } from "../support/fixtures";

test("an expedition, a preview card and the layers", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Map");
  await waitForStillMap(page);
  await takeScreenshot("map");

  await tapMarker(page, getMarker(page, / log$/).first());
  await expect(page.getByRole("button", { name: /^Open / })).toBeVisible();
  await takeScreenshot("map-preview");

  await preview.pressButton("Map layers");
  await takeScreenshot("map-layers");
});

test("recording offline on the grid", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ network: "offline" });
  await preview.openTab("Map");
  await preview.pressButton("Map layers");
  await page.getByRole("radio", { name: "Grid" }).click();
  await preview.pressButton("Done");
  await takeScreenshot("map-grid");

  await startTrail(preview);
  await preview.walk(120, 40);
  await preview.walk(90, 350);
  await waitForStillMap(page);
  await takeScreenshot("map-offline-recording");

  await preview.setOptions({ signal: "weak" });
  await preview.stand(20);
  await takeScreenshot("map-stacked-banners");
});

test("recording on an offline map", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Map");
  await startTrail(preview);
  await preview.walk(70, 115);
  await preview.walk(60, 60);
  await preview.walk(80, 20);
  await waitForTiles(page);
  await takeScreenshot("map-recording");
});

test("zoomed in", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Map");
  await waitForStillMap(page);
  const { x, y } = await getCenter(getMap(page).getByTestId("map-zone").first());
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -450);
  await waitForStillMap(page);
  await takeScreenshot("map-zoomed-in");
});

test("a large expedition", async ({ page, preview, takeScreenshot }) => {
  test.slow();
  await preview.open({ dataset: "large" });
  await preview.openTab("Map");
  await waitForStillMap(page);
  await takeScreenshot("map-large");
});

test("no expedition, then an empty one", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ dataset: "empty" });
  await preview.openTab("Map");
  await takeScreenshot("map-no-expedition");

  await preview.openTab("Expeditions");
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton("Save");
  await preview.openTab("Map");
  await waitForStillMap(page);
  await takeScreenshot("map-empty");
});

test("logs at one spot", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.queryDatabase("UPDATE log SET lat = 45.776, lon = 14.36");
  await preview.relaunch();
  await preview.openTab("Map");
  await tapMarker(page, getMarker(page, /^Group of/));
  await expect(page.getByRole("button", { name: /^Open / }).first()).toBeVisible();
  await takeScreenshot("map-cluster-list");
});

test("loading", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await page
    .getByRole("button", { name: /^More for/ })
    .first()
    .waitFor();
  await preview.setOptions({ database: "stalled" });
  await preview.openTab("Map");
  await takeScreenshot("map-loading");
});

test("records that cannot be read", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.queryDatabase("UPDATE zone SET coordinates = 'damaged'");
  await preview.openTab("Map");
  await expect(page.getByText("Couldn't load this").filter({ visible: true })).toBeVisible();
  await takeScreenshot("map-error");
});

test("every panel at once", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Map");
  await tapMarker(page, getMarker(page, / log$/).first());
  await preview.pressButton(/^Open /);
  await preview.pressButton(/^Go to/);
  await startTrail(preview);
  await preview.walk(60);
  await preview.setOptions({ signal: "weak" });
  await preview.stand(20);
  await waitForStillMap(page);
  await takeScreenshot("map-every-panel");
});
