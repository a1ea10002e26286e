import { compareStrings, groupByKey } from '../../utils/collections';
import type { Dataset } from '../records/dataset';
import type { PositionTree } from '../records/positionTree';
import type { Position } from '../records/schemas';

/** Maps the id of each matched position, in either tree, to the same position in the other tree. */
export type Counterparts = ReadonlyMap<string, Position>;

/** Returns the key on which a position matches, or `null` if it has none. */
type KeySelector = (position: Position) => string | null;

const getId: KeySelector = ({ id }) => id;
const getSourceId: KeySelector = ({ sourcePositionId }) => sourcePositionId;
const compareIds = (left: Position, right: Position): number => compareStrings(left.id, right.id);

/**
 * Returns a selector for the last id in a position's `sourcePositionId` chain, which all copies of one position share.
 * The chain is read from the stored records, so it continues through deleted positions and deleted drafts.
 */
function createOriginSelector({ positions }: Dataset): KeySelector {
  const originIds = new Map<string, string>();
  return (position) => {
    // An imported file can hold a cycle of links.
    const visitedIds = new Set<string>();
    let id = position.id;
    while (!originIds.has(id) && !visitedIds.has(id)) {
      visitedIds.add(id);
      id = positions.get(id)?.sourcePositionId ?? id;
    }
    const originId = originIds.get(id) ?? id;
    for (const visitedId of visitedIds) originIds.set(visitedId, originId);
    return originId;
  };
}

function getTitleKey({ title, department }: Position): string {
  return JSON.stringify([title, department]).toLowerCase();
}

/** Returns a selector for the title and department of a position, if no other position in `tree` has both. */
function createUniqueTitleSelector(tree: PositionTree): KeySelector {
  const positionsByKey = groupByKey(tree.positions.values(), getTitleKey);
  return (position) => {
    const key = getTitleKey(position);
    return positionsByKey.get(key)?.length === 1 ? key : null;
  };
}

/** Pairs the positions of two organizations one to one: by direct link, by common origin, and last by unique title. */
export function matchPositions(dataset: Dataset, before: PositionTree, after: PositionTree): Counterparts {
  const counterparts = new Map<string, Position>();

  function groupUnmatched(tree: PositionTree, getKey: KeySelector): Map<string | null, Position[]> {
    const unmatched = [...tree.positions.values()].filter(({ id }) => !counterparts.has(id));
    const groups = groupByKey(unmatched, getKey);
    groups.delete(null);
    return groups;
  }

  function matchByKey(getBeforeKey: KeySelector, getAfterKey: KeySelector): void {
    const beforeGroups = groupUnmatched(before, getBeforeKey);
    if (beforeGroups.size === 0) return;
    for (const [key, afterGroup] of groupUnmatched(after, getAfterKey)) {
      // A key repeats if two devices applied the same draft. Sorting gives every device the same pairs.
      const candidates = beforeGroups.get(key)?.sort(compareIds) ?? [];
      for (const [index, position] of afterGroup.sort(compareIds).entries()) {
        const counterpart = candidates[index];
        if (counterpart) counterparts.set(position.id, counterpart).set(counterpart.id, position);
      }
    }
  }

  const getOriginId = createOriginSelector(dataset);
  matchByKey(getSourceId, getId);
  matchByKey(getId, getSourceId);
  matchByKey(getOriginId, getOriginId);
  const hasUnmatchedInBoth = counterparts.size / 2 < Math.min(before.positions.size, after.positions.size);
  if (hasUnmatchedInBoth) matchByKey(createUniqueTitleSelector(before), createUniqueTitleSelector(after));
  return counterparts;
}
