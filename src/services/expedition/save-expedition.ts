import type { ExpeditionInput } from "@/data/entities/expedition";
import { insertExpedition, updateExpedition } from "@/database/repositories/expedition-repository";
import { updateSettings } from "@/database/repositories/settings-repository";
import { createId } from "@/utils/create-id";

import type { StorageContext } from "../storage-context";

/** Creates the expedition, makes it the active one, and returns its ID. */
export async function createExpedition({ database, clock }: StorageContext, input: ExpeditionInput): Promise<string> {
  const id = createId();
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    await insertExpedition(transaction, {
      ...input,
      id,
      status: "active",
      createdAt: now,
      updatedAt: now,
      lastBackupAt: null,
    });
    await updateSettings(transaction, { activeExpeditionId: id });
  });
  return id;
}

export function editExpedition(
  { database, clock }: StorageContext,
  expeditionId: string,
  input: ExpeditionInput,
): Promise<void> {
  return updateExpedition(database, expeditionId, { ...input, updatedAt: clock.now() });
}
