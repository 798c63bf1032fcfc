import type { ZoneShape } from "@/data/entities/zone";
import type { MapLog, MapMarker } from "@/data/services/map-renderer";
import { toCoordinate } from "@/utils/geo/distance";
import { buildLog, buildTrail, buildZone, EXPEDITION_ID, offsetPosition, ORIGIN } from "@test/builders";
import { createSeededDevice } from "@test/seed";

import { indexLogs } from "../cluster-logs";
import { loadMapTrails } from "../load-content";
import { indexPaths } from "../path-index";
import { selectOverlays, selectShape } from "../select-overlays";
import { getViewport } from "../viewport";

const SIZE = { width: 390, height: 780 };

function selectMarkers(logs: MapLog[], zoom: number, center = ORIGIN): MapMarker[] {
  return selectOverlays({ logs: indexLogs(logs), zones: [], trails: [] }, getViewport({ center, zoom }, SIZE)).markers;
}

function countLogs(markers: MapMarker[]): number[] {
  return markers.map((marker) => (marker.type === "cluster" ? marker.logs.length : 1));
}

/** `count` positions on a square lattice around `ORIGIN`. */
function createLattice(count: number, spacingM: number) {
  const side = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) =>
    offsetPosition((Math.floor(index / side) - side / 2) * spacingM, ((index % side) - side / 2) * spacingM),
  );
}

function createCircle(vertexCount: number, radiusM: number): ZoneShape {
  const angles = Array.from({ length: vertexCount }, (_, index) => (2 * Math.PI * index) / vertexCount);
  const positions = angles.map((angle) => offsetPosition(radiusM * Math.sin(angle), radiusM * Math.cos(angle)));
  return { geometryType: "polygon", coordinates: positions.map(toCoordinate) };
}

describe("logs", () => {
  const neighbours = [buildLog(), buildLog(offsetPosition(60))];

  it("shows a lone log with its category at its exact position", () => {
    expect(selectMarkers([buildLog({ id: "a", category: "water" })], 17)).toEqual([
      { type: "log", id: "a", category: "water", position: { lat: 46, lon: 14 } },
    ]);
  });

  it("clusters logs whose markers would overlap", () => {
    expect(countLogs(selectMarkers(neighbours, 15))).toEqual([2]);
  });

  it("separates the same logs at a higher zoom", () => {
    expect(countLogs(selectMarkers(neighbours, 17))).toEqual([1, 1]);
  });

  it("leaves out a log that is outside the viewport", () => {
    expect(selectMarkers([buildLog(offsetPosition(5000))], 17)).toEqual([]);
  });

  it("shows logs on both sides of the antimeridian", () => {
    const logs = [buildLog({ lat: 0, lon: 179.999 }), buildLog({ lat: 0, lon: -179.999 })];

    expect(countLogs(selectMarkers(logs, 17, { lat: 0, lon: 180 }))).toEqual([1, 1]);
  });

  it("puts 10,000 logs at one position into one cluster", () => {
    const logs = createLattice(10_000, 0).map((position) => buildLog(position));

    expect(countLogs(selectMarkers(logs, 20))).toEqual([10_000]);
  });

  it("counts every visible log in exactly one marker", () => {
    const logs = createLattice(10_000, 4).map((position) => buildLog(position));

    expect(countLogs(selectMarkers(logs, 17)).reduce((sum, count) => sum + count)).toBe(10_000);
  });

  it("passes at most 200 log markers when logs cover the view", () => {
    const logs = createLattice(10_000, 35).map((position) => buildLog(position));

    expect(selectMarkers(logs, 17).length).toBeLessThanOrEqual(200);
  });
});

describe("paths", () => {
  it("passes at most 4,000 vertices of zones and trails together", () => {
    const zigzag = createLattice(20_000, 3).map((position, index) => offsetPosition((index % 2) * 20, 0, position));
    const trails = indexPaths([{ id: "a:0", trailId: "a", coordinates: zigzag.map(toCoordinate) }]);
    const zones = indexPaths(Array.from({ length: 500 }, () => buildZone(createCircle(40, 100))));

    const overlays = selectOverlays({ logs: [], zones, trails }, getViewport({ center: ORIGIN, zoom: 17 }, SIZE));

    expect(
      [...overlays.zones, ...overlays.trails].flatMap(({ coordinates }) => coordinates).length,
    ).toBeLessThanOrEqual(4000);
  });

  it("loads one line per segment, without the track points", async () => {
    const trail = buildTrail({ id: "t" }, [
      [ORIGIN, offsetPosition(50)],
      [offsetPosition(150), offsetPosition(200)],
    ]);
    const { runtime } = await createSeededDevice({ trails: [trail] });
    await runtime.database.deleteFrom("trackPoint").execute();

    const paths = await loadMapTrails(runtime.database, EXPEDITION_ID);

    expect(paths.map(({ source }) => [source.id, source.coordinates.length])).toEqual([
      ["t:0", 2],
      ["t:1", 2],
    ]);
  });
});

describe("the shape of draw mode", () => {
  const viewport = getViewport({ center: ORIGIN, zoom: 17 }, SIZE);

  it("has a handle on each vertex, and marks the last", () => {
    const { handles } = selectShape(createCircle(3, 50), "#1F6FB2", viewport);

    expect(handles.map(({ index, isLast }) => [index, isLast])).toEqual([
      [0, false],
      [1, false],
      [2, true],
    ]);
  });

  it("has at most 97 handles for 5,000 vertices", () => {
    expect(selectShape(createCircle(5000, 100), "#1F6FB2", viewport).handles.length).toBeLessThanOrEqual(97);
  });

  it("has an outline of at most 490 vertices for 5,000", () => {
    expect(selectShape(createCircle(5000, 100), "#1F6FB2", viewport).coordinates.length).toBeLessThanOrEqual(490);
  });
});
