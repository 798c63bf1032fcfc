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
