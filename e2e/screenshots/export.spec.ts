import { createExpedition } from "../log-actions";
import { test } from "../support/fixtures";

test("scope and format", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Export");
  await page.getByText(/files · /).waitFor();
  await takeScreenshot("export");
  await page.getByRole("radio", { name: "CSV" }).click();
  await takeScreenshot("export-csv-notice");
  await page.getByRole("radio", { name: "Selection" }).click();
  await takeScreenshot("export-empty-selection");
  await preview.pressButton(/Zones/);
  await page.getByRole("checkbox").nth(1).click();
  await takeScreenshot("export-checklist");
  await preview.pressButton("Done");
  await page.getByRole("radio", { name: "GPX" }).click();
  await takeScreenshot("export-blocked-format");
});

test("generating", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Export");
  await preview.setOptions({ storage: "full" });
  await preview.pressButton("Generate");
  await page.getByText(/^Not enough storage/).waitFor();
  await takeScreenshot("export-storage-full");
  await preview.setOptions({ storage: "stalled" });
  await preview.pressButton("Generate");
  await page.getByText(/ of .* MB$/).waitFor();
  await takeScreenshot("export-progress");
  await preview.captureSharedFile(() => preview.setOptions({ storage: "normal" }));
  await takeScreenshot("export-result");
  await preview.queryDatabase("UPDATE media SET byteSize = 1 WHERE rowid <= 3");
  await preview.captureSharedFile(() => preview.pressButton("Generate"));
  await takeScreenshot("export-skipped-media");
  await preview.pressButton("Show");
  await takeScreenshot("export-skipped-media-list");
});

test("nothing to export", async ({ preview, takeScreenshot }) => {
  await preview.open({ dataset: "empty" });
  await createExpedition(preview);
  await preview.openTab("Export");
  await takeScreenshot("export-empty");
});

test("damaged database", async ({ preview, takeScreenshot }) => {
  await preview.open({ dataset: "empty", database: "damaged" });
  await takeScreenshot("database-error");
  await preview.setOptions({ storage: "full" });
  await preview.pressButton("Share database files");
  await takeScreenshot("database-error-storage-full");
});

test("newer database", async ({ preview, takeScreenshot }) => {
  await preview.open({ dataset: "empty", database: "newer" });
  await takeScreenshot("database-newer");
});
