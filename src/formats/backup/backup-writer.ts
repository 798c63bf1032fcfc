import type { PointTemplate } from "@/data/point-template";

import { listSourceMedia, type ExportSegment, type ExportSource } from "../export/export-source";
import type { TextSink, TextWriter } from "../export/sinks";
import {
  BACKUP_ENTRY_NAMES,
  BACKUP_FORMAT_VERSION,
  BACKUP_MANIFEST_ENTRY_NAME,
  type BackupManifest,
} from "./backup-format";

function listSegments(source: ExportSource): ExportSegment[] {
  return source.trails.flatMap(({ segments }) => segments);
}

function writeRow(write: TextSink, row: object): Promise<void> {
  return write(`${JSON.stringify(row)}\n`);
}

async function writeRows(write: TextSink, rows: readonly object[]): Promise<void> {
  for (const row of rows) await writeRow(write, row);
}

function createManifest(source: ExportSource): BackupManifest {
  const segments = listSegments(source);
  return {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: source.capturedAt,
    rowCounts: {
      expedition: 1,
      trail: source.trails.length,
      trailSegment: segments.length,
      trackPoint: segments.reduce((sum, { pointCount }) => sum + pointCount, 0),
      log: source.logCount,
      zone: source.zoneCount,
      media: listSourceMedia(source).length,
    },
  };
}

/** In the order of `pointTupleSchema`. */
const POINT_TUPLE_TEMPLATE: PointTemplate = {
  parts: [
    "[",
    { value: "exactPointIndex" },
    ",",
    { value: "exactLat" },
    ",",
    { value: "exactLon" },
    ",",
    { value: "exactAltitudeM", nullText: "null" },
    ",",
    { value: "exactAccuracyM", nullText: "null" },
    ",",
    { value: "exactRecordedAt", nullText: "null" },
    "]",
  ],
  separator: ",",
};

async function writePointPages(source: ExportSource, write: TextSink): Promise<void> {
  for (const page of listSegments(source).flatMap(({ pages }) => pages)) {
    const tuples = await source.formatPoints(page, POINT_TUPLE_TEMPLATE);
    await write(`{"trailId":${JSON.stringify(page.trailId)},"segment":${page.segment},"points":[${tuples}]}\n`);
  }
}

/** The writer of each entry of `backup/`, by entry name. */
export const BACKUP_WRITERS: Record<string, TextWriter> = {
  [BACKUP_MANIFEST_ENTRY_NAME]: (source, write) => writeRow(write, createManifest(source)),
  [BACKUP_ENTRY_NAMES.expedition]: (source, write) => writeRow(write, source.expedition),
  [BACKUP_ENTRY_NAMES.trail]: (source, write) =>
    writeRows(
      write,
      source.trails.map(({ trail }) => trail),
    ),
  [BACKUP_ENTRY_NAMES.trailSegment]: (source, write) =>
    writeRows(
      write,
      listSegments(source).map(({ segment }) => segment),
    ),
  [BACKUP_ENTRY_NAMES.trackPoint]: writePointPages,
  [BACKUP_ENTRY_NAMES.log]: (source, write) => source.forEachLog((log) => writeRow(write, log)),
  [BACKUP_ENTRY_NAMES.zone]: (source, write) => source.forEachZone((zone) => writeRow(write, zone)),
  [BACKUP_ENTRY_NAMES.media]: (source, write) => writeRows(write, listSourceMedia(source)),
};
