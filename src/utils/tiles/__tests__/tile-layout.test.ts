import fc from "fast-check";

import { buildOfflineMap } from "@test/offline-map-builders";

import { listAddresses } from "../tile-address";
import { getCoveredShare, layOutTiles, MAX_VISIBLE_TILE_COUNT } from "../tile-layout";

const VIEWPORT = { center: { lat: 46, lon: 14 }, zoom: 14, width: 390, height: 844 };
const WORLD_MAP = buildOfflineMap({ west: -180, south: -85, east: 180, north: 85, minZoom: 0, maxZoom: 18 });

it("lists the tiles that the viewport shows", () => {
  expect(layOutTiles(buildOfflineMap(), VIEWPORT)?.range).toEqual({
    zoom: 14,
    minX: 8828,
    maxX: 8829,
    minY: 5827,
    maxY: 5830,
  });
});

it("enlarges the tiles of the highest zoom past it", () => {
  const layout = layOutTiles(buildOfflineMap(), { ...VIEWPORT, zoom: 18 });

  expect(layout?.range?.zoom).toBe(15);
  expect(layout?.getTileFrame({ zoom: 15, x: 17658, y: 11657 }).width).toBe(2048);
});

it("clips the map to its bounds", () => {
  const layout = layOutTiles(buildOfflineMap({ west: 14, north: 46 }), VIEWPORT);

  expect(layout?.frame).toEqual({
    left: expect.closeTo(195),
    top: expect.closeTo(422),
    width: expect.closeTo(195),
    height: expect.closeTo(422),
  });
});

it("lays out nothing outside the bounds", () => {
  expect(layOutTiles(buildOfflineMap(), { ...VIEWPORT, center: { lat: 10, lon: 14 } })).toBeNull();
});

it("lists no tiles far below the lowest zoom of a large map", () => {
  expect(layOutTiles(buildOfflineMap(), { ...VIEWPORT, zoom: 8 })).toMatchObject({ range: null });
});

it("continues a world map across the antimeridian", () => {
  const layout = layOutTiles(WORLD_MAP, { ...VIEWPORT, center: { lat: 0, lon: 179 }, zoom: 3 });

  expect(layout?.range).toMatchObject({ minX: 7, maxX: 8 });
});

it("covers any viewport with a bounded number of tiles", () => {
  const viewportArbitrary = fc.record({
    center: fc.record({ lat: fc.integer({ min: -60, max: 60 }), lon: fc.integer({ min: -180, max: 180 }) }),
    zoom: fc.integer({ min: 500, max: 2200 }).map((value) => value / 100),
  });
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const layout = layOutTiles(WORLD_MAP, { ...VIEWPORT, ...viewport });
      const frames = layout?.range ? listAddresses(layout.range).map(layout.getTileFrame) : [];
      expect(frames.length).toBeLessThanOrEqual(MAX_VISIBLE_TILE_COUNT);
      expect(Math.min(...frames.map(({ left }) => left))).toBeLessThanOrEqual(0.001);
      expect(Math.min(...frames.map(({ top }) => top))).toBeLessThanOrEqual(0.001);
      expect(Math.max(...frames.map(({ left, width }) => left + width))).toBeGreaterThanOrEqual(389.999);
      expect(Math.max(...frames.map(({ top, height }) => top + height))).toBeGreaterThanOrEqual(843.999);
    }),
  );
});

it.each([
  { west: 13, expectedShare: 1 },
  { west: 14, expectedShare: 0.5 },
  { west: 14.5, expectedShare: 0 },
])("covers $expectedShare of the viewport when its western edge is $west°", ({ west, expectedShare }) => {
  expect(getCoveredShare(buildOfflineMap({ west }), VIEWPORT)).toBeCloseTo(expectedShare, 6);
});
