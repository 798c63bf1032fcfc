import type { Position } from "@/data/geo";
import { buildZone, offsetPosition, ORIGIN } from "@test/builders";

import { getPositionBounds } from "../bounds";
import { fitCamera } from "../camera";
import { getScaleBar } from "../scale-bar";
import { createScreenProjection } from "../screen-projection";
import { getViewport } from "../viewport";
import { placeZoneLabels } from "../zone-labels";

const FRAME = { size: { width: 400, height: 800 }, insets: { top: 200, bottom: 100 } };

function fitPositions(positions: Position[]) {
  const bounds = getPositionBounds(positions);
  if (!bounds) throw new RangeError("positions.length must be at least 1, received 0");
  return fitCamera(bounds, FRAME);
}

describe("fitCamera", () => {
  it("fits tall content between the panels, with 36 points of padding", () => {
    const positions = [offsetPosition(5000), ORIGIN];
    const { toPoint } = createScreenProjection(fitPositions(positions), FRAME.size);

    expect(positions.map((position) => Math.round(toPoint(position).y))).toEqual([236, 664]);
  });

  it("stops at zoom 17 for a single position", () => {
    expect(fitPositions([ORIGIN]).zoom).toBe(17);
  });

  it("takes the short way across the antimeridian", () => {
    expect(
      fitPositions([
        { lat: 0, lon: 179.9 },
        { lat: 0, lon: -179.7 },
      ]).center.lon,
    ).toBeCloseTo(-179.9, 6);
  });
});

it("keeps the viewport when the camera moves by a metre", () => {
  const moved = getViewport({ center: offsetPosition(1, 1), zoom: 17 }, FRAME.size);

  expect(moved).toEqual(getViewport({ center: ORIGIN, zoom: 17 }, FRAME.size));
});

it("draws a line across the antimeridian as one short edge", () => {
  const { toPoints } = createScreenProjection({ center: { lat: 0, lon: -180 }, zoom: 8 }, FRAME.size);

  expect(
    toPoints({
      coordinates: [
        [179.5, 0],
        [-179.5, 0],
      ],
    }).map(({ x }) => Math.round(x)),
  ).toEqual([109, 291]);
});

it.each([
  { units: "metric", zoom: 17, label: "50 m", width: 60 },
  { units: "metric", zoom: 12, label: "2 km", width: 75 },
  { units: "imperial", zoom: 17, label: "200 ft", width: 74 },
  { units: "imperial", zoom: 12, label: "1 mi", width: 61 },
] as const)("shows a $units scale of $label at zoom $zoom", ({ units, zoom, label, width }) => {
  expect(getScaleBar({ center: ORIGIN, zoom }, units)).toEqual({ label, width: expect.closeTo(width, 0) });
});

describe("placeZoneLabels", () => {
  function buildSquare(side: number) {
    const corners = [
      [0, 0],
      [side, 0],
      [side, side],
      [0, side],
      [0, 0],
    ] as const;
    return { zone: buildZone(), points: corners.map(([x, y]) => ({ x, y })) };
  }

  it("centres a label in its zone", () => {
    expect(placeZoneLabels([buildSquare(200)], [])).toMatchObject([{ x: 100, y: 100 }]);
  });

  it("moves a label away from a marker", () => {
    expect(placeZoneLabels([buildSquare(200)], [{ x: 100, y: 100 }])).toMatchObject([{ x: 100, y: 130 }]);
  });

  it("gives no label to a zone that is too small for one", () => {
    expect(placeZoneLabels([buildSquare(40)], [])).toEqual([]);
  });
});
