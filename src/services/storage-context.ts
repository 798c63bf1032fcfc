import type { Clock } from "@/data/services/clock";
import type { FileStore } from "@/data/services/file-store";
import type { Database } from "@/database/schema";

/** The first parameter of every use case that reads or writes stored data. */
export interface StorageContext {
  database: Database;
  fileStore: FileStore;
  clock: Clock;
}
