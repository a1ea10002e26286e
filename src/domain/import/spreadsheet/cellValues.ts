import { foldText } from '../../../utils/search';
import { formatPersonName, splitFullName, type PersonName } from '../../records/personName';
import { getCell, type ColumnMapping } from './columnMapping';
import type { SpreadsheetRow } from './parseSpreadsheet';

/** What databases and people write in place of an empty cell. */
const NULL_MARKER = /^(#?n\/a|null|none|[-–—]+)$/i;
const VACANCY_MARKER =
  /^[-([<*\s]*(vacant|vacancy|open|unfilled|t\.?b\.?[acdh]|to be (hired|determined|confirmed|appointed)|\?)( (position|post|role))?[-)\]>*.\s]*$/i;
/** Text after a comma that is not a first name, as in `Ann Lee, PhD`. */
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|esq|ph\.?d|m\.?d|mba|cpa|cfa|pmp|rn|[cmo]be|inc|ltd|llc)\.?$/i;
/** Matches where the remark of `Vacant 2`, `TBD (new)` or `Open - starts in May` begins. */
const VACANCY_REMARK_START = /[\d#(:[]| [-–—] /;

/** Returns the cell as one line of text. */
export function readLine(row: SpreadsheetRow, columnIndex: number | null): string {
  const cell = getCell(row, columnIndex);
  return cell.includes('\n') ? cell.replace(/\s+/g, ' ') : cell;
}

/** Like `readLine`, but returns an empty string for a marker such as `N/A`. */
export function readOptionalLine(row: SpreadsheetRow, columnIndex: number | null): string {
  const line = readLine(row, columnIndex);
  return NULL_MARKER.test(line) ? '' : line;
}

/** Splits `Ann Lee (On Leave) [C]` into `Ann Lee` and the bracketed rest, which keeps its leading space. */
export function splitRemark(text: string): [text: string, remark: string] {
  const remarkIndex = /[)\]]$/.test(text) ? text.search(/ [([]/) : -1;
  return remarkIndex === -1 ? [text, ''] : [text.slice(0, remarkIndex), text.slice(remarkIndex)];
}

/** Parses `First Last` or `Last, First`. A suffix such as `, Jr.` and a remark in brackets follow the last name. */
export function parseFullName(fullName: string): PersonName {
  const [text, remark] = splitRemark(fullName);
  const [firstPart = '', ...otherParts] = text.split(',').map((part) => part.trim());
  const suffixes = otherParts.filter((part) => NAME_SUFFIX.test(part));
  const [givenName, ...extraParts] = otherParts.filter((part) => !NAME_SUFFIX.test(part));
  if (firstPart === '' || givenName === '' || extraParts.length > 0) return splitFullName(fullName);
  const name = givenName ? { firstName: givenName, lastName: firstPart } : splitFullName(firstPart);
  if (name.lastName === '') return splitFullName(fullName);
  return { firstName: name.firstName, lastName: [name.lastName, ...suffixes].join(', ') + remark };
}

function isVacancyMarker(text: string): boolean {
  return text === '' || NULL_MARKER.test(text) || VACANCY_MARKER.test(text);
}

function isVacancy(text: string): boolean {
  const [textBeforeRemark = ''] = text.split(VACANCY_REMARK_START, 1);
  return isVacancyMarker(text) || VACANCY_MARKER.test(textBeforeRemark);
}

/** Returns the name cells of `row` as written, except for the row's own id in `Ann Lee (1042)`. */
function readNameCells(row: SpreadsheetRow, mapping: ColumnMapping): PersonName {
  const firstName = readLine(row, mapping.name)
    .replace(` (${readLine(row, mapping.id)})`, '')
    .trim();
  return { firstName, lastName: readLine(row, mapping.lastName) };
}

/** Returns the name of the person in `row`, or `null` if the position is open. */
export function readPersonName(row: SpreadsheetRow, mapping: ColumnMapping): PersonName | null {
  const cells = readNameCells(row, mapping);
  if (mapping.lastName === null) return isVacancy(cells.firstName) ? null : parseFullName(cells.firstName);
  const isOpen = isVacancy(formatPersonName(cells)) || (isVacancy(cells.firstName) && isVacancy(cells.lastName));
  return isOpen ? null : cells;
}

/** Returns the name by which other rows can refer to `row`. `Vacant 2` identifies a row, and a bare `TBD` does not. */
export function readReferenceName(row: SpreadsheetRow, mapping: ColumnMapping): string {
  const name = formatPersonName(readPersonName(row, mapping) ?? readNameCells(row, mapping));
  return isVacancyMarker(name) ? '' : name;
}

/** Returns a key under which texts that differ only in case, accents or spacing are equal. */
export function createTextKey(text: string): string {
  return foldText(text).replace(/\s+/g, ' ');
}

export function createNameKey(name: PersonName): string {
  return createTextKey(formatPersonName(name));
}
