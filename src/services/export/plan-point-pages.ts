import type { PointRange } from "@/data/point-template";
import {
  listRangePositions,
  summarisePointRange,
  type PointRangeSummary,
  type SegmentExtent,
} from "@/database/repositories/export-point-repository";
import type { Database } from "@/database/schema";
import type { ExportSegment, PointPage } from "@/formats/export/export-source";
import { findAntimeridianCrossing, type AntimeridianCrossing } from "@/utils/geo/antimeridian";
import { toCoordinate } from "@/utils/geo/distance";

import { assertUnchanged, StaleSnapshotError } from "./stale-snapshot-error";

const PAGE_POINT_COUNT = 2000;

type PlannedPage = PointPage & PointRangeSummary;

/** The page of the first points of `range`. */
async function readPage(
  database: Database,
  range: PointRange,
  crossing: AntimeridianCrossing | null,
): Promise<PlannedPage> {
  const summary = await summarisePointRange(database, range, PAGE_POINT_COUNT);
  if (!summary) throw new StaleSnapshotError(`The range ${JSON.stringify(range)} must have points, received none`);
  return { ...summary, crossing };
}

function mayCrossAntimeridian(page: PlannedPage, previousPage = page): boolean {
  return Math.max(page.maxLon, previousPage.maxLon) - Math.min(page.minLon, previousPage.minLon) > 180;
}

/** Divides `page` at each crossing, including one between the point at `previousPointIndex` and its first. */
async function splitAtCrossings(database: Database, page: PlannedPage, previousPointIndex: number) {
  const positions = await listRangePositions(database, { ...page, firstPointIndex: previousPointIndex });
  const parts: Omit<PointPage, "pointCount" | "checksum">[] = [];
  for (const [index, position] of positions.entries()) {
    const { pointIndex } = position;
    if (pointIndex < page.firstPointIndex) continue;
    const crossing = findAntimeridianCrossing(toCoordinate(positions[index - 1] ?? position), toCoordinate(position));
    const part = parts.at(-1);
    if (part && !crossing) part.lastPointIndex = pointIndex;
    else parts.push({ ...page, firstPointIndex: pointIndex, lastPointIndex: pointIndex, crossing });
  }
  return parts;
}

async function planRange(
  database: Database,
  range: PointRange,
  checkpoint: () => Promise<void>,
): Promise<PlannedPage[]> {
  const pages: PlannedPage[] = [];
  let firstPointIndex = range.firstPointIndex;
  while (firstPointIndex <= range.lastPointIndex) {
    const previousPage = pages.at(-1);
    const page = await readPage(database, { ...range, firstPointIndex }, null);
    if (mayCrossAntimeridian(page, previousPage)) {
      for (const part of await splitAtCrossings(database, page, previousPage?.lastPointIndex ?? firstPointIndex)) {
        pages.push(await readPage(database, part, part.crossing));
        await checkpoint();
      }
    } else {
      pages.push(page);
    }
    firstPointIndex = page.lastPointIndex + 1;
    await checkpoint();
  }
  return pages;
}

/** Divides a segment's captured points into pages. It reads single points only at the antimeridian. */
export async function planPointPages(
  database: Database,
  { lastPointIndex, lastPointChecksum, ...segment }: SegmentExtent,
  checkpoint: () => Promise<void>,
): Promise<ExportSegment> {
  if (lastPointIndex === null) return { segment, pointCount: 0, hasAltitudes: false, pages: [] };
  const range = { trailId: segment.trailId, segment: segment.segment, firstPointIndex: 0, lastPointIndex };
  const pages = await planRange(database, range, checkpoint);
  const lastPoint = await readPage(database, { ...range, firstPointIndex: lastPointIndex }, null);
  assertUnchanged("last point's checksum", lastPoint.checksum, lastPointChecksum);
  return {
    segment,
    pointCount: pages.reduce((sum, { pointCount }) => sum + pointCount, 0),
    hasAltitudes: pages.every(({ altitudeCount, pointCount }) => altitudeCount === pointCount),
    pages,
  };
}
