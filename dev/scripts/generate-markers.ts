// Writes the marker images of Google's map. Run it with `npx tsx dev/scripts/generate-markers.ts`; it needs Chromium.
import { readFileSync } from "node:fs";

import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { chromium } from "@playwright/test";

import {
  CLUSTER_IMAGE_COUNTS,
  MARKER_COLOURS,
  MARKER_SHADOW,
  MARKER_SIZES,
  SELECTION_FILL,
} from "@/constants/map-style";
import { LOG_CATEGORY_STYLES } from "@/constants/record-styles";

import { findChromium } from "../../e2e/support/find-chromium";

const OUTPUT_DIRECTORY = "src/assets/markers";
const DENSITY_SUFFIXES = { 1: "", 2: "@2x", 3: "@3x" };
const FONT_PATHS = {
  Icons: "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf",
  Inter: "node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
};
const SHADOW_MARGIN = 4;

interface MarkerImage {
  name: string;
  diameter: number;
  css: string;
  text?: string;
}

function formatClusterCount(count: number): string {
  if (count < 10) return String(count);
  return count < 1000 ? `${count}+` : `${count / 1000}k+`;
}

function getClusterFontSize(count: number): number {
  const { length } = formatClusterCount(count);
  if (length === 1) return 13;
  return length === 3 ? 11 : 9;
}

const { border, cluster, position, selection } = MARKER_COLOURS;

const MARKER_IMAGES: MarkerImage[] = [
  ...Object.entries(LOG_CATEGORY_STYLES).map(([category, { icon, colour }]) => ({
    name: `log-${category}`,
    diameter: MARKER_SIZES.log,
    css: `background: ${colour}; font: ${MARKER_SIZES.logIcon}px/1 Icons`,
    text: String.fromCodePoint(glyphMap[icon]),
  })),
  ...CLUSTER_IMAGE_COUNTS.map((count) => ({
    name: `cluster-${count}`,
    diameter: MARKER_SIZES.cluster,
    css: `background: ${cluster}; font: ${getClusterFontSize(count)}px/1 Inter`,
    text: formatClusterCount(count),
  })),
  { name: "position", diameter: MARKER_SIZES.position, css: `background: ${position}; border-width: 3px` },
  {
    name: "selection",
    diameter: MARKER_SIZES.selection,
    css: `background: ${SELECTION_FILL}; border-color: ${selection}; box-shadow: none`,
  },
  { name: "vertex", diameter: MARKER_SIZES.vertex, css: `background: ${border}; border: 3px solid ${cluster}` },
  { name: "vertex-last", diameter: MARKER_SIZES.vertex, css: `background: ${cluster}; border-width: 3px` },
];

function createPage(): string {
  const fontFaces = Object.entries(FONT_PATHS).map(
    ([family, path]) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(path, "base64")}) }`,
  );
  const markers = MARKER_IMAGES.map(
    ({ name, diameter, css, text = "" }) =>
      `<div id="${name}"><p style="width: ${diameter}px; height: ${diameter}px; ${css}">${text}</p></div>`,
  );
  return `<style>${fontFaces.join("")}
    div { float: left; padding: ${SHADOW_MARGIN}px }
    p { display: grid; place-items: center; box-sizing: border-box; margin: 0; color: ${border};
        border: 2px solid ${border}; border-radius: 50%; box-shadow: ${MARKER_SHADOW} }
  </style>${markers.join("")}`;
}

async function generateMarkers(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const [density, suffix] of Object.entries(DENSITY_SUFFIXES)) {
      const page = await browser.newPage({ deviceScaleFactor: Number(density), viewport: { width: 1600, height: 80 } });
      await page.setContent(createPage());
      for (const { name } of MARKER_IMAGES) {
        const path = `${OUTPUT_DIRECTORY}/${name}${suffix}.png`;
        await page.locator(`#${name}`).screenshot({ path, omitBackground: true });
      }
    }
  } finally {
    await browser.close();
  }
}

void generateMarkers();
