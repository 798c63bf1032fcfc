import { buildLog, buildTrail, buildZone } from "@test/builders";
import {
  exportSeedData,
  listElements,
  listElementTexts,
  listKmlFields,
  parseXml,
  readEntry,
} from "@test/export-actions";
import { buildMediaFile, type SeedData } from "@test/seed";

async function exportKml(data: SeedData): Promise<string> {
  return (await exportSeedData(data, "kml")).text;
}

function listStyleColours(kml: string, styleId: string) {
  const style = listElements(parseXml(kml), "Style").find((element) => element.getAttribute("id") === styleId);
  return style && listElements(style, "color").map(({ textContent }) => textContent);
}

it("has a Placemark for each log, zone and trail", async () => {
  const kml = await exportKml({ logs: [buildLog(), buildLog()], zones: [buildZone()], trails: [buildTrail()] });

  expect(listKmlFields(kml).map(({ recordType }) => recordType)).toEqual(["log", "log", "zone", "trail"]);
});

it("styles a log with its category's colour as aabbggrr", async () => {
  const kml = await exportKml({ logs: [buildLog({ category: "threat" })] });

  expect(listElementTexts(kml, "styleUrl")).toEqual(["#log-threat"]);
  expect(listStyleColours(kml, "log-threat")).toEqual(["ff2c36c0"]);
});

it("styles a zone with its own colour, opaque for the outline and translucent for the fill", async () => {
  const kml = await exportKml({ zones: [buildZone({ colour: "#AA22CC" })] });

  expect(listElementTexts(kml, "styleUrl")).toEqual(["#zone-aa22cc"]);
  expect(listStyleColours(kml, "zone-aa22cc")).toEqual(["ffcc22aa", "59cc22aa"]);
});

it("closes a zone's ring counterclockwise", async () => {
  const kml = await exportKml({
    zones: [
      buildZone({
        coordinates: [
          [0, 0],
          [0, 1],
          [1, 1],
        ],
      }),
    ],
  });

  expect(listElementTexts(kml, "coordinates")).toEqual(["0,0 1,1 0,1 0,0"]);
});

it("writes one line per trail segment, and repeats a single point", async () => {
  const kml = await exportKml({
    trails: [
      buildTrail({}, [
        [
          { lat: 1, lon: 2 },
          { lat: 3, lon: 4 },
        ],
        [{ lat: 5, lon: 6 }],
      ]),
    ],
  });

  expect(listElementTexts(kml, "coordinates")).toEqual([
    "2.0000000,1.0000000,550.00 4.0000000,3.0000000,550.00",
    "6.0000000,5.0000000,550.00 6.0000000,5.0000000,550.00",
  ]);
});

it("writes no altitudes for a segment in which one is unknown", async () => {
  const trail = buildTrail({}, [
    [
      { lat: 1, lon: 2 },
      { lat: 3, lon: 4 },
    ],
  ]);
  Object.assign(trail.segments[0]?.points[1] ?? {}, { altitudeM: null });

  expect(listElementTexts(await exportKml({ trails: [trail] }), "coordinates")).toEqual([
    "2.0000000,1.0000000 4.0000000,3.0000000",
  ]);
});

it("writes a trail without points as a Placemark without geometry", async () => {
  const kml = await exportKml({ trails: [buildTrail({}, [[]])] });

  expect(listKmlFields(kml)).toMatchObject([{ name: "Morning transect" }]);
  expect(kml).not.toContain("MultiGeometry");
});

it("escapes user text in the balloon, which viewers render as HTML", async () => {
  const kml = await exportKml({ logs: [buildLog({ title: "<b>", notes: "<img src=x>\n$[name] &amp;" })] });

  expect(listElementTexts(kml, "description")).toEqual([
    "&lt;b&gt;<br>Note<br>&lt;img src=x&gt;<br>&#36;[name] &amp;amp;",
  ]);
});

it("shows photos in the balloon only in a ZIP, where their files are", async () => {
  const log = buildLog();
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id });
  const data = { logs: [log], mediaFiles: [photo] };

  const packagedKml = readEntry((await exportSeedData(data, "zip")).bytes, "expedition.kml").toString();

  expect(listElementTexts(packagedKml, "description")).toEqual([
    `Gravel bar<br>Note<br><img src="${photo.media.fileUri}" width="320">`,
  ]);
  expect(listElementTexts(await exportKml(data), "description")).toEqual(["Gravel bar<br>Note"]);
});
