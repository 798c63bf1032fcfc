import { normaliseName } from "./normalise-name";

interface EnumLookup<Value> {
  /** Accepts a value or its label, in any case and spacing. */
  parse: (text: string) => Value | null;
  getLabel: (value: Value) => string;
}

/** Translates each label once, since a translation costs more than planning a whole record. */
export function createEnumLookup<Value extends string>(
  values: readonly Value[],
  translate: (value: Value) => string,
): EnumLookup<Value> {
  const labels = new Map(values.map((value) => [value, translate(value)]));
  const valuesByName = new Map<string, Value>();
  for (const [value, label] of labels) valuesByName.set(normaliseName(value), value).set(normaliseName(label), value);
  return {
    parse: (text) => valuesByName.get(text) ?? valuesByName.get(normaliseName(text)) ?? null,
    getLabel: (value) => labels.get(value) ?? value,
  };
}
