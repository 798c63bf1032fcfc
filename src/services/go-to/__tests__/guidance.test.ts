import fc from "fast-check";

import type { ZoneGeometryType } from "@/data/entities/zone";
import { getDistanceM, toCoordinate } from "@/utils/geo/distance";
import { buildFix, offsetPosition, ORIGIN } from "@test/builders";

import type { Destination } from "../destination";
import { detectArrival, getGuidance } from "../guidance";

const LOG: Destination = { name: "Camera trap", expeditionId: "", geometry: ORIGIN };

function buildZoneDestination(geometryType: ZoneGeometryType, offsetsM: [northM: number, eastM: number][]) {
  const coordinates = offsetsM.map((offset) => toCoordinate(offsetPosition(...offset)));
  return { ...LOG, geometry: { geometryType, coordinates } };
}

// An L, open to the north-east.
const L_OFFSETS_M: [number, number][] = [
  [0, 0],
  [0, 300],
  [100, 300],
  [100, 100],
  [300, 100],
  [300, 0],
];
const AREA = buildZoneDestination("polygon", L_OFFSETS_M);
const LINE = buildZoneDestination("line", L_OFFSETS_M);

const buildFixAt = (northM: number, eastM = 0) => buildFix({ ...offsetPosition(northM, eastM), accuracyM: 5 });

describe("getGuidance", () => {
  it("gives the distance and bearing to a log", () => {
    expect(getGuidance(LOG, offsetPosition(0, 120))).toMatchObject({
      distanceM: expect.closeTo(120, 0),
      bearingDeg: expect.closeTo(270, 0),
    });
  });

  it("leads to the nearest edge of a zone", () => {
    expect(getGuidance(AREA, offsetPosition(140, 250))).toMatchObject({
      distanceM: expect.closeTo(40, 0),
      bearingDeg: expect.closeTo(180, 0),
    });
  });

  it("does not close a line", () => {
    expect(getGuidance(LINE, offsetPosition(150, 0)).distanceM).toBeCloseTo(100, 0);
  });

  it("leads to a zone across the antimeridian", () => {
    const geometry: Destination["geometry"] = {
      geometryType: "polygon",
      coordinates: [
        [179.999, -1],
        [-179.999, -1],
        [-179.999, 1],
        [179.999, 1],
      ],
    };

    expect(getGuidance({ ...LOG, geometry }, { lat: 0, lon: -179.998 }).distanceM).toBeCloseTo(111, 0);
  });

  it("is never farther from a zone than from any of its vertices", () => {
    const offsetArbitrary = fc.tuple(fc.integer({ min: -2000, max: 2000 }), fc.integer({ min: -2000, max: 2000 }));
    fc.assert(
      fc.property(fc.array(offsetArbitrary, { minLength: 2 }), (offsetsM) => {
        const vertexDistancesM = offsetsM.map((offset) => getDistanceM(ORIGIN, offsetPosition(...offset)));
        const { distanceM } = getGuidance(buildZoneDestination("line", offsetsM), ORIGIN);
        expect(distanceM).toBeLessThan(Math.min(...vertexDistancesM) + 0.5);
      }),
    );
  });
});

describe("detectArrival", () => {
  it.each([
    ["arrives 9 m from a log", LOG, buildFixAt(9), false, true],
    ["does not arrive 11 m from a log", LOG, buildFixAt(11), false, false],
    ["stays arrived 19 m from a log", LOG, buildFixAt(19), true, true],
    ["departs 21 m from a log", LOG, buildFixAt(21), true, false],
    ["arrives inside an area", AREA, buildFixAt(50, 250), false, true],
    ["does not arrive 3 m outside an area", AREA, buildFixAt(-3, 50), false, false],
    ["does not arrive in the hollow of a concave area", AREA, buildFixAt(150, 150), false, false],
    ["arrives 9 m from a line", LINE, buildFixAt(-9, 50), false, true],
    ["does not arrive on a weak fix", LOG, buildFix({ ...ORIGIN, accuracyM: 80 }), false, false],
  ])("%s", (_title, destination, fix, hadArrived, expectedResult) => {
    expect(detectArrival(destination, fix, hadArrived)).toBe(expectedResult);
  });
});
