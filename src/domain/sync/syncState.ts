/** The errors that only a decision of the user resolves. */
export type SyncConflict = 'unreadableRemote' | 'differentAccount';

export type SyncErrorCode =
  | SyncConflict
  | 'offline'
  | 'serviceUnavailable'
  | 'unauthorized'
  | 'storageFull'
  | 'requestRejected'
  | 'newerSchemaVersion'
  | 'localFailure';

type SyncStatus = 'idle' | 'syncing' | 'error' | 'conflict';

export interface SyncState {
  connected: boolean;
  status: SyncStatus;
  /** Why the last finished round failed, or `null` if it succeeded. */
  lastError: SyncErrorCode | null;
  /** The end of the last successful round, in milliseconds since the epoch. */
  lastSyncAt: number | null;
  /** The number of unsynced records that merges have overwritten since the user last acknowledged it. */
  overwrittenEditCount: number;
}

/** Returns true if a later round can succeed without an action of the user. */
export function isTransientError(code: SyncErrorCode | null): boolean {
  return code === 'offline' || code === 'serviceUnavailable';
}

export function getStatusAfterError(code: SyncErrorCode): SyncStatus {
  if (isTransientError(code)) return 'idle';
  return code === 'unreadableRemote' || code === 'differentAccount' ? 'conflict' : 'error';
}
