import { z } from "zod";

import { i18n } from "@/i18n";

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

export const LOG_CATEGORIES = [
  "wildlife",
  "vegetation",
  "water",
  "threat",
  "waypoint",
  "campsite",
  "insect",
  "photo",
  "general",
] as const;

export const MAX_SPECIES_NAME_LENGTH = 200;
export const MAX_COUNT = 9_999_999;
export const MAX_SEVERITY = 5;

export const logSchema = z.object({
  id: idSchema,
  expeditionId: idSchema,
  category: z.enum(LOG_CATEGORIES),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Null for a typed or pressed position. */
  accuracyM: z.number().nonnegative().nullable(),
  observedAt: instantSchema,
  utcOffsetMin: utcOffsetSchema,
  speciesName: createTextSchema(MAX_SPECIES_NAME_LENGTH).nullable(),
  speciesCommonName: createTextSchema(MAX_SPECIES_NAME_LENGTH).nullable(),
  speciesTsn: z.string().nullable(),
  /** 0 means absent; null means not counted. */
  count: z
    .int({ error: () => i18n.t("validation.countRange", { max: MAX_COUNT }) })
    .min(0)
    .max(MAX_COUNT)
    .nullable(),
  severity: z.int().min(1).max(MAX_SEVERITY).nullable(),
  updatedAt: instantSchema,
});

export type Log = z.infer<typeof logSchema>;
export type LogCategory = Log["category"];
