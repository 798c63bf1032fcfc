import type { LocationAccess } from "@/data/services/location-provider";
import { updateSettings } from "@/database/repositories/settings-repository";
import { EXPEDITION_ID } from "@test/builders";
import { buildWalk, listTrails, readRecordedTotals, relaunchHeadless, walkNorth } from "@test/recording-actions";
import { createSeededDevice, type SeededDevice } from "@test/seed";

let phone: SeededDevice;

/** The fakes resolve at once, so one turn of the event loop completes all that they started. */
function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function setForeground(isForeground: boolean) {
  phone.runtime.locationMonitor.isForeground.set(isForeground);
  await waitUntilIdle();
}

async function changeAccess(changes: Partial<LocationAccess>) {
  phone.device.locationProvider.setAccess(changes);
  await phone.runtime.locationMonitor.refreshAccess();
  await waitUntilIdle();
}

async function startTrail() {
  await phone.runtime.recorder.start(EXPEDITION_ID);
  await waitUntilIdle();
}

async function walkAndReadTotals(toNorthM: number) {
  await walkNorth(phone.device, 0, toNorthM);
  await waitUntilIdle();
  return readRecordedTotals(phone.runtime);
}

function getSubscriptions() {
  const { isBackgroundRunning, positionListeners } = phone.device.locationProvider;
  return { isBackgroundRunning, watcherCount: positionListeners.size };
}

beforeEach(async () => {
  phone = await createSeededDevice();
  await setForeground(true);
});

describe("with nothing recording", () => {
  it("holds no location subscription in the background", async () => {
    phone.runtime.locationMonitor.watchPosition(jest.fn());

    await setForeground(false);

    expect(getSubscriptions()).toEqual({ isBackgroundRunning: false, watcherCount: 0 });
  });

  it("shares one subscription between all watchers", async () => {
    phone.runtime.locationMonitor.watchPosition(jest.fn());
    phone.runtime.locationMonitor.watchPosition(jest.fn());
    await waitUntilIdle();

    expect(getSubscriptions()).toEqual({ isBackgroundRunning: false, watcherCount: 1 });
  });

  it("stops updates that the system restored for a process without a UI", async () => {
    phone = await relaunchHeadless(phone);
    phone.device.locationProvider.isBackgroundRunning = true;

    await phone.device.locationProvider.deliverBatch(buildWalk(1));

    expect(getSubscriptions()).toMatchObject({ isBackgroundRunning: false });
  });
});

describe("with background permission", () => {
  beforeEach(startTrail);

  it("records in the background", async () => {
    await setForeground(false);

    expect(await walkAndReadTotals(40)).toMatchObject({ pointCount: 5 });
  });

  it.each(["pause", "stop"] as const)("ends the updates on %s, even on a full disk", async (command) => {
    phone.device.disk.fill();

    await phone.runtime.recorder[command]();
    await waitUntilIdle();

    expect(getSubscriptions()).toEqual({ isBackgroundRunning: false, watcherCount: 0 });
  });

  it("subscribes again on each return to the foreground", async () => {
    await setForeground(false);
    phone.device.locationProvider.isBackgroundRunning = false;

    await setForeground(true);

    expect(getSubscriptions()).toMatchObject({ isBackgroundRunning: true });
  });

  it("subscribes again with a changed GPS interval", async () => {
    const startUpdates = jest.spyOn(phone.device.locationProvider, "startBackgroundUpdates");
    await updateSettings(phone.runtime.database, { gpsIntervalS: 30 });

    await phone.runtime.trackingController.synchronise();

    expect(startUpdates.mock.calls).toEqual([[30]]);
  });

  it("resubscribes on relaunch", async () => {
    phone = await relaunchHeadless(phone);

    await setForeground(true);

    expect(getSubscriptions()).toMatchObject({ isBackgroundRunning: true });
  });

  it("does not start updates from the background, where Android refuses", async () => {
    phone = await relaunchHeadless(phone);

    await phone.runtime.trackingController.synchronise();

    expect(getSubscriptions()).toMatchObject({ isBackgroundRunning: false });
  });

  it("falls back to the foreground when the system refuses background updates", async () => {
    jest.spyOn(phone.device.locationProvider, "startBackgroundUpdates").mockRejectedValue(new Error("refused"));
    await setForeground(false);
    phone.device.locationProvider.isBackgroundRunning = false;

    await setForeground(true);

    expect(await walkAndReadTotals(40)).toMatchObject({ pointCount: 5 });
  });
});

describe("without background permission", () => {
  beforeEach(async () => {
    await changeAccess({ backgroundPermission: "denied" });
    await startTrail();
  });

  it("records while the app is open", async () => {
    expect(await walkAndReadTotals(40)).toMatchObject({ pointCount: 5 });
  });

  it("holds no subscription in the background", async () => {
    await setForeground(false);

    expect(getSubscriptions()).toEqual({ isBackgroundRunning: false, watcherCount: 0 });
  });

  it("moves to background updates once they are permitted", async () => {
    await changeAccess({ backgroundPermission: "granted" });

    expect(getSubscriptions()).toEqual({ isBackgroundRunning: true, watcherCount: 0 });
  });
});

describe.each([
  { changes: { permission: "denied" }, interruption: "permissionRevoked" },
  { changes: { areServicesEnabled: false }, interruption: "servicesOff" },
] as const)("when access changes to $changes", ({ changes, interruption }) => {
  beforeEach(async () => {
    await startTrail();
    await walkNorth(phone.device, 0, 40);
  });

  it("pauses the trail and keeps its points", async () => {
    await changeAccess(changes);

    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "paused", distanceM: expect.closeTo(40) }]);
  });

  it("pauses with a notice on relaunch", async () => {
    phone = await relaunchHeadless(phone);
    phone.device.locationProvider.setAccess(changes);

    await setForeground(true);

    expect(phone.runtime.trackingController.interruption.get()).toBe(interruption);
  });
});
