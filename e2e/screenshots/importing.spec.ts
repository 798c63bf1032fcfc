import { chooseImportFile, exportBackup } from "../import-actions";
import { AMBIGUOUS_CSV, LONG_CSV, PLOTS_KML, PROJECTED_CSV } from "../import-samples";
import { expect, test } from "../support/fixtures";

test("import of a file from another tool", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.pressButton("Import");
  await expect(page.getByText("Bring your fieldwork in")).toBeVisible();
  await takeScreenshot("import-start");

  await chooseImportFile(preview, LONG_CSV);
  await expect(page.getByText("Reading the file")).toBeVisible();
  await takeScreenshot("import-reading");
  await preview.pressButton("Back");
  await preview.pressButton("Import");

  await chooseImportFile(preview, PROJECTED_CSV);
  await expect(page.getByText("Couldn't import this file")).toBeVisible();
  await takeScreenshot("import-refused");

  await chooseImportFile(preview, AMBIGUOUS_CSV);
  await expect(page.getByText("Day or month first?")).toBeVisible();
  await takeScreenshot("import-date-order");

  await chooseImportFile(preview, PLOTS_KML);
  await expect(page.getByText("Import into")).toBeVisible();
  await takeScreenshot("import-preview");
  await page.getByText("Alder fen", { exact: true }).scrollIntoViewIfNeeded();
  await takeScreenshot("import-preview-issues");

  await preview.setOptions({ storage: "full" });
  await preview.pressButton("Import");
  await expect(page.getByRole("alert").filter({ hasText: /storage/ })).toBeVisible();
  await takeScreenshot("import-storage-full");

  await preview.setOptions({ storage: "normal" });
  await preview.pressButton("Import");
  await expect(page.getByText("Import complete")).toBeVisible();
  await takeScreenshot("import-done");
});

test("restore of a backup", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  const backup = await exportBackup(preview);
  await preview.pressButton("Import");
  await chooseImportFile(preview, backup);
  await expect(page.getByText("This expedition is already on this phone")).toBeVisible();
  await takeScreenshot("restore-preview");

  await preview.setOptions({ storage: "stalled" });
  await preview.pressButton("Restore as a copy");
  await expect(page.getByText("Restoring")).toBeVisible();
  await takeScreenshot("restore-progress");

  await preview.pressButton("Back");
  await expect(page.getByText("Stop the import?")).toBeVisible();
  await takeScreenshot("restore-stop-confirmation");
});
