import type { LocationFix } from "@/data/services/location-provider";
import { getDistanceM, getPathLengthM } from "@/utils/geo/distance";
import { buildFix, offsetPosition } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import { createGaussianSource } from "@test/gaussian-source";
import { buildFixAt, buildWalk, createRecordingDevice, readRecordedTotals } from "@test/recording-actions";

async function recordFixes(fixes: LocationFix[], gpsIntervalS = 5) {
  const { device, runtime } = await createRecordingDevice({ settings: { gpsIntervalS } });
  await device.locationProvider.deliverBatch(fixes);
  return readRecordedTotals(runtime);
}

async function recordAndStop(fixes: LocationFix[]) {
  const { device, runtime } = await createRecordingDevice();
  await device.locationProvider.deliverBatch(fixes);
  await runtime.recorder.stop();
  return readRecordedTotals(runtime);
}

function buildFixes(fixCount: number, build: (index: number) => LocationFix): LocationFix[] {
  return Array.from({ length: fixCount }, (_, index) => build(index));
}

describe("the base rule", () => {
  it("stores a point with an accuracy of 50 m", async () => {
    expect(await recordFixes([buildFixAt(0, 0, { accuracyM: 50 })])).toMatchObject({ pointCount: 1 });
  });

  it("drops a point with an accuracy above 50 m", async () => {
    expect(await recordFixes([buildFixAt(0, 0, { accuracyM: 50.1 })])).toMatchObject({ pointCount: 0 });
  });

  it("drops a point less than 3 m from the previous one", async () => {
    expect(await recordFixes([buildFixAt(0, 0), buildFixAt(5, 2.99)])).toMatchObject({ pointCount: 1 });
  });

  it("measures the 3 m from the previous stored point, not the previous fix", async () => {
    const totals = await recordFixes([buildFixAt(0, 0), buildFixAt(5, 2), buildFixAt(10, 3.01)]);

    expect(totals).toMatchObject({ pointCount: 2, distanceM: expect.closeTo(3.01) });
  });
});

describe("invalid fixes", () => {
  it.each([null, 0, -1, NaN])("drops a fix with accuracy %s", async (accuracyM) => {
    expect(await recordFixes([buildFixAt(0, 0, { accuracyM })])).toMatchObject({ pointCount: 0 });
  });

  it.each([{ lat: 91 }, { lon: -181 }, { lat: NaN }, { timestamp: NaN }, { timestamp: 1e17 }])(
    "drops a fix with %o and stores the next one",
    async (overrides) => {
      expect(await recordFixes([buildFixAt(0, 0, overrides), buildFixAt(5, 10)])).toMatchObject({ pointCount: 1 });
    },
  );

  it("records 11.1 m for (46, 14), (0, 0), (46.0001, 14)", async () => {
    const fixes = [buildFixAt(0, 0), buildFixAt(5, 0, { lat: 0, lon: 0 }), buildFixAt(10, 0, { lat: 46.0001 })];

    expect((await recordAndStop(fixes)).distanceM).toBeCloseTo(11.1, 1);
  });

  it("records across the antimeridian", async () => {
    const fixes = [buildFixAt(0, 0, { lat: 0, lon: 179.9999 }), buildFixAt(5, 0, { lat: 0, lon: -179.9999 })];

    expect((await recordFixes(fixes)).distanceM).toBeCloseTo(22.2, 1);
  });
});

describe("jumps", () => {
  it("drops a fix that implies more than 100 m/s", async () => {
    const totals = await recordAndStop([buildFixAt(0, 0), buildFixAt(5, 510), buildFixAt(10, 20)]);

    expect(totals).toMatchObject({ pointCount: 2, distanceM: expect.closeTo(20) });
  });

  it("stores a fix that implies 99 m/s", async () => {
    expect(await recordFixes([buildFixAt(0, 0), buildFixAt(5, 495)])).toMatchObject({ pointCount: 2 });
  });

  it("drops a jump that follows minutes of standing", async () => {
    const standingFixes = buildFixes(60, (index) => buildFixAt(index * 5, 0));

    expect(await recordAndStop([...standingFixes, buildFixAt(300, 2000)])).toMatchObject({ distanceM: 0 });
  });

  it("drops every fix of a 15 s excursion, although the later ones imply a lower speed", async () => {
    const totals = await recordAndStop([...buildWalk(3), ...buildWalk(3, 15, 700), ...buildWalk(3, 30, 60)]);

    expect(totals).toMatchObject({ pointCount: 6, segmentCount: 1, distanceM: expect.closeTo(80) });
  });

  it.each([1000, 50_000])("replaces a first point that is %d m off within 30 s", async (errorM) => {
    const totals = await recordFixes([buildFixAt(0, errorM), ...buildWalk(6, 5)]);

    expect(totals).toMatchObject({ pointCount: 6, segmentCount: 1, distanceM: expect.closeTo(50) });
  });

  it("replaces a wrong first point when the trail stops before 30 s have passed", async () => {
    const totals = await recordAndStop([buildFixAt(0, 50_000), ...buildWalk(3, 5)]);

    expect(totals).toMatchObject({ pointCount: 3, distanceM: expect.closeTo(20) });
  });

  it("keeps a first point that held for 30 s when the trail stops during a jump", async () => {
    const totals = await recordAndStop([buildFixAt(0, 0), buildFixAt(30, 0), ...buildWalk(2, 35, 5000)]);

    expect(totals).toMatchObject({ pointCount: 1, distanceM: 0 });
  });

  it("continues in a new segment after a jump that lasts 30 s", async () => {
    const totals = await recordAndStop([...buildWalk(5), ...buildWalk(8, 25, 5000)]);

    expect(totals).toEqual({ pointCount: 13, segmentCount: 2, distanceM: expect.closeTo(110), recordingTimeS: 60 });
  });
});

describe("the GPS interval", () => {
  const fixesEverySecond = buildFixes(21, (index) => buildFixAt(index, index * 5));

  it.each([
    { gpsIntervalS: 1, pointCount: 21 },
    { gpsIntervalS: 5, pointCount: 6 },
    { gpsIntervalS: 10, pointCount: 3 },
  ])("stores $pointCount of 21 fixes at $gpsIntervalS s", async ({ gpsIntervalS, pointCount }) => {
    expect(await recordFixes(fixesEverySecond, gpsIntervalS)).toMatchObject({ pointCount });
  });

  it("drops a fix that comes before 0.8 of the interval", async () => {
    expect(await recordFixes([buildFixAt(0, 0), buildFixAt(3.999, 10)])).toMatchObject({ pointCount: 1 });
  });

  it("stores the last fix on stop, even before the interval has passed", async () => {
    expect(await recordAndStop([buildFixAt(0, 0), buildFixAt(2, 10)])).toMatchObject({ pointCount: 2 });
  });
});

describe("stationary drift", () => {
  const NOISE_CORRELATION = 0.9;

  /** 30 minutes at rest, with first-order Gauss-Markov errors of `noiseM` on each axis. */
  function buildStandingFixes(noiseM: number, seed: number): LocationFix[] {
    const getGaussian = createGaussianSource(seed);
    const advanceError = (errorM: number) =>
      NOISE_CORRELATION * errorM + Math.sqrt(1 - NOISE_CORRELATION ** 2) * noiseM * getGaussian();
    let northM = 0;
    let eastM = 0;
    return buildFixes(360, (index) => {
      northM = advanceError(northM);
      eastM = advanceError(eastM);
      // Receivers report the radius that holds 68% of the errors.
      const accuracyM = 1.5 * noiseM;
      const speedMps = Math.abs(0.05 * getGaussian());
      return buildFixAt(index * 5, 0, { ...offsetPosition(northM, eastM), accuracyM, speedMps });
    });
  }

  function getBaseRuleDistanceM(fixes: LocationFix[]): number {
    const points: LocationFix[] = [];
    for (const fix of fixes) {
      const previous = points.at(-1);
      if (!previous || getDistanceM(previous, fix) >= 3) points.push(fix);
    }
    return getPathLengthM(points);
  }

  it.each([3, 4, 5, 6, 8])("adds at most a quarter of the base rule's distance at %d m of noise", async (noiseM) => {
    const fixes = buildStandingFixes(noiseM, noiseM);

    expect((await recordAndStop(fixes)).distanceM).toBeLessThanOrEqual(getBaseRuleDistanceM(fixes) / 4);
  });

  it.each([
    { timeS: 5, northM: 9.9, pointCount: 1 },
    { timeS: 5, northM: 10.1, pointCount: 2 },
    { timeS: 200, northM: 10.1, pointCount: 2 },
  ])(
    "has $pointCount point(s) after a 5 m fix at rest, $northM m and $timeS s on",
    async ({ timeS, northM, pointCount }) => {
      const fixes = [buildFixAt(0, 0), buildFixAt(timeS, northM, { speedMps: 0.19 })];

      expect(await recordFixes(fixes)).toMatchObject({ pointCount });
    },
  );

  it.each([
    { northM: 14.9, pointCount: 1 },
    { northM: 15.1, pointCount: 2 },
  ])(
    "has $pointCount point(s) when 5 m fixes at rest oscillate and then reach $northM m",
    async ({ northM, pointCount }) => {
      const fixes = [0, 8, -8, northM].map((fixNorthM, index) => buildFixAt(index * 5, fixNorthM, { speedMps: 0 }));

      expect(await recordFixes(fixes)).toMatchObject({ pointCount });
    },
  );

  it("records a slow walk of 21 m and back on a phone that reports speed 0", async () => {
    const fixes = buildFixes(29, (index) =>
      buildFixAt(index * 5, 21 - Math.abs(21 - index * 1.5), { accuracyM: 10, speedMps: 0 }),
    );

    expect((await recordAndStop(fixes)).distanceM).toBeCloseTo(42);
  });

  it("records under 20 m for 360 fixes within 8 m of one point at speed 0", async () => {
    const fixes = buildFixes(360, (index) =>
      buildFix({
        ...offsetPosition(8 * Math.sin(index * 2.4), 8 * Math.cos(index * 2.4)),
        timestamp: TEST_START_TIME + index * 5000,
        accuracyM: 10,
        speedMps: 0,
      }),
    );

    expect((await recordAndStop(fixes)).distanceM).toBeLessThan(20);
  });

  it("loses nothing of a slow search of a plot at 0.3 m/s", async () => {
    const fixes = buildFixes(240, (index) =>
      buildFixAt(index * 5, 0, {
        ...offsetPosition(10 * Math.sin(index * 0.15), 10 * Math.cos(index * 0.15)),
        accuracyM: 10,
        speedMps: 0.3,
      }),
    );

    expect((await recordFixes(fixes)).distanceM).toBeCloseTo(getBaseRuleDistanceM(fixes));
  });

  it("keeps the length of a straight walk on a phone that reports speed 0", async () => {
    const fixes = buildFixes(42, (index) => buildFixAt(index * 5, index * 7, { accuracyM: 15, speedMps: 0 }));

    expect((await recordAndStop(fixes)).distanceM).toBeCloseTo(287);
  });

  it.each([null, -1])("applies only the base rule at speed %s", async (speedMps) => {
    expect(await recordFixes([buildFixAt(0, 0), buildFixAt(5, 4, { speedMps })])).toMatchObject({ pointCount: 2 });
  });
});
