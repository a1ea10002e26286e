import type { ChangeSet, RecordChange } from '../../domain/editing/changeSet';
import { COLLECTION_NAMES, createDataset, type CollectionName, type Dataset } from '../../domain/records/dataset';
import type { DatasetRecord, Organization, Person, Position } from '../../domain/records/schemas';
import type { SqlConnection } from './SqlConnection';

// Each row holds one record as JSON. Records are loaded, merged and written whole, and never queried by field.

async function readRecords<Item extends DatasetRecord>(
  connection: SqlConnection,
  table: CollectionName,
): Promise<Item[]> {
  // One aggregated value crosses the native boundary faster than one row for each record.
  const [row] = await connection.getAllAsync<{ records: string | null }>(
    `SELECT group_concat(record) AS records FROM ${table}`,
    [],
  );
  return JSON.parse(`[${row?.records ?? ''}]`) as Item[];
}

export async function readDataset(connection: SqlConnection): Promise<Dataset> {
  return createDataset({
    organizations: await readRecords<Organization>(connection, 'organizations'),
    positions: await readRecords<Position>(connection, 'positions'),
    people: await readRecords<Person>(connection, 'people'),
  });
}

async function writeChanges(
  connection: SqlConnection,
  table: CollectionName,
  changes: readonly RecordChange<DatasetRecord>[],
): Promise<void> {
  const records = changes.flatMap(({ after }) => after ?? []);
  if (records.length > 0) {
    await connection.runAsync(
      `INSERT INTO ${table} (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET record = excluded.record`,
      [JSON.stringify(records)],
    );
  }
  const purgedIds = changes.filter(({ after }) => after === null).map(({ id }) => id);
  if (purgedIds.length > 0) {
    await connection.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(purgedIds),
    ]);
  }
}

/** Writes `changeSet` in the open transaction of `connection`. */
export async function writeChangeSet(connection: SqlConnection, changeSet: ChangeSet): Promise<void> {
  for (const table of COLLECTION_NAMES) await writeChanges(connection, table, changeSet[table]);
}
