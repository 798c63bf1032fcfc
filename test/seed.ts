import { crc32 } from "node:zlib";

import { MEDIA_DIRECTORY } from "@/constants/directories";
import type { Expedition } from "@/data/entities/expedition";
import type { Log } from "@/data/entities/log";
import type { Media, MediaOwner } from "@/data/entities/media";
import type { Settings } from "@/data/entities/settings";
import type { Zone } from "@/data/entities/zone";
import { insertExpedition } from "@/database/repositories/expedition-repository";
import { insertLogs } from "@/database/repositories/log-repository";
import { insertMedia } from "@/database/repositories/media-repository";
import { updateSettings } from "@/database/repositories/settings-repository";
import { insertZones } from "@/database/repositories/zone-repository";
import type { AppRuntime } from "@/services/app-runtime";
import { createId } from "@/utils/create-id";
import { createCheckpoint } from "@/utils/time-slicing";
import { storeFinishedTrail, type FinishedTrail } from "@dev/demo/store-finished-trail";

import { buildExpedition } from "./builders";
import { TEST_START_TIME } from "./fakes/fake-clock";
import { TestDevice } from "./test-device";

export interface MediaFile {
  media: Media;
  bytes: Uint8Array;
}

export function buildMediaFile(
  overrides: MediaOwner & Partial<Media>,
  bytes: Uint8Array = new TextEncoder().encode(createId()),
): MediaFile {
  const { id = createId(), type = "photo" } = overrides;
  const isPhoto = type === "photo";
  const media: Media = {
    id,
    type,
    fileUri: `${MEDIA_DIRECTORY}/${id}.${isPhoto ? "jpg" : "m4a"}`,
    byteSize: bytes.length,
    crc32: crc32(bytes),
    durationS: isPhoto ? null : 5,
    width: isPhoto ? 4000 : null,
    height: isPhoto ? 3000 : null,
    sortIndex: 0,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
  return { media, bytes };
}

export interface SeedData {
  /** The first one becomes active. Defaults to one built expedition; pass `[]` for a fresh install. */
  expeditions?: Expedition[];
  logs?: Log[];
  zones?: Zone[];
  trails?: FinishedTrail[];
  mediaFiles?: MediaFile[];
  settings?: Partial<Settings>;
}

export interface SeededDevice {
  device: TestDevice;
  runtime: AppRuntime;
}

export async function createSeededDevice(data: SeedData = {}): Promise<SeededDevice> {
  const { expeditions = [buildExpedition()], logs = [], zones = [], trails = [], mediaFiles = [], settings } = data;
  const device = new TestDevice();
  const runtime = await device.openRuntime();
  await runtime.database.transaction().execute(async (transaction) => {
    for (const expedition of expeditions) await insertExpedition(transaction, expedition);
    await insertLogs(transaction, logs);
    await insertZones(transaction, zones);
    for (const trail of trails) await storeFinishedTrail(transaction, trail, createCheckpoint());
    for (const { media, bytes } of mediaFiles) device.fileStore.writeFile(media.fileUri, bytes);
    await insertMedia(
      transaction,
      mediaFiles.map(({ media }) => media),
    );
    await updateSettings(transaction, { activeExpeditionId: expeditions[0]?.id ?? null, ...settings });
  });
  return { device, runtime };
}
