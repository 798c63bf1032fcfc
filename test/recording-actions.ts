import type { LocationFix } from "@/data/services/location-provider";
import { listTrailSegments } from "@/database/repositories/segment-repository";
import type { AppRuntime } from "@/services/app-runtime";
import { getOpenSegmentDurationMs } from "@/services/recording/recording-time";

import { buildFix, EXPEDITION_ID, offsetPosition } from "./builders";
import { TEST_START_TIME } from "./fakes/fake-clock";
import { createSeededDevice, type SeedData, type SeededDevice } from "./seed";
import type { TestDevice } from "./test-device";

const WALK_STEP_M = 10;
const WALK_STEP_MS = 5000;

/** A fix `northM` north of `ORIGIN`, taken `timeS` after the start of the test. */
export function buildFixAt(timeS: number, northM: number, overrides: Partial<LocationFix> = {}): LocationFix {
  return buildFix({ ...offsetPosition(northM), timestamp: TEST_START_TIME + timeS * 1000, ...overrides });
}

/** Fixes 5 s and 10 m apart, heading north. */
export function buildWalk(fixCount: number, startTimeS = 0, startNorthM = 0): LocationFix[] {
  return Array.from({ length: fixCount }, (_, index) =>
    buildFixAt(startTimeS + (index * WALK_STEP_MS) / 1000, startNorthM + index * WALK_STEP_M),
  );
}

/** Advances the clock and delivers a fix to the running subscriptions for every 10 m, both ends included. */
export async function walkNorth(device: TestDevice, fromNorthM: number, toNorthM: number): Promise<void> {
  for (let northM = fromNorthM; northM <= toNorthM; northM += WALK_STEP_M) {
    device.clock.advance(WALK_STEP_MS);
    await device.locationProvider.emitFix(buildFix({ ...offsetPosition(northM), timestamp: device.clock.now() }));
  }
}

export function setTime({ device }: SeededDevice, timeS: number): void {
  device.clock.time = TEST_START_TIME + timeS * 1000;
}

export function deliverBatch({ device }: SeededDevice, fixes: LocationFix[]): Promise<void> {
  return device.locationProvider.deliverBatch(fixes);
}

export function runCommandAt(phone: SeededDevice, timeS: number, command: "pause" | "resume" | "stop"): Promise<void> {
  setTime(phone, timeS);
  return phone.runtime.recorder[command]();
}

export function startTrailAt(phone: SeededDevice, timeS: number): Promise<string> {
  setTime(phone, timeS);
  return phone.runtime.recorder.start(EXPEDITION_ID);
}

/** A process without a UI whose trail started at `TEST_START_TIME`. */
export async function createRecordingDevice(data: SeedData = {}): Promise<SeededDevice> {
  const seededDevice = await createSeededDevice(data);
  await seededDevice.runtime.recorder.start(EXPEDITION_ID);
  return seededDevice;
}

/** Kills the process and opens the next one, without a UI. */
export async function relaunchHeadless({ device }: SeededDevice): Promise<SeededDevice> {
  const nextDevice = device.relaunch();
  return { device: nextDevice, runtime: await nextDevice.openRuntime() };
}

export function listTrails({ database }: AppRuntime) {
  return database.selectFrom("trail").selectAll().orderBy("startedAt").execute();
}

export async function listTrailStates({ runtime }: SeededDevice) {
  return (await listTrails(runtime)).map(({ state }) => state);
}

export async function countJournalEvents({ runtime }: SeededDevice): Promise<number> {
  return (await runtime.database.selectFrom("recordingEvent").select("sortKey").execute()).length;
}

/** The stored totals of all trails together. */
export async function readRecordedTotals(runtime: AppRuntime) {
  const trails = await listTrails(runtime);
  const segments = (await Promise.all(trails.map(({ id }) => listTrailSegments(runtime.database, id)))).flat();
  const closedDurationMs = segments.reduce(
    (sum, { startedAt, endedAt }) => (startedAt === null || endedAt === null ? sum : sum + endedAt - startedAt),
    0,
  );
  const openDurationMs = getOpenSegmentDurationMs(runtime.recorder.status.get().storedTrail, runtime.clock.now());
  const { pointCount } = await runtime.database
    .selectFrom("trackPoint")
    .select(({ fn }) => fn.countAll<number>().as("pointCount"))
    .executeTakeFirstOrThrow();
  return {
    pointCount,
    segmentCount: segments.length,
    distanceM: trails.reduce((sum, { distanceM }) => sum + distanceM, 0),
    recordingTimeS: (closedDurationMs + openDurationMs) / 1000,
  };
}
