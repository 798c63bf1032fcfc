import { updateSettings } from "@/database/repositories/settings-repository";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import {
  buildWalk,
  createRecordingDevice,
  deliverBatch,
  listTrails,
  listTrailStates,
  readRecordedTotals,
  runCommandAt,
  startTrailAt,
} from "@test/recording-actions";
import { createSeededDevice, type SeededDevice } from "@test/seed";

let phone: SeededDevice;

beforeEach(async () => {
  phone = await createRecordingDevice();
});

describe("trail states", () => {
  it("starts a recording trail, named after its local start time", async () => {
    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "recording", name: "Trail 11 Jan 2027, 09:00" }]);
  });

  it("pauses", async () => {
    await runCommandAt(phone, 10, "pause");

    expect(await listTrailStates(phone)).toEqual(["paused"]);
  });

  it("resumes in a new segment", async () => {
    await runCommandAt(phone, 10, "pause");

    await runCommandAt(phone, 20, "resume");

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ segmentCount: 2 });
  });

  it("stops a paused trail at the time of the stop", async () => {
    await runCommandAt(phone, 10, "pause");

    await runCommandAt(phone, 20, "stop");

    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "stopped", endedAt: TEST_START_TIME + 20_000 }]);
  });

  it("does not resume a stopped trail", async () => {
    await runCommandAt(phone, 10, "stop");

    await runCommandAt(phone, 20, "resume");

    expect(await listTrailStates(phone)).toEqual(["stopped"]);
  });

  it("applies commands of the same millisecond in their order", async () => {
    await Promise.all([
      runCommandAt(phone, 0, "pause"),
      runCommandAt(phone, 0, "resume"),
      runCommandAt(phone, 0, "pause"),
    ]);

    expect(await listTrailStates(phone)).toEqual(["paused"]);
  });

  it("refuses a second trail while one is paused", async () => {
    await runCommandAt(phone, 10, "pause");

    await expect(startTrailAt(phone, 20)).rejects.toThrow("Stop the current trail before you start another");
  });

  it("creates one trail for two simultaneous starts", async () => {
    phone = await createSeededDevice();

    await Promise.allSettled([startTrailAt(phone, 0), startTrailAt(phone, 0)]);

    expect(await listTrailStates(phone)).toEqual(["recording"]);
  });
});

describe("totals", () => {
  it("never counts distance across segments", async () => {
    await deliverBatch(phone, buildWalk(3));
    await runCommandAt(phone, 10, "pause");
    await runCommandAt(phone, 100, "resume");

    await deliverBatch(phone, buildWalk(6, 100, 120));

    expect((await readRecordedTotals(phone.runtime)).distanceM).toBeCloseTo(70);
  });

  it("counts 15 min for 10 min of recording, a 30 min pause and 5 min of recording", async () => {
    await deliverBatch(phone, buildWalk(120));
    await runCommandAt(phone, 600, "pause");
    await runCommandAt(phone, 2400, "resume");
    await deliverBatch(phone, buildWalk(60, 2400, 1200));

    await runCommandAt(phone, 2700, "stop");

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ recordingTimeS: 900 });
  });

  it("counts 15 min for the same commands when no fix ever arrives", async () => {
    await runCommandAt(phone, 600, "pause");
    await runCommandAt(phone, 2400, "resume");

    await runCommandAt(phone, 2700, "stop");

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ recordingTimeS: 900 });
  });

  it("counts a trail across midnight toward both days", async () => {
    const midnightS = 15 * 3600;
    await deliverBatch(phone, buildWalk(5, midnightS - 10));

    const days = await phone.runtime.database.selectFrom("segmentDay").selectAll().orderBy("localDay").execute();

    expect(days).toMatchObject([
      { localDay: "2027-01-11", distanceM: expect.closeTo(10) },
      { localDay: "2027-01-12", distanceM: expect.closeTo(30) },
    ]);
  });

  it("applies a changed GPS interval to the following fixes", async () => {
    await deliverBatch(phone, buildWalk(3));
    await updateSettings(phone.runtime.database, { gpsIntervalS: 30 });

    await deliverBatch(phone, buildWalk(5, 15, 30));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 4 });
  });

  it("keeps the stored points when the phone's clock is behind GPS time", async () => {
    await deliverBatch(phone, buildWalk(10, 120));

    await runCommandAt(phone, 50, "stop");

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 10 });
  });
});
