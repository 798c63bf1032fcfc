import { offsetPosition } from "@test/builders";

import { openCameraTrap, startGuidance } from "./field-tool-actions";
import { startTrail } from "./recording-actions";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, preview }) => {
  await preview.open({ dataset: "demo" });
  const target = await openCameraTrap(page, preview);
  await preview.moveTo(offsetPosition(0, -200, target));
  await startGuidance(page, preview);
});

test("the Map shows a line and the bearing to the log", async ({ page }) => {
  await expect(page.getByText(/^(89|90|91)° E$/)).toBeVisible();
  await expect(page.getByTestId("map-guide-line")).toBeAttached();
});

test("the arrow points right when the user faces north and the log is east", async ({ page, preview }) => {
  await preview.walk(2, 0);

  await expect(page.getByTestId("compass-arrow")).toHaveAttribute("transform", /^rotate\((8[89]|9[0-3])\)$/);
});

test("guidance signals the arrival while a trail records", async ({ page, preview }) => {
  await startTrail(preview);

  await preview.walk(197, 90);

  await expect(page.getByText("You have arrived")).toBeVisible();
  await expect(page.getByText(/^0\.(19|20) km$/).filter({ visible: true })).toBeVisible();
});
