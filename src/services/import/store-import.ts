import type { Expedition } from "@/data/entities/expedition";
import { getExpedition, insertExpedition, updateExpedition } from "@/database/repositories/expedition-repository";
import { isExpeditionIdTaken, mergeExpedition } from "@/database/repositories/import-repository";
import { updateSettings } from "@/database/repositories/settings-repository";
import { createWorkCheckpoint } from "@/formats/import/progress-checkpoint";
import { createRefusal } from "@/formats/import/refusal";
import { createId } from "@/utils/create-id";
import { logError } from "@/utils/log-error";
import { createCheckpoint } from "@/utils/time-slicing";

import { purgeExpedition } from "../expedition/delete-expedition";
import { assertFreeSpace } from "../free-space";
import type { StorageContext } from "../storage-context";
import { createProgressCheckpoint, type ProgressOptions } from "./import-progress";
import type { ImportSession } from "./import-session";
import type { ImportResult, PreparedImport } from "./prepared-import";
import { writeBackup } from "./write-backup";
import { writePlan } from "./write-plan";

export interface StoreOptions extends ProgressOptions {
  /** The expedition that receives the records. Without it, they form a new one, as a backup always does. */
  targetExpeditionId?: string;
}

/** Makes everything visible in one transaction. */
function publishImport(
  { database, clock }: StorageContext,
  hidden: Expedition,
  targetId: string | undefined,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (targetId === undefined) {
      await updateExpedition(transaction, hidden.id, { lifecycle: "ready" });
      if (hidden.status === "active") await updateSettings(transaction, { activeExpeditionId: hidden.id });
      return;
    }
    if (!(await getExpedition(transaction, targetId))) throw createRefusal("targetDeleted");
    await mergeExpedition(transaction, hidden.id, targetId);
    await updateExpedition(transaction, targetId, { updatedAt: clock.now() });
  });
}

async function discardImport(session: ImportSession): Promise<void> {
  const checkpoint = createCheckpoint();
  try {
    // The files go first: on a full disk, that frees the space which deleting the rows needs.
    for (const path of session.createdPaths) {
      await session.fileStore.delete(path);
      await checkpoint();
    }
    await purgeExpedition(session, session.expeditionId);
  } catch (error) {
    // The expedition stays hidden, and the next start-up removes it.
    logError("Cleanup of a failed import", error);
  }
}

/** Stores all of a prepared file or none of it. It writes in short transactions, so a running recording is not held up. */
export async function storeImport(
  { database, fileStore, clock }: StorageContext,
  { file, content, preview }: PreparedImport,
  options: StoreOptions = {},
): Promise<ImportResult> {
  await assertFreeSpace(fileStore, preview.requiredBytes);
  const targetId = content.type === "records" ? options.targetExpeditionId : undefined;
  const hasNewIds = await isExpeditionIdTaken(database, preview.expedition.id);
  const expedition = hasNewIds ? { ...preview.expedition, id: createId() } : preview.expedition;
  const checkpoint = createWorkCheckpoint(createProgressCheckpoint(options), preview.totalWork);

  const reader = await file.openReader();
  const session: ImportSession = {
    database,
    fileStore,
    clock,
    expeditionId: expedition.id,
    reader,
    checkpoint,
    createdPaths: [],
    damagedMedia: [],
  };
  try {
    await insertExpedition(database, expedition, "importing");
    try {
      await (content.type === "backup"
        ? writeBackup(session, content.backup, hasNewIds)
        : writePlan(session, content.plan));
      // The last moment at which the import can be cancelled.
      await checkpoint(preview.totalWork);
      await publishImport(session, expedition, targetId);
    } catch (error) {
      await discardImport(session);
      throw error;
    }
  } finally {
    await reader.close().catch((error: unknown) => logError("Closing of the imported file", error));
  }
  const { damagedMedia } = session;
  const counts = { ...preview.counts, media: preview.counts.media - damagedMedia.length };
  return { expeditionId: targetId ?? expedition.id, counts, damagedMedia };
}
