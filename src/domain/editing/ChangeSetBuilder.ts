import type { Dataset } from '../records/dataset';
import { copyViewState, hasSameContent } from '../records/recordContent';
import type { DatasetRecord, Organization, Person, Position } from '../records/schemas';
import { formatTimestamp, getAutomaticWriteTimestamp, getUserEditTimestamp } from '../records/timestamps';
import { TOMBSTONE_FIELDS } from '../records/tombstones';
import type { ChangeSet, RecordChange } from './changeSet';

interface PendingWrite<Item> {
  record: Item;
  isUserEdit: boolean;
}

/** Collects the writes to one collection. Several writes to one record become one change. */
export class CollectionWriter<Item extends DatasetRecord> {
  private readonly pendingWrites = new Map<string, PendingWrite<Item>>();
  private readonly creationTimestamp: string;

  constructor(
    private readonly storedRecords: ReadonlyMap<string, Item>,
    private readonly tombstoneFields: Partial<Item>,
    private readonly now: number,
  ) {
    this.creationTimestamp = formatTimestamp(now);
  }

  insert(fields: Omit<Item, 'updatedAt' | 'deleted'>): void {
    const record = { ...fields, updatedAt: this.creationTimestamp, deleted: false } as Item;
    this.pendingWrites.set(record.id, { record, isUserEdit: true });
  }

  /** Records a change that the user asked for. `fields` must not hold `undefined` values. */
  update(id: string, fields: Partial<Item>): void {
    this.writeRecord({ ...this.getRecord(id), ...fields }, { isUserEdit: true });
  }

  /** Records a side effect, such as renumbering, which must lose to another device's edit of the same version. */
  updateAutomatically(id: string, fields: Partial<Item>): void {
    this.writeRecord({ ...this.getRecord(id), ...fields }, { isUserEdit: false });
  }

  /** Like `update`, but also removes an optional key that `record` lacks. `collapsed` keeps its value. */
  replace(record: Item): void {
    this.writeRecord(copyViewState(record, this.getRecord(record.id)), { isUserEdit: true });
  }

  replaceAutomatically(record: Item): void {
    this.writeRecord(copyViewState(record, this.getRecord(record.id)), { isUserEdit: false });
  }

  delete(id: string): void {
    this.update(id, this.tombstoneFields);
  }

  deleteAutomatically(id: string): void {
    this.updateAutomatically(id, this.tombstoneFields);
  }

  listChanges(): RecordChange<Item>[] {
    const changes: RecordChange<Item>[] = [];
    for (const { record, isUserEdit } of this.pendingWrites.values()) {
      const before = this.storedRecords.get(record.id);
      if (!before) {
        changes.push({ id: record.id, before: null, after: record });
      } else if (!hasSameContent(before, record)) {
        const updatedAt = isUserEdit
          ? getUserEditTimestamp(before.updatedAt, this.now)
          : getAutomaticWriteTimestamp(before.updatedAt);
        changes.push({ id: record.id, before, after: { ...record, updatedAt } });
      } else if (isCollapsed(before) !== isCollapsed(record)) {
        changes.push({ id: record.id, before, after: { ...record, updatedAt: before.updatedAt } });
      }
    }
    return changes;
  }

  private getRecord(id: string): Item {
    const record = this.pendingWrites.get(id)?.record ?? this.storedRecords.get(id);
    if (!record) throw new Error(`Cannot update record ${id}: it is not in the dataset`);
    return record;
  }

  private writeRecord(record: Item, { isUserEdit }: { isUserEdit: boolean }): void {
    const wasUserEdit = this.pendingWrites.get(record.id)?.isUserEdit ?? false;
    this.pendingWrites.set(record.id, { record, isUserEdit: isUserEdit || wasUserEdit });
  }
}

function isCollapsed(record: DatasetRecord): boolean {
  return 'collapsed' in record && record.collapsed;
}

/**
 * Builds the `ChangeSet` of one edit and applies the write rules: it sets `updatedAt`, omits unchanged records, and
 * keeps `updatedAt` when only `collapsed` changes.
 */
export class ChangeSetBuilder {
  readonly organizations: CollectionWriter<Organization>;
  readonly positions: CollectionWriter<Position>;
  readonly people: CollectionWriter<Person>;

  constructor(dataset: Dataset, now: number) {
    this.organizations = new CollectionWriter(dataset.organizations, TOMBSTONE_FIELDS.organizations, now);
    this.positions = new CollectionWriter(dataset.positions, TOMBSTONE_FIELDS.positions, now);
    this.people = new CollectionWriter(dataset.people, TOMBSTONE_FIELDS.people, now);
  }

  build(): ChangeSet {
    return {
      organizations: this.organizations.listChanges(),
      positions: this.positions.listChanges(),
      people: this.people.listChanges(),
    };
  }
}
