import { MEDIA_DIRECTORY } from "@/constants/directories";
import { logSchema } from "@/data/entities/log";
import type { MediaOwner } from "@/data/entities/media";
import { trailSchema } from "@/data/entities/trail";
import { zoneSchema } from "@/data/entities/zone";
import { insertEmptySegments } from "@/database/repositories/import-repository";
import { insertLogs } from "@/database/repositories/log-repository";
import { insertMedia } from "@/database/repositories/media-repository";
import { insertTrail } from "@/database/repositories/trail-repository";
import { insertZones } from "@/database/repositories/zone-repository";
import { readAudioDurationS } from "@/formats/audio/duration-reader";
import type { ImportPlan, PlannedLog, PlannedMedia, PlannedTrail, PlannedZone } from "@/formats/import/import-plan";
import { chunkArray } from "@/utils/chunk-array";
import { createId } from "@/utils/create-id";

import { extractMedia, type ImportSession } from "./import-session";
import { SegmentWriter } from "./segment-writer";

const LOG_BATCH_SIZE = 100;
const ZONE_BATCH_SIZE = 10;
const POINT_BATCH_SIZE = 500;

async function readDurationS({ fileStore }: ImportSession, path: string, extension: string): Promise<number | null> {
  const reader = await fileStore.openReader(path);
  try {
    return await readAudioDurationS(reader, extension);
  } finally {
    await reader.close();
  }
}

async function writeMedia(
  session: ImportSession,
  owner: MediaOwner,
  ownerName: string,
  planned: readonly PlannedMedia[],
) {
  for (const [sortIndex, { type, extension, entry }] of planned.entries()) {
    const id = createId();
    const fileUri = `${MEDIA_DIRECTORY}/${id}.${extension}`;
    if (!(await extractMedia(session, entry, fileUri, ownerName))) continue;
    const durationS = type === "audio" ? await readDurationS(session, fileUri, extension) : null;
    const file = { fileUri, byteSize: entry.byteSize, crc32: entry.crc32, durationS, width: null, height: null };
    await insertMedia(session.database, [{ id, type, sortIndex, createdAt: session.clock.now(), ...owner, ...file }]);
  }
}

async function writeLogs(session: ImportSession, plannedLogs: readonly PlannedLog[]): Promise<void> {
  const logs = plannedLogs.map((log) => ({ ...log, id: createId(), expeditionId: session.expeditionId }));
  await insertLogs(
    session.database,
    logs.map((log) => logSchema.parse(log)),
  );
  for (const { id, title, media } of logs) {
    if (media.length > 0) await writeMedia(session, { ownerType: "log", ownerId: id }, title, media);
  }
  await session.checkpoint(logs.length);
}

async function writeZones(session: ImportSession, plannedZones: readonly PlannedZone[]): Promise<void> {
  const zones = plannedZones.map((zone) => ({ ...zone, id: createId(), expeditionId: session.expeditionId }));
  const validatedZones = [];
  for (const zone of zones) {
    validatedZones.push(zoneSchema.parse(zone));
    await session.checkpoint(1);
  }
  await insertZones(session.database, validatedZones);
  for (const { id, name, media } of zones) await writeMedia(session, { ownerType: "zone", ownerId: id }, name, media);
}

async function writeTrail({ database, expeditionId, checkpoint }: ImportSession, trail: PlannedTrail): Promise<void> {
  const trailId = createId();
  await insertTrail(database, trailSchema.parse({ ...trail, id: trailId, expeditionId }));
  for (const [segment, { startedAt, endedAt, points }] of trail.segments.entries()) {
    const writer = new SegmentWriter(database, {
      trailId,
      segment,
      startedAt,
      endedAt,
      utcOffsetMin: trail.utcOffsetMin,
    });
    await insertEmptySegments(database, [writer.segment]);
    for (let startIndex = 0; startIndex < points.length; startIndex += POINT_BATCH_SIZE) {
      const batch = points.slice(startIndex, startIndex + POINT_BATCH_SIZE);
      await writer.append(
        batch.map((point, index) => ({ trailId, segment, pointIndex: startIndex + index, ...point })),
      );
      await checkpoint(batch.length);
    }
    await writer.finish();
  }
  await checkpoint(1);
}

export async function writePlan(session: ImportSession, { logs, zones, trails }: ImportPlan): Promise<void> {
  for (const batch of chunkArray(logs, LOG_BATCH_SIZE)) await writeLogs(session, batch);
  for (const batch of chunkArray(zones, ZONE_BATCH_SIZE)) await writeZones(session, batch);
  for (const trail of trails) await writeTrail(session, trail);
}
