import { PNG } from "pngjs";

import {
  FLOOR_ELEVATION_M,
  getDetailedElevationM,
  getShoreDistanceM,
  getWoodlandIndex,
  interpolate,
  smoothStep,
} from "./landscape";
import { TILE_PIXEL_COUNT, type TileArea } from "./tile-area";

type Colour = readonly [red: number, green: number, blue: number];

const COLOURS = {
  meadow: [235, 239, 216],
  upland: [246, 237, 216],
  woodland: [193, 217, 175],
  shadow: [74, 92, 104],
  sunlight: [255, 253, 236],
  contour: [146, 112, 70],
  shore: [104, 160, 196],
  shallowWater: [172, 212, 232],
  deepWater: [140, 191, 222],
} as const;

const INDEX_CONTOUR_INTERVAL_M = 50;

/** One more than the tile on each axis, for the slope at its last pixels. */
const SAMPLE_COUNT = TILE_PIXEL_COUNT + 1;

function mixColours(base: Colour, overlay: Colour, opacity: number): Colour {
  return [
    interpolate(base[0], overlay[0], opacity),
    interpolate(base[1], overlay[1], opacity),
    interpolate(base[2], overlay[2], opacity),
  ];
}

/** The antialiased share of a pixel that lies within `radius` pixels of a line `distance` pixels away. */
function getCoverage(distance: number, radius: number): number {
  return Math.max(0, Math.min(1, radius + 0.5 - distance));
}

/** Lit from the north-west, as on printed maps. The slopes are rises per metre. */
function shadeColour(colour: Colour, eastSlope: number, southSlope: number): Colour {
  const illumination = (eastSlope + southSlope) / Math.SQRT2 - 0.22 * Math.hypot(eastSlope, southSlope);
  return illumination < 0
    ? mixColours(colour, COLOURS.shadow, 0.5 * Math.tanh(-1.5 * illumination))
    : mixColours(colour, COLOURS.sunlight, 0.66 * Math.tanh(2.6 * illumination));
}

function getContourOpacity(elevationM: number, risePerPixelM: number, zoom: number): number {
  const intervalM = zoom < 14 ? 25 : zoom < 16 ? 10 : 5;
  const level = Math.round(elevationM / intervalM);
  const distance = Math.abs(elevationM - level * intervalM) / risePerPixelM;
  const isIndexContour = (level * intervalM) % INDEX_CONTOUR_INTERVAL_M === 0;
  return isIndexContour ? 0.55 * getCoverage(distance, 0.95) : 0.34 * getCoverage(distance, 0.6);
}

function addWater(colour: Colour, shoreDistanceM: number, metresPerPixel: number): Colour {
  const waterColour = mixColours(COLOURS.shallowWater, COLOURS.deepWater, smoothStep(0, 170, -shoreDistanceM));
  const distance = shoreDistanceM / metresPerPixel;
  const filledColour = mixColours(colour, waterColour, getCoverage(distance, 0));
  return mixColours(filledColour, COLOURS.shore, 0.8 * getCoverage(Math.abs(distance), 0.65));
}

/** Returns a PNG of the land cover, hill shading, contour lines and water of one tile. */
export function paintRelief({ zoom, metresPerPixel, toLocalPoint }: TileArea): Buffer {
  const points = Array.from({ length: SAMPLE_COUNT ** 2 }, (_, index) =>
    toLocalPoint((index % SAMPLE_COUNT) + 0.5, Math.floor(index / SAMPLE_COUNT) + 0.5),
  );
  const elevationsM = points.map((point) => getDetailedElevationM(...point));
  const image = new PNG({ width: TILE_PIXEL_COUNT, height: TILE_PIXEL_COUNT });

  for (const [index, point] of points.entries()) {
    const pixelX = index % SAMPLE_COUNT;
    const pixelY = Math.floor(index / SAMPLE_COUNT);
    if (pixelX === TILE_PIXEL_COUNT || pixelY === TILE_PIXEL_COUNT) continue;
    const elevationM = elevationsM[index] ?? 0;
    const eastRiseM = (elevationsM[index + 1] ?? 0) - elevationM;
    const southRiseM = (elevationsM[index + SAMPLE_COUNT] ?? 0) - elevationM;
    const woodlandOpacity = smoothStep(0, 0.006 * metresPerPixel, getWoodlandIndex(...point, elevationM));

    let colour = mixColours(COLOURS.meadow, COLOURS.upland, smoothStep(10, 170, elevationM - FLOOR_ELEVATION_M));
    colour = mixColours(colour, COLOURS.woodland, woodlandOpacity);
    colour = shadeColour(colour, eastRiseM / metresPerPixel, southRiseM / metresPerPixel);
    colour = mixColours(
      colour,
      COLOURS.contour,
      getContourOpacity(elevationM, Math.hypot(eastRiseM, southRiseM), zoom),
    );
    colour = addWater(colour, getShoreDistanceM(...point), metresPerPixel);
    image.data.set([...colour, 255], 4 * (pixelY * TILE_PIXEL_COUNT + pixelX));
  }
  return PNG.sync.write(image, { deflateLevel: 1, filterType: 0 });
}
