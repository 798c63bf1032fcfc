import { expect, test } from "./support/fixtures";

test("acceptance check 8: the Water filter lists exactly the 2 water logs", async ({ page, preview }) => {
  await preview.open();
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton("Save");
  await preview.pressButton("Open map");
  for (const category of ["Wildlife", "Wildlife", "Wildlife", "Water", "Water"]) {
    await preview.pressButton("+ Log");
    await page.getByRole("radio", { name: category }).click();
    await preview.stand(1);
    await preview.pressButton("Save");
  }
  await preview.openTab("Records");
  await expect(page.getByTestId("record-row")).toHaveCount(5);

  await page.getByRole("button", { name: "Water", exact: true }).first().click();

  await expect(page.getByTestId("record-row")).toHaveText([/Water/, /Water/]);
});

test("the Records list loads further pages as it scrolls", async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  // Together, the demo surveys have more logs than one page holds.
  await preview.queryDatabase("UPDATE log SET expeditionId = (SELECT activeExpeditionId FROM settings)");
  await preview.queryDatabase("UPDATE log SET title = 'Oldest' WHERE observedAt = (SELECT min(observedAt) FROM log)");
  await preview.openTab("Records");
  await page.getByTestId("record-row").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole("button", { name: "Oldest" })).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
