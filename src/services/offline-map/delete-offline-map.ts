import { OFFLINE_MAP_DIRECTORY } from "@/constants/directories";
import type { OfflineMap } from "@/data/entities/offline-map";
import { deleteOfflineMapRow, listOfflineMaps } from "@/database/repositories/offline-map-repository";

import type { StorageContext } from "../storage-context";
import type { OfflineMapContext } from "./import-offline-map";
import { closeSharedTileReader } from "./shared-tile-reader";

export async function deleteOfflineMap(context: OfflineMapContext, offlineMap: OfflineMap): Promise<void> {
  await deleteOfflineMapRow(context.database, offlineMap.id);
  await closeSharedTileReader(context.databaseProvider, offlineMap.id);
  await context.fileStore.delete(offlineMap.filePath);
}

/** Removes what a kill during an import or a delete left. Call it at start-up only: a running import has no row yet. */
export async function deleteOrphanMapFiles({ database, fileStore }: StorageContext): Promise<void> {
  const files = await fileStore.listFiles(OFFLINE_MAP_DIRECTORY);
  const referencedPaths = new Set((await listOfflineMaps(database)).map(({ filePath }) => filePath));
  for (const { path } of files) {
    if (!referencedPaths.has(path)) await fileStore.delete(path);
  }
}
