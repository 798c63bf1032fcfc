import type { Clock } from "@/data/services/clock";

export const TEST_START_TIME = Date.parse("2027-01-11T08:00:00Z");

export class FakeClock implements Clock {
  time = TEST_START_TIME;
  utcOffsetMin = 60;

  now() {
    return this.time;
  }

  getUtcOffsetMin() {
    return this.utcOffsetMin;
  }

  advance(durationMs: number) {
    this.time += durationMs;
  }
}
