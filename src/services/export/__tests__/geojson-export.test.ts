import type { Position } from "@/data/geo";
import { buildExpedition, buildLog, buildTrail, buildZone, EXPEDITION_ID } from "@test/builders";
import { exportSeedData, parseGeoJson } from "@test/export-actions";
import { buildMediaFile, type SeedData } from "@test/seed";

async function exportFeature(data: SeedData) {
  return parseGeoJson((await exportSeedData(data, "geojson")).text).features[0];
}

function exportTrail(paths: Position[][]) {
  return exportFeature({ trails: [buildTrail({}, paths)] });
}

it("writes a log as a Point in [lon, lat] order", async () => {
  const feature = await exportFeature({ logs: [buildLog({ lat: -12.5, lon: 130.25 })] });

  expect(feature?.geometry).toEqual({ type: "Point", coordinates: [130.25, -12.5] });
});

it("holds every log field and the media file names in the properties", async () => {
  const log = buildLog({
    category: "wildlife",
    speciesName: "Lutra lutra",
    speciesCommonName: "Otter",
    speciesTsn: "621912",
    count: 0,
  });
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id });

  const feature = await exportFeature({ logs: [log], mediaFiles: [photo] });

  expect(feature?.properties).toEqual({
    recordType: "log",
    id: log.id,
    expeditionId: EXPEDITION_ID,
    category: "wildlife",
    title: "Gravel bar",
    notes: "",
    lat: 46,
    lon: 14,
    accuracyM: 4,
    observedAt: "2027-01-11T08:00:00.000Z",
    utcOffsetMin: 60,
    localTime: "2027-01-11 09:00:00",
    speciesName: "Lutra lutra",
    speciesCommonName: "Otter",
    speciesTsn: "621912",
    count: 0,
    severity: null,
    updatedAt: "2027-01-11T08:00:00.000Z",
    media: [photo.media.fileUri],
  });
});

it("holds every zone field and the media file names in the properties", async () => {
  const zone = buildZone();
  const memo = buildMediaFile({ ownerType: "zone", ownerId: zone.id, type: "audio" });

  const feature = await exportFeature({ zones: [zone], mediaFiles: [memo] });

  expect(feature?.properties).toEqual({
    recordType: "zone",
    id: zone.id,
    expeditionId: EXPEDITION_ID,
    kind: "wetland",
    name: "Alder fen",
    notes: "",
    colour: "#1F6FB2",
    geometryType: "polygon",
    areaHa: 1,
    lengthM: null,
    createdAt: "2027-01-11T08:00:00.000Z",
    utcOffsetMin: 60,
    updatedAt: "2027-01-11T08:00:00.000Z",
    media: [memo.media.fileUri],
  });
});

it("holds every trail and point field in the properties", async () => {
  const trail = buildTrail({}, [
    [
      { lat: 46, lon: 14 },
      { lat: 46.001, lon: 14 },
    ],
  ]);

  const feature = await exportFeature({ trails: [trail] });

  expect(feature?.properties).toEqual({
    recordType: "trail",
    id: trail.trail.id,
    expeditionId: EXPEDITION_ID,
    name: "Morning transect",
    notes: "",
    state: "stopped",
    startedAt: "2027-01-11T08:00:00.000Z",
    endedAt: "2027-01-11T08:00:05.000Z",
    utcOffsetMin: 60,
    distanceM: expect.closeTo(111.2, 1),
    coordinateProperties: {
      times: [["2027-01-11T08:00:00.000Z", "2027-01-11T08:00:05.000Z"]],
      altitudesM: [[550, 550]],
      accuraciesM: [[5, 5]],
    },
  });
});

it("lists records oldest first", async () => {
  const logs = [buildLog({ title: "Later", observedAt: 2000 }), buildLog({ title: "Earlier", observedAt: 1000 })];

  const { text } = await exportSeedData({ logs }, "geojson");

  expect(parseGeoJson(text).features).toMatchObject([
    { properties: { title: "Earlier" } },
    { properties: { title: "Later" } },
  ]);
});

it("holds the expedition's fields", async () => {
  const { text } = await exportSeedData(
    { expeditions: [buildExpedition({ description: "Otters" })], logs: [buildLog()] },
    "geojson",
  );

  expect(parseGeoJson(text)).toMatchObject({
    name: "River Survey",
    expedition: { description: "Otters", startDate: "2027-01-04" },
  });
});

it("closes a clockwise zone of 4 vertices into a counterclockwise ring of 5 positions", async () => {
  const feature = await exportFeature({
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
  const feature = await exportFeature({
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
  const feature = await exportFeature({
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
