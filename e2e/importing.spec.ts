import { chooseImportFile, exportBackup } from "./import-actions";
import { AMBIGUOUS_CSV, LONG_CSV, PLOTS_KML, PROJECTED_CSV } from "./import-samples";
import { expect, test } from "./support/fixtures";

const COUNT_SQL = `SELECT (SELECT count(*) FROM log) AS logs, (SELECT count(*) FROM zone) AS zones, (SELECT count(*) FROM trail) AS trails`;

test("a KML file becomes a new expedition that survives a relaunch", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Import");
  await chooseImportFile(preview, PLOTS_KML);

  await expect(page.getByText("Zones have no holes")).toBeVisible();
  await preview.pressButton("Import");
  await preview.pressButton("Open expedition");
  await preview.relaunch();

  expect(await preview.queryDatabase(COUNT_SQL)).toEqual([{ logs: 3, zones: 2, trails: 1 }]);
});

test("a backup of an existing expedition is restored as a copy with its media", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  const backup = await exportBackup(preview);
  await preview.pressButton("Import");
  await chooseImportFile(preview, backup);

  await preview.pressButton("Restore as a copy");
  await expect(page.getByText("Expedition restored")).toBeVisible({ timeout: 120_000 });

  const [original, copy] = await preview.queryDatabase(
    `SELECT count(*) AS mediaCount, sum(byteSize) AS byteSize FROM media
     JOIN log ON log.id = logId JOIN expedition ON expedition.id = expeditionId
     WHERE name IN ('River Survey', 'River Survey (copy)') GROUP BY name`,
  );
  expect(copy).toEqual(original ?? "River Survey must have media");
});

test("ambiguous dates are read in the order that the user chooses", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Import");
  await chooseImportFile(preview, AMBIGUOUS_CSV);

  await preview.pressButton(/^Day first/);

  await expect(page.getByText("3 Apr 2026")).toBeVisible();
});

test("projected coordinates are refused with their row", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Import");

  await chooseImportFile(preview, PROJECTED_CSV);

  await expect(page.getByText(/^Row 2 · Plot 1 has projected coordinates/)).toBeVisible();
});

test("reading a long file can be cancelled", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Import");
  await chooseImportFile(preview, LONG_CSV);

  await preview.pressButton("Cancel");

  await expect(page.getByText("Bring your fieldwork in")).toBeVisible();
});
