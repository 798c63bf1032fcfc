import { formatUtcOffset } from "@/utils/format/moments";

import { useRuntime } from "../use-runtime";

/** Names `utcOffsetMin` when the phone's time zone would show another time for `instant`, and is otherwise null. */
export function useForeignUtcOffset(instant: number, utcOffsetMin: number): string | null {
  return useRuntime().clock.getUtcOffsetMin(instant) === utcOffsetMin ? null : formatUtcOffset(utcOffsetMin);
}
