import type { FileStore } from "@/data/services/file-store";
import { logError } from "@/utils/log-error";
import { createCheckpoint } from "@/utils/time-slicing";

/** Deletes files that nothing references any more. It never rejects: `deleteOrphanFiles` removes what is left. */
export async function deleteFiles(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  const checkpoint = createCheckpoint();
  for (const path of paths) {
    await fileStore.delete(path).catch((error: unknown) => logError(`Deletion of ${path}`, error));
    await checkpoint();
  }
}
