import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking, type AppStateStatus } from "react-native";

import { DAY_MS } from "@/utils/local-time";
import { buildFix, offsetPosition } from "@test/builders";
import { countJournalEvents, listTrails, readRecordedTotals } from "@test/recording-actions";
import { openMap, startRecording, stopRecording, walkInApp } from "@test/recording-screen-actions";
import { pressButton } from "@test/render-app";

function setAppState(state: AppStateStatus) {
  return act(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === "change") listener(state);
    }
    return Promise.resolve();
  });
}

describe("location states", () => {
  it.each([
    { access: { permission: "undetermined" }, title: "Show where you are", action: "Allow" },
    { access: { permission: "denied" }, title: "Location access is off", action: "Allow" },
    { access: { areServicesEnabled: false }, title: "Location services are off", action: "Turn on" },
  ] as const)("resolves “$title” with $action", async ({ access, title, action }) => {
    await openMap(access);
    await screen.findByText(title);

    await pressButton(action);

    expect(await screen.findByText("Waiting for GPS")).toBeOnTheScreen();
  });

  it("opens the settings for approximate location", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await openMap({ isPrecise: false });
    await screen.findByText("Only approximate location");

    await pressButton("Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("shows a weak GPS hint for a fix above 50 m", async () => {
    const { device } = await startRecording();

    await act(() => device.locationProvider.emitFix(buildFix({ ...offsetPosition(10), accuracyM: 80 })));

    expect(await screen.findByText("Weak GPS")).toBeOnTheScreen();
  });

  it("explains background permission before the system prompt, only once recording starts", async () => {
    const { device } = await startRecording({ backgroundPermission: "undetermined" });

    expect(await screen.findByText("Keep recording with the screen off?")).toBeOnTheScreen();
    expect(device.locationProvider.access.backgroundPermission).toBe("undetermined");
  });

  it("records in the background once that permission is granted", async () => {
    const { device } = await startRecording({ backgroundPermission: "undetermined" });

    await pressButton("Continue");

    await waitFor(() => expect(device.locationProvider.isBackgroundRunning).toBe(true));
  });

  it("says that it records only while the app is open without background permission", async () => {
    await startRecording({ backgroundPermission: "denied" });

    expect(await screen.findByText("Recording continues only while the app is open.")).toBeOnTheScreen();
  });

  it("pauses, shows a banner and keeps the points when permission is revoked while recording", async () => {
    const phone = await startRecording();
    await walkInApp(phone, 0, 40);
    await setAppState("background");

    phone.device.locationProvider.setAccess({ permission: "denied" });
    await setAppState("active");

    expect(await screen.findByText("Location access was removed")).toBeOnTheScreen();
    expect(await screen.findByText("Paused")).toBeOnTheScreen();
    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 5 });
  });

  it("notices that location services were switched off while the app stayed open", async () => {
    const { device } = await startRecording();

    device.locationProvider.setAccess({ areServicesEnabled: false });

    expect(await screen.findByText("Paused")).toBeOnTheScreen();
  });

  it("holds no location subscription in the background with nothing recording", async () => {
    const { locationProvider } = (await openMap()).device;
    await waitFor(() => expect(locationProvider.positionListeners.size).toBe(1));

    await setAppState("background");

    await waitFor(() => expect(locationProvider.positionListeners.size).toBe(0));
    expect(locationProvider.isBackgroundRunning).toBe(false);
  });
});

describe("a full disk", () => {
  it("refuses to start, with the storage message", async () => {
    const { device } = await openMap();
    device.disk.fill();

    await pressButton("Record trail");

    expect(await screen.findByText("Couldn't save — storage full?")).toBeOnTheScreen();
  });

  it("is shown while recording", async () => {
    const phone = await startRecording();
    phone.device.disk.fill();

    await walkInApp(phone, 0, 40);

    expect(await screen.findByText("Couldn't save — storage full?")).toBeOnTheScreen();
  });

  it("stores a stopped trail by itself when space returns", async () => {
    const phone = await startRecording();
    phone.device.disk.fill();
    await walkInApp(phone, 0, 40);
    await stopRecording();

    phone.device.disk.free();

    await waitFor(() => expect(screen.queryByText("Couldn't save — storage full?")).not.toBeOnTheScreen());
    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "stopped", distanceM: expect.closeTo(40) }]);
  });
});

it("deletes the expired journal when the app returns to the foreground", async () => {
  const phone = await startRecording();
  await stopRecording();
  await setAppState("background");
  phone.device.clock.advance(2 * DAY_MS);

  await setAppState("active");

  await waitFor(async () => expect(await countJournalEvents(phone)).toBe(0));
});
