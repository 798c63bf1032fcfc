import type { Expedition } from "@/data/entities/expedition";
import { logSchema, type Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";
import type { Trail } from "@/data/entities/trail";
import { zoneSchema, type Zone } from "@/data/entities/zone";
import { MINUTE_MS } from "@/utils/local-time";

import { formatDecimal } from "./format-decimal";

export type FieldValue = string | number | null | readonly string[];

/** The fields of a record as docs/export-formats.md lists them. Every format writes these names and values. */
export type RecordFields = Readonly<Record<string, FieldValue>>;

export const LOG_FIELD_NAMES = ["recordType", ...logSchema.keyof().options, "localTime", "media"] as const;
export const ZONE_FIELD_NAMES = [
  "recordType",
  ...zoneSchema.keyof().exclude(["coordinates"]).options,
  "media",
] as const;

export function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

function formatOptionalInstant(instant: number | null): string | null {
  return instant === null ? null : formatInstant(instant);
}

export function getLogFields(log: Log, media: readonly Media[]) {
  const localTime = formatInstant(log.observedAt + log.utcOffsetMin * MINUTE_MS);
  return {
    recordType: "log",
    ...log,
    observedAt: formatInstant(log.observedAt),
    updatedAt: formatInstant(log.updatedAt),
    localTime: `${localTime.slice(0, 10)} ${localTime.slice(11, 19)}`,
    media: media.map(({ fileUri }) => fileUri),
  };
}

export function getZoneFields({ coordinates, ...zone }: Zone, media: readonly Media[]) {
  return {
    recordType: "zone",
    ...zone,
    createdAt: formatInstant(zone.createdAt),
    updatedAt: formatInstant(zone.updatedAt),
    media: media.map(({ fileUri }) => fileUri),
  };
}

export function getTrailFields(trail: Trail) {
  return {
    recordType: "trail",
    ...trail,
    startedAt: formatInstant(trail.startedAt),
    endedAt: formatOptionalInstant(trail.endedAt),
  };
}

export function getExpeditionFields(expedition: Expedition) {
  return {
    ...expedition,
    createdAt: formatInstant(expedition.createdAt),
    updatedAt: formatInstant(expedition.updatedAt),
    lastBackupAt: formatOptionalInstant(expedition.lastBackupAt),
  };
}

/** Returns a field as text, or null when it has no value. Only text goes through `escapeText`; a number never does. */
export function formatField(value: FieldValue | undefined, escapeText: (text: string) => string): string | null {
  if (typeof value === "string") return escapeText(value);
  if (typeof value === "number") return formatDecimal(value);
  return value?.length ? escapeText(value.join(";")) : null;
}
