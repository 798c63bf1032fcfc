import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseConnection, DatabaseProvider } from "@/data/services/database-provider";
import { createSqliteConnection } from "@/platform/sqlite-connection";

import type { BrowserFileStore } from "./browser-file-store";

export const DATABASE_NAME = "fieldfare.db";

const SNAPSHOT_PATH = `SQLite/${DATABASE_NAME}`;

/** The real expo-sqlite, which in a browser keeps its file in the origin's private file system. */
export function createBrowserDatabaseProvider(fileStore: BrowserFileStore): DatabaseProvider {
  return {
    filePaths: [SNAPSHOT_PATH],
    async open() {
      const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
      // The file store cannot reach the database file, so a snapshot is what the app measures and shares.
      await fileStore.putBlob(SNAPSHOT_PATH, new Blob([(await database.serializeAsync()).slice()]));
      return createSqliteConnection(database);
    },
    async openReadOnly(path) {
      const database = await deserializeDatabaseAsync(new Uint8Array(await fileStore.getBlob(path).arrayBuffer()));
      await database.execAsync("PRAGMA query_only=ON");
      return createSqliteConnection(database);
    },
  };
}

/** Opens an in-memory database that replaces the stored one when it is closed. Each commit to a browser's file is slow. */
export async function openSeedConnection(): Promise<DatabaseConnection> {
  const sourceDatabase = await openDatabaseAsync(":memory:", { useNewConnection: true });
  return {
    ...createSqliteConnection(sourceDatabase),
    async close() {
      const destDatabase = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
      await destDatabase.closeAsync();
      await sourceDatabase.closeAsync();
    },
  };
}
