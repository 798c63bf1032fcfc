import { test as baseTest, expect } from "@playwright/test";

import { PreviewPage, type StartOptions } from "./preview-page";

// Longer than the app's transitions, which run in JavaScript and so cannot be disabled by Playwright.
const TRANSITION_DURATION_MS = 500;

// React Native Paper asks for the native animation driver, which a phone has and a browser lacks.
const BROWSER_ONLY_WARNING = "Animated: `useNativeDriver` is not supported";

export interface PreviewTestOptions {
  /** What `preview.open()` uses for each option that it is not given. */
  defaultStartOptions: StartOptions;
}

interface PreviewFixtures {
  preview: PreviewPage;
  /** Writes artifacts/screenshots/{light,dark,small,large-text}/`name`.png. */
  takeScreenshot: (name: string) => Promise<void>;
  /** Every console error, console warning and uncaught error. A test fails unless it ends with none. */
  consoleProblems: string[];
}

export const test = baseTest.extend<PreviewTestOptions & PreviewFixtures>({
  defaultStartOptions: [{ dataset: "empty" }, { option: true }],

  preview: async ({ page, defaultStartOptions }, provide) => {
    await provide(new PreviewPage(page, defaultStartOptions));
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
        if (message.text().startsWith(BROWSER_ONLY_WARNING)) return;
        if (["error", "warning"].includes(message.type())) problems.push(message.text());
      });
      await provide(problems);
      expect(problems, "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
