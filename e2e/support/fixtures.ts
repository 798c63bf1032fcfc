import { test as baseTest, expect } from "@playwright/test";

import type { DatasetName } from "@dev/preview/preview-options";

import { PreviewPage } from "./preview-page";

// Longer than the app's transitions, which run in JavaScript and so cannot be disabled by Playwright.
const TRANSITION_DURATION_MS = 500;

export interface PreviewTestOptions {
  /** What `preview.open()` loads when it is given no `dataset`. */
  defaultDataset: DatasetName;
}

interface PreviewFixtures {
  preview: PreviewPage;
  /** Writes artifacts/screenshots/{light,dark,small}/`name`.png. */
  takeScreenshot: (name: string) => Promise<void>;
  /** Every console error, console warning and uncaught error. A test fails unless it ends with none. */
  consoleProblems: string[];
}

export const test = baseTest.extend<PreviewTestOptions & PreviewFixtures>({
  defaultDataset: ["empty", { option: true }],

  preview: async ({ page, defaultDataset }, provide) => {
    await provide(new PreviewPage(page, defaultDataset));
  },

  takeScreenshot: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `artifacts/screenshots/${project.name.replace("screenshots-", "")}/${name}.png` });
    });
  },

  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (["error", "warning"].includes(message.type())) problems.push(message.text());
      });
      await provide(problems);
      expect(problems, "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
