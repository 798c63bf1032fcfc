import { getRecordMedia, type ExportSource } from "../export/export-source";
import {
  formatField,
  getLogFields,
  getZoneFields,
  LOG_FIELD_NAMES,
  ZONE_FIELD_NAMES,
  type RecordFields,
} from "../export/record-fields";
import type { TextSink } from "../export/sinks";
import { getZoneGeometry } from "../export/zone-geometry";
import { formatWkt } from "../wkt/wkt-writer";
import { addFormulaGuard } from "./formula-guard";

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";

// Spreadsheets can also split at a semicolon or a tab, and trim spaces, unless the cell is quoted.
const QUOTED_TEXT_PATTERN = /[",;\t\r\n]|^\s/;

function escapeCell(text: string): string {
  const cell = addFormulaGuard(text);
  return QUOTED_TEXT_PATTERN.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;
}

/** GDAL and QGIS read a column as geometry only when it is named `WKT`. */
function formatHeader(fieldNames: readonly string[]): string {
  return `${BYTE_ORDER_MARK}${fieldNames.join(",")},WKT\r\n`;
}

function formatRow(fieldNames: readonly string[], fields: RecordFields, wkt: string): string {
  return `${fieldNames.map((name) => formatField(fields[name], escapeCell) ?? "").join(",")},"${wkt}"\r\n`;
}

export async function writeLogsCsv(source: ExportSource, write: TextSink): Promise<void> {
  await write(formatHeader(LOG_FIELD_NAMES));
  await source.forEachLog((log) => {
    const wkt = formatWkt({ type: "Point", coordinates: [log.lon, log.lat] });
    return write(formatRow(LOG_FIELD_NAMES, getLogFields(log, getRecordMedia(source, log.id)), wkt));
  });
}

export async function writeZonesCsv(source: ExportSource, write: TextSink): Promise<void> {
  await write(formatHeader(ZONE_FIELD_NAMES));
  await source.forEachZone((zone) => {
    const wkt = formatWkt(getZoneGeometry(zone));
    return write(formatRow(ZONE_FIELD_NAMES, getZoneFields(zone, getRecordMedia(source, zone.id)), wkt));
  });
}
