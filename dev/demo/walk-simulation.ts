import type { TrackPoint } from "@/data/entities/trail";
import { createId } from "@/utils/create-id";

import { localPointToPosition, type LocalPoint } from "./demo-center";
import type { SeededRandom } from "./seeded-random";
import type { FinishedTrail } from "./store-finished-trail";
import { getElevationM } from "./terrain-model";

export const POINT_INTERVAL_MS = 5000;
const STEP_LENGTH_M = 4.5;
const BREAK_DURATION_MS = 15 * 60_000;

interface Walker {
  eastM: number;
  northM: number;
  headingRad: number;
}

/** Turns a little toward `target`, with some wander, and takes one step. */
function stepToward(walker: Walker, target: LocalPoint, random: SeededRandom): LocalPoint {
  const turnRad = Math.atan2(target[1] - walker.northM, target[0] - walker.eastM) - walker.headingRad;
  walker.headingRad += 0.16 * Math.atan2(Math.sin(turnRad), Math.cos(turnRad)) + random.nextFloat(-0.28, 0.28);
  walker.eastM += STEP_LENGTH_M * Math.cos(walker.headingRad);
  walker.northM += STEP_LENGTH_M * Math.sin(walker.headingRad);
  return [walker.eastM, walker.northM];
}

export function walkThroughWaypoints(waypoints: readonly LocalPoint[], random: SeededRandom): LocalPoint[] {
  const [start = [0, 0], ...targets] = waypoints;
  const walker = { eastM: start[0], northM: start[1], headingRad: 0 };
  const path = [start];
  for (const target of targets) {
    while (Math.hypot(target[0] - walker.eastM, target[1] - walker.northM) > 25)
      path.push(stepToward(walker, target, random));
  }
  return path;
}

/** A walk of exactly `pointCount` points between random targets within `radiusM` of the centre. */
export function walkRandomly(pointCount: number, radiusM: number, random: SeededRandom): LocalPoint[] {
  const pickTarget = (): LocalPoint => [random.nextFloat(-radiusM, radiusM), random.nextFloat(-radiusM, radiusM)];
  const [eastM, northM] = pickTarget();
  const walker = { eastM, northM, headingRad: 0 };
  let target = pickTarget();
  return Array.from({ length: pointCount }, (_, index) => {
    if (index % 400 === 0) target = pickTarget();
    return stepToward(walker, target, random);
  });
}

type TrailFields = Pick<FinishedTrail["trail"], "expeditionId" | "name" | "startedAt" | "utcOffsetMin">;

/** A stopped trail with one segment per path, and a break between them. */
export function createWalkedTrail(
  fields: TrailFields,
  paths: readonly LocalPoint[][],
  random: SeededRandom,
): FinishedTrail {
  const trailId = createId();
  let endedAt = fields.startedAt - BREAK_DURATION_MS;
  const segments = paths.map((path, segment) => {
    const startedAt = endedAt + BREAK_DURATION_MS;
    endedAt = startedAt + path.length * POINT_INTERVAL_MS;
    const points = path.map((localPoint, pointIndex): TrackPoint => ({
      trailId,
      segment,
      pointIndex,
      ...localPointToPosition(localPoint),
      altitudeM: Math.round(getElevationM(...localPoint) * 10) / 10,
      accuracyM: random.nextInteger(30, 90) / 10,
      recordedAt: startedAt + pointIndex * POINT_INTERVAL_MS,
    }));
    return { segment: { trailId, segment, startedAt, endedAt, utcOffsetMin: fields.utcOffsetMin }, points };
  });
  return { trail: { ...fields, id: trailId, notes: "", state: "stopped", endedAt }, segments };
}
