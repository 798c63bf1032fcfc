import * as Location from "expo-location";
import { defineTask, type TaskManagerError } from "expo-task-manager";
import { Linking, PermissionsAndroid, Platform } from "react-native";

import type { LocationFix } from "@/data/services/location-provider";

import { deviceLocationProvider as provider } from "../location/device-location-provider";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => jest.createMockFromModule("expo-location"));

const nativeLocation = jest.mocked(Location);
const removeSubscription = jest.fn();

function buildLocation(coords: Partial<Location.LocationObjectCoords> = {}): Location.LocationObject {
  return {
    timestamp: 1_800_000_000_000.4,
    coords: {
      latitude: 46,
      longitude: 14,
      accuracy: 5,
      speed: 1.2,
      heading: 0,
      altitude: 147,
      altitudeAccuracy: 4,
      ...coords,
    },
  };
}

function buildPermission(changes: Partial<Location.LocationPermissionResponse> = {}) {
  return {
    status: Location.PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: "never" as const,
    ...changes,
  };
}

/** Returns the fixes that reach the handler. */
async function runTask(data: unknown, error: TaskManagerError | null = null): Promise<LocationFix[]> {
  const fixes: LocationFix[] = [];
  provider.setBackgroundHandler((batch) => Promise.resolve(void fixes.push(...batch)));
  await jest.mocked(defineTask).mock.lastCall?.[1]({ data, error, executionInfo: { eventId: "1", taskName: "" } });
  return fixes;
}

function publishHeading(trueHeading: number) {
  nativeLocation.watchHeadingAsync.mock.lastCall?.[0]({ trueHeading, magHeading: 5, accuracy: 3 });
}

function setAndroidApiLevel(apiLevel: number) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "ios");
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission());
  nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue(buildPermission());
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
  nativeLocation.watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
});

describe("the location task", () => {
  it("delivers fixes with whole-millisecond timestamps", async () => {
    expect(await runTask({ locations: [buildLocation()] })).toMatchObject([
      { lat: 46, lon: 14, timestamp: 1_800_000_000_000, accuracyM: 5, speedMps: 1.2 },
    ]);
  });

  it("converts an ellipsoidal altitude of 147 m at (46, 14) to about 100 m above sea level", async () => {
    const [fix] = await runTask({ locations: [buildLocation()] });

    expect(fix?.altitudeM).toBeCloseTo(100, -0.5);
  });

  it.each([0, -1, null])("reports no altitude when altitudeAccuracy is %s", async (altitudeAccuracy) => {
    const [fix] = await runTask({ locations: [buildLocation({ altitude: 0, altitudeAccuracy })] });

    expect(fix?.altitudeM).toBeNull();
  });

  it("ignores a Core Location error, which comes without data", async () => {
    expect(await runTask(null, { code: 0, message: "kCLErrorLocationUnknown" })).toEqual([]);
  });

  it("starts under the name that it was defined with", async () => {
    await runTask({ locations: [] });

    await provider.startBackgroundUpdates(5);

    expect(nativeLocation.startLocationUpdatesAsync.mock.lastCall?.[0]).toBe(
      jest.mocked(defineTask).mock.lastCall?.[0],
    );
  });

  it("starts as a foreground service that also reports at rest and defers nothing", async () => {
    await provider.startBackgroundUpdates(5);

    expect(nativeLocation.startLocationUpdatesAsync.mock.lastCall?.[1]).toEqual({
      accuracy: 6,
      distanceInterval: 0,
      timeInterval: 5000,
      activityType: 3,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({
        notificationTitle: "Recording your trail",
        killServiceOnDestroy: false,
      }),
    });
  });

  it("does not ask for the notification permission before Android 13", async () => {
    setAndroidApiLevel(32);

    await provider.startBackgroundUpdates(5);

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it("asks for the notification permission once per process from Android 13", async () => {
    setAndroidApiLevel(33);

    await provider.startBackgroundUpdates(5);
    await provider.startBackgroundUpdates(5);

    expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual([["android.permission.POST_NOTIFICATIONS"]]);
  });

  it.each([
    { isRegistered: true, expectedCount: 1 },
    { isRegistered: false, expectedCount: 0 },
  ])("is stopped $expectedCount times when isRegistered is $isRegistered", async ({ isRegistered, expectedCount }) => {
    nativeLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

    await provider.stopBackgroundUpdates();

    expect(nativeLocation.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe("watchPosition", () => {
  it.each([
    { platform: "ios", expectedAltitudeM: 147 },
    { platform: "android", expectedAltitudeM: 100 },
  ] as const)(
    "reports altitude 147 as about $expectedAltitudeM m on $platform",
    async ({ platform, expectedAltitudeM }) => {
      jest.replaceProperty(Platform, "OS", platform);
      const fixes: LocationFix[] = [];
      await provider.watchPosition((fix) => fixes.push(fix));

      nativeLocation.watchPositionAsync.mock.lastCall?.[1](buildLocation());

      expect(fixes[0]?.altitudeM).toBeCloseTo(expectedAltitudeM, -0.5);
    },
  );

  it("opens no settings dialog", async () => {
    await provider.watchPosition(jest.fn());

    expect(nativeLocation.watchPositionAsync.mock.lastCall?.[0].mayShowUserSettingsDialog).toBe(false);
  });

  it("removes the native subscription on unsubscribe", async () => {
    const unsubscribe = await provider.watchPosition(jest.fn());

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});

describe("watchHeading", () => {
  it.each([
    { trueHeading: 90, expectedCalls: [[90]] },
    { trueHeading: -12, expectedCalls: [[348]] },
    { trueHeading: -1, expectedCalls: [] },
  ])("delivers $expectedCalls for trueHeading $trueHeading", async ({ trueHeading, expectedCalls }) => {
    const listener = jest.fn();
    const unsubscribe = await provider.watchHeading(listener);

    publishHeading(trueHeading);
    unsubscribe();

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  it("keeps one native subscription until the last listener leaves", async () => {
    const unsubscribeFirst = await provider.watchHeading(jest.fn());
    const unsubscribeSecond = await provider.watchHeading(jest.fn());

    unsubscribeFirst();
    expect(removeSubscription).not.toHaveBeenCalled();
    unsubscribeSecond();

    expect(nativeLocation.watchHeadingAsync).toHaveBeenCalledTimes(1);
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it("subscribes again after a failed subscription", async () => {
    nativeLocation.watchHeadingAsync.mockRejectedValueOnce(new Error("no compass"));
    await expect(provider.watchHeading(jest.fn())).rejects.toThrow("no compass");

    const unsubscribe = await provider.watchHeading(jest.fn());
    unsubscribe();

    expect(nativeLocation.watchHeadingAsync).toHaveBeenCalledTimes(2);
  });
});

describe("access", () => {
  it.each([
    { details: { android: { accuracy: "fine" } }, isPrecise: true },
    { details: { android: { accuracy: "coarse" } }, isPrecise: false },
    { details: { ios: { scope: "whenInUse", accuracy: "reduced" } }, isPrecise: false },
  ] as const)("has isPrecise $isPrecise for $details", async ({ details, isPrecise }) => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(details));

    expect(await provider.getAccess()).toMatchObject({ permission: "granted", isPrecise });
  });

  it("reports that location services are off", async () => {
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await provider.getAccess()).toMatchObject({ areServicesEnabled: false });
  });

  it("does not ask for background permission with the foreground one", async () => {
    await provider.requestPermission();

    expect(nativeLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(nativeLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    { canAskAgain: true, expected: "undetermined" },
    { canAskAgain: false, expected: "denied" },
  ])(
    "reports a refused background permission as $expected when canAskAgain is $canAskAgain",
    async ({ canAskAgain, expected }) => {
      const refusal = buildPermission({ status: Location.PermissionStatus.DENIED, granted: false, canAskAgain });
      nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue(refusal);

      expect(await provider.requestBackgroundPermission()).toMatchObject({ backgroundPermission: expected });
    },
  );

  it("opens Android's location settings to switch the services on", async () => {
    setAndroidApiLevel(34);

    await provider.requestServices();

    expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
  });
});
