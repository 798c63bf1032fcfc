import {
  buildFixAt,
  buildWalk,
  countJournalEvents,
  createRecordingDevice,
  deliverBatch,
  listTrails,
  readRecordedTotals,
  relaunchHeadless,
  runCommandAt,
  startTrailAt,
} from "@test/recording-actions";
import type { SeededDevice } from "@test/seed";

import { MAX_QUEUED_EVENT_COUNT } from "../limit-queue";

let phone: SeededDevice;

beforeEach(async () => {
  phone = await createRecordingDevice();
});

describe("delivery", () => {
  it("stores each fix once when a batch of 60 is delivered twice with no UI mounted", async () => {
    phone = await relaunchHeadless(phone);

    await Promise.all([deliverBatch(phone, buildWalk(60)), deliverBatch(phone, buildWalk(60))]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 60, distanceM: expect.closeTo(590) });
  });

  it("stores every fix of a batch that is larger than the retry queue", async () => {
    await deliverBatch(phone, buildWalk(MAX_QUEUED_EVENT_COUNT + 1));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 20_001 });
  });

  it("stores a batch that arrives after a later one", async () => {
    await deliverBatch(phone, buildWalk(10, 50, 100));

    await deliverBatch(phone, buildWalk(10));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 20, distanceM: expect.closeTo(190) });
  });

  it.each(["pause", "stop"] as const)("stores late fixes after a %s, and corrects the totals", async (command) => {
    await deliverBatch(phone, buildWalk(3));
    await runCommandAt(phone, 22, command);

    await deliverBatch(phone, buildWalk(5, 15, 30));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 5, distanceM: expect.closeTo(40) });
  });

  it("divides a late batch between a stopped trail and the next one", async () => {
    await runCommandAt(phone, 12, "stop");
    await startTrailAt(phone, 18);

    await deliverBatch(phone, buildWalk(6));

    expect(await listTrails(phone.runtime)).toMatchObject([
      { distanceM: expect.closeTo(20) },
      { distanceM: expect.closeTo(10) },
    ]);
  });

  it("drops a cached fix from before the start", async () => {
    await deliverBatch(phone, [buildFixAt(-1, 0)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 0 });
  });

  it("drops a late fix that was taken during a pause", async () => {
    await runCommandAt(phone, 10, "pause");
    await runCommandAt(phone, 20, "resume");

    await deliverBatch(phone, [buildFixAt(15, 0)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 0 });
  });

  it("keeps no trace of a fix that was taken during a pause", async () => {
    await runCommandAt(phone, 10, "pause");

    await deliverBatch(phone, [buildFixAt(15, 0)]);

    expect(await countJournalEvents(phone)).toBe(2);
  });
});

describe("gaps", () => {
  it("continues the segment after exactly 5 minutes of silence", async () => {
    await deliverBatch(phone, [buildFixAt(0, 0), buildFixAt(300, 100)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ segmentCount: 1 });
  });

  it("counts a longer silence as neither distance nor time", async () => {
    await deliverBatch(phone, [...buildWalk(3), ...buildWalk(3, 311, 500)]);

    await runCommandAt(phone, 321, "stop");

    expect(await readRecordedTotals(phone.runtime)).toEqual({
      pointCount: 6,
      segmentCount: 2,
      distanceM: expect.closeTo(40),
      recordingTimeS: 20,
    });
  });

  it("does not split while weak fixes keep arriving", async () => {
    await deliverBatch(phone, [buildFixAt(0, 0), buildFixAt(250, 50, { accuracyM: 200 }), buildFixAt(500, 100)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ segmentCount: 1 });
  });

  it("joins the segments again when a late batch fills the gap", async () => {
    await deliverBatch(phone, [buildFixAt(0, 0), buildFixAt(400, 800)]);

    await deliverBatch(phone, buildWalk(79, 5, 10));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({
      segmentCount: 1,
      pointCount: 81,
      distanceM: expect.closeTo(800),
    });
  });

  it("leaves no empty segment before a first fix that took over 5 minutes", async () => {
    await deliverBatch(phone, buildWalk(3, 400));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ segmentCount: 1, recordingTimeS: 10 });
  });
});
