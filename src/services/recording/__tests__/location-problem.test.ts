import type { LocationAccess } from "@/data/services/location-provider";
import { buildFix } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import { FakeLocationProvider } from "@test/fakes/fake-location-provider";

import { diagnoseLocation, findSignalProblem, type LocationState } from "../location-problem";

function diagnose(accessChanges: Partial<LocationAccess>, changes: Partial<LocationState> = {}) {
  return diagnoseLocation({
    access: { ...new FakeLocationProvider().access, ...accessChanges },
    interruption: null,
    signalProblem: null,
    isForegroundOnly: false,
    isSaveFailing: false,
    ...changes,
  });
}

it("finds no problem with full access and a good signal", () => {
  expect(diagnose({})).toBeNull();
});

it("asks again for a denied permission while the system allows it", () => {
  expect(diagnose({ permission: "denied" })).toEqual({ problem: "denied", remedy: "requestPermission" });
});

it("opens the settings once the system no longer asks", () => {
  expect(diagnose({ permission: "denied", canAskAgain: false })).toEqual({ problem: "denied", remedy: "openSettings" });
});

it("reports an expired one-time permission as revoked when it paused a trail", () => {
  expect(diagnose({ permission: "undetermined" }, { interruption: "permissionRevoked" })?.problem).toBe("revoked");
});

it("reports approximate location instead of the weak signal that it causes", () => {
  expect(diagnose({ isPrecise: false }, { signalProblem: "weak" })?.problem).toBe("approximate");
});

it("reports a full disk before any location problem", () => {
  expect(diagnose({ areServicesEnabled: false }, { isSaveFailing: true })?.problem).toBe("storageFull");
});

it.each([
  { ageMs: 30_000, accuracyM: 50, expected: null },
  { ageMs: 30_001, accuracyM: 5, expected: "waiting" },
  { ageMs: 0, accuracyM: 51, expected: "weak" },
])("rates a fix $ageMs ms old with accuracy $accuracyM m as $expected", ({ ageMs, accuracyM, expected }) => {
  expect(findSignalProblem(buildFix({ accuracyM }), TEST_START_TIME + ageMs)).toBe(expected);
});
