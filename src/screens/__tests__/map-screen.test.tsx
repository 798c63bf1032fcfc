import { act, screen, waitFor } from "@testing-library/react-native";

import type { Position } from "@/data/geo";
import { getSettings } from "@/database/repositories/settings-repository";
import { getScreenDistance } from "@/services/map/camera";
import { buildLog, buildTrail, buildZone, offsetPosition, ORIGIN } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import { FAKE_MAP_TEST_ID, UnloadedFakeMap } from "@test/fakes/fake-map";
import { chooseOption, emitFix } from "@test/log-actions";
import { getMapOverlays, getMapProps, installFakeMap, longPressMap, panMap, pressMap } from "@test/map-actions";
import { openTab, pressButton, renderApp } from "@test/render-app";
import type { SeedData } from "@test/seed";
import type { TestDevice } from "@test/test-device";

const LOG_POSITION = offsetPosition(150, -100);
const RECORDS: SeedData = {
  logs: [buildLog({ title: "Spring", category: "water", ...LOG_POSITION })],
  zones: [buildZone()],
  trails: [buildTrail()],
};
const DISTANT_CAMERA = { center: offsetPosition(20_000), zoom: 17 };

async function openMap(data: SeedData = RECORDS, prepare: (device: TestDevice) => void = installFakeMap) {
  const seededDevice = await renderApp(data, prepare);
  await openTab("Map");
  await screen.findByRole("button", { name: "Map layers" });
  return seededDevice;
}

function omitKey(device: TestDevice) {
  device.MapRenderer = null;
}

function getDistanceFromCenter(position: Position): number {
  const { center, zoom } = getMapProps().camera;
  return getScreenDistance(center, position, zoom);
}

describe("records", () => {
  it("opens on every trail, log and zone of the expedition", async () => {
    await openMap();

    expect(getMapOverlays()).toMatchObject({
      trails: [{}],
      zones: [{ name: "Alder fen" }],
      markers: [{ category: "water" }],
    });
  });

  it.each([
    { type: "log", position: LOG_POSITION, subtitle: "Water · 11 Jan 2027, 09:00" },
    { type: "zone", position: offsetPosition(50, 60), subtitle: "Wetland · 1.00 ha" },
    { type: "trail", position: offsetPosition(170), subtitle: "0.20 km · 11 Jan 2027, 09:00" },
  ])("previews a tapped $type", async ({ position, subtitle }) => {
    await openMap();

    await pressMap(position);

    expect(await screen.findByText(subtitle)).toBeOnTheScreen();
  });

  it("opens the Detail from the preview card", async () => {
    await openMap();
    await pressMap(LOG_POSITION);

    await pressButton("Open Spring");

    expect(await screen.findByRole("heading", { name: "Spring" })).toBeOnTheScreen();
  });

  it("closes the preview card on a tap beside the records", async () => {
    await openMap();
    await pressMap(LOG_POSITION);
    await screen.findByText("Spring");

    await pressMap(offsetPosition(-100, -100));

    expect(screen.queryByText("Spring")).not.toBeOnTheScreen();
  });

  it("opens the Log form on a long press", async () => {
    await openMap();

    await longPressMap({ lat: 46.5, lon: 14.25 });

    expect(await screen.findByText("46.50000, 14.25000")).toBeOnTheScreen();
  });

  it("says what to do on an empty map", async () => {
    await openMap({});

    expect(screen.getByText("Record a trail, or press and hold the map to place a log")).toBeOnTheScreen();
  });
});

describe("clusters", () => {
  const stackedLogs = Array.from({ length: 30 }, (_, index) =>
    buildLog({ title: `Count ${index}`, observedAt: TEST_START_TIME + index }),
  );

  it("zooms in on a tapped cluster until its logs separate", async () => {
    await openMap({ logs: [buildLog(), buildLog(offsetPosition(15))] });

    await pressMap(ORIGIN);

    expect(getMapOverlays().markers).toMatchObject([{ type: "log" }, { type: "log" }]);
  });

  it("lists the logs of one position, newest first", async () => {
    await openMap({ logs: stackedLogs });

    await pressMap(ORIGIN);

    expect((await screen.findAllByText(/^Count/))[0]).toHaveTextContent("Count 29");
  });

  it("leads to the Detail of a log on the list's second page", async () => {
    await openMap({ logs: stackedLogs });
    await pressMap(ORIGIN);
    await pressButton("Show more");

    await pressButton("Open Count 0");

    expect(await screen.findByRole("heading", { name: "Count 0" })).toBeOnTheScreen();
  });
});

describe("the camera", () => {
  it("centres an empty map on the first fix", async () => {
    const { device } = await openMap({});

    await emitFix(device);

    expect(getMapProps().camera).toEqual({
      center: { lat: expect.closeTo(46, 6), lon: expect.closeTo(14, 6) },
      zoom: 17,
    });
  });

  it("follows the user after recentring", async () => {
    const { device } = await openMap();
    await emitFix(device);
    await pressButton("Follow my position");

    await emitFix(device, offsetPosition(500));

    expect(getDistanceFromCenter(offsetPosition(500))).toBeLessThan(1);
  });

  it("stops following after a pan", async () => {
    const { device } = await openMap({});
    await emitFix(device);
    await panMap(DISTANT_CAMERA);

    await emitFix(device, offsetPosition(500));

    expect(getMapProps().camera).toEqual(DISTANT_CAMERA);
  });

  it("says so when there is no position to recentre on", async () => {
    await openMap();

    await pressButton("Follow my position");

    expect(await screen.findByText("Your position isn't known yet")).toBeOnTheScreen();
  });

  it("returns to the whole expedition", async () => {
    await openMap();
    const fittedCamera = getMapProps().camera;
    await panMap(DISTANT_CAMERA);

    await pressButton("Show the whole expedition");

    expect(getMapProps().camera).toEqual(fittedCamera);
  });

  it("frames the user and the target of Go to", async () => {
    const { device } = await openMap();
    await pressMap(LOG_POSITION);
    await pressButton("Open Spring");
    await pressButton(/^Go to/);
    await waitFor(() => expect(getMapProps().isInteractive).toBe(true));

    await emitFix(device, offsetPosition(-5000));

    const distances = [LOG_POSITION, offsetPosition(-5000)].map(getDistanceFromCenter);
    expect(Math.max(...distances)).toBeLessThan(getMapProps().size.height / 2);
  });

  it("redraws only the live segment on a fix", async () => {
    const { device } = await openMap();
    await emitFix(device);
    await pressButton("Record trail");
    await screen.findByRole("button", { name: "Pause trail" });
    device.clock.advance(5000);
    await emitFix(device);
    const { overlays } = getMapProps();

    device.clock.advance(5000);
    await emitFix(device, offsetPosition(0, -10));

    await waitFor(() => expect(getMapOverlays().liveLine).toHaveLength(2));
    expect(getMapProps().overlays).toBe(overlays);
  });

  it("shows the scale in the chosen units", async () => {
    await openMap({ ...RECORDS, settings: { units: "imperial" } });

    expect(screen.getByRole("img", { name: "Scale: 200 ft" })).toBeOnTheScreen();
  });
});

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

  function passTimeout() {
    return act(() => jest.advanceTimersByTimeAsync(10_000));
  }

  it("draws the overlays on the grid after 10 s", async () => {
    await openUnloadedMap();

    await passTimeout();

    expect(screen.getByRole("img", { name: "Water log" })).toBeOnTheScreen();
  });

  it("keeps a map that loads in time", async () => {
    await openUnloadedMap();
    act(() => getMapProps().onLoad?.());

    await passTimeout();

    expect(screen.getByTestId(FAKE_MAP_TEST_ID)).toBeOnTheScreen();
  });

  it("does not save the switch", async () => {
    const { runtime } = await openUnloadedMap();

    await passTimeout();

    expect(await getSettings(runtime.database)).toMatchObject({ mapLayer: "standard" });
  });

  it("keeps the camera on the grid", async () => {
    await openUnloadedMap();
    await panMap({ center: ORIGIN, zoom: 12 });

    await passTimeout();

    expect(screen.getByRole("img", { name: "Scale: 2 km" })).toBeOnTheScreen();
  });

  it("returns to Google's map, at the same camera, on a retry", async () => {
    await openUnloadedMap();
    await panMap(DISTANT_CAMERA);
    await passTimeout();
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

    await passTimeout();

    expect(screen.getAllByRole("img", { name: /^Point/ })).toHaveLength(2);
  });
});
