import type { ExportFormat } from "@/data/export-format";
import type { RecordSelection, RecordType } from "@/data/record-selection";
import { getMediaTotals, type MediaTotals } from "@/database/repositories/export-repository";
import type { Database } from "@/database/schema";
import { i18n } from "@/i18n";

const FORMAT_RECORD_TYPES: Record<ExportFormat, readonly RecordType[]> = {
  zip: ["log", "zone", "trail"],
  geojson: ["log", "zone", "trail"],
  kml: ["log", "zone", "trail"],
  gpx: ["log", "trail"],
  csv: ["log", "zone"],
};

function mapSelection(getIds: (recordType: RecordType) => readonly string[]): RecordSelection {
  return { log: getIds("log"), zone: getIds("zone"), trail: getIds("trail") };
}

export function isSelectionEmpty({ log, zone, trail }: RecordSelection): boolean {
  return log.length + zone.length + trail.length === 0;
}

/** The selected IDs that still exist, in the order of `storedIds`. A null `selection` means all of them. */
export function resolveScope(storedIds: RecordSelection, selection: RecordSelection | null): RecordSelection {
  if (selection === null) return storedIds;
  return mapSelection((recordType) => {
    const selectedIds = new Set(selection[recordType]);
    return storedIds[recordType].filter((id) => selectedIds.has(id));
  });
}

/** Leaves out the types of record that `format` cannot hold. */
export function limitScopeToFormat(scope: RecordSelection, format: ExportFormat): RecordSelection {
  return mapSelection((recordType) => (FORMAT_RECORD_TYPES[format].includes(recordType) ? scope[recordType] : []));
}

/** Returns the reason, in the user's words, why `scope` cannot be exported as `format`, or null when it can. */
export function findScopeProblem(scope: RecordSelection, format: ExportFormat): string | null {
  if (isSelectionEmpty(scope)) return i18n.t("exporting.emptySelection");
  if (!isSelectionEmpty(limitScopeToFormat(scope, format))) return null;
  return i18n.t(format === "gpx" ? "exporting.onlyZonesInGpx" : "exporting.onlyTrailsInCsv");
}

/** Says, in the user's words, what `format` leaves out of `scope` or how it packs it. Null when there is nothing to say. */
export function describeFormatLimits({ log, zone, trail }: RecordSelection, format: ExportFormat): string | null {
  const sentences = [
    format === "gpx" && zone.length > 0 && i18n.t("exporting.zonesOmitted", { count: zone.length }),
    format === "csv" && trail.length > 0 && i18n.t("exporting.trailsOmitted", { count: trail.length }),
    format === "csv" && log.length > 0 && zone.length > 0 && i18n.t("exporting.csvArchive"),
  ];
  return sentences.filter(Boolean).join(" ") || null;
}

export async function getScopeMediaTotals(database: Database, scope: RecordSelection): Promise<MediaTotals> {
  const logMedia = await getMediaTotals(database, "log", scope.log);
  const zoneMedia = await getMediaTotals(database, "zone", scope.zone);
  return { fileCount: logMedia.fileCount + zoneMedia.fileCount, byteSize: logMedia.byteSize + zoneMedia.byteSize };
}
