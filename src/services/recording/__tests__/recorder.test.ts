import { updateSettings } from "@/database/repositories/settings-repository";
import { deleteExpedition } from "@/services/expedition/delete-expedition";
import { EXPEDITION_ID } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import {
  buildFixAt,
  buildWalk,
  createRecordingDevice,
  listTrails,
  readRecordedTotals,
  relaunchHeadless,
  setTime,
} from "@test/recording-actions";
import { createSeededDevice, type SeededDevice } from "@test/seed";

import { MAX_QUEUED_EVENT_COUNT } from "../limit-queue";

let phone: SeededDevice;

const deliverBatch: SeededDevice["device"]["locationProvider"]["deliverBatch"] = (fixes) =>
  phone.device.locationProvider.deliverBatch(fixes);

const readTotals = () => readRecordedTotals(phone.runtime);

async function readStates() {
  return (await listTrails(phone.runtime)).map(({ state }) => state);
}

function runCommandAt(timeS: number, command: "pause" | "resume" | "stop") {
  setTime(phone, timeS);
  return phone.runtime.recorder[command]();
}

function startTrailAt(timeS: number) {
  setTime(phone, timeS);
  return phone.runtime.recorder.start(EXPEDITION_ID);
}

beforeEach(async () => {
  phone = await createRecordingDevice();
});

describe("trail states", () => {
  it("starts a recording trail, named after its local start time", async () => {
    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "recording", name: "Trail 11 Jan 2027, 09:00" }]);
  });

  it("pauses", async () => {
    await runCommandAt(10, "pause");

    expect(await readStates()).toEqual(["paused"]);
  });

  it("resumes in a new segment", async () => {
    await runCommandAt(10, "pause");

    await runCommandAt(20, "resume");

    expect(await readTotals()).toMatchObject({ segmentCount: 2 });
  });

  it("stops a paused trail at the time of the stop", async () => {
    await runCommandAt(10, "pause");

    await runCommandAt(20, "stop");

    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "stopped", endedAt: TEST_START_TIME + 20_000 }]);
  });

  it("does not resume a stopped trail", async () => {
    await runCommandAt(10, "stop");

    await runCommandAt(20, "resume");

    expect(await readStates()).toEqual(["stopped"]);
  });

  it("applies commands of the same millisecond in their order", async () => {
    await Promise.all([runCommandAt(0, "pause"), runCommandAt(0, "resume"), runCommandAt(0, "pause")]);

    expect(await readStates()).toEqual(["paused"]);
  });

  it("refuses a second trail while one is paused", async () => {
    await runCommandAt(10, "pause");

    await expect(startTrailAt(20)).rejects.toThrow("Stop the current trail before you start another");
  });

  it("creates one trail for two simultaneous starts", async () => {
    phone = await createSeededDevice();

    await Promise.allSettled([startTrailAt(0), startTrailAt(0)]);

    expect(await readStates()).toEqual(["recording"]);
  });
});

describe("totals", () => {
  it("never counts distance across segments", async () => {
    await deliverBatch(buildWalk(3));
    await runCommandAt(10, "pause");
    await runCommandAt(100, "resume");

    await deliverBatch(buildWalk(6, 100, 120));

    expect((await readTotals()).distanceM).toBeCloseTo(70);
  });

  it("counts 15 min for 10 min of recording, a 30 min pause and 5 min of recording", async () => {
    await deliverBatch(buildWalk(120));
    await runCommandAt(600, "pause");
    await runCommandAt(2400, "resume");
    await deliverBatch(buildWalk(60, 2400, 1200));

    await runCommandAt(2700, "stop");

    expect(await readTotals()).toMatchObject({ recordingTimeS: 900 });
  });

  it("counts a trail across midnight toward both days", async () => {
    const midnightS = 15 * 3600;
    await deliverBatch(buildWalk(5, midnightS - 10));

    const days = await phone.runtime.database.selectFrom("segmentDay").selectAll().orderBy("localDay").execute();

    expect(days).toMatchObject([
      { localDay: "2027-01-11", distanceM: expect.closeTo(10) },
      { localDay: "2027-01-12", distanceM: expect.closeTo(30) },
    ]);
  });

  it("applies a changed GPS interval to the following fixes", async () => {
    await deliverBatch(buildWalk(3));
    await updateSettings(phone.runtime.database, { gpsIntervalS: 30 });

    await deliverBatch(buildWalk(5, 15, 30));

    expect(await readTotals()).toMatchObject({ pointCount: 4 });
  });

  it("keeps the stored points when the phone's clock is behind GPS time", async () => {
    await deliverBatch(buildWalk(10, 120));

    await runCommandAt(50, "stop");

    expect(await readTotals()).toMatchObject({ pointCount: 10 });
  });
});

describe("delivery", () => {
  it("stores each fix once when a batch of 60 is delivered twice with no UI mounted", async () => {
    phone = await relaunchHeadless(phone);

    await Promise.all([deliverBatch(buildWalk(60)), deliverBatch(buildWalk(60))]);

    expect(await readTotals()).toMatchObject({ pointCount: 60, distanceM: expect.closeTo(590) });
  });

  it("stores a batch that arrives after a later one", async () => {
    await deliverBatch(buildWalk(10, 50, 100));

    await deliverBatch(buildWalk(10));

    expect(await readTotals()).toMatchObject({ pointCount: 20, distanceM: expect.closeTo(190) });
  });

  it.each(["pause", "stop"] as const)("stores late fixes after a %s, and corrects the totals", async (command) => {
    await deliverBatch(buildWalk(3));
    await runCommandAt(22, command);

    await deliverBatch(buildWalk(5, 15, 30));

    expect(await readTotals()).toMatchObject({ pointCount: 5, distanceM: expect.closeTo(40) });
  });

  it("divides a late batch between a stopped trail and the next one", async () => {
    await runCommandAt(12, "stop");
    await startTrailAt(18);

    await deliverBatch(buildWalk(6));

    expect(await listTrails(phone.runtime)).toMatchObject([
      { distanceM: expect.closeTo(20) },
      { distanceM: expect.closeTo(10) },
    ]);
  });

  it("drops a cached fix from before the start", async () => {
    await deliverBatch([buildFixAt(-1, 0)]);

    expect(await readTotals()).toMatchObject({ pointCount: 0 });
  });

  it("drops a late fix that was taken during a pause", async () => {
    await runCommandAt(10, "pause");
    await runCommandAt(20, "resume");

    await deliverBatch([buildFixAt(15, 0)]);

    expect(await readTotals()).toMatchObject({ pointCount: 0 });
  });

  it("keeps no trace of a fix that was taken during a pause", async () => {
    await runCommandAt(10, "pause");

    await deliverBatch([buildFixAt(15, 0)]);

    expect(await phone.runtime.database.selectFrom("recordingEvent").select("event").execute()).toHaveLength(2);
  });

  it("drops the journal of a trail that stopped over a day before the next start", async () => {
    await deliverBatch(buildWalk(10));
    await runCommandAt(50, "stop");

    const trailId = await startTrailAt(25 * 3600);

    expect(await phone.runtime.database.selectFrom("recordingEvent").select("trailId").execute()).toEqual([
      { trailId },
    ]);
  });
});

describe("gaps", () => {
  it("continues the segment after exactly 5 minutes of silence", async () => {
    await deliverBatch([buildFixAt(0, 0), buildFixAt(300, 100)]);

    expect(await readTotals()).toMatchObject({ segmentCount: 1 });
  });

  it("counts a longer silence as neither distance nor time", async () => {
    await deliverBatch([...buildWalk(3), ...buildWalk(3, 311, 500)]);

    await runCommandAt(321, "stop");

    expect(await readTotals()).toEqual({
      pointCount: 6,
      segmentCount: 2,
      distanceM: expect.closeTo(40),
      recordingTimeS: 20,
    });
  });

  it("does not split while weak fixes keep arriving", async () => {
    await deliverBatch([buildFixAt(0, 0), buildFixAt(250, 50, { accuracyM: 200 }), buildFixAt(500, 100)]);

    expect(await readTotals()).toMatchObject({ segmentCount: 1 });
  });

  it("joins the segments again when a late batch fills the gap", async () => {
    await deliverBatch([buildFixAt(0, 0), buildFixAt(400, 800)]);

    await deliverBatch(buildWalk(79, 5, 10));

    expect(await readTotals()).toMatchObject({ segmentCount: 1, pointCount: 81, distanceM: expect.closeTo(800) });
  });

  it("leaves no empty segment before a first fix that took over 5 minutes", async () => {
    await deliverBatch(buildWalk(3, 400));

    expect(await readTotals()).toMatchObject({ segmentCount: 1, recordingTimeS: 10 });
  });
});

describe("after a process kill", () => {
  it("keeps 100 stored points", async () => {
    await deliverBatch(buildWalk(100));

    phone = await relaunchHeadless(phone);

    expect(await readTotals()).toMatchObject({ pointCount: 100 });
  });

  it("continues the segment after a short interruption", async () => {
    await deliverBatch(buildWalk(100));
    phone = await relaunchHeadless(phone);

    await deliverBatch([buildFixAt(560, 1100)]);

    expect(await readTotals()).toMatchObject({ segmentCount: 1, distanceM: expect.closeTo(1100) });
  });

  it("starts a new segment after a gap of over 5 minutes", async () => {
    await deliverBatch(buildWalk(100));
    phone = await relaunchHeadless(phone);

    await deliverBatch([buildFixAt(800, 2000)]);

    expect(await readTotals()).toMatchObject({ segmentCount: 2, distanceM: expect.closeTo(990) });
  });

  it("does not count the gap when the user stops right after the relaunch", async () => {
    await deliverBatch(buildWalk(100));
    phone = await relaunchHeadless(phone);

    await runCommandAt(3 * 3600, "stop");

    expect(await readTotals()).toMatchObject({ recordingTimeS: 495 });
  });

  it("resumes the same paused trail", async () => {
    await runCommandAt(10, "pause");
    phone = await relaunchHeadless(phone);

    await runCommandAt(3600, "resume");

    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "recording", startedAt: TEST_START_TIME }]);
  });

  it("stores a batch with the next one when the database did not open", async () => {
    const device = phone.device.relaunch();
    jest.spyOn(device.databaseProvider, "open").mockRejectedValueOnce(new Error("disk I/O error"));
    await expect(device.locationProvider.deliverBatch(buildWalk(3))).rejects.toThrow("disk I/O error");

    await device.locationProvider.deliverBatch(buildWalk(3, 15, 30));

    expect(await readRecordedTotals(await device.openRuntime())).toMatchObject({ pointCount: 6 });
  });
});

describe("on a full disk", () => {
  beforeEach(() => phone.device.disk.fill());

  it("reports the failure", async () => {
    await deliverBatch(buildWalk(3));

    expect(phone.runtime.recorder.status.get().isSaveFailing).toBe(true);
  });

  it("keeps the live distance current", async () => {
    await deliverBatch(buildWalk(3));
    await deliverBatch(buildWalk(3, 15, 30));

    expect(phone.runtime.recorder.status.get().trail?.openSegment?.distanceM).toBeCloseTo(50);
  });

  it("stores the queued fixes with the next batch once there is space", async () => {
    await deliverBatch(buildWalk(500));
    phone.device.disk.free();

    await deliverBatch(buildWalk(1, 2500, 5000));

    expect(await readTotals()).toMatchObject({ pointCount: 501, distanceM: expect.closeTo(5000) });
  });

  it("pauses at once", async () => {
    await runCommandAt(10, "pause");

    expect(phone.runtime.recorder.status.get().trail?.state).toBe("paused");
  });

  it("stores a pause, resume and stop with the times at which they were pressed", async () => {
    await deliverBatch(buildWalk(3));
    await runCommandAt(10, "pause");
    await runCommandAt(60, "resume");
    await deliverBatch(buildWalk(3, 60, 100));
    await runCommandAt(75, "stop");
    setTime(phone, 3600);
    phone.device.disk.free();

    await phone.runtime.recorder.retrySave();

    expect(await readTotals()).toEqual({
      pointCount: 6,
      segmentCount: 2,
      distanceM: expect.closeTo(40),
      recordingTimeS: 25,
    });
  });

  it("refuses a new trail until the stop of the last one is stored", async () => {
    await runCommandAt(10, "stop");

    await expect(startTrailAt(20)).rejects.toThrow("Couldn't save — storage full?");
  });

  it("thins a queue past its limit instead of losing either end of the route", async () => {
    await deliverBatch(buildWalk(MAX_QUEUED_EVENT_COUNT + 1));
    phone.device.disk.free();

    await phone.runtime.recorder.retrySave();

    expect(await readTotals()).toMatchObject({ pointCount: 10_001, distanceM: expect.closeTo(200_000) });
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])("stores a batch exactly once when write %d of it fails", async (writeIndex) => {
    phone.device.disk.remainingWriteCount = writeIndex;
    await deliverBatch(buildWalk(3));
    phone.device.disk.free();

    await phone.runtime.recorder.retrySave();

    expect(await readTotals()).toMatchObject({ pointCount: 3, distanceM: expect.closeTo(20) });
  });
});

it("forgets a trail that was deleted with its expedition", async () => {
  await deleteExpedition(phone.runtime, EXPEDITION_ID);

  await deliverBatch(buildWalk(1));
  await phone.runtime.recorder.retrySave();

  expect(phone.runtime.recorder.status.get()).toMatchObject({ trail: null, isSaveFailing: false });
});
