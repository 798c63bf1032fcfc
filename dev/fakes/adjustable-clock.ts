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

  advance(durationMs: number) {
    this.offsetMs += Math.round(durationMs);
    localStorage.setItem(OFFSET_KEY, String(this.offsetMs));
  }
}
