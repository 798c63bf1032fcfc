import type { Position } from "@/data/geo";
import { toCoordinate } from "@/utils/geo/distance";

import type { PreviewOverlays } from "./prepared-import";

const MAX_LOG_COUNT = 1000;
const MAX_ZONE_COUNT = 100;
const MAX_VERTEX_COUNT_PER_ZONE = 100;
const MAX_LINE_POINT_COUNT = 4000;

function getStride(itemCount: number, maxItemCount: number): number {
  return Math.max(1, Math.ceil(itemCount / maxItemCount));
}

/** Keeps every nth log, zone and track point, so that the preview's memory and drawing time are bounded. */
export class OverlaySampler {
  readonly overlays: PreviewOverlays = { logs: [], zones: [], lines: [] };
  /** The caller passes only every `pointStride`th point, which saves it from parsing the others. */
  readonly pointStride: number;
  private logCount = 0;
  private zoneCount = 0;
  private lineKey: unknown;

  constructor(private readonly totals: { log: number; zone: number; trackPoint: number }) {
    this.pointStride = getStride(totals.trackPoint, MAX_LINE_POINT_COUNT);
  }

  addLog({ category, lat, lon }: Omit<PreviewOverlays["logs"][number], "id">): void {
    if (this.logCount++ % getStride(this.totals.log, MAX_LOG_COUNT) !== 0) return;
    this.overlays.logs.push({ id: `log-${this.logCount}`, category, lat, lon });
  }

  addZone({ name, colour, geometryType, coordinates }: Omit<PreviewOverlays["zones"][number], "id">): void {
    if (this.zoneCount++ % getStride(this.totals.zone, MAX_ZONE_COUNT) !== 0) return;
    const stride = getStride(coordinates.length, MAX_VERTEX_COUNT_PER_ZONE);
    const vertices = coordinates.filter((_, index) => index % stride === 0);
    this.overlays.zones.push({ id: `zone-${this.zoneCount}`, name, colour, geometryType, coordinates: vertices });
  }

  /** A new `lineKey` starts a new line. */
  addPoint(lineKey: unknown, position: Position): void {
    if (lineKey !== this.lineKey) this.overlays.lines.push([]);
    this.lineKey = lineKey;
    this.overlays.lines.at(-1)?.push(toCoordinate(position));
  }
}
