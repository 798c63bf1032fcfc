import { z } from "zod";

import { EXPEDITION_ID } from "@test/builders";
import { readRecordedTotals } from "@test/recording-actions";
import { createSeededDevice } from "@test/seed";

const optionalNumberSchema = z.number().nullable().default(null);

const commandSchema = z.object({ timestamp: z.number(), command: z.enum(["start", "pause", "resume", "stop"]) });

const fixSchema = z.object({
  timestamp: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: optionalNumberSchema,
  speedMps: optionalNumberSchema,
  altitudeM: optionalNumberSchema,
});

export const replayEntriesSchema = z.array(z.union([commandSchema, fixSchema]));

/** Delivers the entries, in order, to the real recorder on a temporary database. */
export async function replayEntries(entries: z.infer<typeof replayEntriesSchema>) {
  const { device, runtime } = await createSeededDevice();
  let latestTime = -Infinity;
  for (const entry of entries) {
    latestTime = Math.max(latestTime, entry.timestamp);
    // A late fix does not turn the clock back.
    device.clock.time = "command" in entry ? entry.timestamp : latestTime;
    if (!("command" in entry)) await device.locationProvider.deliverBatch([entry]);
    else if (entry.command === "start") await runtime.recorder.start(EXPEDITION_ID);
    else await runtime.recorder[entry.command]();
  }
  await runtime.trackingController.synchronise();
  return readRecordedTotals(runtime);
}
