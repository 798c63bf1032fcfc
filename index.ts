import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { AppRoot } from "@/app-root";
import { createDeviceServices } from "@/platform/create-device-services";
import { registerLocationHandler } from "@/services/register-location-handler";
import { logError } from "@/utils/log-error";

const services = createDeviceServices();

// At module scope: the system can start the process for a batch of fixes alone, and then mounts no component.
registerLocationHandler(services);

// AppRoot hides the splash screen once the fonts and the database are ready.
preventAutoHideAsync().catch((error: unknown) => logError("Holding the splash screen", error));

registerRootComponent(function App() {
  return createElement(AppRoot, { services });
});
