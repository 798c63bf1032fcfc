import fc from "fast-check";

import { LOG_CATEGORIES } from "@/data/entities/log";
import { buildLog, ORIGIN } from "@test/builders";
import { FakeClock, TEST_START_TIME } from "@test/fakes/fake-clock";

import { createLogFields, toLogFields, type LogFields } from "../log-fields";
import { logInputSchema, stepCount } from "../log-input";

const OTTER = { speciesName: "Lutra lutra", speciesCommonName: "European otter", speciesTsn: "621916" };

function createSpecies(speciesName: string) {
  return { speciesName, speciesCommonName: null, speciesTsn: null };
}

function parseFields(overrides: Partial<LogFields>) {
  return logInputSchema.safeParse({ ...createLogFields(new FakeClock(), ORIGIN), ...overrides });
}

function listErrors(overrides: Partial<LogFields>) {
  return parseFields(overrides).error?.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
}

describe("title", () => {
  it.each<[string, Partial<LogFields>, string]>([
    ["the category", { category: "water" }, "Water"],
    ["the common name", { category: "wildlife", species: OTTER }, "European otter"],
    ["the typed species", { category: "insect", species: createSpecies(" stag beetle ") }, "Stag beetle"],
    ["the category, when it takes no species", { category: "water", species: OTTER }, "Water"],
    ["the category, when the typed title is blank", { category: "water", title: "  " }, "Water"],
  ])("is proposed from %s", (_source, fields, expectedTitle) => {
    expect(parseFields(fields).data?.title).toBe(expectedTitle);
  });

  it("keeps a typed title", () => {
    expect(parseFields({ category: "wildlife", species: OTTER, title: "Pups" }).data?.title).toBe("Pups");
  });

  it("cuts a proposed title at 100 characters without splitting an emoji", () => {
    const species = createSpecies(`${"A".repeat(99)}🦦`);

    expect(parseFields({ category: "wildlife", species }).data?.title).toBe("A".repeat(99));
  });
});

describe("limits", () => {
  it.each<[string, Partial<LogFields>]>([
    ["title: Use at most 100 characters", { title: "a".repeat(101) }],
    ["notes: Use at most 5000 characters", { notes: "a".repeat(5001) }],
    [
      "species.speciesName: Use at most 200 characters",
      { category: "insect", species: createSpecies("a".repeat(201)) },
    ],
    ["location: Add a position: type it, or use the GPS.", { location: null }],
  ])("reports %s", (expectedError, fields) => {
    expect(listErrors(fields)).toEqual([expectedError]);
  });

  it("accepts a title of 100 and notes of 5000 characters", () => {
    expect(parseFields({ title: "a".repeat(100), notes: "a".repeat(5000) }).success).toBe(true);
  });
});

describe("count", () => {
  it.each([
    ["", null],
    ["0", 0],
    [" 12 ", 12],
  ])("stores %j as %s", (count, expectedCount) => {
    expect(parseFields({ category: "wildlife", count }).data?.count).toBe(expectedCount);
  });

  it.each(["-1", "2.5", "1e3", "many", "10000000"])("refuses %j", (count) => {
    expect(listErrors({ category: "wildlife", count })).toEqual(["count: Use a whole number from 0 to 9999999"]);
  });

  it.each([
    ["", 1, "1"],
    ["", -1, "0"],
    ["1", -1, "0"],
    ["0", -1, ""],
    ["9999999", 1, "9999999"],
  ] as const)("steps %j by %d to %j", (text, step, expectedText) => {
    expect(stepCount(text, step)).toBe(expectedText);
  });
});

describe("category fields", () => {
  it.each([
    ["wildlife", "Lutra lutra", 3, null],
    ["insect", "Lutra lutra", 3, null],
    ["vegetation", "Lutra lutra", null, null],
    ["threat", null, null, 4],
    ["water", null, null, null],
    ["waypoint", null, null, null],
    ["campsite", null, null, null],
    ["photo", null, null, null],
    ["general", null, null, null],
  ] as const)("a %s log stores species %s, count %s and severity %s", (category, speciesName, count, severity) => {
    const { data } = parseFields({ category, species: OTTER, count: "3", severity: 4 });

    expect(data).toMatchObject({ speciesName, count, severity });
  });

  it("does not validate a field that the category lacks", () => {
    expect(parseFields({ category: "water", count: "many" }).success).toBe(true);
  });
});

describe("time", () => {
  it.each(["07:30", "7:30", "0730", "7.30", "7,30"])("reads %j in the UTC offset at capture", (time) => {
    const { data } = parseFields({ day: "2027-01-11", time, utcOffsetMin: 660 });

    expect(data?.observedAt).toBe(Date.parse("2027-01-10T20:30:00Z"));
  });

  it.each(["", "24:00", "9:60", "9", "noon"])("refuses %j", (time) => {
    expect(listErrors({ time })).toEqual(["time: Use a 24-hour time, such as 09:41"]);
  });

  it("keeps the seconds of a time that was not edited", () => {
    const initialObservedAt = TEST_START_TIME + 42_500;

    expect(parseFields({ initialObservedAt }).data?.observedAt).toBe(initialObservedAt);
  });
});

it("saves an unedited log unchanged", () => {
  const logArbitrary = fc.record({
    category: fc.constantFrom(...LOG_CATEGORIES),
    notes: fc.string({ unit: "grapheme" }),
    observedAt: fc.integer({ min: -2e12, max: 4e12 }),
    utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  });
  fc.assert(
    fc.property(logArbitrary, (overrides) => {
      const { id, expeditionId, updatedAt, ...columns } = buildLog(overrides);
      expect(logInputSchema.parse(toLogFields(buildLog(overrides)))).toEqual(columns);
    }),
  );
});
