import { CompiledQuery, type Insertable } from "kysely";

import { chunkArray } from "@/utils/chunk-array";

import type { Database, Tables } from "./schema";

const MAX_ROWS_PER_STATEMENT = 250;

/** Inserts many rows without building a Kysely syntax tree per value, which dominates bulk inserts without a JIT. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  columns: readonly (keyof Insertable<Tables[Table]> & string)[],
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const rowPlaceholder = `(${columns.map(() => "?").join(",")})`;
  for (const chunk of chunkArray(rows, MAX_ROWS_PER_STATEMENT)) {
    const parameters: unknown[] = [];
    for (const row of chunk) {
      for (const column of columns) parameters.push(row[column]);
    }
    const placeholders = chunk.map(() => rowPlaceholder).join(",");
    await database.executeQuery(
      CompiledQuery.raw(`INSERT INTO ${table} (${columns.join(",")}) VALUES ${placeholders}`, parameters),
    );
  }
}
