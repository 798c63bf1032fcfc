import { PNG } from "pngjs";

import type { OfflineMap } from "@/data/entities/offline-map";
import { listAddresses } from "@/utils/tiles/tile-address";

import { createMbtiles, type MbtilesContent, type StoredTile } from "./mbtiles";

export function createPngTile(): Buffer {
  const image = new PNG({ width: 4, height: 4 });
  image.data.fill(200);
  return PNG.sync.write(image);
}

/** The zoom 14 tile that contains (46, 14), and its four children. */
export function buildTiles(): StoredTile[] {
  return [
    { zoom: 14, x: 8829, y: 5828 },
    ...listAddresses({ zoom: 15, minX: 17658, maxX: 17659, minY: 11656, maxY: 11657 }),
  ].map((address) => ({ ...address, bytes: createPngTile() }));
}

export function buildMbtiles({ metadata, tiles = buildTiles() }: Partial<MbtilesContent> = {}, finalScript = "") {
  return createMbtiles({ metadata: { name: "Valley topo", format: "png", ...metadata }, tiles }, finalScript);
}

export function buildOfflineMap(overrides: Partial<OfflineMap> = {}): OfflineMap {
  return {
    id: "00000000-0000-4000-8000-0000000000aa",
    name: "Valley topo",
    attribution: "",
    filePath: "maps/valley.mbtiles",
    byteSize: 0,
    tileFormat: "png",
    minZoom: 14,
    maxZoom: 15,
    west: 13,
    south: 45,
    east: 15,
    north: 47,
    createdAt: 0,
    ...overrides,
  };
}
