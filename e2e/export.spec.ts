import { unzipSync } from "fflate";
import type { FeatureCollection } from "geojson";

import { expect, test } from "./support/fixtures";

const SELECTED_LOGS_SQL =
  "SELECT title, lon, lat FROM log WHERE expeditionId = (SELECT activeExpeditionId FROM settings) ORDER BY observedAt DESC LIMIT 2";

test("acceptance check 9: 2 selected logs export as exactly 2 Point features in [lon, lat] order", async ({
  page,
  preview,
}) => {
  await preview.open({ dataset: "demo" });
  const latestLogs = await preview.queryDatabase(SELECTED_LOGS_SQL);
  await preview.openTab("Records");
  await preview.pressButton("Select");
  for (const { title } of latestLogs)
    await page
      .getByRole("checkbox", { name: String(title), exact: true })
      .first()
      .click();
  await preview.pressButton("Export selection");
  await page.getByRole("radio", { name: "GeoJSON" }).click();

  const file = await preview.captureSharedFile(() => preview.pressButton("Generate"));

  const { features } = JSON.parse(file.bytes.toString()) as FeatureCollection;
  expect(features.map(({ geometry }) => geometry).reverse()).toEqual(
    latestLogs.map(({ lon, lat }) => ({ type: "Point", coordinates: [lon, lat] })),
  );
});

test("acceptance check 10: a ZIP contains the listed files and the photo in media/", async ({ preview }) => {
  await preview.open({ dataset: "demo" });
  const [photo] = await preview.queryDatabase(
    `SELECT fileUri, byteSize FROM media JOIN log ON log.id = logId
     WHERE type = 'photo' AND expeditionId = (SELECT activeExpeditionId FROM settings)`,
  );
  await preview.openTab("Export");

  const file = await preview.captureSharedFile(() => preview.pressButton("Generate"));

  const entries = unzipSync(file.bytes);
  expect(Object.keys(entries)).toEqual(
    expect.arrayContaining(["expedition.geojson", "logs.csv", "zones.csv", "trails.gpx", "expedition.kml"]),
  );
  expect(entries[String(photo?.fileUri)]?.length).toBe(photo?.byteSize);
});

test("a cancelled export leaves no file", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  await preview.openTab("Export");
  await preview.setOptions({ storage: "stalled" });
  await preview.pressButton("Generate");

  await preview.pressButton("Cancel");
  await preview.setOptions({ storage: "normal" });

  await expect(page.getByText("Export cancelled")).toBeVisible();
  expect([...(await preview.listFiles("exports")), ...(await preview.listFiles("tmp"))]).toEqual([]);
});

test("a double click on Generate shares one file", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  await preview.openTab("Export");
  const fileNames: string[] = [];
  page.on("download", (download) => fileNames.push(download.suggestedFilename()));

  await preview.captureSharedFile(() => page.getByRole("button", { name: "Generate" }).dblclick());

  await expect(page.getByRole("button", { name: "Share again" })).toBeVisible();
  expect(fileNames).toHaveLength(1);
});

test("a database that cannot be opened is shared as a ZIP", async ({ preview }) => {
  await preview.open({ database: "damaged" });

  const file = await preview.captureSharedFile(() => preview.pressButton("Share database files"));

  expect(Object.keys(unzipSync(file.bytes))).toEqual(["fieldfare.db"]);
});
