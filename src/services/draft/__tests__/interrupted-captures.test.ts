import { listRows, openLogEditor } from "@test/log-editor";
import { createSeededDevice } from "@test/seed";
import type { TestDevice } from "@test/test-device";

import { attachPendingPhotos, findDraftToReopen } from "../recover-draft";

/** Makes `method` never settle, as if the process died in it. Resolves when it is called. */
function stallMethod(method: jest.SpyInstance): Promise<void> {
  return new Promise((resolve) => {
    method.mockImplementation(() => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function openForm() {
  const { device, runtime } = await createSeededDevice();
  return { device, ...(await openLogEditor(runtime)) };
}

async function recoverDraft(device: TestDevice) {
  const runtime = await device.openRuntime();
  const draft = await findDraftToReopen(runtime.database);
  if (!draft) throw new Error("findDraftToReopen must return a draft, received null");
  await attachPendingPhotos(runtime, draft);
  return { runtime, ...(await openLogEditor(runtime, draft.recordId)) };
}

it.each([
  ["encoded", ({ photoPicker }: TestDevice) => jest.spyOn(photoPicker, "encodeJpeg")],
  ["hashed", ({ fileStore }: TestDevice) => jest.spyOn(fileStore, "openReader")],
  ["moved", ({ fileStore }: TestDevice) => jest.spyOn(fileStore, "move")],
  ["cleared of its original", ({ fileStore }: TestDevice) => jest.spyOn(fileStore, "delete")],
])("saves a photo once after a kill while it was being %s", async (_step, spyOnStep) => {
  const { device, attachments } = await openForm();
  const stall = stallMethod(spyOnStep(device));
  void attachments.addPhotos("camera");
  await stall;

  const { runtime, save } = await recoverDraft(device.relaunch());
  await save();

  expect(await listRows(runtime, "media")).toMatchObject([{ type: "photo" }]);
});

it("saves a memo after a kill while it was being hashed", async () => {
  const { device, attachments } = await openForm();
  await attachments.startMemo();
  device.clock.advance(5000);
  const stall = stallMethod(jest.spyOn(device.fileStore, "openReader"));
  void attachments.stopMemo();
  await stall;

  const { runtime, save } = await recoverDraft(device.relaunch());
  await save();

  expect(await listRows(runtime, "media")).toMatchObject([{ type: "audio", durationS: 5 }]);
});

it("saves a photo after one kill behind the camera and another during its recovery", async () => {
  const { device, typeNotes } = await openForm();
  await typeNotes("Two pups");
  const secondDevice = device.relaunch();
  secondDevice.photoPicker.pendingPhotoCount = 1;
  const stall = stallMethod(jest.spyOn(secondDevice.photoPicker, "encodeJpeg"));
  void recoverDraft(secondDevice);
  await stall;

  const { runtime, save } = await recoverDraft(secondDevice.relaunch());
  await save();

  expect(await listRows(runtime, "media")).toMatchObject([{ type: "photo" }]);
});

it("does not encode an interrupted photo at start-up, where it could crash every launch", async () => {
  const { device, attachments } = await openForm();
  const stall = stallMethod(jest.spyOn(device.photoPicker, "encodeJpeg"));
  void attachments.addPhotos("camera");
  await stall;

  const { content } = await recoverDraft(device.relaunch());

  expect(content).toMatchObject({ attachments: [], captures: [{ type: "photo" }] });
});
