import { CompiledQuery } from "kysely";

import type { TrackPoint } from "@/data/entities/trail";
import type { PointRange, PointTemplate, PointValue } from "@/data/point-template";

import type { Database } from "../schema";

function formatColumn(column: string, pattern: string): string {
  return `iif(${column} IS NULL, NULL, format('${pattern}', ${column}))`;
}

// SQLite's own conversion of a REAL to text keeps 15 digits, and a double needs 17.
const EXACT_REAL_PATTERN = "%!.17g";

const VALUE_EXPRESSIONS: Record<PointValue, string> = {
  lat: "format('%.7f', lat)",
  lon: "format('%.7f', lon)",
  lonBelow180: "format('%.7f', iif(lon > 179.99999994, -180, lon))",
  altitudeM: formatColumn("altitudeM", "%.2f"),
  accuracyM: formatColumn("accuracyM", "%.2f"),
  time: "strftime('%Y-%m-%dT%H:%M:%fZ', recordedAt / 1000.0, 'unixepoch')",
  exactPointIndex: "pointIndex",
  exactLat: formatColumn("lat", EXACT_REAL_PATTERN),
  exactLon: formatColumn("lon", EXACT_REAL_PATTERN),
  exactAltitudeM: formatColumn("altitudeM", EXACT_REAL_PATTERN),
  exactAccuracyM: formatColumn("accuracyM", EXACT_REAL_PATTERN),
  exactRecordedAt: "recordedAt",
};

const RANGE_CONDITION = "trailId = ? AND segment = ? AND pointIndex BETWEEN ? AND ?";

function listRangeParameters({ trailId, segment, firstPointIndex, lastPointIndex }: PointRange) {
  return [trailId, segment, firstPointIndex, lastPointIndex];
}

export interface FormattedPoints {
  text: string;
  pointCount: number;
}

/** Applies `template` to each point of `range` inside SQLite, so that one string crosses to JavaScript instead of rows. */
export async function formatPointRange(
  database: Database,
  range: PointRange,
  { parts, separator }: PointTemplate,
): Promise<FormattedPoints> {
  const expressions = parts.map((part) =>
    typeof part === "string" ? "?" : `coalesce(? || ${VALUE_EXPRESSIONS[part.value]} || ?, ?)`,
  );
  const texts = parts.flatMap((part) =>
    typeof part === "string" ? [part] : [part.prefix ?? "", part.suffix ?? "", part.nullText ?? ""],
  );
  const { rows } = await database.executeQuery<FormattedPoints>(
    CompiledQuery.raw(
      `SELECT group_concat(concat(${expressions.join(", ")}), ? ORDER BY pointIndex) AS text, count(*) AS pointCount
       FROM trackPoint WHERE ${RANGE_CONDITION} GROUP BY trailId, segment`,
      [...texts, separator, ...listRangeParameters(range)],
    ),
  );
  return rows[0] ?? { text: "", pointCount: 0 };
}

export interface PointRangeSummary {
  firstPointIndex: number;
  lastPointIndex: number;
  pointCount: number;
  altitudeCount: number;
  minLon: number;
  maxLon: number;
}

/** Summarises the first `maxPointCount` points of `range`. Returns null when it has none. */
export async function summarisePointRange(
  database: Database,
  range: PointRange,
  maxPointCount: number,
): Promise<PointRangeSummary | null> {
  const { rows } = await database.executeQuery<PointRangeSummary>(
    CompiledQuery.raw(
      `SELECT min(pointIndex) AS firstPointIndex, max(pointIndex) AS lastPointIndex, count(*) AS pointCount,
         count(altitudeM) AS altitudeCount, min(lon) AS minLon, max(lon) AS maxLon
       FROM (SELECT pointIndex, altitudeM, lon FROM trackPoint WHERE ${RANGE_CONDITION} ORDER BY pointIndex LIMIT ?)
       HAVING count(*) > 0`,
      [...listRangeParameters(range), maxPointCount],
    ),
  );
  return rows[0] ?? null;
}

export type IndexedPosition = Pick<TrackPoint, "pointIndex" | "lat" | "lon">;

export async function listRangePositions(database: Database, range: PointRange): Promise<IndexedPosition[]> {
  const { rows } = await database.executeQuery<IndexedPosition>(
    CompiledQuery.raw(
      `SELECT pointIndex, lat, lon FROM trackPoint WHERE ${RANGE_CONDITION} ORDER BY pointIndex`,
      listRangeParameters(range),
    ),
  );
  return rows;
}
