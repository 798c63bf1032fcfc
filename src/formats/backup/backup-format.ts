import { z } from "zod";

import { instantSchema } from "@/data/entities/fields";
import { trackPointSchema } from "@/data/entities/trail";

/** Increases when a reader of the previous version would misread the rows. */
export const BACKUP_FORMAT_VERSION = 1;

export const BACKUP_MANIFEST_ENTRY_NAME = "backup/manifest.json";

/**
 * One JSON Lines entry per table, parents first. A line is one entity of `data/entities`, or one page of track points.
 * Every entry is present, also when it has no rows. The file of a media row is the entry that its `fileUri` names.
 */
export const BACKUP_ENTRY_NAMES = {
  expedition: "backup/expedition.jsonl",
  trail: "backup/trails.jsonl",
  trailSegment: "backup/trail-segments.jsonl",
  trackPoint: "backup/track-points.jsonl",
  log: "backup/logs.jsonl",
  zone: "backup/zones.jsonl",
  media: "backup/media.jsonl",
} as const;

export type BackupTable = keyof typeof BACKUP_ENTRY_NAMES;

/** Consecutive points of one segment. Keys and IDs on each point would make the entry almost three times as large. */
export const pointPageSchema = trackPointSchema
  .pick({ trailId: true, segment: true })
  .extend({ points: z.array(z.unknown()) });

const { pointIndex, lat, lon, altitudeM, accuracyM, recordedAt } = trackPointSchema.shape;

/** An item of a page's `points`. It is validated apart from the page, which would take too long for one task. */
export const pointTupleSchema = z.tuple([pointIndex, lat, lon, altitudeM, accuracyM, recordedAt]);

const rowCountSchema = z.int().nonnegative();

/** The only part of the manifest that every version shares. Check it before parsing the rest. */
export const backupVersionSchema = z.object({ formatVersion: z.int().positive() });

export const backupManifestSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  /** When the export captured the rows. */
  createdAt: instantSchema,
  rowCounts: z.object({
    expedition: z.literal(1),
    trail: rowCountSchema,
    trailSegment: rowCountSchema,
    trackPoint: rowCountSchema,
    log: rowCountSchema,
    zone: rowCountSchema,
    media: rowCountSchema,
  }),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;
