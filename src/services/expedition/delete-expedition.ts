import { z } from "zod";

import { EXPORT_DIRECTORY } from "@/constants/directories";
import { attachmentSchema } from "@/data/entities/media";
import {
  deleteExpeditionRow,
  deleteRecordBatch,
  deleteTrackPointBatch,
  listHiddenExpeditionIds,
} from "@/database/repositories/expedition-purge-repository";
import { updateExpedition } from "@/database/repositories/expedition-repository";
import { clearActiveExpedition } from "@/database/repositories/settings-repository";
import { createCheckpoint } from "@/utils/time-slicing";

import { deleteFiles } from "../media/delete-files";
import { deleteExpeditionJournals } from "../recording/prune-journals";
import type { StorageContext } from "../storage-context";

/** Removes a hidden expedition with its rows and files, in batches so that GPS fixes are stored in between. */
export async function purgeExpedition({ database, fileStore }: StorageContext, expeditionId: string): Promise<void> {
  const checkpoint = createCheckpoint();
  for (const table of ["log", "zone"] as const) {
    let batch;
    do {
      batch = await deleteRecordBatch(database, table, expeditionId);
      await deleteFiles(fileStore, batch.fileUris);
      await checkpoint();
    } while (batch.recordCount > 0);
  }
  await deleteExpeditionJournals(database, expeditionId);
  while (await deleteTrackPointBatch(database, expeditionId)) await checkpoint();
  for (const attachmentsJson of await deleteExpeditionRow(database, expeditionId)) {
    const attachments = z.array(attachmentSchema).parse(JSON.parse(attachmentsJson));
    await deleteFiles(
      fileStore,
      attachments.map(({ fileUri }) => fileUri),
    );
  }
}

/** Hides the expedition in one write, so that a kill during the purge never shows half of it. */
export async function deleteExpedition(
  context: StorageContext,
  expeditionId: string,
  onHidden?: () => void,
): Promise<void> {
  // Export files go first: on a full disk, that frees the space that the database needs for the rest.
  await context.fileStore.delete(`${EXPORT_DIRECTORY}/${expeditionId}`);
  await context.database.transaction().execute(async (transaction) => {
    await updateExpedition(transaction, expeditionId, { lifecycle: "deleting" });
    await clearActiveExpedition(transaction, expeditionId);
  });
  onHidden?.();
  await purgeExpedition(context, expeditionId);
}

/** Removes what an interrupted import or delete left. Call it at start-up only, before an import can begin. */
export async function purgeHiddenExpeditions(context: StorageContext): Promise<void> {
  for (const expeditionId of await listHiddenExpeditionIds(context.database))
    await purgeExpedition(context, expeditionId);
}
