import type { Updateable } from "kysely";

import { expeditionSchema, type Expedition } from "@/data/entities/expedition";

import type { Database, ExpeditionLifecycle, Tables } from "../schema";

export const EXPEDITION_COLUMNS = expeditionSchema.keyof().options;

export async function insertExpedition(
  database: Database,
  expedition: Expedition,
  lifecycle: ExpeditionLifecycle = "ready",
): Promise<void> {
  await database
    .insertInto("expedition")
    .values({ ...expedition, lifecycle })
    .execute();
}

/** Returns null for a missing or hidden expedition. */
export async function getExpedition(database: Database, expeditionId: string): Promise<Expedition | null> {
  const expedition = await database
    .selectFrom("expedition")
    .select(EXPEDITION_COLUMNS)
    .where("id", "=", expeditionId)
    .where("lifecycle", "=", "ready")
    .executeTakeFirst();
  return expedition ?? null;
}

export async function updateExpedition(
  database: Database,
  expeditionId: string,
  changes: Omit<Updateable<Tables["expedition"]>, "id">,
): Promise<void> {
  await database.updateTable("expedition").set(changes).where("id", "=", expeditionId).execute();
}
