import dayjs from 'dayjs';
import type { SnapshotReason } from '../../domain/backup/backup';
import { hasContentChange, type ChangeSet } from '../../domain/editing/changeSet';
import type { EditContext } from '../../domain/editing/edit';
import type { Dataset } from '../../domain/records/dataset';
import type { SyncDependencies, SyncService } from '../sync/SyncService';
import { readSnapshots, writeSnapshot } from './snapshotRepository';

type ComputeChangeSet = (dataset: Dataset, context: EditContext) => ChangeSet;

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
  applyImport(computeChangeSet: ComputeChangeSet): Promise<ChangeSet> {
    return this.applyChangeWithSnapshot('import', computeChangeSet);
  }

  private async applyChangeWithSnapshot(
    reason: SnapshotReason,
    computeChangeSet: ComputeChangeSet,
  ): Promise<ChangeSet> {
    // The change must be based on the remote records to win over them. If this sync fails, the change still applies.
    await this.sync.requestSync();
    const committedChangeSet = await this.dependencies.store.applyBulkChange(async (dataset, context, connection) => {
      const changeSet = computeChangeSet(dataset, context);
      if (hasContentChange(changeSet)) await writeSnapshot(connection, dataset, reason, context.now);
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
