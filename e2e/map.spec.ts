import type { Page } from "@playwright/test";

import type { Position } from "@/data/geo";

import {
  dragOnMap,
  getCenter,
  getMap,
  getMapPoint,
  getMarker,
  getMetresPerPixel,
  longPressMap,
  tapMap,
  tapMarker,
  waitForStillMap,
  type PagePoint,
} from "./map-actions";
import { expect, test } from "./support/fixtures";
import type { PreviewPage } from "./support/preview-page";

const START_POINT = { x: 150, y: 350 };

/** Opens the map of a new expedition, centred on the user. */
async function openEmptyMap(page: Page, preview: PreviewPage, position?: Position): Promise<void> {
  await preview.open();
  if (position) await preview.moveTo(position);
  await preview.pressButton("Create an expedition");
  await preview.fillField("Name", "River Survey");
  await preview.pressButton("Save");
  await preview.openTab("Map");
  await getMarker(page, "Your position").waitFor();
  await waitForStillMap(page);
}

async function openDemoMap(page: Page, preview: PreviewPage): Promise<void> {
  await preview.open({ dataset: "demo" });
  await preview.openTab("Map");
  await waitForStillMap(page);
}

function getUserPoint(page: Page): Promise<PagePoint> {
  return getCenter(getMarker(page, "Your position"));
}

function expectNear(actual: PagePoint, expected: PagePoint, tolerance: number): void {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(tolerance);
}

test("a drag moves the map with the pointer", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  const { x, y } = await getUserPoint(page);

  await dragOnMap(page, START_POINT, { x: 100, y: 120 });

  // The first 8 to 16 pixels only tell a drag from a tap.
  expectNear(await getUserPoint(page), { x: x + 100, y: y + 120 }, 20);
});

test("a flick keeps the map moving after the release", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  const { y } = await getUserPoint(page);
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;
  // Explicit times give the flick a speed of 600 pixels per second on any machine.
  const dispatch = (type: "mousePressed" | "mouseMoved" | "mouseReleased", step: number) =>
    session.send("Input.dispatchMouseEvent", {
      type,
      x: 150,
      y: 350 + step * 6,
      button: "left",
      clickCount: 1,
      timestamp: startS + step / 100,
    });

  await dispatch("mousePressed", 0);
  for (let step = 1; step <= 10; step++) await dispatch("mouseMoved", step);
  await dispatch("mouseReleased", 10);
  await waitForStillMap(page);

  expect((await getUserPoint(page)).y - y).toBeGreaterThan(150);
});

test("the wheel zooms around the pointer", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  const { x, y } = await getUserPoint(page);

  await page.mouse.move(x - 40, y + 60);
  await page.mouse.wheel(0, -250);
  await waitForStillMap(page);

  expectNear(await getUserPoint(page), { x: x + 40, y: y - 60 }, 2);
});

test("a double tap zooms in by one level", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  const metresPerPixel = await getMetresPerPixel(page);

  await page.mouse.dblclick(START_POINT.x, START_POINT.y);

  await expect.poll(async () => metresPerPixel / (await getMetresPerPixel(page))).toBeCloseTo(2, 1);
});

test("spreading two fingers zooms in", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  const metresPerPixel = await getMetresPerPixel(page);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (gap: number) => [
    { x: 195, y: 420 - gap, id: 0 },
    { x: 195, y: 420 + gap, id: 1 },
  ];

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(50) });
  for (let gap = 55; gap <= 200; gap += 5) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getTouchPoints(gap) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  // The fingers end four times as far apart; the start of the move only identifies the gesture.
  expect(metresPerPixel / (await getMetresPerPixel(page))).toBeGreaterThan(2.5);
});

test("recentring brings back a position that was panned away", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  const userPoint = await getUserPoint(page);
  await dragOnMap(page, START_POINT, { x: 150, y: 200 });

  await preview.pressButton("Follow my position");
  await waitForStillMap(page);

  expectNear(await getUserPoint(page), userPoint, 5);
});

test("a long press across the antimeridian places a log at a western longitude", async ({ page, preview }) => {
  await openEmptyMap(page, preview, { lat: -16.8, lon: 179.9995 });

  await longPressMap(page, { eastM: 120 });

  await expect(page.getByText(/^-16\.\d+, -179\.999\d+$/)).toBeVisible();
});

test("a tap on a log previews it and leads to its Detail", async ({ page, preview }) => {
  await openDemoMap(page, preview);
  await tapMarker(page, getMarker(page, / log$/).first());

  await preview.pressButton(/^Open /);

  await expect(page.getByRole("button", { name: "Edit", exact: true })).toBeVisible();
});

test("a tap on a zone previews it", async ({ page, preview }) => {
  await openDemoMap(page, preview);

  await tapMarker(page, getMap(page).getByTestId("map-zone").last());

  await expect(page.getByRole("button", { name: /^Open / })).toContainText(/ (ha|k?m)/);
});

test("a tap on a cluster zooms in", async ({ page, preview }) => {
  await openDemoMap(page, preview);
  const metresPerPixel = await getMetresPerPixel(page);

  await tapMarker(page, getMarker(page, /^Group of/).first());

  await expect.poll(() => getMetresPerPixel(page)).toBeLessThan(metresPerPixel / 2);
});

test("two quick taps in draw mode add two vertices", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  await preview.pressButton("+ Zone");
  await page.getByRole("button", { name: "Finish" }).waitFor();
  const { x, y } = await getMapPoint(page);

  await page.mouse.click(x, y);
  await page.mouse.click(x + 30, y);

  await expect(getMarker(page, /^Point/)).toHaveCount(2);
});

test("a dragged vertex ends under the pointer", async ({ page, preview }) => {
  await openEmptyMap(page, preview);
  await preview.pressButton("+ Zone");
  await page.getByRole("button", { name: "Finish" }).waitFor();
  await tapMap(page, { eastM: -60 });
  const { x, y } = await getCenter(getMarker(page, "Point 1"));

  await dragOnMap(page, { x, y }, { x: 30, y: -90 });

  expectNear(await getCenter(getMarker(page, "Point 1")), { x: x + 30, y: y - 90 }, 2);
});
