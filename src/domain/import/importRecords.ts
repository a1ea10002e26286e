import { indexById } from '../../utils/collections';
import type { ChangeSet, RecordChange } from '../editing/changeSet';
import { ChangeSetBuilder } from '../editing/ChangeSetBuilder';
import { compareVersions } from '../merge/mergeDatasets';
import type { Dataset, RecordLists } from '../records/dataset';
import { PERSON_DEFAULTS } from '../records/defaults';
import { copyViewState } from '../records/recordContent';
import { getVisibleRecords } from '../records/resolveDataset';
import { resolveParentIds } from '../records/resolveParentIds';
import type { DatasetRecord, Position } from '../records/schemas';
import { getImportTimestamp, getUserEditTimestamp } from '../records/timestamps';
import type { ImportedRecords } from './parseJsonImport';

/** A new position of a draft gets the notes of its source position, which applying the draft would otherwise erase. */
function getLocalNotes({ positions }: Dataset, { id, sourcePositionId }: Omit<Position, 'notes'>): string {
  const local = positions.get(id);
  if (local && !local.deleted) return local.notes;
  return sourcePositionId === null ? '' : (positions.get(sourcePositionId)?.notes ?? '');
}

/** Gives each key that `records` omit its value in `dataset`, or its default if there is none. */
export function fillOmittedKeys(dataset: Dataset, records: ImportedRecords): RecordLists {
  return {
    organizations: records.organizations,
    positions: records.positions.map((position) => ({
      ...position,
      notes: position.notes ?? getLocalNotes(dataset, position),
    })),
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

function listImportChanges<Item extends DatasetRecord>(
  storedRecords: ReadonlyMap<string, Item>,
  visibleRecords: ReadonlyMap<string, Item>,
  importedRecords: readonly Item[],
  now: number,
): RecordChange<Item>[] {
  const changes: RecordChange<Item>[] = [];
  for (const record of importedRecords) {
    const { id } = record;
    const before = storedRecords.get(id);
    // An export holds resolved records, so it is compared with the resolved local version.
    const visible = visibleRecords.get(id);
    if (!before) {
      changes.push({ id, before: null, after: record });
    } else if (!visible) {
      changes.push({ id, before, after: { ...record, updatedAt: getUserEditTimestamp(before.updatedAt, now) } });
    } else if (compareVersions(record, visible) > 0) {
      const updatedAt = getImportTimestamp(before.updatedAt, record.updatedAt);
      changes.push({ id, before, after: copyViewState({ ...record, updatedAt }, before) });
    }
  }
  return changes;
}

/** A deleted organization keeps its positions. Those that `imported` lacks must not reappear when it is revived. */
function listStalePositionDeletions(dataset: Dataset, imported: RecordLists, now: number): RecordChange<Position>[] {
  const revivedOrganizations = indexById(
    imported.organizations.filter(({ id }) => dataset.organizations.get(id)?.deleted),
  );
  const importedPositions = indexById(imported.positions);
  const writer = new ChangeSetBuilder(dataset, now).positions;
  for (const { id, orgId } of dataset.positions.values()) {
    if (revivedOrganizations.has(orgId) && !importedPositions.has(id)) writer.deleteAutomatically(id);
  }
  return writer.listChanges();
}

/**
 * Returns the changes that import `records` into `dataset`. No visible record is deleted: an unknown id keeps the
 * file's timestamp, a deleted record is revived as a user edit, and otherwise the newer version wins.
 */
export function importRecords(dataset: Dataset, records: ImportedRecords, now: number): ChangeSet {
  const imported = omitDeletedRecords(fillOmittedKeys(dataset, records));
  const visible = getVisibleRecords(dataset);
  return {
    organizations: listImportChanges(dataset.organizations, visible.organizations, imported.organizations, now),
    positions: [
      ...listImportChanges(dataset.positions, visible.positions, imported.positions, now),
      ...listStalePositionDeletions(dataset, imported, now),
    ],
    people: listImportChanges(dataset.people, visible.people, imported.people, now),
  };
}
