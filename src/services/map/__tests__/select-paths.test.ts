import fc from "fast-check";

import type { Coordinate } from "@/data/geo";
import { toCoordinate } from "@/utils/geo/distance";
import { offsetPosition, ORIGIN } from "@test/builders";

import { indexPaths, type Path } from "../path-index";
import { getDistanceToLine, isInsideRing } from "../planar-geometry";
import { createScreenProjection } from "../screen-projection";
import { selectPaths } from "../select-paths";
import { getViewport } from "../viewport";

const SIZE = { width: 390, height: 780 };
const NO_LIMIT = 1_000_000;

function select(paths: Path[], zoom: number, maxVertexCount = NO_LIMIT, center = ORIGIN): Path[] {
  return selectPaths(indexPaths(paths), getViewport({ center, zoom }, SIZE), maxVertexCount);
}

function toCoordinates(offsets: [northM: number, eastM: number][]): Coordinate[] {
  return offsets.map(([northM, eastM]) => toCoordinate(offsetPosition(northM, eastM)));
}

const stepArbitrary = fc.tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -60, max: 60 }));
const walkArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 400, size: "max" }).map((steps) => {
  let [northM, eastM] = [0, 0];
  return toCoordinates(steps.map(([stepNorthM, stepEastM]) => [(northM += stepNorthM), (eastM += stepEastM)]));
});
const zoomArbitrary = fc.integer({ min: 12, max: 20 });

it("leaves out a path that is outside the viewport", () => {
  expect(
    select(
      [
        {
          coordinates: toCoordinates([
            [9000, 0],
            [9100, 0],
          ]),
        },
      ],
      17,
    ),
  ).toEqual([]);
});

it("keeps an edge that crosses the viewport with both ends outside it", () => {
  const path = {
    coordinates: toCoordinates([
      [-9000, 0],
      [9000, 0],
    ]),
  };

  expect(select([path], 17)).toEqual([path]);
});

it("reduces a straight line to its ends", () => {
  const coordinates = toCoordinates(Array.from({ length: 101 }, (_, index) => [index, 0]));

  expect(select([{ coordinates }], 17)).toEqual([
    {
      coordinates: toCoordinates([
        [0, 0],
        [100, 0],
      ]),
    },
  ]);
});

it("returns a polygon without a closing vertex", () => {
  const square: Path = {
    geometryType: "polygon",
    coordinates: toCoordinates([
      [0, 0],
      [0, 100],
      [100, 100],
      [100, 0],
    ]),
  };

  expect(select([square], 17)).toEqual([square]);
});

it.each([179.999, -179.999])("keeps a line across the antimeridian in a view at longitude %d", (lon) => {
  const path: Path = {
    coordinates: [
      [179.9995, 0],
      [-179.9995, 0],
    ],
  };

  expect(select([path], 17, NO_LIMIT, { lat: 0, lon })).toEqual([path]);
});

it("does not draw a line across the antimeridian at the prime meridian", () => {
  expect(
    select(
      [
        {
          coordinates: [
            [179.9995, 0],
            [-179.9995, 0],
          ],
        },
      ],
      17,
      NO_LIMIT,
      { lat: 0, lon: 0 },
    ),
  ).toEqual([]);
});

it("passes within 1.5 points of every visible vertex", () => {
  fc.assert(
    fc.property(walkArbitrary, zoomArbitrary, (coordinates, zoom) => {
      const { toPoints } = createScreenProjection({ center: ORIGIN, zoom }, SIZE);
      const line = select([{ coordinates }], zoom).flatMap(toPoints);
      fc.pre(line.length > 0);
      return toPoints({ coordinates })
        .filter(({ x, y }) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height)
        .every((point) => getDistanceToLine(point, line) <= 1.5);
    }),
  );
});

it("keeps a polygon's fill inside the view when it culls the rest", () => {
  const pointArbitrary = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
  fc.assert(
    fc.property(walkArbitrary, zoomArbitrary, pointArbitrary, (coordinates, zoom, point) => {
      const { toPoints } = createScreenProjection({ center: ORIGIN, zoom }, SIZE);
      const polygon: Path = { geometryType: "polygon", coordinates };
      fc.pre(getDistanceToLine(point, toPoints(polygon)) > 2);
      return isInsideRing(point, select([polygon], zoom).flatMap(toPoints)) === isInsideRing(point, toPoints(polygon));
    }),
  );
});

it("never exceeds the vertex limit", () => {
  fc.assert(
    fc.property(fc.array(walkArbitrary, { maxLength: 6 }), zoomArbitrary, fc.nat(200), (walks, zoom, limit) => {
      const paths = select(
        walks.map((coordinates) => ({ coordinates })),
        zoom,
        limit,
      );
      return paths.flatMap(({ coordinates }) => coordinates).length <= limit;
    }),
  );
});
