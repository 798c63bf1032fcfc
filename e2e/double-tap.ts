import type { Locator } from "@playwright/test";

const TAP_INTERVAL_MS = 150;

/** Taps twice just right of the centre of `control`. The second tap lands on whatever has appeared there since the first. */
export async function doubleTap(control: Locator): Promise<void> {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y } = await control.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + 0.6 * width, y: top + height / 2 };
  });
  await page.mouse.click(x, y);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.click(x, y);
}
