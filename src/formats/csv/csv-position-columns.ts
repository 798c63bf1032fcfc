import { normaliseName } from "../import/normalise-name";

/** Column indexes of one axis. Only `degrees` is always present; the others are -1 when the file lacks them. */
export interface AxisColumns {
  degrees: number;
  minutes: number;
  seconds: number;
  hemisphere: number;
}

export interface PositionColumns {
  lat: AxisColumns;
  lon: AxisColumns;
}

type Axis = keyof PositionColumns;

// The lookahead keeps `Longitude (W)` from passing as the Spanish `Longitud E/W`.
const AXIS_NAMES = {
  lat: "lat|latitude?|latitudine|breitengrad|breedtegraad",
  lon: "lon|lng|long|longitude|longitud(?!e)|longitudine|langengrad|lengtegraad",
};
const HEMISPHERES = { lat: "ns", lon: "ew" };

// "(W)" and "(S)" would change the sign, so they are no accepted suffix.
const SUFFIXES = { lat: "n|ns|north", lon: "e|ew|east" };

function createNamePatterns(unit: string): Record<Axis, RegExp> {
  const createPattern = (axis: Axis) =>
    new RegExp(`^(?:gps|decimal|dec|wgs84|${SUFFIXES[axis]})?(?:${AXIS_NAMES[axis]})${unit}(?:${SUFFIXES[axis]})?$`);
  return { lat: createPattern("lat"), lon: createPattern("lon") };
}

const DECIMAL_UNITS = "dd|dec|decimal|decimaldegrees|wgs84";
const DECIMAL_PATTERNS = createNamePatterns(`(?:${DECIMAL_UNITS})?`);
/** A column of degrees may be only the first part of an angle, so a decimal one is preferred. */
const DEGREE_PATTERNS = createNamePatterns(`(?:${DECIMAL_UNITS}|d|deg|degrees?)?`);
const XY_PATTERNS = { lat: /^(?:point)?y(?:coord|coordinate)?$/, lon: /^(?:point)?x(?:coord|coordinate)?$/ };
/** Also the German words for a plot's width and length. */
const GERMAN_PATTERNS = { lat: /^breite$/, lon: /^lange$/ };

const AXIS_WORD_PATTERNS = { lat: /latitude|(?:^| )lat(?= |$)/, lon: /longitude|(?:^| )(?:lon|lng|long)(?= |$)/ };
const NOT_POSITION_PATTERN =
  /\b(?:min|minutes?|max|sec|seconds?|ref|dir|direction|hem|hemisphere|err|error|sd|acc|rad|radians)\b/;

/** The rest of a name such as `start_latitude` or `location-lat`; null for any other name. */
function getQualifier(columnName: string, axis: Axis): string | null {
  const words = columnName
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z\d]+/g, " ");
  if (!AXIS_WORD_PATTERNS[axis].test(words) || NOT_POSITION_PATTERN.test(words)) return null;
  return normaliseName(words.replace(AXIS_WORD_PATTERNS[axis], "")) || null;
}

/** Pairs by qualifier, so that a transect's start latitude never meets its end longitude. */
function findQualifiedPairs(columnNames: readonly string[]): Record<Axis, number>[] {
  const lonIndexes = new Map(columnNames.map((name, index) => [getQualifier(name, "lon"), index]));
  return columnNames.flatMap((name, lat) => {
    const qualifier = getQualifier(name, "lat");
    const lon = qualifier === null ? undefined : lonIndexes.get(qualifier);
    return lon === undefined ? [] : [{ lat, lon }];
  });
}

function findAxisColumns(names: readonly string[], axis: Axis, degrees: number): AxisColumns {
  const axisName = `(?:${AXIS_NAMES[axis]})`;
  const isNamed = (index: number, source: string) => new RegExp(source).test(names[index] ?? "");
  // `lat_min` before `lat_max` is a minimum.
  const hasMinutes =
    isNamed(degrees + 1, `(?:^|${axisName})min(?:utes?)?$|${axisName}m$`) && !isNamed(degrees + 2, "max$");
  const hasSeconds = hasMinutes && isNamed(degrees + 2, `(?:^|${axisName})s(?:ec|econds?)?$`);
  const hemispherePattern = new RegExp(
    `^(?:(?:gps)?${axisName}|${names[degrees]})(?:ref|dir|direction|hem|hemisphere|${HEMISPHERES[axis]})$|^${HEMISPHERES[axis]}$`,
  );
  return {
    degrees,
    minutes: hasMinutes ? degrees + 1 : -1,
    seconds: hasSeconds ? degrees + 2 : -1,
    hemisphere: names.findIndex((name, index) => index !== degrees && hemispherePattern.test(name)),
  };
}

/** Every pair of columns that could hold the position, in order of preference. */
export function listPositionColumns(columnNames: readonly string[]): PositionColumns[] {
  const names = columnNames.map(normaliseName);
  const findPair = (patterns: Record<Axis, RegExp>) => ({
    lat: names.findIndex((name) => patterns.lat.test(name)),
    lon: names.findIndex((name) => patterns.lon.test(name)),
  });
  const pairs = [
    findPair(DECIMAL_PATTERNS),
    findPair(DEGREE_PATTERNS),
    ...findQualifiedPairs(columnNames),
    findPair(XY_PATTERNS),
    findPair(GERMAN_PATTERNS),
  ].filter(({ lat, lon }) => lat !== -1 && lon !== -1);
  return pairs
    .filter(({ lat }, index) => pairs.findIndex((pair) => pair.lat === lat) === index)
    .map(({ lat, lon }) => ({ lat: findAxisColumns(names, "lat", lat), lon: findAxisColumns(names, "lon", lon) }));
}
