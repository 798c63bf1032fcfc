import type { LocalPoint } from "../../demo/demo-center";
import { getRiverEastM, LAKE } from "../../demo/terrain-model";
import { getDetailedElevationM, getShoreDistanceM, getWoodlandIndex, hashCell, isMarsh } from "./landscape";
import { TILE_PIXEL_COUNT, type TileArea } from "./tile-area";

const SYMBOL_SPACING_PX = 32;
const SUMMITS = [
  { name: "Beech Hill", start: [1150, 650] },
  { name: "Raven Top", start: [-1150, 950] },
  { name: "Hazel Knoll", start: [1400, -700] },
] as const;

const STREAM_SOURCES: LocalPoint[] = [
  [1350, -60],
  [1000, 1500],
  [-1350, 250],
  [-1250, -800],
  [-900, 1900],
  [1100, -1350],
  [-1500, -2100],
  [1400, 2400],
];

/** Each gets the label of the nearest index contour. */
const CONTOUR_LABEL_POINTS: LocalPoint[] = [
  [560, 380],
  [820, 1000],
  [900, 330],
  [1000, -620],
  [-620, 520],
  [-800, 1050],
  [-1120, 420],
  [-1150, -260],
  [1650, 250],
  [-1700, 1100],
];

function getGradient([eastM, northM]: LocalPoint) {
  const elevationM = getDetailedElevationM(eastM, northM);
  const eastSlope = getDetailedElevationM(eastM + 1, northM) - elevationM;
  const northSlope = getDetailedElevationM(eastM, northM + 1) - elevationM;
  return { elevationM, eastSlope, northSlope };
}

/** Follows the slope from `start` in 1 m steps, until it reaches `targetElevationM` or a summit. */
function followSlope(start: LocalPoint, targetElevationM: number): LocalPoint {
  let point = start;
  for (let stepCount = 0; stepCount < 600; stepCount++) {
    const { elevationM, eastSlope, northSlope } = getGradient(point);
    const stepScale = Math.sign(targetElevationM - elevationM) / Math.hypot(eastSlope, northSlope);
    point = [point[0] + eastSlope * stepScale, point[1] + northSlope * stepScale];
  }
  return point;
}

/** Runs downhill with a pull towards the river, so that it does not end in a hollow. */
function traceStream(source: LocalPoint): LocalPoint[] {
  const points = [source];
  for (let point = source; getShoreDistanceM(...point) > 1; points.push(point)) {
    const { eastSlope, northSlope } = getGradient(point);
    const eastPull = 0.13 * Math.sign(getRiverEastM(point[1]) - point[0]);
    const eastStep = eastPull - (eastSlope * eastPull < 0 ? eastSlope : 0);
    const northStep = 0.07 * Math.sin(point[0] / 23) + 0.05 * Math.sin(point[0] / 61) - northSlope;
    const stepScale = 3 / Math.hypot(eastStep, northStep);
    point = [point[0] + eastStep * stepScale, point[1] + northStep * stepScale];
  }
  return points;
}

const STREAMS = STREAM_SOURCES.map(traceStream);

function drawStream(area: TileArea, points: LocalPoint[]): string {
  const pixels = points.map((point) => area.toPixel(point).join(" "));
  return `<path class="stream" stroke-width="${area.zoom < 16 ? 2 : 3.5}" d="M${pixels.join("L")}"/>`;
}

function drawText(area: TileArea, point: LocalPoint, className: string, text: string, angleDeg = 0, offsetPx = 0) {
  const transform = `translate(${area.toPixel(point).join(" ")}) rotate(${angleDeg})`;
  return `<text class="${className}" y="${offsetPx}" transform="${transform}">${text}</text>`;
}

function drawSummit(area: TileArea, { name, start }: (typeof SUMMITS)[number]): string {
  const point = followSlope(start, Infinity);
  return (
    `<path d="M${area.toPixel(point).join(" ")}m0 -8l8 14h-16z" fill="#6b5334"/>` +
    drawText(area, point, "summit", name, 0, -24) +
    drawText(area, point, "contour", `${Math.round(getDetailedElevationM(...point))} m`, 0, 22)
  );
}

function drawContourLabel(area: TileArea, start: LocalPoint): string {
  const levelM = Math.round(getDetailedElevationM(...start) / 50) * 50;
  const point = followSlope(start, levelM);
  const { eastSlope, northSlope } = getGradient(point);
  return drawText(area, point, "contour", String(levelM), (Math.atan(eastSlope / northSlope) * 180) / Math.PI);
}

/** Trees and reeds, one to a cell so that none crosses the tile's edge. */
function drawVegetation(area: TileArea): string {
  let markup = "";
  for (let top = 0; top < TILE_PIXEL_COUNT; top += SYMBOL_SPACING_PX) {
    for (let left = 0; left < TILE_PIXEL_COUNT; left += SYMBOL_SPACING_PX) {
      const [column, row] = area.toLocalPoint(left, top).map(Math.round);
      const x = left + 8 + 16 * hashCell(column ?? 0, row ?? 0);
      const y = top + 8 + 16 * hashCell(row ?? 0, column ?? 0);
      const point = area.toLocalPoint(x, y);
      const isWoodland = getWoodlandIndex(...point, getDetailedElevationM(...point)) > 0.08;
      if (isMarsh(point)) markup += `<path class="reed" d="M${x} ${y}m-7 3h14m-7 0v-8m-3 8l-2 -5m8 5l2 -5"/>`;
      else if (isWoodland && getShoreDistanceM(...point) > 15 && (left + top) % (2 * SYMBOL_SPACING_PX) === 0) {
        markup += `<circle class="tree" cx="${x}" cy="${y}" r="3.6"/>`;
      }
    }
  }
  return markup;
}

const STYLE = `
  text { font: 21px Inter; text-anchor: middle; dominant-baseline: central; paint-order: stroke;
    stroke: #f3f1df; stroke-opacity: 0.75; stroke-width: 5; stroke-linejoin: round }
  .summit { fill: #4d3d28; font-size: 23px }
  .contour { fill: #85633a; font-size: 17px }
  .water { fill: #2c648c; font-style: italic; letter-spacing: 1.5px; stroke-opacity: 0 }
  .stream { fill: none; stroke: #86b8d8; stroke-linecap: round; stroke-linejoin: round }
  .reed { fill: none; stroke: #5d9bc0; stroke-width: 1.5; stroke-linecap: round; opacity: 0.8 }
  .tree { fill: none; stroke: #5f8c55; stroke-width: 1.5; opacity: 0.4 }`;

/** Returns the SVG markup of the symbols and labels of one tile. */
export function drawSymbols(area: TileArea): string {
  const layers = [`<style>${STYLE}</style>`, ...STREAMS.map((points) => drawStream(area, points))];
  if (area.zoom >= 15) layers.push(drawVegetation(area));
  if (area.zoom >= 14) {
    layers.push(...CONTOUR_LABEL_POINTS.map((point) => drawContourLabel(area, point)));
    layers.push(drawText(area, [getRiverEastM(1430), 1430], "water", "Alder River", -84, -26));
  }
  if (area.zoom >= 13) {
    layers.push(...SUMMITS.map((summit) => drawSummit(area, summit)));
    layers.push(drawText(area, [LAKE.eastM, LAKE.northM], "water", "Heron Lake"));
  }
  return layers.join("");
}
