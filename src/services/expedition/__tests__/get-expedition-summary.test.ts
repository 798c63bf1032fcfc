import { buildLog, buildTrail, buildZone, EXPEDITION_ID, offsetPosition, ORIGIN } from "@test/builders";
import { createSeededDevice, type SeedData } from "@test/seed";

import { getExpeditionSummary } from "../get-expedition-summary";

async function summarizeData(data: SeedData) {
  const { runtime } = await createSeededDevice(data);
  return getExpeditionSummary(runtime, EXPEDITION_ID);
}

it("counts logs by category, the largest first", async () => {
  const summary = await summarizeData({
    logs: (["insect", "water", "water"] as const).map((category) => buildLog({ category })),
  });

  expect(summary?.logCategories).toEqual([
    { category: "water", logCount: 2 },
    { category: "insect", logCount: 1 },
  ]);
});

it("counts zones by kind", async () => {
  const summary = await summarizeData({ zones: [buildZone(), buildZone()] });

  expect(summary?.zoneKinds).toEqual([{ kind: "wetland", zoneCount: 2 }]);
});

it("sums the distance over all trails, never across segments", async () => {
  const pausedTrail = buildTrail({}, [
    [ORIGIN, offsetPosition(100)],
    [offsetPosition(500), offsetPosition(550)],
  ]);

  const summary = await summarizeData({ trails: [buildTrail(), pausedTrail] });

  expect(summary?.distanceM).toBeCloseTo(350, 3);
});

it("leaves pauses out of the recording time", async () => {
  const summary = await summarizeData({
    trails: [
      buildTrail({}, [
        [ORIGIN, offsetPosition(10)],
        [offsetPosition(20), offsetPosition(30)],
      ]),
    ],
  });

  expect(summary?.recordingTimeMs).toBe(10_000);
});

it("counts a trail across midnight toward both days", async () => {
  const summary = await summarizeData({
    trails: [buildTrail({ startedAt: Date.parse("2027-01-10T22:59:53Z"), utcOffsetMin: 60 })],
  });

  expect(summary?.days).toMatchObject([
    { localDay: "2027-01-11", recordingTimeMs: 3000, distanceM: expect.closeTo(100, 3) },
    { localDay: "2027-01-10", recordingTimeMs: 7000, distanceM: expect.closeTo(100, 3) },
  ]);
});

it("lists a log under its local day at capture", async () => {
  const summary = await summarizeData({
    logs: [buildLog({ observedAt: Date.parse("2027-01-10T20:30Z"), utcOffsetMin: 660 })],
  });

  expect(summary?.days).toMatchObject([{ localDay: "2027-01-11", logCount: 1 }]);
});

it("takes the first and last activity from logs, zones and trails", async () => {
  const summary = await summarizeData({
    zones: [buildZone({ createdAt: 1000 })],
    logs: [buildLog({ observedAt: 6000 })],
    trails: [buildTrail({ startedAt: 5000 })],
  });

  expect(summary).toMatchObject({ firstActivity: { instant: 1000 }, lastActivity: { instant: 15_000 } });
});

it("totals the counts of a species, whatever its letter case", async () => {
  const logs = [
    buildLog({ speciesName: "Lutra lutra", count: 3 }),
    buildLog({ speciesName: "lutra lutra", count: 2 }),
    buildLog({ speciesName: "Lutra lutra" }),
  ];

  const summary = await summarizeData({ logs });

  expect(summary?.species).toEqual([
    { speciesName: "Lutra lutra", speciesCommonName: null, logCount: 3, individualCount: 5 },
  ]);
});

it("returns null for an expedition that does not exist", async () => {
  expect(await summarizeData({ expeditions: [] })).toBeNull();
});
