import { NO_OMITTED_FIELDS, type OmittedFields } from '../../domain/sync/omittedFields';
import type { SyncedVersions } from '../../domain/sync/syncedVersions';
import type { SyncState } from '../../domain/sync/syncState';
import type { SqlConnection } from '../storage/SqlConnection';

export interface StoredSyncState extends Pick<SyncState, 'lastSyncAt' | 'overwrittenEditCount'> {
  /** The connected account, or `null` if there is none. */
  accountId: string | null;
  /** The account that the local records were last exchanged with. A disconnect keeps it. */
  syncedAccountId: string | null;
  /** The rev of the last remote file that was merged or uploaded. */
  remoteRev: string | null;
  syncedVersions: SyncedVersions;
  omittedFields: OmittedFields;
}

const DEFAULT_STATE: StoredSyncState = {
  accountId: null,
  syncedAccountId: null,
  remoteRev: null,
  syncedVersions: {},
  omittedFields: NO_OMITTED_FIELDS,
  lastSyncAt: null,
  overwrittenEditCount: 0,
};

// Each field is one row of JSON, so that `syncedVersions`, which grows with the dataset, is read only when needed.

export async function readSyncField<Key extends keyof StoredSyncState>(
  connection: SqlConnection,
  key: Key,
): Promise<StoredSyncState[Key]> {
  const [row] = await connection.getAllAsync<{ value: string }>('SELECT value FROM sync_state WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as StoredSyncState[Key]) : DEFAULT_STATE[key];
}

/** Writes `fields` in the open transaction of `connection`. */
export async function writeSyncFields(connection: SqlConnection, fields: Partial<StoredSyncState>): Promise<void> {
  for (const [key, value] of Object.entries(fields)) {
    await connection.runAsync('REPLACE INTO sync_state (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
  }
}
