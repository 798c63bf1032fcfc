import { trailSchema, type Trail } from "@/data/entities/trail";
import type { TrailProgress } from "@/data/recording";
import { foldSearchText } from "@/utils/fold-search-text";

import { executeSql } from "../execute-sql";
import type { Database } from "../schema";

export const TRAIL_COLUMNS = trailSchema.keyof().options;

function getSearchText({ name, notes }: Pick<Trail, "name" | "notes">): string {
  return foldSearchText(`${name}\n${notes}`);
}

export async function insertTrail(database: Database, trail: Trail): Promise<void> {
  const searchText = getSearchText(trail);
  await database
    .insertInto("trail")
    .values({ ...trail, searchText })
    .execute();
}

export async function getTrail(database: Database, trailId: string): Promise<Trail | null> {
  const trail = await database.selectFrom("trail").select(TRAIL_COLUMNS).where("id", "=", trailId).executeTakeFirst();
  return trail ?? null;
}

/** The recording or paused trail. The schema allows only one. */
export function findOpenTrail(database: Database): Promise<Trail | undefined> {
  return database.selectFrom("trail").select(TRAIL_COLUMNS).where("state", "!=", "stopped").executeTakeFirst();
}

export async function updateTrailProgress(
  database: Database,
  { trailId, state, endedAt }: TrailProgress,
  distanceM: number,
): Promise<void> {
  await executeSql(database, "UPDATE trail SET state = ?, endedAt = ?, distanceM = ? WHERE id = ?", [
    state,
    endedAt,
    distanceM,
    trailId,
  ]);
}

export async function renameTrail(database: Database, { id, notes }: Trail, name: string): Promise<void> {
  await database
    .updateTable("trail")
    .set({ name, searchText: getSearchText({ name, notes }) })
    .where("id", "=", id)
    .execute();
}

export async function moveTrail(database: Database, trailId: string, expeditionId: string): Promise<void> {
  await database.updateTable("trail").set({ expeditionId }).where("id", "=", trailId).execute();
}
