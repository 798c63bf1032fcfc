import type { Trail, TrailSegment } from "@/data/entities/trail";
import type { Coordinate } from "@/data/geo";
import { listTrailSegments } from "@/database/repositories/segment-repository";
import { listSegmentPositions } from "@/database/repositories/track-point-repository";
import { getTrail } from "@/database/repositories/trail-repository";
import { simplifySegment } from "@/utils/geo/segment-totals";

import type { AppRuntime } from "../app-runtime";
import { getOpenSegmentDurationMs } from "../recording/recording-time";

export interface SegmentDetail extends TrailSegment {
  distanceM: number;
  /** Null in an imported track without times. */
  durationMs: number | null;
}

export interface TrailDetail {
  trail: Trail;
  segments: SegmentDetail[];
  lines: Coordinate[][];
  pointCount: number;
  /** Null when no segment has times. */
  recordingTimeMs: number | null;
  /** Over the segments that have times. Null when they took no time. */
  averageSpeedMps: number | null;
}

function sumOf<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export async function loadTrailDetail(
  { database, recorder, clock }: Pick<AppRuntime, "database" | "recorder" | "clock">,
  trailId: string,
): Promise<TrailDetail | null> {
  const trail = await getTrail(database, trailId);
  if (!trail) return null;
  const rows = await listTrailSegments(database, trailId);
  const segments: SegmentDetail[] = [];
  const lines: Coordinate[][] = [];
  for (const { simplifiedLine, ...segment } of rows) {
    const { startedAt, endedAt } = segment;
    if (simplifiedLine === null) {
      const durationMs = getOpenSegmentDurationMs(recorder.status.get().storedTrail, clock.now());
      segments.push({ ...segment, durationMs });
      lines.push(simplifySegment(await listSegmentPositions(database, trailId, segment.segment)));
    } else {
      segments.push({ ...segment, durationMs: startedAt === null || endedAt === null ? null : endedAt - startedAt });
      // The column holds what `simplifySegment` returned.
      lines.push(JSON.parse(simplifiedLine) as Coordinate[]);
    }
  }
  const timedSegments = segments.filter(({ durationMs }) => durationMs !== null);
  const timeMs = sumOf(timedSegments, ({ durationMs }) => durationMs ?? 0);
  return {
    trail,
    segments,
    lines: lines.filter((line) => line.length > 0),
    pointCount: sumOf(rows, ({ pointCount }) => pointCount),
    recordingTimeMs: timedSegments.length > 0 ? timeMs : null,
    averageSpeedMps: timeMs > 0 ? sumOf(timedSegments, ({ distanceM }) => distanceM) / (timeMs / 1000) : null,
  };
}
