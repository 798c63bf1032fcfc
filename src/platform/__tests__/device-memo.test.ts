import { createAudioPlayer, setAudioModeAsync, type AudioStatus, type RecordingStatus } from "expo-audio";
import { File, Paths } from "expo-file-system";

import { deviceFileStore } from "../device-file-store";
import { deviceMemoPlayer } from "../media/device-memo-player";
import { deviceMemoRecorder } from "../media/device-memo-recorder";

/** Follows AudioRecorder.kt and AudioRecorder.swift: stopping resets the duration and emits a finished status. */
class NativeRecorder {
  readonly file = new File(Paths.cache, "recording.m4a");
  status = { canRecord: false, durationMillis: 0, metering: -160, url: this.file.uri };
  private listener?: (status: Partial<RecordingStatus>) => void;

  prepareToRecordAsync = jest.fn(() => {
    this.file.write("AAC");
    this.status.canRecord = true;
    return Promise.resolve();
  });
  record = jest.fn();
  stop = jest.fn(() => Promise.resolve(this.finish()));
  release = jest.fn();

  getStatus() {
    return { ...this.status };
  }

  addListener(_eventName: string, listener: (status: Partial<RecordingStatus>) => void) {
    this.listener = listener;
    return { remove: jest.fn() };
  }

  finish(error: string | null = null) {
    Object.assign(this.status, { canRecord: false, durationMillis: 0 });
    this.listener?.({ isFinished: true, hasError: error !== null, error, url: error === null ? this.file.uri : null });
  }
}

let mockRecorder: NativeRecorder;
const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(() => Promise.resolve()),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn((_eventName: string, _listener: (status: Partial<AudioStatus>) => void) => ({
    remove: jest.fn(),
  })),
};

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a", ios: {}, android: {} } },
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
  createAudioPlayer: jest.fn(() => mockPlayer),
}));

function publishPlaybackStatus(status: Partial<AudioStatus>) {
  mockPlayer.addListener.mock.lastCall?.[1](status);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockRecorder = new NativeRecorder();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe("the recorder", () => {
  it("allows recording in silent mode before it prepares", async () => {
    await deviceMemoRecorder.startRecording(600);

    expect(setAudioModeAsync).toHaveBeenCalledWith({ allowsRecording: true, playsInSilentMode: true });
    expect(jest.mocked(setAudioModeAsync).mock.invocationCallOrder[0]).toBeLessThan(
      mockRecorder.prepareToRecordAsync.mock.invocationCallOrder[0] ?? 0,
    );
  });

  it("has the native recorder enforce maxDurationS", async () => {
    await deviceMemoRecorder.startRecording(600);

    expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 600 });
  });

  it("returns the duration from before the stop, which resets it", async () => {
    const recording = await deviceMemoRecorder.startRecording(600);
    mockRecorder.status.durationMillis = 5200;

    expect((await recording.stop()).durationS).toBe(5.2);
  });

  it("moves the memo from the cache to the temporary directory", async () => {
    const { path } = await (await deviceMemoRecorder.startRecording(600)).stop();

    expect(path).toMatch(/^tmp\/.+\.m4a$/);
    expect(await deviceFileStore.getInfo(path)).toMatchObject({ byteSize: 3 });
  });

  it.each([
    { metering: -160, expected: 0 },
    { metering: -30, expected: 0.5 },
    { metering: 0, expected: 1 },
  ])("reports $metering dBFS as level $expected", async ({ metering, expected }) => {
    const recording = await deviceMemoRecorder.startRecording(600);
    mockRecorder.status.metering = metering;

    expect(recording.getProgress().level).toBe(expected);
  });

  it("returns a memo that the native recorder finished at maxDurationS", async () => {
    const recording = await deviceMemoRecorder.startRecording(600);

    mockRecorder.finish();

    expect((await recording.stop()).durationS).toBe(600);
    expect(mockRecorder.stop).not.toHaveBeenCalled();
  });

  it("stops a native recorder that runs past maxDurationS", async () => {
    await deviceMemoRecorder.startRecording(600);
    mockRecorder.status.durationMillis = 600_100;

    jest.advanceTimersByTime(1000);

    expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  });

  it("rejects when the native recorder failed", async () => {
    const recording = await deviceMemoRecorder.startRecording(600);

    mockRecorder.finish("The media server has crashed");

    await expect(recording.stop()).rejects.toThrow("The media server has crashed");
  });

  it("leaves the recording audio mode after the stop", async () => {
    await (await deviceMemoRecorder.startRecording(600)).stop();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
  });

  it("releases the native recorder when preparing fails", async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("microphone in use"));

    await expect(deviceMemoRecorder.startRecording(600)).rejects.toThrow("microphone in use");

    expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  });
});

describe("the player", () => {
  it("loads the memo from the current document directory", () => {
    deviceMemoPlayer.load("media/memo.m4a", jest.fn());

    expect(createAudioPlayer).toHaveBeenCalledWith({ uri: "file:///mock/document/media/memo.m4a" }, expect.anything());
  });

  it("reports the playback position", () => {
    const onStatusChange = jest.fn();
    deviceMemoPlayer.load("media/memo.m4a", onStatusChange);

    publishPlaybackStatus({ playing: true, currentTime: 2.5, didJustFinish: false });

    expect(onStatusChange).toHaveBeenCalledWith({ isPlaying: true, positionS: 2.5 });
  });

  it("rewinds at the end", () => {
    const onStatusChange = jest.fn();
    deviceMemoPlayer.load("media/memo.m4a", onStatusChange);

    publishPlaybackStatus({ playing: false, currentTime: 5, didJustFinish: true });

    expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
    expect(onStatusChange).toHaveBeenCalledWith({ isPlaying: false, positionS: 0 });
  });

  it("keeps recording allowed when it plays during a recording", async () => {
    await deviceMemoRecorder.startRecording(600);

    await deviceMemoPlayer.load("media/memo.m4a", jest.fn()).play();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: true, playsInSilentMode: true });
  });

  it("does not call a native player that was released while play was pending", async () => {
    const playback = deviceMemoPlayer.load("media/memo.m4a", jest.fn());

    const playPromise = playback.play();
    playback.release();
    await playPromise;

    expect(mockPlayer.play).not.toHaveBeenCalled();
  });
});
