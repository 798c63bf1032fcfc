import Papa from "papaparse";

import { replayEntries } from "@dev/scripts/replay-entries";

import { describeWithFixtures, getFixturePath } from "./support/fixtures";
import { runTool } from "./support/tools";

type TrackRow = Record<"Latitude" | "Longitude" | "Date" | "Time", string>;

/** GPSBabel reads the track, so that the case does not depend on the app's own GPX reader. */
function readFixes(gpxPath: string) {
  const csv = runTool("gpsbabel", ["-t", "-i", "gpx", "-f", gpxPath, "-o", "unicsv,utc=0", "-F", "-"]);
  return Papa.parse<TrackRow>(csv, { header: true, skipEmptyLines: true }).data.map((row) => ({
    timestamp: Date.parse(`${row.Date.replaceAll("/", "-")}T${row.Time}Z`),
    lat: Number(row.Latitude),
    lon: Number(row.Longitude),
    accuracyM: 5,
    speedMps: null,
    altitudeM: null,
  }));
}

describeWithFixtures("recording", () => {
  it("measures a Garmin eTrex drive within 2% of 2,733 m at the default interval", async () => {
    const fixes = readFixes(getFixturePath("samples/garmin_etrex20x_drive.gpx"));
    const timestamps = fixes.map(({ timestamp }) => timestamp);

    const { distanceM } = await replayEntries([
      { timestamp: Math.min(...timestamps), command: "start" },
      ...fixes,
      { timestamp: Math.max(...timestamps), command: "stop" },
    ]);

    expect(Math.abs(distanceM / 2733 - 1)).toBeLessThan(0.02);
  });
});
