/** Runs a blocking native call now, and reports its result or its exception through a promise. */
export function runSynchronously<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
