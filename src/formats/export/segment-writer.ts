import type { PointTemplate } from "@/data/point-template";
import type { AntimeridianCrossing } from "@/utils/geo/antimeridian";

import type { ExportSegment, ExportSource } from "./export-source";
import type { TextSink } from "./sinks";

export interface SegmentSyntax {
  opening: string;
  point: PointTemplate;
  closing: string;
  /** True when the format needs two positions per line. The point of a one-point segment is then written twice. */
  isLine: boolean;
  /** The text between two points on opposite sides of the antimeridian. Without it, the segment is not cut. */
  formatCrossing?: (crossing: AntimeridianCrossing) => string;
}

export async function writeSegment(
  source: ExportSource,
  write: TextSink,
  { pages, pointCount }: ExportSegment,
  { opening, point, closing, isLine, formatCrossing }: SegmentSyntax,
): Promise<void> {
  await write(opening);
  const writtenPages = isLine && pointCount === 1 ? [...pages, ...pages] : pages;
  for (const [index, page] of writtenPages.entries()) {
    if (index > 0) await write(page.crossing && formatCrossing ? formatCrossing(page.crossing) : point.separator);
    await write(await source.formatPoints(page, point));
  }
  await write(closing);
}
