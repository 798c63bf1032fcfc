import { AmbiguousDateError } from "@/formats/import/date-order";
import { planImport } from "@test/import-actions";

describe("CSV dates", () => {
  it("joins a date column and a time column in the phone's time zone, and lists that", async () => {
    const plan = await planImport("lat,lon,date,time\n46,14,2026-05-14,9:41 PM");

    expect(plan).toMatchObject({
      logs: [{ observedAt: Date.parse("2026-05-14T20:41:00Z"), notes: "" }],
      reasons: ["timeZoneAssumed"],
    });
  });

  it("lists a time of day that cannot be read", async () => {
    const { issues } = await planImport("lat,lon,date,time\n46,14,2026-05-14,dusk");

    expect(issues).toContainEqual(expect.objectContaining({ reason: "valueInNotes", detail: "dusk" }));
  });

  it.each([
    ["a column's name", "lat,lon,Date (UTC),Time (UTC)\n46,14,2026-05-14,09:41"],
    ["a column of its own", "lat,lon,date,time,timezone\n46,14,2026-05-14,04:41,GMT-5"],
    ["iNaturalist's time column", "lat,lon,observed_on,time_observed_at\n46,14,2026-05-14,2026-05-14 09:41:00 UTC"],
  ])("takes the time zone from %s", async (_, text) => {
    const plan = await planImport(text);

    expect(plan).toMatchObject({ logs: [{ observedAt: Date.parse("2026-05-14T09:41:00Z") }], reasons: [] });
  });

  it("lists an unreadable date that the date of the upload replaces", async () => {
    const { issues } = await planImport("lat,lon,date,created_at\n46,14,spring,2026-05-14T09:41Z");

    expect(issues).toMatchObject([{ reason: "valueInNotes", detail: "spring" }]);
  });

  it("lists a date whose year could be its first number", async () => {
    const { reasons } = await planImport("lat,lon,date\n46,14,26-05-14");

    expect(reasons).toContain("yearAssumed");
  });

  it("keeps a written UTC offset", async () => {
    const { logs } = await planImport("lat,lon,time\n46,14,2025-01-09T15:11:40.532-0500");

    expect(logs).toMatchObject([{ observedAt: Date.parse("2025-01-09T20:11:40.532Z"), utcOffsetMin: -300 }]);
  });

  it.each([
    ["25/04/2026", "2026-04-02T23:00:00Z"],
    ["04/25/2026", "2026-03-03T23:00:00Z"],
  ])("takes the order of 03/04/2026 from another row's %s", async (otherDate, expectedTime) => {
    const { logs } = await planImport(`lat,lon,date\n46,14,03/04/2026\n46,14,${otherDate}`);

    expect(logs[0]?.observedAt).toBe(Date.parse(expectedTime));
  });

  it("names the row and the value of an ambiguous date", async () => {
    await expect(planImport("lat,lon,date\n\n46,14,03/04/2026")).rejects.toEqual(
      new AmbiguousDateError("Row 3", "03/04/2026"),
    );
  });

  it("reads an ambiguous date in the order that the user chose", async () => {
    const { logs } = await planImport("lat,lon,date\n46,14,03/04/2026", { dateOrder: "monthFirst" });

    expect(logs[0]?.observedAt).toBe(Date.parse("2026-03-03T23:00:00Z"));
  });

  it("refuses dates in both orders, naming a row of each", async () => {
    await expect(planImport("lat,lon,date\n46,14,25/04/2026\n46,14,04/25/2026")).rejects.toThrow(
      "“25/04/2026” (Row 2) and “04/25/2026” (Row 3)",
    );
  });
});
