import type { TrackPoint, Trail, TrailSegment } from "@/data/entities/trail";
import { insertRows } from "@/database/insert-rows";
import { insertTrackPoints } from "@/database/repositories/track-point-repository";
import { insertTrail } from "@/database/repositories/trail-repository";
import type { Database } from "@/database/schema";
import { chunkArray } from "@/utils/chunk-array";
import { computeSegmentTotals, type SegmentTotals } from "@/utils/geo/segment-totals";

const POINT_BATCH_SIZE = 1000;

export interface FinishedTrail {
  trail: Omit<Trail, "distanceM">;
  segments: { segment: TrailSegment; points: TrackPoint[] }[];
}

/** Inserts a segment that will receive no further points. Its points are inserted separately, afterwards. */
async function insertFinishedSegment(database: Database, segment: TrailSegment, totals: SegmentTotals): Promise<void> {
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

/** Stores a demo or test trail with its totals. It commits in batches, not atomically. */
export async function storeFinishedTrail(
  database: Database,
  { trail, segments }: FinishedTrail,
  checkpoint: () => Promise<void>,
): Promise<void> {
  const measuredSegments = [];
  for (const { segment, points } of segments) {
    measuredSegments.push({ segment, points, totals: computeSegmentTotals(points, segment.utcOffsetMin) });
    await checkpoint();
  }
  await insertTrail(database, {
    ...trail,
    distanceM: measuredSegments.reduce((sum, { totals }) => sum + totals.distanceM, 0),
  });
  for (const { segment, points, totals } of measuredSegments) {
    await insertFinishedSegment(database, segment, totals);
    for (const batch of chunkArray(points, POINT_BATCH_SIZE)) {
      await insertTrackPoints(database, batch);
      await checkpoint();
    }
  }
}
