import { getLog, upsertLog } from "@/database/repositories/log-repository";

import type { RecordFormDefinition } from "../record/record-form-definition";
import { logFieldsSchema, toLogFields, type LogFields } from "./log-fields";
import { logInputSchema, type LogInput } from "./log-input";

export const LOG_FORM: RecordFormDefinition<LogFields, LogInput> = {
  recordType: "log",
  fieldsSchema: logFieldsSchema,
  inputSchema: logInputSchema,
  readFields: async (database, logId) => {
    const log = await getLog(database, logId);
    return log && toLogFields(log);
  },
  writeRecord: (transaction, input, { recordId, expeditionId }, now) =>
    upsertLog(transaction, { ...input, id: recordId, expeditionId, updatedAt: now }),
};
