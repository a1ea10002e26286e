import { createStore, type StoreApi } from 'zustand/vanilla';
import { getStatusAfterError, type SyncConflict, type SyncState } from '../../domain/sync/syncState';
import { TaskQueue } from '../../utils/TaskQueue';
import type { Database } from '../storage/Database';
import type { DatasetStore } from '../store/DatasetStore';
import type { SystemServices } from '../SystemServices';
import { runSyncRound } from './runSyncRound';
import { getSyncErrorCode } from './SyncError';
import type { SyncProvider } from './SyncProvider';
import { readSyncField, writeSyncFields, type StoredSyncState } from './syncStateRepository';

export interface SyncDependencies {
  database: Database;
  store: DatasetStore;
  system: SystemServices;
  /** `null` in a build without a Dropbox app key. */
  provider: SyncProvider | null;
}

/** Holds the connection and the status that screens show. Sign-in, sign-out and rounds run one at a time. */
export class SyncService {
  private readonly queue = new TaskQueue();
  /** The round that is queued and has not started. */
  private pendingRound: Promise<void> | null = null;

  private constructor(
    private readonly dependencies: SyncDependencies,
    private accountId: string | null,
    readonly state: StoreApi<SyncState>,
  ) {}

  static load(dependencies: SyncDependencies): Promise<SyncService> {
    return dependencies.database.runTransaction(async (connection) => {
      const accountId = await readSyncField(connection, 'accountId');
      const initialState: SyncState = {
        connected: accountId !== null && dependencies.provider !== null,
        status: 'idle',
        lastError: null,
        lastSyncAt: await readSyncField(connection, 'lastSyncAt'),
        overwrittenEditCount: await readSyncField(connection, 'overwrittenEditCount'),
      };
      const state = createStore(() => initialState);
      return new SyncService(dependencies, accountId, state);
    });
  }

  /** Signs in and starts the first round. Changes nothing if the user declines, and rejects if sign-in fails. */
  connect(): Promise<void> {
    return this.enqueueTask(async ({ account }) => {
      const accountId = await account.signIn();
      if (accountId === null) return;
      try {
        await this.setAccountId(accountId);
      } catch (error) {
        // The stored `accountId` does not identify the account of the new tokens.
        await account.deleteTokens();
        throw error;
      }
      void this.requestSync();
    });
  }

  /** Keeps the local records. The tokens are deleted even if they cannot be revoked. */
  disconnect(): Promise<void> {
    return this.enqueueTask(async ({ account }) => {
      await this.setAccountId(null);
      await account.revokeTokens().catch((error) => this.logUnexpectedError('Revoking the tokens failed', error));
      await account.deleteTokens();
    });
  }

  /** Deletes tokens that belong to no connection. On iOS, keychain values outlive an uninstall. */
  deleteOrphanedTokens(): Promise<void> {
    return this.enqueueTask(async ({ account }) => {
      if (this.accountId === null) await account.deleteTokens();
    });
  }

  /** Resolves once a round that started after this call has ended. It never rejects: `state` holds the outcome. */
  requestSync(): Promise<void> {
    if (!this.state.getState().connected) return Promise.resolve();
    this.pendingRound ??= this.enqueueTask((provider) => {
      this.pendingRound = null;
      return this.runRound(provider);
    });
    return this.pendingRound;
  }

  /** Runs a round that replaces an unreadable remote file, or merges the records of a different account. */
  resolveConflict(conflict: SyncConflict): Promise<void> {
    return this.enqueueTask((provider) => this.runRound(provider, conflict));
  }

  async acknowledgeOverwrittenEdits(): Promise<void> {
    await this.writeFields({ overwrittenEditCount: 0 });
    this.state.setState({ overwrittenEditCount: 0 });
  }

  private enqueueTask(task: (provider: SyncProvider) => Promise<void>): Promise<void> {
    const { provider } = this.dependencies;
    return provider ? this.queue.enqueueTask(() => task(provider)) : Promise.resolve();
  }

  private async runRound({ remote }: SyncProvider, confirmedConflict?: SyncConflict): Promise<void> {
    const { database, store, system } = this.dependencies;
    if (this.accountId === null) return;
    this.state.setState({ status: 'syncing' });
    try {
      await runSyncRound({
        database,
        store,
        remote,
        accountId: this.accountId,
        confirmedConflict,
        onMerge: (overwrittenEditCount) => this.state.setState({ overwrittenEditCount }),
      });
      const lastSyncAt = system.getTime();
      await this.writeFields({ lastSyncAt });
      this.state.setState({ status: 'idle', lastError: null, lastSyncAt });
    } catch (error) {
      this.logUnexpectedError('Sync round failed', error);
      const lastError = getSyncErrorCode(error);
      this.state.setState({ status: getStatusAfterError(lastError), lastError });
    }
  }

  private logUnexpectedError(message: string, error: unknown): void {
    const code = getSyncErrorCode(error);
    if (code === 'localFailure' || code === 'requestRejected') this.dependencies.system.logError(message, error);
  }

  private writeFields(fields: Partial<StoredSyncState>): Promise<void> {
    return this.dependencies.database.runTransaction((connection) => writeSyncFields(connection, fields));
  }

  /** Stores `accountId` and discards `remoteRev`, which is valid only within one account. */
  private async setAccountId(accountId: string | null): Promise<void> {
    await this.writeFields({ accountId, remoteRev: null, lastSyncAt: null });
    this.accountId = accountId;
    this.state.setState({ connected: accountId !== null, status: 'idle', lastError: null, lastSyncAt: null });
  }
}
