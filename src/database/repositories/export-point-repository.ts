import { trailSegmentSchema, type TrackPoint, type TrailSegment } from "@/data/entities/trail";
import type { PointRange, PointTemplate } from "@/data/point-template";

import { executeSql } from "../execute-sql";
import type { Database } from "../schema";
import { compilePointTemplate } from "./point-template-sql";

const RANGE_CONDITION = "trailId = ? AND segment = ? AND pointIndex BETWEEN ? AND ?";

function listRangeParameters({ trailId, segment, firstPointIndex, lastPointIndex }: PointRange) {
  return [trailId, segment, firstPointIndex, lastPointIndex];
}

// A late fix renumbers the points after it, which changes the times in a range but not always their number.
const CHECKSUM_EXPRESSION = "sum(coalesce(recordedAt, 1))";

export interface FormattedPoints {
  text: string;
  checksum: number;
}

/**
 * Applies `template` to each point of `range` inside SQLite, so that one string crosses to JavaScript instead of rows.
 * Returns null when the range has no points.
 */
export async function formatPointRange(
  database: Database,
  range: PointRange,
  template: PointTemplate,
): Promise<FormattedPoints | null> {
  const { expression, parameters } = compilePointTemplate(template);
  const [row] = await executeSql<FormattedPoints>(
    database,
    // An ORDER BY inside group_concat would sort each text again, at a quarter more time.
    `SELECT group_concat(pointText, ?) AS text, ${CHECKSUM_EXPRESSION} AS checksum FROM (
       SELECT ${expression} AS pointText, recordedAt
       FROM trackPoint WHERE ${RANGE_CONDITION} ORDER BY pointIndex
     ) HAVING count(*) > 0`,
    [template.separator, ...parameters, ...listRangeParameters(range)],
  );
  return row ?? null;
}

export interface PointRangeSummary extends PointRange {
  pointCount: number;
  checksum: number;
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
  const [row] = await executeSql<Omit<PointRangeSummary, "trailId" | "segment">>(
    database,
    `SELECT min(pointIndex) AS firstPointIndex, max(pointIndex) AS lastPointIndex, count(*) AS pointCount,
       ${CHECKSUM_EXPRESSION} AS checksum, count(altitudeM) AS altitudeCount, min(lon) AS minLon, max(lon) AS maxLon
     FROM (
       SELECT pointIndex, lon, altitudeM, recordedAt FROM trackPoint WHERE ${RANGE_CONDITION} ORDER BY pointIndex LIMIT ?
     ) HAVING count(*) > 0`,
    [...listRangeParameters(range), maxPointCount],
  );
  return row ? { ...row, trailId: range.trailId, segment: range.segment } : null;
}

export function listRangePositions(database: Database, range: PointRange) {
  return executeSql<Pick<TrackPoint, "pointIndex" | "lat" | "lon">>(
    database,
    `SELECT pointIndex, lat, lon FROM trackPoint WHERE ${RANGE_CONDITION} ORDER BY pointIndex`,
    listRangeParameters(range),
  );
}

export interface SegmentExtent extends TrailSegment {
  /** Null when the segment has no points. */
  lastPointIndex: number | null;
  /** The checksum of a range that holds only the last point. */
  lastPointChecksum: number | null;
}

export function listSegmentExtents(database: Database, trailIds: readonly string[]): Promise<SegmentExtent[]> {
  return executeSql<SegmentExtent>(
    database,
    `SELECT *, (
       SELECT ${CHECKSUM_EXPRESSION} FROM trackPoint
       WHERE trailId = extent.trailId AND segment = extent.segment AND pointIndex = extent.lastPointIndex
     ) AS lastPointChecksum
     FROM (
       SELECT ${trailSegmentSchema.keyof().options.join(", ")}, (
         SELECT max(pointIndex) FROM trackPoint WHERE trailId = trailSegment.trailId AND segment = trailSegment.segment
       ) AS lastPointIndex
       FROM trailSegment WHERE trailId IN (SELECT value FROM json_each(?))
     ) AS extent ORDER BY trailId, segment`,
    [JSON.stringify(trailIds)],
  );
}
