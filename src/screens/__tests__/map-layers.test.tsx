import { act, screen, waitFor } from "@testing-library/react-native";

import { getSettings } from "@/database/repositories/settings-repository";
import { importOfflineMap } from "@/services/offline-map/import-offline-map";
import { buildLog, offsetPosition, ORIGIN } from "@test/builders";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import { FAKE_MAP_TEST_ID, UnloadedFakeMap } from "@test/fakes/fake-map";
import { chooseOption } from "@test/log-actions";
import { getMapOverlays, getMapProps, panMap, pressMap } from "@test/map-actions";
import { buildMbtiles } from "@test/offline-map-builders";
import { DISTANT_CAMERA, LOG_POSITION, openMap, RECORDS } from "@test/open-map";
import { openTab, pressButton, relaunchApp, renderApp } from "@test/render-app";
import type { TestDevice } from "@test/test-device";

function omitKey(device: TestDevice) {
  device.MapRenderer = null;
}

describe("layers", () => {
  it("shows the chosen layer", async () => {
    await openMap();
    await pressButton("Map layers");

    await chooseOption("Satellite");

    await waitFor(() => expect(getMapProps().layer).toBe("satellite"));
  });

  it("draws mini maps on the chosen layer too", async () => {
    await openMap({ ...RECORDS, settings: { mapLayer: "terrain" } });
    await pressMap(LOG_POSITION);

    await pressButton("Open Spring");

    await waitFor(() => expect(getMapProps()).toMatchObject({ layer: "terrain", isInteractive: false }));
  });

  it("replaces Google's map with the grid", async () => {
    await openMap({ ...RECORDS, settings: { mapLayer: "grid" } });

    expect(screen.queryByTestId(FAKE_MAP_TEST_ID)).not.toBeOnTheScreen();
  });

  it("draws the overlays on the grid without a key", async () => {
    await openMap(RECORDS, omitKey);

    expect(screen.getByRole("img", { name: "Water log" })).toBeOnTheScreen();
  });

  it("disables Google's layers without a key", async () => {
    await openMap(RECORDS, omitKey);

    await pressButton("Map layers");

    expect(screen.getByRole("radio", { name: "Satellite" })).toBeDisabled();
  });

  it("says that there is no base map offline", async () => {
    await openMap(RECORDS, (device) => device.networkMonitor.setOnline(false));

    expect(screen.getByText("Offline · no base map")).toBeOnTheScreen();
  });

  it("says when the view is outside the chosen offline map", async () => {
    const { device, runtime } = await renderApp({ logs: [buildLog(offsetPosition(20_000))] });
    await importOfflineMap(runtime, createPickedFile("valley.mbtiles", buildMbtiles()));
    await relaunchApp(device);

    await openTab("Map");

    expect(await screen.findByText("Outside your offline map")).toBeOnTheScreen();
  });

  it("links to the list of offline maps", async () => {
    await openMap();
    await pressButton("Map layers");

    await pressButton("Manage offline maps");

    expect(await screen.findByRole("heading", { name: "Offline maps" })).toBeOnTheScreen();
  });
});

describe("when Google's map does not load", () => {
  beforeEach(
    () => void jest.useFakeTimers({ advanceTimers: true, doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] }),
  );
  afterEach(() => void jest.useRealTimers());

  function openUnloadedMap() {
    return openMap(RECORDS, (device) => {
      device.MapRenderer = UnloadedFakeMap;
    });
  }

  function advancePastTimeout() {
    return act(() => jest.advanceTimersByTimeAsync(10_000));
  }

  it("draws the overlays on the grid after 10 s", async () => {
    await openUnloadedMap();

    await advancePastTimeout();

    expect(screen.getByRole("img", { name: "Water log" })).toBeOnTheScreen();
  });

  it("keeps a map that loads in time", async () => {
    await openUnloadedMap();
    act(() => getMapProps().onLoad?.());

    await advancePastTimeout();

    expect(screen.getByTestId(FAKE_MAP_TEST_ID)).toBeOnTheScreen();
  });

  it("does not save the switch", async () => {
    const { runtime } = await openUnloadedMap();

    await advancePastTimeout();

    expect(await getSettings(runtime.database)).toMatchObject({ mapLayer: "standard" });
  });

  it("keeps the camera on the grid", async () => {
    await openUnloadedMap();
    await panMap({ center: ORIGIN, zoom: 12 });

    await advancePastTimeout();

    expect(screen.getByRole("img", { name: "Scale: 2 km" })).toBeOnTheScreen();
  });

  it("returns to Google's map, at the same camera, on a retry", async () => {
    await openUnloadedMap();
    await panMap(DISTANT_CAMERA);
    await advancePastTimeout();
    await pressButton("Map layers");

    await pressButton("Try again");

    expect(getMapProps().camera).toEqual(DISTANT_CAMERA);
  });

  it("keeps the shape that is being drawn", async () => {
    await openUnloadedMap();
    await pressButton("+ Zone");
    await waitFor(() => expect(getMapOverlays().shape).toBeDefined());
    await pressMap(ORIGIN);
    await pressMap(offsetPosition(50));

    await advancePastTimeout();

    expect(screen.getAllByRole("img", { name: /^Point/ })).toHaveLength(2);
  });
});
