import type { ProgressCheckpoint } from "@/formats/import/progress-checkpoint";
import { createCheckpoint } from "@/utils/time-slicing";

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives ascending fractions from 0 to 1, at most once per percent. */
  onProgress?: (fraction: number) => void;
}

/** Copying this much of a photo or memo takes about as long as storing one row, which is the unit of work. */
export const MEDIA_BYTES_PER_WORK_UNIT = 2000;

export function createProgressCheckpoint({ signal, onProgress }: ProgressOptions): ProgressCheckpoint {
  const checkpoint = createCheckpoint(signal);
  let reportedPercentage = 0;
  return (fraction = 0) => {
    const percentage = Math.floor(fraction * 100);
    if (percentage > reportedPercentage) {
      reportedPercentage = percentage;
      onProgress?.(percentage / 100);
    }
    return checkpoint();
  };
}
