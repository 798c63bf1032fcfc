import type { Log } from "@/data/entities/log";
import type { MediaType } from "@/data/entities/media";
import type { Trail, TrailSegment } from "@/data/entities/trail";
import type { Zone } from "@/data/entities/zone";
import type { ImportIssue, ImportIssueReason, ImportItem } from "@/data/import-issue";
import type { Clock } from "@/data/services/clock";

import type { ZipEntry } from "../zip/zip-directory-reader";
import type { FeatureFields } from "./feature-fields";
import type { DateOrder } from "./parse-time";
import type { SourcePoint } from "./source-feature";

/** IDs are assigned when the plan is stored, so that a retry never meets the rows of a failed attempt. */
type Planned<Entity> = Omit<Entity, "id" | "expeditionId">;

export interface PlannedMedia {
  type: MediaType;
  extension: string;
  entry: ZipEntry;
}

export interface PlannedSegment extends Pick<TrailSegment, "startedAt" | "endedAt"> {
  points: SourcePoint[];
}

export type PlannedLog = Planned<Log> & { media: PlannedMedia[] };
export type PlannedZone = Planned<Zone> & { media: PlannedMedia[] };
export type PlannedTrail = Planned<Trail> & { segments: PlannedSegment[] };

/** What importing a file from another tool will store. */
export interface ImportPlan {
  logs: PlannedLog[];
  zones: PlannedZone[];
  trails: PlannedTrail[];
  issues: ImportIssue[];
}

/** What is the same for every feature of one document. */
export interface DocumentContext {
  clock: Clock;
  /** The time of records that have none. */
  importedAt: number;
  isUtcByDefault: boolean;
  dateOrder: DateOrder | null;
  /** Resolves a link to a file of the same archive. */
  findLinkedEntry: (link: string) => ZipEntry | null;
}

/** The state of turning one geometry of a feature into a record. */
export interface RecordContext {
  document: DocumentContext;
  item: ImportItem;
  fields: FeatureFields;
  links: readonly string[];
  report: (reason: ImportIssueReason, detail?: string) => void;
}
