import { getSettings } from "@/database/repositories/settings-repository";
import { purgeHiddenExpeditions } from "@/services/expedition/delete-expedition";
import { buildTrail, EXPEDITION_ID } from "@test/builders";
import {
  buildWalk,
  countJournalEvents,
  deliverBatch,
  listTrails,
  readRecordedTotals,
  runCommandAt,
  startTrailAt,
} from "@test/recording-actions";
import { createSeededDevice, type SeededDevice } from "@test/seed";

import { deleteTrail } from "../delete-trail";

const otherTrail = buildTrail();
let phone: SeededDevice;
let trail: { id: string; expeditionId: string };

async function listVisibleTrailIds() {
  return (await listTrails(phone.runtime))
    .filter(({ expeditionId }) => expeditionId === EXPEDITION_ID)
    .map(({ id }) => id);
}

beforeEach(async () => {
  phone = await createSeededDevice({ trails: [otherTrail] });
  trail = { id: await startTrailAt(phone, 100), expeditionId: EXPEDITION_ID };
  await deliverBatch(phone, buildWalk(10, 100));
  await runCommandAt(phone, 150, "stop");
});

it("deletes the segments and points of that trail only", async () => {
  await deleteTrail(phone.runtime, trail);

  expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 3, segmentCount: 1 });
});

it("deletes its journal", async () => {
  await deleteTrail(phone.runtime, trail);

  expect(await countJournalEvents(phone)).toBe(0);
});

it("leaves no hidden expedition", async () => {
  await deleteTrail(phone.runtime, trail);

  expect(await phone.runtime.database.selectFrom("expedition").select("id").execute()).toEqual([{ id: EXPEDITION_ID }]);
});

it("keeps its expedition active", async () => {
  await deleteTrail(phone.runtime, trail);

  expect((await getSettings(phone.runtime.database)).activeExpeditionId).toBe(EXPEDITION_ID);
});

it("keeps the trail when it cannot be hidden", async () => {
  phone.device.disk.fill();

  await expect(deleteTrail(phone.runtime, trail)).rejects.toThrow("disk is full");

  expect(await listVisibleTrailIds()).toEqual([otherTrail.trail.id, trail.id]);
});

describe("when the disk fills after the trail is hidden", () => {
  beforeEach(() => deleteTrail(phone.runtime, trail, () => phone.device.disk.fill()));

  it("no longer lists the trail", async () => {
    expect(await listVisibleTrailIds()).toEqual([otherTrail.trail.id]);
  });

  it("deletes its points at the next start-up", async () => {
    phone.device.disk.free();

    await purgeHiddenExpeditions(phone.runtime);

    expect(await readRecordedTotals(phone.runtime)).toMatchObject({ pointCount: 3 });
  });
});
