import { listDraftPaths } from "@/data/entities/draft";
import type { MediaOwner } from "@/data/entities/media";
import { deleteDraft, getDraft } from "@/database/repositories/draft-repository";
import { deleteMedia, deleteMediaOwner } from "@/database/repositories/media-repository";

import { deleteFiles } from "../media/delete-files";
import type { StorageContext } from "../storage-context";

/** Deletes a log or zone with its media and its draft, and then their files. */
export async function deleteRecord({ database, fileStore }: StorageContext, owner: MediaOwner): Promise<void> {
  const fileUris = await database.transaction().execute(async (transaction) => {
    const draft = await getDraft(transaction, owner.ownerId);
    const mediaFileUris = await deleteMedia(transaction, owner);
    await deleteDraft(transaction, owner.ownerId);
    await deleteMediaOwner(transaction, owner);
    return [...mediaFileUris, ...(draft ? listDraftPaths(draft) : [])];
  });
  await deleteFiles(fileStore, fileUris);
}
