import type { OfflineMap } from "@/data/entities/offline-map";
import type { DatabaseProvider } from "@/data/services/database-provider";
import { projectPosition } from "@/utils/geo/web-mercator";
import { getTileCount } from "@/utils/tiles/tile-address";

import { TileReader } from "./tile-reader";

/** With this many tiles across the map, the one at its centre has no empty margin. */
const MIN_TILES_ACROSS = 2;

/** The data URI of a tile at the centre of the map, or null when there is none. */
export async function readThumbnailUri(databaseProvider: DatabaseProvider, offlineMap: OfflineMap) {
  const { west, south, east, north, minZoom, maxZoom } = offlineMap;
  const northWest = projectPosition({ lat: north, lon: west });
  const southEast = projectPosition({ lat: south, lon: east });
  const shorterSide = Math.min(southEast.x - northWest.x, southEast.y - northWest.y);
  const zoom = Math.max(minZoom, Math.min(maxZoom, Math.ceil(Math.log2(MIN_TILES_ACROSS / shorterSide))));
  const x = Math.floor(((northWest.x + southEast.x) / 2) * getTileCount(zoom));
  const y = Math.floor(((northWest.y + southEast.y) / 2) * getTileCount(zoom));

  const reader = new TileReader(databaseProvider, offlineMap);
  try {
    const [tile] = await reader.readRange({ zoom, minX: x, maxX: x, minY: y, maxY: y });
    return tile?.uri ?? null;
  } finally {
    await reader.close();
  }
}
