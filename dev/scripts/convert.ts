import { copyFileSync, existsSync, statSync } from "node:fs";
import { extname, resolve } from "node:path";
import { parseArgs } from "node:util";

import { seedDataset } from "@dev/demo/seed-dataset";
import { pickNodeFile } from "@test/fakes/fake-file-picker";
import { disposeTestDevices, TestDevice } from "@test/test-device";

import { EXPORT_FORMATS } from "@/data/export-format";
import { UserFacingError } from "@/data/user-facing-error";
import { AmbiguousDateError } from "@/formats/import/date-order";
import { describeIssue } from "@/formats/import/describe-issue";
import type { DateOrder } from "@/formats/import/parse-time";
import { exportExpedition } from "@/services/export/export-expedition";
import { prepareImport } from "@/services/import/prepare-import";
import { storeImport } from "@/services/import/store-import";
import type { StorageContext } from "@/services/storage-context";

const USAGE = `Usage: npm run convert -- INPUT OUTPUT [--day-first | --month-first]
INPUT is a GPX, KML, KMZ, GeoJSON, CSV or ZIP file, or "demo". OUTPUT ends in .${EXPORT_FORMATS.join(", .")}.`;

// npm runs scripts in the project's root, and names the caller's directory in INIT_CWD.
const WORKING_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

function parseArguments() {
  const options = { "day-first": { type: "boolean" }, "month-first": { type: "boolean" } } as const;
  const { positionals, values } = parseArgs({ options, allowPositionals: true });
  const [input, output] = positionals;
  const format = EXPORT_FORMATS.find((candidate) => `.${candidate}` === extname(output ?? "").toLowerCase());
  const hasBothOrders = values["day-first"] && values["month-first"];
  if (input === undefined || output === undefined || !format || positionals.length > 2 || hasBothOrders) {
    throw new UserFacingError(USAGE);
  }
  const dateOrder: DateOrder | undefined = values["day-first"]
    ? "dayFirst"
    : values["month-first"]
      ? "monthFirst"
      : undefined;
  return { input, outputPath: resolve(WORKING_DIRECTORY, output), format, dateOrder };
}

/** Returns the ID of the new expedition. Prints the counts, and each skipped or changed item to standard error. */
async function importFile(
  context: StorageContext,
  inputPath: string,
  dateOrder: DateOrder | undefined,
): Promise<string> {
  if (!existsSync(inputPath) || !statSync(inputPath).isFile())
    throw new UserFacingError(`INPUT is not a file: ${inputPath}`);
  const prepared = await prepareImport(context, pickNodeFile(inputPath), { dateOrder });
  const { expeditionId, counts, damagedMedia } = await storeImport(context, prepared);
  for (const issue of [...prepared.preview.issues, ...damagedMedia]) console.error(describeIssue(issue));
  console.log(JSON.stringify({ ...counts, distanceM: prepared.preview.distanceM }));
  return expeditionId;
}

async function convert(): Promise<void> {
  const { input, outputPath, format, dateOrder } = parseArguments();
  const device = new TestDevice();
  device.clock.time = Date.now();
  device.clock.getUtcOffsetMin = (instant = Date.now()) => 0 - new Date(instant).getTimezoneOffset();
  const runtime = await device.openRuntime();
  const expeditionId =
    input === "demo"
      ? await seedDataset(runtime, "demo")
      : await importFile(runtime, resolve(WORKING_DIRECTORY, input), dateOrder);

  const { path } = await exportExpedition(runtime, { expeditionId, selection: null, format });
  // CSV of both logs and zones is a ZIP of two files, which must not be named .csv.
  const targetPath = extname(path) === `.${format}` ? outputPath : outputPath + extname(path);
  copyFileSync(device.fileStore.getAbsolutePath(path), targetPath);
  if (targetPath !== outputPath) console.error(`Logs and zones need two CSV files; wrote ${targetPath}`);
}

convert()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    if (error instanceof AmbiguousDateError) console.error("Add --day-first or --month-first.");
    process.exitCode = 1;
  })
  .finally(disposeTestDevices);
