import type { CollectionName, Dataset, RecordLists } from '../records/dataset';
import { resolveDataset } from '../records/resolveDataset';

export type RecordCounts = Readonly<Record<CollectionName, number>>;

/** The event before which a snapshot was taken. `daily` is the first edit of a day. */
export type SnapshotReason = 'daily' | 'import' | 'restore' | 'merge';

/** Describes a copy of the dataset in the local database. */
export interface Snapshot {
  id: number;
  reason: SnapshotReason;
  /** Milliseconds since the epoch. */
  createdAt: number;
  counts: RecordCounts;
}

/** Describes one version of the remote file. */
export interface Revision {
  rev: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  byteCount: number;
}

/** Lists the records that users see: no tombstone, no cycle and no dangling reference. */
export function listResolvedRecords(dataset: Dataset): RecordLists {
  const { organizations, trees, people } = resolveDataset(dataset);
  return {
    organizations: [...organizations.values()],
    positions: [...trees.values()].flatMap((tree) => [...tree.positions.values()]),
    people: [...people.values()],
  };
}

export function hasLiveRecords({ organizations, people }: Dataset): boolean {
  return [...organizations.values(), ...people.values()].some(({ deleted }) => !deleted);
}

export function countRecords(records: Readonly<Record<CollectionName, readonly unknown[]>>): RecordCounts {
  return {
    organizations: records.organizations.length,
    positions: records.positions.length,
    people: records.people.length,
  };
}
