import type { Trail } from "@/data/entities/trail";
import { listPointsAfter } from "@/database/repositories/track-point-repository";
import type { Database } from "@/database/schema";
import { ElevationProfileBuilder, type ElevationProfile } from "@/utils/geo/elevation-profile";
import { createCheckpoint } from "@/utils/time-slicing";

const PAGE_SIZE = 2000;

/** Reads the points in pages, so that a long trail delays neither touches nor fixes. */
export async function loadElevationProfile(
  database: Database,
  trail: Pick<Trail, "id" | "distanceM">,
  signal?: AbortSignal,
): Promise<ElevationProfile | null> {
  const checkpoint = createCheckpoint(signal);
  const builder = new ElevationProfileBuilder(trail.distanceM);
  let points = await listPointsAfter(database, trail.id, undefined, PAGE_SIZE);
  while (points.length > 0) {
    for (const point of points) builder.addPoint(point);
    await checkpoint();
    points = await listPointsAfter(database, trail.id, points.at(-1), PAGE_SIZE);
  }
  return builder.getProfile();
}
