import type { z } from "zod";

import type { Draft, RecordTarget } from "@/data/entities/draft";
import type { Database } from "@/database/schema";

/** What differs between the Log form and the Zone form. `Fields` are the form's values; `Input` is their valid form. */
export interface RecordFormDefinition<Fields, Input> {
  recordType: Draft["recordType"];
  /** Reads a draft, so it checks types only and accepts unfinished input. */
  fieldsSchema: z.ZodType<Fields>;
  /** Validates the fields at Save. */
  inputSchema: z.ZodType<Input, Fields>;
  /** Returns the fields of the stored record, or null when there is none. */
  readFields: (database: Database, recordId: string) => Promise<Fields | null>;
  /** Inserts or updates the record, in the transaction that also writes its media and deletes its draft. */
  writeRecord: (transaction: Database, input: Input, target: RecordTarget, now: number) => Promise<void>;
}
