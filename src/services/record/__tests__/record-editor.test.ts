import { updateExpedition } from "@/database/repositories/expedition-repository";
import { buildLog, EXPEDITION_ID } from "@test/builders";
import { listMediaPaths, listRows, openLogEditor } from "@test/log-editor";
import { buildMediaFile, createSeededDevice } from "@test/seed";

import { findDraftToReopen } from "../../draft/recover-draft";
import { deleteRecord } from "../delete-record";

async function openNewLog() {
  const { device, runtime } = await createSeededDevice();
  return { device, runtime, ...(await openLogEditor(runtime)) };
}

async function openStoredLog() {
  const log = buildLog({ notes: "Stored" });
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id });
  const { device, runtime } = await createSeededDevice({ logs: [log], mediaFiles: [photo] });
  return { device, runtime, log, photo: photo.media, ...(await openLogEditor(runtime, log.id)) };
}

describe("drafts", () => {
  it("restores the fields and attachments after a kill", async () => {
    const { device, recordId, attachments, typeNotes } = await openNewLog();
    await attachments.addPhotos("camera");
    await typeNotes("Two pups");

    const { content } = await openLogEditor(await device.relaunch().openRuntime(), recordId);

    expect(content).toMatchObject({
      isRestored: true,
      fields: { notes: "Two pups" },
      attachments: [{ type: "photo" }],
    });
  });

  it("writes the draft of an untouched form before the camera opens", async () => {
    const { device, runtime, attachments } = await openNewLog();
    let draftCount = 0;
    jest.spyOn(device.photoPicker, "pickPhotos").mockImplementation(async () => {
      draftCount = (await listRows(runtime, "draft")).length;
      return [];
    });

    await attachments.addPhotos("camera");

    expect(draftCount).toBe(1);
  });

  it("leaves no draft of an untouched form after the camera is cancelled", async () => {
    const { device, runtime, editor, attachments } = await openNewLog();
    device.photoPicker.pickCount = 0;

    await attachments.addPhotos("camera");
    await editor.draftWriter.sync();

    expect(await listRows(runtime, "draft")).toEqual([]);
  });

  it("merges quick changes into one write", async () => {
    const { device, typeNotes } = await openNewLog();
    device.disk.remainingWriteCount = 10;

    await Promise.all([typeNotes("T"), typeNotes("Tw"), typeNotes("Two")]);

    expect(device.disk.remainingWriteCount).toBe(9);
  });

  it("saves what is in the form although its draft could not be written", async () => {
    const { device, runtime, typeNotes, save } = await openNewLog();
    device.disk.fill();
    await typeNotes("Two pups");
    device.disk.free();

    await save();

    expect(await listRows(runtime, "log")).toMatchObject([{ notes: "Two pups" }]);
  });

  it("does not restore a photo that was removed while the disk was full", async () => {
    const { device, recordId, attachments, typeNotes, getAttachment } = await openNewLog();
    await attachments.addPhotos("camera");
    await typeNotes("Two pups");
    device.disk.fill();
    await attachments.remove(getAttachment(0));

    const { content } = await openLogEditor(await device.relaunch().openRuntime(), recordId);

    expect(content.attachments).toEqual([]);
  });

  it("keeps the attachments of a draft whose fields are unreadable", async () => {
    const { runtime, recordId, attachments, typeNotes } = await openNewLog();
    await attachments.addPhotos("camera");
    await typeNotes("Two pups");
    await runtime.database.updateTable("draft").set({ fields: "{}" }).execute();

    const { content } = await openLogEditor(runtime, recordId);

    expect(content.attachments).toHaveLength(1);
  });

  it("does not reopen a draft of an expedition that is being deleted", async () => {
    const { runtime, typeNotes } = await openNewLog();
    await typeNotes("Two pups");

    await updateExpedition(runtime.database, EXPEDITION_ID, { lifecycle: "deleting" });

    expect(await findDraftToReopen(runtime.database)).toBeNull();
  });
});

describe("save", () => {
  it("leaves no draft, even with changes just before and after it", async () => {
    const { runtime, typeNotes, save } = await openNewLog();
    void typeNotes("Two pups");

    await save();
    await typeNotes("Two pups, late");

    expect(await listRows(runtime, "draft")).toEqual([]);
  });

  it("deletes the file of a removed stored photo", async () => {
    const { runtime, attachments, photo, save } = await openStoredLog();
    await attachments.remove(photo);

    await save();

    expect(await listMediaPaths(runtime)).toEqual([]);
  });

  it("keeps the file of a removed stored photo when it fails", async () => {
    const { device, runtime, attachments, photo, save } = await openStoredLog();
    await attachments.remove(photo);
    device.disk.fill();

    await expect(save()).rejects.toThrow("disk is full");

    expect(await listMediaPaths(runtime)).toEqual([photo.fileUri]);
  });

  it("keeps a stored photo before an added one", async () => {
    const { runtime, attachments, photo, save } = await openStoredLog();
    await attachments.addPhotos("camera");

    await save();

    expect(await listRows(runtime, "media")).toMatchObject([photo, { sortIndex: 1 }]);
  });
});

describe("discard", () => {
  it("leaves no file after 3 photos were attached", async () => {
    const { device, runtime, editor, attachments } = await openNewLog();
    device.photoPicker.pickCount = 3;
    await attachments.addPhotos("gallery");

    await editor.discard();

    expect(await listMediaPaths(runtime)).toEqual([]);
  });

  it("leaves no file of a photo that was still being stored", async () => {
    const { runtime, editor, attachments } = await openNewLog();
    void attachments.addPhotos("camera");

    await editor.discard();

    expect(await listMediaPaths(runtime)).toEqual([]);
  });

  it("leaves no file of a running memo", async () => {
    const { runtime, editor, attachments } = await openNewLog();
    await attachments.startMemo();

    await editor.discard();

    expect(await listMediaPaths(runtime)).toEqual([]);
  });

  it("deletes the draft", async () => {
    const { runtime, editor, typeNotes } = await openNewLog();
    await typeNotes("Two pups");

    await editor.discard();

    expect(await listRows(runtime, "draft")).toEqual([]);
  });

  it("leaves an edited record and its files unchanged", async () => {
    const { runtime, editor, attachments, typeNotes, log, photo } = await openStoredLog();
    await typeNotes("Edited");
    await attachments.remove(photo);
    await attachments.addPhotos("camera");

    await editor.discard();

    expect(await listRows(runtime, "log")).toMatchObject([log]);
    expect(await listRows(runtime, "media")).toMatchObject([photo]);
    expect(await listMediaPaths(runtime)).toEqual([photo.fileUri]);
  });
});

describe("delete", () => {
  it("deletes a record's media files and those of its draft", async () => {
    const { runtime, attachments, typeNotes, log } = await openStoredLog();
    await attachments.addPhotos("camera");
    await typeNotes("Edited");

    await deleteRecord(runtime, { ownerType: "log", ownerId: log.id });

    expect(await listMediaPaths(runtime)).toEqual([]);
  });

  it("keeps the files when the rows cannot be deleted", async () => {
    const { device, runtime, log, photo } = await openStoredLog();
    device.disk.fill();

    await expect(deleteRecord(runtime, { ownerType: "log", ownerId: log.id })).rejects.toThrow("disk is full");

    expect(await listMediaPaths(runtime)).toEqual([photo.fileUri]);
  });
});
