import { trailSchema, type Trail } from "@/data/entities/trail";
import { foldSearchText } from "@/utils/fold-search-text";

import type { Database } from "../schema";

export const TRAIL_COLUMNS = trailSchema.keyof().options;

export async function insertTrail(database: Database, trail: Trail): Promise<void> {
  const searchText = foldSearchText(`${trail.name}\n${trail.notes}`);
  await database
    .insertInto("trail")
    .values({ ...trail, searchText })
    .execute();
}

export async function getTrail(database: Database, trailId: string): Promise<Trail | null> {
  const trail = await database.selectFrom("trail").select(TRAIL_COLUMNS).where("id", "=", trailId).executeTakeFirst();
  return trail ?? null;
}
