import { indexById } from '../../utils/collections';
import type { ChangeSet } from '../editing/changeSet';
import { ChangeSetBuilder, type CollectionWriter } from '../editing/ChangeSetBuilder';
import { fillOmittedKeys } from '../import/importRecords';
import { createDataset, type Dataset, type RecordLists } from '../records/dataset';
import { copyViewState, hasSameContent } from '../records/recordContent';
import type { DatasetRecord } from '../records/schemas';
import { listResolvedRecords, type BackupRecords } from './backup';

/** What a restore does to the records that users see. */
export interface RestorePreview {
  /** Everything that the backup holds. */
  restored: RecordLists;
  added: RecordLists;
  changed: RecordLists;
  removed: RecordLists;
}

function resolveBackup(dataset: Dataset, backup: BackupRecords): RecordLists {
  return listResolvedRecords(createDataset(fillOmittedKeys(dataset, backup)));
}

/** Keeps the records for which `predicate` is true. `other` is the record of `otherRecords` with the same id. */
function filterRecords(
  records: RecordLists,
  otherRecords: RecordLists,
  predicate: (other: DatasetRecord | undefined, record: DatasetRecord) => boolean,
): RecordLists {
  const { organizations, positions, people } = createDataset(otherRecords);
  return {
    organizations: records.organizations.filter((record) => predicate(organizations.get(record.id), record)),
    positions: records.positions.filter((record) => predicate(positions.get(record.id), record)),
    people: records.people.filter((record) => predicate(people.get(record.id), record)),
  };
}

export function previewRestore(dataset: Dataset, backup: BackupRecords): RestorePreview {
  const current = listResolvedRecords(dataset);
  const restored = resolveBackup(dataset, backup);
  return {
    restored,
    added: filterRecords(restored, current, (other) => !other),
    changed: filterRecords(restored, current, (other, record) => !!other && !hasSameContent(other, record)),
    removed: filterRecords(current, restored, (other) => !other),
  };
}

function restoreCollection<Item extends DatasetRecord>(
  writer: CollectionWriter<Item>,
  localRecords: ReadonlyMap<string, Item>,
  restoredRecords: readonly Item[],
  isDeletable: (record: Item) => boolean = () => true,
): void {
  for (const record of restoredRecords) {
    const local = localRecords.get(record.id);
    if (local) writer.update(record.id, copyViewState(record, local));
    else writer.insert(record);
  }
  const restoredById = indexById(restoredRecords);
  for (const local of localRecords.values()) {
    if (!local.deleted && !restoredById.has(local.id) && isDeletable(local)) writer.delete(local.id);
  }
}

/**
 * Returns the changes that make the view of `dataset` equal `backup`. They are user edits with new timestamps;
 * with the backup's own timestamps, the next merge would revert them.
 */
export function restoreBackup(dataset: Dataset, backup: BackupRecords, now: number): ChangeSet {
  const { organizations, positions, people } = resolveBackup(dataset, backup);
  const organizationsById = indexById(organizations);
  const builder = new ChangeSetBuilder(dataset, now);
  restoreCollection(builder.organizations, dataset.organizations, organizations);
  // As in any deletion of an organization, its positions get no tombstones.
  restoreCollection(builder.positions, dataset.positions, positions, ({ orgId }) => organizationsById.has(orgId));
  restoreCollection(builder.people, dataset.people, people);
  return builder.build();
}
