import { foldText } from '../../../utils/search';
import { formatPersonName, splitFullName, type PersonName } from '../../records/personName';
import { getCell, type ColumnMapping } from './columnMapping';
import type { SpreadsheetRow } from './parseSpreadsheet';

/** What databases and people write in place of an empty cell. */
const NULL_MARKER = /^(#?n\/a|null|none|[-–—]+)$/i;
const VACANCY_MARKER =
  /^[-([<*\s]*(vacant|vacancy|open|unfilled|t\.?b\.?[acdh]|to be (hired|determined))( (position|post|role))?[-)\]>*.\s]*$/i;
/** Text after a comma that is not a first name, as in `Ann Lee, PhD`. */
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|esq|ph\.?d|m\.?d|mba|cpa|cfa|pmp|rn|[cmo]be|inc|ltd|llc)\.?$/i;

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

/** Parses `First Last`, `First Last, Suffix` or `Last, First`. */
export function parseFullName(fullName: string): PersonName {
  const [beforeComma, afterComma, ...otherParts] = fullName.split(',').map((part) => part.trim());
  if (!beforeComma || !afterComma || otherParts.length > 0) return splitFullName(fullName);
  if (!NAME_SUFFIX.test(afterComma)) return { firstName: afterComma, lastName: beforeComma };
  const { firstName, lastName } = splitFullName(`${beforeComma},`);
  return { firstName, lastName: `${lastName} ${afterComma}`.trim() };
}

function isVacancy(text: string): boolean {
  return text === '' || NULL_MARKER.test(text) || VACANCY_MARKER.test(text);
}

/** Returns the name of the person in `row`, or `null` if the position is open. */
export function readPersonName(row: SpreadsheetRow, mapping: ColumnMapping): PersonName | null {
  const name = { firstName: readLine(row, mapping.name), lastName: readLine(row, mapping.lastName) };
  if (mapping.lastName === null) return isVacancy(name.firstName) ? null : parseFullName(name.firstName);
  const isOpen = isVacancy(formatPersonName(name)) || (isVacancy(name.firstName) && isVacancy(name.lastName));
  return isOpen ? null : name;
}

/** Returns a key under which texts that differ only in case, accents or spacing are equal. */
export function createTextKey(text: string): string {
  return foldText(text).replace(/\s+/g, ' ');
}

export function createNameKey(name: PersonName | null): string {
  return name ? createTextKey(formatPersonName(name)) : '';
}
