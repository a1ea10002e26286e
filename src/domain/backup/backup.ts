import type { ImportedRecords } from '../import/parseJsonImport';
import { listRecords, type Dataset, type RecordLists } from '../records/dataset';
import { getVisibleRecords } from '../records/resolveDataset';

/** A backup file can omit private keys, and a revision can hold tombstones and cycles. */
export type BackupRecords = ImportedRecords;

/** The event before which a snapshot was taken. `daily` is the first edit of a day. */
export type SnapshotReason = 'daily' | 'import' | 'restore' | 'merge';

/** Describes a copy of the dataset in the local database. */
export interface Snapshot {
  id: number;
  reason: SnapshotReason;
  /** Milliseconds since the epoch. */
  createdAt: number;
  positionCount: number;
}

/** Describes one version of the remote file. */
export interface Revision {
  rev: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  byteCount: number;
}

export interface RevisionPage {
  /** Newest first. */
  revisions: readonly Revision[];
  hasMore: boolean;
}

/** Lists the records that users see: no tombstone, no cycle and no dangling reference. */
export function listResolvedRecords(dataset: Dataset): RecordLists {
  return listRecords(getVisibleRecords(dataset));
}

export function hasLiveRecords({ organizations, people }: Dataset): boolean {
  return [...organizations.values(), ...people.values()].some(({ deleted }) => !deleted);
}
