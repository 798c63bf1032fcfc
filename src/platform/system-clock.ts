import type { Clock } from "@/data/services/clock";

export const systemClock: Clock = {
  now: () => Date.now(),
  // getTimezoneOffset counts minutes west of UTC. Subtracting from 0 avoids the -0 that negation gives at UTC.
  getUtcOffsetMin: (instant) => 0 - new Date(instant).getTimezoneOffset(),
};
