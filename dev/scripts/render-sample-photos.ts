// Regenerates dev/demo/sample-photos.json. Usage: CHROMIUM_PATH=$(which chromium) npx tsx dev/scripts/render-sample-photos.ts
import { writeFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { drawPhotoScene, PHOTO_HEIGHT, PHOTO_SCENES, PHOTO_WIDTH } from "../demo/photo-scenes";

async function renderSamplePhotos() {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT } });
  const base64Photos = [];
  for (const [index, scene] of PHOTO_SCENES.entries()) {
    await page.setContent(`<body style="margin: 0">${drawPhotoScene(scene, index + 1)}</body>`);
    base64Photos.push((await page.screenshot({ type: "jpeg", quality: 68 })).toString("base64"));
  }
  await browser.close();
  writeFileSync("dev/demo/sample-photos.json", `${JSON.stringify(base64Photos, null, 2)}\n`);
}

void renderSamplePhotos();
