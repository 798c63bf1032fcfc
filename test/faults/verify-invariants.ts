import { deepStrictEqual, ok } from "node:assert/strict";

import { sql } from "kysely";

import { listDraftPaths } from "@/data/entities/draft";
import { listDrafts } from "@/database/repositories/draft-repository";
import type { Database } from "@/database/schema";
import type { AppRuntime } from "@/services/app-runtime";
import { purgeHiddenExpeditions } from "@/services/expedition/delete-expedition";
import { deleteOrphanFiles } from "@/services/media/delete-orphan-files";
import { getPathLengthM } from "@/utils/geo/distance";

import { listMediaPaths } from "../log-editor";
import { BACKUP_PATH } from "./template-device";

const DISTANCE_TOLERANCE_M = 1e-6;

function assertSameDistance(name: string, storedM: number, recomputedM: number): void {
  ok(Math.abs(storedM - recomputedM) < DISTANCE_TOLERANCE_M, `${name} is ${storedM} m, recomputed ${recomputedM} m`);
}

async function verifyTotals(database: Database): Promise<void> {
  for (const trail of await database.selectFrom("trail").select(["id", "distanceM"]).execute()) {
    let trailDistanceM = 0;
    for (const segment of await database
      .selectFrom("trailSegment")
      .selectAll()
      .where("trailId", "=", trail.id)
      .execute()) {
      const points = await database
        .selectFrom("trackPoint")
        .select(["lat", "lon"])
        .where("trailId", "=", trail.id)
        .where("segment", "=", segment.segment)
        .orderBy("pointIndex")
        .execute();
      deepStrictEqual(segment.pointCount, points.length);
      assertSameDistance("trailSegment.distanceM", segment.distanceM, getPathLengthM(points));
      trailDistanceM += segment.distanceM;
    }
    assertSameDistance("trail.distanceM", trail.distanceM, trailDistanceM);
    const days = await database.selectFrom("segmentDay").select("distanceM").where("trailId", "=", trail.id).execute();
    assertSameDistance(
      "the sum of segmentDay.distanceM",
      days.reduce((sum, { distanceM }) => sum + distanceM, 0),
      trailDistanceM,
    );
  }
}

async function verifyFiles({ database, fileStore }: AppRuntime): Promise<void> {
  const media = await database.selectFrom("media").select(["fileUri", "byteSize"]).execute();
  for (const { fileUri, byteSize } of media) deepStrictEqual((await fileStore.getInfo(fileUri))?.byteSize, byteSize);
  const draftPaths = (await listDrafts(database)).flatMap((draft) => {
    ok(draft, "a draft is unreadable");
    return listDraftPaths(draft);
  });
  deepStrictEqual(
    new Set(await listMediaPaths({ fileStore })),
    new Set([...media.map(({ fileUri }) => fileUri), ...draftPaths]),
  );
  ok(await fileStore.getInfo(BACKUP_PATH), `${BACKUP_PATH} was deleted`);
}

/** Runs the app's start-up clean-up, and checks what must hold after any kill. */
export async function verifyInvariants(runtime: AppRuntime): Promise<void> {
  const { database } = runtime;
  deepStrictEqual((await sql`PRAGMA integrity_check`.execute(database)).rows, [{ integrity_check: "ok" }]);
  deepStrictEqual((await sql`PRAGMA foreign_key_check`.execute(database)).rows, []);
  await purgeHiddenExpeditions(runtime);
  // File times come from the real clock, not from the fake one.
  await deleteOrphanFiles({ ...runtime, openedAt: Date.now() });
  await verifyTotals(database);
  await verifyFiles(runtime);
}
