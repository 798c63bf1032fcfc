import fc from "fast-check";

import { getDistanceM } from "../distance";
import { getMetresPerPoint, projectPosition, unprojectPoint } from "../web-mercator";

it("projects 45° N, 90° E to its EPSG:3857 position", () => {
  // The northing is 5,621,521.49 m in a world of 40,075,016.69 m.
  expect(projectPosition({ lat: 45, lon: 90 })).toEqual({ x: 0.75, y: expect.closeTo(0.359725037, 8) });
});

it("returns to within a millimetre of any position that it projects", () => {
  const positions = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(positions, (position) => getDistanceM(position, unprojectPoint(projectPosition(position))) < 0.001),
  );
});

it("projects a pole to the edge of the world", () => {
  expect(projectPosition({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 9);
});

it("wraps a point east of the antimeridian to a western longitude", () => {
  expect(unprojectPoint({ x: 1.25, y: 0.5 })).toEqual({ lat: 0, lon: -90 });
});

it("halves the metres per point at 60° N", () => {
  expect(getMetresPerPoint(60, 10) / getMetresPerPoint(0, 10)).toBeCloseTo(0.5, 9);
});
