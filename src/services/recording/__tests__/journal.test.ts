import { executeSql } from "@/database/execute-sql";
import { DAY_MS } from "@/utils/local-time";
import { EXPEDITION_ID } from "@test/builders";
import { TEST_START_TIME } from "@test/fakes/fake-clock";
import {
  buildFixAt,
  buildWalk,
  countJournalEvents,
  createRecordingDevice,
  deliverBatch,
  readRecordedTotals,
  relaunchHeadless,
  runCommandAt,
} from "@test/recording-actions";
import type { SeededDevice } from "@test/seed";

import { deleteExpeditionJournals, pruneJournals } from "../prune-journals";

let phone: SeededDevice;

beforeEach(async () => {
  phone = await createRecordingDevice();
});

describe.each([
  { damage: "checkpoints that are not JSON", sql: "UPDATE recordingEvent SET checkpoint = '{\"trailId'" },
  { damage: "checkpoints of the wrong shape", sql: "UPDATE recordingEvent SET checkpoint = '{}'" },
  { damage: "no checkpoint", sql: "UPDATE recordingEvent SET checkpoint = NULL" },
  { damage: "events that are not JSON", sql: "UPDATE recordingEvent SET event = ''" },
  { damage: "events of the wrong shape", sql: `UPDATE recordingEvent SET event = '{"type":"fix"}'` },
  { damage: "no rows", sql: "DELETE FROM recordingEvent" },
])("with a journal that has $damage", ({ sql }) => {
  async function relaunchWithDamage() {
    await executeSql(phone.runtime.database, sql);
    phone = await relaunchHeadless(phone);
  }

  beforeEach(async () => {
    await deliverBatch(phone, buildWalk(3));
    await runCommandAt(phone, 10, "pause");
    await runCommandAt(phone, 100, "resume");
    await deliverBatch(phone, buildWalk(3, 100, 100));
  });

  it("continues a recording trail from its stored points", async () => {
    await relaunchWithDamage();

    await deliverBatch(phone, buildWalk(5, 100, 100));
    await runCommandAt(phone, 120, "stop");

    expect(await readRecordedTotals(phone.runtime)).toEqual({
      pointCount: 8,
      segmentCount: 2,
      distanceM: expect.closeTo(60),
      recordingTimeS: 30,
    });
  });

  it("resumes a paused trail in a new segment", async () => {
    await runCommandAt(phone, 110, "pause");
    await relaunchWithDamage();

    await runCommandAt(phone, 200, "resume");
    await deliverBatch(phone, buildWalk(2, 200, 500));

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ segmentCount: 3, distanceM: expect.closeTo(50) });
  });

  it("stores the new fixes of a batch that also has a late one", async () => {
    await executeSql(phone.runtime.database, sql);

    await deliverBatch(phone, [buildFixAt(101, 102), buildFixAt(115, 130)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 7 });
  });
});

it("opens with the recording trail when the journal cannot be read at all", async () => {
  await deliverBatch(phone, buildWalk(3));
  await executeSql(phone.runtime.database, "DROP TABLE recordingEvent");

  phone = await relaunchHeadless(phone);

  expect(phone.runtime.recorder.status.get().trail).toMatchObject({
    state: "recording",
    openSegment: { pointCount: 3 },
  });
});

it("replays a journal that has a fix with a NaN position", async () => {
  await deliverBatch(phone, [buildFixAt(0, 0), buildFixAt(10, 0, { lat: NaN })]);

  await deliverBatch(phone, [buildFixAt(5, 10)]);

  expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 2 });
});

describe("pruning", () => {
  function pruneEventsBefore(timeS: number) {
    return pruneJournals(phone.runtime.database, TEST_START_TIME + timeS * 1000 + DAY_MS);
  }

  it("deletes the whole journal of a trail that stopped over a day ago", async () => {
    await deliverBatch(phone, buildWalk(2500));
    await runCommandAt(phone, 12_500, "stop");

    await pruneEventsBefore(12_501);

    expect(await countJournalEvents(phone)).toBe(0);
  });

  it("keeps only the last day of an open trail's journal", async () => {
    await deliverBatch(phone, buildWalk(100));

    await pruneEventsBefore(300);

    expect(await countJournalEvents(phone)).toBe(40);
  });

  it("still stores a late fix of the last day", async () => {
    await deliverBatch(phone, [...buildWalk(80), ...buildWalk(19, 405, 810)]);
    await pruneEventsBefore(300);

    await deliverBatch(phone, [buildFixAt(400, 800)]);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 100 });
  });
});

it("deletes an expedition's journals 500 events at a time", async () => {
  await deliverBatch(phone, buildWalk(2500));
  await runCommandAt(phone, 12_500, "stop");
  phone.device.disk.remainingWriteCount = 1;

  await expect(deleteExpeditionJournals(phone.runtime.database, EXPEDITION_ID)).rejects.toThrow("disk is full");

  expect(await countJournalEvents(phone)).toBe(2002);
});
