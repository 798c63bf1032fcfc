import type { OfflineMap } from "@/data/entities/offline-map";
import type { DatabaseProvider } from "@/data/services/database-provider";

import { TileReader } from "./tile-reader";

const openReaders = new WeakMap<DatabaseProvider, TileReader>();

/** Every map view shows the same offline map, so they share one connection and one cache. */
export function getSharedTileReader(databaseProvider: DatabaseProvider, offlineMap: OfflineMap): TileReader {
  const openReader = openReaders.get(databaseProvider);
  if (openReader?.offlineMap.id === offlineMap.id) return openReader;
  void openReader?.close();
  const reader = new TileReader(databaseProvider, offlineMap);
  openReaders.set(databaseProvider, reader);
  return reader;
}

/** The system frees a deleted file's space only after its last connection is closed. */
export async function closeSharedTileReader(databaseProvider: DatabaseProvider, offlineMapId: string): Promise<void> {
  const openReader = openReaders.get(databaseProvider);
  if (openReader?.offlineMap.id !== offlineMapId) return;
  openReaders.delete(databaseProvider);
  await openReader.close();
}
