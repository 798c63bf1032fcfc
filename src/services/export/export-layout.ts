import type { ExportFormat } from "@/data/export-format";
import { BACKUP_WRITERS } from "@/formats/backup/backup-writer";
import { writeLogsCsv, writeZonesCsv } from "@/formats/csv/csv-writer";
import type { TextWriter } from "@/formats/export/sinks";
import { writeGeoJson } from "@/formats/geojson/geojson-writer";
import { writeGpx } from "@/formats/gpx/gpx-writer";
import { writeKml } from "@/formats/kml/kml-writer";

import type { ExportSnapshot } from "./capture-snapshot";

export const MIME_TYPES: Record<ExportFormat, string> = {
  zip: "application/zip",
  geojson: "application/geo+json",
  kml: "application/vnd.google-earth.kml+xml",
  gpx: "application/gpx+xml",
  csv: "text/csv",
};

const CSV_WRITERS = { "logs.csv": writeLogsCsv, "zones.csv": writeZonesCsv };

const PACKAGE_WRITERS = {
  "expedition.geojson": writeGeoJson,
  ...CSV_WRITERS,
  "trails.gpx": writeGpx,
  "expedition.kml": writeKml,
};

/** One text file, or an archive with a writer per entry name. `nameSuffixes` say what a CSV export holds. */
export type ExportLayout = { nameSuffixes: string[] } & (
  | { extension: Exclude<ExportFormat, "zip">; writer: TextWriter }
  | { extension: "zip"; entryWriters: Record<string, TextWriter> }
);

function getCsvLayout({ logCount, zoneCount }: ExportSnapshot): ExportLayout {
  if (zoneCount === 0) return { nameSuffixes: ["logs"], extension: "csv", writer: writeLogsCsv };
  if (logCount === 0) return { nameSuffixes: ["zones"], extension: "csv", writer: writeZonesCsv };
  // The share sheet takes one file.
  return { nameSuffixes: ["csv"], extension: "zip", entryWriters: CSV_WRITERS };
}

export function getExportLayout(snapshot: ExportSnapshot, format: ExportFormat, isBackup: boolean): ExportLayout {
  if (format === "csv") return getCsvLayout(snapshot);
  if (format === "zip") {
    return {
      nameSuffixes: [],
      extension: format,
      entryWriters: { ...PACKAGE_WRITERS, ...(isBackup && BACKUP_WRITERS) },
    };
  }
  const writer = { geojson: writeGeoJson, kml: writeKml, gpx: writeGpx }[format];
  return { nameSuffixes: [], extension: format, writer };
}
