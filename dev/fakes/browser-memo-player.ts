import type { FileStore } from "@/data/services/file-store";
import type { MemoPlayer } from "@/data/services/memo-player";

export function createBrowserMemoPlayer(fileStore: FileStore): MemoPlayer {
  return {
    load(path, onStatusChange) {
      const audio = new Audio(fileStore.getUri(path));
      const listeners = new AbortController();
      const reportStatus = () =>
        onStatusChange({ isPlaying: !audio.paused, positionS: audio.ended ? 0 : audio.currentTime });
      for (const eventName of ["play", "pause", "timeupdate", "ended"]) {
        audio.addEventListener(eventName, reportStatus, { signal: listeners.signal });
      }
      return {
        play: () => audio.play(),
        pause: () => audio.pause(),
        seekTo(positionS) {
          audio.currentTime = positionS;
          return Promise.resolve();
        },
        release() {
          listeners.abort();
          audio.pause();
        },
      };
    },
  };
}
