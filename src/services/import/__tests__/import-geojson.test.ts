import { planImport } from "@test/import-actions";

const TIME = "2026-05-14T09:41:00Z";
const POINT = { type: "Point", coordinates: [14, 46] };
const LINE = [
  [14, 46],
  [14, 46.001],
];
const RING = [
  [14, 46],
  [14.01, 46],
  [14.01, 46.01],
  [14, 46],
];

function planFeature(geometry: object | null, properties: object = {}, members: object = {}) {
  const feature = { type: "Feature", geometry, properties: { time: TIME, ...properties } };
  return planImport(JSON.stringify({ type: "FeatureCollection", features: [feature], ...members }));
}

it("reads GeoJSON positions as longitude, then latitude", async () => {
  const { logs } = await planFeature(POINT);

  expect(logs).toMatchObject([{ lon: 14, lat: 46 }]);
});

it("keeps unknown GeoJSON properties of every type in the notes", async () => {
  const { logs } = await planFeature(POINT, {
    depth: 1.5,
    isDry: false,
    tags: ["a", "b"],
    soil: { pH: 7 },
    owner: null,
  });

  expect(logs[0]?.notes).toBe('depth: 1.5\nisDry: false\ntags: a; b\nsoil: {"pH":7}');
});

it("imports a line without times as a corridor", async () => {
  const { zones } = await planFeature({ type: "LineString", coordinates: LINE });

  expect(zones).toMatchObject([{ kind: "corridor", coordinates: LINE }]);
});

it.each([{ coordTimes: [TIME, TIME] }, { coordinateProperties: { times: [TIME, TIME] } }])(
  "imports a line with %j as a trail",
  async (properties) => {
    const { trails } = await planFeature({ type: "LineString", coordinates: LINE }, properties);

    expect(trails).toMatchObject([{ segments: [{ points: [{ recordedAt: Date.parse(TIME) }, { lat: 46.001 }] }] }]);
  },
);

it("imports a line with Unix times in its positions as a trail", async () => {
  const { trails } = await planFeature({ type: "LineString", coordinates: [[14, 46, 550, 1778751660]] });

  expect(trails).toMatchObject([{ segments: [{ points: [{ altitudeM: 550, recordedAt: Date.parse(TIME) }] }] }]);
});

it("reads a value beside a feature's properties", async () => {
  const { logs } = await planImport(JSON.stringify({ type: "Feature", name: "Spring", geometry: POINT }));

  expect(logs[0]?.title).toBe("Spring");
});

it("refuses a projected coordinate system on a geometry", async () => {
  await expect(planFeature({ ...POINT, crs: { properties: { name: "EPSG:27700" } } })).rejects.toThrow("EPSG:27700");
});

it("imports each polygon of a MultiPolygon", async () => {
  const { zones } = await planFeature({ type: "MultiPolygon", coordinates: [[RING], [RING]] });

  expect(zones).toHaveLength(2);
});

it("takes a zone's kind from its label", async () => {
  const { zones } = await planFeature({ type: "Polygon", coordinates: [RING] }, { Type: "Ecological Zone" });

  expect(zones[0]?.kind).toBe("ecological");
});

it.each([[POINT], [{ type: "Feature", geometry: POINT }], [[{ type: "Feature", geometry: POINT }]]])(
  "reads the root value %j",
  async (root) => {
    const { logs } = await planImport(JSON.stringify(root));

    expect(logs).toHaveLength(1);
  },
);

it("names the reason when the only feature has no geometry", async () => {
  await expect(planFeature(null)).rejects.toThrow("Item 1: No position or shape");
});

it("does not read a null coordinate as zero", async () => {
  await expect(planFeature({ type: "Point", coordinates: [null, null] })).rejects.toThrow(
    "isn't a valid latitude and longitude",
  );
});

it("refuses a projected coordinate system by name", async () => {
  await expect(planFeature(POINT, {}, { crs: { properties: { name: "urn:ogc:def:crs:EPSG::3794" } } })).rejects.toThrow(
    "coordinate system urn:ogc:def:crs:EPSG::3794",
  );
});

it("accepts the name that QGIS gives WGS 84", async () => {
  const { logs } = await planFeature(POINT, {}, { crs: { properties: { name: "urn:ogc:def:crs:OGC:1.3:CRS84" } } });

  expect(logs).toHaveLength(1);
});

it("refuses JSON that is not GeoJSON", async () => {
  await expect(planImport('{"name":"settings"}')).rejects.toThrow("This isn't a GPX, KML, KMZ, GeoJSON or CSV file");
});

it("reads Python's NaN as a missing value, outside text only", async () => {
  const { logs } = await planImport(
    `{"type":"Feature","properties":{"name":"NaN","pH":NaN},"geometry":${JSON.stringify(POINT)}}`,
  );

  expect(logs).toMatchObject([{ title: "NaN", notes: "" }]);
});

it("refuses GeoJSON after a comment as invalid JSON", async () => {
  await expect(planImport('// Plots\n{"type":"FeatureCollection","features":[]}')).rejects.toThrow("isn't valid JSON");
});
