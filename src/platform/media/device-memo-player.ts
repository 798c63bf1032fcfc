import { createAudioPlayer } from "expo-audio";

import type { MemoPlayer } from "@/data/services/memo-player";
import { logError } from "@/utils/log-error";

import { getDocumentUri } from "../document-paths";
import { applyAudioMode } from "./audio-session";

const STATUS_INTERVAL_MS = 200;

export const deviceMemoPlayer: MemoPlayer = {
  load(path, onStatusChange) {
    // Deactivating the audio session after playback would also stop a memo that is being recorded on iOS.
    const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
    const player = createAudioPlayer({ uri: getDocumentUri(path) }, options);
    let isReleased = false;

    const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish, playing, currentTime }) => {
      if (!didJustFinish) return onStatusChange({ isPlaying: playing, positionS: currentTime });
      // The player stays at the end, and Android would play again straight after the seek.
      player.pause();
      player.seekTo(0).catch((error: unknown) => logError("Rewinding a memo", error));
      onStatusChange({ isPlaying: false, positionS: 0 });
    });

    return {
      async play() {
        await applyAudioMode();
        if (!isReleased) player.play();
      },
      pause: () => player.pause(),
      seekTo: (positionS) => player.seekTo(positionS),
      release() {
        if (isReleased) return;
        isReleased = true;
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
