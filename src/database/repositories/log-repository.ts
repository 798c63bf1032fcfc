import { logSchema, type Log } from "@/data/entities/log";
import { foldSearchText } from "@/utils/fold-search-text";

import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

export const LOG_COLUMNS = logSchema.keyof().options;

function toLogRow(log: Log) {
  const searchText = foldSearchText([log.title, log.speciesName, log.speciesCommonName, log.notes].join("\n"));
  return { ...log, searchText };
}

export function insertLogs(database: Database, logs: readonly Log[]): Promise<void> {
  return insertRows(database, "log", [...LOG_COLUMNS, "searchText"], logs.map(toLogRow));
}

export async function upsertLog(database: Database, log: Log): Promise<void> {
  const row = toLogRow(log);
  await database
    .insertInto("log")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

export async function getLog(database: Database, logId: string): Promise<Log | null> {
  const log = await database.selectFrom("log").select(LOG_COLUMNS).where("id", "=", logId).executeTakeFirst();
  return log ?? null;
}
