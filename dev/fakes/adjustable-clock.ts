import { parse } from "date-fns/parse";

import type { Clock } from "@/data/services/clock";
import { systemClock } from "@/platform/system-clock";

const OFFSET_KEY = "clockOffsetMs";

/** Real time plus an offset. The offset is stored, so that time never runs backwards across a reload. */
export class AdjustableClock implements Clock {
  private offsetMs = Number(localStorage.getItem(OFFSET_KEY));

  now() {
    return systemClock.now() + this.offsetMs;
  }

  getUtcOffsetMin(instant: number) {
    return systemClock.getUtcOffsetMin(instant);
  }

  /** Sets the local time of day, and keeps the date. */
  setTimeOfDay(time: string) {
    const instant = parse(time, "HH:mm", this.now()).getTime();
    if (Number.isNaN(instant)) throw new RangeError(`time must have the form HH:mm, received ${time}`);
    this.advance(instant - this.now());
  }

  advance(durationMs: number) {
    this.offsetMs += Math.round(durationMs);
    localStorage.setItem(OFFSET_KEY, String(this.offsetMs));
  }
}
