import { z } from "zod";

import { i18n } from "@/i18n";

export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 5000;

const MAX_UTC_OFFSET_MIN = 18 * 60;
const MIN_INSTANT_MS = Date.parse("0001-01-02T00:00:00Z");
const MAX_INSTANT_MS = Date.parse("9999-12-30T00:00:00Z");

export function createTextSchema(maxLength: number) {
  return z.string().max(maxLength, { error: () => i18n.t("validation.maxLength", { max: maxLength }) });
}

export function createRequiredTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, { error: () => i18n.t("validation.required") })
    .max(maxLength, { error: () => i18n.t("validation.maxLength", { max: maxLength }) });
}

export const idSchema = z.uuid();

/** Epoch milliseconds, limited to four-digit years. */
export const instantSchema = z.int().min(MIN_INSTANT_MS).max(MAX_INSTANT_MS);

/** Minutes east of UTC at the time of capture. */
export const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN);

/** A calendar day as `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

export const latitudeSchema = z
  .number({ error: () => i18n.t("validation.latitudeRange") })
  .min(-90)
  .max(90);

export const longitudeSchema = z
  .number({ error: () => i18n.t("validation.longitudeRange") })
  .min(-180)
  .max(180);
