import type { Clock } from "@/data/services/clock";
import type { FileStore } from "@/data/services/file-store";
import type { MemoRecorder, MemoRecording } from "@/data/services/memo-recorder";
import { createSampleMemo } from "@dev/demo/sample-media";
import type { OptionStore } from "@dev/preview/option-store";

import { storeTemporaryFile } from "./store-temporary-file";

/** Records a bird call that lasts as long as the recording ran on `clock`. */
export function createSampleMemoRecorder(fileStore: FileStore, clock: Clock, options: OptionStore): MemoRecorder {
  return {
    requestPermission: () => Promise.resolve(options.current.microphone),
    startRecording(maxDurationS): Promise<MemoRecording> {
      const startedAt = clock.now();
      const getDurationS = () => Math.min(maxDurationS, (clock.now() - startedAt) / 1000);
      return Promise.resolve({
        getProgress() {
          const durationS = getDurationS();
          return { durationS, level: 0.15 + 0.7 * Math.abs(Math.sin(7 * durationS) * Math.cos(2.3 * durationS)) };
        },
        async stop() {
          const durationS = getDurationS();
          return { path: await storeTemporaryFile(fileStore, "wav", createSampleMemo(durationS)), durationS };
        },
      });
    },
  };
}
