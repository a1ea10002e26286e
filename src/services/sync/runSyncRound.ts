import { hasLiveRecords } from '../../domain/backup/backup';
import { diffDatasets } from '../../domain/editing/changeSet';
import { mergeDatasets } from '../../domain/merge/mergeDatasets';
import { purgeExpiredPositions } from '../../domain/merge/purgeExpiredPositions';
import { listRecords, type Dataset } from '../../domain/records/dataset';
import { parseDocument, SCHEMA_VERSION, serializeDocument } from '../../domain/records/document';
import { fillFieldsFromRemote, removeKnownFields } from '../../domain/sync/omittedFields';
import { countOverwrittenEdits, getSyncedVersions, hasUnsyncedRecords } from '../../domain/sync/syncedVersions';
import type { SyncConflict } from '../../domain/sync/syncState';
import { writeSnapshot } from '../backup/snapshotRepository';
import type { Database } from '../storage/Database';
import type { DatasetStore } from '../store/DatasetStore';
import { SyncError } from './SyncError';
import type { SyncRemote } from './SyncProvider';
import { readSyncField, writeSyncFields } from './syncStateRepository';

const MAX_ATTEMPT_COUNT = 5;

interface RoundContext {
  database: Database;
  store: DatasetStore;
  remote: SyncRemote;
  accountId: string;
  /** The conflict that the user has agreed to resolve: by replacing an unreadable file, or by merging two accounts. */
  confirmedConflict?: SyncConflict;
  /** Receives the stored `overwrittenEditCount` after each committed merge. */
  onMerge: (overwrittenEditCount: number) => void;
}

/** Merges `remoteDataset` into the records as they are now, in one transaction with its snapshot and sync state. */
async function mergeRemoteDataset(context: RoundContext, remoteDataset: Dataset, remoteRev: string): Promise<void> {
  const { store, accountId, confirmedConflict, onMerge } = context;
  let overwrittenEditCount = 0;
  await store.applyBulkChange(async (local, { now }, connection) => {
    const syncedAccountId = (await readSyncField(connection, 'syncedAccountId')) ?? accountId;
    const mixesAccounts = syncedAccountId !== accountId && hasLiveRecords(local) && hasLiveRecords(remoteDataset);
    if (mixesAccounts && confirmedConflict !== 'differentAccount') {
      throw new SyncError('differentAccount', 'accountId differs from syncedAccountId, and both accounts hold records');
    }

    const merged = purgeExpiredPositions(mergeDatasets(local, remoteDataset), now);
    const newCount = countOverwrittenEdits(local, merged, await readSyncField(connection, 'syncedVersions'));
    if (newCount > 0 || mixesAccounts) await writeSnapshot(connection, local, 'merge', now);
    overwrittenEditCount = (await readSyncField(connection, 'overwrittenEditCount')) + newCount;

    const omittedFields = await readSyncField(connection, 'omittedFields');
    const filledDataset = fillFieldsFromRemote(merged, remoteDataset, omittedFields, now);
    await writeSyncFields(connection, {
      remoteRev,
      syncedAccountId: accountId,
      syncedVersions: getSyncedVersions(filledDataset, remoteDataset),
      omittedFields: removeKnownFields(omittedFields, filledDataset),
      overwrittenEditCount,
    });
    return diffDatasets(local, filledDataset);
  });
  onMerge(overwrittenEditCount);
}

/** Resolves with false if `rev` is stale. An edit that is made during the upload stays unsynced. */
async function uploadDataset(
  { database, store, remote, accountId }: RoundContext,
  rev: string | null,
): Promise<boolean> {
  const { dataset } = store.state.getState();
  const remoteRev = await remote.put(serializeDocument(listRecords(dataset)), rev);
  if (remoteRev === null) return false;
  const syncedVersions = getSyncedVersions(dataset, dataset);
  await database.runTransaction(async (connection) => {
    const omittedFields = removeKnownFields(await readSyncField(connection, 'omittedFields'), dataset);
    await writeSyncFields(connection, { remoteRev, syncedAccountId: accountId, syncedVersions, omittedFields });
  });
  return true;
}

async function uploadDatasetIfChanged(context: RoundContext, rev: string): Promise<boolean> {
  const versions = await context.database.runTransaction((connection) => readSyncField(connection, 'syncedVersions'));
  if (!hasUnsyncedRecords(context.store.state.getState().dataset, versions)) return true;
  return uploadDataset(context, rev);
}

/** Resolves with false if another device wrote the remote file between the download and the upload. */
async function attemptSync(context: RoundContext): Promise<boolean> {
  const { database, remote, confirmedConflict } = context;
  const knownRev = await database.runTransaction((connection) => readSyncField(connection, 'remoteRev'));
  if (knownRev !== null && knownRev === (await remote.getLatestRev())) return uploadDatasetIfChanged(context, knownRev);

  const file = await remote.get();
  if (!file) return uploadDataset(context, null);

  const result = parseDocument(file.text);
  if (result.ok) {
    await mergeRemoteDataset(context, result.dataset, file.rev);
    return uploadDatasetIfChanged(context, file.rev);
  }
  if (result.error.code === 'newerSchemaVersion') {
    throw new SyncError('newerSchemaVersion', `The schemaVersion of rev ${file.rev} is above ${SCHEMA_VERSION}`);
  }
  if (confirmedConflict === 'unreadableRemote') return uploadDataset(context, file.rev);
  throw new SyncError('unreadableRemote', `Parsing rev ${file.rev} failed with ${result.error.code}`);
}

/** Merges the remote file into the local records, then uploads the result if it differs from that file. */
export async function runSyncRound(context: RoundContext): Promise<void> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    if (await attemptSync(context)) return;
  }
  throw new SyncError('serviceUnavailable', `The rev was stale in ${MAX_ATTEMPT_COUNT} consecutive uploads`);
}
