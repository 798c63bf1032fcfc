import type { StoredTile } from "@test/mbtiles";
import { buildMbtiles, buildOfflineMap, buildTiles, createPngTile } from "@test/offline-map-builders";
import { TestDevice } from "@test/test-device";

import { TileReader } from "../tile-reader";

const CHILD_RANGE = { zoom: 15, minX: 17658, maxX: 17659, minY: 11656, maxY: 11657 };
const PARENT_RANGE = { zoom: 14, minX: 8829, maxX: 8829, minY: 5828, maxY: 5828 };

function createReader(tiles: StoredTile[]) {
  const device = new TestDevice();
  const offlineMap = buildOfflineMap();
  device.fileStore.writeFile(offlineMap.filePath, buildMbtiles({ tiles }));
  return { device, reader: new TileReader(device.databaseProvider, offlineMap) };
}

it("returns a tile as a data URI", async () => {
  const { reader } = createReader(buildTiles());

  expect(await reader.readRange(PARENT_RANGE)).toMatchObject([
    { key: "14/8829/5828", uri: `data:image/png;base64,${createPngTile().toString("base64")}` },
  ]);
});

it("draws the parent under its children when some are absent", async () => {
  const { reader } = createReader(buildTiles().slice(0, 2));

  expect(await reader.readRange(CHILD_RANGE)).toMatchObject([{ key: "14/8829/5828" }, { key: "15/17658/11656" }]);
});

it("skips a tile that is not an image", async () => {
  const { reader } = createReader([{ zoom: 14, x: 8829, y: 5828, bytes: Buffer.from("<html>") }]);

  expect(await reader.readRange(PARENT_RANGE)).toEqual([]);
});

it("reads a column past the antimeridian from the other side of the world", async () => {
  const { reader } = createReader([{ zoom: 14, x: 0, y: 5828, bytes: createPngTile() }]);

  expect(await reader.readRange({ ...PARENT_RANGE, minX: 16384, maxX: 16384 })).toMatchObject([{ x: 16384 }]);
});

it("serves a second read from its cache", async () => {
  const { device, reader } = createReader(buildTiles());
  await reader.readRange(CHILD_RANGE);
  device.databaseProvider.closeAll();

  expect(await reader.readRange(CHILD_RANGE)).toHaveLength(4);
});
