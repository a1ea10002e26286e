import { POSITION_DEFAULTS, SORT_INDEX_STEP } from '../../records/defaults';
import { createPositionTree, type PositionTree } from '../../records/positionTree';
import type { PeopleById } from '../../records/resolveDataset';
import { resolveParentIds } from '../../records/resolveParentIds';
import type { Position } from '../../records/schemas';
import { readOptionalLine } from './cellValues';
import type { ColumnMapping } from './columnMapping';
import { linkManagers } from './linkManagers';
import type { Spreadsheet } from './parseSpreadsheet';
import { PersonMatcher } from './PersonMatcher';
import { readRowFields, type RowPerson } from './readRowFields';
import type { RowIssue } from './rowIssues';

export interface ImportOptions {
  mapping: ColumnMapping;
  /** Whether equal names without emails are one person. */
  mergeEqualNames: boolean;
  /** Whether the manager reference `007` means the id `7`. */
  ignoreLeadingZeros: boolean;
}

/** What an import would create. Positions and new people have provisional ids and no timestamps. */
export interface ImportPlan {
  tree: PositionTree;
  newPeople: ReadonlyMap<string, RowPerson>;
  /** The number of rows that `mergeEqualNames` affects. */
  equalNameCount: number;
  /** The number of rows that `ignoreLeadingZeros` affects. */
  zeroPaddedCount: number;
  /** Issues with reporting lines come first, so that thousands of lesser ones cannot hide them. */
  issues: readonly RowIssue[];
}

/** Zero-padded, so that the smallest id in a cycle, which becomes its root, is that of its first row. */
function getProvisionalId(rowIndex: number): string {
  return String(rowIndex).padStart(10, '0');
}

/** Converts each row of `spreadsheet` to one position. */
export function planImport(
  { header, rows }: Spreadsheet,
  { mapping, mergeEqualNames, ignoreLeadingZeros }: ImportOptions,
  existingPeople: PeopleById,
): ImportPlan {
  const { managerIndexes, zeroPaddedCount, issues: structureIssues } = linkManagers(rows, mapping, ignoreLeadingZeros);
  const personMatcher = new PersonMatcher(existingPeople, mergeEqualNames);

  const entries = rows.map((row, index) => {
    const { position: fields, person, issues } = readRowFields(row, mapping);
    const managerIndex = managerIndexes.get(index);
    const position: Position = {
      ...POSITION_DEFAULTS,
      ...fields,
      id: getProvisionalId(index),
      orgId: '',
      updatedAt: '',
      deleted: false,
      parentId: managerIndex === undefined ? null : getProvisionalId(managerIndex),
      personId: person && personMatcher.resolvePersonId(person, readOptionalLine(row, mapping.email)),
      sortIndex: (index + 1) * SORT_INDEX_STEP,
    };
    return { row, position, issues };
  });

  const parentIds = resolveParentIds(entries.map(({ position }) => position));
  const positions: Position[] = [];
  for (const { row, position } of entries) {
    const { rowNumber, cells } = row;
    const isCycleRoot = parentIds.get(position.id) !== position.parentId;
    if (isCycleRoot) structureIssues.push({ rowNumber, code: 'cycle' });
    if (cells.slice(header.cells.length).some(Boolean)) structureIssues.push({ rowNumber, code: 'extraCells' });
    positions.push(isCycleRoot ? { ...position, parentId: null } : position);
  }
  structureIssues.sort((left, right) => left.rowNumber - right.rowNumber);

  return {
    tree: createPositionTree(positions),
    newPeople: personMatcher.newPeople,
    equalNameCount: personMatcher.equalNameCount,
    zeroPaddedCount,
    issues: [...structureIssues, ...entries.flatMap(({ issues }) => issues)],
  };
}
