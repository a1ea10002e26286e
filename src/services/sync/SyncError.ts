import type { SyncErrorCode } from '../../domain/sync/syncState';

/** An expected failure of a sync. `message` can reach the log, so it must not quote a token or a response body. */
export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'SyncError';
  }
}

/** Any error other than a `SyncError` comes from this device, such as from SQLite or the keychain. */
export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'localFailure';
}
