import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

const DEFAULT_OS = Platform.OS;
const addBackListener = jest.spyOn(BackHandler, "addEventListener");

afterEach(() => jest.replaceProperty(Platform, "OS", DEFAULT_OS));

/** Call it before the app mounts. It lasts until the end of the test. */
export function simulateAndroid(): void {
  jest.replaceProperty(Platform, "OS", "android");
}

/** Calls the most recently added listener, as Android does first. */
export async function pressAndroidBackButton(): Promise<void> {
  // The app's listeners ignore the event parameter.
  const listener = addBackListener.mock.lastCall?.[1] as () => boolean;
  await act(() => Promise.resolve(listener()));
}
