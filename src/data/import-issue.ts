/** What each reason means for the item. The order is the order of the preview. */
export const IMPORT_ISSUE_EFFECTS = {
  invalidPosition: "itemSkipped",
  otherDatum: "itemSkipped",
  extraCells: "itemSkipped",
  invalidShape: "itemSkipped",
  summaryRow: "itemSkipped",
  noGeometry: "itemSkipped",
  emptyTrack: "itemSkipped",
  unsupportedType: "itemSkipped",
  overlay: "itemSkipped",
  otherFormat: "itemSkipped",
  noPositionColumns: "itemSkipped",
  mediaDamaged: "mediaSkipped",
  mediaMissing: "mediaSkipped",
  mediaUnsupported: "mediaSkipped",
  mediaLimit: "mediaSkipped",
  mediaUnlinked: "mediaSkipped",
  columnsAssumed: "changed",
  pointsDropped: "changed",
  holesRemoved: "changed",
  splitIntoParts: "changed",
  trailStopped: "changed",
  notesCut: "changed",
  titleShortened: "changed",
  valueInNotes: "changed",
  categoryAssumed: "changed",
  pointTimesDropped: "changed",
  pointValuesDropped: "changed",
  yearAssumed: "changed",
  timeUnreadable: "changed",
  timeMissing: "changed",
  timeZoneAssumed: "changed",
} as const;

export type ImportIssueReason = keyof typeof IMPORT_ISSUE_EFFECTS;

/** How the user finds an item in the file. */
export interface ImportItem {
  /** Empty when the item has none. */
  name: string;
  /** The spreadsheet row in CSV; otherwise the one-based position among the file's items. */
  location?: { type: "row" | "item"; number: number };
}

/** Something that an import leaves out or changes. */
export interface ImportIssue {
  reason: ImportIssueReason;
  item: ImportItem;
  /** The value or file that it concerns, ready to show; may be empty. */
  detail: string;
}
