import type { z } from "zod";

import { expeditionSchema, type Expedition } from "@/data/entities/expedition";
import { logSchema } from "@/data/entities/log";
import { mediaSchema, type Media } from "@/data/entities/media";
import { trailSchema, trailSegmentSchema, type TrackPoint, type TrailSegment } from "@/data/entities/trail";
import { zoneSchema } from "@/data/entities/zone";
import type { RangeReader } from "@/data/services/file-store";
import { chunkArray } from "@/utils/chunk-array";

import type { WorkCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";
import type { ZipDirectory, ZipEntry } from "../zip/zip-directory-reader";
import { DamagedEntryError, streamZipEntry } from "../zip/zip-entry-reader";
import {
  BACKUP_ENTRY_NAMES,
  BACKUP_FORMAT_VERSION,
  BACKUP_MANIFEST_ENTRY_NAME,
  backupManifestSchema,
  backupVersionSchema,
  pointPageSchema,
  pointTupleSchema,
  type BackupManifest,
  type BackupTable,
} from "./backup-format";

/** Several times the longest valid row, a zone at the vertex limit. It bounds the memory that a damaged entry takes. */
const MAX_LINE_LENGTH = 1_000_000;
const ROWS_PER_CHECKPOINT = 20;
const POINTS_PER_BATCH = 100;

const SCHEMAS = {
  expedition: expeditionSchema,
  trail: trailSchema,
  trailSegment: trailSegmentSchema,
  log: logSchema,
  zone: zoneSchema,
  media: mediaSchema,
};

/** The tables that have one row per line. */
type RowTable = Exclude<BackupTable, "trackPoint">;

type SegmentKey = Pick<TrailSegment, "trailId" | "segment">;

export function formatSegmentKey({ trailId, segment }: SegmentKey): string {
  return `${trailId}:${segment}`;
}

type BackupRows = { [Table in RowTable]: z.infer<(typeof SCHEMAS)[Table]> };

const ROW_SCHEMAS: { [Table in RowTable]: z.ZodType<BackupRows[Table]> } = SCHEMAS;

export interface Backup {
  manifest: BackupManifest;
  directory: ZipDirectory;
  /** Empty, unless the archive was extracted and compressed again inside a directory. */
  rootPath: string;
}

export function findBackupEntry({ directory, rootPath }: Omit<Backup, "manifest">, name: string): ZipEntry | undefined {
  return directory.get(rootPath + name);
}

function getBackupEntry(backup: Omit<Backup, "manifest">, name: string): ZipEntry {
  const entry = findBackupEntry(backup, name);
  if (!entry) throw createRefusal("missingEntry", { name });
  return entry;
}

function parseJson<Value>(text: string, schema: z.ZodType<Value>, entry: ZipEntry): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new DamagedEntryError(entry.name);
  }
}

function parsePoint({ trailId, segment }: SegmentKey, tuple: unknown, entry: ZipEntry): TrackPoint {
  const { data } = pointTupleSchema.safeParse(tuple);
  if (!data) throw new DamagedEntryError(entry.name);
  const [pointIndex, lat, lon, altitudeM, accuracyM, recordedAt] = data;
  return { trailId, segment, pointIndex, lat, lon, altitudeM, accuracyM, recordedAt };
}

/** Passes the lines of each chunk to `onLines`. A last line without a line feed is included. */
async function readLines(
  reader: RangeReader,
  entry: ZipEntry,
  onLines: (lines: string[]) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let partialLine = "";
  await streamZipEntry(
    reader,
    entry,
  )((bytes) => {
    let lines;
    try {
      lines = (partialLine + decoder.decode(bytes, { stream: true })).split("\n");
    } catch {
      throw new DamagedEntryError(entry.name);
    }
    partialLine = lines.pop() ?? "";
    if (partialLine.length > MAX_LINE_LENGTH) throw new DamagedEntryError(entry.name);
    return onLines(lines);
  });
  if (partialLine !== "") await onLines([partialLine]);
}

function findRootPath(directory: ZipDirectory): string | null {
  const entryNames = [BACKUP_MANIFEST_ENTRY_NAME, ...Object.values(BACKUP_ENTRY_NAMES)];
  for (const name of directory.keys()) {
    const rootLength = name.lastIndexOf("backup/");
    if (rootLength !== -1 && entryNames.includes(name.slice(rootLength))) return name.slice(0, rootLength);
  }
  return null;
}

/** Returns null for an archive without backup entries. */
export async function openBackup(reader: RangeReader, directory: ZipDirectory): Promise<Backup | null> {
  const rootPath = findRootPath(directory);
  if (rootPath === null) return null;
  const entry = getBackupEntry({ directory, rootPath }, BACKUP_MANIFEST_ENTRY_NAME);
  if (entry.byteSize > MAX_LINE_LENGTH) throw new DamagedEntryError(entry.name);
  let text = "";
  await readLines(reader, entry, (lines) => {
    text += lines.join("");
    return Promise.resolve();
  });
  const { formatVersion } = parseJson(text, backupVersionSchema, entry);
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw createRefusal("newerBackup", { version: formatVersion, supportedVersion: BACKUP_FORMAT_VERSION });
  }
  return { manifest: parseJson(text, backupManifestSchema, entry), directory, rootPath };
}

export function countBackupRows({ manifest }: Backup): number {
  return Object.values(manifest.rowCounts).reduce((sum, rowCount) => sum + rowCount, 0);
}

/** The entry of a media row, or why it cannot be restored. Damage to its bytes shows only when they are read. */
export function findMediaEntry(backup: Backup, media: Media): ZipEntry | "mediaMissing" | "mediaDamaged" {
  const entry = findBackupEntry(backup, media.fileUri);
  if (!entry) return "mediaMissing";
  return entry.byteSize === media.byteSize && entry.crc32 === media.crc32 ? entry : "mediaDamaged";
}

/** Reads the tables of one backup, a chunk at a time. */
export class BackupTableReader {
  constructor(
    private readonly reader: RangeReader,
    private readonly backup: Backup,
    /** Receives one unit of work per row. */
    private readonly checkpoint: WorkCheckpoint,
  ) {}

  async readExpedition(): Promise<Expedition> {
    const expeditions: Expedition[] = [];
    await this.read("expedition", (rows) => void expeditions.push(...rows));
    const [expedition] = expeditions;
    if (!expedition) throw new DamagedEntryError(BACKUP_ENTRY_NAMES.expedition);
    return expedition;
  }

  /**
   * Passes validated rows to `onRows` in batches. The entry's CRC-32 and row count are known only after the last batch,
   * so the caller must be able to undo its work.
   */
  async read<Table extends RowTable>(
    table: Table,
    onRows: (rows: BackupRows[Table][]) => Promise<void> | void,
  ): Promise<void> {
    const entry = getBackupEntry(this.backup, BACKUP_ENTRY_NAMES[table]);
    const expectedRowCount = this.backup.manifest.rowCounts[table];
    const { checkpoint } = this;
    let rowCount = 0;
    await readLines(this.reader, entry, async (lines) => {
      rowCount += lines.length;
      if (rowCount > expectedRowCount) throw new DamagedEntryError(entry.name);
      const rows: BackupRows[Table][] = [];
      for (const line of lines) {
        rows.push(parseJson(line, ROW_SCHEMAS[table], entry));
        if (rows.length % ROWS_PER_CHECKPOINT === 0) await checkpoint();
      }
      await checkpoint();
      if (rows.length > 0) await onRows(rows);
      await checkpoint(lines.length);
    });
    if (rowCount !== expectedRowCount) throw new DamagedEntryError(entry.name);
  }

  /** Like `read`, for every track point or every `stride`th one. The points of a batch are from one segment. */
  async readPoints(
    onPoints: (segmentKey: string, points: TrackPoint[]) => Promise<void> | void,
    stride = 1,
  ): Promise<void> {
    const entry = getBackupEntry(this.backup, BACKUP_ENTRY_NAMES.trackPoint);
    const expectedPointCount = this.backup.manifest.rowCounts.trackPoint;
    const { checkpoint } = this;
    let pointCount = 0;
    await readLines(this.reader, entry, async (lines) => {
      for (const line of lines) {
        const page = parseJson(line, pointPageSchema, entry);
        if (pointCount + page.points.length > expectedPointCount) throw new DamagedEntryError(entry.name);
        await checkpoint();
        for (const tuples of chunkArray(page.points, POINTS_PER_BATCH)) {
          const points = tuples
            .filter((_, index) => (pointCount + index) % stride === 0)
            .map((tuple) => parsePoint(page, tuple, entry));
          pointCount += tuples.length;
          if (points.length > 0) await onPoints(formatSegmentKey(page), points);
          await checkpoint(tuples.length);
        }
      }
      await checkpoint();
    });
    if (pointCount !== expectedPointCount) throw new DamagedEntryError(entry.name);
  }
}
