import { z } from "zod";

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  utcOffsetSchema,
} from "./fields";

export const trailSchema = z.object({
  id: idSchema,
  expeditionId: idSchema,
  name: createRequiredTextSchema(MAX_TITLE_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  state: z.enum(["recording", "paused", "stopped"]),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  utcOffsetMin: utcOffsetSchema,
  distanceM: z.number().nonnegative(),
});

export const trailSegmentSchema = z.object({
  trailId: idSchema,
  /** Zero-based; increments on each resume. */
  segment: z.int().nonnegative(),
  /** Null only in an imported track without times. */
  startedAt: instantSchema.nullable(),
  /** Null while the segment is being recorded, and in an imported track without times. */
  endedAt: instantSchema.nullable(),
  utcOffsetMin: utcOffsetSchema,
});

export const trackPointSchema = z.object({
  trailId: idSchema,
  segment: z.int().nonnegative(),
  /** Ascending within a segment; not necessarily consecutive. */
  pointIndex: z.int().nonnegative(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Height above sea level. */
  altitudeM: z.number().nullable(),
  /** Null only in an imported track. */
  accuracyM: z.number().nonnegative().nullable(),
  /** Null only in an imported track. */
  recordedAt: instantSchema.nullable(),
});

export type Trail = z.infer<typeof trailSchema>;
export type TrailState = Trail["state"];
export type TrailSegment = z.infer<typeof trailSegmentSchema>;
export type TrackPoint = z.infer<typeof trackPointSchema>;
