import { buildLog, buildTrail, buildZone } from "@test/builders";
import { exportSeedData, listEntryNames, parseCsv } from "@test/export-actions";
import { buildMediaFile, type SeedData } from "@test/seed";

async function exportRow(data: SeedData) {
  return parseCsv((await exportSeedData(data, "csv")).text)[0];
}

it("shares one file when the scope has logs but no zones", async () => {
  const file = await exportSeedData({ logs: [buildLog()], trails: [buildTrail()] }, "csv");

  expect(file).toMatchObject({ fileName: "River-Survey_2027-01-11_logs.csv", mimeType: "text/csv" });
});

it("shares one file when the scope has zones but no logs", async () => {
  expect((await exportSeedData({ zones: [buildZone()] }, "csv")).fileName).toBe("River-Survey_2027-01-11_zones.csv");
});

it("shares a ZIP of logs.csv and zones.csv when the scope has both", async () => {
  const { bytes, mimeType } = await exportSeedData({ logs: [buildLog()], zones: [buildZone()] }, "csv");

  expect([mimeType, listEntryNames(bytes)]).toEqual(["application/zip", ["logs.csv", "zones.csv"]]);
});

it("has a column for every log field", async () => {
  expect(Object.keys((await exportRow({ logs: [buildLog()] })) ?? {}).join()).toBe(
    "recordType,id,expeditionId,category,title,notes,lat,lon,accuracyM,observedAt,utcOffsetMin,speciesName," +
      "speciesCommonName,speciesTsn,count,severity,updatedAt,localTime,media,WKT",
  );
});

it("has a column for every zone field", async () => {
  expect(Object.keys((await exportRow({ zones: [buildZone()] })) ?? {}).join()).toBe(
    "recordType,id,expeditionId,kind,name,notes,colour,geometryType,areaHa,lengthM,createdAt,utcOffsetMin,updatedAt,media,WKT",
  );
});

it("lists media file names in their order, joined by semicolons", async () => {
  const log = buildLog();
  const mediaFiles = [
    buildMediaFile({ ownerType: "log", ownerId: log.id, fileUri: "media/a.jpg", sortIndex: 1 }),
    buildMediaFile({ ownerType: "log", ownerId: log.id, fileUri: "media/b.jpg", sortIndex: 0 }),
  ];

  expect((await exportRow({ logs: [log], mediaFiles }))?.media).toBe("media/b.jpg;media/a.jpg");
});

it.each([
  [
    "POLYGON ((0 0, 1 0, 1 1, 0 0))",
    buildZone({
      coordinates: [
        [0, 0],
        [1, 1],
        [1, 0],
      ],
    }),
  ],
  [
    "LINESTRING (0 0, 1 2)",
    buildZone({
      kind: "corridor",
      geometryType: "line",
      coordinates: [
        [0, 0],
        [1, 2],
      ],
    }),
  ],
  [
    "MULTILINESTRING ((179 0, 180 1), (-180 1, -179 2))",
    buildZone({
      kind: "corridor",
      geometryType: "line",
      coordinates: [
        [179, 0],
        [-179, 2],
      ],
    }),
  ],
  [
    "MULTIPOLYGON (((180 1, 179 0, 180 0, 180 1)), ((-180 0, -179 0, -179 2, -180 1, -180 0)))",
    buildZone({
      coordinates: [
        [179, 0],
        [-179, 0],
        [-179, 2],
      ],
    }),
  ],
])("writes a zone's geometry as the WKT %s", async (expectedWkt, zone) => {
  expect((await exportRow({ zones: [zone] }))?.WKT).toBe(expectedWkt);
});

it.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", "'=1"])(
  "keeps the notes %j from running as a formula",
  async (notes) => {
    expect((await exportRow({ logs: [buildLog({ notes })] }))?.notes).toBe(`'${notes}`);
  },
);

it("leaves negative numbers unguarded", async () => {
  const row = await exportRow({ logs: [buildLog({ lat: -12.5, lon: -70, utcOffsetMin: -300 })] });

  expect(row).toMatchObject({ lat: "-12.5", lon: "-70", utcOffsetMin: "-300", WKT: "POINT (-70 -12.5)" });
});
