import { doubleTap } from "./double-tap";
import { pickDay } from "./expedition-actions";
import { expect, test } from "./support/fixtures";

test("acceptance check 1: a new expedition is listed as active, with 0 logs and 0.00 km", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton("Save");

  await preview.pressButton("Back");

  await expect(page.getByRole("button", { name: /^River Survey/ })).toContainText(/Active.*0 logs.*0\.00 km/);
});

test("acceptance check 11: a deleted expedition disappears with its media files", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  const fileCountBefore = (await preview.listFiles("media")).length;
  await preview.pressButton("More for River Survey");
  await preview.pressButton("Delete");
  await expect(page.getByText("Delete “River Survey”?")).toBeVisible();

  await preview.pressButton("Delete");

  await expect(page.getByText("Deleted “River Survey”")).toBeVisible();
  await expect(page.getByRole("button", { name: /^River Survey/ })).toHaveCount(0);
  const remainingMedia = await preview.queryDatabase("SELECT fileUri FROM media");
  expect(remainingMedia.length).toBeLessThan(fileCountBefore);
  expect(await preview.listFiles("media")).toHaveLength(remainingMedia.length);
});

test("an expedition is still there after a restart", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton("Save");
  await expect(page.getByText("Trail distance")).toBeVisible();

  await preview.relaunch();

  await expect(page.getByRole("button", { name: /^River Survey/ })).toBeVisible();
});

test("a double tap on the menu's Delete does not confirm the dialog", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  await preview.pressButton("More for River Survey");

  await doubleTap(page.getByRole("button", { name: "Delete" }));

  await preview.pressButton("Cancel");
  await expect(page.getByRole("button", { name: /^River Survey/ })).toBeVisible();
});

test("an end date before the start date is refused", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await pickDay(page, "Start date", 20);
  await pickDay(page, "End date", 19);

  await preview.pressButton("Save");

  await expect(page.getByText("The end date can't be before the start date")).toBeVisible();
});
