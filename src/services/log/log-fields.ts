import { z } from "zod";

import { LOG_CATEGORY_STYLES } from "@/constants/record-styles";
import { daySchema, instantSchema, MAX_TITLE_LENGTH, utcOffsetSchema } from "@/data/entities/fields";
import { logSchema, type Log, type LogCategory } from "@/data/entities/log";
import type { Position } from "@/data/geo";
import type { Clock } from "@/data/services/clock";
import { i18n } from "@/i18n";
import { formatTime } from "@/utils/format/dates";
import { getLocalDay } from "@/utils/local-time";

export const logLocationSchema = logSchema.pick({ lat: true, lon: true, accuracyM: true });

/** The values of the Log form. Those that the category lacks are kept until Save, so a wrong tap loses nothing. */
export const logFieldsSchema = z.object({
  category: logSchema.shape.category,
  /** Null while the form shows the proposed title. */
  title: z.string().nullable(),
  notes: z.string(),
  species: z.object({
    speciesName: z.string(),
    speciesCommonName: z.string().nullable(),
    speciesTsn: z.string().nullable(),
  }),
  count: z.string(),
  severity: logSchema.shape.severity,
  location: logLocationSchema.nullable(),
  /** `day` and `time` are read on the clock of `utcOffsetMin`. */
  day: daySchema,
  time: z.string(),
  utcOffsetMin: utcOffsetSchema,
  /** The instant that `day` and `time` started with. It keeps its seconds unless they are edited. */
  initialObservedAt: instantSchema,
});

export type LogFields = z.infer<typeof logFieldsSchema>;
export type LogLocation = z.infer<typeof logLocationSchema>;

export function hasCategoryField(category: LogCategory, field: "species" | "count" | "severity"): boolean {
  return LOG_CATEGORY_STYLES[category].fields.includes(field);
}

/** The species' common name, or else its name, or else the category. */
export function proposeTitle({ category, species }: Pick<LogFields, "category" | "species">): string {
  const speciesTitle = (species.speciesCommonName ?? species.speciesName).trim();
  if (speciesTitle === "" || !hasCategoryField(category, "species")) return i18n.t(`common.logCategory.${category}`);
  const title = speciesTitle.charAt(0).toUpperCase() + speciesTitle.slice(1);
  // The cut must not leave half of a surrogate pair.
  return title.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, "");
}

function createTimeFields(observedAt: number, utcOffsetMin: number) {
  return {
    day: getLocalDay(observedAt, utcOffsetMin),
    time: formatTime(observedAt, utcOffsetMin),
    utcOffsetMin,
    initialObservedAt: observedAt,
  };
}

export function createLogFields(clock: Clock, pressedPosition?: Position): LogFields {
  const now = clock.now();
  return {
    category: "general",
    title: null,
    notes: "",
    species: { speciesName: "", speciesCommonName: null, speciesTsn: null },
    count: "",
    severity: null,
    location: pressedPosition ? { lat: pressedPosition.lat, lon: pressedPosition.lon, accuracyM: null } : null,
    ...createTimeFields(now, clock.getUtcOffsetMin(now)),
  };
}

export function toLogFields(log: Log): LogFields {
  const { category, speciesCommonName, speciesTsn, lat, lon, accuracyM } = log;
  const species = { speciesName: log.speciesName ?? "", speciesCommonName, speciesTsn };
  return {
    category,
    title: log.title === proposeTitle({ category, species }) ? null : log.title,
    notes: log.notes,
    species,
    count: log.count === null ? "" : String(log.count),
    severity: log.severity,
    location: { lat, lon, accuracyM },
    ...createTimeFields(log.observedAt, log.utcOffsetMin),
  };
}
