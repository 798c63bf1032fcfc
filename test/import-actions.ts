import { strToU8, unzipSync, zipSync } from "fflate";

import type { ExportFormat } from "@/data/export-format";
import type { RecordSelection } from "@/data/record-selection";
import type { PickedFile } from "@/data/services/file-picker";
import { exportExpedition } from "@/services/export/export-expedition";
import { prepareImport, type PrepareOptions } from "@/services/import/prepare-import";
import { storeImport, type StoreOptions } from "@/services/import/store-import";
import type { StorageContext } from "@/services/storage-context";

import { buildLog, buildTrail, buildZone, EXPEDITION_ID } from "./builders";
import { createPickedFile } from "./fakes/fake-file-picker";
import { buildMediaFile, createSeededDevice, type SeedData, type SeededDevice } from "./seed";

export type ArchiveContent = Record<string, string | Uint8Array>;

export function createEmptyDevice(): Promise<SeededDevice> {
  return createSeededDevice({ expeditions: [] });
}

/** One record of each type, and a photo whose bytes are `PHOTO`. */
export function buildSurvey(): SeedData {
  const log = buildLog({ title: "Otter family" });
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id }, strToU8("PHOTO"));
  return { logs: [log], zones: [buildZone()], trails: [buildTrail()], mediaFiles: [photo] };
}

export function createArchive(content: ArchiveContent, level: 0 | 6 = 6): Uint8Array {
  const entries = Object.entries(content).map(
    ([name, data]) => [name, typeof data === "string" ? strToU8(data) : data] as const,
  );
  return zipSync(Object.fromEntries(entries), { level });
}

/** Extracts an archive, lets `change` edit its entries, and compresses it again. */
export function editArchive(bytes: Uint8Array, change: (content: ArchiveContent) => void): Uint8Array {
  const content: ArchiveContent = unzipSync(bytes);
  change(content);
  return createArchive(content);
}

export async function exportBytes(
  { device, runtime }: SeededDevice,
  format: ExportFormat,
  selection: RecordSelection | null = null,
) {
  const { path } = await exportExpedition(runtime, { expeditionId: EXPEDITION_ID, selection, format });
  return new Uint8Array(device.fileStore.readFile(path));
}

export async function createBackup(data: SeedData = buildSurvey()): Promise<Uint8Array> {
  return exportBytes(await createSeededDevice(data), "zip");
}

export async function importFile(
  context: StorageContext,
  file: PickedFile,
  options: PrepareOptions & StoreOptions = {},
) {
  return storeImport(context, await prepareImport(context, file, options), options);
}

let planningDevice: Promise<SeededDevice> | undefined;

/** Reads a file from another tool without storing it, on a phone at UTC+1. */
export async function planImport(content: string | Uint8Array, options: PrepareOptions = {}, fileName = "Survey.txt") {
  const { runtime } = await (planningDevice ??= createEmptyDevice());
  const prepared = await prepareImport(runtime, createPickedFile(fileName, content), options);
  if (prepared.content.type !== "records")
    throw new Error(`content.type must be "records", received "${prepared.content.type}"`);
  const { plan } = prepared.content;
  return { ...plan, preview: prepared.preview, reasons: plan.issues.map(({ reason }) => reason) };
}

/** Every row, hidden ones included, and the content of every media file. */
export async function readStoredData({ device, runtime: { database } }: SeededDevice) {
  const files = await device.fileStore.listFiles("media");
  return {
    expeditions: await database.selectFrom("expedition").selectAll().orderBy("id").execute(),
    trails: await database.selectFrom("trail").selectAll().orderBy("id").execute(),
    segments: await database.selectFrom("trailSegment").selectAll().orderBy("trailId").orderBy("segment").execute(),
    segmentDays: await database
      .selectFrom("segmentDay")
      .selectAll()
      .orderBy("trailId")
      .orderBy("segment")
      .orderBy("localDay")
      .execute(),
    points: await database
      .selectFrom("trackPoint")
      .selectAll()
      .orderBy("trailId")
      .orderBy("segment")
      .orderBy("pointIndex")
      .execute(),
    logs: await database.selectFrom("log").selectAll().orderBy("id").execute(),
    zones: await database.selectFrom("zone").selectAll().orderBy("id").execute(),
    media: await database.selectFrom("media").selectAll().orderBy("id").execute(),
    files: Object.fromEntries(files.map(({ path }) => [path, device.fileStore.readFile(path).toString("latin1")])),
  };
}
