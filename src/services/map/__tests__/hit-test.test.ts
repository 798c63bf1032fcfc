import type { Position } from "@/data/geo";
import type { ClusterMarker, MapMarker, MapOverlays } from "@/data/services/map-renderer";
import { toCoordinate } from "@/utils/geo/distance";
import { buildLog, buildZone, offsetPosition, ORIGIN } from "@test/builders";

import { findHit, getClusterExpansionBounds } from "../hit-test";

// At zoom 17 and 46° N, a point is 0.83 m.
const ZOOM = 17;
const zone = buildZone({ id: "zone" });
const trail = {
  id: "trail:0",
  trailId: "trail",
  coordinates: [offsetPosition(50, -200), offsetPosition(50, 200)].map(toCoordinate),
};

function buildMarker(id: string, position: Position): MapMarker {
  return { type: "log", id, category: "water", position };
}

function buildCluster(spreadM: number): ClusterMarker {
  return { type: "cluster", id: "cluster", position: ORIGIN, logs: [buildLog(), buildLog(offsetPosition(spreadM))] };
}

function tap(position: Position, overlays: Partial<MapOverlays>) {
  return findHit({ markers: [], trails: [], zones: [], ...overlays }, position, ZOOM);
}

it("hits the nearer of two markers", () => {
  const markers = [buildMarker("far", offsetPosition(15)), buildMarker("near", offsetPosition(-10))];

  expect(tap(ORIGIN, { markers })).toEqual({ type: "log", id: "near" });
});

it("misses a marker that is more than 24 points away", () => {
  expect(tap(offsetPosition(21), { markers: [buildMarker("log", ORIGIN)] })).toBeNull();
});

it("hits a marker on the other side of the antimeridian", () => {
  const markers = [buildMarker("log", { lat: 0, lon: -179.99995 })];

  expect(tap({ lat: 0, lon: 179.99995 }, { markers })).toEqual({ type: "log", id: "log" });
});

it("prefers a marker to the trail under it", () => {
  const markers = [buildMarker("log", offsetPosition(60))];

  expect(tap(offsetPosition(50), { markers, trails: [trail] })).toEqual({ type: "log", id: "log" });
});

it("prefers a trail to the zone that it crosses", () => {
  expect(tap(offsetPosition(55, 50), { trails: [trail], zones: [zone] })).toEqual({ type: "trail", id: "trail" });
});

it("hits the smaller of two nested zones", () => {
  const coordinates = [offsetPosition(-500, -500), offsetPosition(-500, 900), offsetPosition(900, 0)].map(toCoordinate);

  expect(tap(offsetPosition(50, 50), { zones: [buildZone({ coordinates }), zone] })).toEqual({
    type: "zone",
    id: "zone",
  });
});

it("misses the area that a corridor bends around", () => {
  expect(tap(offsetPosition(50, 50), { zones: [buildZone({ geometryType: "line" })] })).toBeNull();
});

it("expands a cluster whose logs are 30 m apart", () => {
  expect(getClusterExpansionBounds(buildCluster(30), 15)).not.toBeNull();
});

it("does not expand a cluster whose logs are 1 m apart", () => {
  expect(getClusterExpansionBounds(buildCluster(1), 15)).toBeNull();
});

it("does not expand a cluster at the highest zoom", () => {
  expect(getClusterExpansionBounds(buildCluster(30), 20)).toBeNull();
});
