import fc from "fast-check";

import type { Coordinate } from "@/data/geo";

import { cutLineAtAntimeridian, cutPolygonAtAntimeridian, toCounterclockwiseRing } from "../antimeridian";
import { unwrapLongitude } from "../distance";

/** Square degrees; positive for a counterclockwise ring. */
function getSignedArea(ring: readonly Coordinate[]): number {
  return ring.slice(1).reduce((sum, [lon, lat], index) => {
    const [previousLon, previousLat] = ring[index] ?? [lon, lat];
    return sum - ((lon - previousLon) * (lat + previousLat)) / 2;
  }, 0);
}

it("cuts a line at each crossing, in both directions", () => {
  expect(
    cutLineAtAntimeridian([
      [179, 0],
      [-179, 2],
      [179, 4],
    ]),
  ).toEqual([
    [
      [179, 0],
      [180, 1],
    ],
    [
      [-180, 1],
      [-179, 2],
      [-180, 3],
    ],
    [
      [180, 3],
      [179, 4],
    ],
  ]);
});

it("winds a ring across the antimeridian by its shorter way", () => {
  expect(
    toCounterclockwiseRing([
      [179, 0],
      [-179, 0],
      [-179, 1],
    ]),
  ).toEqual([
    [179, 0],
    [-179, 0],
    [-179, 1],
    [179, 0],
  ]);
});

it("leaves a polygon that only touches the antimeridian in one piece", () => {
  expect(
    cutPolygonAtAntimeridian([
      [180, 0],
      [-179, 0],
      [-179, 1],
    ]),
  ).toEqual([
    [
      [-180, 0],
      [-179, 0],
      [-179, 1],
      [-180, 0],
    ],
  ]);
});

it("gives each prong of a concave polygon its own ring", () => {
  const prongs: Coordinate[] = [
    [178, 0],
    [-179, 0],
    [-179, 1],
    [179, 1],
    [179, 2],
    [-179, 2],
    [-179, 3],
    [178, 3],
  ];

  expect(cutPolygonAtAntimeridian(prongs).map(getSignedArea)).toEqual([5, 1, 1]);
});

it("separates two rings that meet in one vertex on the antimeridian", () => {
  const notchedSquare: Coordinate[] = [
    [179, 0],
    [-179, 0],
    [-179, 2],
    [179, 2],
    [180, 1],
  ];

  expect(cutPolygonAtAntimeridian(notchedSquare).map(getSignedArea)).toEqual([0.5, 0.5, 2]);
});

it("closes a polygon around a pole through that pole", () => {
  const rings = cutPolygonAtAntimeridian([
    [0, -89],
    [120, -89],
    [-120, -89],
  ]);

  expect(rings.map(getSignedArea)).toEqual([180, 180]);
});

it("keeps the area of any star-shaped polygon, in closed counterclockwise rings within ±180", () => {
  const radiiArbitrary = fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 3, maxLength: 24 });
  fc.assert(
    fc.property(
      radiiArbitrary,
      fc.integer({ min: 172, max: 188 }),
      fc.constantFrom(1, -1),
      (radii, centreLon, direction) => {
        const vertices = radii.map((radius, index): Coordinate => {
          const angleRad = (direction * 2 * Math.PI * index) / radii.length;
          return [centreLon + radius * Math.cos(angleRad), radius * Math.sin(angleRad)];
        });

        const rings = cutPolygonAtAntimeridian(vertices.map(([lon, lat]) => [unwrapLongitude(lon, 0), lat]));

        const areas = rings.map(getSignedArea);
        expect(areas.reduce((sum, area) => sum + area)).toBeCloseTo(
          direction * getSignedArea([...vertices, ...vertices.slice(0, 1)]),
        );
        expect(Math.min(...areas)).toBeGreaterThan(-1e-9);
        expect(rings.map((ring) => ring.at(-1))).toEqual(rings.map((ring) => ring[0]));
        expect(Math.max(...rings.flat().map(([lon]) => Math.abs(lon)))).toBeLessThanOrEqual(180);
      },
    ),
    { numRuns: 500 },
  );
});
