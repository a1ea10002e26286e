import type { RevisionPage } from '../../domain/backup/backup';

export interface RemoteFile {
  text: string;
  rev: string;
}

/** The one remote file that holds the dataset. A failed request rejects with a `SyncError`. */
export interface SyncRemote {
  /** Resolves with `null` if the file does not exist. */
  get(): Promise<RemoteFile | null>;
  /**
   * Replaces the version `rev`, or creates the file if `rev` is `null`. Resolves with the new rev, or with `null` if
   * `rev` is stale and nothing was written.
   */
  put(text: string, rev: string | null): Promise<string | null>;
  /** Reads the current rev without the content. Resolves with `null` if the file does not exist. */
  getLatestRev(): Promise<string | null>;
  /** Lists the newest retained versions, or those that precede `beforeRev`. */
  listRevisions(beforeRev?: string): Promise<RevisionPage>;
  /** Resolves with `null` if the version `rev` is no longer retained. */
  getRevision(rev: string): Promise<RemoteFile | null>;
}

export interface SyncAccount {
  /** Asks the user for access and stores the tokens. Resolves with the account id, or `null` if the user declines. */
  signIn(): Promise<string | null>;
  revokeTokens(): Promise<void>;
  deleteTokens(): Promise<void>;
}

export interface SyncProvider {
  account: SyncAccount;
  remote: SyncRemote;
}
