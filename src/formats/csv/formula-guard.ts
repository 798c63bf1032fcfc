// Text that already starts with apostrophes before a formula character is guarded too, so the guard is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function addFormulaGuard(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
