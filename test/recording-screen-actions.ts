import { act, screen } from "@testing-library/react-native";

import type { LocationAccess } from "@/data/services/location-provider";

import { installFakeMap } from "./map-actions";
import { walkNorth } from "./recording-actions";
import { openTab, pressButton, renderApp } from "./render-app";
import type { SeedData, SeededDevice } from "./seed";

export async function openMap(access: Partial<LocationAccess> = {}, data: SeedData = {}): Promise<SeededDevice> {
  const phone = await renderApp(data, (device) => {
    installFakeMap(device);
    device.locationProvider.setAccess(access);
  });
  await openTab("Map");
  await screen.findByRole("button", { name: "Record trail" });
  return phone;
}

export async function startRecording(access: Partial<LocationAccess> = {}, data: SeedData = {}): Promise<SeededDevice> {
  const phone = await openMap(access, data);
  await pressButton("Record trail");
  await screen.findByText("Recording");
  return phone;
}

export async function stopRecording() {
  await pressButton("Stop trail");
  await pressButton("Stop and save");
  await screen.findByRole("button", { name: "Record trail" });
}

export function walkInApp({ device }: SeededDevice, fromNorthM: number, toNorthM: number) {
  return act(() => walkNorth(device, fromNorthM, toNorthM));
}
