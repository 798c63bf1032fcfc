import { z } from "zod";

/** A photo as the picker returned it, or a finished memo. `path` is in the temporary directory. */
export const captureSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("photo"), path: z.string() }),
  z.object({ type: z.literal("audio"), path: z.string(), durationS: z.number() }),
]);

export type Capture = z.infer<typeof captureSchema>;
