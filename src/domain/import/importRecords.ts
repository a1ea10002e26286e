import type { ChangeSet, RecordChange } from '../editing/changeSet';
import { compareVersions } from '../merge/mergeDatasets';
import type { Dataset, RecordLists } from '../records/dataset';
import { PERSON_DEFAULTS, POSITION_DEFAULTS } from '../records/defaults';
import { copyViewState } from '../records/recordContent';
import { resolveParentIds } from '../records/resolveParentIds';
import type { DatasetRecord } from '../records/schemas';
import { getUserEditTimestamp } from '../records/timestamps';
import type { ImportedRecords } from './parseJsonImport';

/** Gives each key that `records` omit its value in `dataset`, or its default if the record is new. */
export function fillOmittedKeys(dataset: Dataset, records: ImportedRecords): RecordLists {
  return {
    organizations: records.organizations,
    positions: records.positions.map((position) => {
      const local = dataset.positions.get(position.id) ?? POSITION_DEFAULTS;
      return { notes: local.notes, ...position };
    }),
    people: records.people.map((person) => {
      const local = dataset.people.get(person.id) ?? PERSON_DEFAULTS;
      return { jobNote: local.jobNote, contactId: local.contactId, ...person };
    }),
  };
}

/** Removes the tombstones that a copy of the sync file holds. Their subordinates move to the nearest live ancestor. */
function omitDeletedRecords(records: RecordLists): RecordLists {
  const organizations = records.organizations.filter(({ deleted }) => !deleted);
  const organizationIds = new Set(organizations.map(({ id }) => id));
  const parentIds = resolveParentIds(records.positions);
  return {
    organizations,
    positions: records.positions
      .filter(({ deleted, orgId }) => !deleted && organizationIds.has(orgId))
      .map((position) => ({ ...position, parentId: parentIds.get(position.id) ?? null })),
    people: records.people.filter(({ deleted }) => !deleted),
  };
}

function listChanges<Item extends DatasetRecord>(
  localRecords: ReadonlyMap<string, Item>,
  importedRecords: readonly Item[],
  now: number,
): RecordChange<Item>[] {
  const changes: RecordChange<Item>[] = [];
  for (const record of importedRecords) {
    const { id } = record;
    const before = localRecords.get(id);
    if (!before) {
      changes.push({ id, before: null, after: record });
    } else if (before.deleted) {
      changes.push({ id, before, after: { ...record, updatedAt: getUserEditTimestamp(before.updatedAt, now) } });
    } else if (compareVersions(record, before) > 0) {
      changes.push({ id, before, after: copyViewState(record, before) });
    }
  }
  return changes;
}

/**
 * Returns the changes that import `records` into `dataset`. Nothing is deleted: an unknown id keeps the file's
 * timestamp, a local tombstone is revived as a user edit, and otherwise the newer version wins.
 */
export function importRecords(dataset: Dataset, records: ImportedRecords, now: number): ChangeSet {
  const { organizations, positions, people } = omitDeletedRecords(fillOmittedKeys(dataset, records));
  return {
    organizations: listChanges(dataset.organizations, organizations, now),
    positions: listChanges(dataset.positions, positions, now),
    people: listChanges(dataset.people, people, now),
  };
}
