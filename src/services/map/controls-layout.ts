import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { MapCamera } from "@/data/services/map-renderer";
import type { Bounds } from "@/utils/geo/web-mercator";

import { fitCamera, type MapFrame } from "./camera";

// In points. An interactive map has a row of chips at its top left, and up to three buttons at its top right.
const BUTTON_PITCH = MIN_TOUCH_SIZE + SPACING.sm;
const MIN_COLUMN_HEIGHT = 4 * BUTTON_PITCH;

// In points: what each control needs beyond the padding of `fitCamera`.
const CHIP_ROW_CLEARANCE = 32;
const COLUMN_BOTTOM_CLEARANCE = 3 * BUTTON_PITCH - SPACING.lg;
const COLUMN_SIDE_CLEARANCE = BUTTON_PITCH - SPACING.md;

/** With little height between the panels, the buttons form a row and the title is left out. */
export function hasCompactControls({ size, insets }: MapFrame): boolean {
  return size.height - insets.top - insets.bottom < MIN_COLUMN_HEIGHT;
}

/** Fits `bounds` beside or below the column of buttons, whichever shows them larger. */
export function fitCameraAroundControls(bounds: Bounds, frame: MapFrame, maxZoom?: number): MapCamera {
  const { size, insets } = frame;
  const fitWithClearance = (top: number, rightInset: number) =>
    fitCamera(bounds, { size, insets: { ...insets, top: insets.top + top }, rightInset }, maxZoom);
  if (hasCompactControls(frame)) return fitWithClearance(CHIP_ROW_CLEARANCE, 0);
  const besideColumn = fitWithClearance(CHIP_ROW_CLEARANCE, COLUMN_SIDE_CLEARANCE);
  const belowColumn = fitWithClearance(COLUMN_BOTTOM_CLEARANCE, 0);
  return belowColumn.zoom > besideColumn.zoom ? belowColumn : besideColumn;
}
