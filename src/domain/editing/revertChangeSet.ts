import type { Dataset } from '../records/dataset';
import { copyViewState, hasSameContent } from '../records/recordContent';
import type { DatasetRecord } from '../records/schemas';
import type { ChangeSet, RecordChange } from './changeSet';
import { ChangeSetBuilder, type CollectionWriter } from './ChangeSetBuilder';

function revertChanges<Item extends DatasetRecord>(
  writer: CollectionWriter<Item>,
  currentRecords: ReadonlyMap<string, Item>,
  changes: readonly RecordChange<Item>[],
): void {
  for (const { id, before, after } of changes) {
    const current = currentRecords.get(id);
    if (!current || !after) continue;
    if (!before) {
      writer.deleteAutomatically(id);
    } else if (!hasSameContent(before, after)) {
      writer.updateAutomatically(id, copyViewState(before, current));
    }
  }
}

/**
 * Returns the changes that undo `changeSet`: changed records get their earlier content and inserted records become
 * tombstones. `collapsed` keeps its current value. Reverting the result redoes the edit.
 */
export function revertChangeSet(dataset: Dataset, changeSet: ChangeSet, now: number): ChangeSet {
  const builder = new ChangeSetBuilder(dataset, now);
  revertChanges(builder.organizations, dataset.organizations, changeSet.organizations);
  revertChanges(builder.positions, dataset.positions, changeSet.positions);
  revertChanges(builder.people, dataset.people, changeSet.people);
  return builder.build();
}
