import type { MapInsets } from "@/data/services/map-renderer";
import { unprojectPoint } from "@/utils/geo/web-mercator";

import { fitCameraAroundControls } from "../controls-layout";
import { createScreenProjection } from "../screen-projection";

const SIZE = { width: 400, height: 800 };

/** Fits a rectangle in world units, and returns the screen point of its top right corner. */
function getFittedCorner(width: number, height: number, insets: MapInsets = { top: 50, bottom: 250 }) {
  const bounds = { minX: 0.5, minY: 0.5, maxX: 0.5 + width, maxY: 0.5 + height };
  const { toPoint } = createScreenProjection(fitCameraAroundControls(bounds, { size: SIZE, insets }), SIZE);
  const { x, y } = toPoint(unprojectPoint({ x: bounds.maxX, y: bounds.minY }));
  return { x: Math.round(x), y: Math.round(y) };
}

it("fits tall content beside the column of buttons", () => {
  expect(getFittedCorner(0.003, 0.004).x).toBe(320);
});

it("fits wide content below the column of buttons", () => {
  expect(getFittedCorner(0.004, 0.002)).toEqual({ x: 364, y: 294 });
});

it("uses the whole width when the buttons form a row", () => {
  expect(getFittedCorner(0.004, 0.001, { top: 400, bottom: 200 }).x).toBe(364);
});
