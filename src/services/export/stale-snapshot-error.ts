/** Rows that the export captured were changed meanwhile. The export starts again from a new snapshot. */
export class StaleSnapshotError extends Error {
  override readonly name = "StaleSnapshotError";
}

export function assertUnchanged(valueName: string, value: number | undefined, capturedValue: number | null): void {
  if (value !== capturedValue) {
    throw new StaleSnapshotError(`The ${valueName} must be ${capturedValue} as captured, received ${value}`);
  }
}
