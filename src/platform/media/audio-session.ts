import { setAudioModeAsync } from "expo-audio";

let isRecordingAllowed = false;

/** While recording is allowed, iOS plays through the earpiece, so it is allowed only during a recording. */
export function setRecordingAllowed(isAllowed: boolean): Promise<void> {
  isRecordingAllowed = isAllowed;
  return applyAudioMode();
}

/** Makes memos audible on a muted phone. It keeps `allowsRecording`, because clearing that stops an iOS recorder. */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: isRecordingAllowed, playsInSilentMode: true });
}
