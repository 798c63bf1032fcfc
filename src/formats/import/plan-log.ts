import { LOG_CATEGORY_STYLES } from "@/constants/record-styles";
import {
  LOG_CATEGORIES,
  MAX_COUNT,
  MAX_SEVERITY,
  MAX_SPECIES_NAME_LENGTH,
  type Log,
  type LogCategory,
} from "@/data/entities/log";
import { i18n } from "@/i18n";

import { createEnumLookup } from "./enum-lookup";
import type { FieldName } from "./field-names";
import type { PlannedLog, RecordContext } from "./import-plan";
import { parseDecimal } from "./parse-decimal";
import { takeMedia } from "./record-media";
import { getDefaultTitle, takeTitleAndNotes } from "./record-text";
import { takeInstant, takeRecordTime } from "./record-time";
import type { SourcePoint } from "./source-feature";

// Three zeros after the separator could be thousands.
const INTEGER_PATTERN = /^\d+(?:[.,]00?)?$/;
const THOUSANDS_SPACE_PATTERN = /[ '](?=\d{3}\b)/g;
/** How R, spreadsheets and databases write a missing value. */
const MISSING_VALUE_PATTERN = /^(?:#?N\/?A|null|-)?$/i;

const { parse: parseCategory, getLabel: getCategoryLabel } = createEnumLookup(LOG_CATEGORIES, (category) =>
  i18n.t(`common.logCategory.${category}`),
);

function parseInteger(text: string, min: number, max: number): number | null {
  const digits = text.normalize("NFKC").replace(THOUSANDS_SPACE_PATTERN, "");
  const value = INTEGER_PATTERN.test(digits) ? parseDecimal(digits) : NaN;
  return value >= min && value <= max ? value : null;
}

function parseAccuracyM(text: string): number | null {
  const accuracyM = parseDecimal(text.replace(/^±|m$/g, ""));
  return accuracyM >= 0 && accuracyM < Infinity ? accuracyM : null;
}

function parseSpeciesText(text: string): string | null {
  return text.length <= MAX_SPECIES_NAME_LENGTH ? text : null;
}

/** Takes a field, and reports a value that does not fit it. */
function takeValue<Value>({ fields, report }: RecordContext, field: FieldName, parse: (text: string) => Value | null) {
  const value = fields.take(field, parse);
  if (value === null && fields.peek(field) !== "") report("valueInNotes", fields.peek(field));
  return value;
}

function takeCategory({ fields, report }: RecordContext): LogCategory {
  const category = fields.take("category", parseCategory);
  if (category) return category;
  const speciesNames = [fields.peek("speciesName"), fields.peek("speciesCommonName")];
  if (speciesNames.every((name) => MISSING_VALUE_PATTERN.test(name))) return "waypoint";
  const taxonGroups = fields.listOpenValues("taxonGroup");
  if (taxonGroups.includes("Plantae")) return "vegetation";
  if (taxonGroups.includes("Insecta")) return "insect";
  report("categoryAssumed");
  return "wildlife";
}

type CategoryFields = Pick<Log, "speciesName" | "speciesCommonName" | "speciesTsn" | "count" | "severity">;

/** A value that the category has no field for stays in the notes, where the user can see it. */
function takeCategoryFields(record: RecordContext, category: LogCategory): CategoryFields {
  const { fields } = LOG_CATEGORY_STYLES[category];
  const hasSpecies = fields.includes("species");
  return {
    speciesName: hasSpecies ? takeValue(record, "speciesName", parseSpeciesText) : null,
    speciesCommonName: hasSpecies ? takeValue(record, "speciesCommonName", parseSpeciesText) : null,
    speciesTsn: hasSpecies ? takeValue(record, "speciesTsn", parseSpeciesText) : null,
    count: fields.includes("count") ? takeValue(record, "count", (text) => parseInteger(text, 0, MAX_COUNT)) : null,
    severity: fields.includes("severity")
      ? takeValue(record, "severity", (text) => parseInteger(text, 1, MAX_SEVERITY))
      : null,
  };
}

export function planLog(record: RecordContext, { lat, lon, altitudeM }: SourcePoint): PlannedLog {
  // KML writes 0 for a point on the ground.
  if (altitudeM) record.fields.add("altitude", String(altitudeM));
  const category = takeCategory(record);
  const categoryFields = takeCategoryFields(record, category);
  const accuracyM = takeValue(record, "accuracyM", parseAccuracyM);
  const { instant: observedAt, utcOffsetMin } = takeRecordTime(record);
  const updatedAt = takeInstant(record, "updatedAt") ?? record.document.importedAt;
  const media = takeMedia(record);
  const speciesTitle = categoryFields.speciesCommonName ?? categoryFields.speciesName;
  const { title, notes } = takeTitleAndNotes(
    record,
    speciesTitle ?? getDefaultTitle(record, getCategoryLabel(category)),
  );
  return { category, title, notes, lat, lon, accuracyM, observedAt, utcOffsetMin, updatedAt, media, ...categoryFields };
}
