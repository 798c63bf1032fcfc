import { TEST_START_TIME } from "@test/fakes/fake-clock";
import { planImport } from "@test/import-actions";

const TIME = "<time>2026-05-14T09:41:00Z</time>";

function planWaypoint(children: string, attributes = 'lat="46" lon="14"') {
  return planImport(`<gpx><wpt ${attributes}>${children}</wpt></gpx>`);
}

function planTrack(points: string) {
  return planImport(`<gpx><trk><name>Walk</name><trkseg>${points}</trkseg></trk></gpx>`);
}

describe("a GPX waypoint", () => {
  it("becomes a waypoint log with its name, description and time", async () => {
    const { logs } = await planWaypoint(`${TIME}<name>Spring</name><desc>Clear</desc>`);

    expect(logs).toMatchObject([
      {
        category: "waypoint",
        title: "Spring",
        notes: "Clear",
        lat: 46,
        lon: 14,
        observedAt: Date.parse("2026-05-14T09:41:00Z"),
        utcOffsetMin: 60,
      },
    ]);
  });

  it("keeps unknown elements and extensions in the notes", async () => {
    const { logs } = await planWaypoint(
      "<desc>Clear</desc><sym>Flag</sym><extensions><x:a><x:depth>3</x:depth></x:a></extensions>",
    );

    expect(logs[0]?.notes).toBe("Clear\n\nsym: Flag\ndepth: 3");
  });

  it("keeps an extension that is written as attributes", async () => {
    const { logs } = await planWaypoint('<extensions><field name="depth" value="3"/></extensions>');

    expect(logs[0]?.notes).toBe("depth: 3");
  });

  it("keeps CDATA that follows unescaped HTML", async () => {
    const { logs } = await planWaypoint("<desc><b>Clear</b><![CDATA[ and cold]]></desc>");

    expect(logs[0]?.notes).toBe("Clear and cold");
  });

  it("decodes HTML's accented letters", async () => {
    const { logs } = await planWaypoint("<desc>&Eacute;tang M&uuml;ller</desc>");

    expect(logs[0]?.notes).toBe("Étang Müller");
  });

  it("keeps a comment that repeats the description once", async () => {
    const { logs } = await planWaypoint("<cmt>Clear</cmt><desc>Clear</desc>");

    expect(logs[0]?.notes).toBe("Clear");
  });

  it("leaves an embedded marker image out of the notes", async () => {
    const { logs } = await planWaypoint("<sym>image/png;base64,iVBORw0KGgo</sym>");

    expect(logs[0]?.notes).toBe("");
  });

  it("gets the time of the import when it has none, and is listed", async () => {
    const plan = await planWaypoint("<name>Spring</name>");

    expect(plan).toMatchObject({ logs: [{ observedAt: TEST_START_TIME }], reasons: ["timeMissing"] });
  });

  it("keeps an unreadable time in the notes, and is listed", async () => {
    const plan = await planWaypoint("<time>last spring</time>");

    expect(plan).toMatchObject({ logs: [{ notes: "time: last spring" }], reasons: ["timeUnreadable"] });
  });

  it("reads a time without a zone as UTC", async () => {
    const { logs } = await planWaypoint("<time>2026-05-14T09:41:00</time>");

    expect(logs[0]?.observedAt).toBe(Date.parse("2026-05-14T09:41:00Z"));
  });

  it("shortens a name over the title limit, with the full name in the notes", async () => {
    const name = "n".repeat(101);

    const plan = await planWaypoint(`${TIME}<name>${name}</name>`);

    expect(plan).toMatchObject({ logs: [{ title: `${"n".repeat(99)}…`, notes: name }], reasons: ["titleShortened"] });
  });

  it("lists notes over the limit as cut", async () => {
    const plan = await planWaypoint(`${TIME}<desc>${"d".repeat(5001)}</desc>`);

    expect(plan).toMatchObject({ logs: [{ notes: `${"d".repeat(4999)}…` }], reasons: ["notesCut"] });
  });

  it("lists a linked file that is not included", async () => {
    const { issues } = await planWaypoint(`${TIME}<link href="IMG_1.jpg"/>`);

    expect(issues).toMatchObject([{ reason: "mediaMissing", detail: "IMG_1.jpg" }]);
  });

  it.each([
    'lon="14.5" lat="46.5"',
    "lat='46.5' lon='14.5'",
    'lat="46,5" lon="14,5"',
    'lat = " 46.5 "\n lon = "+14.5"',
  ])("is read from the attributes %s", async (attributes) => {
    const { logs } = await planWaypoint("", attributes);

    expect(logs).toMatchObject([{ lat: 46.5, lon: 14.5 }]);
  });

  it.each(['lat="" lon=""', 'lat="91" lon="14"', 'lat="46"', 'lat="0x10" lon="14"'])(
    "is not imported with %s",
    async (attributes) => {
      await expect(planWaypoint("<name>Spring</name>", attributes)).rejects.toThrow(
        "Spring: The position isn't a valid latitude and longitude",
      );
    },
  );
});

describe("a GPX track", () => {
  it("counts distance within its segments only", async () => {
    const { trails } = await planTrack(
      '<trkpt lat="46" lon="14"/><trkpt lat="46.001" lon="14"/></trkseg><trkseg><trkpt lat="47" lon="14"/>',
    );

    expect(trails[0]?.distanceM).toBeCloseTo(111.195, 2);
  });

  it("keeps points that the recording filter would drop", async () => {
    const { trails } = await planTrack('<trkpt lat="46" lon="14"/><trkpt lat="46" lon="14"/><trkpt lat="0" lon="0"/>');

    expect(trails[0]?.segments[0]?.points).toHaveLength(3);
  });

  it("keeps the file's order when times run backwards", async () => {
    const { trails } = await planTrack(
      '<trkpt lat="46" lon="14"><time>2026-05-14T10:00:00Z</time></trkpt><trkpt lat="47" lon="14"><time>2026-05-14T09:00:00Z</time></trkpt>',
    );

    expect(trails).toMatchObject([
      {
        startedAt: Date.parse("2026-05-14T09:00:00Z"),
        endedAt: Date.parse("2026-05-14T10:00:00Z"),
        segments: [{ points: [{ lat: 46 }, { lat: 47 }] }],
      },
    ]);
  });

  it("keeps the UTC offset that its points are written with", async () => {
    const { trails } = await planTrack('<trkpt lat="46" lon="14"><time>2026-05-14T07:30:00+11:00</time></trkpt>');

    expect(trails[0]?.utcOffsetMin).toBe(660);
  });

  it("lists the values of its points that it does not keep", async () => {
    const { issues } = await planTrack(
      `<trkpt lat="46" lon="14">${TIME}<desc>Bear</desc><extensions><x:a><x:hr>90</x:hr></x:a></extensions></trkpt>`,
    );

    expect(issues).toMatchObject([{ reason: "pointValuesDropped", detail: "desc, hr" }]);
  });

  it("reads an empty elevation as unknown", async () => {
    const { trails } = await planTrack('<trkpt lat="46" lon="14"><ele></ele></trkpt>');

    expect(trails[0]?.segments[0]?.points[0]?.altitudeM).toBeNull();
  });

  it("lists the points that have no valid position", async () => {
    const { issues } = await planTrack(`<trkpt lat="46" lon="14">${TIME}</trkpt><trkpt lat="NaN" lon="14"/>`);

    expect(issues).toMatchObject([{ reason: "pointsDropped", item: { name: "Walk" }, detail: "1 point" }]);
  });

  it("drops and lists a time from before GPS", async () => {
    const plan = await planTrack(
      `<trkpt lat="46" lon="14">${TIME}</trkpt><trkpt lat="46" lon="14"><time>1901-12-13T20:45:52Z</time></trkpt>`,
    );

    expect(plan).toMatchObject({
      trails: [{ startedAt: Date.parse("2026-05-14T09:41:00Z") }],
      reasons: ["pointTimesDropped"],
    });
  });

  it("is skipped and listed when it is empty", async () => {
    const plan = await planImport(`<gpx><trk><trkseg/></trk><wpt lat="46" lon="14">${TIME}</wpt></gpx>`);

    expect(plan).toMatchObject({ trails: [], reasons: ["emptyTrack"] });
  });

  it("is read without its segment element", async () => {
    const { trails } = await planImport('<gpx><trk><trkpt lat="46" lon="14"/></trk></gpx>');

    expect(trails).toMatchObject([{ segments: [{ points: [{ lat: 46 }] }] }]);
  });
});

it("imports a GPX route as a corridor", async () => {
  const { zones } = await planImport(
    '<gpx><rte><name>Ridge</name><rtept lat="46" lon="14"/><rtept lat="46.001" lon="14"/></rte></gpx>',
  );

  expect(zones).toMatchObject([
    { kind: "corridor", name: "Ridge", geometryType: "line", lengthM: expect.closeTo(111.195, 2) },
  ]);
});

it("keeps the names and descriptions of a route's points in the notes", async () => {
  const { zones } = await planImport(
    '<gpx><rte><rtept lat="46" lon="14"><name>Ford</name><desc>deep</desc></rtept><rtept lat="47" lon="14"><name>Hut</name></rtept></rte></gpx>',
  );

  expect(zones[0]?.notes).toBe("via: Ford (deep); Hut");
});

it("names a new expedition after the document and dates it by its records", async () => {
  const { preview } = await planImport(
    `<gpx><metadata><name>Karst</name></metadata><wpt lat="46" lon="14">${TIME}</wpt></gpx>`,
  );

  expect(preview.expedition).toMatchObject({ name: "Karst", startDate: "2026-05-14", endDate: "2026-05-14" });
});

it("names a new expedition after the file when the document has no name", async () => {
  const { preview } = await planImport('<gpx><wpt lat="46" lon="14"/></gpx>', {}, "Day 2.gpx");

  expect(preview.expedition.name).toBe("Day 2");
});
