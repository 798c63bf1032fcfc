import { mediaSchema, type Media, type MediaOwner } from "@/data/entities/media";

import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

export const MEDIA_COLUMNS = mediaSchema.keyof().options;

const OWNER_COLUMNS = { log: "logId", zone: "zoneId" } as const;

export function insertMedia(database: Database, media: readonly Media[]): Promise<void> {
  return insertRows(database, "media", MEDIA_COLUMNS, media);
}

export function listMedia(database: Database, { ownerType, ownerId }: MediaOwner): Promise<Media[]> {
  return database
    .selectFrom("media")
    .select(MEDIA_COLUMNS)
    .where(OWNER_COLUMNS[ownerType], "=", ownerId)
    .orderBy("sortIndex")
    .execute();
}

/** Deletes the owner's media rows, and returns the files that they referenced. */
export async function deleteMedia(database: Database, { ownerType, ownerId }: MediaOwner): Promise<string[]> {
  const rows = await database
    .deleteFrom("media")
    .where(OWNER_COLUMNS[ownerType], "=", ownerId)
    .returning("fileUri")
    .execute();
  return rows.map(({ fileUri }) => fileUri);
}

export async function deleteMediaOwner(database: Database, { ownerType, ownerId }: MediaOwner): Promise<void> {
  await database.deleteFrom(ownerType).where("id", "=", ownerId).execute();
}

export async function listMediaFileUris(database: Database): Promise<string[]> {
  const rows = await database.selectFrom("media").select("fileUri").execute();
  return rows.map(({ fileUri }) => fileUri);
}
