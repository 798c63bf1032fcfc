import { updateExpedition } from "@/database/repositories/expedition-repository";
import { getSettings } from "@/database/repositories/settings-repository";
import { createId } from "@/utils/create-id";
import { buildExpedition, buildLog, buildTrail, buildZone, EXPEDITION_ID } from "@test/builders";
import { buildMediaFile, createSeededDevice } from "@test/seed";

import { deleteExpedition, purgeHiddenExpeditions } from "../delete-expedition";

function createFullExpedition() {
  const logs = Array.from({ length: 250 }, () => buildLog());
  const zone = buildZone();
  const mediaFiles = [
    ...logs.map(({ id }) => buildMediaFile({ ownerType: "log", ownerId: id })),
    buildMediaFile({ ownerType: "zone", ownerId: zone.id }),
  ];
  return createSeededDevice({ logs, zones: [zone], trails: [buildTrail()], mediaFiles });
}

it.each(["expedition", "trail", "trailSegment", "segmentDay", "trackPoint", "log", "zone", "media"] as const)(
  "leaves no %s row",
  async (table) => {
    const { runtime } = await createFullExpedition();

    await deleteExpedition(runtime, EXPEDITION_ID);

    expect(await runtime.database.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);

it("deletes the media files", async () => {
  const { runtime } = await createFullExpedition();

  await deleteExpedition(runtime, EXPEDITION_ID);

  expect(await runtime.fileStore.listFiles("media")).toEqual([]);
});

it("deletes the export files", async () => {
  const { device, runtime } = await createSeededDevice();
  device.fileStore.writeFile(`exports/${EXPEDITION_ID}/river-survey.zip`, "archive");

  await deleteExpedition(runtime, EXPEDITION_ID);

  expect(await runtime.fileStore.listFiles("exports")).toEqual([]);
});

it("deletes the files of its drafts", async () => {
  const { device, runtime } = await createSeededDevice();
  const { media, bytes } = buildMediaFile({ ownerType: "log", ownerId: createId() });
  device.fileStore.writeFile(media.fileUri, bytes);
  await runtime.database
    .insertInto("draft")
    .values({
      recordId: media.ownerId,
      recordType: "log",
      expeditionId: EXPEDITION_ID,
      fields: "{}",
      attachments: JSON.stringify([media]),
      updatedAt: 0,
    })
    .execute();

  await deleteExpedition(runtime, EXPEDITION_ID);

  expect(await runtime.fileStore.listFiles("media")).toEqual([]);
});

it("leaves no expedition active", async () => {
  const { runtime } = await createSeededDevice();

  await deleteExpedition(runtime, EXPEDITION_ID);

  expect((await getSettings(runtime.database)).activeExpeditionId).toBeNull();
});

it("keeps the track points of other expeditions", async () => {
  const otherExpedition = buildExpedition({ id: createId() });
  const { runtime } = await createSeededDevice({
    expeditions: [buildExpedition(), otherExpedition],
    trails: [buildTrail(), buildTrail({ expeditionId: otherExpedition.id })],
  });

  await deleteExpedition(runtime, EXPEDITION_ID);

  expect(await runtime.database.selectFrom("trackPoint").selectAll().execute()).toHaveLength(3);
});

it.each(["importing", "deleting"] as const)("purges an expedition that was left %s", async (lifecycle) => {
  const { runtime } = await createFullExpedition();
  await updateExpedition(runtime.database, EXPEDITION_ID, { lifecycle });

  await purgeHiddenExpeditions(runtime);

  expect(await runtime.database.selectFrom("expedition").selectAll().execute()).toEqual([]);
});
