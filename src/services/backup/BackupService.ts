import dayjs from 'dayjs';
import type { BackupRecords, RevisionPage, Snapshot, SnapshotReason } from '../../domain/backup/backup';
import { restoreBackup } from '../../domain/backup/restoreBackup';
import { hasContentChange, type ChangeSet } from '../../domain/editing/changeSet';
import type { ImportResult } from '../../domain/import/importErrors';
import { importRecords } from '../../domain/import/importRecords';
import { listRecords, type Dataset } from '../../domain/records/dataset';
import { parseDocument } from '../../domain/records/document';
import { addOmittedFields } from '../../domain/sync/omittedFields';
import type { SyncRemote } from '../sync/SyncProvider';
import type { SyncDependencies, SyncService } from '../sync/SyncService';
import { readSyncField, writeSyncFields } from '../sync/syncStateRepository';
import { readSnapshotDocument, readSnapshots, writeSnapshot } from './snapshotRepository';

type ComputeChangeSet = (dataset: Dataset, records: BackupRecords, now: number) => ChangeSet;

/** `null` if the backup no longer exists. */
export type BackupResult = ImportResult<{ records: BackupRecords }> | null;

function parseBackup(text: string | undefined): BackupResult {
  if (text === undefined) return null;
  const result = parseDocument(text);
  return result.ok ? { ok: true, records: listRecords(result.dataset) } : result;
}

/** Takes snapshots, reads backups, and applies the changes that a snapshot must precede. */
export class BackupService {
  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly sync: SyncService,
  ) {}

  /** Stores the records as they were before the first edit of each day. Returns a function that stops doing so. */
  startDailySnapshots(): () => void {
    const { store, system } = this.dependencies;
    let lastEditAt = 0;
    return store.state.subscribe(({ editCount }, previous) => {
      if (editCount === previous.editCount) return;
      const now = system.getTime();
      if (!dayjs(lastEditAt).isSame(now, 'day')) {
        this.writeDailySnapshot(previous.dataset, now).catch((error) =>
          system.logError('Daily snapshot failed', error),
        );
      }
      lastEditAt = now;
    });
  }

  /** Commits a JSON import together with a snapshot. Rejects, with nothing changed, if the write fails. */
  applyImport(records: BackupRecords): Promise<ChangeSet> {
    return this.applyChangeWithSnapshot('import', records, importRecords);
  }

  /** Commits a restore together with a snapshot. Rejects, with nothing changed, if the write fails. */
  applyRestore(backup: BackupRecords): Promise<ChangeSet> {
    return this.applyChangeWithSnapshot('restore', backup, restoreBackup);
  }

  listSnapshots(): Promise<Snapshot[]> {
    return this.dependencies.database.runTransaction(readSnapshots);
  }

  async readSnapshot(id: number): Promise<BackupResult> {
    const { database } = this.dependencies;
    return parseBackup(await database.runTransaction((connection) => readSnapshotDocument(connection, id)));
  }

  listRevisions(beforeRev?: string): Promise<RevisionPage> {
    return this.getRemote().listRevisions(beforeRev);
  }

  async readRevision(rev: string): Promise<BackupResult> {
    const file = await this.getRemote().getRevision(rev);
    return parseBackup(file?.text);
  }

  private getRemote(): SyncRemote {
    const { provider } = this.dependencies;
    if (!provider) throw new Error('Revisions are unavailable: provider is null');
    return provider.remote;
  }

  private async applyChangeWithSnapshot(
    reason: SnapshotReason,
    records: BackupRecords,
    computeChangeSet: ComputeChangeSet,
  ): Promise<ChangeSet> {
    // The change must be based on the remote records to win over them. If this sync fails, the change still applies.
    await this.sync.requestSync();
    const committedChangeSet = await this.dependencies.store.applyBulkChange(async (dataset, context, connection) => {
      const changeSet = computeChangeSet(dataset, records, context.now);
      if (hasContentChange(changeSet)) await writeSnapshot(connection, dataset, reason, context.now);
      const omittedFields = addOmittedFields(await readSyncField(connection, 'omittedFields'), records, dataset);
      await writeSyncFields(connection, { omittedFields });
      return changeSet;
    });
    void this.sync.requestSync();
    return committedChangeSet;
  }

  private writeDailySnapshot(dataset: Dataset, now: number): Promise<void> {
    return this.dependencies.database.runTransaction(async (connection) => {
      const snapshots = await readSnapshots(connection);
      const exists = snapshots.some(
        ({ reason, createdAt }) => reason === 'daily' && dayjs(createdAt).isSame(now, 'day'),
      );
      if (!exists) await writeSnapshot(connection, dataset, 'daily', now);
    });
  }
}
