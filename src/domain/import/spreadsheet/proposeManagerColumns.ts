import { readOptionalLine } from './cellValues';
import { listColumnsOfKind } from './columnHeaders';
import { getCell, sampleFilledRows, type ColumnMapping } from './columnMapping';
import { createIdLookup, createManagerLookup, createTextLookup, type RowLookup } from './managerLookup';
import type { Spreadsheet, SpreadsheetRow } from './parseSpreadsheet';

interface ColumnPair {
  manager: number;
  id: number | null;
  /** The number of sampled references that resolve to another row. An ambiguous reference counts as a fraction. */
  score: number;
  /** Whether `score` exceeds half of the sample. */
  isMostlyResolved: boolean;
}

/** Bounds the number of column pairs, which is quadratic. */
const MAX_CANDIDATE_COUNT = 30;

function scoreReference(row: SpreadsheetRow, managerColumn: number, findManagers: RowLookup): number {
  const matches = findManagers(readOptionalLine(row, managerColumn));
  return matches && matches[0] !== row ? 1 / matches.length : 0;
}

/** Returns true if both headers or neither refer to positions: "Reports To Position" goes with "Position ID". */
function hasMatchingHeaders({ header }: Spreadsheet, { manager, id }: ColumnPair): boolean {
  return /position|post/i.test(getCell(header, manager)) === /position|post/i.test(getCell(header, id));
}

/** Returns the pair with the highest score. A tie goes to matching headers, then to the earlier candidates. */
function findBestPair(
  spreadsheet: Spreadsheet,
  findByText: RowLookup,
  managerColumns: readonly number[],
  idColumns: readonly (number | null)[],
): ColumnPair | undefined {
  const lookups = idColumns
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((id) => ({ id, findManagers: createManagerLookup(createIdLookup(spreadsheet.rows, id), findByText) }));
  const pairs = managerColumns.slice(0, MAX_CANDIDATE_COUNT).flatMap((manager) => {
    const sample = sampleFilledRows(spreadsheet, manager);
    return lookups.map(({ id, findManagers }) => {
      const score = sample.reduce((sum, row) => sum + scoreReference(row, manager, findManagers), 0);
      return { manager, id, score, isMostlyResolved: score > sample.length / 2 };
    });
  });
  const getHeaderScore = (pair: ColumnPair): number => Number(hasMatchingHeaders(spreadsheet, pair));
  return pairs.sort((left, right) => right.score - left.score || getHeaderScore(right) - getHeaderScore(left))[0];
}

/**
 * Tries the columns with an id header first, because a column of row numbers can resolve references by coincidence.
 * An unrecognized column becomes the id only if they fail.
 */
function choosePair(
  spreadsheet: Spreadsheet,
  mapping: ColumnMapping,
  managerColumns: readonly number[],
): ColumnPair | undefined {
  const headers = spreadsheet.header.cells;
  const findByText = createTextLookup(spreadsheet.rows, mapping);
  const idColumns = listColumnsOfKind(headers, 'id');
  const pair = findBestPair(spreadsheet, findByText, managerColumns, idColumns.length > 0 ? idColumns : [null]);
  if (pair?.isMostlyResolved) return pair;
  const fallbackPair = findBestPair(spreadsheet, findByText, managerColumns, listColumnsOfKind(headers, null));
  return fallbackPair?.isMostlyResolved ? fallbackPair : pair;
}

/** Lists the unrecognized columns that are filled like a manager column: in most rows, but not in a root's. */
function listUnrecognizedManagerColumns({ header, rows }: Spreadsheet): number[] {
  return listColumnsOfKind(header.cells, null)
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter((columnIndex) => {
      const filledCount = rows.filter((row) => getCell(row, columnIndex) !== '').length;
      return filledCount >= rows.length / 2 && filledCount < rows.length;
    });
}

/** Chooses the manager column and the id column whose values resolve best. */
export function chooseManagerColumns(
  spreadsheet: Spreadsheet,
  mapping: ColumnMapping,
): Pick<ColumnMapping, 'manager' | 'id'> {
  const recognizedColumns = listColumnsOfKind(spreadsheet.header.cells, 'manager');
  const hasManagerHeader = recognizedColumns.length > 0;
  const candidates = hasManagerHeader ? recognizedColumns : listUnrecognizedManagerColumns(spreadsheet);
  const pair = choosePair(spreadsheet, mapping, candidates);
  const { manager, id } = pair && (hasManagerHeader || pair.isMostlyResolved) ? pair : mapping;
  return { manager, id };
}

/** Returns true if most references in the manager column of `mapping` resolve to a row. */
export function isManagerColumnResolved(spreadsheet: Spreadsheet, mapping: ColumnMapping): boolean {
  return mapping.manager !== null && choosePair(spreadsheet, mapping, [mapping.manager])?.isMostlyResolved === true;
}

export function chooseIdColumn(spreadsheet: Spreadsheet, mapping: ColumnMapping, managerColumn: number): number | null {
  return choosePair(spreadsheet, mapping, [managerColumn])?.id ?? mapping.id;
}
