import type { Position } from "@/data/geo";
import { UserFacingError } from "@/data/user-facing-error";
import { parseAngle } from "@/utils/coordinates/angle";
import { parsePosition } from "@/utils/coordinates/parse-position";

import { parseDecimal } from "../import/parse-decimal";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import { createSourcePoint, type SourceGeometry } from "../import/source-feature";
import { readWkt } from "../wkt/wkt-reader";
import type { CsvHeader } from "./csv-header-reader";

const MAX_POSITION_TEXT_LENGTH = 100;
/** The sum or mean of the position columns can pass as a position. */
const SUMMARY_LABEL_PATTERN = /^(?:(?:grand |sub)?totals?|sum|average|mean):?$/i;

/** Reads the notations that the position form accepts, such as degrees, minutes and seconds. */
function readTypedPosition(text: string, parse: () => Position): SourceGeometry {
  try {
    if (text.length <= MAX_POSITION_TEXT_LENGTH) {
      const { lat, lon } = parse();
      return { type: "point", point: createSourcePoint(lon, lat) };
    }
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
  }
  return { type: "unreadable", reason: "invalidPosition", detail: text };
}

function readPoint(latText: string, lonText: string): SourceGeometry {
  const point = createSourcePoint(parseDecimal(lonText), parseDecimal(latText));
  if (!Number.isNaN(point.lat + point.lon)) return { type: "point", point };
  return readTypedPosition(`${latText}, ${lonText}`, () => ({
    lat: parseAngle(latText, "lat"),
    lon: parseAngle(lonText, "lon"),
  }));
}

export async function readRowGeometries(
  cells: readonly string[],
  header: CsvHeader,
  checkpoint: ProgressCheckpoint,
): Promise<SourceGeometry[]> {
  // An unquoted delimiter in a value has moved every later cell into the wrong column.
  const extraCell = cells.slice(header.columnNames.length).find((cell) => cell !== "");
  if (extraCell !== undefined) return [{ type: "unreadable", reason: "extraCells", detail: extraCell }];
  if (SUMMARY_LABEL_PATTERN.test(cells[0] ?? "")) return [{ type: "unreadable", reason: "summaryRow", detail: "" }];
  const latText = cells[header.latIndex] ?? "";
  const lonText = cells[header.lonIndex] ?? "";
  const pairText = cells[header.pairIndex] ?? "";
  const wkt = cells[header.wktIndex] ?? "";
  const hasPosition = latText !== "" || lonText !== "";
  // Beside a shape the position columns are its centre. Beside a point, they are the ones that people edit.
  if (wkt !== "" && !(hasPosition && /^point/i.test(wkt))) return readWkt(wkt, checkpoint);
  if (hasPosition) return [readPoint(latText, lonText)];
  return pairText === "" ? [] : [readTypedPosition(pairText, () => parsePosition(pairText))];
}
