import { screen, waitFor } from "@testing-library/react-native";

import type { Position } from "@/data/geo";
import { getScreenDistance } from "@/services/map/camera";
import { toCoordinate } from "@/utils/geo/distance";
import { buildLog, buildZone, offsetPosition, ORIGIN } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import { emitFix } from "@test/log-actions";
import { getMapOverlays, getMapProps, longPressMap, panMap, pressMap } from "@test/map-actions";
import { DISTANT_CAMERA, LOG_POSITION, openMap, RECORDS } from "@test/open-map";
import { pressButton } from "@test/render-app";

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

  it("frames the whole of a zone for Go to", async () => {
    const farCorner = offsetPosition(3000);
    const coordinates = [ORIGIN, offsetPosition(0, 100), farCorner].map(toCoordinate);
    await openMap({ zones: [buildZone({ coordinates })] });
    await pressMap(ORIGIN);
    await pressButton("Open Alder fen");

    await pressButton(/^Go to/);

    await screen.findByRole("button", { name: "Stop guidance" });
    expect(getDistanceFromCenter(farCorner)).toBeLessThan(getMapProps().size.height / 2);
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
