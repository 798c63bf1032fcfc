import { readFileSync } from "node:fs";

import fc from "fast-check";
import { z } from "zod";

import type { Coordinate } from "@/data/geo";
import { findShapeProblem, measureShape } from "@/utils/geo/zone-shape";

import { describeWithFixtures, getFixturePath } from "./support/fixtures";
import { runTool } from "./support/tools";

const MAX_RELATIVE_AREA_ERROR = 0.0001;

/** The reference file writes positions as `[lat, lon]`. */
const coordinateSchema = z.tuple([z.number(), z.number()]).transform(([lat, lon]): Coordinate => [lon, lat]);

const referenceSchema = z.object({
  inverse: z.array(z.object({ from: coordinateSchema, to: coordinateSchema, greatCircleM: z.number() })).nonempty(),
  polygons: z.array(z.object({ vertices: z.array(coordinateSchema), areaM2: z.number() })).nonempty(),
});

function readReference() {
  return referenceSchema.parse(JSON.parse(readFileSync(getFixturePath("geodesic-reference.json"), "utf8")));
}

/** Returns, for each ring, whether GEOS (through GDAL's SQLite dialect) finds its polygon valid. */
function validateWithGeos(rings: Coordinate[][]): boolean[] {
  const features = rings.map((ring) => ({
    type: "Feature",
    properties: {},
    geometry: { type: "Polygon", coordinates: [[...ring, ring[0]]] },
  }));
  const output = runTool(
    "ogr2ogr",
    ["-f", "CSV", "/vsistdout/", "/vsistdin/", "-dialect", "SQLite", "-sql", "SELECT ST_IsValid(geometry) FROM rings"],
    JSON.stringify({ type: "FeatureCollection", name: "rings", features }),
  );
  const rows = output.trim().split("\n").slice(1);
  return rows.map((row) => row.includes("1"));
}

describeWithFixtures("GeographicLib's reference values", () => {
  it("match every area within 0.01%", () => {
    const relativeErrors = readReference().polygons.map(({ vertices, areaM2 }) => {
      const { areaHa } = measureShape({ geometryType: "polygon", coordinates: vertices });
      return Math.abs((Number(areaHa) * 10_000) / Math.abs(areaM2) - 1);
    });

    expect(Math.max(...relativeErrors)).toBeLessThan(MAX_RELATIVE_AREA_ERROR);
  });

  it("match every great-circle length within 1 cm", () => {
    const errorsM = readReference().inverse.map(({ from, to, greatCircleM }) =>
      Math.abs(Number(measureShape({ geometryType: "line", coordinates: [from, to] }).lengthM) - greatCircleM),
    );

    expect(Math.max(...errorsM)).toBeLessThan(0.01);
  });

  it("are all valid zone shapes, those around a pole included", () => {
    const refusedPolygons = readReference().polygons.filter(({ vertices }) =>
      findShapeProblem({ geometryType: "polygon", coordinates: vertices }),
    );

    expect(refusedPolygons).toEqual([]);
  });
});

it("accepts the same polygons as GEOS, on a grid where sides often touch or overlap", () => {
  const ringArbitrary = fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { minLength: 3, maxLength: 8 });
  const rings = fc.sample(ringArbitrary, 2000);

  const results = rings.map((coordinates) => findShapeProblem({ geometryType: "polygon", coordinates }) === null);

  expect(results).toEqual(validateWithGeos(rings));
});
