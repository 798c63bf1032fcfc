export interface PlaybackStatus {
  isPlaying: boolean;
  /** Returns to 0 when playback reaches the end. */
  positionS: number;
}

export interface MemoPlayback {
  play(): Promise<void>;
  pause(): void;
  seekTo(positionS: number): Promise<void>;
  release(): void;
}

export interface MemoPlayer {
  /** Loads the audio file at a `FileStore` path, paused. */
  load(path: string, onStatusChange: (status: PlaybackStatus) => void): MemoPlayback;
}
