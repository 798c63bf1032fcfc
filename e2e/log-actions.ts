import type { Page } from "@playwright/test";

import { expect } from "./support/fixtures";
import type { PreviewPage } from "./support/preview-page";

export async function createExpedition(preview: PreviewPage): Promise<void> {
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton("Save");
  await preview.pressButton("Open map");
}

export async function openLogForm(page: Page, preview: PreviewPage, category: string): Promise<void> {
  await preview.openTab("Map");
  await preview.pressButton("+ Log");
  await page.getByRole("radio", { name: category, exact: true }).click();
}

export async function recordMemo(page: Page, preview: PreviewPage, durationS: number): Promise<void> {
  await preview.pressButton("Record voice memo");
  await expect(page.getByRole("timer")).toBeVisible();
  await preview.advanceClock(durationS);
  await preview.pressButton("Stop memo");
  await expect(page.getByRole("button", { name: "Play memo 1" })).toBeVisible();
}

export async function openLogDetail(page: Page, preview: PreviewPage, title: string | RegExp): Promise<void> {
  await preview.openTab("Records");
  await page.getByRole("button", { name: title }).first().click();
}
