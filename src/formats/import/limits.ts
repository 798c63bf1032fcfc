export const MAX_TEXT_FILE_BYTES = 25_000_000;
export const MAX_NESTING_DEPTH = 100;
export const MAX_ARCHIVE_ENTRY_COUNT = 100_000;
/** As many as a spreadsheet has. */
export const MAX_COLUMN_COUNT = 16_384;
