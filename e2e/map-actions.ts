import { expect, type Locator, type Page } from "@playwright/test";

const LONG_PRESS_DURATION_MS = 700;
const STILLNESS_INTERVAL_MS = 250;
const METRES_PER_UNIT: Record<string, number> = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };

export interface PagePoint {
  x: number;
  y: number;
}

/** Metres from the centre of the map. */
export interface MapOffset {
  eastM?: number;
  northM?: number;
}

/** The topmost interactive map, with its controls. */
export function getMap(page: Page): Locator {
  return page.getByTestId("map").filter({ visible: true }).last();
}

/** A marker by its accessible name, such as "Wildlife log", "Group of 3 logs", "Point 1" or "Your position". */
export function getMarker(page: Page, name: string | RegExp): Locator {
  return getMap(page).getByRole("img", { name, exact: true });
}

async function getBox(locator: Locator) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} has no bounding box`);
  return box;
}

export async function getCenter(locator: Locator): Promise<PagePoint> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function waitForStillMap(page: Page): Promise<void> {
  const gridMap = getMap(page).getByTestId("grid-map");
  await expect(async () => {
    const markup = await gridMap.innerHTML();
    await page.waitForTimeout(STILLNESS_INTERVAL_MS);
    expect((await gridMap.innerHTML()) === markup, "the map is still").toBe(true);
  }).toPass();
}

/** Reads the scale from the scale bar, as a user does. */
export async function getMetresPerPixel(page: Page): Promise<number> {
  await waitForStillMap(page);
  const scaleBar = getMarker(page, /^Scale/);
  const [value, unit = ""] = (await scaleBar.innerText()).split(" ");
  return (Number(value) * (METRES_PER_UNIT[unit] ?? NaN)) / (await getBox(scaleBar)).width;
}

export async function getMapPoint(page: Page, { eastM = 0, northM = 0 }: MapOffset = {}): Promise<PagePoint> {
  const metresPerPixel = await getMetresPerPixel(page);
  const { x, y } = await getCenter(getMap(page));
  return { x: x + eastM / metresPerPixel, y: y - northM / metresPerPixel };
}

export async function tapMap(page: Page, offset?: MapOffset): Promise<void> {
  const { x, y } = await getMapPoint(page, offset);
  await page.mouse.click(x, y);
}

export async function longPressMap(page: Page, offset?: MapOffset): Promise<void> {
  const { x, y } = await getMapPoint(page, offset);
  await page.mouse.click(x, y, { delay: LONG_PRESS_DURATION_MS });
}

/** Markers take no pointer events of their own, so `Locator.click` would wait for ever. */
export async function tapMarker(page: Page, marker: Locator): Promise<void> {
  await waitForStillMap(page);
  const { x, y } = await getCenter(marker);
  await page.mouse.click(x, y);
}

/** Drags by `delta` pixels, and rests before the release so that no fling follows. */
export async function dragOnMap(page: Page, start: PagePoint, delta: PagePoint): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + delta.x, start.y + delta.y, { steps: 20 });
  await page.waitForTimeout(STILLNESS_INTERVAL_MS);
  await page.mouse.move(start.x + delta.x, start.y + delta.y);
  await page.mouse.up();
  await waitForStillMap(page);
}
