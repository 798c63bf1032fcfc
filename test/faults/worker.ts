// Usage: worker SCENARIO ROOT_DIRECTORY. Prints "started", then one line per acknowledged write.
import { writeSync } from "node:fs";

import { TestDevice } from "../test-device";
import { SCENARIOS } from "./scenarios";

// Unbuffered, so that no line is lost in the kill.
function printLine(text: string): void {
  writeSync(process.stdout.fd, `${text}\n`);
}

const [scenarioName = "", rootDirectory] = process.argv.slice(2);
const scenario = SCENARIOS[scenarioName];
if (!scenario)
  throw new RangeError(`SCENARIO must be one of ${Object.keys(SCENARIOS).join(", ")}, received ${scenarioName}`);

const device = new TestDevice(rootDirectory);
printLine("started");
void scenario.run(device, printLine);
