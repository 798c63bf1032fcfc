import { z } from "zod";

import { ZONE_KIND_STYLES } from "@/constants/record-styles";
import { createTextSchema, MAX_TITLE_LENGTH } from "@/data/entities/fields";
import { zoneSchema, type Zone, type ZoneKind, type ZoneShape } from "@/data/entities/zone";
import type { Clock } from "@/data/services/clock";
import { describeShapeProblem, findShapeProblem } from "@/utils/geo/zone-shape";

const EMPTY_SHAPE: ZoneShape = { geometryType: "polygon", coordinates: [] };

const unfinishedShapeSchema = z.object({
  geometryType: zoneSchema.shape.geometryType,
  coordinates: z.array(z.tuple([z.number(), z.number()])),
});

/** The values of the Zone form and of its draft. */
export const zoneFieldsSchema = zoneSchema.pick({ kind: true, createdAt: true, utcOffsetMin: true }).extend({
  /** Empty for the proposed name. */
  name: z.string(),
  notes: z.string(),
  /** Null for the default colour of the kind. */
  colour: zoneSchema.shape.colour.nullable(),
  /** The last finished shape. It has no vertices until the first Finish. */
  shape: unfinishedShapeSchema,
  /** The shape in draw mode, or null outside it. */
  drawnShape: unfinishedShapeSchema.nullable(),
});

export type ZoneFields = z.infer<typeof zoneFieldsSchema>;

export const zoneInputSchema = zoneFieldsSchema.extend({
  name: z.string().trim().pipe(createTextSchema(MAX_TITLE_LENGTH)),
  notes: zoneSchema.shape.notes,
  shape: unfinishedShapeSchema.superRefine((shape, context) => {
    const problem = findShapeProblem(shape);
    if (problem) context.addIssue({ code: "custom", message: describeShapeProblem(problem) });
  }),
});

export function createZoneFields(clock: Clock): ZoneFields {
  const createdAt = clock.now();
  return {
    kind: "ecological",
    name: "",
    notes: "",
    colour: null,
    shape: EMPTY_SHAPE,
    drawnShape: EMPTY_SHAPE,
    createdAt,
    utcOffsetMin: clock.getUtcOffsetMin(createdAt),
  };
}

export function toZoneFields(zone: Zone): ZoneFields {
  const { kind, name, notes, colour, geometryType, coordinates, createdAt, utcOffsetMin } = zone;
  return {
    kind,
    name,
    notes,
    colour: colour === ZONE_KIND_STYLES[kind].colour ? null : colour,
    shape: { geometryType, coordinates },
    drawnShape: null,
    createdAt,
    utcOffsetMin,
  };
}

/** A line is always a corridor. The selected kind applies again when the shape becomes a polygon. */
export function getZoneKind({ kind, shape }: Pick<ZoneFields, "kind" | "shape">): ZoneKind {
  return shape.geometryType === "line" ? "corridor" : kind;
}

export function getZoneColour(fields: Pick<ZoneFields, "kind" | "shape" | "colour">): string {
  return fields.colour ?? ZONE_KIND_STYLES[getZoneKind(fields)].colour;
}
