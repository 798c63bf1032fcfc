import type { Log, LogCategory } from "./entities/log";
import type { Trail } from "./entities/trail";
import type { Zone, ZoneKind } from "./entities/zone";

/** The groups combine with AND, and the values within `categories` or `kinds` with OR. */
export interface RecordFilter {
  /** Every word must occur in the title, notes or species. */
  searchText: string;
  /** Applies to logs. Empty means all. */
  categories: readonly LogCategory[];
  /** Applies to zones. Empty means all. */
  kinds: readonly ZoneKind[];
  /** Inclusive local days at capture, as `YYYY-MM-DD`. */
  fromDay: string | null;
  toDay: string | null;
  /** Applies to logs and zones. */
  hasMedia: boolean;
}

export const EMPTY_FILTER: RecordFilter = {
  searchText: "",
  categories: [],
  kinds: [],
  fromDay: null,
  toDay: null,
  hasMedia: false,
};

export type RecordSortOrder = "time" | "distance";

interface RowFields {
  id: string;
  title: string;
  instant: number;
  utcOffsetMin: number;
  localDay: string;
  /** Null for a trail without points. */
  lat: number | null;
  lon: number | null;
  mediaCount: number;
}

export type RecordRow = RowFields &
  (
    | ({ recordType: "log"; notesPreview: string } & Pick<Log, "category" | "speciesName" | "count" | "severity">)
    | ({ recordType: "zone" } & Pick<Zone, "kind" | "colour" | "areaHa" | "lengthM">)
    | ({ recordType: "trail" } & Pick<Trail, "state" | "distanceM">)
  );
