// Fails when a bundle written by `expo export --source-maps --output-dir DIRECTORY` contains development code.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { z } from "zod";

const ENTRY_SOURCE = "/index.ts";
const SHIPPED_SOURCE_PATTERN = /^\/(index\.ts$|node_modules\/|src\/(?!.*__tests__))/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = join(exportDirectory, "_expo/static/js", platform);
  const sources = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => sourceMapSchema.parse(JSON.parse(readFileSync(join(bundleDirectory, name), "utf8"))).sources);
  // Without this check, a change in the format of the paths would let everything pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map must list ${ENTRY_SOURCE}`);
  // Metro's virtual modules, such as its prelude, have no leading slash.
  const unexpectedSources = sources.filter((source) => source.startsWith("/") && !SHIPPED_SOURCE_PATTERN.test(source));
  if (unexpectedSources.length > 0) throw new Error(`The ${platform} bundle contains ${unexpectedSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const [exportDirectory] = process.argv.slice(2);
if (exportDirectory === undefined) throw new Error("Usage: check-phone-bundles.ts EXPORT_DIRECTORY");
for (const platform of ["android", "ios"]) checkBundle(exportDirectory, platform);
