import type { Spreadsheet, SpreadsheetRow } from './parseSpreadsheet';

/** `name` is the first name if `lastName` is mapped, and otherwise the full name. */
export const MAPPING_FIELDS = [
  'title',
  'name',
  'lastName',
  'manager',
  'department',
  'email',
  'id',
  'phone',
  'notes',
] as const;
export type MappingField = (typeof MAPPING_FIELDS)[number];

/** The column index of each field, or `null` if the field is not imported. */
export type ColumnMapping = Readonly<Record<MappingField, number | null>>;

interface ColumnDescription {
  columnIndex: number;
  label: string;
  /** The first few distinct values. */
  examples: string[];
}

const SAMPLE_SIZE = 200;
const EXAMPLE_COUNT = 3;

export function getCell(row: SpreadsheetRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}

/** Returns the first rows in which `columnIndex` is not empty. */
export function sampleFilledRows({ rows }: Spreadsheet, columnIndex: number): SpreadsheetRow[] {
  const sample: SpreadsheetRow[] = [];
  for (const row of rows) {
    if (row.cells[columnIndex]) sample.push(row);
    if (sample.length === SAMPLE_SIZE) break;
  }
  return sample;
}

function hasNameColumn(mapping: ColumnMapping): boolean {
  return mapping.name !== null || mapping.lastName !== null;
}

/** Returns false if every position would be untitled and open. */
export function hasTitleOrName(mapping: ColumnMapping): boolean {
  return mapping.title !== null || hasNameColumn(mapping);
}

/** Returns the text that tells the user which essential columns `mapping` lacks. */
export function getMappingWarning(mapping: ColumnMapping): string | null {
  if (!hasTitleOrName(mapping)) {
    return 'No column is chosen for Title or Person. The first row must hold column names, such as "Title" and "Name".';
  }
  const warnings = [
    !hasNameColumn(mapping) && 'No column is chosen for Person, so every position is open.',
    mapping.manager === null && 'No column is chosen for "Reports to", so everyone is on one level.',
  ];
  return warnings.filter(Boolean).join(' ') || null;
}

export function getColumnLabel({ header }: Spreadsheet, columnIndex: number): string {
  return getCell(header, columnIndex) || `Column ${columnIndex + 1}`;
}

export function describeColumns(spreadsheet: Spreadsheet): ColumnDescription[] {
  return spreadsheet.header.cells.map((_, columnIndex) => {
    const values = new Set(sampleFilledRows(spreadsheet, columnIndex).map((row) => getCell(row, columnIndex)));
    return {
      columnIndex,
      label: getColumnLabel(spreadsheet, columnIndex),
      examples: [...values].slice(0, EXAMPLE_COUNT),
    };
  });
}
