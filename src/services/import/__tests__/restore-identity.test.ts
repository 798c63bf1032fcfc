import fc from "fast-check";

import { LOG_CATEGORIES } from "@/data/entities/log";
import { ZONE_KINDS } from "@/data/entities/zone";
import type { FinishedTrail } from "@dev/demo/store-finished-trail";
import { buildExpedition, buildLog, buildTrail, buildZone } from "@test/builders";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import { createEmptyDevice, exportBytes, importFile, readStoredData } from "@test/import-actions";
import { buildMediaFile, createSeededDevice, type SeedData } from "@test/seed";

const orNull = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { nil: null });
// SQLite and JSON have no negative zero.
const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const text = fc.string({
  unit: fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
    fc.constantFrom("\n", "\r", '"', "\\", "\u2028", "\v"),
  ),
  maxLength: 10,
});
const title = text.map((value) => `(${value.slice(0, 70).replace(/[\ud800-\udbff]$/, "")})`);
const instant = fc.integer({ min: -1e12, max: 4e12 });
const utcOffsetMin = fc.integer({ min: -720, max: 840 });
const position = { lat: createNumber(-90, 90), lon: createNumber(-180, 180) };
const ZIP_SIGNATURES = [0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6];

const attachments = fc.array(
  fc.record({
    fields: fc.record({
      type: fc.constantFrom("photo" as const, "audio" as const),
      durationS: orNull(createNumber(0, 600)),
      createdAt: instant,
    }),
    bytes: fc.oneof(fc.uint8Array({ maxLength: 200 }), fc.constant(Uint8Array.from(ZIP_SIGNATURES))),
  }),
  { maxLength: 2 },
);

const log = fc
  .record({
    category: fc.constantFrom(...LOG_CATEGORIES),
    title,
    notes: text,
    ...position,
    accuracyM: orNull(createNumber(0, 50)),
    observedAt: instant,
    utcOffsetMin,
    speciesName: orNull(text),
    speciesCommonName: orNull(text),
    speciesTsn: orNull(fc.nat().map(String)),
    count: orNull(fc.nat(9_999_999)),
    severity: orNull(fc.integer({ min: 1, max: 5 })),
    updatedAt: instant,
  })
  .map(buildLog);

const zone = fc
  .record({
    kind: fc.constantFrom(...ZONE_KINDS),
    name: title,
    notes: text,
    coordinates: fc.array(fc.tuple(position.lon, position.lat), { minLength: 3, maxLength: 6 }),
    areaHa: createNumber(0, 1e6),
    createdAt: instant,
    utcOffsetMin,
  })
  .map(buildZone);

const point = fc.record({
  ...position,
  altitudeM: orNull(createNumber(-400, 9000)),
  accuracyM: orNull(createNumber(0, 50)),
  recordedAt: orNull(instant),
});

const trail = fc
  .tuple(
    fc.record({ name: title, notes: text, startedAt: instant, utcOffsetMin }),
    fc.array(fc.array(point, { maxLength: 5 }), { maxLength: 3 }),
  )
  .map(([fields, paths]): FinishedTrail => {
    const built = buildTrail(fields, paths);
    const segments = built.segments.map(({ segment, points }, index) => ({
      segment,
      points: points.map((stored, pointIndex) => ({
        ...stored,
        ...paths[index]?.[pointIndex],
        pointIndex: pointIndex * 2,
      })),
    }));
    return { ...built, segments };
  });

const seedData = fc
  .record({
    expedition: fc.record({
      name: title,
      description: text,
      status: fc.constantFrom("active" as const, "archived" as const),
      endDate: orNull(fc.constant("2027-02-01")),
      lastBackupAt: orNull(instant),
    }),
    logs: fc.array(fc.tuple(log, attachments), { maxLength: 4 }),
    zones: fc.array(fc.tuple(zone, attachments), { minLength: 1, maxLength: 2 }),
    trails: fc.array(trail, { maxLength: 3 }),
  })
  .map(({ expedition, logs, zones, trails }): SeedData => {
    const owners = [
      ...logs.map(([{ id }, files]) => ({ ownerType: "log" as const, ownerId: id, files })),
      ...zones.map(([{ id }, files]) => ({ ownerType: "zone" as const, ownerId: id, files })),
    ];
    return {
      expeditions: [buildExpedition(expedition)],
      logs: logs.map(([record]) => record),
      zones: zones.map(([record]) => record),
      trails,
      mediaFiles: owners.flatMap(({ files, ...owner }) =>
        files.map(({ fields, bytes }, sortIndex) => buildMediaFile({ ...owner, ...fields, sortIndex }, bytes)),
      ),
    };
  });

it("restores an exported expedition with every field, segment, point and media byte", async () => {
  await fc.assert(
    fc.asyncProperty(seedData, async (data) => {
      const oldPhone = await createSeededDevice(data);
      const expectedData = await readStoredData(oldPhone);
      const newPhone = await createEmptyDevice();

      await importFile(newPhone.runtime, createPickedFile("backup.zip", await exportBytes(oldPhone, "zip")));

      expect(await readStoredData(newPhone)).toEqual(expectedData);
    }),
    { numRuns: 40 },
  );
});
