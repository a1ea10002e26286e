import Papa from 'papaparse';
import { MAX_IMPORT_ROWS } from '../../../config/limits';
import { unescapeFormula } from '../../export/formulaEscaping';
import type { ImportResult } from '../importErrors';
import { countHeaderKinds } from './columnHeaders';

export interface SpreadsheetRow {
  /** Counts from 1 and includes empty rows, as a spreadsheet app does. */
  rowNumber: number;
  cells: readonly string[];
}

export interface Spreadsheet {
  header: SpreadsheetRow;
  /** The non-empty rows below the header. */
  rows: readonly SpreadsheetRow[];
}

interface ParsedRow extends SpreadsheetRow {
  hasInvalidQuotes: boolean;
}

interface HeaderCandidate {
  delimiter: string;
  /** Index among the non-empty rows. */
  rowIndex: number;
  kindCount: number;
  filledCellCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const CONTROL_OR_NON_ASCII = /[^ -~]/;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;
/** One recognized cell does not make a header, because "Employee" can also be a value. */
const MIN_HEADER_KIND_COUNT = 2;

/** Returns the first `maxRowCount` non-empty rows of `text`, whose lines must end in `\n` or `\r\n`. */
function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    // On Hermes, Papa's own newline detection takes seconds for a file of quoted cells.
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step, which delays the refusal of a long file.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (cells.some((cell) => cell.trim() !== ''))
        rows.push({ rowNumber, cells, hasInvalidQuotes: errors.length > 0 });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

function normalizeCell(cell: string): string {
  const text = cell.trim();
  const normalizedText = CONTROL_OR_NON_ASCII.test(text)
    ? text.normalize().replaceAll('\r', '').replace(NO_BREAK_SPACES, ' ')
    : text;
  return unescapeFormula(normalizedText).trim();
}

function normalizeRow({ rowNumber, cells }: SpreadsheetRow): SpreadsheetRow {
  return { rowNumber, cells: cells.map(normalizeCell) };
}

function listHeaderCandidates(text: string): HeaderCandidate[] {
  return DELIMITERS.flatMap((delimiter) => {
    const rows = parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT).map(normalizeRow);
    return rows.map(({ cells }, rowIndex) => ({
      delimiter,
      rowIndex,
      kindCount: countHeaderKinds(cells),
      filledCellCount: cells.filter(Boolean).length,
    }));
  });
}

/**
 * Finds the delimiter and the header row together. The header is the first row that has more than half as many
 * recognized column names as any other, or else the first row that has several cells.
 */
function findHeader(text: string): HeaderCandidate | undefined {
  const candidates = listHeaderCandidates(text).sort(
    (left, right) => left.rowIndex - right.rowIndex || right.filledCellCount - left.filledCellCount,
  );
  const maxKindCount = Math.max(...candidates.map(({ kindCount }) => kindCount));
  return (
    candidates.find(({ kindCount }) => kindCount >= MIN_HEADER_KIND_COUNT && kindCount > maxKindCount / 2) ??
    candidates.find(({ filledCellCount }) => filledCellCount > 1) ??
    candidates[0]
  );
}

/** Parses delimiter-separated `text`. Rows above the header, empty rows and repeats of the header are skipped. */
export function parseSpreadsheet(text: string): ImportResult<{ spreadsheet: Spreadsheet }> {
  const normalizedText = text.replace(/\r(?!\n)/g, '\n');
  const candidate = findHeader(normalizedText);
  if (!candidate) return { ok: false, error: { code: 'noDataRows' } };

  const maxRowCount = candidate.rowIndex + 1 + MAX_IMPORT_ROWS;
  const allRows = parseRows(normalizedText, candidate.delimiter, maxRowCount + 1);
  if (allRows.length > maxRowCount) return { ok: false, error: { code: 'tooManyRows' } };
  const invalidRow = allRows.find((row) => row.hasInvalidQuotes);
  if (invalidRow) return { ok: false, error: { code: 'invalidQuotes', rowNumber: invalidRow.rowNumber } };

  const [header, ...bodyRows] = allRows.slice(candidate.rowIndex).map(normalizeRow);
  const rows = bodyRows.filter(({ cells }) => header?.cells.some((cell, index) => cell !== cells[index]));
  if (!header || rows.length === 0) return { ok: false, error: { code: 'noDataRows' } };
  return { ok: true, spreadsheet: { header, rows } };
}
