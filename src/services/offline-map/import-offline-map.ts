import { OFFLINE_MAP_DIRECTORY } from "@/constants/directories";
import type { OfflineMap } from "@/data/entities/offline-map";
import type { DatabaseProvider } from "@/data/services/database-provider";
import type { PickedFile } from "@/data/services/file-picker";
import type { FileStore, RangeReader } from "@/data/services/file-store";
import { insertOfflineMap } from "@/database/repositories/offline-map-repository";
import { updateSettings } from "@/database/repositories/settings-repository";
import { createId } from "@/utils/create-id";
import { logError } from "@/utils/log-error";
import { createCheckpoint } from "@/utils/time-slicing";

import { assertFreeSpace } from "../free-space";
import type { StorageContext } from "../storage-context";
import { inspectMbtiles } from "./inspect-mbtiles";
import { createMapRefusal } from "./map-refusal";
import { assertCompleteSqliteFile, disableWriteAheadLog, HEADER_LENGTH } from "./sqlite-header";

/** A phone reads and writes synchronously, so this bounds how long one step blocks the interface. */
const CHUNK_BYTE_SIZE = 1024 * 1024;

export interface OfflineMapContext extends StorageContext {
  databaseProvider: DatabaseProvider;
}

export interface MapImportProgress {
  /** The map is being checked once this equals `totalByteCount`. */
  copiedByteCount: number;
  totalByteCount: number;
}

interface MapImportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: MapImportProgress) => void;
}

async function copyMapFile(fileStore: FileStore, reader: RangeReader, filePath: string, options: MapImportOptions) {
  const totalByteCount = reader.byteSize;
  assertCompleteSqliteFile(await reader.read(0, HEADER_LENGTH), totalByteCount);
  await assertFreeSpace(fileStore, totalByteCount);
  options.onProgress?.({ copiedByteCount: 0, totalByteCount });

  const checkpoint = createCheckpoint(options.signal);
  const writer = await fileStore.openWriter(filePath);
  try {
    let copiedByteCount = 0;
    while (copiedByteCount < totalByteCount) {
      await checkpoint();
      const chunk = await reader.read(copiedByteCount, CHUNK_BYTE_SIZE);
      if (chunk.length === 0) throw createMapRefusal("incomplete");
      if (copiedByteCount === 0) disableWriteAheadLog(chunk);
      await writer.write(chunk);
      copiedByteCount += chunk.length;
      options.onProgress?.({ copiedByteCount, totalByteCount });
    }
  } finally {
    await writer.close();
  }
}

/**
 * Copies an MBTiles file into the app, checks it and makes it the base map. The row is inserted last: a failure
 * removes the copy, and after a kill `deleteOrphanMapFiles` does.
 */
export async function importOfflineMap(
  { database, databaseProvider, fileStore, clock }: OfflineMapContext,
  file: Pick<PickedFile, "name" | "openReader">,
  options: MapImportOptions = {},
): Promise<OfflineMap> {
  const id = createId();
  const filePath = `${OFFLINE_MAP_DIRECTORY}/${id}.mbtiles`;
  try {
    const reader = await file.openReader();
    await copyMapFile(fileStore, reader, filePath, options).finally(() => reader.close());
    const description = await inspectMbtiles(databaseProvider, filePath);
    await createCheckpoint(options.signal)();

    const name = description.name || file.name.replace(/\.mbtiles$/i, "");
    const offlineMap = { ...description, id, name, filePath, byteSize: reader.byteSize, createdAt: clock.now() };
    await database.transaction().execute(async (transaction) => {
      await insertOfflineMap(transaction, offlineMap);
      await updateSettings(transaction, { offlineMapId: id });
    });
    return offlineMap;
  } catch (error) {
    await fileStore.delete(filePath).catch((deleteError: unknown) => logError(`Deleting ${filePath}`, deleteError));
    throw error;
  }
}
