import { createExpedition, openLogDetail, openLogForm, recordMemo } from "./log-actions";
import { getMarker } from "./map-actions";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await createExpedition(preview);
});

test("acceptance check 4: a wildlife log with a photo and a 5 s memo", async ({ page, preview }) => {
  await openLogForm(page, preview, "Wildlife");
  await preview.fillField("Title", "Otter family");
  await preview.fillField("Count", "3");
  await preview.pressButton("Camera");
  await recordMemo(page, preview, 5);

  await preview.pressButton("Save");

  await expect(getMarker(page, "Wildlife log")).toBeVisible();
  await openLogDetail(page, preview, "Otter family");
  await expect(page.getByText("3", { exact: true })).toBeVisible();
  const photo = page.getByRole("button", { name: "Photo 1 of 1" }).locator("img");
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  // Real time passes between the clicks too, so the memo is a little longer than the clock was advanced.
  await expect(page.getByText(/^0:00 \/ 0:0[5-9]$/)).toBeVisible();
  await preview.pressButton("Play memo 1");
  await expect(page.getByText(/^0:0[1-4] \//)).toBeVisible();
});

test("a click on a memo's slider seeks", async ({ page, preview }) => {
  await openLogForm(page, preview, "Note");
  await recordMemo(page, preview, 60);

  await page.getByLabel("Position in memo 1").click();

  await expect(page.getByText(/^0:(2[7-9]|3[0-4]) \/ 1:0/)).toBeVisible();
});

test("the photo viewer zooms on a double click", async ({ page, preview }) => {
  await openLogForm(page, preview, "Photo");
  await preview.pressButton("Camera");
  await preview.pressButton("Photo 1 of 1");
  const photo = page.getByRole("dialog").getByTestId("photo");

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(1000);
});

test("an unsaved log with a photo is restored after a kill", async ({ page, preview }) => {
  await openLogForm(page, preview, "Water");
  await preview.pressButton("Camera");
  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
  await preview.fillField("Notes", "Turbid after rain");
  await expect.poll(() => preview.queryDatabase("SELECT 1 FROM draft WHERE fields LIKE '%Turbid%'")).toHaveLength(1);

  await preview.relaunch();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Turbid after rain");
  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
});

test("a double click on Save stores one log", async ({ page, preview }) => {
  await openLogForm(page, preview, "Water");
  await expect(page.getByRole("button", { name: "Edit position" })).toBeVisible();

  await page.getByRole("button", { name: "Save" }).dblclick();

  await expect(page.getByText("New log")).toBeHidden();
  expect(await preview.queryDatabase("SELECT title FROM log")).toEqual([{ title: "Water" }]);
});

test("deleting a log deletes its files", async ({ page, preview }) => {
  await openLogForm(page, preview, "Photo");
  await preview.fillField("Title", "Gravel bar");
  await preview.pressButton("Camera");
  await preview.pressButton("Save");
  await openLogDetail(page, preview, "Gravel bar");
  expect(await preview.listFiles("media")).toHaveLength(1);

  await preview.pressButton("Delete");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect.poll(() => preview.listFiles("media")).toEqual([]);
});

for (const category of ["Wildlife", "Threat"]) {
  test(`the camera button of a ${category} log needs no scrolling`, async ({ page, preview }) => {
    await openLogForm(page, preview, category);

    await expect(page.getByRole("button", { name: "Camera", exact: true })).toBeInViewport({ ratio: 1 });
  });
}

test("a date chosen in the calendar is stored with the same time of day", async ({ page, preview }) => {
  await openLogForm(page, preview, "Water");
  await preview.fillField("Title", "Spring outflow");
  await preview.pressButton("Save");
  await expect(getMarker(page, "Water log")).toBeVisible();
  await preview.queryDatabase(`UPDATE log SET observedAt = ${Date.parse("2026-06-20T08:30Z")}, utcOffsetMin = 120`);
  await openLogDetail(page, preview, "Spring outflow");
  await preview.pressButton("Edit");

  await preview.pressButton("Date: 20 Jun 2026");
  await page.getByTestId("react-native-paper-dates-day-2026-5-9").click();
  await preview.pressButton("Save");

  await expect
    .poll(() => preview.queryDatabase("SELECT observedAt, localDay FROM log"))
    .toEqual([{ observedAt: Date.parse("2026-06-09T08:30Z"), localDay: "2026-06-09" }]);
});
