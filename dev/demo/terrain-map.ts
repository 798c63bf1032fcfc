import { toByteArray } from "base64-js";

import { importOfflineMap, type OfflineMapContext } from "@/services/offline-map/import-offline-map";

import terrainMap from "./terrain-map.json";

/** Imports the map that dev/scripts/render-terrain-map.ts drew, as a user would, and so makes it the base map. */
export async function seedTerrainMap(context: OfflineMapContext): Promise<void> {
  const bytes = toByteArray(terrainMap.base64Mbtiles);
  const reader = {
    byteSize: bytes.length,
    read: (offset: number, length: number) => Promise.resolve(bytes.slice(offset, offset + length)),
    close: () => Promise.resolve(),
  };
  await importOfflineMap(context, { name: "terrain.mbtiles", openReader: () => Promise.resolve(reader) });
}
