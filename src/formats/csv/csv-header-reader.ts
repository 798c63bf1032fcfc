import { parse } from "papaparse";

import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

import { normaliseName } from "../import/normalise-name";
import { createRefusal } from "../import/refusal";
import { listPositionColumns, type PositionColumns } from "./csv-position-columns";

const DELIMITERS = [",", ";", "\t", "|"];
/** The header may follow this many title rows and empty rows. */
const MAX_LEADING_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64 * 1024;

// Each list is in order of preference.
const WKT_PATTERNS = [/^wkt(?:geom|geometry)?$/, /^(?:the)?geom(?:etry)?(?:wkt)?$/, /^footprintwkt$/];
// A bare "coordinates" is left out, since tools disagree on the order of its values.
const PAIR_PATTERNS = [/^lat(?:itude)?(?:lon|lng|long|longitude)$/, /^mgrs$/];
const DATUM_PATTERNS = [/^geodeticdatum$/, /^(?:horizontal|map|gps)datum$/, /^datum$/];
const PROJECTED_PATTERN = /^(?:utm)?(?:easting|northing)|^utm[exny]?$|^(?:rechts|hoch)wert$/;

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
  positionColumns: PositionColumns | null;
  /** True when further columns could hold the position as well, so the choice is a guess. */
  hasOtherPositionColumns: boolean;
  /** Both values in one cell, latitude first; used only in a file without the other position columns. */
  pairIndex: number;
  /** Like the other indexes, -1 when the file has no such column. */
  wktIndex: number;
  datumIndex: number;
}

/** In an archive, such a table is one of several, such as the repeat group of a form. */
export class NoPositionColumnsError extends UserFacingError {
  constructor() {
    super(i18n.t("importing.refusals.noPositionColumns"));
  }
}

function findColumn(names: readonly string[], patterns: readonly RegExp[]): number {
  const indexes = patterns.map((pattern) => names.findIndex((name) => pattern.test(name)));
  return indexes.find((index) => index !== -1) ?? -1;
}

function readHeaderRow(cells: readonly string[], rowIndex: number, delimiter: string): CsvHeader | null {
  const names = cells.map(normaliseName);
  const [positionColumns = null, ...otherColumns] = listPositionColumns(cells);
  const wktIndex = findColumn(names, WKT_PATTERNS);
  const pairIndex = positionColumns || wktIndex !== -1 ? -1 : findColumn(names, PAIR_PATTERNS);
  if (!positionColumns && wktIndex === -1 && pairIndex === -1) return null;
  // Beside an easting and a northing, x and y can be metres within a plot.
  const mayBeLocalGrid =
    names[positionColumns?.lon.degrees ?? -1] === "x" && findColumn(names, [PROJECTED_PATTERN]) !== -1;
  return {
    delimiter,
    rowIndex,
    columnNames: cells.map((cell) => cell.trim()),
    positionColumns,
    hasOtherPositionColumns: otherColumns.length > 0 || mayBeLocalGrid,
    pairIndex,
    wktIndex,
    datumIndex: findColumn(names, DATUM_PATTERNS),
  };
}

/** Finds the first row that names position columns, and with it the delimiter. Counting delimiters would mistake decimal commas. */
export function readCsvHeader(text: string): CsvHeader {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  const rows = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(leadingText, { delimiter, newline: "\n", preview: MAX_LEADING_ROW_COUNT + 1 }).data.map(
      (cells, rowIndex) => ({ cells, rowIndex, delimiter }),
    ),
  );
  rows.sort((first, second) => first.rowIndex - second.rowIndex || second.cells.length - first.cells.length);
  for (const { cells, rowIndex, delimiter } of rows) {
    const header = readHeaderRow(cells, rowIndex, delimiter);
    if (header) return header;
  }

  const projectedRow = rows.find(({ cells }) => cells.some((cell) => PROJECTED_PATTERN.test(normaliseName(cell))));
  throw projectedRow
    ? createRefusal("projectedColumns", { row: projectedRow.rowIndex + 1 })
    : new NoPositionColumnsError();
}
