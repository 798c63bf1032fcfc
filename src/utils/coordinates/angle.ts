import * as DMS from "geographiclib-dms";

import { latitudeSchema, longitudeSchema } from "@/data/entities/fields";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";

export type Axis = "lat" | "lon";
export type DegreeFormat = "decimal" | "dms";

/** About 1 m on the ground. */
const DEGREE_DECIMAL_COUNT = 5;
/** About 0.3 m on the ground. */
const SECOND_DECIMAL_COUNT = 2;

const AXES = {
  lat: { indicator: DMS.LATITUDE, schema: latitudeSchema, hemisphereProblem: "latitudeHemisphere" },
  lon: { indicator: DMS.LONGITUDE, schema: longitudeSchema, hemisphereProblem: "longitudeHemisphere" },
} as const;

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const DEGREES_MINUTES_SECONDS = `${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER}(?: ?")?| ?')?| ?°)?`;

// DMS.Decode also takes sums, "nan" and a sign with a hemisphere, which would turn a typing error into a position.
const ANGLE_PATTERN = new RegExp(`^([NSEW])? ?([+-])? ?${DEGREES_MINUTES_SECONDS} ?([NSEW])?$`);

/** Replaces the look-alike symbols that keyboards and web pages produce. */
export function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns null unless `text` is one angle, with at most one hemisphere and a fraction only in its last component. */
function matchAngle(text: string) {
  const match = ANGLE_PATTERN.exec(normalizeSymbols(text).replace(/,/g, "."));
  if (!match) return null;
  const [, prefix, sign = "", degrees, minutes, seconds, suffix] = match;
  const components = [degrees, minutes, seconds].filter((component) => component !== undefined);
  const hasInnerFraction = components.slice(0, -1).some((component) => component.includes("."));
  return hasInnerFraction || (prefix && suffix) ? null : { sign, components, hemisphere: prefix ?? suffix ?? "" };
}

/** Whether `text` has the form of one angle, whatever its range. */
export function isSingleAngle(text: string): boolean {
  return matchAngle(text) !== null;
}

/** Reads decimal degrees or degrees, minutes and seconds. Throws `UserFacingError` with the cause of a refusal. */
export function parseAngle(text: string, axis: Axis): number {
  const angle = matchAngle(text);
  if (!angle) throw new UserFacingError(i18n.t("position.problem.unreadableAngle"));
  const { sign, components, hemisphere } = angle;
  if (sign && hemisphere) throw new UserFacingError(i18n.t("position.problem.signAndHemisphere"));
  if (components.slice(1).some((component) => Number(component) >= 60)) {
    throw new UserFacingError(i18n.t("position.problem.sexagesimalRange"));
  }

  const { indicator, schema, hemisphereProblem } = AXES[axis];
  const { val, ind } = DMS.Decode(`${sign}${components.join(":")}${hemisphere}`);
  if (hemisphere && ind !== indicator) throw new UserFacingError(i18n.t(`position.problem.${hemisphereProblem}`));
  const { error } = schema.safeParse(val);
  if (error) throw new UserFacingError(error.issues[0]?.message);
  return val;
}

export function formatAngle(degrees: number, axis: Axis, format: DegreeFormat): string {
  if (format === "dms") {
    return DMS.Encode(degrees, DMS.SECOND, SECOND_DECIMAL_COUNT, AXES[axis].indicator).replace(/^0+(?=\d)/, "");
  }
  // Rounding first keeps a tiny negative angle from reading as -0.00000.
  return Number(degrees.toFixed(DEGREE_DECIMAL_COUNT)).toFixed(DEGREE_DECIMAL_COUNT);
}
