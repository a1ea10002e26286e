// A spreadsheet evaluates a cell that starts with `=`, `+`, `-`, `@`, a tab or a carriage return. A leading apostrophe
// keeps it text. A value that already has apostrophes before such a character gets one more, so the inverse is exact.

const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function escapeFormula(value: string): string {
  return FORMULA_PATTERN.test(value) ? `'${value}` : value;
}

/** The inverse of `escapeFormula`. Any other leading apostrophe, as in `'t Hooft`, is part of the value. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
