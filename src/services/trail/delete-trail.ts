import type { Trail } from "@/data/entities/trail";
import { getExpedition, insertExpedition } from "@/database/repositories/expedition-repository";
import { moveTrail } from "@/database/repositories/trail-repository";
import { createId } from "@/utils/create-id";
import { logError } from "@/utils/log-error";

import { purgeExpedition } from "../expedition/delete-expedition";
import type { StorageContext } from "../storage-context";

/**
 * Hides a stopped trail in one write, by moving it to a hidden expedition of its own, and then purges that in batches.
 * Start-up completes a purge that failed or was interrupted.
 */
export async function deleteTrail(
  context: StorageContext,
  trail: Pick<Trail, "id" | "expeditionId">,
  onHidden?: () => void,
): Promise<void> {
  const hiddenExpeditionId = createId();
  await context.database.transaction().execute(async (transaction) => {
    const expedition = await getExpedition(transaction, trail.expeditionId);
    // The trail goes with its expedition when that is already being deleted.
    if (!expedition) return;
    await insertExpedition(transaction, { ...expedition, id: hiddenExpeditionId }, "deleting");
    await moveTrail(transaction, trail.id, hiddenExpeditionId);
  });
  onHidden?.();
  await purgeExpedition(context, hiddenExpeditionId).catch((error: unknown) => logError("Purge of a trail", error));
}
