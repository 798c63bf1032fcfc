import type { ExportFormat } from "@/data/export-format";
import { listSourceMedia } from "@/formats/export/export-source";

import type { ExportSnapshot } from "./capture-snapshot";

/** Slightly above the typical output, in bytes. `longTextCopyCount` is how often notes and vertices are written. */
const SIZE_FACTORS: Record<ExportFormat, { record: number; point: number; media: number; longTextCopyCount: number }> =
  {
    geojson: { record: 650, point: 70, media: 50, longTextCopyCount: 1 },
    kml: { record: 1500, point: 32, media: 50, longTextCopyCount: 2 },
    gpx: { record: 1000, point: 175, media: 115, longTextCopyCount: 2 },
    csv: { record: 350, point: 0, media: 50, longTextCopyCount: 1 },
    zip: { record: 4000, point: 390, media: 1000, longTextCopyCount: 7 },
  };
const HEADER_BYTES = 10_000;

/** For the free-space check and the progress bar. */
export function estimateExportByteSize(snapshot: ExportSnapshot, format: ExportFormat): number {
  const factors = SIZE_FACTORS[format];
  const media = listSourceMedia(snapshot);
  const segments = snapshot.trails.flatMap((trail) => trail.segments);
  return (
    HEADER_BYTES +
    factors.record * (snapshot.logCount + snapshot.zoneCount + snapshot.trails.length) +
    factors.point * segments.reduce((sum, { pointCount }) => sum + pointCount, 0) +
    factors.media * media.length +
    factors.longTextCopyCount * snapshot.longTextByteSize +
    (snapshot.hasMediaFiles ? media.reduce((sum, { byteSize }) => sum + byteSize, 0) : 0)
  );
}
