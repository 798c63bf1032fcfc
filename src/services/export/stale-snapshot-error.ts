/** Rows or files that the export captured were changed meanwhile. The export starts again from a new snapshot. */
export class StaleSnapshotError extends Error {
  override readonly name = "StaleSnapshotError";
}

export function assertRowCount(table: string, rowCount: number, expectedCount: number): void {
  if (rowCount !== expectedCount) {
    throw new StaleSnapshotError(`A page of ${table} must have ${expectedCount} rows, received ${rowCount}`);
  }
}
