import { gzipSync } from "node:zlib";

import { listOfflineMaps } from "@/database/repositories/offline-map-repository";
import { getSettings } from "@/database/repositories/settings-repository";
import { CancelledError } from "@/utils/time-slicing";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import { buildMbtiles, buildTiles } from "@test/offline-map-builders";
import { createSeededDevice } from "@test/seed";

import { importOfflineMap } from "../import-offline-map";

const pickMap = (bytes: Uint8Array = buildMbtiles()) => createPickedFile("Sheet 12.mbtiles", bytes);
const buildTilesOf = (bytes: Uint8Array) => buildTiles().map((tile) => ({ ...tile, bytes }));
const buildLargeMbtiles = () => buildMbtiles({}, "CREATE TABLE padding AS SELECT zeroblob(2500000)");

async function importBytes(bytes: Uint8Array) {
  const { runtime } = await createSeededDevice();
  return importOfflineMap(runtime, pickMap(bytes));
}

describe("an imported map", () => {
  it("has the name, zoom range and bounds of the file", async () => {
    const offlineMap = await importBytes(buildMbtiles({ metadata: { bounds: "14,45.999,14.01,46.005" } }));

    expect(offlineMap).toMatchObject({
      name: "Valley topo",
      minZoom: 14,
      maxZoom: 15,
      west: 14,
      south: 45.999,
      east: 14.01,
      north: 46.005,
    });
  });

  it("becomes the base map", async () => {
    const { runtime } = await createSeededDevice();

    const { id } = await importOfflineMap(runtime, pickMap());

    expect(await getSettings(runtime.database)).toMatchObject({ offlineMapId: id });
  });

  it("has its attribution as plain text", async () => {
    const bytes = buildMbtiles({ metadata: { attribution: '&copy; <a href="x">Survey Office</a>' } });

    expect(await importBytes(bytes)).toMatchObject({ attribution: "© Survey Office" });
  });

  it("is named after the file when it states no name", async () => {
    expect(await importBytes(buildMbtiles({ metadata: { name: " " } }))).toMatchObject({ name: "Sheet 12" });
  });

  it("takes its bounds from its tiles when it states none", async () => {
    expect(await importBytes(buildMbtiles())).toMatchObject({
      west: expect.closeTo(13.9966, 3),
      east: expect.closeTo(14.0186, 3),
    });
  });

  it("may keep its tiles behind a view", async () => {
    const bytes = buildMbtiles({}, "ALTER TABLE tiles RENAME TO map; CREATE VIEW tiles AS SELECT * FROM map");

    expect(await importBytes(bytes)).toMatchObject({ maxZoom: 15 });
  });

  it("is one file even when the original is in WAL mode", async () => {
    const { runtime } = await createSeededDevice();

    await importOfflineMap(runtime, pickMap(buildMbtiles().fill(2, 18, 20)));

    expect(await runtime.fileStore.listFiles("maps")).toHaveLength(1);
  });
});

describe.each([
  ["an empty file", () => new Uint8Array(), "This is not an MBTiles file"],
  ["a file that is not SQLite", () => new Uint8Array(5000), "This is not an MBTiles file"],
  ["another kind of database", () => buildMbtiles({}, "DROP TABLE tiles"), "This is not an MBTiles file"],
  ["a truncated file", () => buildMbtiles().subarray(0, -4096), "The file is incomplete"],
  ["a file with a damaged index", () => buildMbtiles().fill(0xff, 12_288), "The file is damaged"],
  ["a file with damage outside the first tile", () => buildLargeMbtiles().fill(0, 1e6, 2e6), "The file is damaged"],
  [
    "an impossible zoom",
    () => buildMbtiles({}, "UPDATE tiles SET zoom_level = zoom_level * 10"),
    "The file is damaged",
  ],
  [
    "a vector map",
    () => buildMbtiles({ metadata: { format: "pbf" }, tiles: buildTilesOf(gzipSync("")) }),
    "vector tiles",
  ],
  [
    "tiles that are not images",
    () => buildMbtiles({ tiles: buildTilesOf(Buffer.from("II*")) }),
    "not PNG, JPEG or WebP",
  ],
  ["a map without tiles", () => buildMbtiles({ tiles: [] }), "no tiles"],
  [
    "a map without an index",
    () => buildMbtiles({}, "ALTER TABLE tiles RENAME TO old; CREATE TABLE tiles AS SELECT * FROM old"),
    "no tile index",
  ],
  ["tiles outside the stated bounds", () => buildMbtiles({ metadata: { bounds: "13,-47,15,-45" } }), "lie outside"],
])("%s", (_title, createBytes, expectedMessage) => {
  it("is refused with the reason and leaves no file", async () => {
    const { runtime } = await createSeededDevice();

    await expect(importOfflineMap(runtime, pickMap(createBytes()))).rejects.toThrow(expectedMessage);

    expect(await runtime.fileStore.listFiles("maps")).toEqual([]);
  });
});

it("refuses a map that does not fit the free space", async () => {
  const { device, runtime } = await createSeededDevice();
  device.disk.freeBytes = 51_000_000;

  await expect(importOfflineMap(runtime, pickMap(buildLargeMbtiles()))).rejects.toThrow("Free at least 1.5 MB");
});

it("reports the copied bytes up to the size of the file", async () => {
  const { runtime } = await createSeededDevice();
  const bytes = buildLargeMbtiles();
  const copiedByteCounts: number[] = [];

  await importOfflineMap(runtime, pickMap(bytes), {
    onProgress: ({ copiedByteCount }) => copiedByteCounts.push(copiedByteCount),
  });

  expect(copiedByteCounts).toEqual([0, 1_048_576, 2_097_152, bytes.length]);
});

it.each([
  ["the copy", 0.3],
  ["the check", 1],
])("leaves nothing when it is cancelled during %s", async (_title, fraction) => {
  const { runtime } = await createSeededDevice();
  const abortController = new AbortController();

  const result = importOfflineMap(runtime, pickMap(buildLargeMbtiles()), {
    signal: abortController.signal,
    onProgress: ({ copiedByteCount, totalByteCount }) =>
      copiedByteCount / totalByteCount >= fraction && abortController.abort(),
  });

  await expect(result).rejects.toThrow(CancelledError);
  expect(await runtime.fileStore.listFiles("maps")).toEqual([]);
});

it.each([0, 1, 2, 3])("leaves nothing when the disk fills after %d writes", async (writeCount) => {
  const { device, runtime } = await createSeededDevice();
  device.disk.remainingWriteCount = writeCount;

  await expect(importOfflineMap(runtime, pickMap())).rejects.toThrow(/no space|disk is full/);

  expect(await runtime.fileStore.listFiles("maps")).toEqual([]);
  expect(await listOfflineMaps(runtime.database)).toEqual([]);
});
