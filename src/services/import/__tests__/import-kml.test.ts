import { createPickedFile } from "@test/fakes/fake-file-picker";
import { createArchive, createEmptyDevice, importFile, planImport, readStoredData } from "@test/import-actions";

const TIME = "<TimeStamp><when>2026-05-14T09:41:00Z</when></TimeStamp>";
const POINT = "<Point><coordinates>14,46</coordinates></Point>";
const RING = "<LinearRing><coordinates>14,46 14.01,46 14.01,46.01 14,46.01 14,46</coordinates></LinearRing>";

function createKml(placemarkContent: string): string {
  return `<kml><Document><Placemark><name>Plot</name>${TIME}${placemarkContent}</Placemark></Document></kml>`;
}

function createLinkingKml(...links: string[]): string {
  return createKml(
    `<description><![CDATA[${links.map((link) => `<img src="${link}">`).join("")}]]></description>${POINT}`,
  );
}

describe("a KML placemark", () => {
  it("becomes a zone without the closing vertex when it is a polygon", async () => {
    const { zones } = await planImport(createKml(`<Polygon><outerBoundaryIs>${RING}</outerBoundaryIs></Polygon>`));

    expect(zones).toMatchObject([
      {
        name: "Plot",
        kind: "research_area",
        coordinates: [
          [14, 46],
          [14.01, 46],
          [14.01, 46.01],
          [14, 46.01],
        ],
      },
    ]);
  });

  it("lists a polygon's hole", async () => {
    const { reasons } = await planImport(
      createKml(
        `<Polygon><outerBoundaryIs>${RING}</outerBoundaryIs><innerBoundaryIs>${RING}</innerBoundaryIs></Polygon>`,
      ),
    );

    expect(reasons).toEqual(["holesRemoved"]);
  });

  it("is skipped with the reason when it crosses itself", async () => {
    const bowTie = "<LinearRing><coordinates>14,46 14.01,46.01 14.01,46 14,46.01 14,46</coordinates></LinearRing>";

    await expect(planImport(createKml(bowTie))).rejects.toThrow("Shape crosses itself");
  });

  it("is skipped with the limit when it has more than 5,000 vertices", async () => {
    const tuples = Array.from({ length: 5001 }, (_, index) => `${14 + index / 1e5},46`).join(" ");

    await expect(
      planImport(createKml(`<LineString><coordinates>${tuples}</coordinates></LineString>`)),
    ).rejects.toThrow("at most 5000 points");
  });

  it("accepts spaces after the commas of a tuple", async () => {
    const { zones } = await planImport(
      createKml("<LineString><coordinates>14, 46, 0\n15, 47, 0</coordinates></LineString>"),
    );

    expect(zones[0]?.coordinates).toEqual([
      [14, 46],
      [15, 47],
    ]);
  });

  it("ignores a fourth value in a tuple", async () => {
    const { logs } = await planImport(createKml("<Point><coordinates>14.5,46.5,0,20</coordinates></Point>"));

    expect(logs).toMatchObject([{ lon: 14.5, lat: 46.5 }]);
  });

  it("does not read decimal commas as separate values", async () => {
    await expect(planImport(createKml("<Point><coordinates>14,5,46,5</coordinates></Point>"))).rejects.toThrow(
      "isn't a valid latitude and longitude",
    );
  });

  it("becomes one record per part, and is listed", async () => {
    const plan = await planImport(createKml(`<MultiGeometry>${POINT}${RING}</MultiGeometry>`));

    expect(plan).toMatchObject({ logs: [{ title: "Plot" }], zones: [{ name: "Plot" }], reasons: ["splitIntoParts"] });
  });

  it("becomes one trail with a segment per gx:Track", async () => {
    const track = "<gx:Track><when>2026-05-14T09:41:00Z</when><gx:coord>14 46 550</gx:coord></gx:Track>";

    const { trails } = await planImport(createKml(`<gx:MultiTrack>${track}${track}</gx:MultiTrack>`));

    const segment = { points: [{ lat: 46, lon: 14, altitudeM: 550, recordedAt: Date.parse("2026-05-14T09:41:00Z") }] };
    expect(trails).toMatchObject([{ segments: [segment, segment] }]);
  });

  it("drops and lists a track's times when their count differs from its positions", async () => {
    const { reasons } = await planImport(
      createKml(
        "<gx:Track><when>2026-05-14T09:41:00Z</when><gx:coord>14 46</gx:coord><gx:coord>15 46</gx:coord></gx:Track>",
      ),
    );

    expect(reasons).toEqual(["pointTimesDropped"]);
  });

  it("lists a track's per-point values as left out", async () => {
    const heartRates = '<gx:SimpleArrayData name="heartrate"><gx:value>91</gx:value></gx:SimpleArrayData>';
    const extendedData = `<ExtendedData><SchemaData>${heartRates}</SchemaData></ExtendedData>`;

    const { issues } = await planImport(createKml(`<gx:Track><gx:coord>14 46</gx:coord>${extendedData}</gx:Track>`));

    expect(issues).toMatchObject([{ reason: "pointValuesDropped", detail: "heartrate" }]);
  });

  it("turns an HTML description into plain text", async () => {
    const html = "<p>Wet &amp; <b>deep</b></p><table><tr><td>pH</td><td>7</td></tr></table><script>alert(1)</script>";

    const { logs } = await planImport(createKml(`<description><![CDATA[${html}]]></description>${POINT}`));

    expect(logs[0]?.notes).toBe("Wet & deep\npH: 7");
  });

  it("labels extended data with its display name", async () => {
    const data = '<Data name="f1"><displayName>Soil pH</displayName><value>7</value></Data>';

    const { logs } = await planImport(createKml(`<ExtendedData>${data}</ExtendedData>${POINT}`));

    expect(logs[0]?.notes).toBe("Soil pH: 7");
  });

  it("keeps extended data in the notes", async () => {
    const data =
      '<ExtendedData><Data name="pH"><value>7</value></Data><SchemaData><SimpleData name="Soil">peat</SimpleData></SchemaData></ExtendedData>';

    const { logs } = await planImport(createKml(data + POINT));

    expect(logs[0]?.notes).toBe("pH: 7\nSoil: peat");
  });
});

it("lists KML overlays and placemarks without geometry as skipped", async () => {
  const { reasons } = await planImport(
    `<kml><GroundOverlay/><Placemark/><Folder><Placemark>${TIME}${POINT}</Placemark></Folder></kml>`,
  );

  expect(reasons).toEqual(["overlay", "noGeometry"]);
});

describe("a KMZ", () => {
  it("stores a linked photo with its log", async () => {
    const phone = await createEmptyDevice();
    const kmz = createArchive({ "doc.kml": createLinkingKml("files/My%20tree.JPG"), "files/My tree.JPG": "PHOTO" });

    await importFile(phone.runtime, createPickedFile("Trees.kmz", kmz));

    const { logs, media, files } = await readStoredData(phone);
    expect(media.map(({ ownerId, type, fileUri }) => [ownerId, type, files[fileUri]])).toEqual([
      [logs[0]?.id, "photo", "PHOTO"],
    ]);
  });

  it("attaches a photo that is linked twice once", async () => {
    const { preview } = await planImport(
      createArchive({ "doc.kml": createLinkingKml("a.jpg", "./a.jpg"), "a.jpg": "PHOTO" }),
    );

    expect(preview.counts.media).toBe(1);
  });

  it("does not guess between two files of the same name", async () => {
    const { reasons } = await planImport(
      createArchive({ "doc.kml": createLinkingKml("a.jpg"), "1/a.jpg": "A", "2/a.jpg": "B" }),
    );

    expect(reasons).toEqual(["mediaMissing", "mediaUnlinked", "mediaUnlinked"]);
  });

  it("lists the photos after the twentieth", async () => {
    const names = Array.from({ length: 21 }, (_, index) => `${index}.jpg`);

    const { issues } = await planImport(
      createArchive({
        "doc.kml": createLinkingKml(...names),
        ...Object.fromEntries(names.map((name) => [name, "PHOTO"])),
      }),
    );

    expect(issues).toMatchObject([{ reason: "mediaLimit", detail: "20.jpg" }]);
  });

  it("lists a linked file that is no photo or memo", async () => {
    const { reasons } = await planImport(createArchive({ "doc.kml": createLinkingKml("a.pdf"), "a.pdf": "PDF" }));

    expect(reasons).toEqual(["mediaUnsupported"]);
  });

  it("keeps a web link in the notes", async () => {
    const { logs } = await planImport(
      createArchive({ "doc.kml": createLinkingKml("https://example.org/a.jpg"), "a.jpg": "PHOTO" }),
    );

    expect(logs).toMatchObject([{ notes: "link: https://example.org/a.jpg", media: [] }]);
  });

  it.each([
    ["HTML, as Avenza Maps writes it", '<SimpleData name="pdfmaps_photos"><![CDATA[<img src="a.jpg"/>]]></SimpleData>'],
    ["a value of any name", '<Data name="bark_close_up"><value>a.jpg</value></Data>'],
  ])("attaches a photo that extended data links with %s", async (_, data) => {
    const kml = createKml(`<ExtendedData>${data}</ExtendedData>${POINT}`);

    const { preview } = await planImport(createArchive({ "doc.kml": kml, "a.jpg": "PHOTO" }));

    expect(preview).toMatchObject({ counts: { media: 1 }, issues: [] });
  });

  it("lists a photo that no placemark links to", async () => {
    const { issues } = await planImport(createArchive({ "doc.kml": createKml(POINT), "a.jpg": "PHOTO" }));

    expect(issues).toMatchObject([{ reason: "mediaUnlinked", item: { name: "a.jpg" } }]);
  });

  it("lists a document in another format", async () => {
    const { issues } = await planImport(createArchive({ "doc.kml": createKml(POINT), "walk.gpx": "<gpx/>" }));

    expect(issues).toMatchObject([{ reason: "otherFormat", item: { name: "walk.gpx" } }]);
  });
});
