import { getPropertyRole, type FieldName, type PropertyRole } from "./field-names";
import type { SourceProperty } from "./source-feature";

interface Property {
  name: string;
  value: string;
  role: PropertyRole;
  isTaken: boolean;
}

/** A feature's non-empty properties. Those that no field takes end up in the notes, so that nothing is lost. */
export class FeatureFields {
  /** `log`, `zone` or `trail` in one of the app's own exports; otherwise null. */
  readonly exportedRecordType: string | null;
  private readonly properties: Property[] = [];
  /** In order of preference. */
  private readonly propertiesByField: Partial<Record<FieldName, Property[]>> = {};

  constructor(sourceProperties: readonly SourceProperty[]) {
    sourceProperties.forEach((property) => this.add(property[0], property[1]));
    this.exportedRecordType = this.take("recordType", (value) => (/^(?:log|zone|trail)$/.test(value) ? value : null));
  }

  add(name: string, sourceValue: string): void {
    // SQLite's text functions stop at a NUL.
    const value = (sourceValue.includes("\0") ? sourceValue.replace(/\0/g, "") : sourceValue).trim();
    if (value === "") return;
    const property = { name, value, role: getPropertyRole(name), isTaken: false };
    this.properties.push(property);
    if (!property.role.field) return;
    const candidates = (this.propertiesByField[property.role.field] ??= []);
    const index = candidates.findIndex(({ role }) => role.rank > property.role.rank);
    candidates.splice(index === -1 ? candidates.length : index, 0, property);
  }

  /** The field's preferred value, whether taken or not; an empty string when it has none. */
  peek(field: FieldName): string {
    return this.propertiesByField[field]?.[0]?.value ?? "";
  }

  /** Takes the field's most preferred value that `parse` accepts. */
  take<Value>(field: FieldName, parse: (value: string) => Value | null): Value | null {
    for (const property of this.propertiesByField[field] ?? []) {
      const value = parse(property.value);
      if (value === null) continue;
      property.isTaken = true;
      return value;
    }
    return null;
  }

  /** Takes every value of the field that `isAccepted` passes, without repeats. */
  takeAll(field: FieldName, isAccepted: (value: string) => boolean = () => true): string[] {
    const properties = this.propertiesByField[field]?.filter(
      (property) => this.isOpen(property) && isAccepted(property.value),
    );
    if (!properties) return [];
    for (const property of properties) property.isTaken = true;
    return [...new Set(properties.map(({ value }) => value))];
  }

  /** The field's values that have not been taken. */
  listOpenValues(field: FieldName): string[] {
    return this.propertiesByField[field]?.filter((property) => this.isOpen(property)).map(({ value }) => value) ?? [];
  }

  /** The values of the properties whose names belong to no field. */
  listUnknownValues(): string[] {
    return this.properties.filter(({ role }) => role.field === null).map(({ value }) => value);
  }

  /** True when the name of the field's preferred property says that it is in UTC, as `Time (UTC)` does. */
  isNamedUtc(field: FieldName): boolean {
    return this.propertiesByField[field]?.[0]?.role.isUtc ?? false;
  }

  /** One `name: value` line for each property that was not taken. */
  listRemainingLines(): string[] {
    return this.properties
      .filter((property) => this.isOpen(property))
      .map(({ name, value }) => (name === "" ? value : `${name}: ${value}`));
  }

  private isOpen({ isTaken, role }: Property): boolean {
    return !isTaken && !(role.isRedundantInExport && this.exportedRecordType !== null);
  }
}
