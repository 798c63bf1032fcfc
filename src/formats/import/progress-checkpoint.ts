/** A checkpoint (see `createCheckpoint`) that also takes the finished fraction of the work, from 0 to 1. */
export type ProgressCheckpoint = (fraction?: number) => Promise<void>;

/** How many points or tokens a tight loop handles between checkpoints. */
export const CHECKPOINT_INTERVAL = 1000;

/** The checkpoint for one phase, which covers `startFraction` to `endFraction` of the whole work. */
export function scaleCheckpoint(
  checkpoint: ProgressCheckpoint,
  startFraction: number,
  endFraction: number,
): ProgressCheckpoint {
  return (fraction) =>
    checkpoint(fraction === undefined ? undefined : startFraction + fraction * (endFraction - startFraction));
}

/** `Array.map` for arrays that are too long for one task. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  checkpoint: ProgressCheckpoint,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (results.length % CHECKPOINT_INTERVAL === 0) await checkpoint();
  }
  return results;
}

/** A checkpoint that takes the amount of work done since its last call. */
export type WorkCheckpoint = (work?: number) => Promise<void>;

export function createWorkCheckpoint(checkpoint: ProgressCheckpoint, totalWork: number): WorkCheckpoint {
  let finishedWork = 0;
  return (work = 0) => {
    finishedWork += work;
    return checkpoint(Math.min(1, finishedWork / Math.max(1, totalWork)));
  };
}
