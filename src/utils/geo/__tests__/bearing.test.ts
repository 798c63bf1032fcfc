import { getBearingDeg, getCompassPoint } from "../bearing";

it.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])("gives %j a bearing of %d° from the origin", (target, expectedBearingDeg) => {
  expect(getBearingDeg({ lat: 0, lon: 0 }, target)).toBe(expectedBearingDeg);
});

it("takes the short way across the antimeridian", () => {
  expect(getBearingDeg({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBe(90);
});

it.each([
  [22, "n"],
  [23, "ne"],
  [270, "w"],
  [359, "n"],
])("names a bearing of %d° %s", (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
