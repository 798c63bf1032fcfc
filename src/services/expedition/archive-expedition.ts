import type { ExpeditionStatus } from "@/data/entities/expedition";
import { updateExpedition } from "@/database/repositories/expedition-repository";
import { clearActiveExpedition } from "@/database/repositories/settings-repository";

import type { StorageContext } from "../storage-context";

/** Archives or restores an expedition. Archiving the active one leaves none active. */
export function setExpeditionStatus(
  { database, clock }: StorageContext,
  expeditionId: string,
  status: ExpeditionStatus,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await updateExpedition(transaction, expeditionId, { status, updatedAt: clock.now() });
    if (status === "archived") await clearActiveExpedition(transaction, expeditionId);
  });
}
