import { parseDecimal } from "../import/parse-decimal";
import { parsePointTime } from "../import/parse-time";
import { CHECKPOINT_INTERVAL, mapInSlices, type ProgressCheckpoint } from "../import/progress-checkpoint";
import { createSourcePoint, type SourceGeometry, type SourcePoint } from "../import/source-feature";
import { filterChildren, findChild, getAttribute, getChildText, type XmlElement } from "../xml/xml-element";

// The standard forbids spaces inside a tuple, but Google Earth accepts them.
const TUPLE_PATTERN = /[^\s,]+(?:\s*,\s*[^\s,]+)*/g;

function parseTuple(values: readonly string[]): SourcePoint {
  const [lon = "", lat = "", altitude = ""] = values;
  // Some tools add a fourth value. Without a decimal point, four are decimal commas; more are tuples that run together.
  const isReadable = values.length <= (lon.includes(".") ? 4 : 3);
  return createSourcePoint(isReadable ? parseDecimal(lon) : NaN, parseDecimal(lat), parseDecimal(altitude));
}

async function readCoordinates(element: XmlElement, checkpoint: ProgressCheckpoint): Promise<SourcePoint[]> {
  const points: SourcePoint[] = [];
  for (const match of getChildText(element, "coordinates").matchAll(TUPLE_PATTERN)) {
    points.push(parseTuple(match[0].split(",", 5)));
    if (points.length % CHECKPOINT_INTERVAL === 0) await checkpoint();
  }
  return points;
}

function readTrackPoints(track: XmlElement, checkpoint: ProgressCheckpoint): Promise<SourcePoint[]> {
  const times = filterChildren(track, "when");
  const positions = filterChildren(track, "coord");
  // Times pair with positions by order, so none of them is reliable when their counts differ.
  const hasUnpairedTimes = times.length > 0 && times.length !== positions.length;
  return mapInSlices(positions, checkpoint, ({ text }, index) => {
    const point = parseTuple(text.trim().split(/\s*,\s*|\s+/, 5));
    point.recordedAt = hasUnpairedTimes ? NaN : parsePointTime(times[index]?.text ?? "");
    return point;
  });
}

/** The names of a track's per-point arrays, such as the heart rate. */
function listPointValueNames(track: XmlElement): string[] {
  const schemaData = findChild(findChild(track, "ExtendedData"), "SchemaData");
  return schemaData ? filterChildren(schemaData, "SimpleArrayData").map((array) => getAttribute(array, "name")) : [];
}

async function readRings(polygon: XmlElement, checkpoint: ProgressCheckpoint): Promise<SourcePoint[][]> {
  const outline = findChild(findChild(polygon, "outerBoundaryIs") ?? polygon, "LinearRing");
  if (!outline) return [];
  const holes = filterChildren(polygon, "innerBoundaryIs").flatMap((hole) => filterChildren(hole, "LinearRing"));
  const rings: SourcePoint[][] = [];
  for (const ring of [outline, ...holes]) rings.push(await readCoordinates(ring, checkpoint));
  return rings;
}

/** The geometries among the children of a `Placemark` or `MultiGeometry`. All its tracks form one track. */
export async function readKmlGeometries(parent: XmlElement, checkpoint: ProgressCheckpoint): Promise<SourceGeometry[]> {
  const geometries: SourceGeometry[] = [];
  const segments: SourcePoint[][] = [];
  const unreadValueNames = new Set<string>();
  let firstTimeText = "";

  async function readChildren({ children }: XmlElement): Promise<void> {
    for (const element of children) {
      const { name } = element;
      if (name === "Point") {
        for (const point of await readCoordinates(element, checkpoint)) geometries.push({ type: "point", point });
      } else if (name === "LineString") {
        geometries.push({ type: "line", points: await readCoordinates(element, checkpoint) });
      } else if (name === "LinearRing") {
        geometries.push({ type: "polygon", rings: [await readCoordinates(element, checkpoint)] });
      } else if (name === "Polygon") {
        geometries.push({ type: "polygon", rings: await readRings(element, checkpoint) });
      } else if (name === "Track") {
        segments.push(await readTrackPoints(element, checkpoint));
        firstTimeText ||= getChildText(element, "when");
        for (const valueName of listPointValueNames(element)) unreadValueNames.add(valueName);
      } else if (name === "Model") {
        geometries.push({ type: "unreadable", reason: "unsupportedType", detail: name });
      } else if (name === "MultiGeometry" || name === "MultiTrack" || name === "GeometryCollection") {
        await readChildren(element);
      } else {
        continue;
      }
      await checkpoint();
    }
  }

  await readChildren(parent);
  if (segments.length > 0) {
    geometries.push({ type: "track", segments, firstTimeText, unreadValueNames: [...unreadValueNames] });
  }
  return geometries;
}
