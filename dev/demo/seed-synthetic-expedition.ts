import type { Media } from "@/data/entities/media";
import { ZONE_KINDS } from "@/data/entities/zone";
import { insertExpedition } from "@/database/repositories/expedition-repository";
import { insertLogs } from "@/database/repositories/log-repository";
import { insertMedia } from "@/database/repositories/media-repository";
import { insertZones } from "@/database/repositories/zone-repository";
import type { StorageContext } from "@/services/storage-context";
import { chunkArray } from "@/utils/chunk-array";
import { updateCrc32 } from "@/utils/crc32";
import { createId } from "@/utils/create-id";
import { DAY_MS, getLocalDay } from "@/utils/local-time";
import { createCheckpoint } from "@/utils/time-slicing";

import { localPointToPosition, type LocalPoint } from "./demo-center";
import { createLog, createZone, writeLogMedia, type MediaContent } from "./record-factories";
import { createSamplePhoto } from "./sample-media";
import { createSeededRandom, type SeededRandom } from "./seeded-random";
import { storeFinishedTrail } from "./store-finished-trail";
import { OBSERVATIONS } from "./survey-observations";
import { createWalkedTrail, walkRandomly } from "./walk-simulation";

export interface SyntheticShape {
  dayCount: number;
  trailCount: number;
  segmentsPerTrail: number;
  pointCount: number;
  logCount: number;
  zoneCount: number;
  photoCount: number;
  /** Photos are padded to this size; 0 keeps the sample's own. */
  photoByteSize: number;
  /** Notes are repeated up to this length; 0 keeps the short original. */
  notesLength: number;
  /** Logs lie within this distance east or north of the centre. */
  logRadiusM: number;
}

const SURVEY_RADIUS_M = 6000;

const TYPICAL_SHAPE: SyntheticShape = {
  dayCount: 10,
  trailCount: 10,
  segmentsPerTrail: 2,
  pointCount: 20_000,
  logCount: 1000,
  zoneCount: 50,
  photoCount: 40,
  photoByteSize: 2_500_000,
  notesLength: 0,
  logRadiusM: SURVEY_RADIUS_M,
};

const LARGE_SHAPE: SyntheticShape = {
  ...TYPICAL_SHAPE,
  dayCount: 100,
  trailCount: 100,
  pointCount: 200_000,
  logCount: 10_000,
  zoneCount: 500,
  photoCount: 400,
};

export const SYNTHETIC_SHAPES = {
  typical: TYPICAL_SHAPE,
  large: LARGE_SHAPE,
  /** One very long trail, long notes, all logs in one place, and many small photos. */
  skewed: {
    ...LARGE_SHAPE,
    dayCount: 12,
    trailCount: 1,
    segmentsPerTrail: 1,
    notesLength: 2000,
    logRadiusM: 2,
    photoCount: 1000,
    photoByteSize: 100_000,
  },
} satisfies Record<string, SyntheticShape>;

function createRing(random: SeededRandom): LocalPoint[] {
  const [eastM, northM] = [
    random.nextFloat(-SURVEY_RADIUS_M, SURVEY_RADIUS_M),
    random.nextFloat(-SURVEY_RADIUS_M, SURVEY_RADIUS_M),
  ];
  const vertexCount = random.nextInteger(4, 24);
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const radiusM = random.nextFloat(70, 140);
    return [eastM + radiusM * Math.cos(angleRad), northM + radiusM * Math.sin(angleRad)];
  });
}

function createPaddedPhoto(byteSize: number): MediaContent {
  const photo = createSamplePhoto(0);
  // Decoders ignore what follows a JPEG's end marker.
  const bytes = new Uint8Array(Math.max(byteSize, photo.bytes.length));
  for (let offset = 0; offset < bytes.length; offset += photo.bytes.length)
    bytes.set(photo.bytes.subarray(0, bytes.length - offset), offset);
  return { ...photo, bytes, type: "photo", durationS: null, crc32: updateCrc32(0, bytes) };
}

/** Stores a seeded expedition of the given size that ended yesterday, and returns its ID. */
export async function seedSyntheticExpedition(
  { database, fileStore, clock }: StorageContext,
  shape: SyntheticShape,
): Promise<string> {
  const random = createSeededRandom(shape.pointCount + shape.logCount);
  const expeditionId = createId();
  const utcOffsetMin = 60;
  const createdAt = clock.now() - (shape.dayCount + 1) * DAY_MS;
  const pickInstant = () => createdAt + random.nextInteger(0, shape.dayCount * DAY_MS);
  const startDate = getLocalDay(createdAt, utcOffsetMin);
  await insertExpedition(database, {
    id: expeditionId,
    name: "Catchment Inventory",
    description: "",
    status: "active",
    startDate,
    endDate: null,
    createdAt,
    updatedAt: createdAt,
    lastBackupAt: null,
  });

  const pointsPerTrail = shape.pointCount / shape.trailCount;
  for (let index = 0; index < shape.trailCount; index++) {
    const paths = chunkArray(
      walkRandomly(pointsPerTrail, SURVEY_RADIUS_M, random),
      pointsPerTrail / shape.segmentsPerTrail,
    );
    const trail = createWalkedTrail(
      { expeditionId, name: `Transect ${index + 1}`, startedAt: createdAt + index * DAY_MS, utcOffsetMin },
      paths,
      random,
    );
    await database.transaction().execute((transaction) => storeFinishedTrail(transaction, trail, createCheckpoint()));
  }

  const logs = Array.from({ length: shape.logCount }, (_, index) => {
    const observation = random.pickItem(OBSERVATIONS);
    const notes = observation.notes.padEnd(shape.notesLength, ` ${observation.notes}`).trimEnd();
    const position = localPointToPosition([
      random.nextFloat(-1, 1) * shape.logRadiusM,
      random.nextFloat(-1, 1) * shape.logRadiusM,
    ]);
    return createLog(
      { ...observation, title: `${observation.title} ${index + 1}`, notes },
      { expeditionId, utcOffsetMin, ...position, accuracyM: 5, observedAt: pickInstant() },
    );
  });
  const zones = Array.from({ length: shape.zoneCount }, (_, index) =>
    createZone(
      { kind: random.pickItem(ZONE_KINDS), name: `Plot ${index + 1}`, notes: "", vertices: createRing(random) },
      { expeditionId, utcOffsetMin, createdAt: pickInstant() },
    ),
  );
  const photo = createPaddedPhoto(shape.photoByteSize);
  const media: Media[] = [];
  for (const log of logs.slice(0, shape.photoCount)) media.push(await writeLogMedia(fileStore, log, photo, 0));
  await database.transaction().execute(async (transaction) => {
    await insertLogs(transaction, logs);
    await insertZones(transaction, zones);
    await insertMedia(transaction, media);
  });
  return expeditionId;
}
