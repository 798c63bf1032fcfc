const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;

/** Reads a number with a decimal point or comma. Unlike `Number`, it returns NaN for blank and hexadecimal text. */
export function parseDecimal(text: string): number {
  const number = Number(text);
  // Zero and integers take the slower path, because blank and hexadecimal text convert to them.
  if (Number.isFinite(number) && !Number.isInteger(number)) return number;
  const plainText = text.normalize("NFKC").trim().replace("\u2212", "-");
  return DECIMAL_PATTERN.test(plainText) ? Number(plainText.replace(",", ".")) : NaN;
}
