import { z } from "zod";

import { daySchema, instantSchema, utcOffsetSchema } from "./entities/fields";
import { trailSchema } from "./entities/trail";

const countSchema = z.int().nonnegative();
const distanceSchema = z.number().nonnegative();

/** An invalid fix is journalled too, and JSON stores its NaN as null. */
const coordinateSchema = z
  .number()
  .nullable()
  .transform((degrees) => degrees ?? NaN);

const locationFixSchema = z.object({
  timestamp: instantSchema,
  lat: coordinateSchema,
  lon: coordinateSchema,
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  altitudeM: z.number().nullable(),
});

export const recordingCommandSchema = z.enum(["start", "pause", "resume", "stop"]);

const commandEventSchema = z.object({
  type: recordingCommandSchema,
  timestamp: instantSchema,
  utcOffsetMin: utcOffsetSchema,
});

/** A fix with the settings at its delivery, so that replaying it gives the same result. */
const fixEventSchema = locationFixSchema.extend({
  type: z.literal("fix"),
  utcOffsetMin: utcOffsetSchema,
  gpsIntervalS: z.int().positive(),
});

export const recordingEventSchema = z.discriminatedUnion("type", [commandEventSchema, fixEventSchema]);

const segmentProgressSchema = z.object({
  segment: countSchema,
  startedAt: instantSchema,
  utcOffsetMin: utcOffsetSchema,
  pointCount: countSchema,
  distanceM: distanceSchema,
  distanceMByDay: z.record(daySchema, distanceSchema),
  /** The time of the latest fix of any quality, or `startedAt` before the first. */
  lastActivityAt: instantSchema,
  lastStoredFix: locationFixSchema.nullable(),
  /** The latest usable fix that was not a jump, whether or not it was stored. */
  lastPlausibleFix: locationFixSchema.nullable(),
  /** The length of the path through the plausible fixes from `lastStoredFix` to `lastPlausibleFix`. */
  unstoredPathLengthM: distanceSchema,
  /** Consecutive fixes that agree with each other but not with `lastPlausibleFix`. */
  jumpEvents: z.array(fixEventSchema),
});

/** All that is needed to apply a trail's next event. Its size does not grow with the trail. */
export const trailProgressSchema = trailSchema
  .pick({ expeditionId: true, state: true, startedAt: true, endedAt: true })
  .extend({
    trailId: trailSchema.shape.id,
    /** The sort key of the latest applied event. */
    lastSortKey: z.number(),
    closedSegmentCount: countSchema,
    closedDistanceM: distanceSchema,
    closedDurationMs: countSchema,
    /** Null unless `state` is `recording`. */
    openSegment: segmentProgressSchema.nullable(),
  });

export type RecordingCommand = z.infer<typeof recordingCommandSchema>;
export type CommandEvent = z.infer<typeof commandEventSchema>;
export type FixEvent = z.infer<typeof fixEventSchema>;
export type RecordingEvent = z.infer<typeof recordingEventSchema>;
export type SegmentProgress = z.infer<typeof segmentProgressSchema>;
export type TrailProgress = z.infer<typeof trailProgressSchema>;
