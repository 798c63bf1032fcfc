import { DOMParser, onWarningStopParsing, type Document, type Element } from "@xmldom/xmldom";
import { unzipSync } from "fflate";
import type { FeatureCollection } from "geojson";
import Papa from "papaparse";

import { EXPORT_DIRECTORY, TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { TrackPoint } from "@/data/entities/trail";
import type { ExportFormat } from "@/data/export-format";
import { BACKUP_ENTRY_NAMES, pointPageSchema, pointTupleSchema } from "@/formats/backup/backup-format";
import { exportExpedition, type ExportRequest, type ExportResult } from "@/services/export/export-expedition";

import { EXPEDITION_ID } from "./builders";
import { createSeededDevice, type SeedData, type SeededDevice } from "./seed";
import type { TestDevice } from "./test-device";

export interface ExportedFile extends ExportResult {
  absolutePath: string;
  bytes: Buffer;
  text: string;
}

/** Exports the whole expedition, unless `overrides` has a selection. */
export async function exportFromDevice(
  { device, runtime }: SeededDevice,
  format: ExportFormat,
  overrides: Partial<ExportRequest> = {},
): Promise<ExportedFile> {
  const result = await exportExpedition(runtime, {
    expeditionId: EXPEDITION_ID,
    selection: null,
    format,
    ...overrides,
  });
  const bytes = device.fileStore.readFile(result.path);
  return { ...result, absolutePath: device.fileStore.getAbsolutePath(result.path), bytes, text: bytes.toString() };
}

export async function exportSeedData(data: SeedData, format: ExportFormat, overrides: Partial<ExportRequest> = {}) {
  return exportFromDevice(await createSeededDevice(data), format, overrides);
}

/** The paths of finished and partial export files. */
export async function listExportFiles({ fileStore }: TestDevice): Promise<string[]> {
  const files = [...(await fileStore.listFiles(EXPORT_DIRECTORY)), ...(await fileStore.listFiles(TEMPORARY_DIRECTORY))];
  return files.map(({ path }) => path);
}

export function parseGeoJson(text: string): FeatureCollection {
  return JSON.parse(text) as FeatureCollection;
}

export async function exportFirstFeature(data: SeedData) {
  return parseGeoJson((await exportSeedData(data, "geojson")).text).features[0];
}

export function parseXml(text: string): Document {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, "text/xml");
}

export function listElements(parent: Document | Element, tagName: string): Element[] {
  return [...parent.getElementsByTagName(tagName)];
}

export function listElementTexts(xml: string, tagName: string): (string | null)[] {
  return listElements(parseXml(xml), tagName).map(({ textContent }) => textContent);
}

/** The `ExtendedData` of each placemark. */
export function listKmlFields(kml: string): Record<string, string | null>[] {
  return listElements(parseXml(kml), "Placemark").map((placemark) =>
    Object.fromEntries(
      listElements(placemark, "Data").map((data) => [String(data.getAttribute("name")), data.textContent]),
    ),
  );
}

export function parseCsv(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
    delimiter: ",",
    newline: "\r\n",
  }).data;
}

export function listEntryNames(archive: Uint8Array): string[] {
  return Object.keys(unzipSync(archive));
}

export function readEntry(archive: Uint8Array, entryName: string): Buffer {
  const bytes = unzipSync(archive)[entryName];
  if (!bytes) throw new Error(`The archive must have the entry ${entryName}`);
  return Buffer.from(bytes);
}

export function readJsonLines(archive: Uint8Array, entryName: string): unknown[] {
  const lines = readEntry(archive, entryName).toString().split("\n").slice(0, -1);
  return lines.map((line): unknown => JSON.parse(line));
}

export function readBackupPoints(archive: Uint8Array): TrackPoint[] {
  const pages = pointPageSchema.array().parse(readJsonLines(archive, BACKUP_ENTRY_NAMES.trackPoint));
  return pages.flatMap(({ trailId, segment, points }) =>
    points.map((tuple) => {
      const [pointIndex, lat, lon, altitudeM, accuracyM, recordedAt] = pointTupleSchema.parse(tuple);
      return { trailId, segment, pointIndex, lat, lon, altitudeM, accuracyM, recordedAt };
    }),
  );
}
