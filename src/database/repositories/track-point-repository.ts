import { trackPointSchema, type TrackPoint } from "@/data/entities/trail";
import type { Position } from "@/data/geo";
import type { LocationFix } from "@/data/services/location-provider";

import { executeSql } from "../execute-sql";
import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

export const TRACK_POINT_COLUMNS = trackPointSchema.keyof().options;

export function insertTrackPoints(database: Database, points: readonly TrackPoint[]): Promise<void> {
  return insertRows(database, "trackPoint", TRACK_POINT_COLUMNS, points);
}

export async function upsertRecordedPoint(
  database: Database,
  { trailId, segment, pointIndex }: Pick<TrackPoint, "trailId" | "segment" | "pointIndex">,
  { lat, lon, altitudeM, accuracyM, timestamp }: LocationFix,
): Promise<void> {
  await executeSql(
    database,
    `REPLACE INTO trackPoint (trailId, segment, pointIndex, lat, lon, altitudeM, accuracyM, recordedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [trailId, segment, pointIndex, lat, lon, altitudeM, accuracyM, timestamp],
  );
}

/** The segment's last point, as a fix of unknown speed. */
export async function findLastRecordedFix(
  database: Database,
  trailId: string,
  segment: number,
): Promise<LocationFix | null> {
  const point = await database
    .selectFrom("trackPoint")
    .select(["lat", "lon", "altitudeM", "accuracyM", "recordedAt"])
    .where("trailId", "=", trailId)
    .where("segment", "=", segment)
    .orderBy("pointIndex", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!point) return null;
  const { recordedAt, ...measurements } = point;
  return recordedAt === null ? null : { ...measurements, timestamp: recordedAt, speedMps: null };
}

export function listSegmentPositions(
  database: Database,
  trailId: string,
  segment: number,
  firstPointIndex = 0,
): Promise<Position[]> {
  return database
    .selectFrom("trackPoint")
    .select(["lat", "lon"])
    .where("trailId", "=", trailId)
    .where("segment", "=", segment)
    .where("pointIndex", ">=", firstPointIndex)
    .orderBy("pointIndex")
    .execute();
}

/** The trail's next `limit` points after `previous`, in order. */
export function listPointsAfter(
  database: Database,
  trailId: string,
  previous: Pick<TrackPoint, "segment" | "pointIndex"> | undefined,
  limit: number,
) {
  const { segment, pointIndex } = previous ?? { segment: 0, pointIndex: -1 };
  return database
    .selectFrom("trackPoint")
    .select(["segment", "pointIndex", "lat", "lon", "altitudeM"])
    .where("trailId", "=", trailId)
    .where((builder) => builder(builder.refTuple("segment", "pointIndex"), ">", builder.tuple(segment, pointIndex)))
    .orderBy("segment")
    .orderBy("pointIndex")
    .limit(limit)
    .execute();
}
