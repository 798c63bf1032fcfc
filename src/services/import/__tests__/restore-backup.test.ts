import { strFromU8, strToU8, unzipSync } from "fflate";

import { getSettings } from "@/database/repositories/settings-repository";
import { buildExpedition, buildLog, buildTrail, EXPEDITION_ID, offsetPosition } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import {
  buildSurvey,
  createArchive,
  createBackup,
  createEmptyDevice,
  editArchive,
  exportBytes,
  importFile,
  readStoredData,
} from "@test/import-actions";
import { createRecordingDevice, walkNorth } from "@test/recording-actions";
import { buildMediaFile, createSeededDevice, type SeededDevice } from "@test/seed";

import { prepareImport } from "../prepare-import";

function restore({ runtime }: SeededDevice, bytes: Uint8Array) {
  return importFile(runtime, createPickedFile("backup.zip", bytes));
}

function replaceInEntry(bytes: Uint8Array, name: string, pattern: RegExp, replacement: string): Uint8Array {
  const text = strFromU8(unzipSync(bytes)[name] ?? new Uint8Array());
  return editArchive(bytes, (content) => (content[name] = text.replace(pattern, replacement)));
}

/** Changes bytes without updating their CRC-32, as a bad transfer does. The app's archives are not compressed. */
function corruptLast(bytes: Uint8Array, text: string, replacement: string): Uint8Array {
  const buffer = Buffer.from(bytes);
  buffer.write(replacement, buffer.lastIndexOf(text));
  return new Uint8Array(buffer);
}

describe("a restore", () => {
  it("makes the expedition the active one", async () => {
    const phone = await createEmptyDevice();

    await restore(phone, await createBackup());

    expect((await getSettings(phone.runtime.database)).activeExpeditionId).toBe(EXPEDITION_ID);
  });

  it("does not make an archived expedition the active one", async () => {
    const phone = await createEmptyDevice();

    await restore(
      phone,
      await createBackup({ ...buildSurvey(), expeditions: [buildExpedition({ status: "archived" })] }),
    );

    expect((await getSettings(phone.runtime.database)).activeExpeditionId).toBeNull();
  });

  it("stores nothing for the preview", async () => {
    const phone = await createEmptyDevice();
    const backup = await createBackup();
    phone.device.disk.fill();

    const { preview } = await prepareImport(phone.runtime, createPickedFile("backup.zip", backup));

    expect(preview.counts).toEqual({ log: 1, zone: 1, trail: 1, media: 1 });
  });

  it("totals a segment that spans many batches", async () => {
    const phone = await createEmptyDevice();
    const path = Array.from({ length: 3001 }, (_, index) => offsetPosition(index * 10));

    await restore(phone, await createBackup({ trails: [buildTrail({}, [path])] }));

    expect(await readStoredData(phone)).toMatchObject({
      segments: [{ pointCount: 3001, distanceM: expect.closeTo(30_000, 3) }],
      segmentDays: [{ localDay: "2027-01-11", distanceM: expect.closeTo(30_000, 3) }],
    });
  });

  it("reads a backup that was extracted and compressed again inside a directory", async () => {
    const entries = Object.entries(unzipSync(await createBackup())).map(
      ([name, data]) => [`Survey/${name}`, data] as const,
    );

    const { counts } = await restore(await createEmptyDevice(), createArchive(Object.fromEntries(entries)));

    expect(counts).toEqual({ log: 1, zone: 1, trail: 1, media: 1 });
  });

  it("stops a trail that was recording at its last point", async () => {
    const oldPhone = await createRecordingDevice();
    oldPhone.device.locationProvider.isBackgroundRunning = true;
    await walkNorth(oldPhone.device, 0, 100);
    const newPhone = await createEmptyDevice();

    await restore(newPhone, await exportBytes(oldPhone, "zip"));

    const endedAt = TEST_START_TIME + 55_000;
    expect(await readStoredData(newPhone)).toMatchObject({
      trails: [{ state: "stopped", endedAt, distanceM: expect.closeTo(100, 3) }],
      segments: [{ endedAt, pointCount: 11 }],
    });
  });

  it("lists a trail that was recording in the preview", async () => {
    const phone = await createRecordingDevice();

    const { preview } = await prepareImport(
      phone.runtime,
      createPickedFile("backup.zip", await exportBytes(phone, "zip")),
    );

    expect(preview.issues).toMatchObject([{ reason: "trailStopped" }]);
  });

  it("does not overwrite a file at a photo's path", async () => {
    const log = buildLog();
    const photo = buildMediaFile({ ownerType: "log", ownerId: log.id }, strToU8("PHOTO"));
    const phone = await createEmptyDevice();
    phone.device.fileStore.writeFile(photo.media.fileUri, "OTHER");

    await restore(phone, await createBackup({ logs: [log], mediaFiles: [photo] }));

    const { files, media } = await readStoredData(phone);
    expect([files[photo.media.fileUri], ...media.map(({ fileUri }) => files[fileUri])]).toEqual(["OTHER", "PHOTO"]);
  });
});

describe("a restore of an expedition that exists", () => {
  it("adds a complete copy", async () => {
    const phone = await createSeededDevice(buildSurvey());

    const { expeditionId } = await restore(phone, await exportBytes(phone, "zip"));

    const { expeditions, logs, points, media, files } = await readStoredData(phone);
    const copiedLog = logs.find((log) => log.expeditionId === expeditionId);
    expect({
      name: expeditions.find(({ id }) => id === expeditionId)?.name,
      pointCount: points.length,
      copiedPhotos: media.filter(({ ownerId }) => ownerId === copiedLog?.id).map(({ fileUri }) => files[fileUri]),
      fileCount: Object.keys(files).length,
    }).toEqual({ name: "River Survey (copy)", pointCount: 6, copiedPhotos: ["PHOTO"], fileCount: 2 });
  });

  it("leaves a record that was edited since the backup as it is", async () => {
    const log = buildLog({ title: "Before" });
    const phone = await createSeededDevice({ logs: [{ ...log, title: "After" }] });

    await restore(phone, await createBackup({ logs: [log] }));

    expect((await readStoredData(phone)).logs.find(({ id }) => id === log.id)?.title).toBe("After");
  });

  it("keeps the name of the copy within 80 characters", async () => {
    const phone = await createSeededDevice({
      ...buildSurvey(),
      expeditions: [buildExpedition({ name: "n".repeat(80) })],
    });

    const { preview } = await prepareImport(
      phone.runtime,
      createPickedFile("backup.zip", await exportBytes(phone, "zip")),
    );

    expect(preview.expedition.name).toBe(`${"n".repeat(72)}… (copy)`);
  });
});

describe("damaged media in a backup", () => {
  it("is listed in the preview when the file is missing", async () => {
    const { runtime } = await createEmptyDevice();
    const entries = Object.entries(unzipSync(await createBackup())).filter(([name]) => !name.startsWith("media/"));

    const { preview } = await prepareImport(
      runtime,
      createPickedFile("backup.zip", createArchive(Object.fromEntries(entries))),
    );

    expect(preview.issues).toMatchObject([{ reason: "mediaMissing", item: { name: "Otter family" } }]);
  });

  it("is listed in the result when its bytes fail the CRC-32", async () => {
    const result = await restore(await createEmptyDevice(), corruptLast(await createBackup(), "PHOTO", "PHOT0"));

    expect(result).toMatchObject({ counts: { log: 1, media: 0 }, damagedMedia: [{ item: { name: "Otter family" } }] });
  });

  it("leaves neither a row nor a file", async () => {
    const phone = await createEmptyDevice();

    await restore(phone, corruptLast(await createBackup(), "PHOTO", "PHOT0"));

    const { media, files } = await readStoredData(phone);
    expect({ media, files }).toEqual({ media: [], files: {} });
  });
});

describe.each<[string, (backup: Uint8Array) => Uint8Array, string]>([
  [
    "a newer formatVersion",
    (backup) => replaceInEntry(backup, "backup/manifest.json", /^[^]*$/, '{"formatVersion":2}'),
    "made by a newer Fieldfare (format 2; this app reads 1)",
  ],
  [
    "rows that fail the CRC-32",
    (backup) => corruptLast(backup, "Morning transect", "Evening transect"),
    "backup/trails.jsonl in the archive is damaged",
  ],
  [
    "a missing table",
    (backup) => editArchive(backup, (content) => delete content["backup/zones.jsonl"]),
    "backup/zones.jsonl is missing",
  ],
  [
    "a missing manifest",
    (backup) => editArchive(backup, (content) => delete content["backup/manifest.json"]),
    "backup/manifest.json is missing",
  ],
  [
    "a missing row",
    (backup) => replaceInEntry(backup, "backup/track-points.jsonl", /.*\n/, ""),
    "backup/track-points.jsonl in the archive is damaged",
  ],
  [
    "an invalid row",
    (backup) => replaceInEntry(backup, "backup/logs.jsonl", /"lat":46/, '"lat":146'),
    "backup/logs.jsonl in the archive is damaged",
  ],
  [
    "a point outside the world",
    (backup) => replaceInEntry(backup, "backup/track-points.jsonl", /\[\[0,46/, "[[0,146"),
    "backup/track-points.jsonl in the archive is damaged",
  ],
  [
    "a repeated point",
    (backup) => replaceInEntry(backup, "backup/track-points.jsonl", /\],\[1,/, "],[0,"),
    "its records don't fit together",
  ],
  [
    "a photo without its owner",
    (backup) => replaceInEntry(backup, "backup/media.jsonl", /"ownerType":"log"/, '"ownerType":"zone"'),
    "its records don't fit together",
  ],
  [
    "a media path outside media/",
    (backup) => replaceInEntry(backup, "backup/media.jsonl", /"media\//, '"media/../'),
    "backup/media.jsonl in the archive is damaged",
  ],
  [
    "an entry outside the target",
    (backup) => editArchive(backup, (content) => (content["../evil.jpg"] = "x")),
    "a path outside its own folder (../evil.jpg)",
  ],
  ["a missing end", (backup) => backup.slice(0, -30), "The archive is incomplete or damaged"],
])("a backup with %s", (_, damage, message) => {
  it("is refused with the reason", async () => {
    await expect(restore(await createEmptyDevice(), damage(await createBackup()))).rejects.toThrow(message);
  });

  it("leaves the stored data unchanged", async () => {
    const phone = await createEmptyDevice();
    const expectedData = await readStoredData(phone);

    await Promise.allSettled([restore(phone, damage(await createBackup()))]);

    expect(await readStoredData(phone)).toEqual(expectedData);
  });
});
