import type { Expedition } from "@/data/entities/expedition";
import type { Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";
import type { Trail, TrailSegment } from "@/data/entities/trail";
import type { Zone } from "@/data/entities/zone";
import type { PointRange, PointTemplate } from "@/data/point-template";
import type { AntimeridianCrossing } from "@/utils/geo/antimeridian";

/** A range that is small enough to format in one step, and that does not cross the antimeridian. */
export interface PointPage extends PointRange {
  pointCount: number;
  /** Changes when the points of the range do. */
  checksum: number;
  /** The crossing between the previous page and this one. */
  crossing: AntimeridianCrossing | null;
}

export interface ExportSegment {
  segment: TrailSegment;
  pointCount: number;
  /** True when every point has an altitude. */
  hasAltitudes: boolean;
  pages: readonly PointPage[];
}

export interface ExportTrail {
  trail: Trail;
  segments: readonly ExportSegment[];
}

/** What a writer reads. Logs, zones and points are read a page at a time, so no writer holds a whole expedition. */
export interface ExportSource {
  expedition: Expedition;
  /** When the export captured its records. */
  capturedAt: number;
  logCount: number;
  zoneCount: number;
  zoneColours: readonly string[];
  trails: readonly ExportTrail[];
  mediaByOwnerId: ReadonlyMap<string, readonly Media[]>;
  /** True when the media files are exported beside the written file. */
  hasMediaFiles: boolean;
  forEachLog(visit: (log: Log) => Promise<void>): Promise<void>;
  forEachZone(visit: (zone: Zone) => Promise<void>): Promise<void>;
  formatPoints(page: PointPage, template: PointTemplate): Promise<string>;
}

export function getRecordMedia(source: ExportSource, recordId: string): readonly Media[] {
  return source.mediaByOwnerId.get(recordId) ?? [];
}

export function listSegmentsWithPoints({ segments }: ExportTrail): ExportSegment[] {
  return segments.filter(({ pointCount }) => pointCount > 0);
}

export function listSourceMedia(source: ExportSource): Media[] {
  return [...source.mediaByOwnerId.values()].flat();
}
