import { utimesSync } from "node:fs";

import { buildLog, EXPEDITION_ID } from "@test/builders";
import { listMediaPaths, openLogEditor } from "@test/log-editor";
import { buildMediaFile, createSeededDevice } from "@test/seed";
import type { TestDevice } from "@test/test-device";

import { deleteOrphanFiles } from "../delete-orphan-files";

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
  const { device } = await createSeededDevice();
  writeFile(device, path);

  await cleanUpAfterRelaunch(device);

  expect(await device.fileStore.getInfo(path)).toBeNull();
});

it.each(["maps/valley.mbtiles", "exports/survey.zip", "notes.txt"])("keeps %s", async (path) => {
  const { device } = await createSeededDevice();
  writeFile(device, path);

  await cleanUpAfterRelaunch(device);

  expect(await device.fileStore.getInfo(path)).not.toBeNull();
});

it("keeps a file that a media row references", async () => {
  const log = buildLog();
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id });
  const { device } = await createSeededDevice({ logs: [log], mediaFiles: [photo] });
  setFileAge(device, photo.media.fileUri, 60_000);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual([photo.media.fileUri]);
});

it("keeps a file that a draft references", async () => {
  const { device, runtime } = await createSeededDevice();
  const { attachments, typeNotes, getAttachment } = await openLogEditor(runtime);
  await attachments.addPhotos("camera");
  await typeNotes("Tracks");
  setFileAge(device, getAttachment(0).fileUri, 60_000);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual([getAttachment(0).fileUri]);
});

it("keeps a file that this process created", async () => {
  const { device } = await createSeededDevice();
  writeFile(device, "tmp/new.jpg", -1000);

  await cleanUpAfterRelaunch(device);

  expect(await listMediaPaths(device)).toEqual(["tmp/new.jpg"]);
});

it("deletes nothing when the database is new", async () => {
  const { device, runtime } = await createSeededDevice();
  writeFile(device, "media/orphan.jpg");

  await deleteOrphanFiles(runtime);

  expect(await listMediaPaths(device)).toEqual(["media/orphan.jpg"]);
});

it("deletes nothing when a draft is unreadable", async () => {
  const { device, runtime } = await createSeededDevice();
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
