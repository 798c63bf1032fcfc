import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";

import { IMPORT_ISSUE_EFFECTS } from "@/data/import-issue";
import { prepareImport } from "@/services/import/prepare-import";
import { storeImport } from "@/services/import/store-import";

import { pickNodeFile } from "../fakes/fake-file-picker";
import { createEmptyDevice, readStoredData } from "../import-actions";
import { describeWithFixtures, getFixturePath } from "./support/fixtures";
import { readGdalFeatures, runTool } from "./support/tools";

interface SampleCounts {
  log: number;
  zone: number;
  trail: number;
  point: number;
  media: number;
  /** The reason for each item that is listed as skipped. */
  skipped: string[];
}

// Item and point counts are those that GDAL 3.6 reads from each file.
const SAMPLES: Record<string, Partial<SampleCounts>> = {
  "comapeo_observations.geojson": { log: 8 },
  "empty_segment.gpx": { trail: 1, point: 9 },
  "garmin_etrex20x_drive.gpx": { trail: 1, point: 104 },
  "google_earth_samples.kml": { log: 4, zone: 15, skipped: ["noGeometry", ...Array<string>(8).fill("overlay")] },
  "gx_multitrack.kml": { log: 2, trail: 1, point: 26 },
  "locusmap_points.csv": { log: 2 },
  "locusmap_points_with_photo.kmz": { log: 2, media: 3 },
  "locusmap_track.gpx": { log: 1, trail: 3, point: 24 },
  "osmand_empty_elevation.gpx": { trail: 1, point: 2 },
  "osmand_media_notes.gpx": { log: 10 },
  "unicode_with_bom.gpx": { log: 1 },
  "walk_cerknica_lake.gpx": { log: 7, trail: 7, point: 296, skipped: ["emptyTrack"] },
  "walk_mojstrovka.gpx": { trail: 1, point: 184 },
};

async function importPath(path: string) {
  const phone = await createEmptyDevice();
  const prepared = await prepareImport(phone.runtime, pickNodeFile(path));
  await storeImport(phone.runtime, prepared);
  return { ...(await readStoredData(phone)), issues: prepared.preview.issues };
}

function importSample(fileName: string) {
  return importPath(getFixturePath(`samples/${fileName}`));
}

async function createScratchPath(fileName: string): Promise<string> {
  return (await createEmptyDevice()).device.fileStore.getAbsolutePath(fileName);
}

function runConvert(...commandArguments: string[]) {
  return spawnSync("npm", ["run", "--silent", "convert", "--", ...commandArguments], { encoding: "utf8" });
}

describeWithFixtures("files from other tools", () => {
  it("has a case for every sample", () => {
    expect(readdirSync(getFixturePath("samples")).sort()).toEqual(Object.keys(SAMPLES));
  });

  it.each(Object.entries(SAMPLES))("imports or lists every item of %s", async (fileName, expectedCounts) => {
    const { logs, zones, trails, points, media, issues } = await importSample(fileName);

    const skipped = issues
      .map(({ reason }) => reason)
      .filter((reason) => IMPORT_ISSUE_EFFECTS[reason] === "itemSkipped");
    expect({
      log: logs.length,
      zone: zones.length,
      trail: trails.length,
      point: points.length,
      media: media.length,
      skipped,
    }).toEqual({
      ...{ log: 0, zone: 0, trail: 0, point: 0, media: 0, skipped: [] },
      ...expectedCounts,
    });
  });

  it.each([
    ["walk_cerknica_lake.gpx", "4575.0"],
    ["walk_mojstrovka.gpx", "2697.6"],
    ["garmin_etrex20x_drive.gpx", "2733.2"],
    ["empty_segment.gpx", "85.9"],
  ])("measures %s as %s m", async (fileName, expectedDistanceM) => {
    const { trails } = await importSample(fileName);

    expect(trails.reduce((sum, { distanceM }) => sum + distanceM, 0).toFixed(1)).toBe(expectedDistanceM);
  });

  it("reads the duration of a memo in a KMZ", async () => {
    const { media } = await importSample("locusmap_points_with_photo.kmz");

    expect(media.find(({ type }) => type === "audio")?.durationS).toBeCloseTo(1.0, 1);
  });

  it("lists the hole of a polygon", async () => {
    const { issues } = await importSample("google_earth_samples.kml");

    expect(issues.filter(({ reason }) => reason === "holesRemoved")).toMatchObject([
      { item: { name: "The Pentagon" } },
    ]);
  });

  it.each([
    ["CSV", "plots.csv", ["-lco", "GEOMETRY=AS_WKT", "-lco", "SEPARATOR=SEMICOLON"]],
    ["CSV", "plots.csv", ["-lco", "GEOMETRY=AS_XY"]],
    ["KML", "plots.kml", []],
    ["LIBKML", "plots.kmz", []],
    ["GeoJSON", "plots.geojson", []],
  ])("imports the waypoints that GDAL writes as %s to %s with %j", async (driver, fileName, options) => {
    const path = await createScratchPath(fileName);
    runTool("ogr2ogr", ["-f", driver, ...options, path, getFixturePath("samples/walk_cerknica_lake.gpx"), "waypoints"]);

    const { logs } = await importPath(path);

    expect(logs.find(({ title }) => title === "001")).toMatchObject({
      lat: expect.closeTo(45.772163216, 8),
      lon: expect.closeTo(14.357652292, 8),
      observedAt: Date.parse("2010-08-05T14:23:59Z"),
    });
  });

  it("converts a KMZ to GeoJSON that GDAL reads", async () => {
    const outputPath = await createScratchPath("points.geojson");

    runConvert(getFixturePath("samples/locusmap_points_with_photo.kmz"), outputPath);

    expect(readGdalFeatures(outputPath)).toHaveLength(2);
  });
});

describe("npm run convert", () => {
  it("writes the demo expedition as a backup that restores", async () => {
    const outputPath = await createScratchPath("demo.zip");

    runConvert("demo", outputPath);

    expect((await importPath(outputPath)).expeditions).toMatchObject([{ name: "River Survey" }]);
  });

  it("prints a refusal, exits with 1 and writes nothing", async () => {
    const outputPath = await createScratchPath("points.gpx");

    const { status, stderr } = runConvert("package.json", outputPath);

    expect({ status, stderr, isWritten: existsSync(outputPath) }).toEqual({
      status: 1,
      stderr: expect.stringContaining("This isn't a GPX, KML, KMZ, GeoJSON or CSV file"),
      isWritten: false,
    });
  });
});
