import { useEffect, useState } from "react";

import type { MemoRecording } from "@/data/services/memo-recorder";

const SAMPLE_INTERVAL_MS = 100;
const LEVEL_COUNT = 32;

/** The elapsed time of `recording`, and its latest input levels, oldest first. */
export function useMemoProgress(recording: MemoRecording): { durationS: number; levels: number[] } {
  const [progress, setProgress] = useState(() => ({ durationS: 0, levels: new Array<number>(LEVEL_COUNT).fill(0) }));
  useEffect(() => {
    const interval = setInterval(() => {
      const { durationS, level } = recording.getProgress();
      setProgress(({ levels }) => ({ durationS, levels: [...levels.slice(1), level] }));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [recording]);
  return progress;
}
