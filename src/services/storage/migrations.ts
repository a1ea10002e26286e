import type { SqlConnection } from './SqlConnection';

/** The script at index `n` upgrades `user_version` from `n` to `n + 1`. A released script never changes. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE organizations (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
  CREATE TABLE positions (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
  CREATE TABLE people (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
  CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  CREATE TABLE snapshots (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    reason TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    position_count INTEGER NOT NULL,
    document TEXT NOT NULL
  ) STRICT;
  `,
];

export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error(`Unsupported user_version ${version}; expected at most ${MIGRATIONS.length}`);
  }
  for (const script of MIGRATIONS.slice(version)) await connection.execAsync(script);
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
