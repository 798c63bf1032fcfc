import { renameSync } from "node:fs";

import { EXPORT_FORMATS } from "@/data/export-format";
import { buildExpedition, buildLog, buildTrail } from "@test/builders";
import { exportFromDevice, exportSeedData, listElementTexts, parseGeoJson, readEntry } from "@test/export-actions";
import { buildMediaFile, createSeededDevice } from "@test/seed";
import { TestDevice } from "@test/test-device";

import { createExportFileName } from "../export-file-name";

afterEach(() => jest.spyOn(Number.prototype, "toLocaleString").mockRestore());

it.each(EXPORT_FORMATS)("writes latitude 48.5 with a decimal point in %s under the locale de-DE", async (format) => {
  const germanFormat = new Intl.NumberFormat("de-DE");
  jest.spyOn(Number.prototype, "toLocaleString").mockImplementation(function (this: number) {
    return germanFormat.format(this);
  });
  const position = { lat: 48.5, lon: 9.25 };

  const { text } = await exportSeedData(
    { logs: [buildLog(position)], trails: [buildTrail({}, [[position]])], settings: { units: "imperial" } },
    format,
  );

  expect(text).toContain("48.5");
  expect(text).not.toContain("48,5");
});

it.each(["gpx", "kml"] as const)(
  "drops only the control character of the title `A&B <x> ]]>` with U+000B in %s",
  async (format) => {
    const { text } = await exportSeedData({ logs: [buildLog({ title: "A&B <x>\u000b ]]>" })] }, format);

    expect(listElementTexts(text, "name").at(-1)).toBe("A&B <x> ]]>");
  },
);

it('writes the notes `Ñandú, "2"` with a line break as one quoted CSV field', async () => {
  const { text } = await exportSeedData({ logs: [buildLog({ notes: 'Ñandú, "2"\nnesting' })] }, "csv");

  expect(text).toContain(',Gravel bar,"Ñandú, ""2""\nnesting",46,');
});

it("starts a CSV file with the UTF-8 byte order mark", async () => {
  const { bytes } = await exportSeedData({ logs: [buildLog()] }, "csv");

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it("gives the expedition `Plot 1/3: río` one safe file name, and keeps its name inside", async () => {
  const { fileName, text } = await exportSeedData(
    { expeditions: [buildExpedition({ name: "Plot 1/3: río" })], logs: [buildLog()] },
    "geojson",
  );

  expect(fileName).toBe("Plot-1-3-río_2027-01-11.geojson");
  expect(parseGeoJson(text)).toMatchObject({ name: "Plot 1/3: río" });
});

it.each([
  ["../../etc", "etc_day.kml"],
  ["?*% #", "Expedition_day.kml"],
  ["❤️", "Expedition_day.kml"],
  ["नदी सर्वेक्षण", "नदी-सर्वेक्षण_day.kml"],
  ["𠮷".repeat(80), `${"𠮷".repeat(48)}_day.kml`],
])("names the file of the expedition %j safely", (expeditionName, expectedFileName) => {
  expect(createExportFileName(expeditionName, ["day"], "kml")).toBe(expectedFileName);
});

it("gives two photos that were both named IMG_1.jpg distinct entries, and every reference resolves", async () => {
  const logs = [buildLog({ observedAt: 1 }), buildLog({ observedAt: 2 })];
  const mediaFiles = logs.map(({ id, observedAt }) =>
    buildMediaFile({ ownerType: "log", ownerId: id }, Buffer.from(`IMG_1.jpg of camera ${observedAt}`)),
  );

  const { bytes } = await exportSeedData({ logs, mediaFiles }, "zip");

  const references = listElementTexts(readEntry(bytes, "trails.gpx").toString(), "ff:media");
  expect(references.map((name) => readEntry(bytes, String(name)).toString())).toEqual([
    "IMG_1.jpg of camera 1",
    "IMG_1.jpg of camera 2",
  ]);
});

it("exports photos after the document directory's path has changed", async () => {
  const log = buildLog();
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id }, Buffer.from("pixels"));
  const { device } = await createSeededDevice({ logs: [log], mediaFiles: [photo] });
  device.databaseProvider.closeAll();
  const movedDevice = new TestDevice(`${device.rootDirectory}-moved`);
  renameSync(device.rootDirectory, movedDevice.rootDirectory);

  const { bytes } = await exportFromDevice({ device: movedDevice, runtime: await movedDevice.openRuntime() }, "zip");

  expect(readEntry(bytes, photo.media.fileUri).toString()).toBe("pixels");
});
