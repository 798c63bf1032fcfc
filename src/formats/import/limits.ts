import { createRefusal } from "./refusal";

export const MAX_TEXT_FILE_BYTES = 25_000_000;
export const MAX_NESTING_DEPTH = 100;
export const MAX_ARCHIVE_ENTRY_COUNT = 100_000;
/** As many as a spreadsheet has. */
export const MAX_COLUMN_COUNT = 16_384;
/** Ten times the WKT of the largest zone. */
export const MAX_ROW_LENGTH = 2_000_000;
/** Items stay in memory until they are stored, and 25 MB of short rows would be millions. Track points are no items. */
export const MAX_ITEM_COUNT = 200_000;

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) throw createRefusal("tooManyItems", { max: MAX_ITEM_COUNT });
}
