import { offsetPosition } from "@test/builders";

import { ElevationProfileBuilder, MAX_PROFILE_SAMPLE_COUNT } from "../elevation-profile";

/** One list of heights per segment, with the points 10 m apart. */
function buildProfile(...segments: (number | null)[][]) {
  const builder = new ElevationProfileBuilder((segments.flat().length - segments.length) * 10);
  segments.forEach((altitudes, segment) =>
    altitudes.forEach((altitudeM, index) => builder.addPoint({ segment, altitudeM, ...offsetPosition(index * 10) })),
  );
  return builder.getProfile();
}

it("sums a climb in small steps up to its summit", () => {
  expect(buildProfile([100, 104, 108, 112, 115, 100])).toMatchObject({ ascentM: 15, descentM: 15 });
});

it("counts no ascent or descent for noise under 10 m", () => {
  expect(buildProfile([100, 104, 97, 105, 96, 100])).toMatchObject({ ascentM: 0, descentM: 0 });
});

it("counts no ascent between segments", () => {
  expect(buildProfile([100, 120], [500, 530])).toMatchObject({ ascentM: 50 });
});

it("counts no distance between segments", () => {
  expect(buildProfile([100, 120], [500, 530])?.distanceM).toBeCloseTo(20);
});

it("skips points without a height but keeps their distance", () => {
  expect(buildProfile([-5, null, 30])?.samples).toEqual([
    { distanceM: 0, altitudeM: -5 },
    { distanceM: expect.closeTo(20), altitudeM: 30 },
  ]);
});

it("has no profile with fewer than two heights", () => {
  expect(buildProfile([null, 100, null])).toBeNull();
});

it("limits the samples of a long trail", () => {
  expect(buildProfile(new Array<number>(5000).fill(100))?.samples).toHaveLength(MAX_PROFILE_SAMPLE_COUNT);
});
