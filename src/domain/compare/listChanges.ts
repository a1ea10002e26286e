import { groupByKey } from '../../utils/collections';
import { listChildren, listSubtree, type PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';
import type { Counterparts } from './matchPositions';

export interface MatchedTrees {
  before: PositionTree;
  after: PositionTree;
  counterparts: Counterparts;
}

export interface PositionPair {
  before: Position;
  after: Position;
}

export type ComparisonSide = keyof PositionPair;

export type Change =
  /** `descendantCount` is the number of positions that moved along below this one. */
  | ({ kind: 'moved'; descendantCount: number } & PositionPair)
  | { kind: 'added'; before?: undefined; after: Position }
  /** `movedUpReports` are the direct reports that now report to the nearest ancestor that was not removed. */
  | { kind: 'removed'; before: Position; after?: undefined; movedUpReports: readonly PositionPair[] }
  | ({ kind: 'renamed' | 'departmentChanged' | 'reassigned' } & PositionPair);

export type ChangeKind = Change['kind'];
type Removal = Extract<Change, { kind: 'removed' }>;

const KIND_ORDER: readonly ChangeKind[] = ['moved', 'added', 'removed', 'renamed', 'departmentChanged', 'reassigned'];

/** Returns true if `position` and its counterpart report to the same position. */
function hasSameParent(position: Position, counterparts: Counterparts): boolean {
  const counterpart = counterparts.get(position.id);
  const expectedParentId = position.parentId === null ? null : counterparts.get(position.parentId)?.id;
  return counterpart !== undefined && counterpart.parentId === expectedParentId;
}

function listRemovals({ before: tree, counterparts }: MatchedTrees): Removal[] {
  const removals: Removal[] = [];
  /** For each position of `tree`, the id in the other tree of itself or else of its nearest matched ancestor. */
  const successorIds = new Map<string | null, string | null>();
  for (const position of listSubtree(tree, null)) {
    const successorId = counterparts.get(position.id)?.id ?? successorIds.get(position.parentId) ?? null;
    successorIds.set(position.id, successorId);
    if (counterparts.has(position.id)) continue;
    const movedUpReports = listChildren(tree, position.id).flatMap((before) => {
      const after = counterparts.get(before.id);
      return after?.parentId === successorId ? { before, after } : [];
    });
    removals.push({ kind: 'removed', before: position, movedUpReports });
  }
  return removals;
}

/** Counts, by position id, the descendants that are attached through unchanged reporting lines. */
function countAttachedDescendants({ after, counterparts }: MatchedTrees): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const position of listSubtree(after, null).reverse()) {
    if (!hasSameParent(position, counterparts)) continue;
    counts.set(position.parentId, (counts.get(position.parentId) ?? 0) + (counts.get(position.id) ?? 0) + 1);
  }
  return counts;
}

/** Lists the differences by kind, then in chart order. Formatting, notes and sibling order are not listed. */
export function listChanges(trees: MatchedTrees): Change[] {
  const removals = listRemovals(trees);
  const movedUpIds = new Set(removals.flatMap(({ movedUpReports }) => movedUpReports.map(({ after }) => after.id)));
  const descendantCounts = countAttachedDescendants(trees);
  const changes: Change[] = [...removals];
  for (const after of listSubtree(trees.after, null)) {
    const before = trees.counterparts.get(after.id);
    if (!before) {
      changes.push({ kind: 'added', after });
      continue;
    }
    if (!hasSameParent(after, trees.counterparts) && !movedUpIds.has(after.id)) {
      changes.push({ kind: 'moved', before, after, descendantCount: descendantCounts.get(after.id) ?? 0 });
    }
    if (before.title !== after.title) changes.push({ kind: 'renamed', before, after });
    if (before.department !== after.department) changes.push({ kind: 'departmentChanged', before, after });
    if (before.personId !== after.personId) changes.push({ kind: 'reassigned', before, after });
  }
  const changesByKind = groupByKey(changes, ({ kind }) => kind);
  return KIND_ORDER.flatMap((kind) => changesByKind.get(kind) ?? []);
}

/** Returns the latest version of the position that `change` is about. */
export function getChangedPosition(change: Change): Position {
  return change.kind === 'removed' ? change.before : change.after;
}
