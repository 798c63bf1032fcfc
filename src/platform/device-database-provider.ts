import { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseConnection, DatabaseProvider } from "@/data/services/database-provider";

import { getDocumentUri, getParentDirectory } from "./document-paths";
import { createSqliteConnection } from "./sqlite-connection";

const DATABASE_NAME = "fieldfare.db";
// expo-sqlite's default directory is SQLite/ in the document directory.
const DATABASE_PATH = `SQLite/${DATABASE_NAME}`;

// Without this option, two opens of one file share a native connection, and so its transactions and pragmas.
const OPEN_OPTIONS = { useNewConnection: true };

async function openReadOnly(path: string): Promise<DatabaseConnection> {
  const file = new File(getDocumentUri(path));
  // expo-sqlite has no read-only flag, and would create a missing file.
  if (!file.exists) throw new Error(`path must name an existing file, received "${path}"`);
  const database = await openDatabaseAsync(encodeURIComponent(file.name), OPEN_OPTIONS, getParentDirectory(path).uri);
  try {
    // The file comes from outside the app, so its views and triggers may call only harmless functions.
    await database.execAsync("PRAGMA query_only=ON; PRAGMA trusted_schema=OFF");
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return createSqliteConnection(database);
}

export const deviceDatabaseProvider: DatabaseProvider = {
  filePaths: [DATABASE_PATH, `${DATABASE_PATH}-wal`, `${DATABASE_PATH}-shm`],
  open: async () => createSqliteConnection(await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS)),
  openReadOnly,
};
