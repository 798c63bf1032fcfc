import type { Position } from "@/data/geo";
import type { SqlValue } from "@/data/services/database-provider";
import type { FileInfo } from "@/data/services/file-store";

import type { DatasetName, PreviewOptions } from "./preview-options";

export interface PreviewStatus {
  options: PreviewOptions;
  dataset: DatasetName | null;
  /** Epoch milliseconds on the app's clock. */
  now: number;
  position: Position;
  isBackgroundRunning: boolean;
  /** From 0 to 1 while a GPX file is replayed, and otherwise null. */
  replayProgress: number | null;
}

/** What the developer panel and the end-to-end tests can do to the simulated phone. */
export interface PreviewControl {
  getStatus: () => PreviewStatus;
  setOptions: (changes: Partial<PreviewOptions>) => void;
  /** Erases all stored data, and reloads with `dataset`. */
  resetData: (dataset: DatasetName) => void;
  /** Moves in a straight line at walking speed, with one fix a second on the app's clock and no real delay. */
  walk: (distanceM: number, bearingDeg?: number) => Promise<void>;
  /** Stays in place for `durationS`, with one fix a second on the app's clock and no real delay. */
  stand: (durationS: number) => Promise<void>;
  /** Jumps to `position` and delivers one fix. */
  moveTo: (position: Position) => Promise<void>;
  /** Delivers the track points of a GPX document, shifted to the present, with no real delay. */
  replayGpx: (gpxText: string) => Promise<void>;
  /** Advances the app's clock without delivering a fix. */
  advanceClock: (durationS: number) => void;
  listFiles: (directoryPath: string) => Promise<FileInfo[]>;
  queryDatabase: (sql: string, parameters?: SqlValue[]) => Promise<Record<string, unknown>[]>;
}

declare global {
  interface Window {
    /** Set once the data set is stored and the app is about to render. */
    previewControl?: PreviewControl;
  }
}
