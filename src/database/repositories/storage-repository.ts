import { sql } from "kysely";

import type { Database } from "../schema";

export function getStoredByteSizes(database: Database) {
  return database
    .selectNoFrom([
      sql<number>`(SELECT page_count * page_size FROM pragma_page_count, pragma_page_size)`.as("records"),
      sql<number>`(SELECT total(byteSize) FROM media)`.as("media"),
      sql<number>`(SELECT total(byteSize) FROM offlineMap)`.as("offlineMaps"),
    ])
    .executeTakeFirstOrThrow();
}
