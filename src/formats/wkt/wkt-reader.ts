import { parseDecimal } from "../import/parse-decimal";
import { CHECKPOINT_INTERVAL, type ProgressCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";
import { createSourcePoint, type SourceGeometry, type SourcePoint } from "../import/source-feature";

const HEADER_PATTERN = /^(?:SRID=(\d+);\s*)?(MULTI)?(POINT|LINESTRING|POLYGON)\s*(?:ZM|Z|M)?\s*(?:(EMPTY)$|(?=\())/i;
const TOKEN_PATTERN = /[()]|[^(),]+/g;
const WGS84_SRID = "4326";
/** How many levels of parentheses enclose the positions of a single geometry. */
const POSITION_DEPTHS = new Map([
  ["POINT", 1],
  ["LINESTRING", 1],
  ["POLYGON", 2],
]);

function parsePosition(text: string): SourcePoint {
  const [lon = "", lat = "", ...otherValues] = text.split(/\s+/, 5);
  return createSourcePoint(otherValues.length > 2 ? NaN : parseDecimal(lon), parseDecimal(lat));
}

/** The position lists of each part, or null when the parentheses do not fit `positionDepth`. */
async function readParts(body: string, positionDepth: number, partDepth: number, checkpoint: ProgressCheckpoint) {
  const parts: SourcePoint[][][] = [];
  let rings: SourcePoint[][] = [];
  let points: SourcePoint[] = [];
  let depth = 0;
  let tokenCount = 0;
  for (const match of body.matchAll(TOKEN_PATTERN)) {
    const token = match[0].trim();
    if (token === "(") {
      depth += 1;
      if (depth === partDepth) parts.push((rings = []));
      if (depth === positionDepth) rings.push((points = []));
    } else if (token === ")") {
      depth -= 1;
    } else if (token !== "") {
      if (depth !== positionDepth) return null;
      points.push(parsePosition(token));
    }
    if (++tokenCount % CHECKPOINT_INTERVAL === 0) await checkpoint();
  }
  return depth === 0 ? parts : null;
}

/** Reads points, lines, polygons and their MULTI forms. */
export async function readWkt(text: string, checkpoint: ProgressCheckpoint): Promise<SourceGeometry[]> {
  const unreadable: SourceGeometry[] = [{ type: "unreadable", reason: "invalidPosition", detail: text }];
  const [header, srid = WGS84_SRID, multiPrefix, typeName = "", emptyKeyword] = HEADER_PATTERN.exec(text) ?? [];
  if (header === undefined) return unreadable;
  if (srid !== WGS84_SRID) throw createRefusal("otherCoordinateSystem", { name: `EPSG:${srid}` });
  if (emptyKeyword) return [];

  const type = typeName.toUpperCase();
  const body = text.slice(header.length);
  // MULTIPOINT may omit the parentheses around each point.
  const partDepth = multiPrefix && /^\(\s*\(/.test(body) ? 2 : 1;
  const parts = await readParts(body, partDepth + (POSITION_DEPTHS.get(type) ?? 1) - 1, partDepth, checkpoint);
  if (!parts) return unreadable;
  if (type === "POLYGON") return parts.map((rings) => ({ type: "polygon", rings }));
  if (type === "LINESTRING") return parts.map((rings) => ({ type: "line", points: rings.flat() }));
  const points = parts.flat(2);
  return multiPrefix || points.length === 1 ? points.map((point) => ({ type: "point", point })) : unreadable;
}
