import { openSettings } from "./field-tool-actions";
import { createExpedition, openLogDetail, openLogForm } from "./log-actions";
import { expect, test } from "./support/fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test.beforeEach(async ({ page, preview }) => {
  await preview.open();
  await createExpedition(preview);
  await openLogForm(page, preview, "Water");
  await preview.pressButton("Edit position");
});

test("a position typed as MGRS is stored in WGS 84 degrees", async ({ page, preview }) => {
  await page.getByRole("radio", { name: "MGRS" }).click();
  await preview.fillField("Grid reference", "56h lh 34900 52288");

  await preview.pressButton("Use position");
  await preview.pressButton("Save");

  await expect
    .poll(() => preview.queryDatabase("SELECT round(lat, 4) AS lat, round(lon, 4) AS lon FROM log"))
    .toEqual([{ lat: -33.8568, lon: 151.2153 }]);
});

test("a position is copied in the format of the settings", async ({ page, preview }) => {
  await preview.fillField("Latitude", "-33,8568 151,2153");
  await preview.pressButton("Use position");
  await preview.fillField("Title", "Harbour sample");
  await preview.pressButton("Save");
  await preview.openTab("Expeditions");
  await preview.pressButton("Back");
  await openSettings(preview);
  await page.getByRole("radio", { name: "UTM" }).click();
  await openLogDetail(page, preview, "Harbour sample");

  await preview.pressButton("Copy position");

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("56H 334901 6252289");
});
