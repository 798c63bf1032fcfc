import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { PNG } from "pngjs";

import type { Position } from "@/data/geo";
import { importOfflineMap } from "@/services/offline-map/import-offline-map";
import { TileReader } from "@/services/offline-map/tile-reader";
import { layOutTiles } from "@/utils/tiles/tile-layout";

import { pickNodeFile } from "../fakes/fake-file-picker";
import { createGdalMbtiles, findMarkCentre } from "../gdal-map";
import { createSeededDevice } from "../seed";
import { runTool } from "./support/tools";

const NORTHERN_POINT = { lat: 45.77218, lon: 14.35765 };
const SOUTHERN_POINT = { lat: -41.13347, lon: -71.31028 };
const VIEWPORT_SIZE = 400;

const directory = mkdtempSync(join(tmpdir(), "fieldfare-mbtiles-"));
afterAll(() => rmSync(directory, { recursive: true }));

async function importFile(path: string) {
  const { runtime } = await createSeededDevice();
  return new TileReader(runtime.databaseProvider, await importOfflineMap(runtime, pickNodeFile(path)));
}

/** Paints the tiles into their frames, as the tile layer does, with nearest-neighbour sampling. */
async function renderViewport(reader: TileReader, center: Position, zoom: number): Promise<PNG> {
  const layout = layOutTiles(reader.offlineMap, { center, zoom, width: VIEWPORT_SIZE, height: VIEWPORT_SIZE });
  if (!layout?.range) throw new RangeError(`center must be on the map, received ${JSON.stringify(center)}`);
  const viewport = new PNG({ width: VIEWPORT_SIZE, height: VIEWPORT_SIZE });
  for (const tile of await reader.readRange(layout.range)) {
    const image = PNG.sync.read(Buffer.from(tile.uri.slice(tile.uri.indexOf(",") + 1), "base64"));
    const frame = layout.getTileFrame(tile);
    for (let y = 0; y < VIEWPORT_SIZE; y++) {
      for (let x = 0; x < VIEWPORT_SIZE; x++) {
        const column = Math.floor(((x + 0.5 - frame.left) / frame.width) * image.width);
        const row = Math.floor(((y + 0.5 - frame.top) / frame.height) * image.height);
        if (column < 0 || row < 0 || column >= image.width || row >= image.height) continue;
        viewport.data.writeUInt32BE(
          image.data.readUInt32BE(4 * (row * image.width + column)),
          4 * (y * VIEWPORT_SIZE + x),
        );
      }
    }
  }
  return viewport;
}

describe.each([
  ["north-east", NORTHERN_POINT],
  ["south-west", SOUTHERN_POINT],
])("a gdal_translate map in the %s of the world", (_title, point) => {
  let reader: TileReader;
  beforeAll(async () => {
    reader = await importFile(createGdalMbtiles(directory, point, "PNG"));
  });

  it.each([
    ["an overview", 16, 1],
    ["its highest zoom", 17, 1],
    ["a fractional zoom", 16.4, 1],
    ["twice its highest resolution", 18, 2],
  ])("draws a known point within one map pixel at %s", async (_zoomTitle, zoom, mapPixelSize) => {
    const mark = findMarkCentre(await renderViewport(reader, point, zoom));

    expect(Math.hypot(mark.x - VIEWPORT_SIZE / 2, mark.y - VIEWPORT_SIZE / 2)).toBeLessThan(mapPixelSize);
  });
});

it.each([
  ["PNG", "png"],
  ["PNG8", "png"],
  ["JPEG", "jpeg"],
  ["WEBP", "webp"],
] as const)("imports GDAL's %s tiles", async (gdalFormat, tileFormat) => {
  const reader = await importFile(createGdalMbtiles(directory, NORTHERN_POINT, gdalFormat));

  expect(reader.offlineMap).toMatchObject({ name: "Control point", tileFormat, minZoom: 15, maxZoom: 17 });
});

it("refuses the vector tiles that ogr2ogr writes", async () => {
  const path = join(directory, "vector.mbtiles");
  runTool("ogr2ogr", ["-f", "MBTILES", path, '{"type": "Point", "coordinates": [14, 46]}']);

  await expect(importFile(path)).rejects.toThrow("This map has vector tiles");
});
