import { utimesSync } from "node:fs";

import { buildLog, EXPEDITION_ID } from "@test/builders";
import { listMediaPaths, openLogEditor } from "@test/log-editor";
import { buildMediaFile, createSeededDevice, type SeedData } from "@test/seed";
import type { TestDevice } from "@test/test-device";

import { deleteOrphanFiles } from "../delete-orphan-files";

const DATABASE_AGE_MS = 3_600_000;

async function createDevice(data?: SeedData) {
  const seededDevice = await createSeededDevice(data);
  // The database takes its creation time from the system clock, not from the fake one.
  seededDevice.device.clock.time = Date.now() + DATABASE_AGE_MS;
  return seededDevice;
}

function setFileAge(device: TestDevice, path: string, ageMs: number) {
  const modifiedAt = new Date(device.clock.now() - ageMs);
  utimesSync(device.fileStore.getAbsolutePath(path), modifiedAt, modifiedAt);
}

function writeFile(device: TestDevice, path: string, ageMs = 60_000) {
  device.fileStore.writeFile(path, "content");
  setFileAge(device, path, ageMs);
}

async function cleanUpAfterRelaunch(device: TestDevice) {
  await deleteOrphanFiles(await device.relaunch().openRuntime());
}

it.each(["media/orphan.jpg", "tmp/orphan.m4a", "tmp/nested/orphan.zip"])("deletes %s", async (path) => {
  const { device } = await createDevice();
  writeFile(device, path);

  await cleanUpAfterRelaunch(device);

  expect(await device.fileStore.getInfo(path)).toBeNull();
});

it.each(["maps/valley.mbtiles", "exports/survey.zip", "notes.txt"])("keeps %s", async (path) => {
  const { device } = await createDevice();
  writeFile(device, path);

  await cleanUpAfterRelaunch(device);

  expect(await device.fileStore.getInfo(path)).not.toBeNull();
});

it("keeps a file that a media row references", async () => {
  const log = buildLog();
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id });
  const { device } = await createDevice({ logs: [log], mediaFiles: [photo] });
  setFileAge(device, photo.media.fileUri, 60_000);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual([photo.media.fileUri]);
});

it("keeps a file that a draft references", async () => {
  const { device, runtime } = await createDevice();
  const { attachments, typeNotes, getAttachment } = await openLogEditor(runtime);
  await attachments.addPhotos("camera");
  await typeNotes("Tracks");
  setFileAge(device, getAttachment(0).fileUri, 60_000);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual([getAttachment(0).fileUri]);
});

it("keeps a file that this process created", async () => {
  const { device } = await createDevice();
  writeFile(device, "tmp/new.jpg", -1000);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual(["tmp/new.jpg"]);
});

it("keeps a file that is older than the database at a later launch", async () => {
  const { device } = await createDevice();
  writeFile(device, "media/orphan.jpg", 2 * DATABASE_AGE_MS);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual(["media/orphan.jpg"]);
});

it("keeps a photo that a draft has not attached yet", async () => {
  const { device, runtime } = await createDevice();
  const { attachments } = await openLogEditor(runtime);
  jest.spyOn(device.photoPicker, "encodeJpeg").mockRejectedValue(new Error("ENOSPC"));
  await attachments.addPhotos("camera");
  const [path = ""] = await listMediaPaths(device);
  setFileAge(device, path, 60_000);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual([path]);
});

it("deletes nothing when a draft is unreadable", async () => {
  const { device, runtime } = await createDevice();
  writeFile(device, "media/orphan.jpg");
  await runtime.database
    .insertInto("draft")
    .values({
      recordId: "1",
      recordType: "log",
      expeditionId: EXPEDITION_ID,
      fields: "{}",
      attachments: "[{",
      updatedAt: 0,
    })
    .execute();

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual(["media/orphan.jpg"]);
});
