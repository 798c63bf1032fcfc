import type { PickedFile } from "@/data/services/file-picker";
import { deleteExpedition, purgeHiddenExpeditions } from "@/services/expedition/delete-expedition";
import { CancelledError } from "@/utils/time-slicing";
import { buildLog, EXPEDITION_ID } from "@test/builders";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import {
  createArchive,
  createBackup,
  createEmptyDevice,
  exportBytes,
  importFile,
  readStoredData,
} from "@test/import-actions";
import { createRecordingDevice, walkNorth } from "@test/recording-actions";
import { createSeededDevice, type SeededDevice } from "@test/seed";

import { prepareImport } from "../prepare-import";
import { storeImport } from "../store-import";

const KMZ = createPickedFile(
  "Plots.kmz",
  createArchive({
    "doc.kml": `<kml>
      <Placemark><description><![CDATA[<img src="a.jpg">]]></description><Point><coordinates>14,46</coordinates></Point></Placemark>
      <Placemark><LineString><coordinates>14,46 14,47</coordinates></LineString></Placemark>
      <Placemark><gx:Track><gx:coord>14 46</gx:coord><gx:coord>14 46.001</gx:coord></gx:Track></Placemark></kml>`,
    "a.jpg": "PHOTO",
  }),
);

const LONG_TRACK = createPickedFile(
  "Walk.gpx",
  `<gpx><trk><trkseg>${Array.from({ length: 20_001 }, (_, index) => `<trkpt lat="${46 + index / 1e4}" lon="14"/>`).join("")}</trkseg></trk></gpx>`,
);

const FILES: [string, () => Promise<PickedFile>][] = [
  ["an import", () => Promise.resolve(KMZ)],
  ["a restore", async () => createPickedFile("backup.zip", await createBackup())],
];

async function countWrites(file: PickedFile): Promise<number> {
  const { device, runtime } = await createSeededDevice();
  device.disk.remainingWriteCount = 1e6;
  await importFile(runtime, file, { targetExpeditionId: EXPEDITION_ID });
  return 1e6 - device.disk.remainingWriteCount;
}

/** Attempts the import once for each of its writes, with the disk full from that write on, and calls `check` after each. */
async function failEachWrite(
  file: PickedFile,
  check: (phone: SeededDevice, retry: () => Promise<unknown>) => Promise<void>,
) {
  const writeCount = await countWrites(file);
  for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
    const phone = await createSeededDevice();
    const prepared = await prepareImport(phone.runtime, file);
    const store = () => storeImport(phone.runtime, prepared, { targetExpeditionId: EXPEDITION_ID });
    phone.device.disk.remainingWriteCount = writeIndex;
    await expect(store()).rejects.toThrow(/disk is full|ENOSPC/);
    phone.device.disk.free();
    await check(phone, store);
  }
}

it("adds the records to the target expedition", async () => {
  const phone = await createSeededDevice({ logs: [buildLog()] });

  await importFile(phone.runtime, KMZ, { targetExpeditionId: EXPEDITION_ID });

  const record = { expeditionId: EXPEDITION_ID };
  expect(await readStoredData(phone)).toMatchObject({
    expeditions: [{ name: "River Survey" }],
    logs: [record, record],
    zones: [record],
    trails: [record],
  });
});

it("creates a visible expedition when there is no target", async () => {
  const phone = await createEmptyDevice();

  await importFile(phone.runtime, KMZ);

  expect((await readStoredData(phone)).expeditions).toMatchObject([{ name: "Plots", lifecycle: "ready" }]);
});

it("stores the totals of a track that spans many batches", async () => {
  const phone = await createEmptyDevice();

  await importFile(phone.runtime, LONG_TRACK);

  const distanceM = expect.closeTo(222_390.2, 0);
  expect(await readStoredData(phone)).toMatchObject({
    trails: [{ state: "stopped", distanceM }],
    segments: [{ pointCount: 20_001, distanceM }],
  });
});

it("reports ascending progress up to the end", async () => {
  const { runtime } = await createEmptyDevice();
  const fractions: number[] = [];

  await storeImport(runtime, await prepareImport(runtime, LONG_TRACK), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...new Set([...fractions, 1])].sort((first, second) => first - second));
});

it("refuses to import into an expedition that was deleted meanwhile", async () => {
  const { runtime } = await createSeededDevice();
  const prepared = await prepareImport(runtime, KMZ);
  await deleteExpedition(runtime, EXPEDITION_ID);

  await expect(storeImport(runtime, prepared, { targetExpeditionId: EXPEDITION_ID })).rejects.toThrow(
    "was deleted during the import",
  );
});

it("stops reading when it is cancelled", async () => {
  const { runtime } = await createEmptyDevice();
  const controller = new AbortController();

  await expect(
    prepareImport(runtime, LONG_TRACK, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow(CancelledError);
});

describe.each(FILES)("%s", (_, createFile) => {
  it.each([0.01, 0.5, 1])("stores nothing when it is cancelled at progress %d", async (cancelFraction) => {
    const phone = await createSeededDevice();
    const expectedData = await readStoredData(phone);
    const controller = new AbortController();
    const onProgress = (fraction: number) => void (fraction >= cancelFraction && controller.abort());

    await expect(
      storeImport(phone.runtime, await prepareImport(phone.runtime, await createFile()), {
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toThrow(CancelledError);

    expect(await readStoredData(phone)).toEqual(expectedData);
  });

  it("is refused when it would use the space reserved for recording", async () => {
    const { device, runtime } = await createEmptyDevice();
    device.disk.freeBytes = 50_000_000;

    await expect(importFile(runtime, await createFile())).rejects.toThrow("Not enough storage");
  });

  it("leaves nothing after start-up, whichever write fails", async () => {
    const expectedData = await readStoredData(await createSeededDevice());

    await failEachWrite(await createFile(), async (phone) => {
      await purgeHiddenExpeditions(phone.runtime);

      expect(await readStoredData(phone)).toEqual(expectedData);
    });
  });

  it("succeeds on a retry, whichever write failed", async () => {
    await failEachWrite(await createFile(), async (phone, retry) => {
      await retry();
      await purgeHiddenExpeditions(phone.runtime);

      const { logs, zones, trails, files } = await readStoredData(phone);
      expect([logs.length, zones.length, trails.length, Object.values(files)]).toEqual([1, 1, 1, ["PHOTO"]]);
    });
  });
});

describe("a running recording", () => {
  async function createLongBackup(): Promise<PickedFile> {
    const phone = await createSeededDevice();
    await importFile(phone.runtime, LONG_TRACK, { targetExpeditionId: EXPEDITION_ID });
    return createPickedFile("backup.zip", await exportBytes(phone, "zip"));
  }

  it.each([
    ["an import", () => Promise.resolve(LONG_TRACK)],
    ["a restore", createLongBackup],
  ])("stores every fix while %s is still running", async (_, createFile) => {
    const phone = await createRecordingDevice();
    phone.device.locationProvider.isBackgroundRunning = true;
    const prepared = await prepareImport(phone.runtime, await createFile());
    let walk = Promise.resolve(1);
    let progress = 0;

    await storeImport(phone.runtime, prepared, {
      targetExpeditionId: EXPEDITION_ID,
      onProgress: (fraction) => {
        if (progress === 0) walk = walkNorth(phone.device, 0, 50).then(() => progress);
        progress = fraction;
      },
    });

    const { trails, points } = await readStoredData(phone);
    const recordingId = trails.find(({ state }) => state === "recording")?.id;
    expect(points.filter(({ trailId }) => trailId === recordingId)).toHaveLength(6);
    expect(await walk).toBeLessThan(1);
  });
});
