import { TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { Clock } from "@/data/services/clock";
import type { PermissionStatus } from "@/data/services/common";
import type { MemoRecorder, MemoRecording } from "@/data/services/memo-recorder";
import { createId } from "@/utils/create-id";

import type { NodeFileStore } from "./node-file-store";

/** A memo lasts as long as the clock was advanced while it recorded. */
export class FakeMemoRecorder implements MemoRecorder {
  permission: PermissionStatus = "granted";

  constructor(
    private readonly fileStore: NodeFileStore,
    private readonly clock: Clock,
  ) {}

  requestPermission() {
    return Promise.resolve(this.permission);
  }

  startRecording(maxDurationS: number): Promise<MemoRecording> {
    const startedAt = this.clock.now();
    const getDurationS = () => Math.min(maxDurationS, (this.clock.now() - startedAt) / 1000);
    return Promise.resolve({
      getProgress: () => ({ durationS: getDurationS(), level: 0.5 }),
      stop: () => {
        const path = `${TEMPORARY_DIRECTORY}/${createId()}.m4a`;
        this.fileStore.writeFile(path, `memo ${path}`);
        return Promise.resolve({ path, durationS: getDurationS() });
      },
    });
  }
}
