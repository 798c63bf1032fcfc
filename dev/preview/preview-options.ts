/** Every state of the simulated phone, by query parameter. The first value is the default. */
export const OPTION_VALUES = {
  location: ["granted", "undetermined", "denied", "blocked", "approximate", "servicesOff"],
  backgroundLocation: ["granted", "undetermined", "denied"],
  movement: ["auto", "walk", "stand"],
  speed: ["1", "5", "20"],
  signal: ["good", "weak", "none"],
  camera: ["granted", "denied"],
  gallery: ["granted", "denied"],
  microphone: ["granted", "denied"],
  network: ["online", "offline"],
  species: ["normal", "failing", "stalled"],
  storage: ["normal", "full", "stalled"],
  database: ["normal", "slow", "stalled", "damaged", "newer"],
} as const;

export type OptionName = keyof typeof OPTION_VALUES;
export type PreviewOptions = { [Name in OptionName]: (typeof OPTION_VALUES)[Name][number] };

export const DATASET_NAMES = ["demo", "empty", "large", "longNames"] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

export const TEXT_SCALES = ["1", "1.5", "2"] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

/** Returns null when the parameter is absent. */
export function readParameter<Value extends string>(
  parameters: URLSearchParams,
  name: string,
  allowedValues: readonly Value[],
): Value | null {
  const text = parameters.get(name);
  if (text === null) return null;
  const value = allowedValues.find((allowedValue) => allowedValue === text);
  if (value === undefined) throw new RangeError(`${name} must be one of ${allowedValues.join(", ")}, received ${text}`);
  return value;
}

export function parseOptions(parameters: URLSearchParams): PreviewOptions {
  const entries = Object.entries(OPTION_VALUES).map(([name, values]) => [
    name,
    readParameter<string>(parameters, name, values) ?? values[0],
  ]);
  // Object.fromEntries loses the relation between each name and its values.
  return Object.fromEntries(entries) as PreviewOptions;
}
