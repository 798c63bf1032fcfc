import type { PermissionStatus } from "./common";

/** An audio file in the `FileStore`'s temporary directory. The caller moves or deletes it. */
export interface RecordedMemo {
  path: string;
  durationS: number;
}

export interface MemoProgress {
  durationS: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

export interface MemoRecording {
  getProgress(): MemoProgress;
  /** Finalises the file. Also returns it when the recorder has already stopped at `maxDurationS`. Call it once. */
  stop(): Promise<RecordedMemo>;
}

export interface MemoRecorder {
  requestPermission(): Promise<PermissionStatus>;
  startRecording(maxDurationS: number): Promise<MemoRecording>;
}
