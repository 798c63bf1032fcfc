import type { Trail } from "@/data/entities/trail";
import type { SegmentProgress, TrailProgress } from "@/data/recording";
import { findJournalTail, findLastSortKey } from "@/database/repositories/journal-repository";
import { listSegmentDays, listTrailSegments } from "@/database/repositories/segment-repository";
import { findLastRecordedFix } from "@/database/repositories/track-point-repository";
import { findOpenTrail } from "@/database/repositories/trail-repository";
import type { Database } from "@/database/schema";
import { logError } from "@/utils/log-error";

import { getSortKey, getSortKeyTime } from "./event-order";
import { createSegmentProgress } from "./segment-builder";
import { advanceProgress, createTrailProgress } from "./trail-builder";

type SegmentRow = Awaited<ReturnType<typeof listTrailSegments>>[number];

async function rebuildOpenSegment(
  database: Database,
  { trailId, segment, utcOffsetMin, pointCount, distanceM }: SegmentRow,
  startedAt: number,
  lastEventAt: number,
): Promise<SegmentProgress> {
  const lastFix = await findLastRecordedFix(database, trailId, segment);
  const days = await listSegmentDays(database, trailId, segment);
  return {
    ...createSegmentProgress(segment, { timestamp: startedAt, utcOffsetMin }),
    pointCount,
    distanceM,
    distanceMByDay: Object.fromEntries(days.map((day) => [day.localDay, day.distanceM])),
    lastActivityAt: Math.max(startedAt, lastFix?.timestamp ?? startedAt, lastEventAt),
    lastStoredFix: lastFix,
    lastPlausibleFix: lastFix,
  };
}

/** Derives the progress from the stored segments and points. It writes nothing, so it works on a full disk. */
async function rebuildProgress(
  database: Database,
  trail: Trail,
  journalSortKey: number | null,
): Promise<TrailProgress> {
  const progress = { ...createTrailProgress(trail.id, trail.expeditionId, trail.startedAt), state: trail.state };
  let lastEventAt = journalSortKey === null ? trail.startedAt : getSortKeyTime(journalSortKey);
  for (const row of await listTrailSegments(database, trail.id)) {
    // Only an imported segment has no start.
    const startedAt = row.startedAt ?? trail.startedAt;
    if (row.endedAt === null) {
      progress.openSegment = await rebuildOpenSegment(database, row, startedAt, lastEventAt);
      lastEventAt = progress.openSegment.lastActivityAt;
    } else {
      progress.closedSegmentCount += 1;
      progress.closedDistanceM += row.distanceM;
      progress.closedDurationMs += row.endedAt - startedAt;
      lastEventAt = Math.max(lastEventAt, row.endedAt);
    }
  }
  const lastEventType = trail.state === "paused" ? "pause" : "fix";
  return { ...progress, lastSortKey: getSortKey({ type: lastEventType, timestamp: lastEventAt }) };
}

/** The progress of the recording or paused trail, even when its journal is damaged, unreadable or pruned. */
export async function loadOpenTrail(database: Database): Promise<TrailProgress | null> {
  const trail = await findOpenTrail(database);
  if (!trail) return null;
  let journalSortKey: number | null = null;
  try {
    const tail = await findJournalTail(database, trail.id, Number.MAX_SAFE_INTEGER);
    if (tail) return advanceProgress(tail.checkpoint, tail.events);
    journalSortKey = await findLastSortKey(database, trail.id);
  } catch (error) {
    logError("Reading of the recording journal", error);
  }
  return rebuildProgress(database, trail, journalSortKey);
}
