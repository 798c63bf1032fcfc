import { sql } from "kysely";

import type { ExpeditionSketch } from "@/data/expedition-summary";
import type { Coordinate } from "@/data/geo";

import type { Database } from "../schema";

const MAX_LINE_COUNT = 24;
const MAX_VERTEX_COUNT = 480;
const MAX_LOG_COUNT = 4;

/** The expedition's latest finished segments, thinned to what a thumbnail can show. */
export async function listSketchLines(database: Database, expeditionId: string): Promise<ExpeditionSketch["lines"]> {
  const rows = await database
    .selectFrom("trail")
    .innerJoin("trailSegment", "trailSegment.trailId", "trail.id")
    .select("simplifiedLine")
    .where("expeditionId", "=", expeditionId)
    .where("simplifiedLine", "is not", null)
    .where("pointCount", ">", 1)
    .$narrowType<{ simplifiedLine: string }>()
    .orderBy("trail.startedAt", "desc")
    .limit(MAX_LINE_COUNT)
    .execute();
  const lines = rows.map(({ simplifiedLine }) => JSON.parse(simplifiedLine) as Coordinate[]);
  const stride = Math.ceil(lines.reduce((sum, line) => sum + line.length, 0) / MAX_VERTEX_COUNT);
  return lines.map((line) => line.filter((_, index) => index % stride === 0 || index === line.length - 1));
}

/** The first log of each of the most frequent categories. */
export function listSketchLogs(database: Database, expeditionId: string): Promise<ExpeditionSketch["logs"]> {
  return (
    database
      .selectFrom("log")
      // With min(), SQLite takes the other columns from the row that holds the minimum.
      .select(["category", "lat", "lon", sql`min(observedAt)`.as("observedAt")])
      .where("expeditionId", "=", expeditionId)
      .groupBy("category")
      .orderBy(sql`count(*)`, "desc")
      .limit(MAX_LOG_COUNT)
      .execute()
  );
}
