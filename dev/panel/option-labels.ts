import type { OptionName, PreviewOptions } from "@dev/preview/preview-options";

export const OPTION_LABELS: Record<OptionName, string> = {
  movement: "Movement",
  speed: "Clock speed",
  signal: "Signal",
  location: "Location",
  backgroundLocation: "Background",
  camera: "Camera",
  gallery: "Gallery",
  microphone: "Microphone",
  network: "Network",
  species: "Species lookup",
  storage: "Storage",
  database: "Database",
};

const VALUE_LABELS: Partial<Record<PreviewOptions[OptionName] | "longNames", string>> = {
  auto: "Walk while recording",
  undetermined: "Not asked",
  servicesOff: "Services off",
  longNames: "Long names",
  "1": "1×",
  "5": "5×",
  "20": "20×",
};

export function getValueLabel(value: string): string {
  const labels: Partial<Record<string, string>> = VALUE_LABELS;
  return labels[value] ?? value.charAt(0).toUpperCase() + value.slice(1);
}
