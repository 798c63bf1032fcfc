/** The shortest text that parses to `value`, without the exponent that GPX forbids. It ignores the locale. */
export function formatDecimal(value: number): string {
  return value !== 0 && value > -1e-6 && value < 1e-6 ? value.toFixed(20) : String(value);
}
