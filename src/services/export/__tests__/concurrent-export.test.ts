import { trailSchema } from "@/data/entities/trail";
import { BACKUP_ENTRY_NAMES, BACKUP_MANIFEST_ENTRY_NAME } from "@/formats/backup/backup-format";
import { getPathLengthM } from "@/utils/geo/distance";
import { buildLog, buildZone, EXPEDITION_ID } from "@test/builders";
import {
  exportFromDevice,
  listElementTexts,
  listExportFiles,
  parseCsv,
  parseGeoJson,
  readBackupPoints,
  readEntry,
  readJsonLines,
} from "@test/export-actions";
import { buildFixAt, buildWalk, createRecordingDevice, readRecordedTotals, setTime } from "@test/recording-actions";
import { createSeededDevice, type SeededDevice } from "@test/seed";

import { deleteExpedition } from "../../expedition/delete-expedition";

// Their text fills the write buffer before the first trail is read.
const LONG_LOGS = Array.from({ length: 120 }, (_, index) => buildLog({ notes: "n".repeat(5000), observedAt: index }));

/** Runs `action` inside the export's first file write. It would deadlock if the export held a transaction. */
function runDuringFirstWrite({ device: { fileStore } }: SeededDevice, action: () => Promise<unknown>) {
  const openWriter = fileStore.openWriter.bind(fileStore);
  jest.spyOn(fileStore, "openWriter").mockImplementationOnce(async (path) => {
    const writer = await openWriter(path);
    let actionPromise: Promise<unknown> | undefined;
    return { ...writer, write: (bytes) => (actionPromise ??= action()).then(() => writer.write(bytes)) };
  });
}

async function createWalkingDevice(fixes = buildWalk(10)): Promise<SeededDevice> {
  const seededDevice = await createRecordingDevice({ logs: LONG_LOGS });
  setTime(seededDevice, 100);
  await seededDevice.runtime.recorder.ingest(fixes);
  return seededDevice;
}

/** What each file of a ZIP says about its only trail. */
function describeTrail(archive: Uint8Array) {
  const points = readBackupPoints(archive);
  const { state, endedAt, distanceM } = trailSchema.parse(readJsonLines(archive, BACKUP_ENTRY_NAMES.trail)[0]);
  const geometry = parseGeoJson(readEntry(archive, "expedition.geojson").toString()).features.at(-1)?.geometry;
  return {
    state,
    endedAt,
    distanceErrorM: Math.round(Math.abs(distanceM - getPathLengthM(points))),
    pointCounts: {
      backup: points.length,
      geojson: geometry?.type === "MultiLineString" && geometry.coordinates.flat().length,
      gpx: listElementTexts(readEntry(archive, "trails.gpx").toString(), "trkpt").length,
      kml: listElementTexts(readEntry(archive, "expedition.kml").toString(), "coordinates").at(-1)?.split(" ").length,
    },
  };
}

it("exports a recording trail as it was captured, in every file, while fixes keep arriving", async () => {
  const seededDevice = await createWalkingDevice();
  runDuringFirstWrite(seededDevice, () => seededDevice.runtime.recorder.ingest(buildWalk(10, 50, 100)));

  const { bytes } = await exportFromDevice(seededDevice, "zip");

  expect(describeTrail(bytes)).toEqual({
    state: "recording",
    endedAt: null,
    distanceErrorM: 0,
    pointCounts: { backup: 10, geojson: 10, gpx: 10, kml: 10 },
  });
});

it("loses no fix that arrives during an export", async () => {
  const seededDevice = await createWalkingDevice();
  runDuringFirstWrite(seededDevice, () => seededDevice.runtime.recorder.ingest(buildWalk(10, 50, 100)));

  await exportFromDevice(seededDevice, "zip");

  expect((await readRecordedTotals(seededDevice.runtime)).pointCount).toBe(20);
});

it("starts again when a late fix rewrites the captured points", async () => {
  const seededDevice = await createWalkingDevice([buildFixAt(0, 0), buildFixAt(20, 40), buildFixAt(25, 50)]);
  runDuringFirstWrite(seededDevice, () => seededDevice.runtime.recorder.ingest([buildFixAt(10, 70)]));

  const { bytes } = await exportFromDevice(seededDevice, "zip");

  expect(describeTrail(bytes)).toMatchObject({
    distanceErrorM: 0,
    pointCounts: { backup: 4, geojson: 4, gpx: 4, kml: 4 },
  });
});

it("keeps a log that is deleted after the export has read it in every file", async () => {
  const seededDevice = await createSeededDevice({ logs: LONG_LOGS });
  runDuringFirstWrite(seededDevice, () =>
    seededDevice.runtime.database.deleteFrom("log").where("observedAt", "=", 0).execute(),
  );

  const { bytes } = await exportFromDevice(seededDevice, "zip");

  expect(parseGeoJson(readEntry(bytes, "expedition.geojson").toString()).features).toHaveLength(120);
  expect(parseCsv(readEntry(bytes, "logs.csv").toString())).toHaveLength(120);
});

it("leaves a zone that is deleted before the export has read it out of every file", async () => {
  const seededDevice = await createSeededDevice({ logs: LONG_LOGS, zones: [buildZone()] });
  runDuringFirstWrite(seededDevice, () => seededDevice.runtime.database.deleteFrom("zone").execute());

  const { bytes } = await exportFromDevice(seededDevice, "zip");

  expect(parseGeoJson(readEntry(bytes, "expedition.geojson").toString()).features).toHaveLength(120);
  expect(readJsonLines(bytes, BACKUP_MANIFEST_ENTRY_NAME)).toMatchObject([{ rowCounts: { zone: 0 } }]);
});

it("writes the same version of a zone in every file when it is edited between two of them", async () => {
  const zones = LONG_LOGS.map(({ notes }) => buildZone({ notes }));
  const seededDevice = await createSeededDevice({ zones });
  runDuringFirstWrite(seededDevice, () =>
    seededDevice.runtime.database.updateTable("zone").set({ name: "Renamed", updatedAt: 1 }).execute(),
  );

  const { bytes } = await exportFromDevice(seededDevice, "zip");

  const [firstFeature] = parseGeoJson(readEntry(bytes, "expedition.geojson").toString()).features;
  expect(firstFeature?.properties).toMatchObject({ name: "Renamed" });
  expect(parseCsv(readEntry(bytes, "zones.csv").toString())[0]).toMatchObject({ name: "Renamed" });
});
it("leaves no file of an expedition that is deleted during its export", async () => {
  const seededDevice = await createSeededDevice({ logs: [buildLog()] });
  runDuringFirstWrite(seededDevice, () => deleteExpedition(seededDevice.runtime, EXPEDITION_ID));

  await expect(exportFromDevice(seededDevice, "geojson")).rejects.toThrow("This expedition was deleted.");

  expect(await listExportFiles(seededDevice.device)).toEqual([]);
});
