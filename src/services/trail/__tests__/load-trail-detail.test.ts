import { buildTrail, EXPEDITION_ID, offsetPosition } from "@test/builders";
import { buildWalk, setTime } from "@test/recording-actions";
import { createSeededDevice } from "@test/seed";

import { loadElevationProfile } from "../load-elevation-profile";
import { loadTrailDetail } from "../load-trail-detail";

it("includes the open segment of a recording trail", async () => {
  const phone = await createSeededDevice();
  const trailId = await phone.runtime.recorder.start(EXPEDITION_ID);
  await phone.runtime.recorder.ingest(buildWalk(3));
  setTime(phone, 20);

  const detail = await loadTrailDetail(phone.runtime, trailId);

  expect(detail).toMatchObject({ pointCount: 3, recordingTimeMs: 20_000, lines: [expect.any(Array)] });
});

it("has no recording time for an imported track without times", async () => {
  const { trail, segments } = buildTrail();
  const untimedSegments = segments.map(({ segment, points }) => ({
    segment: { ...segment, startedAt: null, endedAt: null },
    points,
  }));
  const { runtime } = await createSeededDevice({ trails: [{ trail, segments: untimedSegments }] });

  expect(await loadTrailDetail(runtime, trail.id)).toMatchObject({ recordingTimeMs: null, averageSpeedMps: null });
});

it("reads every page of a long trail into the profile", async () => {
  const path = Array.from({ length: 2501 }, (_, index) => offsetPosition(index * 10));
  const finishedTrail = buildTrail({}, [path, path]);
  const { runtime } = await createSeededDevice({ trails: [finishedTrail] });

  const profile = await loadElevationProfile(runtime.database, { id: finishedTrail.trail.id, distanceM: 50_000 });

  expect(profile?.distanceM).toBeCloseTo(50_000);
});
