import { CompiledQuery } from "kysely";

import type { SqlValue } from "@/data/services/database-provider";

import type { Database } from "./schema";

/** For the statements that run on every GPS fix: without a JIT, building a Kysely query costs more than running it. */
export async function executeSql<Row>(database: Database, sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
  const { rows } = await database.executeQuery<Row>(CompiledQuery.raw(sql, parameters));
  return rows;
}
