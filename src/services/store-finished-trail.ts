import type { TrackPoint, Trail, TrailSegment } from "@/data/entities/trail";
import { insertFinishedSegment } from "@/database/repositories/segment-repository";
import { insertTrackPoints } from "@/database/repositories/track-point-repository";
import { insertTrail } from "@/database/repositories/trail-repository";
import type { Database } from "@/database/schema";
import { chunkArray } from "@/utils/chunk-array";
import { computeSegmentTotals } from "@/utils/geo/segment-totals";

const POINT_BATCH_SIZE = 1000;

export interface FinishedTrail {
  trail: Omit<Trail, "distanceM">;
  segments: { segment: TrailSegment; points: TrackPoint[] }[];
}

/** Stores a trail that was not recorded by this process, with its totals. It commits in batches, not atomically. */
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
