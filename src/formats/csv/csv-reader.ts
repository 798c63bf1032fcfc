import { parse, type ParseResult, type Parser } from "papaparse";

import type { ImportIssue } from "@/data/import-issue";
import { formatByteSize } from "@/utils/format/measurements";

import { assertItemCount, MAX_COLUMN_COUNT, MAX_ROW_LENGTH } from "../import/limits";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";
import type { SourceDocument, SourceFeature, SourceGeometry, SourceProperty } from "../import/source-feature";
import { readCsvHeader, type CsvHeader } from "./csv-header-reader";
import { readRowGeometries } from "./csv-position-reader";
import { removeFormulaGuard } from "./formula-guard";

const CHUNK_LENGTH = 64 * 1024;

/** Parses `text` a chunk at a time, and waits for `onChunk` in between. */
function parseChunks(
  text: string,
  { delimiter, columnNames }: CsvHeader,
  onChunk: (result: ParseResult<string[]>) => Promise<void>,
) {
  return new Promise<void>((resolve, reject) => {
    // Papa Parse accepts `chunk` with a string, but its types declare that option for files only.
    const config = {
      delimiter,
      newline: "\n" as const,
      // GBIF's tables have no quoting, so a quotation mark at the start of a value is text.
      fastMode: delimiter === "\t" && columnNames[0] === "gbifID" ? true : undefined,
      chunkSize: CHUNK_LENGTH,
      chunk: (result: ParseResult<string[]>, parser: Parser) => {
        parser.pause();
        onChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    };
    parse<string[]>(text, config);
  });
}

/** The name of each column, or null for one that holds the position. */
function listPropertyNames({ columnNames, positionColumns, pairIndex, wktIndex }: CsvHeader): (string | null)[] {
  const axes = positionColumns ? [positionColumns.lat, positionColumns.lon] : [];
  const positionIndexes = [
    pairIndex,
    wktIndex,
    ...axes.flatMap(({ degrees, minutes, seconds, hemisphere }) => [degrees, minutes, seconds, hemisphere]),
  ];
  return columnNames.map((name, index) => (positionIndexes.includes(index) ? null : name));
}

/** Builds its properties on demand: a pair for each cell of a wide table would take ten times the memory. */
class CsvFeature implements SourceFeature {
  readonly links = [];

  constructor(
    readonly rowNumber: number,
    readonly geometries: SourceGeometry[],
    private readonly cells: readonly string[],
    private readonly propertyNames: readonly (string | null)[],
  ) {}

  get properties(): SourceProperty[] {
    const properties: SourceProperty[] = [];
    this.cells.forEach((cell, index) => {
      const name = this.propertyNames[index];
      if (cell !== "" && name !== null) properties.push([name ?? "", cell]);
    });
    return properties;
  }
}

function listHeaderIssues({
  rowIndex,
  columnNames,
  positionColumns,
  hasOtherPositionColumns,
}: CsvHeader): ImportIssue[] {
  if (!positionColumns || !hasOtherPositionColumns) return [];
  const detail = `${columnNames[positionColumns.lat.degrees]}, ${columnNames[positionColumns.lon.degrees]}`;
  return [{ reason: "columnsAssumed", item: { name: "", location: { type: "row", number: rowIndex + 1 } }, detail }];
}

export async function readCsv(text: string, checkpoint: ProgressCheckpoint): Promise<SourceDocument> {
  const header = readCsvHeader(text);
  const features: SourceFeature[] = [];
  const propertyNames = listPropertyNames(header);
  let rowCount = 0;
  let chunkCount = 0;
  await parseChunks(text, header, async ({ data: rows, errors, meta }) => {
    // An error after the last complete row comes from a row that the chunk splits.
    const errorRowIndex = errors.find(({ row = Infinity }) => row < rows.length)?.row;
    if (errorRowIndex !== undefined) throw createRefusal("unbalancedQuotes", { row: rowCount + errorRowIndex + 1 });
    for (const row of rows) {
      const rowNumber = ++rowCount;
      if (row.length > MAX_COLUMN_COUNT)
        throw createRefusal("tooManyColumns", { row: rowNumber, max: MAX_COLUMN_COUNT });
      const cells = row.map((cell) => removeFormulaGuard(cell).trim());
      if (rowNumber <= header.rowIndex + 1 || cells.every((cell) => cell === "")) continue;
      const geometries = await readRowGeometries(cells, header, checkpoint);
      features.push(new CsvFeature(rowNumber, geometries, cells, propertyNames));
    }
    assertItemCount(features.length);
    // Papa Parse reads an unfinished row again with every chunk.
    if (++chunkCount * CHUNK_LENGTH - meta.cursor > MAX_ROW_LENGTH) {
      throw createRefusal("rowTooLong", { row: rowCount + 1, max: formatByteSize(MAX_ROW_LENGTH) });
    }
    await checkpoint(meta.cursor / text.length);
  });
  return { name: "", description: "", isUtcByDefault: false, features, issues: listHeaderIssues(header) };
}
