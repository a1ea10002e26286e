import type { ChangeSet } from '../editing/changeSet';
import { ChangeSetBuilder, type CollectionWriter } from '../editing/ChangeSetBuilder';
import { fillOmittedKeys } from '../import/importRecords';
import { createDataset, listRecords, type Dataset, type RecordLists } from '../records/dataset';
import { hasSameContent } from '../records/recordContent';
import { getVisibleRecords } from '../records/resolveDataset';
import type { DatasetRecord } from '../records/schemas';
import type { BackupRecords } from './backup';

/** What a restore does to the records that users see. */
export interface RestorePreview {
  /** Everything that the backup holds. */
  restored: RecordLists;
  added: RecordLists;
  changed: RecordLists;
  removed: RecordLists;
}

function resolveBackup(dataset: Dataset, backup: BackupRecords): Dataset {
  return getVisibleRecords(createDataset(fillOmittedKeys(dataset, backup)));
}

/** Keeps the records for which `predicate` is true. `other` is the record of `otherDataset` with the same id. */
function filterRecords(
  dataset: Dataset,
  otherDataset: Dataset,
  predicate: (other: DatasetRecord | undefined, record: DatasetRecord) => boolean,
): RecordLists {
  const { organizations, positions, people } = listRecords(dataset);
  return {
    organizations: organizations.filter((record) => predicate(otherDataset.organizations.get(record.id), record)),
    positions: positions.filter((record) => predicate(otherDataset.positions.get(record.id), record)),
    people: people.filter((record) => predicate(otherDataset.people.get(record.id), record)),
  };
}

export function previewRestore(dataset: Dataset, backup: BackupRecords): RestorePreview {
  const current = getVisibleRecords(dataset);
  const restored = resolveBackup(dataset, backup);
  return {
    restored: listRecords(restored),
    added: filterRecords(restored, current, (other) => !other),
    changed: filterRecords(restored, current, (other, record) => !!other && !hasSameContent(other, record)),
    removed: filterRecords(current, restored, (other) => !other),
  };
}

function restoreCollection<Item extends DatasetRecord>(
  writer: CollectionWriter<Item>,
  localRecords: ReadonlyMap<string, Item>,
  restoredRecords: ReadonlyMap<string, Item>,
  isDeletable: (record: Item) => boolean = () => true,
): void {
  for (const record of restoredRecords.values()) {
    if (localRecords.has(record.id)) writer.replace(record);
    else writer.insert(record);
  }
  for (const local of localRecords.values()) {
    if (!local.deleted && !restoredRecords.has(local.id) && isDeletable(local)) writer.delete(local.id);
  }
}

/** A backup shows a deleted person's positions as open. Storing that would count as an edit of a draft's source. */
function keepDeletedHolders(builder: ChangeSetBuilder, dataset: Dataset, restored: Dataset): void {
  for (const { id, personId } of dataset.positions.values()) {
    const staysDeleted = personId !== null && dataset.people.get(personId)?.deleted && !restored.people.has(personId);
    if (staysDeleted && restored.positions.get(id)?.personId === null) builder.positions.update(id, { personId });
  }
}

/**
 * Returns the changes that make the view of `dataset` equal `backup`. They are user edits with new timestamps;
 * with the backup's own timestamps, the next merge would revert them.
 */
export function restoreBackup(dataset: Dataset, backup: BackupRecords, now: number): ChangeSet {
  const restored = resolveBackup(dataset, backup);
  const { organizations, positions, people } = restored;
  const builder = new ChangeSetBuilder(dataset, now);
  restoreCollection(builder.organizations, dataset.organizations, organizations);
  // As in any deletion of an organization, its positions get no tombstones.
  restoreCollection(builder.positions, dataset.positions, positions, ({ orgId }) => organizations.has(orgId));
  restoreCollection(builder.people, dataset.people, people);
  keepDeletedHolders(builder, dataset, restored);
  return builder.build();
}
