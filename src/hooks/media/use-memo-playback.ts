import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { playingMemoAtom } from "@/atoms/playing-memo-atom";
import type { MemoPlayback, PlaybackStatus } from "@/data/services/memo-player";
import { logError } from "@/utils/log-error";

import { useRuntime } from "../use-runtime";
import { useSnackbar } from "../use-snackbar";

/** Plays the memo at `path`. It loads on first use, since a record can have 20 memos and native players are scarce. */
export function useMemoPlayback(path: string, isDisabled: boolean) {
  const { t } = useTranslation();
  const { memoPlayer } = useRuntime();
  const showSnackbar = useSnackbar();
  const [playingPath, setPlayingPath] = useAtom(playingMemoAtom);
  const [status, setStatus] = useState<PlaybackStatus>({ isPlaying: false, positionS: 0 });
  const playbackRef = useRef<MemoPlayback | null>(null);
  const mustPause = !useIsFocused() || isDisabled || playingPath !== path;

  useEffect(() => {
    if (mustPause) playbackRef.current?.pause();
  }, [mustPause]);

  useEffect(
    () => () => {
      playbackRef.current?.release();
      playbackRef.current = null;
    },
    [path],
  );

  async function controlPlayback(control: (playback: MemoPlayback) => Promise<void> | void) {
    try {
      playbackRef.current ??= memoPlayer.load(path, setStatus);
      await control(playbackRef.current);
    } catch (error) {
      logError(`Playback of ${path}`, error);
      showSnackbar({ text: t("media.memo.playFailed") });
    }
  }

  return {
    ...status,
    togglePlayback: () => {
      setPlayingPath(path);
      return controlPlayback((playback) => (status.isPlaying ? playback.pause() : playback.play()));
    },
    seekTo: (positionS: number) => controlPlayback((playback) => playback.seekTo(positionS)),
  };
}
