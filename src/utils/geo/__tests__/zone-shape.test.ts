import fc from "fast-check";

import type { ZoneShape } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import { offsetPosition, ORIGIN } from "@test/builders";

import { toCoordinate, unwrapLongitude } from "../distance";
import { describeShapeProblem, findShapeProblem, measureShape, removeRepeatedVertices } from "../zone-shape";

/** Reads vertices written as in WKT: `"lon lat, lon lat"`. */
function parseCoordinates(text: string): Coordinate[] {
  return text.split(", ").map((vertex) => [Number(vertex.split(" ")[0]), Number(vertex.split(" ")[1])]);
}

function createPolygon(coordinates: Coordinate[]): ZoneShape {
  return { geometryType: "polygon", coordinates };
}

const parsePolygon = (text: string) => createPolygon(parseCoordinates(text));
const parseLine = (text: string): ZoneShape => ({ geometryType: "line", coordinates: parseCoordinates(text) });

/** Vertices at equal angles around `centre`. Whatever the radii, such a ring does not cross itself. */
function createStar(radiiDeg: number[], [centreLon, centreLat]: Coordinate = [14, 46]): Coordinate[] {
  return radiiDeg.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radiiDeg.length;
    return [unwrapLongitude(centreLon + radius * Math.cos(angle), 0), centreLat + radius * Math.sin(angle)];
  });
}

const createCircle = (vertexCount: number) => createStar(Array<number>(vertexCount).fill(0.01));

const radiiArbitrary = fc.array(fc.double({ min: 0.001, max: 0.05, noNaN: true }), { minLength: 3, maxLength: 40 });
const centreArbitrary = fc.tuple(
  fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constant(180)),
  fc.integer({ min: -85, max: 85 }),
);

describe("findShapeProblem", () => {
  it.each([
    ["a triangle", "0 0, 1 0, 0 1"],
    ["a concave polygon", "0 0, 4 0, 4 4, 2 1, 0 4"],
    ["a vertex in the middle of a straight side", "0 0, 1 0, 2 0, 2 2"],
    ["two separate sides on one line", "0 0, 1 0, 1 1, 2 1, 2 0, 3 0, 3 2, 0 2"],
    ["a vertex that was added twice", "0 0, 1 0, 1 0, 0 1"],
    ["a ring that repeats its first vertex", "0 0, 1 0, 0 1, 0 0"],
    ["a 25 cm quadrat", "14 46, 14.0000032 46, 14.0000032 46.0000022, 14 46.0000022"],
    ["a concave polygon across the antimeridian", "179 0, -179 0, -179 4, -179.5 1, 179 4"],
    ["a square around the South Pole", "0 -89, 90 -89, 180 -89, -90 -89"],
  ])("accepts %s", (_description, vertices) => {
    expect(findShapeProblem(parsePolygon(vertices))).toBeNull();
  });

  it("refuses a polygon with no vertices", () => {
    expect(findShapeProblem(createPolygon([]))).toBe("tooFewPolygonVertices");
  });

  it.each([
    ["2 vertices", "0 0, 1 1"],
    ["vertices A, B, A", "0 0, 1 1, 0 0"],
    ["one vertex three times", "1 1, 1 1, 1 1"],
    ["vertices A, B, A with A at both 180° and -180°", "180 0, 179 1, -180 0"],
  ])("refuses a polygon of %s", (_description, vertices) => {
    expect(findShapeProblem(parsePolygon(vertices))).toBe("tooFewPolygonVertices");
  });

  it.each([
    ["3 collinear vertices", "14 46, 14.001 46, 14.002 46"],
    ["vertices that are collinear up to rounding", "14.1 46.1, 14.1003333 46.1001111, 14.101 46.1003333"],
    ["collinear vertices across the antimeridian", "179.999 1, 180 1.001, -179.999 1.002"],
    ["vertices A, B, A, B", "0 0, 1 1, 0 0, 1 1"],
  ])("refuses %s", (_description, vertices) => {
    expect(findShapeProblem(parsePolygon(vertices))).toBe("collinearVertices");
  });

  it.each([
    ["two crossing sides", "0 0, 1 1, 1 0, 0 1"],
    ["a closing side that crosses another", "0 0, 1 0, 0 1, 1 1"],
    ["sides that cross at a shared vertex", "0 0, 1 1, 2 2, 2 0, 1 1, 0 2"],
    ["a vertex on another side", "0 0, 4 0, 4 4, 2 0, 0 4"],
    ["a side that runs back along the previous one", "0 0, 4 0, 2 0, 2 4"],
    ["crossing sides across the antimeridian", "179 0, -179 1, -179 0, 179 1"],
    ["crossing sides around the North Pole", "0 89, 180 89, 90 89, -90 89"],
  ])("refuses a polygon with %s", (_description, vertices) => {
    expect(findShapeProblem(parsePolygon(vertices))).toBe("selfIntersection");
  });

  it("accepts a line of 2 vertices", () => {
    expect(findShapeProblem(parseLine("0 0, 1 1"))).toBeNull();
  });

  it("accepts a line that crosses itself", () => {
    expect(findShapeProblem(parseLine("0 0, 1 1, 1 0, 0 1"))).toBeNull();
  });

  it("refuses a line without 2 distinct vertices", () => {
    expect(findShapeProblem(parseLine("1 1, 1 1"))).toBe("tooFewLineVertices");
  });

  it("accepts 5,000 vertices", () => {
    expect(findShapeProblem(createPolygon(createCircle(5000)))).toBeNull();
  });

  it("refuses 5,001 vertices", () => {
    expect(findShapeProblem(createPolygon(createCircle(5001)))).toBe("tooManyVertices");
  });

  it("accepts every star-shaped polygon", () => {
    fc.assert(
      fc.property(radiiArbitrary, centreArbitrary, (radii, centre) => {
        expect(findShapeProblem(createPolygon(createStar(radii, centre)))).toBeNull();
      }),
    );
  });

  it("refuses every convex polygon with two neighbouring vertices exchanged", () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 200 }), centreArbitrary, (vertexCount, centre) => {
        const ring = createStar(Array<number>(vertexCount).fill(0.01), centre);
        const crossedRing = [...ring.slice(0, 2).reverse(), ...ring.slice(2)];

        expect(findShapeProblem(createPolygon(crossedRing))).toBe("selfIntersection");
      }),
    );
  });

  it("gives the same result for either direction and any first vertex", () => {
    const gridVertexArbitrary = fc.tuple(fc.nat(4), fc.nat(4));
    fc.assert(
      fc.property(fc.array(gridVertexArbitrary, { maxLength: 7 }), fc.nat(6), (ring, startIndex) => {
        const reorderedRing = [...ring.slice(startIndex), ...ring.slice(0, startIndex)].reverse();

        expect(findShapeProblem(createPolygon(reorderedRing))).toBe(findShapeProblem(createPolygon(ring)));
      }),
      { numRuns: 2000 },
    );
  });
});

describe("describeShapeProblem", () => {
  it.each([
    ["selfIntersection", "Shape crosses itself"],
    ["tooFewPolygonVertices", "An area needs at least 3 points"],
    ["tooManyVertices", "A zone can have at most 5000 points"],
  ] as const)("describes %s", (problem, expectedMessage) => {
    expect(describeShapeProblem(problem)).toBe(expectedMessage);
  });
});

describe("removeRepeatedVertices", () => {
  it("removes a polygon's consecutive and closing duplicates", () => {
    expect(removeRepeatedVertices(parsePolygon("0 0, 1 0, 1 0, 0 1, 0 0, 0 0"))).toEqual(parsePolygon("0 0, 1 0, 0 1"));
  });

  it("keeps the last vertex of a line that returns to its start", () => {
    expect(removeRepeatedVertices(parseLine("0 0, 1 0, 0 0"))).toEqual(parseLine("0 0, 1 0, 0 0"));
  });
});

describe("measureShape", () => {
  it("measures a 100 m square at 60° N as 1.00 ha", () => {
    const square = parsePolygon("10 60, 10.0017921 60, 10.0017921 60.0008976, 10 60.0008976");

    expect(measureShape(square)).toEqual({ areaHa: expect.closeTo(1, 3), lengthM: null });
  });

  it("measures a line along great circles, without closing it", () => {
    const coordinates = [ORIGIN, offsetPosition(300), offsetPosition(100)].map(toCoordinate);

    expect(measureShape({ geometryType: "line", coordinates })).toEqual({ areaHa: null, lengthM: expect.closeTo(500) });
  });

  it("measures a line across the antimeridian the short way", () => {
    expect(measureShape(parseLine("179.9995 0, -179.9995 0")).lengthM).toBeCloseTo(111.2, 1);
  });

  it("measures a polygon with no vertices as 0 ha", () => {
    expect(measureShape(createPolygon([])).areaHa).toBe(0);
  });

  it("gives the same area in either direction and at any longitude", () => {
    fc.assert(
      fc.property(radiiArbitrary, centreArbitrary, (radii, [lon, lat]) => {
        const expectedAreaHa = Number(measureShape(createPolygon(createStar(radii, [0, lat]))).areaHa);

        const { areaHa } = measureShape(createPolygon(createStar(radii, [lon, lat]).reverse()));

        expect(areaHa).toBeCloseTo(expectedAreaHa, 4);
      }),
    );
  });
});
