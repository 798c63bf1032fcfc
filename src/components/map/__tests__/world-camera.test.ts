import { findNearestPoint, getCameraTransform, panCamera, toWorldPoint, zoomCamera } from "../grid-map/world-camera";

// The world is 1,024 points wide at this zoom.
const CAMERA = { x: 0.5, y: 0.5, zoom: 2 };
const SIZE = { width: 400, height: 800 };

it("moves the camera against the finger", () => {
  expect(panCamera(CAMERA, 256, -128)).toEqual({ x: 0.25, y: 0.625, zoom: 2 });
});

it("stops a pan at the top of the world", () => {
  expect(panCamera(CAMERA, 0, 5000).y).toBe(0);
});

it("keeps the point under the fingers in place while zooming", () => {
  const focus = { x: 328, y: 144 };

  expect(toWorldPoint(zoomCamera(CAMERA, 3, focus, SIZE), focus, SIZE)).toEqual({ x: 0.625, y: 0.25 });
});

it.each([
  [30, 20],
  [-30, 2],
])("limits a zoom by %d levels to zoom %d", (zoomDelta, zoom) => {
  expect(zoomCamera(CAMERA, zoomDelta, { x: 200, y: 400 }, SIZE).zoom).toBe(zoom);
});

it("transforms drawn content to a later camera", () => {
  expect(getCameraTransform(CAMERA, { x: 0.75, y: 0.5, zoom: 3 })).toEqual([
    { translateX: -512 },
    { translateY: 0 },
    { scale: 2 },
  ]);
});

it("finds a vertex across the antimeridian", () => {
  expect(
    findNearestPoint(
      [
        { x: 0.5, y: 0.5 },
        { x: 0.001, y: 0.5 },
      ],
      { x: 0.999, y: 0.5 },
      24,
      2,
    ),
  ).toBe(1);
});

it("finds no vertex beyond the radius", () => {
  expect(findNearestPoint([{ x: 0.5, y: 0.5 }], { x: 0.53, y: 0.5 }, 24, 2)).toBe(-1);
});
