import type { LocationFix } from "@/data/services/location-provider";
import { buildFix, offsetPosition } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";

import { followFix, toLogLocation, type FollowedFixes } from "../follow-fix";

function createFix(elapsedS: number, northM: number, accuracyM: number | null): LocationFix {
  return buildFix({ ...offsetPosition(northM), accuracyM, timestamp: TEST_START_TIME + elapsedS * 1000 });
}

function findBestFix(...fixes: LocationFix[]): LocationFix | undefined {
  return fixes.reduce<FollowedFixes | null>((followed, fix) => followFix(followed, fix, fix.timestamp), null)?.best;
}

it("takes a fix that is 30 s old", () => {
  expect(followFix(null, buildFix(), TEST_START_TIME + 30_000)?.best).toEqual(buildFix());
});

it("does not take a fix that is older than 30 s", () => {
  expect(followFix(null, buildFix(), TEST_START_TIME + 30_001)).toBeNull();
});

it("does not take a fix that iOS marks as invalid", () => {
  expect(findBestFix(createFix(0, 0, -1))).toBeUndefined();
});

it("takes a more accurate fix of the same place", () => {
  expect(findBestFix(createFix(0, 0, 20), createFix(5, 8, 4))).toEqual(createFix(5, 8, 4));
});

it("ignores a less accurate fix", () => {
  expect(findBestFix(createFix(0, 0, 5), createFix(5, 1, 9))).toEqual(createFix(0, 0, 5));
});

it("stays within the first fix's accuracy while the user walks on with improving fixes", () => {
  const fixes = [createFix(0, 0, 10), createFix(5, 7, 9), createFix(10, 14, 8), createFix(15, 21, 7)];

  expect(findBestFix(...fixes)).toEqual(createFix(5, 7, 9));
});

it("stops refining a usable fix after 30 s", () => {
  expect(findBestFix(createFix(0, 0, 20), createFix(31, 8, 4))).toEqual(createFix(0, 0, 20));
});

it("replaces the rough fix of a cold start after more than 30 s", () => {
  expect(findBestFix(createFix(0, 0, 800), createFix(90, 300, 6))).toEqual(createFix(90, 300, 6));
});

it("stores Android's unknown accuracy of 0 as null", () => {
  expect(toLogLocation(createFix(0, 0, 0)).accuracyM).toBeNull();
});
