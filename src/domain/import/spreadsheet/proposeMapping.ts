import { isValidEmail } from '../../records/schemas';
import { createTextKey } from './cellValues';
import { listColumnsOfKind, type HeaderKind } from './columnHeaders';
import { getCell, sampleFilledRows, type ColumnMapping, type MappingField } from './columnMapping';
import type { Spreadsheet, SpreadsheetRow } from './parseSpreadsheet';
import { chooseIdColumn, chooseManagerColumns } from './proposeManagerColumns';

/** A "Title" column can hold honorifics, and a "Position" or "Employee" column can hold numbers. */
const HONORIFIC_OR_NUMBER = /^((mrs?|ms|mx|miss|dr|prof)\.?|\d+)$/i;

/** Returns true if `predicate` holds for most of the sampled non-empty cells of `columnIndex`. */
function matchesMostCells(
  spreadsheet: Spreadsheet,
  columnIndex: number,
  predicate: (cell: string, row: SpreadsheetRow) => boolean,
): boolean {
  const sample = sampleFilledRows(spreadsheet, columnIndex);
  return sample.filter((row) => predicate(getCell(row, columnIndex), row)).length > sample.length / 2;
}

/** Returns the preferred column of `kind`. A column whose values satisfy `isPlausible` takes precedence. */
function findColumn(
  spreadsheet: Spreadsheet,
  kind: HeaderKind,
  isPlausible: (cell: string) => boolean = () => true,
): number | null {
  const columns = listColumnsOfKind(spreadsheet.header.cells, kind);
  return columns.find((columnIndex) => matchesMostCells(spreadsheet, columnIndex, isPlausible)) ?? columns[0] ?? null;
}

function isDescriptiveText(cell: string): boolean {
  return !HONORIFIC_OR_NUMBER.test(cell);
}

/** Beside only one of "First Name" and "Last Name", a "Name" column holds the full name or the other part. */
function chooseNameColumns(spreadsheet: Spreadsheet): Pick<ColumnMapping, 'name' | 'lastName'> {
  const name = findColumn(spreadsheet, 'fullName', isDescriptiveText);
  const firstName = findColumn(spreadsheet, 'firstName');
  const lastName = findColumn(spreadsheet, 'lastName');
  const partColumn = lastName ?? firstName;
  if (name === null) return { name: firstName, lastName };

  const containsPart = (cell: string, row: SpreadsheetRow): boolean =>
    createTextKey(cell).includes(createTextKey(getCell(row, partColumn)));
  if (partColumn === null || matchesMostCells(spreadsheet, name, containsPart)) return { name, lastName: null };
  return { name: firstName ?? name, lastName: lastName ?? name };
}

/** Without an email header, takes the first unrecognized column that holds emails. */
function chooseEmailColumn(spreadsheet: Spreadsheet): number | null {
  return (
    findColumn(spreadsheet, 'email', isValidEmail) ??
    listColumnsOfKind(spreadsheet.header.cells, null).find((index) =>
      matchesMostCells(spreadsheet, index, isValidEmail),
    ) ??
    null
  );
}

/** Proposes a column for each field from the headers and the values of `spreadsheet`. */
export function proposeMapping(spreadsheet: Spreadsheet): ColumnMapping {
  const mapping: ColumnMapping = {
    ...chooseNameColumns(spreadsheet),
    title: findColumn(spreadsheet, 'title', isDescriptiveText),
    department: findColumn(spreadsheet, 'department', isDescriptiveText),
    email: chooseEmailColumn(spreadsheet),
    phone: findColumn(spreadsheet, 'phone'),
    notes: findColumn(spreadsheet, 'notes'),
    id: findColumn(spreadsheet, 'id'),
    manager: null,
  };
  return { ...mapping, ...chooseManagerColumns(spreadsheet, mapping) };
}

/** Maps `field` to `columnIndex`. A new manager column also selects the id column that its values refer to. */
export function changeMapping(
  spreadsheet: Spreadsheet,
  mapping: ColumnMapping,
  field: MappingField,
  columnIndex: number | null,
): ColumnMapping {
  if (field !== 'manager' || columnIndex === null) return { ...mapping, [field]: columnIndex };
  return { ...mapping, manager: columnIndex, id: chooseIdColumn(spreadsheet, mapping, columnIndex) };
}
