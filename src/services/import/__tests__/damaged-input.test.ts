import fc from "fast-check";

import type { ExportFormat } from "@/data/export-format";
import { UserFacingError } from "@/data/user-facing-error";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import {
  buildSurvey,
  createArchive,
  createEmptyDevice,
  editArchive,
  exportBytes,
  importFile,
  planImport,
  readStoredData,
} from "@test/import-actions";
import { createSeededDevice, type SeededDevice } from "@test/seed";

import { prepareImport } from "../prepare-import";

const SYNTAX_BYTES = [...Buffer.from('<>/"&[]{},;\n\0-9e.')];

async function exportSurvey(format: ExportFormat): Promise<Uint8Array> {
  return exportBytes(await createSeededDevice(buildSurvey()), format);
}

const SAMPLES: [string, () => Promise<Uint8Array>][] = [
  ["GPX", () => exportSurvey("gpx")],
  ["KML", () => exportSurvey("kml")],
  ["GeoJSON", () => exportSurvey("geojson")],
  ["KMZ", async () => createArchive({ "doc.kml": await exportSurvey("kml") })],
  ["backup", () => exportSurvey("zip")],
  ["compressed backup", async () => editArchive(await exportSurvey("zip"), () => undefined)],
];

const CSV = Buffer.from(
  'name,date,count,category,WKT\n"A, b",2026-05-14,3,insect,POINT (14 46)\nB,,,,"POLYGON ((1 1, 2 1, 2 2, 1 1))"',
);

/** `imported`, or `refused` for a complete message with the stored data unchanged. Rejects for anything else. */
async function attemptImport(phone: SeededDevice, bytes: Uint8Array): Promise<"imported" | "refused"> {
  const dataBefore = await readStoredData(phone);
  try {
    await importFile(phone.runtime, createPickedFile("file", bytes));
    return "imported";
  } catch (error) {
    if (!(error instanceof UserFacingError) || error.message.includes("{{")) throw error;
    expect(await readStoredData(phone)).toEqual(dataBefore);
    return "refused";
  }
}

it.each(SAMPLES)("refuses a truncated %s", async (_, createSample) => {
  const bytes = await createSample();
  const phone = await createEmptyDevice();

  await fc.assert(
    // The last byte of a text format may be a line feed.
    fc.asyncProperty(
      fc.nat(bytes.length - 2),
      async (length) => (await attemptImport(phone, bytes.slice(0, length))) === "refused",
    ),
  );
});

it.each([...SAMPLES, ["CSV", () => Promise.resolve(CSV)]] as typeof SAMPLES)(
  "imports a mutated %s or refuses it with a message",
  async (_, createSample) => {
    const bytes = await createSample();
    const phone = await createEmptyDevice();
    const mutation = fc.tuple(fc.nat(bytes.length - 1), fc.oneof(fc.nat(255), fc.constantFrom(...SYNTAX_BYTES)));

    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), async (mutations) => {
        const mutatedBytes = Uint8Array.from(bytes);
        for (const [index, value] of mutations) mutatedBytes[index] = value;

        await attemptImport(phone, mutatedBytes);
      }),
      { numRuns: 80 },
    );
  },
);

it("refuses a text file over 25 MB without reading it", async () => {
  const { runtime } = await createEmptyDevice();
  const read = jest.fn((_offset: number, length: number) => Promise.resolve(new Uint8Array(length)));
  const reader = { byteSize: 25_000_001, read, close: () => Promise.resolve() };

  await expect(
    prepareImport(runtime, { ...createPickedFile("a.gpx", ""), openReader: () => Promise.resolve(reader) }),
  ).rejects.toThrow("at most 25 MB");

  expect(read.mock.calls).toEqual([[0, 4]]);
});

it.each([
  [
    "a KMZ whose KML extracts to over 25 MB",
    () => createArchive({ "doc.kml": new Uint8Array(25_000_001) }),
    "at most 25 MB",
  ],
  ["XML nested 101 levels deep", () => `<kml>${"<Folder>".repeat(100)}`, "more than 100 levels deep"],
  ["JSON nested 101 levels deep", () => "[".repeat(101), "more than 100 levels deep"],
  ["XML that declares entities", () => '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', "declares XML entities"],
  ["a CSV row of too many cells", () => `lat,lon\n${",".repeat(16_384)}`, "Row 2 has more than 16,384 cells"],
  ["a CSV row of over 2 MB", () => `lat,lon\n"${"a".repeat(2_200_000)}`, "Row 2 is longer than 2.0 MB"],
  ["a CSV of too many rows", () => `lat,lon${"\n1,1".repeat(200_001)}`, "at most 200,000 points, shapes and tracks"],
  ["a GPX of too many waypoints", () => `<gpx>${"<wpt/>".repeat(200_001)}</gpx>`, "at most 200,000"],
  ["an empty file", () => "", "The file is empty"],
  ["a web page", () => "<html><body>Sign in</body></html>", "This isn't a GPX"],
  ["an archive of other files", () => createArchive({ "plots.shp": "x" }), "The archive has no Fieldfare backup"],
])("refuses %s", async (_, createContent, message) => {
  await expect(planImport(createContent())).rejects.toThrow(message);
});

it("tells how to import a spreadsheet workbook", async () => {
  await expect(planImport(createArchive({ "xl/workbook.xml": "" }), {}, "Plots.XLSX")).rejects.toThrow("CSV UTF-8");
});
