import { EMPTY_SELECTION } from "@/data/record-selection";
import { buildLog, buildTrail, buildZone, offsetPosition, ORIGIN } from "@test/builders";
import { buildSurvey, exportBytes, planImport } from "@test/import-actions";
import { createSeededDevice } from "@test/seed";

const LOGS = [
  buildLog({
    category: "wildlife",
    title: '=A&B <b>x</b> ]]> "2"',
    notes: "- Ñandú, <i>two</i>\n\n&amp; more",
    speciesName: "Lutra lutra",
    speciesCommonName: "Otter",
    speciesTsn: "621916",
    count: 0,
    utcOffsetMin: -210,
  }),
  buildLog({
    category: "threat",
    severity: 4,
    accuracyM: null,
    lat: -12.5,
    lon: -70.25,
    observedAt: Date.parse("2027-02-01T00:00:00Z"),
  }),
];
const ZONE = buildZone({ kind: "habitat", notes: "Reeds", colour: "#A8397E", utcOffsetMin: 660 });
const TRAIL = buildTrail({ notes: "Dry", utcOffsetMin: 120 }, [
  [ORIGIN, offsetPosition(100)],
  [offsetPosition(300), offsetPosition(350)],
]);

function omitIds<Entity extends { id: string; expeditionId: string }>({ id, expeditionId, ...fields }: Entity) {
  return fields;
}

async function planExport(format: Parameters<typeof exportBytes>[1]) {
  return planImport(
    await exportBytes(await createSeededDevice({ logs: LOGS, zones: [ZONE], trails: [TRAIL] }), format),
  );
}

it.each(["geojson", "kml", "gpx", "csv"] as const)(
  "imports every field of the logs in the app's own %s",
  async (format) => {
    const { logs } = await planExport(format);

    expect(logs).toMatchObject(LOGS.map(omitIds));
  },
);

it.each(["geojson", "kml", "csv"] as const)("imports every field of a zone in the app's own %s", async (format) => {
  const { zones } = await planExport(format);

  expect(zones).toMatchObject([{ ...omitIds(ZONE), areaHa: expect.closeTo(1, 2) }]);
});

it.each(["geojson", "kml", "gpx"] as const)(
  "imports a trail with its segments from the app's own %s",
  async (format) => {
    const { trails } = await planExport(format);

    expect(trails).toMatchObject([{ ...omitIds(TRAIL.trail), distanceM: expect.closeTo(150, 1), segments: [{}, {}] }]);
  },
);

it.each(["geojson", "gpx"] as const)(
  "imports the time, altitude and accuracy of points from the app's own %s",
  async (format) => {
    const { trails } = await planExport(format);

    expect(trails[0]?.segments[1]?.points[0]).toMatchObject({
      recordedAt: TRAIL.trail.startedAt + 10_000,
      altitudeM: 550,
      accuracyM: 5,
    });
  },
);

it.each(["geojson", "kml", "gpx", "csv"] as const)("lists no issue for the app's own %s", async (format) => {
  const { issues } = await planExport(format);

  expect(issues).toEqual([]);
});

it("imports the ZIP of a selection once, with its photo", async () => {
  const survey = buildSurvey();
  const selection = { ...EMPTY_SELECTION, log: survey.logs?.map(({ id }) => id) ?? [] };

  const { preview } = await planImport(await exportBytes(await createSeededDevice(survey), "zip", selection));

  expect(preview).toMatchObject({ counts: { log: 1, zone: 0, trail: 0, media: 1 }, issues: [] });
});
