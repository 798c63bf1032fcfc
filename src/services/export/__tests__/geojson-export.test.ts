import { buildExpedition, buildLog, buildTrail, buildZone, EXPEDITION_ID } from "@test/builders";
import { exportFirstFeature, exportSeedData, parseGeoJson } from "@test/export-actions";
import { buildMediaFile } from "@test/seed";

it("writes a log as a Point in [lon, lat] order", async () => {
  const feature = await exportFirstFeature({ logs: [buildLog({ lat: -12.5, lon: 130.25 })] });

  expect(feature?.geometry).toEqual({ type: "Point", coordinates: [130.25, -12.5] });
});

it("holds every log field and the media file names in the properties", async () => {
  const log = buildLog({
    category: "wildlife",
    speciesName: "Lutra lutra",
    speciesCommonName: "Otter",
    speciesTsn: "621912",
    count: 0,
  });
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id });

  const feature = await exportFirstFeature({ logs: [log], mediaFiles: [photo] });

  expect(feature?.properties).toEqual({
    recordType: "log",
    id: log.id,
    expeditionId: EXPEDITION_ID,
    category: "wildlife",
    title: "Gravel bar",
    notes: "",
    lat: 46,
    lon: 14,
    accuracyM: 4,
    observedAt: "2027-01-11T08:00:00.000Z",
    utcOffsetMin: 60,
    localTime: "2027-01-11 09:00:00",
    speciesName: "Lutra lutra",
    speciesCommonName: "Otter",
    speciesTsn: "621912",
    count: 0,
    severity: null,
    updatedAt: "2027-01-11T08:00:00.000Z",
    media: [photo.media.fileUri],
  });
});

it("holds every zone field and the media file names in the properties", async () => {
  const zone = buildZone();
  const memo = buildMediaFile({ ownerType: "zone", ownerId: zone.id, type: "audio" });

  const feature = await exportFirstFeature({ zones: [zone], mediaFiles: [memo] });

  expect(feature?.properties).toEqual({
    recordType: "zone",
    id: zone.id,
    expeditionId: EXPEDITION_ID,
    kind: "wetland",
    name: "Alder fen",
    notes: "",
    colour: "#1F6FB2",
    geometryType: "polygon",
    areaHa: 1,
    lengthM: null,
    createdAt: "2027-01-11T08:00:00.000Z",
    utcOffsetMin: 60,
    updatedAt: "2027-01-11T08:00:00.000Z",
    media: [memo.media.fileUri],
  });
});

it("holds every trail and point field in the properties", async () => {
  const trail = buildTrail({}, [
    [
      { lat: 46, lon: 14 },
      { lat: 46.001, lon: 14 },
    ],
  ]);

  const feature = await exportFirstFeature({ trails: [trail] });

  expect(feature?.properties).toEqual({
    recordType: "trail",
    id: trail.trail.id,
    expeditionId: EXPEDITION_ID,
    name: "Morning transect",
    notes: "",
    state: "stopped",
    startedAt: "2027-01-11T08:00:00.000Z",
    endedAt: "2027-01-11T08:00:05.000Z",
    utcOffsetMin: 60,
    distanceM: expect.closeTo(111.2, 1),
    coordinateProperties: {
      times: [["2027-01-11T08:00:00.000Z", "2027-01-11T08:00:05.000Z"]],
      altitudesM: [[550, 550]],
      accuraciesM: [[5, 5]],
    },
  });
});

it("lists records oldest first", async () => {
  const logs = [buildLog({ title: "Later", observedAt: 2000 }), buildLog({ title: "Earlier", observedAt: 1000 })];

  const { text } = await exportSeedData({ logs }, "geojson");

  expect(parseGeoJson(text).features).toMatchObject([
    { properties: { title: "Earlier" } },
    { properties: { title: "Later" } },
  ]);
});

it("holds the expedition's fields", async () => {
  const { text } = await exportSeedData(
    { expeditions: [buildExpedition({ description: "Otters" })], logs: [buildLog()] },
    "geojson",
  );

  expect(parseGeoJson(text)).toMatchObject({
    name: "River Survey",
    expedition: { description: "Otters", startDate: "2027-01-04" },
  });
});
