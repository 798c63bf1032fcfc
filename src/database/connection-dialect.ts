import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection as KyselyConnection,
  type Dialect,
  type Driver,
} from "kysely";

import type { DatabaseConnection, SqlValue } from "@/data/services/database-provider";

async function rollBack(connection: DatabaseConnection): Promise<void> {
  try {
    await connection.executeScript("ROLLBACK");
  } catch (error) {
    // SQLite rolls back by itself when the disk is full. Rethrowing would hide that error from the caller.
    if (!String(error).includes("no transaction is active")) throw error;
  }
}

function createDriver(connection: DatabaseConnection): Driver {
  const kyselyConnection: KyselyConnection = {
    // The column types in `Tables` admit SQL values only.
    executeQuery: async ({ sql, parameters }) => ({ rows: await connection.query(sql, parameters as SqlValue[]) }),
    streamQuery: () => {
      throw new Error("streamQuery is not supported: read pages of rows, so that other queries can run in between");
    },
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(kyselyConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => connection.executeScript("BEGIN IMMEDIATE"),
    commitTransaction: () => connection.executeScript("COMMIT"),
    rollbackTransaction: () => rollBack(connection),
    destroy: () => connection.close(),
  };
}

/** Kysely serialises all queries and transactions on the one connection, because `SqliteAdapter` declares only one. */
export function createConnectionDialect(connection: DatabaseConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(connection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
