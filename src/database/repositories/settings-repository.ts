import type { Settings } from "@/data/entities/settings";

import type { Database } from "../schema";

export function getSettings(database: Database): Promise<Settings> {
  return database
    .selectFrom("settings")
    .select(["activeExpeditionId", "units", "gpsIntervalS", "theme", "coordinateFormat", "mapLayer", "offlineMapId"])
    .executeTakeFirstOrThrow();
}

export async function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  await database.updateTable("settings").set(changes).execute();
}

/** Leaves the settings unchanged when another expedition is the active one. */
export async function clearActiveExpedition(database: Database, expeditionId: string): Promise<void> {
  await database
    .updateTable("settings")
    .set({ activeExpeditionId: null })
    .where("activeExpeditionId", "=", expeditionId)
    .execute();
}
