import type { Coordinate } from "@/data/geo";
import type { SegmentProgress } from "@/data/recording";

import { executeSql } from "../execute-sql";
import type { Database } from "../schema";

/** Writes the segment's times and totals, and clears its simplified line. */
export async function upsertRecordedSegment(
  database: Database,
  trailId: string,
  { segment, startedAt, utcOffsetMin, pointCount, distanceM, distanceMByDay }: SegmentProgress,
  endedAt: number | null,
): Promise<void> {
  await executeSql(
    database,
    `INSERT INTO trailSegment (trailId, segment, startedAt, endedAt, utcOffsetMin, pointCount, distanceM)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET startedAt = excluded.startedAt, endedAt = excluded.endedAt,
       utcOffsetMin = excluded.utcOffsetMin, pointCount = excluded.pointCount, distanceM = excluded.distanceM,
       simplifiedLine = NULL`,
    [trailId, segment, startedAt, endedAt, utcOffsetMin, pointCount, distanceM],
  );
  for (const [localDay, dayDistanceM] of Object.entries(distanceMByDay)) {
    await executeSql(database, "REPLACE INTO segmentDay (trailId, segment, localDay, distanceM) VALUES (?, ?, ?, ?)", [
      trailId,
      segment,
      localDay,
      dayDistanceM,
    ]);
  }
}

export async function updateSimplifiedLine(
  database: Database,
  trailId: string,
  segment: number,
  simplifiedLine: readonly Coordinate[],
): Promise<void> {
  await database
    .updateTable("trailSegment")
    .set({ simplifiedLine: JSON.stringify(simplifiedLine) })
    .where("trailId", "=", trailId)
    .where("segment", "=", segment)
    .execute();
}

/** Deletes the later segments, and the day totals of `segment` with its points from index `pointCount` on. */
export async function truncateSegments(
  database: Database,
  trailId: string,
  segment: number,
  pointCount: number,
): Promise<void> {
  await database.deleteFrom("trailSegment").where("trailId", "=", trailId).where("segment", ">", segment).execute();
  await database.deleteFrom("segmentDay").where("trailId", "=", trailId).where("segment", "=", segment).execute();
  await database
    .deleteFrom("trackPoint")
    .where("trailId", "=", trailId)
    .where("segment", "=", segment)
    .where("pointIndex", ">=", pointCount)
    .execute();
}

export function listTrailSegments(database: Database, trailId: string) {
  return database.selectFrom("trailSegment").selectAll().where("trailId", "=", trailId).orderBy("segment").execute();
}

export function listSegmentDays(database: Database, trailId: string, segment: number) {
  return database
    .selectFrom("segmentDay")
    .select(["localDay", "distanceM"])
    .where("trailId", "=", trailId)
    .where("segment", "=", segment)
    .execute();
}
