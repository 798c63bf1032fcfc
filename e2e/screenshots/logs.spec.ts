import type { Page } from "@playwright/test";

import { openLogDetail, openLogForm, recordMemo } from "../log-actions";
import { getMarker } from "../map-actions";
import { expect, test } from "../support/fixtures";

async function scrollToText(page: Page, text: string | RegExp) {
  const locator = page.getByText(text).filter({ visible: true }).first();
  await locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("log form", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogForm(page, preview, "Note");
  await takeScreenshot("log-form-new");

  await page.getByRole("radio", { name: "Threat" }).click();
  await page.getByRole("radio", { name: "Severity 4" }).click();
  await takeScreenshot("log-form-threat");

  await page.getByRole("radio", { name: "Wildlife" }).click();
  await preview.fillField("Species", "Lutra lutra");
  await preview.pressButton("Decrease count");
  await takeScreenshot("log-form-wildlife");

  await preview.pressButton(/^Date: /);
  await takeScreenshot("log-form-date");
  await preview.pressButton("Dismiss");

  await preview.fillField("Count", "2.5");
  await preview.fillField("Title", "Otter ".repeat(20));
  await preview.fillField("Time", "25:00");
  await preview.pressButton("Save");
  await expect(page.getByText("Use at most 100 characters")).toBeVisible();
  await takeScreenshot("log-form-errors");

  await preview.pressButton("Close");
  await takeScreenshot("log-form-discard");
});

test("log form attachments", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogForm(page, preview, "Campsite");
  await preview.pressButton("Gallery");
  await recordMemo(page, preview, 5);
  await scrollToText(page, /^0:00 \/ 0:0/);
  await takeScreenshot("log-form-attachments");

  await preview.pressButton("Record voice memo");
  await expect(page.getByRole("timer")).toHaveText(/^0:03/);
  await takeScreenshot("log-form-recording");
  await preview.pressButton("Stop memo");

  await preview.pressButton("Remove memo 2");
  await takeScreenshot("log-form-remove-memo");
  await preview.pressButton("Cancel");

  await preview.relaunch();
  await expect(page.getByText(/You hadn't saved this yet/)).toBeVisible();
  await takeScreenshot("log-form-restored");
});

test("log form at the attachment limit", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogForm(page, preview, "Photo");
  for (let photoCount = 1; photoCount <= 20; photoCount++) await preview.pressButton("Camera");
  await scrollToText(page, /at most 20/);
  await takeScreenshot("log-form-attachment-limit");
});

test("log form while a photo is being stored", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogForm(page, preview, "Photo");
  await preview.setOptions({ storage: "stalled" });
  await preview.pressButton("Camera");
  await scrollToText(page, "Adding…");
  await takeScreenshot("log-form-adding-photo");
});

test("log form with photos that are not attached yet", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogForm(page, preview, "Photo");
  // Steps through the flow, so that the disk fills after the picker returns and before encoding.
  await preview.setOptions({ storage: "stalled" });
  await preview.pressButton("Gallery");
  await expect.poll(() => preview.listFiles("tmp")).toHaveLength(2);
  await preview.setOptions({ storage: "normal", database: "stalled" });
  await expect(page.getByText("2 of 20")).toBeVisible();
  await preview.setOptions({ storage: "full", database: "normal" });
  await scrollToText(page, /aren't attached yet/);
  await takeScreenshot("log-form-not-attached");

  await preview.setOptions({ storage: "normal" });
  await preview.fillField("Notes", "Gravel bar");
  await expect(page.getByText(/^Storage may be full/)).toBeHidden();
  await preview.relaunch();
  await scrollToText(page, /aren't attached yet/);
  await takeScreenshot("log-form-interrupted");

  await preview.pressButton("Leave out");
  await takeScreenshot("log-form-leave-out");
});

test("log form without permissions", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ location: "denied", camera: "denied", gallery: "denied", microphone: "denied" });
  await openLogForm(page, preview, "Water");
  await preview.pressButton("Save");
  await scrollToText(page, "No position yet");
  await takeScreenshot("log-form-location-denied");

  for (const [buttonName, permission] of [
    ["Camera", "camera"],
    ["Gallery", "gallery"],
    ["Record voice memo", "microphone"],
  ] as const) {
    await preview.pressButton(buttonName);
    await scrollToText(page, /isn't allowed/);
    await takeScreenshot(`log-form-${permission}-denied`);
  }
});

test("log form with an old fix", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Map");
  await expect(getMarker(page, "Your position")).toBeVisible();
  await preview.setOptions({ signal: "none" });
  await preview.advanceClock(300);
  await openLogForm(page, preview, "Water");
  await scrollToText(page, /^Last GPS fix/);
  await takeScreenshot("log-form-old-fix");
});

test("log form on a full disk", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogForm(page, preview, "Water");
  await preview.setOptions({ storage: "full" });
  await preview.fillField("Notes", "Turbid after rain.");
  await expect(page.getByText(/^Storage may be full/)).toBeVisible();
  await takeScreenshot("log-form-draft-failed");

  await preview.pressButton("Camera");
  await scrollToText(page, /^Couldn't add the photo/);
  await preview.pressButton("Save");
  await expect(page.getByText("Couldn't save — storage full?")).toBeVisible();
  await takeScreenshot("log-form-storage-full");
});

test("log detail", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await openLogDetail(page, preview, /^Otter family/);
  await takeScreenshot("log-detail");

  await page.getByRole("button", { name: /^Go to/ }).scrollIntoViewIfNeeded();
  await takeScreenshot("log-detail-map");

  await preview.pressButton(/^Photo 1 of/);
  await takeScreenshot("log-detail-viewer");
  await preview.pressButton("Close");

  await preview.pressButton("Delete");
  await takeScreenshot("log-detail-delete");
  await preview.pressButton("Cancel");

  await preview.pressButton("Edit");
  await expect(page.getByText("Edit log")).toBeVisible();
  await takeScreenshot("log-form-edit");
});

test("log detail with missing files", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.queryDatabase("UPDATE media SET fileUri = 'media/missing-' || id || '.jpg'");
  await openLogDetail(page, preview, /^Otter family/);
  await expect(page.getByText("Memo missing")).toBeVisible();
  await takeScreenshot("log-detail-missing-files");
});
