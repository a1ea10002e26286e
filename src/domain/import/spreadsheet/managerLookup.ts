import { groupByKey } from '../../../utils/collections';
import {
  createNameKey,
  createTextKey,
  parseFullName,
  readLine,
  readOptionalLine,
  readPersonName,
  readReferenceName,
  splitRemark,
} from './cellValues';
import type { ColumnMapping } from './columnMapping';
import type { SpreadsheetRow } from './parseSpreadsheet';

/** Returns the rows that `reference` identifies, in file order, or `undefined` if there are none. */
export type RowLookup = (reference: string) => readonly SpreadsheetRow[] | undefined;

/** Matches `Ann Lee (1042)` and `Ann Lee <ann@example.com>`. */
const QUALIFIED_REFERENCE = /^(.+)[(<]([^()<>]+)[)>]$/;

/** Captures the digits of an integer, with any thousands separators and without a fraction of zeros. */
const FORMATTED_INTEGER = /^(\d{1,3}(?:[ ,.']\d{3})+|\d+)(?:[.,]00?)?$/;

/** Indexes `rows` at the first lookup, because most files use only one kind of reference. */
function createLazyIndex(rows: readonly SpreadsheetRow[], getKey: (row: SpreadsheetRow) => string): RowLookup {
  let rowsByKey: Map<string, SpreadsheetRow[]> | undefined;
  return (key) => {
    if (key === '') return undefined;
    rowsByKey ??= groupByKey(rows, getKey);
    return rowsByKey.get(key);
  };
}

/** Removes what number formatting changes in an id: `01200`, `1,200` and `1200.0` all become `1200`. */
function normalizeId(id: string): string {
  return FORMATTED_INTEGER.exec(id)?.[1]?.replace(/^0+(?=\d)|\D/g, '') ?? createTextKey(id);
}

/** Returns true if two ids are equal except for their number of leading zeros. */
export function differsInLeadingZeros(leftId: string, rightId: string): boolean {
  return leftId.search(/[^0]/) !== rightId.search(/[^0]/) && normalizeId(leftId) === normalizeId(rightId);
}

/** Looks rows up by the column `idColumn`. An exact match takes precedence over a normalized one. */
export function createIdLookup(rows: readonly SpreadsheetRow[], idColumn: number | null): RowLookup {
  const findExactId = createLazyIndex(rows, (row) => readOptionalLine(row, idColumn));
  const findNormalizedId = createLazyIndex(rows, (row) => normalizeId(readOptionalLine(row, idColumn)));
  return (reference) => findExactId(reference) ?? findNormalizedId(normalizeId(reference));
}

/** Looks rows up by email, by name, by name without a remark such as `(On Leave)`, and last by title. */
export function createTextLookup(rows: readonly SpreadsheetRow[], mapping: ColumnMapping): RowLookup {
  const findEmail = createLazyIndex(rows, (row) => createTextKey(readOptionalLine(row, mapping.email)));
  const findName = createLazyIndex(rows, (row) => createTextKey(readReferenceName(row, mapping)));
  const findNameWithoutRemark = createLazyIndex(rows, (row) => {
    const name = readPersonName(row, mapping);
    return name ? splitRemark(createNameKey(name))[0] : '';
  });
  const findTitle = createLazyIndex(rows, (row) => createTextKey(readLine(row, mapping.title)));
  return (reference) => {
    const key = createTextKey(reference);
    const nameKey = createNameKey(parseFullName(reference));
    return findEmail(key) ?? findName(nameKey) ?? findNameWithoutRemark(nameKey) ?? findTitle(key);
  };
}

/** Combines both lookups. A reference with a qualifier in brackets is also tried by each of its two parts. */
export function createManagerLookup(findById: RowLookup, findByText: RowLookup): RowLookup {
  const findRows: RowLookup = (reference) => findById(reference) ?? findByText(reference);
  return (reference) => {
    const [, name, qualifier] = QUALIFIED_REFERENCE.exec(reference) ?? [];
    if (!name || !qualifier) return findRows(reference);
    return findRows(reference) ?? findRows(qualifier.trim()) ?? findRows(name.trim());
  };
}
