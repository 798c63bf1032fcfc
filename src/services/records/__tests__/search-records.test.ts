import type { Position } from "@/data/geo";
import { EMPTY_FILTER, type RecordFilter } from "@/data/record-list";
import type { RecordType } from "@/data/record-selection";
import { createId } from "@/utils/create-id";
import {
  buildExpedition,
  buildLog,
  buildTrail,
  buildZone,
  EXPEDITION_ID,
  offsetPosition,
  ORIGIN,
} from "@test/builders";
import { buildMediaFile, createSeededDevice, type SeedData } from "@test/seed";

import { readRecordPage, searchRecords } from "../search-records";

interface SearchOptions extends Partial<RecordFilter> {
  recordType?: RecordType;
  sortOrigin?: Position;
}

async function findTitles(data: SeedData, { recordType = "log", sortOrigin, ...filter }: SearchOptions = {}) {
  const { runtime } = await createSeededDevice(data);
  const query = {
    expeditionId: EXPEDITION_ID,
    recordType,
    filter: { ...EMPTY_FILTER, ...filter },
    sortOrigin: sortOrigin ?? null,
  };
  return (await searchRecords(runtime.database, query)).rows.map(({ title }) => title);
}

function buildLogAt(isoTime: string, utcOffsetMin = 0) {
  return buildLog({ title: isoTime, observedAt: Date.parse(isoTime), utcOffsetMin });
}

describe("filters", () => {
  it("combines chips of one group with OR", async () => {
    const logs = (["water", "insect", "threat"] as const).map((category) => buildLog({ category, title: category }));

    expect((await findTitles({ logs }, { categories: ["water", "threat"] })).sort()).toEqual(["threat", "water"]);
  });

  it("combines groups with AND", async () => {
    const waterWithMedia = buildLog({ category: "water", title: "Water with media" });
    const insectWithMedia = buildLog({ category: "insect" });
    const mediaFiles = [waterWithMedia, insectWithMedia].map(({ id }) =>
      buildMediaFile({ ownerType: "log", ownerId: id }),
    );
    const logs = [waterWithMedia, insectWithMedia, buildLog({ category: "water" })];

    expect(await findTitles({ logs, mediaFiles }, { categories: ["water"], hasMedia: true })).toEqual([
      "Water with media",
    ]);
  });

  it("filters zones by kind", async () => {
    const zones = [buildZone({ kind: "wetland", name: "Fen" }), buildZone({ kind: "habitat" })];

    expect(await findTitles({ zones }, { recordType: "zone", kinds: ["wetland"] })).toEqual(["Fen"]);
  });

  it("includes both ends of a date range", async () => {
    const logs = ["2027-01-04T23:59Z", "2027-01-05T00:00Z", "2027-01-06T23:59Z", "2027-01-07T00:00Z"].map((time) =>
      buildLogAt(time),
    );

    expect(await findTitles({ logs }, { fromDay: "2027-01-05", toDay: "2027-01-06" })).toEqual([
      "2027-01-06T23:59Z",
      "2027-01-05T00:00Z",
    ]);
  });

  it("filters by the local day at capture", async () => {
    const logs = [buildLogAt("2027-01-10T20:30Z", 11 * 60)];

    expect(await findTitles({ logs }, { fromDay: "2027-01-11", toDay: "2027-01-11" })).toEqual(["2027-01-10T20:30Z"]);
  });

  it("finds a trail across midnight on its second day", async () => {
    const trails = [buildTrail({ name: "Night walk", startedAt: Date.parse("2027-01-10T23:59:56Z"), utcOffsetMin: 0 })];

    expect(await findTitles({ trails }, { recordType: "trail", fromDay: "2027-01-11" })).toEqual(["Night walk"]);
  });

  it("leaves out the records of other expeditions", async () => {
    const otherExpedition = buildExpedition({ id: createId() });

    expect(
      await findTitles({
        expeditions: [buildExpedition(), otherExpedition],
        logs: [buildLog({ expeditionId: otherExpedition.id })],
      }),
    ).toEqual([]);
  });
});

describe("text search", () => {
  it.each(["title", "notes", "speciesName", "speciesCommonName"])("looks in %s", async (field) => {
    const logs = [buildLog({ [field]: "Two otters" }), buildLog()];

    expect(await findTitles({ logs }, { searchText: "otter" })).toHaveLength(1);
  });

  it.each([
    ["Älg", "alg"],
    ["nandu", "ÑANDÚ"],
    ["Ёлка", "елка"],
    ["ΛΎΚΟΣ", "λυκος"],
    ["Straße", "STRASSE"],
    ["Łódź", "lodz"],
    ["İzmir", "izmir"],
    ["ذِئْب", "ذئب"],
  ])("finds %s with %s", async (title, searchText) => {
    expect(await findTitles({ logs: [buildLog({ title })] }, { searchText })).toEqual([title]);
  });

  it.each(["%", "_", "'", "*", "?", "[", "]", "[0]", "\\"])("treats %s as text", async (character) => {
    const logs = [buildLog({ title: `Cover 50${character}` }), buildLog({ title: "Cover 500" })];

    expect(await findTitles({ logs }, { searchText: `50${character}` })).toEqual([`Cover 50${character}`]);
  });

  it("requires every word, in any order", async () => {
    const logs = [buildLog({ title: "Otter", notes: "east bank" }), buildLog({ title: "Heron", notes: "east bank" })];

    expect(await findTitles({ logs }, { searchText: " bank otter " })).toEqual(["Otter"]);
  });
});

describe("order", () => {
  it("lists the nearest record first when sorted by distance", async () => {
    const logs = [300, 100, 200].map((northM) => buildLog({ title: `${northM} m`, ...offsetPosition(northM) }));

    expect(await findTitles({ logs }, { sortOrigin: ORIGIN })).toEqual(["100 m", "200 m", "300 m"]);
  });

  it("measures distance across the antimeridian", async () => {
    const logs = [buildLog({ title: "Far", lat: 0, lon: 179 }), buildLog({ title: "Near", lat: 0, lon: -179.99 })];

    expect(await findTitles({ logs }, { sortOrigin: { lat: 0, lon: 179.99 } })).toEqual(["Near", "Far"]);
  });

  it("lists a trail without points last when sorted by distance", async () => {
    const trails = [buildTrail({ name: "Empty" }, [[]]), buildTrail({ name: "Walked" })];

    expect(await findTitles({ trails }, { recordType: "trail", sortOrigin: ORIGIN })).toEqual(["Walked", "Empty"]);
  });

  it("continues on the second page where the first ended", async () => {
    const logs = Array.from({ length: 52 }, (_, index) => buildLog({ title: `Log ${index}`, observedAt: index }));
    const { runtime } = await createSeededDevice({ logs });
    const query = { expeditionId: EXPEDITION_ID, recordType: "log", filter: EMPTY_FILTER, sortOrigin: null } as const;
    const firstPage = await searchRecords(runtime.database, query);

    const secondPage = await readRecordPage(runtime.database, query, firstPage.matches, Number(firstPage.nextOffset));

    expect(secondPage).toMatchObject({ rows: [{ title: "Log 1" }, { title: "Log 0" }], nextOffset: null });
  });
});
