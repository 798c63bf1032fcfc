import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

import { MINUTE_MS } from "@/utils/local-time";
import { ORIGIN } from "@test/builders";
import {
  emitFix,
  openMapTab,
  openNewLogForm,
  pressAddLog,
  recordMemo,
  saveForm,
  startMemo,
  takePhoto,
  waitForFormToClose,
} from "@test/log-actions";
import { listMediaPaths, listRows } from "@test/log-editor";
import { fillField, pressButton, relaunchApp } from "@test/render-app";
import type { SeededDevice } from "@test/seed";
import type { TestDevice } from "@test/test-device";

const SAVE_ERROR = "Couldn't save — storage full?";

function denyPermissions({ photoPicker, memoRecorder }: TestDevice) {
  photoPicker.permissions = { camera: "denied", gallery: "denied" };
  memoRecorder.permission = "denied";
}

function moveAppToBackground() {
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("background");
  });
}

async function waitForDraft({ runtime }: SeededDevice, text: string) {
  await waitFor(async () => expect(JSON.stringify(await listRows(runtime, "draft"))).toContain(text));
}

describe("attachments", () => {
  it.each([
    ["Camera", /isn't allowed to use the camera/],
    ["Gallery", /isn't allowed to see your photos/],
    ["Record voice memo", /isn't allowed to use the microphone/],
  ])("explains a denied permission of %s", async (buttonName, expectedExplanation) => {
    await openNewLogForm(denyPermissions);

    await pressButton(buttonName);

    expect(await screen.findByText(expectedExplanation)).toBeOnTheScreen();
  });

  it("links a denied permission to the system settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await openNewLogForm(denyPermissions);
    await pressButton("Camera");

    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("disables adding at 20 items and says why", async () => {
    await openNewLogForm(({ photoPicker }) => (photoPicker.pickCount = 25));

    await pressButton("Gallery");

    expect(await screen.findByText(/at most 20 photos and memos/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Record voice memo" })).toBeDisabled();
  });

  it("removes a photo after a confirmation", async () => {
    await openNewLogForm();
    await takePhoto();

    await pressButton("Remove photo 1");
    await pressButton("Remove");

    expect(await screen.findByText("0 of 20")).toBeOnTheScreen();
  });

  it("deletes a photo that could not be attached after a confirmation", async () => {
    const { device, runtime } = await openNewLogForm();
    jest.spyOn(device.photoPicker, "encodeJpeg").mockRejectedValue(new Error("ENOSPC"));
    await pressButton("Camera");

    await pressButton("Leave out");
    await pressButton("Delete");

    await waitFor(async () => expect(await listMediaPaths(runtime)).toEqual([]));
  });

  it("shows the time of a running memo against the 10-minute cap", async () => {
    const { device } = await openNewLogForm();
    await startMemo();

    device.clock.advance(7000);

    expect(await screen.findByText("0:07 / 10:00")).toBeOnTheScreen();
  });

  it("keeps a playable memo when the screen is locked for 15 min", async () => {
    const { device } = await openNewLogForm();
    await startMemo();
    device.clock.advance(8000);

    moveAppToBackground();
    await screen.findByRole("button", { name: "Play memo 1" });
    device.clock.advance(15 * MINUTE_MS);

    expect(screen.getByText("0:00 / 0:08")).toBeOnTheScreen();
  });

  it("leaves no file when a form with 3 photos is discarded", async () => {
    const { runtime } = await openNewLogForm(({ photoPicker }) => (photoPicker.pickCount = 3));
    await pressButton("Gallery");
    await screen.findByRole("button", { name: "Remove photo 3" });

    await pressButton("Close");
    await pressButton("Discard");

    await waitFor(async () => expect(await listMediaPaths(runtime)).toEqual([]));
  });
});

describe("drafts", () => {
  it("restores the text, the position and the photo after a kill while the camera is open", async () => {
    const { device } = await openNewLogForm();
    const pickPhotos = jest.spyOn(device.photoPicker, "pickPhotos").mockReturnValue(new Promise(() => undefined));
    await fillField("Notes", "Two pups");
    await pressButton("Camera");
    await waitFor(() => expect(pickPhotos).toHaveBeenCalled());

    const { runtime } = await relaunchApp(device, ({ photoPicker }) => (photoPicker.pendingPhotoCount = 1));
    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ notes: "Two pups", ...ORIGIN }]);
    expect(await listRows(runtime, "media")).toMatchObject([{ type: "photo" }]);
  });

  it("offers to attach a photo that a kill interrupted", async () => {
    const { device } = await openNewLogForm();
    const encodeJpeg = jest.spyOn(device.photoPicker, "encodeJpeg").mockReturnValue(new Promise(() => undefined));
    await pressButton("Camera");
    await waitFor(() => expect(encodeJpeg).toHaveBeenCalled());
    await relaunchApp(device);
    await screen.findByText("1 file isn't attached yet. It's safe on this phone.");

    await pressButton("Attach");

    expect(await screen.findByRole("button", { name: "Remove photo 1" })).toBeOnTheScreen();
  });

  it("asks before closing a restored form", async () => {
    const seededDevice = await openNewLogForm();
    await fillField("Notes", "Two pups");
    await waitForDraft(seededDevice, "Two pups");
    await relaunchApp(seededDevice.device);
    await screen.findByText("New log");

    await pressButton("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("does not give a restored form the position of wherever the user is now", async () => {
    const seededDevice = await openMapTab();
    await pressAddLog();
    await fillField("Notes", "Two pups");
    await waitForDraft(seededDevice, "Two pups");
    const { device } = await relaunchApp(seededDevice.device);
    await screen.findByText("New log");

    await emitFix(device);

    expect(screen.getByText("No position yet")).toBeOnTheScreen();
  });

  it("warns that the draft could not be written, and keeps the text", async () => {
    const { device } = await openNewLogForm();
    device.disk.fill();

    await fillField("Notes", "Two pups");

    expect(await screen.findByText(/^Storage may be full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Two pups");
  });
});

describe("a save with media", () => {
  const TRANSACTION_WRITES = ["log row", "old media rows", "new media rows", "draft deletion", "commit"];

  async function fillForm() {
    const seededDevice = await openNewLogForm();
    await takePhoto();
    await recordMemo(seededDevice.device, 5);
    await fillField("Notes", "Two pups");
    await waitForDraft(seededDevice, "Two pups");
    return seededDevice;
  }

  it("makes no database write other than those that are failed below", async () => {
    const { device } = await fillForm();
    device.disk.remainingWriteCount = 100;

    await saveForm();

    expect(100 - device.disk.remainingWriteCount).toBe(TRANSACTION_WRITES.length);
  });

  it.each(TRANSACTION_WRITES.map((name, writeIndex) => [name, writeIndex] as const))(
    "keeps the form when the %s cannot be written, and succeeds on a retry",
    async (_name, writeIndex) => {
      const { device, runtime } = await fillForm();
      device.disk.remainingWriteCount = writeIndex;
      await pressButton("Save");
      await screen.findByText(SAVE_ERROR);
      expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Two pups");
      expect(await listRows(runtime, "log")).toEqual([]);

      device.disk.free();
      await saveForm();

      expect(await listRows(runtime, "media")).toMatchObject([{ type: "photo" }, { type: "audio" }]);
      expect(await listMediaPaths(runtime)).toHaveLength(2);
    },
  );

  it("keeps the form when the file of a running memo cannot be stored, and succeeds on a retry", async () => {
    const { device, runtime } = await openNewLogForm();
    await startMemo();
    jest.spyOn(device.fileStore, "move").mockRejectedValueOnce(new Error("ENOSPC"));
    await pressButton("Save");
    await screen.findByText(SAVE_ERROR);

    await pressButton("Save");
    await waitForFormToClose();

    expect(await listRows(runtime, "media")).toMatchObject([{ type: "audio" }]);
  });
});
