export type SqlValue = string | number | null | Uint8Array;

export interface DatabaseConnection {
  /** Runs one statement and returns its rows; a statement without a result returns none. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs statements separated by semicolons. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseProvider {
  /** Opens the app's database, creating it when it does not exist. */
  open(): Promise<DatabaseConnection>;
  /** Opens the SQLite file at a `FileStore` path on a connection of its own that cannot write. */
  openReadOnly(path: string): Promise<DatabaseConnection>;
  /** `FileStore` paths of the app's database and its journal files. Some may not exist. */
  readonly filePaths: readonly string[];
}
