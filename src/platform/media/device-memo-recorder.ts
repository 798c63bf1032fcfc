import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { Platform } from "react-native";

import type { MemoProgress, MemoRecorder, MemoRecording } from "@/data/services/memo-recorder";
import { logError } from "@/utils/log-error";

import { moveToTemporaryDirectory } from "../document-paths";
import { setRecordingAllowed } from "./audio-session";

const SILENCE_DBFS = -60;
const LIMIT_CHECK_INTERVAL_MS = 250;

// AAC in .m4a on both platforms. Mono at 96 kbit/s keeps the detail of a bird call in 7 MB per 10 minutes.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
};

function createRecorder(): AudioRecorder {
  // Unlike useAudioRecorder, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === "ios" ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  // The memo is complete by now, so a failure here must not lose it.
  await setRecordingAllowed(false).catch((error: unknown) => logError("Leaving the recording audio mode", error));
}

/** Starts a prepared recorder. */
function startRecorder(recorder: AudioRecorder, maxDurationS: number): MemoRecording {
  const { url } = recorder.getStatus();
  if (url === null) throw new Error("url must be set after prepareToRecordAsync, received null");
  let progress: MemoProgress = { durationS: 0, level: 0 };
  let failureMessage: string | null = null;
  let isStopRequested = false;
  let stopPromise: Promise<void> | null = null;

  function updateProgress(): MemoProgress {
    if (isStopRequested) return progress;
    const { durationMillis, metering = SILENCE_DBFS } = recorder.getStatus();
    progress = {
      // The native duration returns to 0 as soon as the recorder stops.
      durationS: Math.min(maxDurationS, Math.max(progress.durationS, durationMillis / 1000)),
      level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DBFS)),
    };
    return progress;
  }

  function stopOnce(): Promise<void> {
    updateProgress();
    isStopRequested = true;
    clearInterval(limitTimer);
    return (stopPromise ??= recorder.getStatus().canRecord ? recorder.stop() : Promise.resolve());
  }

  const subscription = recorder.addListener("recordingStatusUpdate", (status) => {
    if (!status.isFinished) return;
    if (status.url === null) failureMessage = status.error ?? "the audio system was reset";
    // Nothing but forDuration ends a recording that was not stopped from here.
    else if (!isStopRequested) progress = { durationS: maxDurationS, level: 0 };
  });
  recorder.record({ forDuration: maxDurationS });
  // iOS resumes an interrupted recording without forDuration.
  const limitTimer = setInterval(() => {
    if (updateProgress().durationS < maxDurationS) return;
    stopOnce().catch((error: unknown) => logError("Stopping a memo at maxDurationS", error));
  }, LIMIT_CHECK_INTERVAL_MS);

  return {
    getProgress: updateProgress,
    async stop() {
      try {
        await stopOnce();
        if (failureMessage !== null) throw new Error(`The recorder failed: ${failureMessage}`);
        return { path: await moveToTemporaryDirectory(url, "m4a"), durationS: progress.durationS };
      } finally {
        subscription.remove();
        await releaseRecorder(recorder);
      }
    },
  };
}

export const deviceMemoRecorder: MemoRecorder = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

  async startRecording(maxDurationS) {
    const recorder = createRecorder();
    try {
      await setRecordingAllowed(true);
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      return startRecorder(recorder, maxDurationS);
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
  },
};
