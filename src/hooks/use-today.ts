import { getLocalDay } from "@/utils/local-time";

import { useRuntime } from "./use-runtime";

/** The device's calendar day as `YYYY-MM-DD`, read at render time. */
export function useToday(): string {
  const { clock } = useRuntime();
  const now = clock.now();
  return getLocalDay(now, clock.getUtcOffsetMin(now));
}
