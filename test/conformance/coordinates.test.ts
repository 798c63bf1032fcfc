import { formatPosition } from "@/utils/coordinates/format-position";
import { parsePosition } from "@/utils/coordinates/parse-position";
import type { Position } from "@/data/geo";
import { getDistanceM } from "@/utils/geo/distance";

import { runTool } from "./support/tools";

const STEP_COUNT = 40;

/** A lattice that reaches to within metres of the region's limits, where the series of a projection is weakest. */
function listPositions(south: number, north: number, west: number, east: number): Position[] {
  const listSteps = (min: number, max: number) =>
    Array.from({ length: STEP_COUNT }, (_, index) => min + 1e-4 + ((max - min - 3e-4) * index) / (STEP_COUNT - 1));
  return listSteps(south, north).flatMap((lat) => listSteps(west, east).map((lon) => ({ lat, lon })));
}

function runGeoConvert(options: string[], lines: string[]): string[] {
  return runTool("GeoConvert", options, `${lines.join("\n")}\n`)
    .trim()
    .split("\n");
}

function parseDegreeLine(line: string): Position {
  const [lat = NaN, lon = NaN] = line.split(" ").map(Number);
  return { lat, lon };
}

function getMaxDistanceM(positions: Position[], expectedPositions: Position[]): number {
  return Math.max(
    ...expectedPositions.map((expected, index) => getDistanceM(positions[index] ?? { lat: NaN, lon: NaN }, expected)),
  );
}

/** GeoConvert takes a hemisphere where Fieldfare writes a latitude band. */
function replaceBandWithHemisphere(reference: string): string {
  return reference.replace(/[A-Z]/, (band) => (band >= "N" ? "n" : "s"));
}

describe.each([
  ["the northern hemisphere", listPositions(0, 84, -180, 180)],
  ["the southern hemisphere", listPositions(-80, 0, -180, 180)],
  ["Norway's wide zone", listPositions(56, 64, 0, 12)],
  ["the Svalbard zones", listPositions(72, 84, 0, 42)],
])("in %s", (_region, positions) => {
  const degreeLines = positions.map(({ lat, lon }) => `${lat.toFixed(10)} ${lon.toFixed(10)}`);
  const convertToDegrees = (references: string[]) => runGeoConvert(["-g", "-p", "4"], references).map(parseDegreeLine);
  const listUtmReferences = () => positions.map((position) => formatPosition(position, "utm"));
  const listMgrsReferences = () => positions.map((position) => formatPosition(position, "mgrs").replaceAll(" ", ""));

  it("chooses the same UTM zone as GeoConvert", () => {
    const zones = listUtmReferences().map((reference) => parseInt(reference, 10));

    expect(zones).toEqual(runGeoConvert(["-u"], degreeLines).map((line) => parseInt(line, 10)));
  });

  it("writes UTM that GeoConvert reads to within 1 m", () => {
    const readPositions = convertToDegrees(listUtmReferences().map(replaceBandWithHemisphere));

    expect(getMaxDistanceM(readPositions, positions)).toBeLessThan(1);
  });

  it("reads UTM to within 1 cm of GeoConvert", () => {
    const references = listUtmReferences();
    const expectedPositions = convertToDegrees(references.map(replaceBandWithHemisphere));

    expect(getMaxDistanceM(references.map(parsePosition), expectedPositions)).toBeLessThan(0.01);
  });

  it("chooses the same MGRS square as GeoConvert", () => {
    const squares = listMgrsReferences().map((reference) => reference.slice(0, -10).padStart(5, "0"));

    expect(squares).toEqual(runGeoConvert(["-m", "-p", "-5"], degreeLines));
  });

  it("writes MGRS that GeoConvert reads to within 1 m", () => {
    expect(getMaxDistanceM(convertToDegrees(listMgrsReferences()), positions)).toBeLessThan(1);
  });

  it("reads GeoConvert's MGRS to within 1 m", () => {
    expect(getMaxDistanceM(runGeoConvert(["-m"], degreeLines).map(parsePosition), positions)).toBeLessThan(1);
  });
});
