import { deepStrictEqual, ok } from "node:assert/strict";

import { sql } from "kysely";

import { MIGRATIONS } from "@/database/migrations";
import { openDatabase } from "@/database/open-database";
import { listExpeditionOverviews } from "@/database/repositories/expedition-summary-repository";
import { listMedia } from "@/database/repositories/media-repository";
import { deleteExpedition } from "@/services/expedition/delete-expedition";
import { prepareImport } from "@/services/import/prepare-import";
import { storeImport } from "@/services/import/store-import";
import { createId } from "@/utils/create-id";

import { buildFix, EXPEDITION_ID, offsetPosition } from "../builders";
import { pickNodeFile } from "../fakes/fake-file-picker";
import { openLogEditor } from "../log-editor";
import type { TestDevice } from "../test-device";
import { BACKUP_PATH, STORED_SHAPE } from "./template-device";

export interface Scenario {
  /** Runs in the process that is killed. Calls `acknowledge` after each write that the user would see as done. */
  run: (device: TestDevice, acknowledge: (value: string) => void) => Promise<void>;
  /** Runs on the next start. Throws when an acknowledged write is missing or a partial one is visible. */
  verify: (device: TestDevice, acknowledgedValues: string[]) => Promise<void>;
}

/** Each stored expedition must be visible with all its records, or not at all. Returns the visible IDs. */
async function verifyExpeditionsAreWhole(device: TestDevice): Promise<string[]> {
  const { database } = await device.openRuntime();
  const overviews = (await listExpeditionOverviews(database)).filter(({ id }) => id !== EXPEDITION_ID);
  for (const { logCount, zoneCount, trailCount } of overviews) {
    deepStrictEqual(
      [logCount, zoneCount, trailCount],
      [STORED_SHAPE.logCount, STORED_SHAPE.zoneCount, STORED_SHAPE.trailCount],
    );
  }
  return overviews.map(({ id }) => id);
}

const recording: Scenario = {
  async run(device, acknowledge) {
    const { recorder } = await device.openRuntime();
    await recorder.start(EXPEDITION_ID);
    for (let fixIndex = 1; fixIndex <= 120; fixIndex++) {
      device.clock.advance(5000);
      await device.locationProvider.deliverBatch([
        buildFix({ ...offsetPosition(fixIndex * 10), timestamp: device.clock.now() }),
      ]);
      acknowledge(String(device.clock.now()));
      if (fixIndex % 25 !== 0) continue;
      await recorder.pause();
      device.clock.advance(60_000);
      await recorder.resume();
    }
    await recorder.stop();
  },
  async verify(device, acknowledgedTimestamps) {
    const { database } = await device.openRuntime();
    const points = await database.selectFrom("trackPoint").select("recordedAt").execute();
    const storedTimestamps = new Set(points.map(({ recordedAt }) => String(recordedAt)));
    for (const timestamp of acknowledgedTimestamps)
      ok(storedTimestamps.has(timestamp), `the fix at ${timestamp} is missing`);
  },
};

const PHOTOS_PER_LOG = 2;

const savingWithMedia: Scenario = {
  async run(device, acknowledge) {
    const runtime = await device.openRuntime();
    device.photoPicker.pickCount = PHOTOS_PER_LOG;
    for (let logIndex = 0; logIndex < 15; logIndex++) {
      const logId = createId();
      // The second save is an edit that replaces both photos.
      for (let saveIndex = 0; saveIndex < 2; saveIndex++) {
        const { content, attachments, save } = await openLogEditor(runtime, logId);
        for (const attachment of content.attachments) await attachments.remove(attachment);
        await attachments.addPhotos("gallery");
        await save();
        acknowledge(logId);
      }
    }
  },
  async verify(device, acknowledgedLogIds) {
    const { database } = await device.openRuntime();
    const storedLogs = await database
      .selectFrom("log")
      .select("id")
      .where("expeditionId", "=", EXPEDITION_ID)
      .execute();
    for (const ownerId of [...acknowledgedLogIds, ...storedLogs.map(({ id }) => id)]) {
      deepStrictEqual((await listMedia(database, { ownerType: "log", ownerId })).length, PHOTOS_PER_LOG);
    }
  },
};

const deleting: Scenario = {
  async run(device, acknowledge) {
    const runtime = await device.openRuntime();
    for (const { id } of await listExpeditionOverviews(runtime.database)) {
      await deleteExpedition(runtime, id);
      acknowledge(id);
    }
  },
  async verify(device, deletedIds) {
    const visibleIds = await verifyExpeditionsAreWhole(device);
    for (const id of deletedIds) ok(!visibleIds.includes(id), `the deleted expedition ${id} is visible`);
  },
};

const importing: Scenario = {
  async run(device, acknowledge) {
    const runtime = await device.openRuntime();
    const preparedImport = await prepareImport(runtime, pickNodeFile(device.fileStore.getAbsolutePath(BACKUP_PATH)));
    for (let importIndex = 0; importIndex < 2; importIndex++)
      acknowledge((await storeImport(runtime, preparedImport)).expeditionId);
  },
  async verify(device, importedIds) {
    const visibleIds = await verifyExpeditionsAreWhole(device);
    for (const id of importedIds) ok(visibleIds.includes(id), `the imported expedition ${id} is missing`);
  },
};

// Each of these changes two tables by one, so a partly applied migration shows as a difference between them.
const TEST_MIGRATIONS = Array.from(
  { length: 25 },
  () => "UPDATE log SET updatedAt = updatedAt + 1; UPDATE zone SET updatedAt = updatedAt + 1",
);

const migrating: Scenario = {
  async run(device) {
    await openDatabase(device.databaseProvider, [...MIGRATIONS, ...TEST_MIGRATIONS]);
  },
  async verify(device) {
    const database = await openDatabase(device.databaseProvider, [...MIGRATIONS, ...TEST_MIGRATIONS]);
    const { rows } =
      await sql`SELECT updatedAt - observedAt AS migrationCount FROM log UNION SELECT updatedAt - createdAt FROM zone`.execute(
        database,
      );
    deepStrictEqual(rows, [{ migrationCount: TEST_MIGRATIONS.length }]);
    // The checks that follow open the database as the app does.
    await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(database);
  },
};

export const SCENARIOS: Record<string, Scenario> = { recording, savingWithMedia, deleting, importing, migrating };
