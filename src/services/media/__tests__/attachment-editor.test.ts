import { crc32 } from "node:zlib";

import { listMediaPaths, listRows, openLogEditor } from "@test/log-editor";
import { createSeededDevice } from "@test/seed";

import { storeAttachment } from "../store-attachment";

async function openForm() {
  const { device, runtime } = await createSeededDevice();
  return { device, runtime, ...(await openLogEditor(runtime)) };
}

afterEach(() => jest.useRealTimers());

it("stores the size and CRC-32 of a file that spans several chunks", async () => {
  const { device, runtime } = await createSeededDevice();
  const bytes = Uint8Array.from({ length: 200_001 }, (_, index) => index % 251);
  device.fileStore.writeFile("tmp/photo.jpg", bytes);

  const attachment = await storeAttachment(runtime, { type: "photo", path: "tmp/photo.jpg" });

  expect(attachment).toMatchObject({ fileUri: `media/${attachment.id}.jpg`, byteSize: 200_001, crc32: crc32(bytes) });
});

it("attaches at most 20 items to a record", async () => {
  const { device, attachments } = await openForm();
  device.photoPicker.pickCount = 15;

  await attachments.addPhotos("gallery");
  await attachments.addPhotos("gallery");

  expect(attachments.state.get().attachments).toHaveLength(20);
});

it("opens no picker on a full record, where a limit of 0 would mean unlimited", async () => {
  const { device, attachments } = await openForm();
  device.photoPicker.pickCount = 20;
  await attachments.addPhotos("gallery");
  const pickPhotos = jest.spyOn(device.photoPicker, "pickPhotos");

  await attachments.addPhotos("gallery");

  expect(pickPhotos).not.toHaveBeenCalled();
});

it("opens the camera once on a double tap", async () => {
  const { attachments } = await openForm();

  await Promise.all([attachments.addPhotos("camera"), attachments.addPhotos("camera")]);

  expect(attachments.state.get().attachments).toHaveLength(1);
});

it("attaches both photos when Save is pressed while they are being stored", async () => {
  const { device, runtime, attachments, save } = await openForm();
  device.photoPicker.pickCount = 2;
  void attachments.addPhotos("gallery");

  await save();

  expect(await listRows(runtime, "media")).toMatchObject([{ sortIndex: 0 }, { sortIndex: 1 }]);
});

it("finalises a running memo when Save is pressed", async () => {
  const { device, runtime, attachments, save } = await openForm();
  await attachments.startMemo();
  device.clock.advance(5000);

  await save();

  expect(await listRows(runtime, "media")).toMatchObject([{ type: "audio", durationS: 5 }]);
});

it("stops a memo at 10 minutes", async () => {
  const { device, attachments } = await openForm();
  jest.useFakeTimers();
  await attachments.startMemo();
  device.clock.advance(600_000);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(attachments.state.get()).toMatchObject({ memoRecording: null, attachments: [{ durationS: 600 }] });
});

it("refuses to save while a photo cannot be stored", async () => {
  const { device, attachments, save } = await openForm();
  jest.spyOn(device.fileStore, "move").mockRejectedValue(new Error("ENOSPC"));
  await attachments.addPhotos("camera");

  await expect(save()).rejects.toThrow('problem "storeFailed"');
});

it("keeps a photo that could not be stored, and attaches it at the next save", async () => {
  const { device, runtime, attachments, save } = await openForm();
  jest.spyOn(device.fileStore, "move").mockRejectedValueOnce(new Error("ENOSPC"));
  await attachments.addPhotos("camera");

  await save();

  expect(await listRows(runtime, "media")).toHaveLength(1);
});

it("deletes a photo that could not be stored when the user leaves it out", async () => {
  const { device, runtime, attachments } = await openForm();
  jest.spyOn(device.fileStore, "move").mockRejectedValueOnce(new Error("ENOSPC"));
  await attachments.addPhotos("camera");

  await attachments.discardCaptures();

  expect(await listMediaPaths(runtime)).toEqual([]);
});

it("keeps a photo that could not be encoded, and attaches it at the next save", async () => {
  const { device, runtime, attachments, save } = await openForm();
  jest.spyOn(device.photoPicker, "encodeJpeg").mockRejectedValueOnce(new Error("ENOSPC"));
  await attachments.addPhotos("camera");

  await save();

  expect(await listRows(runtime, "media")).toHaveLength(1);
});

it("deletes the original of an attached photo", async () => {
  const { runtime, attachments, getAttachment } = await openForm();

  await attachments.addPhotos("camera");

  expect(await listMediaPaths(runtime)).toEqual([getAttachment(0).fileUri]);
});

it("reports a recorder that cannot start", async () => {
  const { device, attachments } = await openForm();
  jest.spyOn(device.memoRecorder, "startRecording").mockRejectedValue(new Error("Audio session is busy"));

  await attachments.startMemo();

  expect(attachments.state.get()).toMatchObject({ problem: "memoFailed", isBusy: false, memoRecording: null });
});

it("deletes the file of a removed photo that the form added", async () => {
  const { runtime, attachments, getAttachment } = await openForm();
  await attachments.addPhotos("camera");

  await attachments.remove(getAttachment(0));

  expect(await listMediaPaths(runtime)).toEqual([]);
});

it("keeps the file of a photo that is removed after the save", async () => {
  const { runtime, attachments, getAttachment, save } = await openForm();
  await attachments.addPhotos("camera");
  await save();

  await attachments.remove(getAttachment(0));

  expect(await listMediaPaths(runtime)).toHaveLength(1);
});
