import { AmbiguousDateError } from "@/formats/import/date-order";
import { planImport } from "@test/import-actions";

const SPRING = { title: "Spring", lat: 46.5, lon: -14.25 };

describe("CSV as people save it", () => {
  it.each([
    ["commas", "name,lat,lon\nSpring,46.5,-14.25"],
    ["semicolons and decimal commas", "name;lat;lon\nSpring;46,5;-14,25"],
    ["tabs", "name\tlat\tlon\nSpring\t46.5\t-14.25"],
    ["quoted decimal commas", 'name,lat,lon\nSpring,"46,5","-14,25"'],
    ["upper-case headers with units", "NAME,Latitude (°),LONGITUDE_DD\nSpring,46.5,-14.25"],
    ["Darwin Core headers", "name,decimalLatitude,decimalLongitude\nSpring,46.5,-14.25"],
    ["X and Y", "X,Y,Name\n-14.25,46.5,Spring"],
    ["a title row", "Springs, May 2026\n\nname,lat,lon\nSpring,46.5,-14.25"],
    ["Excel's separator line", "sep=;\nname;lat;lon\nSpring;46.5;-14.25"],
    ["empty rows", "name,lat,lon\n\n,,\nSpring,46.5,-14.25\n , ,\n"],
    ["a BOM and CRLF", "\uFEFFname,lat,lon\r\nSpring,46.5,-14.25\r\n"],
    ["carriage returns", "name,lat,lon\rSpring,46.5,-14.25\r"],
    ["spaces around cells", "name , lat , lon\n Spring , 46.5 , -14.25 "],
    ["degrees, minutes and seconds", "name,lat,lon\nSpring,46°30'N,14°15'W"],
    ["full-width digits", "name,lat,lon\nSpring,４６．５,－１４．２５"],
    ["both values in one cell", 'name,Lat/Long\nSpring,"46.5, -14.25"'],
    ["WKT", "WKT,name\nPOINT Z (-14.25 46.5 550),Spring"],
  ])("is read with %s", async (_, text) => {
    const { logs } = await planImport(text);

    expect(logs).toMatchObject([SPRING]);
  });

  it("keeps a quoted line break and quotes in the notes", async () => {
    const { logs } = await planImport('lat,lon,notes\n46,14,"Ñandú, ""2""\nseen"');

    expect(logs[0]?.notes).toBe('Ñandú, "2"\nseen');
  });

  it("reads every row of a file that is longer than one chunk", async () => {
    const titles = Array.from({ length: 6000 }, (_, index) => `Plot "${index}", north`);
    const rows = titles.map((title) => `"${title.replace(/"/g, '""')}",46,14,"two\nlines"`);

    const { logs } = await planImport(["name,lat,lon,notes", ...rows].join("\r\n"));

    expect(logs.map(({ title }) => title)).toEqual(titles);
  });

  it.each([
    ["POLYGON ((14 46, 14.01 46, 14.01 46.01, 14 46))", "polygon"],
    ["MULTIPOLYGON (((14 46, 14.01 46, 14.01 46.01, 14 46)))", "polygon"],
    ["SRID=4326;LINESTRING(14 46,14.01 46,14.01 46.01)", "line"],
    ["multilinestring ((14 46, 14.01 46, 14.01 46.01))", "line"],
  ])("imports %s as a zone", async (wkt, geometryType) => {
    const { zones } = await planImport(`name,wkt\nPlot,"${wkt}"`);

    expect(zones).toMatchObject([
      {
        geometryType,
        coordinates: [
          [14, 46],
          [14.01, 46],
          [14.01, 46.01],
        ],
      },
    ]);
  });
});

describe("CSV fields", () => {
  it("fills the species fields of a wildlife log", async () => {
    const { logs } = await planImport(
      "lat,lon,Category,Scientific name,Common name,Count\n46,14,Wildlife,Lutra lutra,Otter,0",
    );

    expect(logs).toMatchObject([
      { category: "wildlife", title: "Otter", speciesName: "Lutra lutra", count: 0, notes: "" },
    ]);
  });

  it("titles a row without a name by its ID", async () => {
    const { logs } = await planImport("Plot ID,lat,lon\nP12,46,14");

    expect(logs[0]?.title).toBe("Waypoint P12");
  });

  it("lists a species without a category", async () => {
    const { reasons } = await planImport("lat,lon,species\n46,14,Lutra lutra");

    expect(reasons).toContain("categoryAssumed");
  });

  it.each(["1.000", "2-3", "-1", "many"])("keeps the count %s in the notes instead of guessing", async (count) => {
    const plan = await planImport(`lat,lon,category,count\n46,14,insect,${count}`);

    expect(plan).toMatchObject({
      logs: [{ count: null, notes: `count: ${count}` }],
      reasons: ["valueInNotes", "timeMissing"],
    });
  });

  it("reads a count with a space between its thousands", async () => {
    const { logs } = await planImport("lat,lon,category,count\n46,14,insect,1\u00a0250");

    expect(logs[0]?.count).toBe(1250);
  });

  it("keeps a field that the category lacks in the notes", async () => {
    const { logs } = await planImport("lat,lon,category,severity\n46,14,water,3");

    expect(logs).toMatchObject([{ severity: null, notes: "severity: 3" }]);
  });
});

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

describe("CSV that cannot be read", () => {
  it.each([
    ["projected values", "x,y\n14,46\n450000,5070000", "Row 3 has projected coordinates (450000, 5070000)"],
    ["projected columns", "Plots\nname,Easting,Northing\nA,450000,5070000", "Row 2 names projected coordinates"],
    ["no position columns", "name,notes\nA,B", "No position columns were found"],
    ["a header that changes the sign", "lat,Longitude (W)\n46,14", "No position columns were found"],
    ["an unclosed quote", 'name,lat,lon\nA,46,14\n"B,46,14\nC,46,14', "Row 3 has a quotation mark"],
    ["only a header", "name,lat,lon\n", "The file has no points, tracks or shapes"],
  ])("is refused for %s", async (_, text, message) => {
    await expect(planImport(text)).rejects.toThrow(message);
  });

  it("skips and lists a row of totals", async () => {
    const plan = await planImport("name,lat,lon,time\nA,20,14,2026-05-14T09:41Z\nTotal,20,14,");

    expect(plan).toMatchObject({ logs: [{ title: "A" }], reasons: ["summaryRow"] });
  });

  it("is refused with the row when it is not UTF-8", async () => {
    await expect(planImport(Buffer.from("name,lat,lon\nA,46,14\nRío,46,14", "latin1"))).rejects.toThrow(
      "row 3 isn't UTF-8",
    );
  });

  it.each([
    ["unquoted decimal commas", "B,46,5,14,25", "extraCells"],
    ["one coordinate", "B,46,", "invalidPosition"],
    ["a latitude out of range", "B,146,14", "invalidPosition"],
    ["no position", "B,,", "noGeometry"],
  ])("skips and lists a row with %s", async (_, row, reason) => {
    const { issues } = await planImport(`name,lat,lon\n${row}\nA,46,14`);

    expect(issues[0]).toMatchObject({ reason, item: { name: "B", location: { type: "row", number: 2 } } });
  });
});
