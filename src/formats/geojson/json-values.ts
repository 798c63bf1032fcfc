export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Any other value counts as an empty object. */
export function toJsonObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

/** Any other value counts as an empty array. */
export function toJsonArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** The text of a string, number or boolean, and an empty string for any other value. */
export function toJsonText(value: unknown): string {
  return typeof value === "string" || typeof value === "number" || typeof value === "boolean" ? String(value) : "";
}
