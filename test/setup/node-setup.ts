import fc from "fast-check";

import { disposeTestDevices } from "../test-device";

fc.configureGlobal({ seed: 20270111 });

// logError writes handled errors with console.log, and tests provoke those on purpose.
if (!process.env.VERBOSE) jest.spyOn(console, "log").mockImplementation(() => undefined);

afterAll(disposeTestDevices);
