import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { Workbench } from "./panel/workbench";
import { PreviewApp } from "./preview/preview-app";
import { startPreview } from "./preview/start-preview";

const MIN_WORKBENCH_WIDTH_PX = 800;

// The workbench loads this same page in a phone-sized frame, where it takes the other branch.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH_PX) {
  registerRootComponent(Workbench);
} else {
  document.body.classList.add("phone");
  const servicesPromise = startPreview();
  registerRootComponent(function App() {
    return <PreviewApp servicesPromise={servicesPromise} />;
  });
}
