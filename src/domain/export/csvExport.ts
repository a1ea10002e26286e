import Papa from 'papaparse';
import { formatPersonName } from '../records/personName';
import { listSubtree, type PositionTree } from '../records/positionTree';
import { getHolder, type PeopleById } from '../records/resolveDataset';
import type { Position } from '../records/schemas';
import { escapeFormula } from './formulaEscaping';

const CSV_COLUMNS = ['positionId', 'title', 'department', 'parentId', 'personName', 'email'];

/** Without a byte order mark, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

function listCells(position: Position, people: PeopleById): string[] {
  const holder = getHolder(people, position);
  const personName = holder ? formatPersonName(holder) : '';
  return [position.id, position.title, position.department, position.parentId ?? '', personName, holder?.email ?? ''];
}

/** Returns a header and one row for each position of `tree`. Each manager precedes their reports. */
export function serializeOrganizationCsv(tree: PositionTree, people: PeopleById): string {
  const rows = listSubtree(tree, null).map((position) => listCells(position, people).map(escapeFormula));
  return `${BYTE_ORDER_MARK}${Papa.unparse([CSV_COLUMNS, ...rows])}\r\n`;
}
