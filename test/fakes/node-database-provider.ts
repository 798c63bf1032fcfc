import { mkdirSync } from "node:fs";
import { dirname, join } from "node:path";

import Sqlite from "better-sqlite3";

import type { DatabaseConnection, DatabaseProvider, SqlValue } from "@/data/services/database-provider";

import type { FakeDisk } from "./fake-disk";

const DATABASE_PATH = "SQLite/fieldfare.db";
const DISK_FULL_MESSAGE = "database or disk is full";

/** better-sqlite3 keeps the error class of the first Jest sandbox that loaded it, which is no `Error` in later ones. */
function runStatement<Result>(run: () => Result): Promise<Result> {
  try {
    return Promise.resolve(run());
  } catch (error) {
    return Promise.reject(new Error(String(error)));
  }
}

/** Real SQLite files under `rootDirectory`. */
export class NodeDatabaseProvider implements DatabaseProvider {
  readonly filePaths = [DATABASE_PATH, `${DATABASE_PATH}-wal`, `${DATABASE_PATH}-shm`];
  private readonly openedDatabases: Sqlite.Database[] = [];

  constructor(
    private readonly rootDirectory: string,
    private readonly disk: FakeDisk,
  ) {}

  open() {
    const path = join(this.rootDirectory, DATABASE_PATH);
    mkdirSync(dirname(path), { recursive: true });
    return runStatement(() => this.createConnection(new Sqlite(path)));
  }

  openReadOnly(path: string) {
    return runStatement(() => this.createConnection(new Sqlite(join(this.rootDirectory, path), { readonly: true })));
  }

  closeAll() {
    for (const sqlite of this.openedDatabases.splice(0)) sqlite.close();
  }

  private createConnection(sqlite: Sqlite.Database): DatabaseConnection {
    this.openedDatabases.push(sqlite);
    return {
      query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        runStatement(() => {
          const statement = sqlite.prepare<[readonly SqlValue[]], Row>(sql);
          if (!statement.readonly) this.disk.consumeWrite(DISK_FULL_MESSAGE);
          if (statement.reader) return statement.all(parameters);
          statement.run(parameters);
          return [];
        }),
      executeScript: (sql) =>
        runStatement(() => {
          if (sql.endsWith("COMMIT")) this.disk.consumeWrite(DISK_FULL_MESSAGE);
          sqlite.exec(sql);
        }),
      close: () => runStatement(() => void sqlite.close()),
    };
  }
}
