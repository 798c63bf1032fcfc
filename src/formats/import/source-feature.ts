import type { TrackPoint } from "@/data/entities/trail";
import type { ImportIssue, ImportItem } from "@/data/import-issue";

/** A position as the file has it. `lat` and `lon` are NaN when unreadable, and are not range-checked yet. */
export type SourcePoint = Pick<TrackPoint, "lat" | "lon" | "altitudeM" | "accuracyM"> & {
  /** Null when the file has no time for the point, NaN when its time is unreadable. */
  recordedAt: number | null;
};

export interface SourceTrack {
  type: "track";
  segments: SourcePoint[][];
  /** The time of the first point as the file writes it, which may state the UTC offset. */
  firstTimeText?: string;
  /** The names of values on its points that a trail has no field for. */
  unreadValueNames?: string[];
}

export type SourceGeometry =
  | { type: "point"; point: SourcePoint }
  | { type: "line"; points: SourcePoint[] }
  /** The first ring is the outline; the others are holes. */
  | { type: "polygon"; rings: SourcePoint[][] }
  | SourceTrack
  /** Content that cannot become a record. `detail` is the offending text or type name. */
  | {
      type: "unreadable";
      reason: "invalidPosition" | "unsupportedType" | "overlay" | "extraCells" | "summaryRow" | "otherDatum";
      detail: string;
    };

export type SourceProperty = [name: string, value: string];

/** One waypoint, placemark, feature or row. Every format's reader produces these, and none interprets them. */
export interface SourceFeature {
  /** The spreadsheet row, in CSV only. */
  rowNumber?: number;
  geometries: SourceGeometry[];
  readonly properties: SourceProperty[];
  /** Paths or URLs of linked files. */
  links: string[];
}

export interface SourceDocument {
  name: string;
  description: string;
  /** GPX and KML define a time without a zone as UTC. In the other formats it is local time. */
  isUtcByDefault: boolean;
  features: SourceFeature[];
  /** Those that concern the whole document. */
  issues?: ImportIssue[];
}

export function createSourcePoint(lon: number, lat: number, altitudeM: number | null = null): SourcePoint {
  return { lat, lon, altitudeM: Number.isFinite(altitudeM) ? altitudeM : null, accuracyM: null, recordedAt: null };
}

/** False for NaN as well. */
export function isValidPosition({ lat, lon }: SourcePoint): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

export function getFeatureLocation({ rowNumber }: SourceFeature, featureIndex: number): ImportItem["location"] {
  return rowNumber === undefined ? { type: "item", number: featureIndex + 1 } : { type: "row", number: rowNumber };
}
