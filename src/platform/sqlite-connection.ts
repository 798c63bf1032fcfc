import type { SQLiteDatabase } from "expo-sqlite";

import type { DatabaseConnection } from "@/data/services/database-provider";

/** expo-sqlite's transaction helpers are left out on purpose: the exclusive one runs without foreign keys. */
export function createSqliteConnection(database: SQLiteDatabase): DatabaseConnection {
  return {
    query: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
