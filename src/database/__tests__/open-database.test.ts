import { sql } from "kysely";

import { buildExpedition } from "@test/builders";
import { createSeededDevice } from "@test/seed";
import { TestDevice } from "@test/test-device";

import { MIGRATIONS } from "../migrations";
import { NewerDatabaseError, openDatabase } from "../open-database";
import { insertExpedition } from "../repositories/expedition-repository";
import { getSettings, updateSettings } from "../repositories/settings-repository";

it("starts with the default settings", async () => {
  const database = await openDatabase(new TestDevice().databaseProvider);

  expect(await getSettings(database)).toMatchObject({ activeExpeditionId: null, units: "metric", gpsIntervalS: 5 });
});

it("applies only the migrations that the stored database lacks", async () => {
  const { device } = await createSeededDevice();
  const migrations = [...MIGRATIONS, "UPDATE expedition SET name = name || '!'"];
  await openDatabase(device.relaunch().databaseProvider, migrations);

  const database = await openDatabase(device.relaunch().databaseProvider, migrations);

  expect(await database.selectFrom("expedition").select("name").execute()).toEqual([{ name: "River Survey!" }]);
});

it("rolls back a migration that fails", async () => {
  const { device } = await createSeededDevice();
  const migrations = [...MIGRATIONS, "DELETE FROM expedition; SELECT missingColumn FROM log"];
  await expect(openDatabase(device.relaunch().databaseProvider, migrations)).rejects.toThrow("missingColumn");

  const database = await openDatabase(device.relaunch().databaseProvider);

  expect(await database.selectFrom("expedition").select("name").execute()).toEqual([{ name: "River Survey" }]);
});

it("refuses a database from a newer version of the app", async () => {
  const { device, runtime } = await createSeededDevice();
  await sql`PRAGMA user_version = 99`.execute(runtime.database);

  await expect(openDatabase(device.relaunch().databaseProvider)).rejects.toThrow(NewerDatabaseError);
});

it("leaves a damaged database file unchanged", async () => {
  const device = new TestDevice();
  device.fileStore.writeFile("SQLite/fieldfare.db", "damaged ".repeat(100));

  await expect(openDatabase(device.databaseProvider)).rejects.toThrow("not a database");

  expect(device.fileStore.readFile("SQLite/fieldfare.db").toString()).toBe("damaged ".repeat(100));
});

it("commits both of two overlapping transactions", async () => {
  const database = await openDatabase(new TestDevice().databaseProvider);

  await Promise.all([
    database.transaction().execute((transaction) => updateSettings(transaction, { units: "imperial" })),
    database.transaction().execute((transaction) => updateSettings(transaction, { gpsIntervalS: 10 })),
  ]);

  expect(await getSettings(database)).toMatchObject({ units: "imperial", gpsIntervalS: 10 });
});

it("keeps an unrelated write when a transaction rolls back", async () => {
  const database = await openDatabase(new TestDevice().databaseProvider);

  await Promise.allSettled([
    database.transaction().execute(async (transaction) => {
      await updateSettings(transaction, { units: "imperial" });
      throw new Error("rollback requested");
    }),
    updateSettings(database, { gpsIntervalS: 10 }),
  ]);

  expect(await getSettings(database)).toMatchObject({ units: "metric", gpsIntervalS: 10 });
});

it("reports the full disk when SQLite has already rolled the transaction back", async () => {
  const database = await openDatabase(new TestDevice().databaseProvider);
  await sql`PRAGMA max_page_count = 1`.execute(database);

  const write = database
    .transaction()
    .execute((transaction) => insertExpedition(transaction, buildExpedition({ description: "a".repeat(50_000) })));

  await expect(write).rejects.toThrow("database or disk is full");
});
