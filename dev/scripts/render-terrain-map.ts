// Regenerates dev/demo/terrain-map.json. Usage: CHROMIUM_PATH=$(which chromium) npx tsx dev/scripts/render-terrain-map.ts
import { readFileSync, writeFileSync } from "node:fs";

import { chromium, type Page } from "@playwright/test";

import { projectPosition } from "@/utils/geo/web-mercator";
import { getTileCount, listAddresses, type TileAddress } from "@/utils/tiles/tile-address";
import { createMbtiles, type StoredTile } from "@test/mbtiles";

import { localPointToPosition } from "../demo/demo-center";
import { drawSymbols } from "./terrain/draw-symbols";
import { paintRelief } from "./terrain/paint-relief";
import { createTileArea, TILE_PIXEL_COUNT } from "./terrain/tile-area";

const MAP_RADIUS_M = 3000;
const WEBP_QUALITY = 70;
const FONT_DIRECTORY = "node_modules/@expo-google-fonts/inter";

/** The higher levels cover only the middle, which keeps the file small; the app enlarges lower tiles around them. */
const LEVELS = [
  { zoom: 13, radiusM: MAP_RADIUS_M },
  { zoom: 14, radiusM: MAP_RADIUS_M },
  { zoom: 15, radiusM: 1600 },
  { zoom: 16, radiusM: 1400 },
  { zoom: 17, radiusM: 500 },
];

function listLevelAddresses({ zoom, radiusM }: (typeof LEVELS)[number]): TileAddress[] {
  const northWest = projectPosition(localPointToPosition([-radiusM, radiusM]));
  const southEast = projectPosition(localPointToPosition([radiusM, -radiusM]));
  const toIndex = (fraction: number) => Math.floor(fraction * getTileCount(zoom));
  return listAddresses({
    zoom,
    minX: toIndex(northWest.x),
    maxX: toIndex(southEast.x),
    minY: toIndex(northWest.y),
    maxY: toIndex(southEast.y),
  });
}

function declareFont(style: string, path: string): string {
  const source = `url(data:font/ttf;base64,${readFileSync(`${FONT_DIRECTORY}/${path}`, "base64")})`;
  return `@font-face { font-family: Inter; font-style: ${style}; src: ${source} }`;
}

async function renderTile(page: Page, address: TileAddress): Promise<StoredTile> {
  const area = createTileArea(address);
  const markup = `<img src="data:image/png;base64,${paintRelief(area).toString("base64")}">
    <svg width="${TILE_PIXEL_COUNT}" height="${TILE_PIXEL_COUNT}">${drawSymbols(area)}</svg>`;
  await page.evaluate(async (html) => {
    document.body.innerHTML = html;
    await Promise.all([document.querySelector("img")?.decode(), ...[...document.fonts].map((font) => font.load())]);
  }, markup);
  // Playwright's own screenshots have no WebP format.
  const session = await page.context().newCDPSession(page);
  const { data } = await session.send("Page.captureScreenshot", { format: "webp", quality: WEBP_QUALITY });
  await session.detach();
  return { ...address, bytes: Buffer.from(data, "base64") };
}

async function renderTerrainMap() {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: TILE_PIXEL_COUNT, height: TILE_PIXEL_COUNT } });
  await page.setContent(`<style>body { margin: 0; overflow: hidden } body > * { position: absolute }
    ${declareFont("normal", "500Medium/Inter_500Medium.ttf")}
    ${declareFont("italic", "400Regular_Italic/Inter_400Regular_Italic.ttf")}</style>`);
  const tiles = [];
  for (const address of LEVELS.flatMap(listLevelAddresses)) tiles.push(await renderTile(page, address));
  await browser.close();

  const southWest = localPointToPosition([-MAP_RADIUS_M, -MAP_RADIUS_M]);
  const northEast = localPointToPosition([MAP_RADIUS_M, MAP_RADIUS_M]);
  const metadata = {
    name: "Alder Valley topo",
    format: "webp",
    attribution: "Invented terrain",
    bounds: [southWest.lon, southWest.lat, northEast.lon, northEast.lat].join(","),
  };
  const base64Mbtiles = createMbtiles({ metadata, tiles }).toString("base64");
  writeFileSync("dev/demo/terrain-map.json", `${JSON.stringify({ base64Mbtiles }, null, 2)}\n`);
}

void renderTerrainMap();
