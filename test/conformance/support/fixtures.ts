import { join } from "node:path";

const FIXTURES_DIRECTORY = process.env.CONFORMANCE_FIXTURES_DIR;

/** `describe` for cases that read public files. They are reported as skipped without `CONFORMANCE_FIXTURES_DIR`. */
export const describeWithFixtures = FIXTURES_DIRECTORY ? describe : describe.skip;

/** Resolves a path such as `samples/walk_mojstrovka.gpx`. Call it in a test, since a skipped `describe` body still runs. */
export function getFixturePath(relativePath: string): string {
  if (!FIXTURES_DIRECTORY) throw new Error(`CONFORMANCE_FIXTURES_DIR must be set to read ${relativePath}`);
  return join(FIXTURES_DIRECTORY, relativePath);
}
