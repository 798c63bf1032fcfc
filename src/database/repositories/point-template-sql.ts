import type { PointTemplate, PointValue } from "@/data/point-template";

interface ValueSyntax {
  /** A conversion of SQLite's `format`, which always writes a decimal point, whatever the locale. */
  pattern: string;
  expression: string;
  /** The column that decides whether the value is null, when it can be. */
  nullableColumn?: string;
}

// SQLite's own conversion of a REAL to text keeps 15 digits, and a double needs 17.
const EXACT_REAL_PATTERN = "%!.17g";

const VALUE_SYNTAXES: Record<PointValue, ValueSyntax> = {
  lat: { pattern: "%.7f", expression: "lat" },
  lon: { pattern: "%.7f", expression: "lon" },
  lonBelow180: { pattern: "%.7f", expression: "iif(lon > 179.99999994, -180, lon)" },
  altitudeM: { pattern: "%.2f", expression: "altitudeM", nullableColumn: "altitudeM" },
  accuracyM: { pattern: "%.2f", expression: "accuracyM", nullableColumn: "accuracyM" },
  time: {
    pattern: "%sZ",
    // Faster than strftime.
    expression: "replace(datetime(recordedAt / 1000.0, 'unixepoch', 'subsec'), ' ', 'T')",
    nullableColumn: "recordedAt",
  },
  exactPointIndex: { pattern: "%d", expression: "pointIndex" },
  exactLat: { pattern: EXACT_REAL_PATTERN, expression: "lat" },
  exactLon: { pattern: EXACT_REAL_PATTERN, expression: "lon" },
  exactAltitudeM: { pattern: EXACT_REAL_PATTERN, expression: "altitudeM", nullableColumn: "altitudeM" },
  exactAccuracyM: { pattern: EXACT_REAL_PATTERN, expression: "accuracyM", nullableColumn: "accuracyM" },
  exactRecordedAt: { pattern: "%d", expression: "recordedAt", nullableColumn: "recordedAt" },
};

/** A piece of one call of `format`: its share of the pattern, the argument that it consumes, and that one's parameters. */
interface FormatPiece {
  pattern: string;
  argument?: string;
  parameters?: string[];
}

function escapePattern(text: string): string {
  return text.replaceAll("%", "%%");
}

function compilePart(part: PointTemplate["parts"][number]): FormatPiece {
  if (typeof part === "string") return { pattern: escapePattern(part) };
  const { value, prefix = "", suffix = "", nullText = "" } = part;
  const { expression, nullableColumn } = VALUE_SYNTAXES[value];
  const pattern = escapePattern(prefix) + VALUE_SYNTAXES[value].pattern + escapePattern(suffix);
  if (!nullableColumn) return { pattern, argument: expression };
  return {
    pattern: "%s",
    argument: `iif(${nullableColumn} IS NULL, ?, format(?, ${expression}))`,
    parameters: [nullText, pattern],
  };
}

/** An SQL expression over a `trackPoint` row that gives the point's text, with the values of its `?` placeholders. */
export function compilePointTemplate({ parts }: PointTemplate): { expression: string; parameters: string[] } {
  const pieces = parts.map(compilePart);
  return {
    expression: `format(?, ${pieces.flatMap(({ argument }) => argument ?? []).join(", ")})`,
    parameters: [
      pieces.map(({ pattern }) => pattern).join(""),
      ...pieces.flatMap(({ parameters }) => parameters ?? []),
    ],
  };
}
