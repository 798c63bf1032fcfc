import type { TrailSegment } from "@/data/entities/trail";
import type { SegmentTotals } from "@/utils/geo/segment-totals";

import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

/** Inserts a segment that will receive no further points. Its points are inserted separately, afterwards. */
export async function insertFinishedSegment(
  database: Database,
  segment: TrailSegment,
  totals: SegmentTotals,
): Promise<void> {
  const { pointCount, distanceM, simplifiedLine, distanceMByDay } = totals;
  await database
    .insertInto("trailSegment")
    .values({ ...segment, pointCount, distanceM, simplifiedLine: JSON.stringify(simplifiedLine) })
    .execute();
  const dayRows = [...distanceMByDay].map(([localDay, dayDistanceM]) => ({
    ...segment,
    localDay,
    distanceM: dayDistanceM,
  }));
  await insertRows(database, "segmentDay", ["trailId", "segment", "localDay", "distanceM"], dayRows);
}
