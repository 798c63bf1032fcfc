import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import type { Feature } from "geojson";

import type { ExportFormat } from "@/data/export-format";
import { seedDataset } from "@dev/demo/seed-dataset";
import { buildExpedition, buildLog, buildTrail, buildZone } from "@test/builders";
import { exportFromDevice, exportSeedData, parseCsv } from "@test/export-actions";
import { buildMediaFile, createSeededDevice } from "@test/seed";

import { describeWithFixtures, getFixturePath } from "./support/fixtures";
import { readGdalFeatures, runTool } from "./support/tools";

const TITLE = 'A&B <x> ]]> "ñ"';
const NOTES = 'Ñandú, "2"\nnesting';

const log = buildLog({
  category: "wildlife",
  title: TITLE,
  notes: NOTES,
  lat: -12.5,
  lon: 130.25,
  speciesName: "Rhea americana",
  count: 2,
  observedAt: 0,
});
const photo = buildMediaFile({ ownerType: "log", ownerId: log.id }, Buffer.alloc(200_000, "PK\x07\x08"));
const RING: [number, number][] = [
  [14, 46],
  [14.5, 46],
  [14.5, 46.5],
];
const PRONGS: [number, number][] = [
  [178, 0],
  [-179, 0],
  [-179, 1],
  [179, 1],
  [179, 2],
  [-179, 2],
  [-179, 3],
  [178, 3],
];
const DATA = {
  expeditions: [buildExpedition({ name: "Plot 1/3: río", description: "<ü> ".repeat(1250) })],
  logs: [log, buildLog({ title: "Control\u000b", lat: 1e-7, lon: 180 })],
  zones: [
    buildZone({ coordinates: RING, createdAt: 1 }),
    buildZone({ name: "Prongs", coordinates: PRONGS, createdAt: 2 }),
    buildZone({ kind: "corridor", geometryType: "line", coordinates: RING, areaHa: null, lengthM: 94_000 }),
  ],
  trails: [
    buildTrail({ startedAt: 0 }, [
      [
        { lat: 46, lon: 14 },
        { lat: 46.001, lon: 14 },
      ],
      [
        { lat: 47, lon: 15 },
        { lat: 47.001, lon: 15 },
      ],
    ]),
    buildTrail({ name: "One point", startedAt: 1 }, [[{ lat: 0, lon: 180 }]]),
    buildTrail({ name: "No points", startedAt: 2 }, [[]]),
  ],
  mediaFiles: [photo],
};

const EXPECTED_POINT = { type: "Point", coordinates: [130.25, -12.5] };
const EXPECTED_POLYGON = { type: "Polygon", coordinates: [[...RING, RING[0]]] };
const EXPECTED_LINES = {
  type: "MultiLineString",
  coordinates: [
    [
      [14, 46],
      [14, 46.001],
    ],
    [
      [15, 47],
      [15, 47.001],
    ],
  ],
};

async function exportToPath(format: ExportFormat): Promise<string> {
  return (await exportSeedData(DATA, format)).absolutePath;
}

async function exportDemoToPath(format: ExportFormat): Promise<string> {
  const seededDevice = await createSeededDevice({ expeditions: [] });
  const expeditionId = await seedDataset(seededDevice.runtime, "demo");
  return (await exportFromDevice(seededDevice, format, { expeditionId })).absolutePath;
}

/** GDAL keeps the altitudes of KML and GPX as third values, and gives 0 to a KML position without one. */
function readFlatFeatures(path: string, layerName: string): Feature[] {
  return readGdalFeatures(path, layerName, ["-dim", "XY"]);
}

describe("GDAL", () => {
  it("reads every GeoJSON feature with its geometry and fields", async () => {
    expect(readGdalFeatures(await exportToPath("geojson"))).toMatchObject([
      { geometry: EXPECTED_POINT, properties: { title: TITLE, notes: NOTES, count: 2, media: [photo.media.fileUri] } },
      { geometry: { coordinates: [180, 1e-7] } },
      { geometry: EXPECTED_POLYGON, properties: { kind: "wetland", areaHa: 1 } },
      { geometry: { type: "MultiPolygon" } },
      { geometry: { type: "LineString", coordinates: RING } },
      { geometry: EXPECTED_LINES, properties: { name: "Morning transect" } },
      { properties: { name: "One point" } },
      { geometry: null },
    ]);
  });

  it("finds a concave zone valid and of the same area after the cut at the antimeridian", async () => {
    const { absolutePath } = await exportSeedData({ zones: [buildZone({ coordinates: PRONGS })] }, "geojson");
    const query = 'SELECT ST_IsValid(geometry) AS isValid, ST_Area(geometry) AS area FROM "River Survey"';

    const output = runTool("ogr2ogr", ["-f", "CSV", "/vsistdout/", absolutePath, "-dialect", "SQLite", "-sql", query]);

    expect(output.replace(/["\r]/g, "")).toBe("isValid,area\n1,7\n");
  });

  it.each([
    [
      "Logs",
      [{ geometry: EXPECTED_POINT, properties: { Name: TITLE, notes: NOTES, speciesName: "Rhea americana" } }, {}],
    ],
    [
      "Zones",
      [{ geometry: EXPECTED_POLYGON, properties: { kind: "wetland" } }, {}, { geometry: { coordinates: RING } }],
    ],
    ["Trails", [{ geometry: EXPECTED_LINES, properties: { state: "stopped" } }, {}, { geometry: null }]],
  ])("reads the KML folder %s", async (layerName, expectedFeatures) => {
    expect(readFlatFeatures(await exportToPath("kml"), layerName)).toMatchObject(expectedFeatures);
  });

  it.each([
    [
      "waypoints",
      [{ geometry: EXPECTED_POINT, properties: { name: TITLE, desc: NOTES, type: "wildlife", ff_count: 2 } }, {}],
    ],
    ["tracks", [{ geometry: EXPECTED_LINES, properties: { name: "Morning transect" } }, {}, {}]],
    ["track_points", [{}, { properties: { ele: 550, time: "1970-01-01T00:00:05Z", ff_accuracyM: 5 } }, {}, {}, {}]],
  ])("reads the GPX layer %s", async (layerName, expectedFeatures) => {
    expect(readFlatFeatures(await exportToPath("gpx"), layerName)).toMatchObject(expectedFeatures);
  });

  it.each([
    [
      "logs.csv",
      [{ geometry: EXPECTED_POINT, properties: { recordType: "log", title: TITLE, notes: NOTES, count: "2" } }, {}],
    ],
    [
      "zones.csv",
      [{ geometry: EXPECTED_POLYGON }, { geometry: { type: "MultiPolygon" } }, { geometry: { coordinates: RING } }],
    ],
  ])("reads the WKT column of %s as geometry", async (entryName, expectedFeatures) => {
    expect(readGdalFeatures(`/vsizip/${await exportToPath("csv")}/${entryName}`)).toMatchObject(expectedFeatures);
  });

  it("reads the GeoJSON inside the ZIP", async () => {
    expect(readGdalFeatures(`/vsizip/${await exportToPath("zip")}/expedition.geojson`)).toHaveLength(8);
  });
});

describe("GPSBabel", () => {
  async function readGpxRows(kindFlag: "-w" | "-t") {
    const output = runTool("gpsbabel", [
      kindFlag,
      "-i",
      "gpx",
      "-f",
      await exportToPath("gpx"),
      "-o",
      "unicsv,utc=0",
      "-F",
      "-",
    ]);
    return parseCsv(output.replace(/\r?\n/g, "\r\n"));
  }

  it("reads the waypoints", async () => {
    expect(await readGpxRows("-w")).toMatchObject([
      { Latitude: "-12.500000", Longitude: "130.250000", Name: TITLE },
      { Name: "Control" },
    ]);
  });

  it("reads the track points with their altitudes and times", async () => {
    expect(await readGpxRows("-t")).toMatchObject([
      {},
      { Latitude: "46.001000", Altitude: "550.0", Time: "00:00:05" },
      {},
      {},
      {},
    ]);
  });
});

describe("Python's zipfile", () => {
  const FIND_BAD_ENTRY_SCRIPT = "import sys, zipfile; print(zipfile.ZipFile(sys.argv[1]).testzip())";

  it.each([
    ["a package", () => exportToPath("zip")],
    ["a pair of CSV files", () => exportToPath("csv")],
    ["the demo survey", () => exportDemoToPath("zip")],
  ])("finds no bad entry in the ZIP of %s", async (_name, createArchive) => {
    expect(runTool("python3", ["-c", FIND_BAD_ENTRY_SCRIPT, await createArchive()]).trim()).toBe("None");
  });

  it("extracts a photo that contains ZIP signatures unchanged", async () => {
    const { absolutePath } = await exportSeedData(DATA, "zip");
    const outputDirectory = dirname(absolutePath);

    runTool("python3", ["-m", "zipfile", "-e", absolutePath, outputDirectory]);

    expect(readFileSync(join(outputDirectory, photo.media.fileUri)).equals(photo.bytes)).toBe(true);
  });
});

describeWithFixtures("xmllint", () => {
  it.each([
    ["a log and a trail with edge cases", "gpx", "gpx11.xsd", exportToPath],
    ["the demo survey", "gpx", "gpx11.xsd", exportDemoToPath],
    ["a log and a trail with edge cases", "kml", "kml22gx.xsd", exportToPath],
    ["the demo survey", "kml", "kml22gx.xsd", exportDemoToPath],
  ] as const)("validates %s as %s against %s", async (_name, format, schemaName, createFile) => {
    const path = await createFile(format);

    expect(() =>
      runTool("xmllint", ["--nonet", "--noout", "--schema", getFixturePath(`schemas/${schemaName}`), path]),
    ).not.toThrow();
  });
});
