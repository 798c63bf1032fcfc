import { render, screen, userEvent } from "@testing-library/react-native";

import { AppRoot } from "@/app-root";

import { createSeededDevice, type SeedData, type SeededDevice } from "./seed";
import type { TestDevice } from "./test-device";

export const user = userEvent.setup();

/** Mounts the whole app on `device` and waits for its first screen. */
export async function launchApp(device: TestDevice): Promise<void> {
  render(<AppRoot services={device} />);
  await screen.findAllByRole("heading");
}

/** Seeds a device, lets `prepare` change its fakes, and mounts the whole app on it. */
export async function renderApp(data: SeedData = {}, prepare?: (device: TestDevice) => void): Promise<SeededDevice> {
  const seededDevice = await createSeededDevice(data);
  prepare?.(seededDevice.device);
  // Seeding opened the runtime, which copied the services that the device had then.
  seededDevice.runtime.MapRenderer = seededDevice.device.MapRenderer;
  await launchApp(seededDevice.device);
  return seededDevice;
}

/** Kills the app without letting it write anything more, and starts it again on the stored data. */
export async function relaunchApp(device: TestDevice, prepare?: (device: TestDevice) => void): Promise<SeededDevice> {
  const nextDevice = device.relaunch();
  screen.unmount();
  prepare?.(nextDevice);
  await launchApp(nextDevice);
  return { device: nextDevice, runtime: await nextDevice.openRuntime() };
}

export async function openTab(name: "Expeditions" | "Map" | "Records" | "Export"): Promise<void> {
  await user.press(await screen.findByRole("tab", { name }));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole("button", { name }));
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}
