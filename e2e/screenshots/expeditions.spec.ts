import { pickDay } from "../expedition-actions";
import { test } from "../support/fixtures";

const RIVER_SURVEY_CARD = /^River Survey/;

test("first launch", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ dataset: "empty" });
  await takeScreenshot("expeditions-empty");
  await preview.openTab("Records");
  await takeScreenshot("no-active-expedition");
  await preview.pressButton("Go to Expeditions");
  await preview.pressButton("Create an expedition");
  await pickDay(page, "Start date", 20);
  await pickDay(page, "End date", 19);
  await preview.pressButton("Save");
  await takeScreenshot("expedition-form-invalid");
  await preview.pressButton("Clear End date");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton(/^End date/);
  await takeScreenshot("expedition-form-date-picker");
  await preview.pressButton("Dismiss");
  await preview.setOptions({ storage: "full" });
  await preview.pressButton("Save");
  await takeScreenshot("expedition-form-storage-full");
  await preview.pressButton("Close");
  await takeScreenshot("expedition-form-discard");
  await preview.pressButton("Keep editing");
  await preview.setOptions({ storage: "normal" });
  await preview.pressButton("Save");
  await page.getByText("Ready for the field").waitFor();
  await takeScreenshot("summary-empty");
  await preview.openTab("Records");
  await takeScreenshot("records-empty");
  await preview.openTab("Expeditions");
  await preview.pressButton("Back");
  await preview.pressButton("More for River Survey");
  await preview.pressButton("Archive");
  await takeScreenshot("expeditions-all-archived");
});

test("expedition list", async ({ preview, takeScreenshot }) => {
  await preview.open();
  await takeScreenshot("expeditions");
  await preview.pressButton(/^More for River Survey/);
  await takeScreenshot("expeditions-menu");
  await preview.pressButton("Delete");
  await takeScreenshot("expeditions-delete");
  await preview.pressButton("Cancel");
  await preview.pressButton(/^Archived/);
  await takeScreenshot("archive");
  await preview.pressButton(/^More for Spring/);
  await preview.pressButton("Restore");
  await takeScreenshot("archive-empty");
});

test("summary", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.pressButton(RIVER_SURVEY_CARD);
  await page.getByText("Trail distance").waitFor();
  await takeScreenshot("summary");
  await page.getByText("Zones by kind").scrollIntoViewIfNeeded();
  await takeScreenshot("summary-middle");
  await page.getByText(/^This expedition is only on this phone/).scrollIntoViewIfNeeded();
  await takeScreenshot("summary-end");
  await preview.pressButton("Edit");
  await takeScreenshot("expedition-form");
});

test("settings", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.pressButton("Settings");
  await takeScreenshot("settings");
  await page.getByText(/^The app goes online only/).scrollIntoViewIfNeeded();
  await takeScreenshot("settings-end");
});

test("records", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.setOptions({ database: "stalled" });
  await preview.openTab("Records");
  await takeScreenshot("records-loading");
  await preview.setOptions({ database: "normal" });
  await page.getByTestId("record-row").first().waitFor();
  await takeScreenshot("records-logs");
  await preview.pressButton("Select");
  await page.getByTestId("record-row").first().click();
  await takeScreenshot("records-selection");
  await preview.pressButton("Cancel");
  await preview.pressButton("Any date");
  await page.getByRole("radio", { name: "Last 7 days" }).click();
  await takeScreenshot("records-dates");
  await preview.pressButton("Done");
  await preview.pressButton("Sort");
  await takeScreenshot("records-sort");
  await page.getByRole("radio", { name: "Nearest first" }).click();
  await page.getByRole("radio", { name: /^Zones/ }).click();
  await takeScreenshot("records-zones");
  await page.getByRole("radio", { name: /^Trails/ }).click();
  await takeScreenshot("records-trails");
  await preview.fillField("Search", "lynx");
  await takeScreenshot("records-no-match");
  await preview.queryDatabase("ALTER TABLE trail RENAME TO renamedTrail");
  await preview.pressButton("Clear filters");
  await page.getByText("Couldn't load this").waitFor();
  await takeScreenshot("records-load-failed");
});
