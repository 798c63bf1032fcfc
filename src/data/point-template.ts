/**
 * A value of a track point as text. Coordinates have 7 decimals, lengths have 2 and `time` is ISO 8601. An `exact` value
 * is a JSON number that parses to the stored one.
 */
export type PointValue =
  | "lat"
  | "lon"
  | "lonBelow180"
  | "altitudeM"
  | "accuracyM"
  | "time"
  | "exactPointIndex"
  | "exactLat"
  | "exactLon"
  | "exactAltitudeM"
  | "exactAccuracyM"
  | "exactRecordedAt";

export interface PointPlaceholder {
  value: PointValue;
  prefix?: string;
  suffix?: string;
  /** Replaces the prefix, value and suffix when the value is null. Defaults to no text. */
  nullText?: string;
}

/**
 * How a file format writes one track point. The database applies it to a range of points and returns one string, which
 * is many times faster than formatting rows in JavaScript without a JIT.
 */
export interface PointTemplate {
  parts: readonly (string | PointPlaceholder)[];
  /** Written between two points. */
  separator: string;
}

/** Consecutive points of one segment. Both bounds are inclusive. */
export interface PointRange {
  trailId: string;
  segment: number;
  firstPointIndex: number;
  lastPointIndex: number;
}
