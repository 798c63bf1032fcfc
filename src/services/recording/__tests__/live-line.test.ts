import { toCoordinate } from "@/utils/geo/distance";
import { offsetPosition } from "@test/builders";
import { buildFixAt, buildWalk, createRecordingDevice } from "@test/recording-actions";
import type { LocationFix } from "@/data/services/location-provider";

import { MAX_LIVE_VERTEX_COUNT, updateLiveLine, type LiveLine } from "../live-line";

/** Updates the line after each batch, as the Map does. */
async function followBatches(...batches: LocationFix[][]): Promise<LiveLine | null> {
  const { runtime } = await createRecordingDevice();
  let line: LiveLine | null = null;
  for (const batch of batches) {
    await runtime.recorder.ingest(batch);
    line = await updateLiveLine(runtime.database, runtime.recorder.status.get(), line);
  }
  return line;
}

it("appends new points", async () => {
  const line = await followBatches(buildWalk(2), buildWalk(2, 10, 20));

  expect(line?.coordinates).toEqual(buildWalk(4).map(toCoordinate));
});

it("puts late points in their place", async () => {
  const line = await followBatches(buildWalk(2, 10, 20), buildWalk(2));

  expect(line?.coordinates).toEqual(buildWalk(4).map(toCoordinate));
});

it("drops a wrong first point", async () => {
  const line = await followBatches([buildFixAt(0, 50_000)], buildWalk(6, 5));

  expect(line?.coordinates).toEqual(buildWalk(6).map(toCoordinate));
});

it("holds only the open segment after a gap", async () => {
  const line = await followBatches(buildWalk(3), buildWalk(2, 600, 100));

  expect(line?.coordinates).toEqual(buildWalk(2, 600, 100).map(toCoordinate));
});

it("stays within the vertex limit on a long zigzag", async () => {
  const zigzag = buildWalk(2000).map((fix, index) => ({ ...fix, ...offsetPosition(index * 10, (index % 2) * 20) }));

  const line = await followBatches(zigzag);

  expect(line?.coordinates.length).toBeLessThanOrEqual(MAX_LIVE_VERTEX_COUNT);
});
