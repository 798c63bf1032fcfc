import { Kysely } from "kysely";

import type { DatabaseConnection, DatabaseProvider } from "@/data/services/database-provider";

import { createConnectionDialect } from "./connection-dialect";
import { MIGRATIONS } from "./migrations";
import type { Database, Tables } from "./schema";

export class NewerDatabaseError extends Error {
  override readonly name = "NewerDatabaseError";

  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
  }
}

async function readSchemaVersion(connection: DatabaseConnection): Promise<number> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version");
  return row?.user_version ?? 0;
}

/** Opens and migrates the database. On any failure it closes the connection and leaves the stored data as it was. */
export async function openDatabase(provider: DatabaseProvider, migrations = MIGRATIONS): Promise<Database> {
  const connection = await provider.open();
  try {
    const storedVersion = await readSchemaVersion(connection);
    if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
    // synchronous=FULL makes a commit survive an empty battery, not only a process kill.
    await connection.executeScript(
      "PRAGMA busy_timeout=5000; PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL; PRAGMA foreign_keys=ON",
    );
    for (const [index, migration] of migrations.entries()) {
      if (index < storedVersion) continue;
      await connection.executeScript(`BEGIN IMMEDIATE; ${migration}; PRAGMA user_version=${index + 1}; COMMIT`);
    }
    return new Kysely<Tables>({ dialect: createConnectionDialect(connection) });
  } catch (error) {
    // Closing rolls back an unfinished migration.
    await connection.close();
    throw error;
  }
}
