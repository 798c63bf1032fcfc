import { sql } from "kysely";

import type { Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";
import type { Trail } from "@/data/entities/trail";
import type { RecordSelection, RecordType } from "@/data/record-selection";

import type { Database } from "../schema";
import { LOG_COLUMNS } from "./log-repository";
import { MEDIA_COLUMNS } from "./media-repository";
import { RECORD_COLUMNS } from "./record-columns";
import { TRAIL_COLUMNS } from "./trail-repository";
import { ZONE_COLUMNS } from "./zone-repository";

/** Binds any number of IDs as one parameter, which is much cheaper than a placeholder for each. */
function selectIds(ids: readonly string[]) {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

async function listOrderedIds(database: Database, recordType: RecordType, expeditionId: string): Promise<string[]> {
  const { idsJson } = await database
    .selectFrom(recordType)
    .select(sql<string>`json_group_array(id ORDER BY ${RECORD_COLUMNS[recordType].instant}, id)`.as("idsJson"))
    .where("expeditionId", "=", expeditionId)
    .executeTakeFirstOrThrow();
  return JSON.parse(idsJson) as string[];
}

/** The IDs of all the expedition's records, oldest first. */
export async function listExpeditionRecordIds(database: Database, expeditionId: string): Promise<RecordSelection> {
  return {
    log: await listOrderedIds(database, "log", expeditionId),
    zone: await listOrderedIds(database, "zone", expeditionId),
    trail: await listOrderedIds(database, "trail", expeditionId),
  };
}

export function listLogsByIds(database: Database, logIds: readonly string[]): Promise<Log[]> {
  return database
    .selectFrom("log")
    .select(LOG_COLUMNS)
    .where("id", "in", selectIds(logIds))
    .orderBy(RECORD_COLUMNS.log.instant)
    .orderBy("id")
    .execute();
}

/** Leaves the coordinates as JSON, so that the caller can parse one zone at a time. */
export function listZoneRowsByIds(database: Database, zoneIds: readonly string[]) {
  return database
    .selectFrom("zone")
    .select(ZONE_COLUMNS)
    .where("id", "in", selectIds(zoneIds))
    .orderBy(RECORD_COLUMNS.zone.instant)
    .orderBy("id")
    .execute();
}

export function listTrailsByIds(database: Database, trailIds: readonly string[]): Promise<Trail[]> {
  return database
    .selectFrom("trail")
    .select(TRAIL_COLUMNS)
    .where("id", "in", selectIds(trailIds))
    .orderBy(RECORD_COLUMNS.trail.instant)
    .orderBy("id")
    .execute();
}

export async function listZoneColours(database: Database, zoneIds: readonly string[]): Promise<string[]> {
  const rows = await database
    .selectFrom("zone")
    .select("colour")
    .distinct()
    .where("id", "in", selectIds(zoneIds))
    .execute();
  return rows.map(({ colour }) => colour);
}

function selectOwnedMedia(database: Database, ownerType: Media["ownerType"], ownerIds: readonly string[]) {
  return database.selectFrom("media").where(`${ownerType}Id`, "in", selectIds(ownerIds));
}

export function listMediaByOwnerIds(
  database: Database,
  ownerType: Media["ownerType"],
  ownerIds: readonly string[],
): Promise<Media[]> {
  return selectOwnedMedia(database, ownerType, ownerIds)
    .select(MEDIA_COLUMNS)
    .orderBy("ownerId")
    .orderBy("sortIndex")
    .execute();
}

export interface MediaTotals {
  fileCount: number;
  byteSize: number;
}

export function getMediaTotals(
  database: Database,
  ownerType: Media["ownerType"],
  ownerIds: readonly string[],
): Promise<MediaTotals> {
  return selectOwnedMedia(database, ownerType, ownerIds)
    .select([sql<number>`count(*)`.as("fileCount"), sql<number>`coalesce(sum(byteSize), 0)`.as("byteSize")])
    .executeTakeFirstOrThrow();
}

/** The stored size of the records' columns that have no small limit: their notes, and the vertices of zones. */
export async function getLongTextByteSize(
  database: Database,
  recordType: RecordType,
  recordIds: readonly string[],
): Promise<number> {
  const rowByteSize =
    recordType === "zone" ? sql`octet_length(notes) + octet_length(coordinates)` : sql`octet_length(notes)`;
  const { byteSize } = await database
    .selectFrom(recordType)
    .select(sql<number>`total(${rowByteSize})`.as("byteSize"))
    .where("id", "in", selectIds(recordIds))
    .executeTakeFirstOrThrow();
  return byteSize;
}

export async function getRecordName(database: Database, { ownerType, ownerId }: Media): Promise<string | null> {
  const record =
    ownerType === "log"
      ? await database.selectFrom("log").select("title as name").where("id", "=", ownerId).executeTakeFirst()
      : await database.selectFrom("zone").select("name").where("id", "=", ownerId).executeTakeFirst();
  return record?.name ?? null;
}
