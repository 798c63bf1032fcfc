import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from "@/constants/directories";
import { listDraftPaths } from "@/data/entities/draft";
import { getDatabaseCreatedAt } from "@/database/repositories/database-info-repository";
import { listDrafts } from "@/database/repositories/draft-repository";
import { listMediaFileUris } from "@/database/repositories/media-repository";
import type { Database } from "@/database/schema";

import type { AppRuntime } from "../app-runtime";
import { deleteFiles } from "./delete-files";

/** Returns null when a draft is unreadable. One transaction, because a save moves references from a draft to media. */
function readReferencedPaths(database: Database): Promise<Set<string> | null> {
  return database.transaction().execute(async (transaction) => {
    const paths = new Set(await listMediaFileUris(transaction));
    for (const draft of await listDrafts(transaction)) {
      if (!draft) return null;
      for (const path of listDraftPaths(draft)) paths.add(path);
    }
    return paths;
  });
}

/** Deletes the media and temporary files that an earlier process left without a media row or a draft. */
export async function deleteOrphanFiles({
  database,
  fileStore,
  openedAt,
}: Pick<AppRuntime, "database" | "fileStore" | "openedAt">): Promise<void> {
  // Older files belong to a lost database, and may be all that is left of it.
  const databaseCreatedAt = await getDatabaseCreatedAt(database);
  const files = [...(await fileStore.listFiles(MEDIA_DIRECTORY)), ...(await fileStore.listFiles(TEMPORARY_DIRECTORY))];
  const referencedPaths = await readReferencedPaths(database);
  if (!referencedPaths) return;
  const orphans = files.filter(
    ({ path, modifiedAt }) => databaseCreatedAt < modifiedAt && modifiedAt < openedAt && !referencedPaths.has(path),
  );
  await deleteFiles(
    fileStore,
    orphans.map(({ path }) => path),
  );
}
