import type { Zone, ZoneShape } from "@/data/entities/zone";
import { getZone } from "@/database/repositories/zone-repository";
import type { AppRuntime } from "@/services/app-runtime";
import { loadRecordForm } from "@/services/record/load-record-form";
import { saveRecord } from "@/services/record/save-record";
import { createId } from "@/utils/create-id";
import { toCoordinate } from "@/utils/geo/distance";
import { buildExpedition, buildZone, EXPEDITION_ID, offsetPosition, ORIGIN } from "@test/builders";
import { FakeClock } from "@test/fakes/fake-clock";
import { createSeededDevice, type SeedData } from "@test/seed";

import { createZoneFields, type ZoneFields } from "../zone-fields";
import { ZONE_FORM } from "../zone-form";

const ZONE_ID = createId();
const SQUARE: ZoneShape = { geometryType: "polygon", coordinates: buildZone().coordinates };
const LINE: ZoneShape = { geometryType: "line", coordinates: [ORIGIN, offsetPosition(250)].map(toCoordinate) };

/** Opens the form of `ZONE_ID`, applies `changes`, saves, and returns the stored zone. */
async function editZone(runtime: AppRuntime, changes: Partial<ZoneFields> = {}): Promise<Zone | null> {
  const target = { recordId: ZONE_ID, expeditionId: EXPEDITION_ID };
  const { fields } = await loadRecordForm(runtime, ZONE_FORM, target, () => createZoneFields(runtime.clock));
  const input = ZONE_FORM.inputSchema.parse({ ...fields, ...changes });
  await saveRecord(runtime, ZONE_FORM, { target, input, attachments: [] });
  return getZone(runtime.database, ZONE_ID);
}

async function saveZone(changes: Partial<ZoneFields>, data: SeedData = {}): Promise<Zone | null> {
  return editZone((await createSeededDevice(data)).runtime, changes);
}

describe("the shape", () => {
  it("of a polygon is saved with an area and no length", async () => {
    expect(await saveZone({ shape: SQUARE })).toMatchObject({ areaHa: expect.closeTo(1), lengthM: null });
  });

  it("of a line is saved with a length and no area", async () => {
    expect(await saveZone({ shape: LINE })).toMatchObject({ areaHa: null, lengthM: expect.closeTo(250) });
  });

  it("is measured again on every save", async () => {
    const zone = await saveZone({}, { zones: [buildZone({ id: ZONE_ID, areaHa: 99 })] });

    expect(zone?.areaHa).toBeCloseTo(1);
  });

  it("is stored without a closing duplicate", async () => {
    const zone = await saveZone({ shape: { ...SQUARE, coordinates: [...SQUARE.coordinates, toCoordinate(ORIGIN)] } });

    expect(zone?.coordinates).toEqual(SQUARE.coordinates);
  });

  it("still has its 4 vertices after it is saved and reopened twice", async () => {
    const { runtime } = await createSeededDevice();
    await editZone(runtime, { shape: SQUARE });
    await editZone(runtime);

    expect((await editZone(runtime))?.coordinates).toEqual(SQUARE.coordinates);
  });
});

describe("the kind", () => {
  it("of a line is corridor, whichever kind was selected", async () => {
    expect(await saveZone({ kind: "wetland", shape: LINE })).toMatchObject({ kind: "corridor" });
  });

  it("of a polygon can be corridor", async () => {
    expect(await saveZone({ kind: "corridor", shape: SQUARE })).toMatchObject({
      kind: "corridor",
      geometryType: "polygon",
    });
  });
});

describe("the name", () => {
  it("is proposed from the kind when it is blank", async () => {
    expect(await saveZone({ kind: "wetland", name: " ", shape: SQUARE })).toMatchObject({ name: "Wetland 1" });
  });

  it("is proposed with a number that no other zone has", async () => {
    const zones = [buildZone({ name: "Wetland 1" }), buildZone({ name: "Wetland 2" })];

    expect(await saveZone({ kind: "wetland", shape: SQUARE }, { zones })).toMatchObject({ name: "Wetland 3" });
  });

  it("is numbered within its expedition", async () => {
    const otherExpedition = buildExpedition({ id: createId() });
    const data = {
      expeditions: [buildExpedition(), otherExpedition],
      zones: [buildZone({ expeditionId: otherExpedition.id, name: "Wetland 1" })],
    };

    expect(await saveZone({ kind: "wetland", shape: SQUARE }, data)).toMatchObject({ name: "Wetland 1" });
  });
});

describe("the colour", () => {
  it("follows the kind until one is selected", async () => {
    expect(await saveZone({ kind: "threat", shape: SQUARE })).toMatchObject({ colour: "#C0362C" });
  });

  it("is kept when the kind changes after one was selected", async () => {
    const zones = [buildZone({ id: ZONE_ID, colour: "#123456" })];

    expect(await saveZone({ kind: "threat" }, { zones })).toMatchObject({ colour: "#123456" });
  });
});

it("keeps the creation time and its UTC offset when a zone is edited", async () => {
  const zones = [buildZone({ id: ZONE_ID, createdAt: 1000, utcOffsetMin: 660, updatedAt: 1000 })];

  expect(await saveZone({ name: "Reed bed" }, { zones })).toMatchObject({
    createdAt: 1000,
    utcOffsetMin: 660,
    updatedAt: new FakeClock().now(),
  });
});

it.each<[string, Partial<ZoneFields>, string]>([
  ["a name of 101 characters", { name: "a".repeat(101) }, "Use at most 100 characters"],
  ["notes of 5,001 characters", { notes: "a".repeat(5001) }, "Use at most 5000 characters"],
  ["a polygon of 2 vertices", { shape: { ...LINE, geometryType: "polygon" } }, "An area needs at least 3 points"],
])("refuses %s", (_description, changes, message) => {
  const result = ZONE_FORM.inputSchema.safeParse({ ...createZoneFields(new FakeClock()), shape: SQUARE, ...changes });

  expect(result.error?.issues).toMatchObject([{ message }]);
});
