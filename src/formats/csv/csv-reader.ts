import { parse, type ParseResult, type Parser } from "papaparse";

import { parseDecimal } from "../import/parse-decimal";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";
import {
  createSourcePoint,
  type SourceDocument,
  type SourceFeature,
  type SourceGeometry,
  type SourceProperty,
} from "../import/source-feature";
import { readWkt } from "../wkt/wkt-reader";
import { readCsvHeader, type CsvHeader } from "./csv-header-reader";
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

function readPoint(latText: string, lonText: string): SourceGeometry {
  const point = createSourcePoint(parseDecimal(lonText), parseDecimal(latText));
  if (!Number.isNaN(point.lat + point.lon)) return { type: "point", point };
  return { type: "unreadable", reason: "invalidPosition", detail: `${latText}, ${lonText}` };
}

async function readGeometries(
  cells: readonly string[],
  header: CsvHeader,
  checkpoint: ProgressCheckpoint,
): Promise<SourceGeometry[]> {
  // An unquoted delimiter in a value has moved every later cell into the wrong column.
  const extraCell = cells.slice(header.columnNames.length).find((cell) => cell !== "");
  if (extraCell !== undefined) return [{ type: "unreadable", reason: "extraCells", detail: extraCell }];
  const latText = cells[header.latIndex] ?? "";
  const lonText = cells[header.lonIndex] ?? "";
  const wkt = cells[header.wktIndex] ?? "";
  const hasPosition = latText !== "" || lonText !== "";
  // Beside a shape the position columns are its centre. Beside a point, they are the ones that people edit.
  if (wkt !== "" && !(hasPosition && /^point/i.test(wkt))) return readWkt(wkt, checkpoint);
  return hasPosition ? [readPoint(latText, lonText)] : [];
}

function readProperties(cells: readonly string[], { columnNames, latIndex, lonIndex, wktIndex }: CsvHeader) {
  const properties: SourceProperty[] = [];
  cells.forEach((cell, index) => {
    const isPosition = index === latIndex || index === lonIndex || index === wktIndex;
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
      const cells = row.map((cell) => removeFormulaGuard(cell).trim());
      if (rowNumber <= header.rowIndex + 1 || cells.every((cell) => cell === "")) continue;
      const geometries = await readGeometries(cells, header, checkpoint);
      features.push({ rowNumber, geometries, properties: readProperties(cells, header), links: [] });
    }
    await checkpoint(meta.cursor / text.length);
  });
  return { name: "", description: "", isUtcByDefault: false, features };
}
