import { screen } from "@testing-library/react-native";

import { buildLog, buildTrail, buildZone, offsetPosition } from "./builders";
import { installFakeMap } from "./map-actions";
import { openTab, renderApp } from "./render-app";
import type { SeedData } from "./seed";
import type { TestDevice } from "./test-device";

export const LOG_POSITION = offsetPosition(150, -100);
export const RECORDS: SeedData = {
  logs: [buildLog({ title: "Spring", category: "water", ...LOG_POSITION })],
  zones: [buildZone()],
  trails: [buildTrail()],
};
export const DISTANT_CAMERA = { center: offsetPosition(20_000), zoom: 17 };

export async function openMap(data: SeedData = RECORDS, prepare: (device: TestDevice) => void = installFakeMap) {
  const seededDevice = await renderApp(data, prepare);
  await openTab("Map");
  await screen.findByRole("button", { name: "Map layers" });
  return seededDevice;
}
