import { parse, type ParseResult, type Parser } from "papaparse";

import { MAX_COLUMN_COUNT } from "../import/limits";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";
import type { SourceDocument, SourceFeature, SourceProperty } from "../import/source-feature";
import { readCsvHeader, type CsvHeader } from "./csv-header-reader";
import { readRowGeometries } from "./csv-position-reader";
import { removeFormulaGuard } from "./formula-guard";

const CHUNK_LENGTH = 64 * 1024;

/** Parses `text` a chunk at a time, and waits for `onChunk` in between. */
function parseChunks(text: string, delimiter: string, onChunk: (result: ParseResult<string[]>) => Promise<void>) {
  return new Promise<void>((resolve, reject) => {
    // Papa Parse accepts `chunk` with a string, but its types declare that option for files only.
    const config = {
      delimiter,
      newline: "\n" as const,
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

function readProperties(cells: readonly string[], { columnNames, latIndex, lonIndex, pairIndex, wktIndex }: CsvHeader) {
  const properties: SourceProperty[] = [];
  cells.forEach((cell, index) => {
    const isPosition = index === latIndex || index === lonIndex || index === pairIndex || index === wktIndex;
    if (cell !== "" && !isPosition) properties.push([columnNames[index] ?? "", cell]);
  });
  return properties;
}

export async function readCsv(text: string, checkpoint: ProgressCheckpoint): Promise<SourceDocument> {
  const header = readCsvHeader(text);
  const features: SourceFeature[] = [];
  let rowCount = 0;
  await parseChunks(text, header.delimiter, async ({ data: rows, errors, meta }) => {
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
      features.push({ rowNumber, geometries, properties: readProperties(cells, header), links: [] });
    }
    await checkpoint(meta.cursor / text.length);
  });
  return { name: "", description: "", isUtcByDefault: false, features };
}
