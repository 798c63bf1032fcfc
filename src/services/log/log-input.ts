import { z } from "zod";

import { logSchema, MAX_COUNT } from "@/data/entities/log";
import { i18n } from "@/i18n";
import { getDayStart, MINUTE_MS } from "@/utils/local-time";

import { hasCategoryField, logFieldsSchema, logLocationSchema, proposeTitle, type LogFields } from "./log-fields";

// The separator is optional and may be a point or a comma, because number pads have no colon.
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

/** Returns null for blank text, and NaN for text that is not a whole number. */
export function parseCount(text: string): number | null {
  const digits = text.trim();
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Steps through blank, 0, 1, 2 and so on, except that the first step up from blank is 1. */
export function stepCount(text: string, step: 1 | -1): string {
  const count = parseCount(text);
  if (count === null || Number.isNaN(count)) return step > 0 ? "1" : "0";
  return count + step < 0 ? "" : String(Math.min(count + step, MAX_COUNT));
}

/** Returns NaN when `time` is not a 24-hour time. */
function parseObservedAt({ day, time, utcOffsetMin, initialObservedAt }: LogFields): number {
  const match = TIME_PATTERN.exec(time.trim());
  if (!match) return NaN;
  const minuteStart = getDayStart(day, utcOffsetMin) + (Number(match[1]) * 60 + Number(match[2])) * MINUTE_MS;
  const isUnchanged = minuteStart <= initialObservedAt && initialObservedAt < minuteStart + MINUTE_MS;
  return isUnchanged ? initialObservedAt : minuteStart;
}

function normaliseFields(fields: LogFields) {
  const { category, notes, location, utcOffsetMin } = fields;
  const speciesName = fields.species.speciesName.trim();
  const typedTitle = fields.title?.trim() ?? "";
  return {
    category,
    title: typedTitle === "" ? proposeTitle(fields) : typedTitle,
    notes,
    species: hasCategoryField(category, "species")
      ? { ...fields.species, speciesName: speciesName === "" ? null : speciesName }
      : { speciesName: null, speciesCommonName: null, speciesTsn: null },
    count: hasCategoryField(category, "count") ? parseCount(fields.count) : null,
    severity: hasCategoryField(category, "severity") ? fields.severity : null,
    location,
    time: parseObservedAt(fields),
    utcOffsetMin,
  };
}

// Its keys are the form's field names, so that each error appears at its field.
const normalisedFieldsSchema = logSchema
  .pick({ category: true, title: true, notes: true, count: true, severity: true, utcOffsetMin: true })
  .extend({
    species: logSchema.pick({ speciesName: true, speciesCommonName: true, speciesTsn: true }),
    location: logLocationSchema
      .nullable()
      .pipe(z.object(logLocationSchema.shape, { error: () => i18n.t("log.position.required") })),
    time: z.number({ error: () => i18n.t("log.timeFormat") }).pipe(logSchema.shape.observedAt),
  });

/** Turns the form's values into the columns of a log, without the fields that its category lacks. */
export const logInputSchema = logFieldsSchema
  .transform(normaliseFields)
  .pipe(normalisedFieldsSchema)
  .transform(({ species, location, time, ...columns }) => ({ ...columns, ...species, ...location, observedAt: time }));

export type LogInput = z.infer<typeof logInputSchema>;
