import type { MemoPlayback, MemoPlayer, PlaybackStatus } from "@/data/services/memo-player";

export class FakeMemoPlayer implements MemoPlayer {
  /** The status of each loaded memo, by path. */
  readonly statuses = new Map<string, PlaybackStatus>();

  load(path: string, onStatusChange: (status: PlaybackStatus) => void): MemoPlayback {
    let status: PlaybackStatus = { isPlaying: false, positionS: 0 };
    const updateStatus = (changes: Partial<PlaybackStatus>) => {
      status = { ...status, ...changes };
      this.statuses.set(path, status);
      onStatusChange(status);
    };
    return {
      play: () => Promise.resolve(updateStatus({ isPlaying: true })),
      pause: () => updateStatus({ isPlaying: false }),
      seekTo: (positionS) => Promise.resolve(updateStatus({ positionS })),
      release: () => void this.statuses.delete(path),
    };
  }
}
