import type { Page } from "@playwright/test";

/** Picks a day of the current month in the date field with this label. */
export async function pickDay(page: Page, label: string, dayOfMonth: number): Promise<void> {
  await page.getByRole("button", { name: `${label}:` }).click();
  // The calendar also mounts the neighbouring months, whose days have the same text.
  const yearAndMonthIndex = await page.evaluate(() => `${new Date().getFullYear()}-${new Date().getMonth()}`);
  await page.getByTestId(`react-native-paper-dates-day-${yearAndMonthIndex}-${dayOfMonth}`).click();
}
