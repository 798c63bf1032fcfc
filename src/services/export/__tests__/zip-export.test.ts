import { rmSync } from "node:fs";

import { getExpedition } from "@/database/repositories/expedition-repository";
import { BACKUP_ENTRY_NAMES, BACKUP_MANIFEST_ENTRY_NAME } from "@/formats/backup/backup-format";
import {
  buildExpedition,
  buildLog,
  buildTrail,
  buildZone,
  EXPEDITION_ID,
  offsetPosition,
  ORIGIN,
} from "@test/builders";
import {
  exportFromDevice,
  exportSeedData,
  listElementTexts,
  listEntryNames,
  readBackupPoints,
  readEntry,
  readJsonLines,
} from "@test/export-actions";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import { buildMediaFile, createSeededDevice } from "@test/seed";

const log = buildLog();
const zone = buildZone();
const trail = buildTrail({}, [[ORIGIN, offsetPosition(33, 7)], [], [offsetPosition(90, -3)]]);
const photo = buildMediaFile(
  { ownerType: "log", ownerId: log.id },
  Uint8Array.from({ length: 700_001 }, (_, index) => index % 251),
);
const memo = buildMediaFile({ ownerType: "zone", ownerId: zone.id, type: "audio" });
const DATA = { logs: [log], zones: [zone], trails: [trail], mediaFiles: [photo, memo] };
const LOG_SELECTION = { log: [log.id], zone: [], trail: [] };
const PACKAGE_ENTRY_NAMES = ["expedition.geojson", "logs.csv", "zones.csv", "trails.gpx", "expedition.kml"];

it("holds the five files, the backup and the media of a whole expedition", async () => {
  const { bytes } = await exportSeedData(DATA, "zip");

  expect(listEntryNames(bytes)).toEqual([
    ...PACKAGE_ENTRY_NAMES,
    BACKUP_MANIFEST_ENTRY_NAME,
    ...Object.values(BACKUP_ENTRY_NAMES),
    "media/",
    photo.media.fileUri,
    memo.media.fileUri,
  ]);
});

it("holds no backup, and only the selected records' media, for a selection", async () => {
  const { bytes } = await exportSeedData(DATA, "zip", { selection: LOG_SELECTION });

  expect(listEntryNames(bytes)).toEqual([...PACKAGE_ENTRY_NAMES, "media/", photo.media.fileUri]);
});

it("includes the logs as waypoints in trails.gpx", async () => {
  const gpx = readEntry((await exportSeedData(DATA, "zip")).bytes, "trails.gpx").toString();

  expect(listElementTexts(gpx, "ff:recordType")).toEqual(["log", "trail"]);
});

it("copies a photo byte for byte", async () => {
  const { bytes } = await exportSeedData(DATA, "zip");

  expect(readEntry(bytes, photo.media.fileUri).equals(photo.bytes)).toBe(true);
});

it.each([
  ["expedition", [buildExpedition()]],
  ["trail", [{ ...trail.trail, distanceM: expect.closeTo(33.7, 1) }]],
  ["trailSegment", trail.segments.map(({ segment }) => segment)],
  ["log", [log]],
  ["zone", [zone]],
  ["media", [photo.media, memo.media]],
] as const)("backs up the %s rows exactly", async (table, expectedRows) => {
  expect(readJsonLines((await exportSeedData(DATA, "zip")).bytes, BACKUP_ENTRY_NAMES[table])).toEqual(expectedRows);
});

it("backs up the track points exactly", async () => {
  const { bytes } = await exportSeedData(DATA, "zip");

  expect(readBackupPoints(bytes)).toEqual(trail.segments.flatMap(({ points }) => points));
});

it("writes a page of track points as one line of tuples", async () => {
  const shortTrail = buildTrail({}, [[{ lat: 46.5, lon: 14.25 }]]);

  const { bytes } = await exportSeedData({ trails: [shortTrail] }, "zip");

  expect(readJsonLines(bytes, BACKUP_ENTRY_NAMES.trackPoint)).toEqual([
    { trailId: shortTrail.trail.id, segment: 0, points: [[0, 46.5, 14.25, 550, 5, TEST_START_TIME]] },
  ]);
});

it("states the format version and the row counts in the manifest", async () => {
  expect(readJsonLines((await exportSeedData(DATA, "zip")).bytes, BACKUP_MANIFEST_ENTRY_NAME)).toEqual([
    {
      formatVersion: 1,
      createdAt: TEST_START_TIME,
      rowCounts: { expedition: 1, trail: 1, trailSegment: 3, trackPoint: 3, log: 1, zone: 1, media: 2 },
    },
  ]);
});

it.each([
  ["sets lastBackupAt after a ZIP of the whole expedition", "zip", null, TEST_START_TIME],
  ["leaves lastBackupAt unset after a ZIP of a selection", "zip", LOG_SELECTION, null],
  ["leaves lastBackupAt unset after a ZIP of two CSV files", "csv", null, null],
] as const)("%s", async (_title, format, selection, expectedInstant) => {
  const seededDevice = await createSeededDevice(DATA);

  await exportFromDevice(seededDevice, format, { selection });

  expect((await getExpedition(seededDevice.runtime.database, EXPEDITION_ID))?.lastBackupAt).toBe(expectedInstant);
});

it("exports a photo that was attached while the phone's clock read 1970", async () => {
  const earlyPhoto = buildMediaFile({ ownerType: "log", ownerId: log.id, createdAt: 0 });

  const { bytes } = await exportSeedData({ logs: [log], mediaFiles: [earlyPhoto] }, "zip");

  expect(listEntryNames(bytes)).toContain(earlyPhoto.media.fileUri);
});

describe("media that cannot be copied", () => {
  it("lists a missing file", async () => {
    const seededDevice = await createSeededDevice(DATA);
    rmSync(seededDevice.device.fileStore.getAbsolutePath(photo.media.fileUri));

    const { skippedMedia } = await exportFromDevice(seededDevice, "zip");

    expect(skippedMedia).toEqual([
      { fileUri: photo.media.fileUri, type: "photo", ownerName: "Gravel bar", problem: "missing" },
    ]);
  });

  it("lists a truncated file", async () => {
    const seededDevice = await createSeededDevice(DATA);
    seededDevice.device.fileStore.writeFile(memo.media.fileUri, memo.bytes.slice(1));

    const { skippedMedia } = await exportFromDevice(seededDevice, "zip");

    expect(skippedMedia).toEqual([
      { fileUri: memo.media.fileUri, type: "audio", ownerName: "Alder fen", problem: "damaged" },
    ]);
  });

  it("names a skipped file nowhere in the archive", async () => {
    const seededDevice = await createSeededDevice(DATA);
    rmSync(seededDevice.device.fileStore.getAbsolutePath(photo.media.fileUri));

    const { text } = await exportFromDevice(seededDevice, "zip");

    expect(text).not.toContain(photo.media.id);
  });

  it("leaves out a file that turns out to be short while it is copied, and keeps the rest", async () => {
    const seededDevice = await createSeededDevice(DATA);
    const onProgress = () =>
      seededDevice.device.fileStore.writeFile(photo.media.fileUri, photo.bytes.slice(0, 300_000));

    const { bytes, skippedMedia } = await exportFromDevice(seededDevice, "zip", { onProgress });

    expect(skippedMedia).toMatchObject([{ fileUri: photo.media.fileUri, problem: "damaged" }]);
    expect(listEntryNames(bytes).filter((name) => name.startsWith("media/"))).toEqual(["media/", memo.media.fileUri]);
  });
});
