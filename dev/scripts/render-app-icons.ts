// Writes the PNG files that app.config.ts names. Run it with `npm run icons` after changing app-icon-artwork.ts.
import { chromium } from "@playwright/test";

import { findChromium } from "../../e2e/support/find-chromium";
import { CANVAS_SIZE, centreBird, drawBackground, drawBird, drawSilhouette } from "./app-icon-artwork";

const OUTPUT_DIRECTORY = "src/assets/icons";

// Android may mask an adaptive icon to a circle of 66/108 of its width.
const ADAPTIVE_SCALE = 0.66;

const ICONS = [
  { name: "icon", sizePx: 1024, content: drawBackground() + centreBird(drawBird(), 1.16) },
  { name: "adaptive-background", sizePx: 432, content: drawBackground() },
  { name: "adaptive-foreground", sizePx: 432, content: centreBird(drawBird(), ADAPTIVE_SCALE) },
  { name: "adaptive-monochrome", sizePx: 432, content: centreBird(drawSilhouette(), ADAPTIVE_SCALE) },
  { name: "notification", sizePx: 96, content: centreBird(drawSilhouette(), 1.42) },
  {
    name: "splash",
    sizePx: 704,
    content: `<g style="clip-path: circle(510px at 512px 512px) view-box">${drawBackground()}</g>${centreBird(drawBird(), 1.02)}`,
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { name, sizePx, content } of ICONS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(
        `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${content}</svg>`,
      );
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
