import { compareVersions } from '../merge/mergeDatasets';
import { COLLECTION_NAMES, type Dataset } from '../records/dataset';
import { hasSameContent } from '../records/recordContent';
import type { DatasetRecord } from '../records/schemas';
import { getExportTimestamp, parseTimestamp } from '../records/timestamps';

/**
 * Maps a record id to the `updatedAt` at which the local record equaled the remote one. Every change of content
 * increases `updatedAt`, so a record with any other value has a change that the remote file lacks.
 */
export type SyncedVersions = Readonly<Record<string, string>>;

export function getSyncedVersions(local: Dataset, remote: Dataset): SyncedVersions {
  const versions: Record<string, string> = {};
  for (const name of COLLECTION_NAMES) {
    for (const record of local[name].values()) {
      const remoteRecord = remote[name].get(record.id);
      if (remoteRecord && compareVersions(record, remoteRecord) === 0) versions[record.id] = record.updatedAt;
    }
  }
  return versions;
}

function listUnsyncedRecords(records: ReadonlyMap<string, DatasetRecord>, versions: SyncedVersions): DatasetRecord[] {
  return [...records.values()].filter(({ id, updatedAt }) => versions[id] !== updatedAt);
}

export function hasUnsyncedRecords(dataset: Dataset, versions: SyncedVersions): boolean {
  return COLLECTION_NAMES.some((name) => listUnsyncedRecords(dataset[name], versions).length > 0);
}

function isVisible(record: DatasetRecord, dataset: Dataset): boolean {
  if (record.deleted) return false;
  return !('orgId' in record) || dataset.organizations.get(record.orgId)?.deleted === false;
}

/** Returns true if `record` was imported from an export of `original`: 1 ms older, and without its private fields. */
function isExportOf(record: DatasetRecord, original: DatasetRecord): boolean {
  const privateFields = { notes: '', jobNote: '', contactId: null };
  return (
    parseTimestamp(record.updatedAt) === parseTimestamp(getExportTimestamp(original.updatedAt)) &&
    hasSameContent({ ...record, ...privateFields }, { ...original, ...privateFields })
  );
}

/** Counts the unsynced records of `local` that `merged` changes, revives, or hides with their organization. */
export function countOverwrittenEdits(local: Dataset, merged: Dataset, versions: SyncedVersions): number {
  const overwrittenRecords = COLLECTION_NAMES.flatMap((name) =>
    listUnsyncedRecords(local[name], versions).filter((before) => {
      const after = merged[name].get(before.id);
      if (!after || !isVisible(after, merged)) return isVisible(before, local);
      return !hasSameContent(before, after) && !isExportOf(before, after);
    }),
  );
  return overwrittenRecords.length;
}
