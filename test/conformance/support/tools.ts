import { execFileSync } from "node:child_process";

import type { Feature, FeatureCollection } from "geojson";

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs a program without a shell and returns its standard output. Throws, with its standard error, when it fails. */
export function runTool(command: string, commandArguments: readonly string[], input?: string): string {
  return execFileSync(command, commandArguments, {
    input,
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

/** Reads one layer with GDAL. `path` may point into an archive: `/vsizip/<archive path>/<entry name>`. */
export function readGdalFeatures(path: string, layerName?: string, options: readonly string[] = []): Feature[] {
  const output = runTool("ogr2ogr", [
    "-f",
    "GeoJSON",
    ...options,
    "/vsistdout/",
    path,
    ...(layerName ? [layerName] : []),
  ]);
  return (JSON.parse(output) as FeatureCollection).features;
}
