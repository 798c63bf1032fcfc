import { z } from "zod";

import { instantSchema } from "@/data/entities/fields";
import { recordingCommandSchema, type RecordingCommand } from "@/data/recording";
import { executeSql } from "@/database/execute-sql";
import type { Recorder } from "@/services/recording/recorder";
import { EXPEDITION_ID } from "@test/builders";
import { readRecordedTotals } from "@test/recording-actions";
import { createSeededDevice } from "@test/seed";

const optionalNumberSchema = z.number().nullable().default(null);

/** iOS reports fractions of a millisecond. */
const timestampSchema = z.number().transform(Math.round).pipe(instantSchema);

const commandSchema = z.object({ timestamp: timestampSchema, command: recordingCommandSchema });

const fixSchema = z.object({
  timestamp: timestampSchema,
  command: z.undefined().optional(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: optionalNumberSchema,
  speedMps: optionalNumberSchema,
  altitudeM: optionalNumberSchema,
});

const entrySchema = z.discriminatedUnion("command", [commandSchema, fixSchema], {
  error: "Expected a fix, or a command: start, pause, resume or stop",
});

export const replayEntriesSchema = z.array(entrySchema);

async function runCommand(recorder: Recorder, command: RecordingCommand): Promise<void> {
  if (command !== "start") await recorder[command]();
  // As in the app, a second start leaves the open trail as it is.
  else if (!recorder.status.get().trail) await recorder.start(EXPEDITION_ID);
}

/** Delivers the entries, in order, to the real recorder on a temporary database. */
export async function replayEntries(entries: z.infer<typeof replayEntriesSchema>) {
  const { device, runtime } = await createSeededDevice();
  // The database is temporary, and a disk flush per fix would take most of the time.
  await executeSql(runtime.database, "PRAGMA synchronous=OFF");
  let latestTime = -Infinity;
  for (const entry of entries) {
    latestTime = Math.max(latestTime, entry.timestamp);
    // A late fix does not turn the clock back.
    device.clock.time = entry.command ? entry.timestamp : latestTime;
    await (entry.command ? runCommand(runtime.recorder, entry.command) : device.locationProvider.deliverBatch([entry]));
  }
  await runtime.trackingController.synchronise();
  return readRecordedTotals(runtime);
}
