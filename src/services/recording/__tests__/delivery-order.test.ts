import fc from "fast-check";

import type { LocationFix } from "@/data/services/location-provider";
import { listTrailSegments } from "@/database/repositories/segment-repository";
import type { AppRuntime } from "@/services/app-runtime";
import { computeSegmentTotals } from "@/utils/geo/segment-totals";
import { buildFixAt, createRecordingDevice, listTrails, relaunchHeadless, setTime } from "@test/recording-actions";

const RUN_COUNT = 60;

/** Mostly a walk, with weak fixes, drift, jumps, gaps and pauses mixed in. */
const stepArbitrary = fc.record({
  delayS: fc.constantFrom(1, 2, 5, 5, 5, 20, 20, 200, 301),
  stepM: fc.constantFrom(0, 2, 5, 10, 10, 10, 10, 30, -10, 5000),
  accuracyM: fc.constantFrom(5, 5, 5, 20, 80),
  speedMps: fc.constantFrom(null, 0, 1.4),
  togglesPause: fc.integer({ min: 0, max: 11 }).map((value) => value === 11),
  deliveryDelayS: fc.constantFrom(0, 0, 3, 30, 400, 100_000),
  isRepeated: fc.boolean(),
  isFollowedByKill: fc.integer({ min: 0, max: 15 }).map((value) => value === 15),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Action = { timeS: number } & ({ fix: LocationFix } | { command: "pause" | "resume" | "stop" | "kill" });

function scheduleActions(steps: Step[], isDeliveryOrdered: boolean): Action[] {
  const actions: Action[] = [];
  let timeS = 0;
  let northM = 0;
  let isPaused = false;
  for (const { delayS, stepM, accuracyM, speedMps, togglesPause, deliveryDelayS, ...faults } of steps) {
    timeS += delayS;
    northM += stepM;
    const fix = buildFixAt(timeS, northM, { accuracyM, speedMps });
    if (isDeliveryOrdered || faults.isRepeated) actions.push({ timeS, fix });
    if (!isDeliveryOrdered) actions.push({ timeS: timeS + deliveryDelayS, fix });
    if (!isDeliveryOrdered && faults.isFollowedByKill) actions.push({ timeS, command: "kill" });
    if (!togglesPause) continue;
    actions.push({ timeS: timeS + 0.5, command: isPaused ? "resume" : "pause" });
    isPaused = !isPaused;
  }
  actions.push({ timeS: timeS + 1, command: "stop" });
  return actions.sort((first, second) => first.timeS - second.timeS);
}

async function runActions(actions: Action[]): Promise<AppRuntime> {
  let phone = await createRecordingDevice();
  for (const action of actions) {
    setTime(phone, action.timeS);
    if ("fix" in action) await phone.device.locationProvider.deliverBatch([action.fix]);
    else if (action.command === "kill") phone = await relaunchHeadless(phone);
    else await phone.runtime.recorder[action.command]();
  }
  return phone.runtime;
}

async function readTrail(runtime: AppRuntime) {
  const { database } = runtime;
  const [trail] = await listTrails(runtime);
  const segments = await listTrailSegments(database, trail?.id ?? "");
  return {
    state: trail?.state,
    distanceM: trail?.distanceM,
    segments: segments.map(({ trailId, ...segment }) => segment),
    days: await database.selectFrom("segmentDay").select(["segment", "localDay", "distanceM"]).execute(),
    points: await database
      .selectFrom("trackPoint")
      .select(["segment", "pointIndex", "lat", "lon", "altitudeM", "accuracyM", "recordedAt"])
      .execute(),
  };
}

function recomputeTotals(trail: Awaited<ReturnType<typeof readTrail>>) {
  const segmentTotals = trail.segments.map(({ segment, utcOffsetMin }) => {
    const points = trail.points
      .filter((point) => point.segment === segment)
      .map((point) => ({ ...point, trailId: "" }));
    return computeSegmentTotals(points, utcOffsetMin);
  });
  return {
    distanceM: segmentTotals.reduce((sum, { distanceM }) => sum + distanceM, 0),
    segments: segmentTotals.map(({ pointCount, distanceM, simplifiedLine }, segment) => ({
      segment,
      pointCount,
      distanceM,
      simplifiedLine: JSON.stringify(simplifiedLine),
    })),
    days: segmentTotals.flatMap(({ distanceMByDay }, segment) =>
      [...distanceMByDay].map(([localDay, distanceM]) => ({ segment, localDay, distanceM })),
    ),
  };
}

const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: "max" });

it("stores the same trail whatever the delivery order, repeats and process kills", async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const expectedTrail = await readTrail(await runActions(scheduleActions(steps, true)));

      expect(await readTrail(await runActions(scheduleActions(steps, false)))).toEqual(expectedTrail);
    }),
    { numRuns: RUN_COUNT },
  );
});

it("keeps every total equal to a recomputation from the stored points", async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const trail = await readTrail(await runActions(scheduleActions(steps, false)));

      expect(trail).toMatchObject(recomputeTotals(trail));
    }),
    { numRuns: RUN_COUNT },
  );
});
