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

export const ZONE_KINDS = ["ecological", "research_area", "corridor", "wetland", "threat", "habitat"] as const;

export const MAX_ZONE_VERTEX_COUNT = 5000;

export const zoneSchema = z.object({
  id: idSchema,
  expeditionId: idSchema,
  kind: z.enum(ZONE_KINDS),
  name: createRequiredTextSchema(MAX_TITLE_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  geometryType: z.enum(["polygon", "line"]),
  /** `[lon, lat]` vertices. A polygon does not repeat its first vertex. */
  coordinates: z
    .array(z.tuple([longitudeSchema, latitudeSchema]))
    .min(2)
    .max(MAX_ZONE_VERTEX_COUNT, { error: () => i18n.t("validation.vertexLimit", { max: MAX_ZONE_VERTEX_COUNT }) }),
  areaHa: z.number().nonnegative().nullable(),
  lengthM: z.number().nonnegative().nullable(),
  createdAt: instantSchema,
  utcOffsetMin: utcOffsetSchema,
  updatedAt: instantSchema,
});

export type Zone = z.infer<typeof zoneSchema>;
export type ZoneKind = Zone["kind"];
export type ZoneGeometryType = Zone["geometryType"];
export type ZoneShape = Pick<Zone, "geometryType" | "coordinates">;
