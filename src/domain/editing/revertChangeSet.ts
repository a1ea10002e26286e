import { indexById } from '../../utils/collections';
import type { Dataset } from '../records/dataset';
import { hasSameContent } from '../records/recordContent';
import type { DatasetRecord } from '../records/schemas';
import type { ChangeSet, RecordChange } from './changeSet';
import { ChangeSetBuilder, type CollectionWriter } from './ChangeSetBuilder';

function revertChanges<Item extends DatasetRecord>(
  writer: CollectionWriter<Item>,
  changes: readonly RecordChange<Item>[],
): void {
  for (const { id, before, after } of changes) {
    if (!before) {
      writer.deleteAutomatically(id);
    } else if (after && !hasSameContent(before, after)) {
      writer.replaceAutomatically(before);
    }
  }
}

/**
 * Omits a person who was created for a position and now holds another one too. Copying or applying a draft assigns
 * people in a second organization, which an undo in the first must not change.
 */
function listRevertiblePersonChanges(dataset: Dataset, { positions, people }: ChangeSet): ChangeSet['people'] {
  if (people.length === 0 || positions.length === 0) return people;
  const changesById = indexById(positions);
  const otherPositions = [...dataset.positions.values()].filter(({ id }) => !changesById.has(id));
  const otherHolderIds = new Set(otherPositions.map(({ personId }) => personId));
  return people.filter(({ id, after }) => after?.deleted || !otherHolderIds.has(id));
}

/**
 * Returns the changes that undo `changeSet`: changed records get their earlier content and inserted records become
 * tombstones. `collapsed` keeps its current value. Reverting the result redoes the edit.
 */
export function revertChangeSet(dataset: Dataset, changeSet: ChangeSet, now: number): ChangeSet {
  const builder = new ChangeSetBuilder(dataset, now);
  revertChanges(builder.organizations, changeSet.organizations);
  revertChanges(builder.positions, changeSet.positions);
  revertChanges(builder.people, listRevertiblePersonChanges(dataset, changeSet));
  return builder.build();
}
