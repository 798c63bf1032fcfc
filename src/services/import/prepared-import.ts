import type { Expedition } from "@/data/entities/expedition";
import type { Log } from "@/data/entities/log";
import type { Zone } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import type { ImportIssue } from "@/data/import-issue";
import type { PickedFile } from "@/data/services/file-picker";
import type { Backup } from "@/formats/backup/backup-reader";
import type { ImportPlan } from "@/formats/import/import-plan";

export interface ImportCounts {
  log: number;
  zone: number;
  trail: number;
  media: number;
}

/** An even sample of the content, small enough to draw at once. */
export interface PreviewOverlays {
  logs: Pick<Log, "id" | "category" | "lat" | "lon">[];
  zones: Pick<Zone, "id" | "name" | "colour" | "geometryType" | "coordinates">[];
  lines: Coordinate[][];
}

export interface ImportPreview {
  /** The expedition that a restore, or an import into a new expedition, creates. */
  expedition: Expedition;
  counts: ImportCounts;
  distanceM: number;
  overlays: PreviewOverlays;
  issues: ImportIssue[];
  requiredBytes: number;
  /** The rows to store, plus the equivalent of the media bytes; the scale of the progress. */
  totalWork: number;
}

export type ImportContent =
  | { type: "records"; plan: ImportPlan }
  | {
      type: "backup";
      backup: Backup;
      /** True when the expedition is on this phone already. */
      isCopy: boolean;
    };

/** A file that has been read and checked. Nothing of it is stored yet. */
export interface PreparedImport {
  file: PickedFile;
  content: ImportContent;
  preview: ImportPreview;
}

export interface ImportResult {
  expeditionId: string;
  counts: ImportCounts;
  /** Photos and memos whose damage showed only while they were copied, so the preview did not list them. */
  damagedMedia: ImportIssue[];
}
