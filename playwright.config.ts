import { defineConfig, type PlaywrightTestOptions } from "@playwright/test";

import { findChromium } from "./e2e/support/find-chromium";
import type { PreviewTestOptions } from "./e2e/support/fixtures";
import type { StartOptions } from "./e2e/support/preview-page";

const port = process.env.PREVIEW_PORT ?? "8081";
const baseURL = `http://localhost:${port}`;

// The time that the preview's drawn status bar shows.
const SCREENSHOT_START_TIME = "09:41";

function createScreenshotProject(
  variant: string,
  startOptions: StartOptions,
  options: Partial<PlaywrightTestOptions> = {},
) {
  return {
    name: `screenshots-${variant}`,
    testDir: "e2e/screenshots",
    use: {
      deviceScaleFactor: 2,
      defaultStartOptions: { startTime: SCREENSHOT_START_TIME, ...startOptions },
      ...options,
    },
  };
}

export default defineConfig<PreviewTestOptions>({
  outputDir: "artifacts/playwright",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Ljubljana",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    createScreenshotProject("light", { dataset: "demo" }),
    createScreenshotProject("dark", { dataset: "demo" }, { colorScheme: "dark" }),
    createScreenshotProject("small", { dataset: "longNames" }, { viewport: { width: 320, height: 568 } }),
    createScreenshotProject("large-text", { dataset: "demo", textScale: "2" }),
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    env: { BROWSER: "none", CI: "1" },
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
