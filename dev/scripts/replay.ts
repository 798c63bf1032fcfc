import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import { z } from "zod";

import { disposeTestDevices } from "@test/test-device";

import { replayEntries, replayEntriesSchema } from "./replay-entries";

async function printTotals(inputPath: string | undefined): Promise<void> {
  if (!inputPath) throw new Error("Usage: npm run replay -- FIXES.json");
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const json = readFileSync(resolve(process.env.INIT_CWD ?? "", inputPath), "utf8");
  const entries = replayEntriesSchema.safeParse(JSON.parse(json));
  if (!entries.success) {
    throw new Error(`${inputPath} must be an array of fixes and commands:\n${z.prettifyError(entries.error)}`);
  }
  if (!entries.data.some(({ command }) => command === "start")) {
    console.warn(`${inputPath} has no "start" command, so no fix is recorded`);
  }
  console.log(JSON.stringify(await replayEntries(entries.data)));
}

printTotals(process.argv[2])
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .finally(disposeTestDevices);
