import { parse } from "papaparse";

import { normaliseName } from "../import/normalise-name";
import { createRefusal } from "../import/refusal";

const DELIMITERS = [",", ";", "\t", "|"];
/** The header may follow this many title rows and empty rows. */
const MAX_LEADING_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64 * 1024;

// Each list is in order of preference. A suffix such as "(W)", which would change the sign, matches none.
const UNIT_SUFFIX = "(?:dd|deg|degrees|dec|decimal|decimaldegrees|wgs84)?";
const LAT_PATTERNS = [
  new RegExp(`^(?:gps|decimal|dec)?(?:lat|latitude?|latitudine|breite|breitengrad)${UNIT_SUFFIX}n?$`),
  /latitude$/,
  /^(?:point)?y(?:coord|coordinate)?$/,
];
const LON_PATTERNS = [
  new RegExp(`^(?:gps|decimal|dec)?(?:lon|lng|long|longitude?|longitudine|lange|langengrad)${UNIT_SUFFIX}e?$`),
  /longitude$/,
  /^(?:point)?x(?:coord|coordinate)?$/,
];
const WKT_PATTERNS = [/^wkt(?:geom|geometry)?$/, /^(?:the)?geom(?:etry)?(?:wkt)?$/, /^footprintwkt$/];
// A bare "coordinates" is left out, since tools disagree on the order of its values.
const PAIR_PATTERNS = [/^lat(?:itude)?(?:lon|lng|long|longitude)$/, /^mgrs$/];
const PROJECTED_PATTERN = /^(?:utm)?(?:easting|northing)|^utm[exny]?$|^(?:rechts|hoch)wert$/;

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
  /** Column indexes; -1 when the file has no such column. It has both `latIndex` and `lonIndex`, or neither. */
  latIndex: number;
  lonIndex: number;
  /** Both values in one cell, latitude first; used only in a file without the other position columns. */
  pairIndex: number;
  wktIndex: number;
}

function findColumn(names: readonly string[], patterns: readonly RegExp[]): number {
  const indexes = patterns.map((pattern) => names.findIndex((name) => pattern.test(name)));
  return indexes.find((index) => index !== -1) ?? -1;
}

function readHeaderRow(cells: readonly string[], rowIndex: number, delimiter: string): CsvHeader | null {
  const names = cells.map(normaliseName);
  const [latIndex, lonIndex] = [findColumn(names, LAT_PATTERNS), findColumn(names, LON_PATTERNS)];
  const wktIndex = findColumn(names, WKT_PATTERNS);
  const header = {
    delimiter,
    rowIndex,
    columnNames: cells.map((cell) => cell.trim()),
    latIndex: -1,
    lonIndex: -1,
    pairIndex: -1,
    wktIndex,
  };
  if (latIndex !== -1 && lonIndex !== -1) return { ...header, latIndex, lonIndex };
  if (wktIndex !== -1) return header;
  const pairIndex = findColumn(names, PAIR_PATTERNS);
  return pairIndex === -1 ? null : { ...header, pairIndex };
}

/** Finds the first row that names position columns, and with it the delimiter. Counting delimiters would mistake decimal commas. */
export function readCsvHeader(text: string): CsvHeader {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const rows = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(leadingText, { delimiter, newline: "\n", preview: MAX_LEADING_ROW_COUNT + 1 }).data.map(
      (cells, rowIndex) => ({ cells, rowIndex, delimiter }),
    ),
  );
  const [header] = rows
    .map(({ cells, rowIndex, delimiter }) => readHeaderRow(cells, rowIndex, delimiter))
    .filter((candidate) => candidate !== null)
    .sort((first, second) => first.rowIndex - second.rowIndex || second.columnNames.length - first.columnNames.length);
  if (header) return header;

  const projectedRow = rows.find(({ cells }) => cells.some((cell) => PROJECTED_PATTERN.test(normaliseName(cell))));
  throw projectedRow
    ? createRefusal("projectedColumns", { row: projectedRow.rowIndex + 1 })
    : createRefusal("noPositionColumns");
}
