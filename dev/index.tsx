import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { PreviewApp } from "./preview/preview-app";
import { startPreview } from "./preview/start-preview";

document.body.classList.add("phone");
const servicesPromise = startPreview();
registerRootComponent(() => <PreviewApp servicesPromise={servicesPromise} />);
