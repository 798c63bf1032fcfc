import { mkdtempSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { PNG } from "pngjs";

import type { Position } from "@/data/geo";

import { runTool } from "./conformance/support/tools";

const IMAGE_SIZE = 600;
const CHECKER_SIZE = 50;
const MARK_RADIUS = 30;

/** The mark is off-centre, so that a mirrored map would move it. */
const MARK_X = 250;
const MARK_Y = 200;

/** The Web Mercator resolution of zoom 17. */
const PIXEL_SIZE_M = 1.194328566955879;

function drawSourceImage(): Buffer {
  const image = new PNG({ width: IMAGE_SIZE, height: IMAGE_SIZE });
  for (let y = 0; y < IMAGE_SIZE; y++) {
    for (let x = 0; x < IMAGE_SIZE; x++) {
      const isMark = Math.hypot(x + 0.5 - MARK_X, y + 0.5 - MARK_Y) < MARK_RADIUS;
      const isDarkSquare = (Math.floor(x / CHECKER_SIZE) + Math.floor(y / CHECKER_SIZE)) % 2 === 0;
      const colour = isMark ? [255, 0, 255] : isDarkSquare ? [200, 220, 190] : [235, 240, 220];
      image.data.set([...colour, 255], 4 * (y * IMAGE_SIZE + x));
    }
  }
  return PNG.sync.write(image);
}

/** Has GDAL write a map of zoom 15 to 17 with a magenta disc centred on `point`, and returns its path. */
export function createGdalMbtiles(parentDirectory: string, point: Position, tileFormat: string): string {
  const directory = mkdtempSync(join(parentDirectory, "map-"));
  const sourcePath = join(directory, "source.png");
  const mapPath = join(directory, "control-point.mbtiles");
  writeFileSync(sourcePath, drawSourceImage());

  // GDAL projects the point, so that the app's own projection has no part in the expected position.
  const projected = runTool(
    "gdaltransform",
    ["-s_srs", "EPSG:4326", "-t_srs", "EPSG:3857"],
    `${point.lon} ${point.lat}\n`,
  );
  const [pointXM = NaN, pointYM = NaN] = projected.split(" ").map(Number);
  const leftM = pointXM - MARK_X * PIXEL_SIZE_M;
  const topM = pointYM + MARK_Y * PIXEL_SIZE_M;
  const corners = [leftM, topM, leftM + IMAGE_SIZE * PIXEL_SIZE_M, topM - IMAGE_SIZE * PIXEL_SIZE_M].map(String);

  const georeferenceOptions = ["-a_srs", "EPSG:3857", "-a_ullr", ...corners];
  const formatOptions = ["-of", "MBTILES", "-co", `TILE_FORMAT=${tileFormat}`, "-co", "NAME=Control point"];
  runTool("gdal_translate", [...georeferenceOptions, ...formatOptions, sourcePath, mapPath]);
  runTool("gdaladdo", ["-r", "average", mapPath, "2", "4"]);
  return mapPath;
}

/** The centre of the box around the magenta pixels, which a marker on top of the disc does not move. */
export function findMarkCentre({ width, data }: PNG): { x: number; y: number } {
  const columns = new Set<number>();
  const rows = new Set<number>();
  for (let index = 0; index < data.length / 4; index++) {
    const [red = 0, green = 0, blue = 0] = data.subarray(4 * index, 4 * index + 3);
    if (Math.min(red, blue) - green < 110) continue;
    columns.add(index % width);
    rows.add(Math.floor(index / width));
  }
  const getMiddle = (indices: Set<number>) => (Math.min(...indices) + Math.max(...indices) + 1) / 2;
  return { x: getMiddle(columns), y: getMiddle(rows) };
}
