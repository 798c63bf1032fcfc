import { expect, test } from "./support/fixtures";

test("a reload keeps the stored data", async ({ preview }) => {
  await preview.open({ dataset: "demo" });
  await preview.queryDatabase("UPDATE expedition SET name = 'Renamed'");

  await preview.relaunch();

  expect(await preview.queryDatabase("SELECT DISTINCT name FROM expedition")).toEqual([{ name: "Renamed" }]);
});

test("a reload keeps the stored files", async ({ preview }) => {
  await preview.open({ dataset: "demo" });
  const files = await preview.listFiles("media");

  await preview.relaunch();

  expect(files).not.toEqual([]);
  expect(await preview.listFiles("media")).toEqual(expect.arrayContaining(files));
});

test("another dataset parameter replaces the stored data", async ({ preview }) => {
  await preview.open({ dataset: "demo" });

  await preview.open({ dataset: "empty" });

  expect(await preview.queryDatabase("SELECT id FROM expedition")).toEqual([]);
});

test("the damaged option shows the error screen without harming the data", async ({ page, preview }) => {
  await preview.open({ dataset: "demo", database: "damaged" });
  await expect(page.getByRole("tab")).toHaveCount(0);

  await preview.setOptions({ database: "normal" });
  await preview.relaunch();

  await expect(page.getByText("River Survey").first()).toBeVisible();
});
