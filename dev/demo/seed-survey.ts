import type { Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";
import { insertExpedition } from "@/database/repositories/expedition-repository";
import { insertLogs } from "@/database/repositories/log-repository";
import { insertMedia } from "@/database/repositories/media-repository";
import { insertZones } from "@/database/repositories/zone-repository";
import type { StorageContext } from "@/services/storage-context";
import { chunkArray } from "@/utils/chunk-array";
import { updateCrc32 } from "@/utils/crc32";
import { createId } from "@/utils/create-id";
import { DAY_MS, getDayStart, getLocalDay, MINUTE_MS } from "@/utils/local-time";
import { createCheckpoint } from "@/utils/time-slicing";

import { createLog, createZone, writeLogMedia, type MediaContent } from "./record-factories";
import { createSampleMemo, createSamplePhoto } from "./sample-media";
import { createSeededRandom } from "./seeded-random";
import { storeFinishedTrail, type FinishedTrail } from "./store-finished-trail";
import type { Observation } from "./survey-observations";
import type { SurveyPlan } from "./survey-plans";
import { createWalkedTrail, walkThroughWaypoints } from "./walk-simulation";

const MAX_POINTS_PER_SEGMENT = 520;
const WALK_START_MS = (8 * 60 + 40) * MINUTE_MS;

// Today's walk starts this long ago at the latest, so that no record lies in the future.
const MIN_WALK_AGE_MS = 45 * MINUTE_MS;

function createMediaContents({ photoIndexes = [], memoDurationS }: Observation): MediaContent[] {
  const contents: Omit<MediaContent, "crc32">[] = photoIndexes.map((index) => ({
    ...createSamplePhoto(index),
    type: "photo",
    durationS: null,
  }));
  if (memoDurationS)
    contents.push({
      bytes: createSampleMemo(memoDurationS),
      type: "audio",
      durationS: memoDurationS,
      width: null,
      height: null,
    });
  return contents.map((content) => ({ ...content, crc32: updateCrc32(0, content.bytes) }));
}

/** Spreads the observations along the trail, from its end back to its start. */
async function createLogsAlongTrail(
  { fileStore }: StorageContext,
  { trail, segments }: FinishedTrail,
  observations: readonly Observation[],
) {
  const points = segments.flatMap((segment) => segment.points).reverse();
  const logs: Log[] = [];
  const media: Media[] = [];
  for (const [index, observation] of observations.entries()) {
    const point = points[Math.floor(((index + 0.5) / observations.length) * points.length)];
    if (!point?.recordedAt) continue;
    const { expeditionId, utcOffsetMin } = trail;
    const log = createLog(observation, {
      expeditionId,
      utcOffsetMin,
      lat: point.lat,
      lon: point.lon,
      accuracyM: point.accuracyM,
      observedAt: point.recordedAt,
    });
    logs.push(log);
    for (const [sortIndex, content] of createMediaContents(observation).entries())
      media.push(await writeLogMedia(fileStore, log, content, sortIndex));
  }
  return { logs, media };
}

/** Stores one planned survey, and returns the ID of its expedition. */
export async function seedSurvey(
  context: StorageContext,
  plan: SurveyPlan,
  observations: readonly Observation[],
): Promise<string> {
  const { database, clock } = context;
  const random = createSeededRandom(plan.ageDays);
  const expeditionId = createId();
  const now = clock.now();
  const utcOffsetMin = clock.getUtcOffsetMin(now);
  const getWalkStart = (ageDays: number) =>
    Math.min(
      now - MIN_WALK_AGE_MS,
      getDayStart(getLocalDay(now - ageDays * DAY_MS, utcOffsetMin), utcOffsetMin) + WALK_START_MS,
    );
  const lastWalkAgeDays = plan.ageDays - plan.walks.length + 1;
  const createdAt = getWalkStart(plan.ageDays);

  await insertExpedition(database, {
    id: expeditionId,
    name: plan.name,
    description: plan.description,
    status: plan.status,
    startDate: getLocalDay(createdAt, utcOffsetMin),
    endDate: getLocalDay(lastWalkAgeDays === 0 ? now + 2 * DAY_MS : getWalkStart(lastWalkAgeDays), utcOffsetMin),
    createdAt,
    updatedAt: createdAt,
    lastBackupAt: null,
  });

  let usedObservationCount = 0;
  for (const [walkIndex, { name, waypoints, logCount }] of plan.walks.entries()) {
    const paths = chunkArray(walkThroughWaypoints(waypoints, random), MAX_POINTS_PER_SEGMENT);
    const trail = createWalkedTrail(
      { expeditionId, name, startedAt: getWalkStart(lastWalkAgeDays + walkIndex), utcOffsetMin },
      paths,
      random,
    );
    await storeFinishedTrail(database, trail, createCheckpoint());
    const firstIndex = usedObservationCount % observations.length;
    const { logs, media } = await createLogsAlongTrail(
      context,
      trail,
      [...observations, ...observations].slice(firstIndex, firstIndex + logCount),
    );
    usedObservationCount += logCount;
    await insertLogs(database, logs);
    await insertMedia(database, media);
  }

  const zones = plan.zones.map((zonePlan, index) =>
    createZone(zonePlan, {
      expeditionId,
      utcOffsetMin,
      createdAt: getWalkStart(lastWalkAgeDays + (index % plan.walks.length)) + (10 + index) * MINUTE_MS,
    }),
  );
  await insertZones(database, zones);
  return expeditionId;
}
