import fc from "fast-check";

import { offsetPosition } from "@test/builders";

import { toCoordinate } from "../distance";
import { simplifyPath } from "../simplify-path";

const offsetArbitrary = fc.integer({ min: -500, max: 500 });
const positionArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([northM, eastM]) => offsetPosition(northM, eastM));

it("drops a position within the tolerance of a straight line", () => {
  expect(simplifyPath([offsetPosition(0), offsetPosition(50, 1), offsetPosition(100)], 2)).toHaveLength(2);
});

it("treats a line across the antimeridian as straight", () => {
  const positions = [179.999, -179.999, -179.998].map((lon) => ({ lat: 0, lon }));

  expect(simplifyPath(positions, 2)).toHaveLength(2);
});

it("keeps every corner of a zigzag of 50,000 positions", () => {
  const positions = Array.from({ length: 50_000 }, (_, index) => offsetPosition(index * 10, (index % 2) * 20));

  expect(simplifyPath(positions, 2)).toHaveLength(50_000);
});

it("keeps both ends of any path", () => {
  fc.assert(
    fc.property(fc.array(positionArbitrary, { maxLength: 600, size: "max" }), (positions) => {
      const coordinates = positions.map(toCoordinate);

      const line = simplifyPath(positions, 100);

      expect([line.at(0), line.at(-1)]).toEqual([coordinates.at(0), coordinates.at(-1)]);
    }),
  );
});
