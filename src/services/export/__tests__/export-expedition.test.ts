import { EXPORT_FORMATS } from "@/data/export-format";
import { EMPTY_SELECTION } from "@/data/record-selection";
import { getExpedition } from "@/database/repositories/expedition-repository";
import { createId } from "@/utils/create-id";
import { CancelledError } from "@/utils/time-slicing";
import { buildExpedition, buildLog, buildTrail, buildZone, EXPEDITION_ID } from "@test/builders";
import { exportFromDevice, exportSeedData, listExportFiles, parseGeoJson } from "@test/export-actions";
import { buildMediaFile, createSeededDevice, type SeededDevice } from "@test/seed";

import { RECORDING_RESERVE_BYTES } from "../../free-space";
import type { ExportProgress } from "../export-expedition";

const log = buildLog();
const photo = buildMediaFile({ ownerType: "log", ownerId: log.id }, new Uint8Array(1_200_000));
const DATA = { logs: [log, buildLog()], zones: [buildZone()], trails: [buildTrail()], mediaFiles: [photo] };

describe("scope", () => {
  it("exports only the selected records", async () => {
    const { text } = await exportSeedData(DATA, "geojson", { selection: { ...EMPTY_SELECTION, log: [log.id] } });

    expect(parseGeoJson(text).features).toMatchObject([{ properties: { id: log.id } }]);
  });

  it("ignores selected IDs of deleted records and of other expeditions", async () => {
    const otherExpedition = buildExpedition({ id: createId() });
    const otherLog = buildLog({ expeditionId: otherExpedition.id });
    const selection = { ...EMPTY_SELECTION, log: [createId(), otherLog.id, log.id] };

    const { text } = await exportSeedData(
      { expeditions: [buildExpedition(), otherExpedition], logs: [log, otherLog] },
      "geojson",
      { selection },
    );

    expect(parseGeoJson(text).features).toMatchObject([{ properties: { id: log.id } }]);
  });

  it("exports every record of a scope that spans several pages", async () => {
    const data = {
      logs: Array.from({ length: 501 }, () => buildLog()),
      zones: Array.from({ length: 51 }, () => buildZone()),
    };

    const { features } = parseGeoJson((await exportSeedData(data, "geojson")).text);

    expect(new Set(features.map(({ properties }) => String(properties?.id))).size).toBe(552);
  });

  it('blocks an empty selection with "Select at least one item"', async () => {
    await expect(exportSeedData(DATA, "zip", { selection: EMPTY_SELECTION })).rejects.toThrow(
      "Select at least one item",
    );
  });

  it("blocks GPX for a scope of only zones, with the reason", async () => {
    await expect(exportSeedData({ zones: [buildZone()] }, "gpx")).rejects.toThrow("GPX can't hold zones");
  });

  it("blocks CSV for a scope of only trails, with the reason", async () => {
    await expect(exportSeedData({ trails: [buildTrail()] }, "csv")).rejects.toThrow("CSV can't hold trails");
  });
});

describe("files", () => {
  it.each([
    ["geojson", "application/geo+json"],
    ["kml", "application/vnd.google-earth.kml+xml"],
    ["gpx", "application/gpx+xml"],
    ["zip", "application/zip"],
  ] as const)("names a %s file by its format and reports its type and size", async (format, mimeType) => {
    const file = await exportSeedData(DATA, format);

    expect(file).toMatchObject({
      fileName: `River-Survey_2027-01-11.${format}`,
      mimeType,
      byteSize: file.bytes.length,
    });
  });

  it("keeps only the newest export file", async () => {
    const seededDevice = await createSeededDevice(DATA);
    await exportFromDevice(seededDevice, "zip");

    const { path } = await exportFromDevice(seededDevice, "kml");

    expect(await listExportFiles(seededDevice.device)).toEqual([path]);
  });

  it("refuses an export that would use the storage reserved for recording", async () => {
    const seededDevice = await createSeededDevice(DATA);
    seededDevice.device.disk.freeBytes = RECORDING_RESERVE_BYTES + 1_000_000;

    await expect(exportFromDevice(seededDevice, "zip")).rejects.toThrow(/^Not enough storage. Free at least 2\d\d kB/);
  });

  it("leaves no partial file after a cancel", async () => {
    const seededDevice = await createSeededDevice(DATA);
    const controller = new AbortController();
    const onProgress = ({ writtenBytes }: ExportProgress) => writtenBytes > 600_000 && controller.abort();

    await expect(exportFromDevice(seededDevice, "zip", { signal: controller.signal, onProgress })).rejects.toThrow(
      CancelledError,
    );

    expect(await listExportFiles(seededDevice.device)).toEqual([]);
  });

  it("reports progress up to the last photo and the whole file", async () => {
    const onProgress = jest.fn();

    const { byteSize } = await exportSeedData(DATA, "zip", { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({
      writtenBytes: byteSize,
      expectedBytes: expect.closeTo(byteSize, -5),
      mediaStep: { type: "photo", index: 0, fileCount: 1 },
    });
  });
});

describe("a full disk", () => {
  /** Exports with 0, 1, 2, … writes left until one succeeds. Returns what each failure threw and left behind. */
  async function failEachWrite(seededDevice: SeededDevice, format: (typeof EXPORT_FORMATS)[number]) {
    const failures = [];
    for (let writeCount = 0; ; writeCount++) {
      seededDevice.device.disk.remainingWriteCount = writeCount;
      try {
        return { failures, file: await exportFromDevice(seededDevice, format) };
      } catch (error) {
        const expedition = await getExpedition(seededDevice.runtime.database, EXPEDITION_ID);
        failures.push({
          error: String(error),
          files: await listExportFiles(seededDevice.device),
          lastBackupAt: expedition?.lastBackupAt,
        });
      }
    }
  }

  it.each(EXPORT_FORMATS)(
    "leaves no file and no backup date when each write of a %s export fails in turn",
    async (format) => {
      const { failures } = await failEachWrite(await createSeededDevice(DATA), format);

      expect(failures.length).toBeGreaterThan(1);
      expect(failures).toEqual(
        failures.map(() => ({ error: expect.stringMatching(/ENOSPC|disk is full/), files: [], lastBackupAt: null })),
      );
    },
  );

  it("still delivers the complete backup when only its date cannot be stored", async () => {
    const seededDevice = await createSeededDevice(DATA);

    const { file } = await failEachWrite(seededDevice, "zip");

    expect(file.bytes.equals((await exportSeedData(DATA, "zip")).bytes)).toBe(true);
    expect((await getExpedition(seededDevice.runtime.database, EXPEDITION_ID))?.lastBackupAt).toBeNull();
  });
});
