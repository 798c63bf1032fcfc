export type RecordType = "log" | "zone" | "trail";

/** The IDs of the chosen records of one expedition, by type. */
export type RecordSelection = Record<RecordType, readonly string[]>;

export const EMPTY_SELECTION: RecordSelection = { log: [], zone: [], trail: [] };
