import { hasLiveRecords, listResolvedRecords, type Snapshot, type SnapshotReason } from '../../domain/backup/backup';
import type { Dataset } from '../../domain/records/dataset';
import { serializeDocument } from '../../domain/records/document';
import type { SqlConnection } from '../storage/SqlConnection';

/** Each reason has its own limit, so that a series of imports cannot evict the daily snapshots. */
const MAX_SNAPSHOT_COUNTS: Record<SnapshotReason, number> = { daily: 7, import: 5, restore: 5, merge: 5 };

/** Stores `dataset`, unless it is empty, in the open transaction of `connection`, and evicts the oldest snapshots. */
export async function writeSnapshot(
  connection: SqlConnection,
  dataset: Dataset,
  reason: SnapshotReason,
  now: number,
): Promise<void> {
  if (!hasLiveRecords(dataset)) return;
  const records = listResolvedRecords(dataset);
  await connection.runAsync(
    'INSERT INTO snapshots (reason, created_at, position_count, document) VALUES (?, ?, ?, ?)',
    [reason, now, records.positions.length, serializeDocument(records)],
  );
  await connection.runAsync(
    'DELETE FROM snapshots WHERE id IN (SELECT id FROM snapshots WHERE reason = ? ORDER BY id DESC LIMIT -1 OFFSET ?)',
    [reason, MAX_SNAPSHOT_COUNTS[reason]],
  );
}

/** Lists the snapshots, newest first. */
export function readSnapshots(connection: SqlConnection): Promise<Snapshot[]> {
  return connection.getAllAsync<Snapshot>(
    'SELECT id, reason, created_at AS createdAt, position_count AS positionCount FROM snapshots ORDER BY id DESC',
    [],
  );
}

/** Resolves with `undefined` if the snapshot has been evicted. */
export async function readSnapshotDocument(connection: SqlConnection, id: number): Promise<string | undefined> {
  const [row] = await connection.getAllAsync<{ document: string }>('SELECT document FROM snapshots WHERE id = ?', [id]);
  return row?.document;
}
