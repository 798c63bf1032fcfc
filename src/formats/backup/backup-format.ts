import { z } from "zod";

import { instantSchema } from "@/data/entities/fields";

/** Increases when a reader of the previous version would misread the rows. */
export const BACKUP_FORMAT_VERSION = 1;

export const BACKUP_MANIFEST_ENTRY_NAME = "backup/manifest.json";

/**
 * One JSON Lines entry per table, parents first. A line is one entity of `data/entities`. Every entry is present, also
 * when it has no rows. The file of a media row is the entry that its `fileUri` names.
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
