import { createArchive, planImport } from "@test/import-actions";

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
    [
      "minutes and seconds in columns of their own",
      "name,lat_deg,lat_min,lat_sec,lon_deg,min,sec\nSpring,46,30,0,-14,15,0",
    ],
    ["hemisphere columns", "name,Latitude,N/S,Longitude,E/W\nSpring,46.5,N,14.25,W"],
    [
      "ExifTool's hemisphere columns",
      "name,GPSLatitude,GPSLatitudeRef,GPSLongitude,GPSLongitudeRef\nSpring,46.5,North,14.25,West",
    ],
    ["a hemisphere column that repeats the sign", "name,lat,NS,lon,EW\nSpring,46.5,N,-14.25,W"],
    ["a form's question before the axis", "name,site-Latitude,site-Longitude\nSpring,46.5,-14.25"],
    ["a form's question after the axis", "name,lat_2_Location,long_2_Location\nSpring,46.5,-14.25"],
    ["a plot's German length and width", "Name;Länge;Breite;Lat;Lon\nSpring;20;10;46,5;-14,25"],
    ["a range of latitudes beside the position", "name,lat,lat_min,lat_max,lon\nSpring,46.5,46,47,-14.25"],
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

describe("CSV with several candidates for the position", () => {
  it("pairs a latitude with the longitude of the same place", async () => {
    const { logs } = await planImport("end_lat,start_lat,start_lon,end_lon\n47,46,14,15");

    expect(logs).toMatchObject([{ lat: 47, lon: 15 }]);
  });

  it.each([
    ["lat,lon,private_lat,private_lon\n46,14,47,15", "lat, lon"],
    ["x,y,Easting,Northing\n12,3,450000,5100000", "y, x"],
  ])("lists the columns that it reads from %j", async (text, detail) => {
    const { issues } = await planImport(text);

    expect(issues[0]).toMatchObject({ reason: "columnsAssumed", detail });
  });
});

describe("CSV fields", () => {
  it.each([
    ["Plantae", "vegetation"],
    ["Insecta", "insect"],
    ["Aves", "wildlife"],
  ])("files a species of the group %s under %s", async (group, category) => {
    const { logs } = await planImport(`lat,lon,species,iconic_taxon_name\n46,14,A b,${group}`);

    expect(logs[0]?.category).toBe(category);
  });

  it("does not read R's NA as a species", async () => {
    const { logs } = await planImport("lat,lon,species\n46,14,NA");

    expect(logs).toMatchObject([{ category: "waypoint", speciesName: null }]);
  });

  it("reads quotation marks in GBIF's unquoted table as text", async () => {
    const { logs } = await planImport('gbifID\tname\tlat\tlon\n1\t"Big" pond\t46\t14');

    expect(logs[0]?.title).toBe('"Big" pond');
  });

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

it("skips and lists an archive's table without position columns", async () => {
  const archive = createArchive({ "trees.csv": "dbh\n30", "plots.csv": "lat,lon,time\n46,14,2026-05-14T09:41Z" });

  const plan = await planImport(archive);

  expect(plan).toMatchObject({ logs: [{ lat: 46 }], reasons: ["noPositionColumns"] });
});

describe("CSV that cannot be read", () => {
  it.each([
    ["projected values", "x,y\n14,46\n450000,5070000", "Row 3 has projected coordinates (450000, 5070000)"],
    ["projected columns", "Plots\nname,Easting,Northing\nA,450000,5070000", "Row 2 names projected coordinates"],
    ["no position columns", "name,notes\nA,B", "No position columns were found"],
    ["a header that changes the sign", "lat,Longitude (W)\n46,14", "No position columns were found"],
    ["headers that name the hemisphere", "South Latitude,West Longitude\n46,14", "No position columns were found"],
    ["a local datum", "lat,lon,datum\n46,-114,NAD27", "another datum than WGS 84 (NAD27)"],
    ["swapped columns", "lat,lon\n-122.3,47.6", "If the two are swapped"],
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
