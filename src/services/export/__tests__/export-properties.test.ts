import fc from "fast-check";

import type { Log } from "@/data/entities/log";
import type { ExportFormat } from "@/data/export-format";
import type { Position } from "@/data/geo";
import { BACKUP_ENTRY_NAMES } from "@/formats/backup/backup-format";
import { removeFormulaGuard } from "@/formats/csv/formula-guard";
import { buildLog, buildTrail } from "@test/builders";
import {
  exportSeedData,
  listElements,
  listElementTexts,
  listKmlFields,
  parseCsv,
  parseGeoJson,
  parseXml,
  readBackupPoints,
  readJsonLines,
} from "@test/export-actions";

// Each run seeds a database, so a run holds many values instead.
const RUN_OPTIONS = { numRuns: 8 };

const SYNTAX_FRAGMENTS = [
  '"',
  "'",
  ",",
  ";",
  "\r",
  "\n",
  "\t",
  "\\",
  "<",
  ">",
  "&",
  "]]>",
  "&amp;",
  "=",
  "-",
  "@",
  " ",
  "\v",
  "\u0085",
  "\u2028",
  "\ufeff",
  "\uffff",
  "%s",
  "$&",
];
const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string({ unit: "binary", minLength: 1, maxLength: 1 })),
});

function createDegreesArbitrary(max: number) {
  return fc.oneof(
    fc.constantFrom(0, max, -max),
    fc.double({ min: 1e-30, max, noNaN: true }),
    fc.noBias(fc.integer()).map((value) => ((value + 0.3) / 2 ** 31) * max * 0.999),
  );
}

const positionArbitrary = fc.record(
  { lat: createDegreesArbitrary(90), lon: createDegreesArbitrary(180) },
  { noNullPrototype: true },
);
const pathArbitrary = fc.array(positionArbitrary, { minLength: 100, maxLength: 200 });
const logsArbitrary = fc
  .array(fc.tuple(textArbitrary, positionArbitrary), { minLength: 50, maxLength: 100 })
  .map((rows) =>
    rows.map(([text, position], index) => buildLog({ notes: `${text}.`, ...position, observedAt: index })),
  );

/** The Char production of XML 1.0. */
function keepXmlCharacters(text: string): string {
  return text.replace(/[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu, "");
}

/** Longitudes 180 and -180 are the same meridian. */
function getLargestErrorDeg(positions: readonly Position[], expectedPositions: readonly Position[]): number {
  const errors = expectedPositions.flatMap(({ lat, lon }, index) => {
    const lonErrorDeg = Math.abs(lon - (positions[index]?.lon ?? NaN));
    return [Math.abs(lat - (positions[index]?.lat ?? NaN)), Math.min(lonErrorDeg, 360 - lonErrorDeg)];
  });
  return positions.length === expectedPositions.length ? Math.max(...errors) : Infinity;
}

function readGpxPositions(gpx: string, tagName: string): Position[] {
  return listElements(parseXml(gpx), tagName).map((point) => ({
    lat: Number(point.getAttribute("lat")),
    lon: Number(point.getAttribute("lon")),
  }));
}

function toPosition([lon, lat]: readonly unknown[]): Position {
  return { lat: Number(lat), lon: Number(lon) };
}

function readKmlPositions(kml: string): Position[] {
  return listElementTexts(kml, "coordinates")
    .flatMap((tuples) => String(tuples).split(" "))
    .map((tuple) => toPosition(tuple.split(",")));
}

function readGeoJsonPositions(geoJson: string): Position[] {
  return parseGeoJson(geoJson).features.flatMap(({ geometry }) => {
    if (geometry.type === "Point") return toPosition(geometry.coordinates);
    if (geometry.type !== "MultiLineString") return [];
    // The positions on both sides of a cut at the antimeridian are added ones.
    const lines = geometry.coordinates;
    return lines
      .flatMap((line, index) => line.slice(index > 0 ? 1 : 0, index < lines.length - 1 ? -1 : undefined))
      .map(toPosition);
  });
}

async function exportLogs(logs: Log[], format: ExportFormat): Promise<string> {
  return (await exportSeedData({ logs }, format)).text;
}

it.each<[ExportFormat, (text: string) => unknown[], (notes: string) => string]>([
  ["geojson", (text) => parseGeoJson(text).features.map(({ properties }): unknown => properties?.notes), String],
  ["csv", (text) => parseCsv(text).map(({ notes }) => removeFormulaGuard(String(notes))), String],
  ["gpx", (text) => listElementTexts(text, "desc"), keepXmlCharacters],
  ["kml", (text) => listKmlFields(text).map(({ notes }) => notes), keepXmlCharacters],
])("arbitrary text survives %s and an independent parser", async (format, readNotes, getExpectedNotes) => {
  await fc.assert(
    fc.asyncProperty(logsArbitrary, async (logs) => {
      expect(readNotes(await exportLogs(logs, format))).toEqual(logs.map(({ notes }) => getExpectedNotes(notes)));
    }),
    RUN_OPTIONS,
  );
});

it("no CSV text cell starts with a formula character", async () => {
  await fc.assert(
    fc.asyncProperty(logsArbitrary, async (logs) => {
      expect(parseCsv(await exportLogs(logs, "csv")).filter(({ notes }) => /^[=+\-@\t\r]/.test(String(notes)))).toEqual(
        [],
      );
    }),
    RUN_OPTIONS,
  );
});

it.each<[ExportFormat, (text: string) => Position[]]>([
  ["geojson", readGeoJsonPositions],
  ["csv", (text) => parseCsv(text).map(({ WKT }) => toPosition(String(WKT).slice("POINT (".length, -1).split(" ")))],
  ["gpx", (text) => readGpxPositions(text, "wpt")],
  ["kml", readKmlPositions],
])("arbitrary log coordinates survive %s", async (format, readPositions) => {
  await fc.assert(
    fc.asyncProperty(logsArbitrary, async (logs) => {
      expect(getLargestErrorDeg(readPositions(await exportLogs(logs, format)), logs)).toBeLessThan(1e-20);
    }),
    RUN_OPTIONS,
  );
});

it.each<[ExportFormat, (text: string) => Position[]]>([
  ["geojson", readGeoJsonPositions],
  ["gpx", (text) => readGpxPositions(text, "trkpt")],
  ["kml", readKmlPositions],
])("arbitrary track points survive %s to 7 decimals", async (format, readPositions) => {
  await fc.assert(
    fc.asyncProperty(pathArbitrary, async (path) => {
      const { text } = await exportSeedData({ trails: [buildTrail({}, [path])] }, format);

      expect(getLargestErrorDeg(readPositions(text), path)).toBeLessThan(1e-7);
    }),
    RUN_OPTIONS,
  );
});

it("arbitrary logs and track points survive the backup exactly", async () => {
  await fc.assert(
    fc.asyncProperty(logsArbitrary, pathArbitrary, async (logs, path) => {
      const trail = buildTrail({}, [path]);

      const { bytes } = await exportSeedData({ logs, trails: [trail] }, "zip");

      expect(readJsonLines(bytes, BACKUP_ENTRY_NAMES.log)).toEqual(logs);
      expect(readBackupPoints(bytes)).toEqual(trail.segments[0]?.points);
    }),
    RUN_OPTIONS,
  );
});
