import { EXPORT_DIRECTORY } from "@/constants/directories";
import { getStoredByteSizes } from "@/database/repositories/storage-repository";

import type { StorageContext } from "./storage-context";

export interface StorageUsage {
  usedBytes: Record<"records" | "media" | "offlineMaps" | "exports", number>;
  freeBytes: number;
}

export async function getStorageUsage({ database, fileStore }: StorageContext): Promise<StorageUsage> {
  const exportFiles = await fileStore.listFiles(EXPORT_DIRECTORY);
  return {
    usedBytes: {
      ...(await getStoredByteSizes(database)),
      exports: exportFiles.reduce((sum, { byteSize }) => sum + byteSize, 0),
    },
    freeBytes: await fileStore.getFreeBytes(),
  };
}
