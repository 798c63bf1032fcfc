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
