import { COLLECTION_NAMES, type Dataset } from '../records/dataset';
import { hasSameContent } from '../records/recordContent';
import type { DatasetRecord, Organization, Person, Position } from '../records/schemas';

export interface RecordChange<Item extends DatasetRecord> {
  readonly id: string;
  /** `null` if the change inserts the record. */
  readonly before: Item | null;
  /** `null` if the change purges the record from storage. A deletion writes a tombstone instead. */
  readonly after: Item | null;
}

/** The records that one operation touches. It drives both the database transaction and undo. */
export interface ChangeSet {
  readonly organizations: readonly RecordChange<Organization>[];
  readonly positions: readonly RecordChange<Position>[];
  readonly people: readonly RecordChange<Person>[];
}

export const EMPTY_CHANGE_SET: ChangeSet = { organizations: [], positions: [], people: [] };

function isEmptyChangeSet(changeSet: ChangeSet): boolean {
  return COLLECTION_NAMES.every((name) => changeSet[name].length === 0);
}

function applyChanges<Item extends DatasetRecord>(
  records: ReadonlyMap<string, Item>,
  changes: readonly RecordChange<Item>[],
): ReadonlyMap<string, Item> {
  if (changes.length === 0) return records;
  const nextRecords = new Map(records);
  for (const { id, after } of changes) {
    if (after) nextRecords.set(id, after);
    else nextRecords.delete(id);
  }
  return nextRecords;
}

/** Returns `dataset` with `changeSet` applied. Untouched records and collections keep their identity. */
export function applyChangeSet(dataset: Dataset, changeSet: ChangeSet): Dataset {
  if (isEmptyChangeSet(changeSet)) return dataset;
  return {
    organizations: applyChanges(dataset.organizations, changeSet.organizations),
    positions: applyChanges(dataset.positions, changeSet.positions),
    people: applyChanges(dataset.people, changeSet.people),
  };
}

function diffRecords<Item extends DatasetRecord>(
  beforeRecords: ReadonlyMap<string, Item>,
  afterRecords: ReadonlyMap<string, Item>,
): RecordChange<Item>[] {
  const changes: RecordChange<Item>[] = [];
  for (const [id, after] of afterRecords) {
    const before = beforeRecords.get(id) ?? null;
    if (before !== after) changes.push({ id, before, after });
  }
  for (const [id, before] of beforeRecords) {
    if (!afterRecords.has(id)) changes.push({ id, before, after: null });
  }
  return changes;
}

/** Returns the changes that turn `before` into `after`. Records are compared by identity. */
export function diffDatasets(before: Dataset, after: Dataset): ChangeSet {
  return {
    organizations: diffRecords(before.organizations, after.organizations),
    positions: diffRecords(before.positions, after.positions),
    people: diffRecords(before.people, after.people),
  };
}

/** Returns false if `changeSet` is empty or changes only `collapsed`, which is neither synced nor undone. */
export function hasContentChange(changeSet: ChangeSet): boolean {
  return COLLECTION_NAMES.some((name) =>
    changeSet[name].some(({ before, after }) => !before || !after || !hasSameContent(before, after)),
  );
}
