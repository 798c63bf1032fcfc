import type { PointRange } from "@/data/point-template";
import {
  listRangePositions,
  summarisePointRange,
  type PointRangeSummary,
} from "@/database/repositories/export-point-repository";
import type { SegmentExtent } from "@/database/repositories/export-repository";
import type { Database } from "@/database/schema";
import type { ExportSegment, PointPage } from "@/formats/export/export-source";
import { findAntimeridianCrossing } from "@/utils/geo/antimeridian";
import { toCoordinate } from "@/utils/geo/distance";

import { StaleSnapshotError } from "./stale-snapshot-error";

const PAGE_POINT_COUNT = 1000;

function mayCrossAntimeridian(summary: PointRangeSummary, previous: PointRangeSummary = summary): boolean {
  return Math.max(summary.maxLon, previous.maxLon) - Math.min(summary.minLon, previous.minLon) > 180;
}

/** Splits `range` at each crossing, including one between the point at `previousPointIndex` and the range's first. */
async function splitAtCrossings(
  database: Database,
  range: PointRange,
  previousPointIndex: number,
): Promise<PointPage[]> {
  const positions = await listRangePositions(database, { ...range, firstPointIndex: previousPointIndex });
  const pages: PointPage[] = [];
  for (const [index, position] of positions.entries()) {
    const { pointIndex } = position;
    if (pointIndex < range.firstPointIndex) continue;
    const crossing = findAntimeridianCrossing(toCoordinate(positions[index - 1] ?? position), toCoordinate(position));
    const page = pages.at(-1);
    if (page && !crossing) {
      page.lastPointIndex = pointIndex;
      page.pointCount += 1;
    } else {
      pages.push({ ...range, firstPointIndex: pointIndex, lastPointIndex: pointIndex, pointCount: 1, crossing });
    }
  }
  return pages;
}

/** Divides a segment's captured points into pages. It reads single points only near the antimeridian. */
export async function planPointPages(
  database: Database,
  { lastPointIndex, ...segment }: SegmentExtent,
  checkpoint: () => Promise<void>,
): Promise<ExportSegment> {
  const segmentKey = { trailId: segment.trailId, segment: segment.segment };
  const pages: PointPage[] = [];
  let hasAltitudes = true;
  let previous: PointRangeSummary | undefined;
  while (lastPointIndex !== null && previous?.lastPointIndex !== lastPointIndex) {
    const remainingRange = { ...segmentKey, firstPointIndex: (previous?.lastPointIndex ?? -1) + 1, lastPointIndex };
    const summary = await summarisePointRange(database, remainingRange, PAGE_POINT_COUNT);
    if (!summary)
      throw new StaleSnapshotError(`The last point of segment ${segment.segment} of trail ${segment.trailId} is gone`);
    const range = { ...segmentKey, firstPointIndex: summary.firstPointIndex, lastPointIndex: summary.lastPointIndex };
    if (mayCrossAntimeridian(summary, previous)) {
      pages.push(...(await splitAtCrossings(database, range, previous?.lastPointIndex ?? range.firstPointIndex)));
    } else {
      pages.push({ ...range, pointCount: summary.pointCount, crossing: null });
    }
    hasAltitudes &&= summary.altitudeCount === summary.pointCount;
    previous = summary;
    await checkpoint();
  }
  return { segment, pointCount: pages.reduce((sum, page) => sum + page.pointCount, 0), hasAltitudes, pages };
}
