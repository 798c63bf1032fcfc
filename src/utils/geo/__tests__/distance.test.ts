import fc from "fast-check";

import { getDistanceM } from "../distance";

const positionArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

it("measures one degree of latitude as 111,195.08 m", () => {
  expect(getDistanceM({ lat: 46, lon: 14 }, { lat: 47, lon: 14 })).toBeCloseTo(111_195.08, 2);
});

it("measures antipodes as half the circumference", () => {
  expect(getDistanceM({ lat: 46, lon: 14 }, { lat: -46, lon: -166 })).toBeCloseTo(20_015_114, -1);
});

it("is symmetric", () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (from, to) => getDistanceM(from, to) === getDistanceM(to, from)),
  );
});

it("is never shortened by a detour", () => {
  const antipodalRoundingM = 1;

  fc.assert(
    fc.property(
      positionArbitrary,
      positionArbitrary,
      positionArbitrary,
      (from, via, to) => getDistanceM(from, to) <= getDistanceM(from, via) + getDistanceM(via, to) + antipodalRoundingM,
    ),
  );
});
