import { assertItemCount } from "../import/limits";
import { parseDecimal } from "../import/parse-decimal";
import { parsePointTime } from "../import/parse-time";
import { mapInSlices, type ProgressCheckpoint } from "../import/progress-checkpoint";
import { createSourcePoint, type SourceGeometry, type SourcePoint } from "../import/source-feature";
import { isJsonObject, toJsonArray, toJsonObject, toJsonText, type JsonObject } from "./json-values";

/** September 2001. */
const MIN_UNIX_TIME_S = 1e9;

function readNumber(value: unknown): number {
  return typeof value === "number" ? value : parseDecimal(toJsonText(value));
}

function readPosition(value: unknown): SourcePoint {
  const values = toJsonArray(value);
  return createSourcePoint(readNumber(values[0]), readNumber(values[1]), readNumber(values[2]));
}

async function readLines(lines: unknown, checkpoint: ProgressCheckpoint): Promise<SourcePoint[][]> {
  const pointLists: SourcePoint[][] = [];
  for (const line of toJsonArray(lines)) {
    pointLists.push(await mapInSlices(toJsonArray(line), checkpoint, readPosition));
    await checkpoint();
  }
  return pointLists;
}

/** Gaia GPS and others write Unix time as a position's fourth value, where other tools write a measure. */
function getPositionTimeText(position: unknown): string {
  const value = toJsonArray(position)[3];
  return typeof value === "number" && value >= MIN_UNIX_TIME_S ? String(value) : "";
}

/** Lines are a track when they have times: in `coordinateProperties`, in `coordTimes` or in their positions. */
async function readLinesOrTrack(
  lines: unknown,
  properties: JsonObject,
  checkpoint: ProgressCheckpoint,
): Promise<SourceGeometry[]> {
  const { times = properties.coordTimes, altitudesM, accuraciesM } = toJsonObject(properties.coordinateProperties);
  const hasTimeList = Array.isArray(times);
  const firstPosition = toJsonArray(toJsonArray(lines)[0])[0];
  if (!hasTimeList && getPositionTimeText(firstPosition) === "") {
    return (await readLines(lines, checkpoint)).map((points) => ({ type: "line", points }));
  }

  let firstTimeText = "";
  const segments: SourcePoint[][] = [];
  for (const line of toJsonArray(lines)) {
    const [lineTimes, lineAltitudes, lineAccuracies] = [times, altitudesM, accuraciesM].map(toJsonArray).map((values) =>
      // The values of a LineString are not nested.
      Array.isArray(values[0]) ? toJsonArray(values[segments.length]) : values,
    );
    const positions = toJsonArray(line);
    const points = await mapInSlices(positions, checkpoint, (position, index) => {
      const point = readPosition(position);
      const altitudeM = readNumber(lineAltitudes?.[index]);
      const accuracyM = readNumber(lineAccuracies?.[index]);
      if (Number.isFinite(altitudeM)) point.altitudeM = altitudeM;
      if (accuracyM >= 0 && accuracyM < Infinity) point.accuracyM = accuracyM;
      const timeText = hasTimeList ? toJsonText(lineTimes?.[index]) : getPositionTimeText(position);
      firstTimeText ||= timeText;
      // Times pair with positions by order, so none of them is reliable when their counts differ.
      point.recordedAt = hasTimeList && lineTimes?.length !== positions.length ? NaN : parsePointTime(timeText);
      return point;
    });
    segments.push(points);
    await checkpoint();
  }
  return [{ type: "track", segments, firstTimeText }];
}

export async function readGeoJsonGeometries(
  geometry: unknown,
  properties: JsonObject,
  checkpoint: ProgressCheckpoint,
): Promise<SourceGeometry[]> {
  if (!isJsonObject(geometry)) return [];
  const type = toJsonText(geometry.type).toLowerCase();
  const parts = type.startsWith("multi") ? toJsonArray(geometry.coordinates) : [geometry.coordinates];
  assertItemCount(parts.length);
  const geometries: SourceGeometry[] = [];
  switch (type) {
    case "point":
    case "multipoint":
      return mapInSlices(parts, checkpoint, (position) => ({ type: "point", point: readPosition(position) }));
    case "linestring":
    case "multilinestring":
      return readLinesOrTrack(parts, properties, checkpoint);
    case "polygon":
    case "multipolygon":
      for (const rings of parts) geometries.push({ type: "polygon", rings: await readLines(rings, checkpoint) });
      return geometries;
    case "geometrycollection":
      for (const member of toJsonArray(geometry.geometries)) {
        for (const part of await readGeoJsonGeometries(member, properties, checkpoint)) geometries.push(part);
        await checkpoint();
      }
      return geometries;
    default:
      return [{ type: "unreadable", reason: "unsupportedType", detail: toJsonText(geometry.type) }];
  }
}
