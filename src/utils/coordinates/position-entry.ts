import type { CoordinateFormat } from "@/data/entities/settings";
import type { Position } from "@/data/geo";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

import { formatAngle, isSingleAngle, parseAngle, type Axis } from "./angle";
import { formatPosition, isDegreeFormat } from "./format-position";
import { isMgrsReference, parseMgrs } from "./mgrs-reference";
import { parsePosition } from "./parse-position";
import { isUtmReference, parseUtm } from "./utm-reference";

/** Degree formats are typed into `lat` and `lon`; UTM and MGRS into `reference`. */
export type EntryField = Axis | "reference";

export interface PositionEntry {
  format: CoordinateFormat;
  texts: Record<EntryField, string>;
  /** The position that filled `texts`. An unedited field keeps its full precision instead of the rounded text's. */
  source: Position | null;
}

export interface EntryReading {
  position: Position | null;
  problems: Partial<Record<EntryField, string>>;
}

const DEGREES_PATTERN = /°|^\s*-?\d{1,2}\.\d/;

/** Also takes a position in another format, unless it is bare numbers, which are a reference without its zone. */
function parseReference(text: string, format: "utm" | "mgrs"): Position {
  if (isMgrsReference(text) || isUtmReference(text) || DEGREES_PATTERN.test(text)) return parsePosition(text);
  return format === "utm" ? parseUtm(text) : parseMgrs(text);
}

function tryParse<Value>(text: string, parse: (text: string) => Value): { value?: Value; problem?: string } {
  if (text.trim() === "") return { problem: i18n.t("validation.required") };
  try {
    return { value: parse(text) };
  } catch (error) {
    if (error instanceof UserFacingError) return { problem: error.message };
    throw error;
  }
}

export function createEntry(source: Position | null, format: CoordinateFormat): PositionEntry {
  const texts = { lat: "", lon: "", reference: "" };
  if (source && isDegreeFormat(format)) {
    texts.lat = formatAngle(source.lat, "lat", format);
    texts.lon = formatAngle(source.lon, "lon", format);
  } else if (source) {
    texts.reference = formatPosition(source, format);
  }
  return { format, texts, source };
}

/** A whole position that is pasted into the latitude or the longitude fills both. */
export function editEntry(entry: PositionEntry, field: EntryField, text: string): PositionEntry {
  const previousText = entry.texts[field];
  const isKeystroke = text.slice(0, -1) === previousText || text === previousText.slice(0, -1);
  if (field !== "reference" && !isKeystroke && !isSingleAngle(text)) {
    const { value: pastedPosition } = tryParse(text, parsePosition);
    if (pastedPosition) return createEntry(pastedPosition, entry.format);
  }
  return { ...entry, texts: { ...entry.texts, [field]: text } };
}

export function readEntry({ format, texts, source }: PositionEntry): EntryReading {
  const sourceTexts = createEntry(source, format).texts;

  if (!isDegreeFormat(format)) {
    if (source && texts.reference === sourceTexts.reference) return { position: source, problems: {} };
    const { value = null, problem } = tryParse(texts.reference, (text) => parseReference(text, format));
    return { position: value, problems: { reference: problem } };
  }

  const readAxis = (axis: Axis) =>
    source && texts[axis] === sourceTexts[axis]
      ? { value: source[axis], problem: undefined }
      : tryParse(texts[axis], (text) => parseAngle(text, axis));
  const lat = readAxis("lat");
  const lon = readAxis("lon");
  return {
    position: lat.value === undefined || lon.value === undefined ? null : { lat: lat.value, lon: lon.value },
    problems: { lat: lat.problem, lon: lon.problem },
  };
}
