import { sql } from "kysely";

import type { ExpeditionOverview } from "@/data/expedition-summary";

import type { Database } from "../schema";
import { EXPEDITION_COLUMNS } from "./expedition-repository";

const rowCount = sql<number>`count(*)`;

function selectOverviews(database: Database) {
  return database
    .selectFrom("expedition")
    .select(EXPEDITION_COLUMNS)
    .select([
      sql<number>`(SELECT count(*) FROM log WHERE expeditionId = expedition.id)`.as("logCount"),
      sql<number>`(SELECT count(*) FROM zone WHERE expeditionId = expedition.id)`.as("zoneCount"),
      sql<number>`(SELECT count(*) FROM trail WHERE expeditionId = expedition.id)`.as("trailCount"),
      sql<number>`(SELECT total(distanceM) FROM trail WHERE expeditionId = expedition.id)`.as("distanceM"),
    ])
    .where("lifecycle", "=", "ready");
}

export function listExpeditionOverviews(database: Database): Promise<ExpeditionOverview[]> {
  return selectOverviews(database).orderBy("startDate", "desc").orderBy("createdAt", "desc").execute();
}

export async function getExpeditionOverview(
  database: Database,
  expeditionId: string,
): Promise<ExpeditionOverview | null> {
  return (await selectOverviews(database).where("id", "=", expeditionId).executeTakeFirst()) ?? null;
}

export function countLogsByCategory(database: Database, expeditionId: string) {
  return database
    .selectFrom("log")
    .select(["category", rowCount.as("logCount")])
    .where("expeditionId", "=", expeditionId)
    .groupBy("category")
    .orderBy("logCount", "desc")
    .orderBy("category")
    .execute();
}

export function countZonesByKind(database: Database, expeditionId: string) {
  return database
    .selectFrom("zone")
    .select(["kind", rowCount.as("zoneCount")])
    .where("expeditionId", "=", expeditionId)
    .groupBy("kind")
    .orderBy("zoneCount", "desc")
    .orderBy("kind")
    .execute();
}

export function countRecordsByDay(database: Database, table: "log" | "zone", expeditionId: string) {
  return database
    .selectFrom(table)
    .select(["localDay", rowCount.as("recordCount")])
    .where("expeditionId", "=", expeditionId)
    .groupBy("localDay")
    .execute();
}

export function sumDistanceByDay(database: Database, expeditionId: string) {
  return database
    .selectFrom("trail")
    .innerJoin("segmentDay", "segmentDay.trailId", "trail.id")
    .select(["segmentDay.localDay", sql<number>`total(segmentDay.distanceM)`.as("distanceM")])
    .where("expeditionId", "=", expeditionId)
    .groupBy("segmentDay.localDay")
    .execute();
}

/** Segments of imported tracks without times are left out. */
export function listSegmentTimes(database: Database, expeditionId: string) {
  return database
    .selectFrom("trail")
    .innerJoin("trailSegment", "trailSegment.trailId", "trail.id")
    .select(["trailSegment.startedAt", "trailSegment.endedAt", "trailSegment.utcOffsetMin"])
    .where("expeditionId", "=", expeditionId)
    .where("trailSegment.startedAt", "is not", null)
    .$narrowType<{ startedAt: number }>()
    .execute();
}

export function listSpeciesTotals(database: Database, expeditionId: string) {
  return database
    .selectFrom("log")
    .select([
      sql<string>`min(speciesName)`.as("speciesName"),
      sql<string | null>`max(speciesCommonName)`.as("speciesCommonName"),
      rowCount.as("logCount"),
      sql<number | null>`sum(count)`.as("individualCount"),
    ])
    .where("expeditionId", "=", expeditionId)
    .where("log.speciesName", "is not", null)
    .groupBy(sql`log.speciesName COLLATE NOCASE`)
    .orderBy("logCount", "desc")
    .orderBy("speciesName")
    .execute();
}

/** The times of the first and the last log and zone, in no order. */
export async function listRecordTimeBounds(database: Database, expeditionId: string) {
  const bounds = [];
  for (const [table, timeColumn] of [
    ["log", "observedAt"],
    ["zone", "createdAt"],
  ] as const) {
    const times = database
      .selectFrom(table)
      .select([`${timeColumn} as instant`, "utcOffsetMin"])
      .where("expeditionId", "=", expeditionId)
      .limit(1);
    bounds.push(
      ...(await times.orderBy(timeColumn, "asc").execute()),
      ...(await times.orderBy(timeColumn, "desc").execute()),
    );
  }
  return bounds;
}
