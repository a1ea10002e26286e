import { readOptionalLine } from './cellValues';
import { listColumnsOfKind } from './columnHeaders';
import { getCell } from './columnMapping';
import type { Spreadsheet, SpreadsheetRow } from './parseSpreadsheet';
import { isManagerColumnResolved } from './proposeManagerColumns';
import { proposeMapping } from './proposeMapping';

const FIRST_NAME_HEADER = /first|given|forename/i;
const LAST_NAME_HEADER = /last|family|surname/i;

/** Appends a column that joins the manager's first and last name, unless a manager column of `spreadsheet` resolves. */
export function addManagerNameColumn(spreadsheet: Spreadsheet): Spreadsheet {
  const { header, rows } = spreadsheet;
  const managerColumns = listColumnsOfKind(header.cells, 'manager');
  const findColumn = (pattern: RegExp): number | null =>
    managerColumns.find((columnIndex) => pattern.test(getCell(header, columnIndex))) ?? null;
  const firstNameColumn = findColumn(FIRST_NAME_HEADER);
  const lastNameColumn = findColumn(LAST_NAME_HEADER);
  if (firstNameColumn === null || lastNameColumn === null || firstNameColumn === lastNameColumn) return spreadsheet;
  // An id or an email also identifies an open position, and tells equal names apart.
  if (isManagerColumnResolved(spreadsheet, proposeMapping(spreadsheet))) return spreadsheet;

  function addFullNameCell(row: SpreadsheetRow): SpreadsheetRow {
    const nameParts = [readOptionalLine(row, firstNameColumn), readOptionalLine(row, lastNameColumn)];
    const fullName = nameParts.filter(Boolean).join(' ');
    // A row can have fewer or more cells than the header.
    const cells = header.cells.map((_, columnIndex) => getCell(row, columnIndex));
    return { ...row, cells: [...cells, fullName, ...row.cells.slice(cells.length)] };
  }
  return { header: { ...header, cells: [...header.cells, 'Manager name'] }, rows: rows.map(addFullNameCell) };
}
