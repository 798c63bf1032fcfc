// Kills a process with SIGKILL at seeded moments of each scenario, and checks the stored data after every kill.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

import { buildSync } from "esbuild";

import { createSeededRandom } from "@dev/demo/seeded-random";

import { disposeTestDevices, TestDevice } from "../test-device";
import { SCENARIOS, type Scenario } from "./scenarios";
import { createTemplateDirectory } from "./template-device";
import { verifyInvariants } from "./verify-invariants";

const KILLS_PER_SCENARIO = 40;
const WORKER_PATH = "artifacts/faults/worker.cjs";

/** With a null `killDelayMs` the worker runs to its end. */
async function runWorker(scenarioName: string, rootDirectory: string, killDelayMs: number | null) {
  const worker = spawn(process.execPath, [WORKER_PATH, scenarioName, rootDirectory], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const lines: string[] = [];
  let startedAt = 0;
  createInterface(worker.stdout).on("line", (line) => {
    if (lines.push(line) > 1) return;
    startedAt = performance.now();
    if (killDelayMs !== null) setTimeout(() => worker.kill("SIGKILL"), killDelayMs);
  });
  await once(worker, "close");
  const wasKilled = worker.signalCode === "SIGKILL";
  if (!wasKilled && worker.exitCode !== 0)
    throw new Error(`The ${scenarioName} worker exited with code ${worker.exitCode}`);
  return { wasKilled, acknowledgedValues: lines.slice(1), durationMs: performance.now() - startedAt };
}

async function runAndVerify(
  [name, scenario]: [string, Scenario],
  templateDirectory: string,
  killDelayMs: number | null,
) {
  const device = new TestDevice(mkdtempSync(join(tmpdir(), "fieldfare-")));
  cpSync(templateDirectory, device.rootDirectory, { recursive: true });
  const result = await runWorker(name, device.rootDirectory, killDelayMs);
  try {
    await scenario.verify(device, result.acknowledgedValues);
    await verifyInvariants(await device.openRuntime());
  } catch (error) {
    throw new Error(`Scenario ${name} failed with killDelayMs ${killDelayMs}; its data is in ${device.rootDirectory}`, {
      cause: error,
    });
  }
  device.databaseProvider.closeAll();
  rmSync(device.rootDirectory, { recursive: true });
  return result;
}

async function runScenarios() {
  buildSync({
    entryPoints: ["test/faults/worker.ts"],
    outfile: WORKER_PATH,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
  });
  const templateDirectory = await createTemplateDirectory();
  const random = createSeededRandom(1);
  const entries = Object.entries(SCENARIOS);
  for (const entry of entries) {
    let { durationMs } = await runAndVerify(entry, templateDirectory, null);
    for (let killCount = 0; killCount < KILLS_PER_SCENARIO;) {
      const result = await runAndVerify(entry, templateDirectory, random.nextFloat(0, durationMs));
      // A worker that finished before its kill does not count, and shortens the range of delays.
      if (result.wasKilled) killCount++;
      else durationMs = result.durationMs;
    }
    console.log(`${entry[0]}: ${KILLS_PER_SCENARIO} kills within ${Math.round(durationMs)} ms`);
  }
  disposeTestDevices();
  console.log(`${entries.length * KILLS_PER_SCENARIO} passed, 0 failed`);
}

void runScenarios();
