import type { Position } from "@/data/geo";
import { UserFacingError } from "@/data/user-facing-error";
import { parseAngle } from "@/utils/coordinates/angle";
import { parsePosition } from "@/utils/coordinates/parse-position";

import { parseDecimal } from "../import/parse-decimal";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import { createSourcePoint, type SourceGeometry } from "../import/source-feature";
import { readWkt } from "../wkt/wkt-reader";
import type { CsvHeader } from "./csv-header-reader";
import type { AxisColumns } from "./csv-position-columns";

const MAX_POSITION_TEXT_LENGTH = 100;
/** The sum or mean of the position columns can pass as a position. */
const SUMMARY_LABEL_PATTERN = /^(?:(?:grand |sub)?totals?|sum|average|mean):?$/i;
/** Datums whose positions lie tens to hundreds of metres from those of WGS 84. */
const LOCAL_DATUM_PATTERN =
  /NAD.?(?:19)?27|North American.*1927|\bED.?(?:19)?50|OSGB|\bAGD|NZGD.?(?:19)?49|SAD.?(?:19)?(?:56|69)|\bArc.?19|Tokyo|Pulkovo|DHDN|Potsdam|CH1903|EPSG:(?:4267|4230|4277|4301)/i;

/** Joins an angle that is spread over several columns, such as `33`, `54` and `South`. */
function readAngleText(cells: readonly string[], columns: AxisColumns | undefined): string {
  if (!columns) return "";
  const degrees = cells[columns.degrees] ?? "";
  if (degrees === "" || (columns.minutes === -1 && columns.hemisphere === -1)) return degrees;
  const hemisphere = (cells[columns.hemisphere] ?? "").replace(/^(?:north|south|east|west)$/i, (name) =>
    name.charAt(0),
  );
  // The degrees may already state the hemisphere, as a letter or a sign.
  const isRepeated = degrees.endsWith(hemisphere) || (degrees.startsWith("-") && /^[SW]$/i.test(hemisphere));
  const parts = [degrees, cells[columns.minutes], cells[columns.seconds], isRepeated ? "" : hemisphere];
  // An empty minutes cell must not turn the seconds into minutes.
  if (parts[2] && !parts[1]) parts[1] = "0";
  return parts.filter(Boolean).join(" ");
}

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
  const datum = cells[header.datumIndex] ?? "";
  if (LOCAL_DATUM_PATTERN.test(datum)) return [{ type: "unreadable", reason: "otherDatum", detail: datum }];
  const latText = readAngleText(cells, header.positionColumns?.lat);
  const lonText = readAngleText(cells, header.positionColumns?.lon);
  const pairText = cells[header.pairIndex] ?? "";
  const wkt = cells[header.wktIndex] ?? "";
  const hasPosition = latText !== "" || lonText !== "";
  // Beside a shape the position columns are its centre. Beside a point, they are the ones that people edit.
  if (wkt !== "" && !(hasPosition && /^point/i.test(wkt))) return readWkt(wkt, checkpoint);
  if (hasPosition) return [readPoint(latText, lonText)];
  return pairText === "" ? [] : [readTypedPosition(pairText, () => parsePosition(pairText))];
}
