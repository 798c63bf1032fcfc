import { sql } from "kysely";

import type { Log } from "@/data/entities/log";
import type { Coordinate } from "@/data/geo";
import type { MapLog, MapTrailSegment, MapZone } from "@/data/services/map-renderer";

import type { Database } from "../schema";
import { LOG_COLUMNS } from "./log-repository";

function parseCoordinates(json: string): Coordinate[] {
  // Only the zone and segment repositories write these columns.
  return JSON.parse(json) as Coordinate[];
}

/** Oldest first, so that a new log joins a cluster instead of moving it. */
export function listMapLogs(database: Database, expeditionId: string): Promise<MapLog[]> {
  return database
    .selectFrom("log")
    .select(["id", "category", "lat", "lon"])
    .where("expeditionId", "=", expeditionId)
    .orderBy("observedAt")
    .execute();
}

export async function listMapZones(database: Database, expeditionId: string): Promise<MapZone[]> {
  const rows = await database
    .selectFrom("zone")
    .select(["id", "name", "colour", "geometryType", "coordinates"])
    .where("expeditionId", "=", expeditionId)
    .orderBy("createdAt")
    .execute();
  return rows.map((row) => ({ ...row, coordinates: parseCoordinates(row.coordinates) }));
}

/** The simplified line of each finished segment. It reads no track point. */
export async function listMapTrailSegments(database: Database, expeditionId: string): Promise<MapTrailSegment[]> {
  const rows = await database
    .selectFrom("trail")
    .innerJoin("trailSegment", "trailSegment.trailId", "trail.id")
    .select(["trailId", "segment", "simplifiedLine"])
    .where("expeditionId", "=", expeditionId)
    .execute();
  return rows.flatMap(({ trailId, segment, simplifiedLine }) =>
    simplifiedLine === null
      ? []
      : { id: `${trailId}:${segment}`, trailId, coordinates: parseCoordinates(simplifiedLine) },
  );
}

/** `logIds` is bound as one JSON value, since a cluster can exceed SQLite's limit on parameters. */
export function listNewestLogs(database: Database, logIds: readonly string[], limit: number): Promise<Log[]> {
  return database
    .selectFrom("log")
    .select(LOG_COLUMNS)
    .where("id", "in", sql<string>`(SELECT value FROM json_each(${JSON.stringify(logIds)}))`)
    .orderBy("observedAt", "desc")
    .orderBy("id")
    .limit(limit)
    .execute();
}
