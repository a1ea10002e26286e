import { groupByKey } from '../../utils/collections';
import { listSubtree, type PositionTree } from '../records/positionTree';
import { CHANGE_KIND_DISPLAY } from './changeKinds';
import type { Change, ChangeKind, ComparisonSide } from './listChanges';

/** A chart of at most this size opens fully expanded. */
const MAX_EXPANDED_POSITION_COUNT = 30;

export interface ChangeMark extends Pick<(typeof CHANGE_KIND_DISPLAY)[ChangeKind], 'icon' | 'tone'> {
  /** Names the first change of the card and counts the others: `Moved +1`. */
  label: string;
  /** The index of that first change in the change list. */
  changeIndex: number;
}

function listMarks(change: Change, changeIndex: number, side: ComparisonSide): (ChangeMark & { id: string })[] {
  const { markLabel, icon, tone } = CHANGE_KIND_DISPLAY[change.kind];
  const position = change[side];
  const ownMarks = position ? [{ id: position.id, label: markLabel, icon, tone, changeIndex }] : [];
  if (change.kind !== 'removed') return ownMarks;
  const { moved } = CHANGE_KIND_DISPLAY;
  const reportMark = { label: 'Moved up', icon: moved.icon, tone: moved.tone, changeIndex };
  return [...ownMarks, ...change.movedUpReports.map((report) => ({ ...reportMark, id: report[side].id }))];
}

/** Returns one mark for each changed card in the chart of `side`, by position id. */
export function buildChangeMarks(changes: readonly Change[], side: ComparisonSide): Map<string, ChangeMark> {
  const allMarks = changes.flatMap((change, changeIndex) => listMarks(change, changeIndex, side));
  const marks = new Map<string, ChangeMark>();
  for (const [positionId, [firstMark, ...otherMarks]] of groupByKey(allMarks, ({ id }) => id)) {
    if (!firstMark) continue;
    const { label, icon, tone, changeIndex } = firstMark;
    const suffix = otherMarks.length > 0 ? ` +${otherMarks.length}` : '';
    marks.set(positionId, { label: label + suffix, icon, tone, changeIndex });
  }
  return marks;
}

/**
 * Returns the positions that start collapsed in a marked chart: in a large `tree`, those below the top level that have
 * no marked descendant. The stored `collapsed` flags are ignored, because they could hide a change.
 */
export function findUnchangedBranchIds(tree: PositionTree, marks: ReadonlyMap<string, ChangeMark>): Set<string> {
  const branchIds = new Set<string>();
  if (tree.positions.size <= MAX_EXPANDED_POSITION_COUNT) return branchIds;
  const markedAncestorIds = new Set<string | null>();
  for (const { id, parentId } of listSubtree(tree, null).reverse()) {
    const hasMarkedDescendant = markedAncestorIds.has(id);
    if (hasMarkedDescendant || marks.has(id)) markedAncestorIds.add(parentId);
    if (!hasMarkedDescendant && parentId !== null) branchIds.add(id);
  }
  return branchIds;
}
