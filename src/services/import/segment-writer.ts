import type { TrackPoint, TrailSegment } from "@/data/entities/trail";
import { setSegmentTotals } from "@/database/repositories/import-repository";
import { insertTrackPoints } from "@/database/repositories/track-point-repository";
import type { Database } from "@/database/schema";
import { computeSegmentTotals } from "@/utils/geo/segment-totals";

/** Stores a segment's points a batch at a time, so that neither memory nor any one task grows with its length. */
export class SegmentWriter {
  private pointCount = 0;
  private distanceM = 0;
  private readonly distanceMByDay = new Map<string, number>();
  /** JSON, without the enclosing brackets. */
  private readonly simplifiedLineParts: string[] = [];
  private lastPoint: TrackPoint | undefined;

  /** The segment's row must exist, without totals. */
  constructor(
    private readonly database: Database,
    readonly segment: TrailSegment,
  ) {}

  async append(points: readonly TrackPoint[]): Promise<void> {
    // Starting from the previous batch's last point counts the step between the batches.
    const overlap = this.lastPoint ? [this.lastPoint] : [];
    const totals = computeSegmentTotals([...overlap, ...points], this.segment.utcOffsetMin);
    this.pointCount += points.length;
    this.distanceM += totals.distanceM;
    for (const [day, distanceM] of totals.distanceMByDay) {
      this.distanceMByDay.set(day, (this.distanceMByDay.get(day) ?? 0) + distanceM);
    }
    const newVertices = totals.simplifiedLine.slice(overlap.length);
    if (newVertices.length > 0) this.simplifiedLineParts.push(JSON.stringify(newVertices).slice(1, -1));
    this.lastPoint = points.at(-1);
    await this.database.transaction().execute((transaction) => insertTrackPoints(transaction, points));
  }

  finish(): Promise<void> {
    const { pointCount, distanceM, distanceMByDay } = this;
    const simplifiedLine = `[${this.simplifiedLineParts.join(",")}]`;
    return setSegmentTotals(this.database, this.segment, { pointCount, distanceM, distanceMByDay, simplifiedLine });
  }
}
