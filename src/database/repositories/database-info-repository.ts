import type { Database } from "../schema";

export async function getDatabaseCreatedAt(database: Database): Promise<number> {
  const { createdAt } = await database.selectFrom("databaseInfo").select("createdAt").executeTakeFirstOrThrow();
  return createdAt;
}
