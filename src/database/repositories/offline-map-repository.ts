import type { OfflineMap } from "@/data/entities/offline-map";

import type { Database } from "../schema";

/** The newest comes first. */
export function listOfflineMaps(database: Database): Promise<OfflineMap[]> {
  return database.selectFrom("offlineMap").selectAll().orderBy("createdAt", "desc").execute();
}

export async function insertOfflineMap(database: Database, offlineMap: OfflineMap): Promise<void> {
  await database.insertInto("offlineMap").values(offlineMap).execute();
}

/** The foreign key also clears `settings.offlineMapId`. */
export async function deleteOfflineMapRow(database: Database, offlineMapId: string): Promise<void> {
  await database.deleteFrom("offlineMap").where("id", "=", offlineMapId).execute();
}
