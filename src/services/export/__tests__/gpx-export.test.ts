import { buildLog, buildTrail, buildZone, ORIGIN } from "@test/builders";
import { exportSeedData, listElements, listElementTexts, parseXml } from "@test/export-actions";
import { buildMediaFile, type SeedData } from "@test/seed";

async function exportGpx(data: SeedData): Promise<string> {
  return (await exportSeedData(data, "gpx")).text;
}

it("writes trails as trk with a trkseg per segment that has points", async () => {
  const gpx = await exportGpx({ trails: [buildTrail({}, [[ORIGIN, ORIGIN], [], [ORIGIN]])] });

  expect(listElements(parseXml(gpx), "trkseg").map((segment) => listElements(segment, "trkpt").length)).toEqual([2, 1]);
});

it("writes a point's altitude, time and accuracy", async () => {
  const gpx = await exportGpx({
    trails: [buildTrail({ startedAt: Date.parse("2027-01-11T08:00:00.123Z") }, [[ORIGIN]])],
  });

  expect(gpx).toContain(
    '<trkpt lat="46.0000000" lon="14.0000000"><ele>550.00</ele><time>2027-01-11T08:00:00.123Z</time>' +
      "<extensions><ff:accuracyM>5.00</ff:accuracyM></extensions></trkpt>",
  );
});

it("writes no <ele>, <time> or accuracy for a point without them", async () => {
  const trail = buildTrail({}, [[ORIGIN]]);
  Object.assign(trail.segments[0]?.points[0] ?? {}, { altitudeM: null, accuracyM: null, recordedAt: null });

  expect(await exportGpx({ trails: [trail] })).toContain('<trkpt lat="46.0000000" lon="14.0000000"></trkpt>');
});

it("writes logs as wpt with their category and media links", async () => {
  const log = buildLog({ category: "water", notes: "Clear" });
  const photo = buildMediaFile({ ownerType: "log", ownerId: log.id });

  expect(await exportGpx({ logs: [log], mediaFiles: [photo] })).toContain(
    '<wpt lat="46" lon="14"><time>2027-01-11T08:00:00.000Z</time><name>Gravel bar</name><desc>Clear</desc>' +
      `<link href="${photo.media.fileUri}"/><type>water</type>`,
  );
});

it("keeps a count of 0 and leaves out a null severity", async () => {
  const gpx = await exportGpx({ logs: [buildLog({ category: "wildlife", count: 0 })] });

  expect([listElementTexts(gpx, "ff:count"), listElementTexts(gpx, "ff:severity")]).toEqual([["0"], []]);
});

it("omits zones", async () => {
  expect(await exportGpx({ logs: [buildLog()], zones: [buildZone()] })).not.toContain("Alder fen");
});

it("writes a log of 11 Jan 07:30 at +11:00 as 10 Jan 20:30Z", async () => {
  const gpx = await exportGpx({
    logs: [buildLog({ observedAt: Date.parse("2027-01-11T07:30+11:00"), utcOffsetMin: 660 })],
  });

  expect(gpx).toContain('lon="14"><time>2027-01-10T20:30:00.000Z</time>');
});

it("writes a tiny coordinate without an exponent", async () => {
  expect(await exportGpx({ logs: [buildLog({ lat: 1e-7 })] })).toContain('<wpt lat="0.00000010000000000000"');
});

it("writes a longitude that is or rounds to 180 as -180", async () => {
  const gpx = await exportGpx({
    logs: [buildLog({ lon: 180 })],
    trails: [buildTrail({}, [[{ lat: 0, lon: 179.99999999 }]])],
  });

  expect(gpx.match(/ lon="[^"]*"/g)).toEqual([' lon="-180"', ' lon="-180.0000000"']);
});
