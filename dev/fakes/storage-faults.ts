import type { DatabaseConnection, DatabaseProvider, SqlValue } from "@/data/services/database-provider";
import type { FileStore } from "@/data/services/file-store";
import type { OptionStore } from "@dev/preview/option-store";

const SLOW_QUERY_DELAY_MS = 700;
const NEWER_SCHEMA_VERSION = 9999;
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i;

function addConnectionFaults(connection: DatabaseConnection, options: OptionStore): DatabaseConnection {
  return {
    ...connection,
    async query<Row>(sql: string, parameters?: readonly SqlValue[]) {
      await options.waitWhileStalled("database");
      const { database, storage } = options.current;
      if (database === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_QUERY_DELAY_MS));
      if (database === "damaged") throw new Error("database disk image is malformed");
      if (storage === "full" && WRITE_STATEMENT_PATTERN.test(sql)) throw new Error("database or disk is full");
      const isVersionFaked = database === "newer" && sql === "PRAGMA user_version";
      return connection.query<Row>(isVersionFaked ? `SELECT ${NEWER_SCHEMA_VERSION} AS user_version` : sql, parameters);
    },
  };
}

/** Applies the `database` and `storage` options. The stored data is never harmed. */
export function addDatabaseFaults(provider: DatabaseProvider, options: OptionStore): DatabaseProvider {
  return { ...provider, open: async () => addConnectionFaults(await provider.open(), options) };
}

/** Applies the `storage` option. */
export function addFileStoreFaults(fileStore: FileStore, options: OptionStore): FileStore {
  async function assertWritable() {
    await options.waitWhileStalled("storage");
    if (options.current.storage === "full") throw new Error("ENOSPC: no space left on device");
  }

  return {
    getUri: (path) => fileStore.getUri(path),
    getInfo: (path) => fileStore.getInfo(path),
    listFiles: (directoryPath) => fileStore.listFiles(directoryPath),
    openReader: (path) => fileStore.openReader(path),
    move: (sourcePath, targetPath) => fileStore.move(sourcePath, targetPath),
    delete: (path) => fileStore.delete(path),
    getFreeBytes: () => (options.current.storage === "full" ? Promise.resolve(0) : fileStore.getFreeBytes()),
    async openWriter(path) {
      const writer = await fileStore.openWriter(path);
      return {
        async write(bytes) {
          await assertWritable();
          await writer.write(bytes);
        },
        close: () => writer.close(),
      };
    },
  };
}
