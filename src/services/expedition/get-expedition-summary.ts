import type { DayActivity, ExpeditionSummary } from "@/data/expedition-summary";
import {
  countLogsByCategory,
  countRecordsByDay,
  countZonesByKind,
  getExpeditionOverview,
  listRecordTimeBounds,
  listSegmentTimes,
  listSpeciesTotals,
  sumDistanceByDay,
} from "@/database/repositories/expedition-summary-repository";
import type { Database } from "@/database/schema";
import { DAY_MS } from "@/utils/local-time";
import { splitByDay } from "@/utils/split-by-day";

import type { AppRuntime } from "../app-runtime";
import { getOpenSegmentDurationMs } from "../recording/recording-time";

// Only an imported track with corrupt times lasts longer; listing its days could mean decades of rows.
const MAX_LISTED_SEGMENT_DURATION_MS = 60 * DAY_MS;

interface TimeSpan {
  startedAt: number;
  endedAt: number;
  utcOffsetMin: number;
}

async function listDayActivities(
  database: Database,
  expeditionId: string,
  segments: readonly TimeSpan[],
): Promise<DayActivity[]> {
  const activitiesByDay = new Map<string, DayActivity>();
  function getActivity(localDay: string): DayActivity {
    const activity = activitiesByDay.get(localDay) ?? {
      localDay,
      logCount: 0,
      zoneCount: 0,
      distanceM: 0,
      recordingTimeMs: 0,
    };
    activitiesByDay.set(localDay, activity);
    return activity;
  }

  for (const row of await countRecordsByDay(database, "log", expeditionId))
    getActivity(row.localDay).logCount = row.recordCount;
  for (const row of await countRecordsByDay(database, "zone", expeditionId))
    getActivity(row.localDay).zoneCount = row.recordCount;
  for (const row of await sumDistanceByDay(database, expeditionId)) getActivity(row.localDay).distanceM = row.distanceM;
  for (const { startedAt, endedAt, utcOffsetMin } of segments) {
    if (endedAt - startedAt > MAX_LISTED_SEGMENT_DURATION_MS) continue;
    for (const part of splitByDay(startedAt, endedAt, utcOffsetMin))
      getActivity(part.localDay).recordingTimeMs += part.durationMs;
  }
  return [...activitiesByDay.values()].sort((left, right) => (left.localDay < right.localDay ? 1 : -1));
}

/** Returns null when the expedition no longer exists. */
export async function getExpeditionSummary(
  { database, clock, recorder }: Pick<AppRuntime, "database" | "clock" | "recorder">,
  expeditionId: string,
): Promise<ExpeditionSummary | null> {
  const overview = await getExpeditionOverview(database, expeditionId);
  if (!overview) return null;

  const segments = (await listSegmentTimes(database, expeditionId)).map((segment) => ({
    ...segment,
    endedAt: segment.endedAt ?? segment.startedAt + getOpenSegmentDurationMs(recorder.status.get().trail, clock.now()),
  }));
  const activityTimes = [
    ...(await listRecordTimeBounds(database, expeditionId)),
    ...segments.flatMap(({ startedAt, endedAt, utcOffsetMin }) => [
      { instant: startedAt, utcOffsetMin },
      { instant: endedAt, utcOffsetMin },
    ]),
  ].sort((left, right) => left.instant - right.instant);

  return {
    ...overview,
    logCategories: await countLogsByCategory(database, expeditionId),
    zoneKinds: await countZonesByKind(database, expeditionId),
    species: await listSpeciesTotals(database, expeditionId),
    days: await listDayActivities(database, expeditionId, segments),
    recordingTimeMs: segments.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0),
    firstActivity: activityTimes.at(0) ?? null,
    lastActivity: activityTimes.at(-1) ?? null,
  };
}
