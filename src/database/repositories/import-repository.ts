import { sql } from "kysely";

import type { TrailSegment } from "@/data/entities/trail";
import type { SegmentTotals } from "@/utils/geo/segment-totals";

import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

/** Also true for a hidden expedition. */
export async function isExpeditionIdTaken(database: Database, expeditionId: string): Promise<boolean> {
  const row = await database.selectFrom("expedition").select("id").where("id", "=", expeditionId).executeTakeFirst();
  return row !== undefined;
}

/** Inserts segments with the totals of no points. */
export function insertEmptySegments(database: Database, segments: readonly TrailSegment[]): Promise<void> {
  const rows = segments.map((segment) => ({ ...segment, simplifiedLine: "[]" }));
  const columns = ["trailId", "segment", "startedAt", "endedAt", "utcOffsetMin", "simplifiedLine"] as const;
  return insertRows(database, "trailSegment", columns, rows);
}

export interface SerialisedSegmentTotals extends Omit<SegmentTotals, "simplifiedLine"> {
  /** JSON `[lon, lat][]`. */
  simplifiedLine: string;
}

/** Sets the totals of a segment that has none yet. */
export function setSegmentTotals(
  database: Database,
  { trailId, segment }: TrailSegment,
  { distanceMByDay, ...totals }: SerialisedSegmentTotals,
): Promise<void> {
  const dayRows = [...distanceMByDay].map(([localDay, distanceM]) => ({ trailId, segment, localDay, distanceM }));
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("trailSegment")
      .set(totals)
      .where("trailId", "=", trailId)
      .where("segment", "=", segment)
      .execute();
    await insertRows(transaction, "segmentDay", ["trailId", "segment", "localDay", "distanceM"], dayRows);
  });
}

/** Ends the trail's open segment at its last point, and the trail at its last segment. */
export async function endTrailAtLastPoint(database: Database, trailId: string): Promise<void> {
  await sql`
    UPDATE trailSegment SET endedAt = max(startedAt, coalesce((
      SELECT max(recordedAt) FROM trackPoint WHERE trailId = trailSegment.trailId AND segment = trailSegment.segment
    ), startedAt))
    WHERE trailId = ${trailId} AND endedAt IS NULL`.execute(database);
  await sql`
    UPDATE trail SET
      endedAt = max(startedAt, coalesce((SELECT max(endedAt) FROM trailSegment WHERE trailId = trail.id), startedAt)),
      distanceM = (SELECT total(distanceM) FROM trailSegment WHERE trailId = trail.id)
    WHERE id = ${trailId}`.execute(database);
}

/** Moves every record to another expedition and deletes the emptied one. Call it in a transaction. */
export async function mergeExpedition(database: Database, sourceId: string, targetId: string): Promise<void> {
  for (const table of ["log", "zone", "trail"] as const) {
    await database.updateTable(table).set({ expeditionId: targetId }).where("expeditionId", "=", sourceId).execute();
  }
  await database.deleteFrom("expedition").where("id", "=", sourceId).execute();
}
