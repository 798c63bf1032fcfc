import type { Position } from "@/data/geo";
import { buildTrail, buildZone } from "@test/builders";
import { exportFirstFeature } from "@test/export-actions";

function exportTrail(paths: Position[][]) {
  return exportFirstFeature({ trails: [buildTrail({}, paths)] });
}

it("closes a clockwise zone of 4 vertices into a counterclockwise ring of 5 positions", async () => {
  const feature = await exportFirstFeature({
    zones: [
      buildZone({
        coordinates: [
          [0, 0],
          [0, 1],
          [1, 1],
          [1, 0],
        ],
      }),
    ],
  });

  expect(feature?.geometry).toEqual({
    type: "Polygon",
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 1],
        [0, 0],
      ],
    ],
  });
});

it("writes a corridor line as a LineString", async () => {
  const feature = await exportFirstFeature({
    zones: [
      buildZone({
        kind: "corridor",
        geometryType: "line",
        coordinates: [
          [0, 0],
          [1, 2],
        ],
      }),
    ],
  });

  expect(feature?.geometry).toEqual({
    type: "LineString",
    coordinates: [
      [0, 0],
      [1, 2],
    ],
  });
});

it("cuts a zone at the antimeridian", async () => {
  const feature = await exportFirstFeature({
    zones: [
      buildZone({
        coordinates: [
          [179, 0],
          [-179, 0],
          [-179, 1],
          [179, 1],
        ],
      }),
    ],
  });

  expect(feature?.geometry).toEqual({
    type: "MultiPolygon",
    coordinates: [
      [
        [
          [180, 1],
          [179, 1],
          [179, 0],
          [180, 0],
          [180, 1],
        ],
      ],
      [
        [
          [-180, 0],
          [-179, 0],
          [-179, 1],
          [-180, 1],
          [-180, 0],
        ],
      ],
    ],
  });
});

it("writes one line per segment of a paused trail", async () => {
  const feature = await exportTrail([
    [
      { lat: 1, lon: 2 },
      { lat: 3, lon: 4 },
    ],
    [],
    [
      { lat: 5, lon: 6 },
      { lat: 7, lon: 8 },
    ],
  ]);

  expect(feature?.geometry).toEqual({
    type: "MultiLineString",
    coordinates: [
      [
        [2, 1],
        [4, 3],
      ],
      [
        [6, 5],
        [8, 7],
      ],
    ],
  });
});

it("repeats the position of a segment with one point", async () => {
  const feature = await exportTrail([[{ lat: 1, lon: 2 }]]);

  expect(feature?.geometry).toEqual({
    type: "MultiLineString",
    coordinates: [
      [
        [2, 1],
        [2, 1],
      ],
    ],
  });
});

it("gives a trail without points a null geometry", async () => {
  expect((await exportTrail([[]]))?.geometry).toBeNull();
});

it("cuts a trail at the antimeridian and keeps its point values aligned", async () => {
  const feature = await exportTrail([
    [
      { lat: 0, lon: 179 },
      { lat: 2, lon: -179 },
    ],
  ]);

  expect(feature).toMatchObject({
    geometry: {
      coordinates: [
        [
          [179, 0],
          [180, 1],
        ],
        [
          [-180, 1],
          [-179, 2],
        ],
      ],
    },
    properties: {
      coordinateProperties: {
        altitudesM: [
          [550, null],
          [null, 550],
        ],
      },
    },
  });
});

it("finds an antimeridian crossing that falls between two pages of points", async () => {
  const path = [...Array<Position>(2000).fill({ lat: 0, lon: -179 }), { lat: 2, lon: 179 }];

  const feature = await exportTrail([path]);

  expect(feature?.geometry).toEqual({
    type: "MultiLineString",
    coordinates: [
      [...Array<number[]>(2000).fill([-179, 0]), [-180, 1]],
      [
        [180, 1],
        [179, 2],
      ],
    ],
  });
});

it("keeps every point of a trail that spans several pages, in order", async () => {
  const path = Array.from({ length: 4500 }, (_, index) => ({ lat: index / 1000, lon: 14 }));

  const feature = await exportTrail([path]);

  expect(feature?.geometry).toEqual({ type: "MultiLineString", coordinates: [path.map(({ lat, lon }) => [lon, lat])] });
});
