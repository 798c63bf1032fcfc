import { executeSql } from "@/database/execute-sql";
import { deleteExpedition } from "@/services/expedition/delete-expedition";
import { EXPEDITION_ID } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import {
  buildFixAt,
  buildWalk,
  createRecordingDevice,
  deliverBatch,
  listTrails,
  readRecordedTotals,
  relaunchHeadless,
  runCommandAt,
  setTime,
  startTrailAt,
} from "@test/recording-actions";
import type { SeededDevice } from "@test/seed";

import { MAX_QUEUED_EVENT_COUNT } from "../limit-queue";

let phone: SeededDevice;

beforeEach(async () => {
  phone = await createRecordingDevice();
});

describe("after a process kill", () => {
  it("keeps 100 stored points", async () => {
    await deliverBatch(phone, buildWalk(100));

    phone = await relaunchHeadless(phone);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 100 });
  });

  it("continues the segment after a short interruption", async () => {
    await deliverBatch(phone, buildWalk(100));
    phone = await relaunchHeadless(phone);

    await deliverBatch(phone, [buildFixAt(560, 1100)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ segmentCount: 1, distanceM: expect.closeTo(1100) });
  });

  it("starts a new segment after a gap of over 5 minutes", async () => {
    await deliverBatch(phone, buildWalk(100));
    phone = await relaunchHeadless(phone);

    await deliverBatch(phone, [buildFixAt(800, 2000)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ segmentCount: 2, distanceM: expect.closeTo(990) });
  });

  it("does not count the gap when the user stops right after the relaunch", async () => {
    await deliverBatch(phone, buildWalk(100));
    phone = await relaunchHeadless(phone);

    await runCommandAt(phone, 3 * 3600, "stop");

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ recordingTimeS: 495 });
  });

  it("resumes the same paused trail", async () => {
    await runCommandAt(phone, 10, "pause");
    phone = await relaunchHeadless(phone);

    await runCommandAt(phone, 3600, "resume");

    expect(await listTrails(phone.runtime)).toMatchObject([{ state: "recording", startedAt: TEST_START_TIME }]);
  });

  it("stores a batch with the next one when the database did not open", async () => {
    const device = phone.device.relaunch();
    jest.spyOn(device.databaseProvider, "open").mockRejectedValueOnce(new Error("disk I/O error"));
    await expect(device.locationProvider.deliverBatch(buildWalk(3))).rejects.toThrow("disk I/O error");

    await device.locationProvider.deliverBatch(buildWalk(3, 15, 30));

    expect(await readRecordedTotals(await device.openRuntime())).toMatchObject({ pointCount: 6 });
  });

  it("stores a batch with the next one when the database could not be read", async () => {
    await executeSql(phone.runtime.database, "ALTER TABLE settings RENAME TO unreadableSettings");
    await expect(deliverBatch(phone, buildWalk(3))).rejects.toThrow("no such table");
    await executeSql(phone.runtime.database, "ALTER TABLE unreadableSettings RENAME TO settings");

    await deliverBatch(phone, buildWalk(3, 15, 30));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 6 });
  });
});

describe("on a full disk", () => {
  beforeEach(() => phone.device.disk.fill());

  it("reports the failure", async () => {
    await deliverBatch(phone, buildWalk(3));

    expect(phone.runtime.recorder.status.get().isSaveFailing).toBe(true);
  });

  it("keeps the live distance current", async () => {
    await deliverBatch(phone, buildWalk(3));
    await deliverBatch(phone, buildWalk(3, 15, 30));

    expect(phone.runtime.recorder.status.get().trail?.openSegment?.distanceM).toBeCloseTo(50);
  });

  it("stores the queued fixes with the next batch once there is space", async () => {
    await deliverBatch(phone, buildWalk(500));
    phone.device.disk.free();

    await deliverBatch(phone, buildWalk(1, 2500, 5000));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 501, distanceM: expect.closeTo(5000) });
  });

  it("pauses at once", async () => {
    await runCommandAt(phone, 10, "pause");

    expect(phone.runtime.recorder.status.get().trail?.state).toBe("paused");
  });

  it("stores a pause, resume and stop with the times at which they were pressed", async () => {
    await deliverBatch(phone, buildWalk(3));
    await runCommandAt(phone, 10, "pause");
    await runCommandAt(phone, 60, "resume");
    await deliverBatch(phone, buildWalk(3, 60, 100));
    await runCommandAt(phone, 75, "stop");
    setTime(phone, 3600);
    phone.device.disk.free();

    await phone.runtime.recorder.retrySave();

    expect(await readRecordedTotals(phone.runtime)).toEqual({
      pointCount: 6,
      segmentCount: 2,
      distanceM: expect.closeTo(40),
      recordingTimeS: 25,
    });
  });

  it("refuses a new trail until the stop of the last one is stored", async () => {
    await runCommandAt(phone, 10, "stop");

    await expect(startTrailAt(phone, 20)).rejects.toThrow("Couldn't save — storage full?");
  });

  it("thins a queue past its limit instead of losing either end of the route", async () => {
    await deliverBatch(phone, buildWalk(MAX_QUEUED_EVENT_COUNT + 1));
    phone.device.disk.free();

    await phone.runtime.recorder.retrySave();

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({
      pointCount: 10_001,
      distanceM: expect.closeTo(200_000),
    });
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])("stores a batch exactly once when write %d of it fails", async (writeIndex) => {
    phone.device.disk.remainingWriteCount = writeIndex;
    await deliverBatch(phone, buildWalk(3));
    phone.device.disk.free();

    await phone.runtime.recorder.retrySave();

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 3, distanceM: expect.closeTo(20) });
  });
});

it("forgets a trail that was deleted with its expedition", async () => {
  await deleteExpedition(phone.runtime, EXPEDITION_ID);

  await deliverBatch(phone, buildWalk(1));
  await phone.runtime.recorder.retrySave();

  expect(phone.runtime.recorder.status.get()).toMatchObject({ trail: null, isSaveFailing: false });
});
