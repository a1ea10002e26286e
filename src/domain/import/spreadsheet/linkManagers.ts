import { readOptionalLine } from './cellValues';
import type { ColumnMapping } from './columnMapping';
import { createIdLookup, createManagerLookup, createTextLookup, differsInLeadingZeros } from './managerLookup';
import type { SpreadsheetRow } from './parseSpreadsheet';
import type { RowIssue } from './rowIssues';

interface ManagerLinks {
  /** Maps the index of a row to that of its manager's row, or to `undefined` for a root. It can hold cycles. */
  managerIndexes: ReadonlyMap<number, number | undefined>;
  /** The number of references that equal an id except for leading zeros. */
  zeroPaddedCount: number;
  issues: RowIssue[];
}

/** Resolves the manager cell of each row. A reference that matches several rows means the first of them. */
export function linkManagers(
  rows: readonly SpreadsheetRow[],
  mapping: ColumnMapping,
  ignoreLeadingZeros: boolean,
): ManagerLinks {
  const findById = createIdLookup(rows, mapping.id);
  const findManagers = createManagerLookup(findById, createTextLookup(rows, mapping));
  const indexesByRow = new Map(rows.map((row, index) => [row, index]));
  const managerIndexes = new Map<number, number | undefined>();
  const issues: RowIssue[] = [];
  let zeroPaddedCount = 0;

  for (const [row, index] of indexesByRow) {
    const { rowNumber } = row;
    const id = readOptionalLine(row, mapping.id);
    const firstRowWithId = findById(id)?.[0] ?? row;
    if (firstRowWithId !== row) {
      issues.push({ rowNumber, code: 'repeatedId', value: id, targetRowNumber: firstRowWithId.rowNumber });
    }

    const value = readOptionalLine(row, mapping.manager);
    if (value === '') continue;
    const matches = findManagers(value) ?? [];
    // Someone with two positions can report to their other one, so the row itself is the last choice.
    const manager = matches.find((match) => match !== row) ?? matches[0];
    const isZeroPadded = manager !== undefined && differsInLeadingZeros(value, readOptionalLine(manager, mapping.id));
    if (isZeroPadded) zeroPaddedCount += 1;
    if (!manager || (isZeroPadded && !ignoreLeadingZeros)) {
      issues.push({ rowNumber, code: 'managerNotFound', value });
      continue;
    }
    managerIndexes.set(index, indexesByRow.get(manager));
    if (matches.length > 1) {
      issues.push({ rowNumber, code: 'ambiguousManager', value, targetRowNumber: manager.rowNumber });
    }
  }
  return { managerIndexes, zeroPaddedCount, issues };
}
