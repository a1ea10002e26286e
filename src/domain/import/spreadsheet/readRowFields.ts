import { MAX_LENGTH } from '../../../config/limits';
import { truncateText } from '../../../utils/text';
import { formatPersonName } from '../../records/personName';
import { isValidEmail, type Person, type Position } from '../../records/schemas';
import { readLine, readOptionalLine, readPersonName } from './cellValues';
import { getCell, type ColumnMapping } from './columnMapping';
import type { SpreadsheetRow } from './parseSpreadsheet';
import { PLACEHOLDER_TITLE, type LimitedField, type RowIssue } from './rowIssues';

export type RowPerson = Pick<Person, 'firstName' | 'lastName' | 'email' | 'phone'>;

interface RowFields {
  position: Pick<Position, 'title' | 'department' | 'notes'>;
  /** `null` for an open position. */
  person: RowPerson | null;
  issues: RowIssue[];
}

/** Converts `row` to values that satisfy the record schemas. Each value that had to change yields an issue. */
export function readRowFields(row: SpreadsheetRow, mapping: ColumnMapping): RowFields {
  const { rowNumber } = row;
  const issues: RowIssue[] = [];
  const fullTexts = new Map<LimitedField, string>();

  function limitText(field: LimitedField, text: string, maxLength: number, fullText: string = text): string {
    if (text.length > maxLength) fullTexts.set(field, fullText);
    return truncateText(text, maxLength);
  }

  function readEmail(): string | null {
    const value = readOptionalLine(row, mapping.email);
    if (isValidEmail(value)) return value;
    if (value !== '') issues.push({ rowNumber, code: 'invalidEmail', value });
    return null;
  }

  const title = limitText('title', readLine(row, mapping.title), MAX_LENGTH.title);
  if (title === '') issues.push({ rowNumber, code: 'missingTitle' });
  const department = limitText('department', readLine(row, mapping.department), MAX_LENGTH.department);
  const name = readPersonName(row, mapping);
  const person = name && {
    firstName: limitText('name', name.firstName, MAX_LENGTH.personName, formatPersonName(name)),
    lastName: limitText('name', name.lastName, MAX_LENGTH.personName, formatPersonName(name)),
    email: readEmail(),
    phone: limitText('phone', readOptionalLine(row, mapping.phone), MAX_LENGTH.phone) || null,
  };

  const noteLines: string[] = [];
  for (const [field, fullText] of fullTexts) {
    issues.push({ rowNumber, code: 'textTooLong', field });
    noteLines.push(`Full ${field}: ${fullText}`);
  }
  const notes = [...noteLines, getCell(row, mapping.notes)].join('\n').trim();
  if (notes.length > MAX_LENGTH.notes) issues.push({ rowNumber, code: 'notesTooLong' });

  const position = { title: title || PLACEHOLDER_TITLE, department, notes: truncateText(notes, MAX_LENGTH.notes) };
  return { position, person, issues };
}
