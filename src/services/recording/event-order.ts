import type { CommandEvent, RecordingEvent } from "@/data/recording";

/** Within one millisecond, a fix falls inside the recording that the commands open or close. */
const EVENT_RANKS = { start: 0, resume: 0, fix: 1, pause: 2, stop: 3 } as const;
const RANK_COUNT = 4;

/** Orders the events of a trail. Two fixes with the same key are duplicates. */
export function getSortKey({ type, timestamp }: Pick<RecordingEvent, "type" | "timestamp">): number {
  return timestamp * RANK_COUNT + EVENT_RANKS[type];
}

export function getSortKeyTime(sortKey: number): number {
  return Math.floor(sortKey / RANK_COUNT);
}

/** Sorts the events, keeping the first of each set of duplicates. */
export function sortEvents(events: readonly RecordingEvent[]): RecordingEvent[] {
  const eventsBySortKey = new Map<number, RecordingEvent>();
  for (const event of events) {
    if (!eventsBySortKey.has(getSortKey(event))) eventsBySortKey.set(getSortKey(event), event);
  }
  return [...eventsBySortKey.values()].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Delays a command until after `sortKey`, so that a phone clock behind GPS time cannot cut off stored points. */
export function orderCommandAfter(command: CommandEvent, sortKey: number): CommandEvent {
  const delayedCommand = { ...command, timestamp: Math.max(command.timestamp, getSortKeyTime(sortKey)) };
  return getSortKey(delayedCommand) > sortKey
    ? delayedCommand
    : { ...command, timestamp: delayedCommand.timestamp + 1 };
}
