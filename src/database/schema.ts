import type { Generated, GeneratedAlways, Kysely } from "kysely";

import type { Expedition } from "@/data/entities/expedition";
import type { Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";
import type { OfflineMap } from "@/data/entities/offline-map";
import type { Settings } from "@/data/entities/settings";
import type { TrackPoint, Trail, TrailSegment } from "@/data/entities/trail";
import type { Zone } from "@/data/entities/zone";
import type { Position } from "@/data/geo";

/** Only a `ready` expedition is visible. Start-up deletes the others, which an import or a delete left unfinished. */
export type ExpeditionLifecycle = "importing" | "ready" | "deleting";

interface SearchColumns {
  /** The record's text after `foldSearchText`. */
  searchText: string;
  localDay: GeneratedAlways<string>;
}

export interface Tables {
  expedition: Expedition & { lifecycle: ExpeditionLifecycle };
  trail: Trail & SearchColumns;
  trailSegment: TrailSegment & {
    pointCount: Generated<number>;
    distanceM: Generated<number>;
    /** JSON `[lon, lat][]`; null while the segment is being recorded. */
    simplifiedLine: string | null;
  };
  segmentDay: { trailId: string; segment: number; localDay: string; distanceM: number };
  trackPoint: TrackPoint & { id: GeneratedAlways<string> };
  /** The journal of a recording; `event` and `checkpoint` are JSON. */
  recordingEvent: { trailId: string; sortKey: number; event: string; checkpoint: string | null };
  log: Log & SearchColumns;
  /** `lat` and `lon` are the mean of the vertices; `coordinates` is JSON. */
  zone: Omit<Zone, "coordinates"> & Position & SearchColumns & { coordinates: string };
  media: Media & { logId: GeneratedAlways<string | null>; zoneId: GeneratedAlways<string | null> };
  /** `fields`, `attachments` and `captures` are JSON. */
  draft: {
    recordId: string;
    recordType: "log" | "zone";
    expeditionId: string;
    fields: string;
    attachments: string;
    captures: Generated<string>;
    updatedAt: number;
  };
  offlineMap: OfflineMap;
  settings: Settings & { id: 1 };
  databaseInfo: { createdAt: number };
}

/** The database or one of its transactions. */
export type Database = Kysely<Tables>;
