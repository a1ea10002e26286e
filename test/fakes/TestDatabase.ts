import { Database as Sqlite } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../src/services/storage/SqlConnection';

/** Real SQLite in memory. Closing keeps the data, so a test can restart the app on the same instance. */
export class TestDatabase implements SqlConnection {
  /** Statements for which this returns true fail, as on a full disk. */
  shouldFail: (sql: string) => boolean = () => false;

  private readonly sqlite = new Sqlite();

  async execAsync(sql: string) {
    this.throwIfFailing(sql);
    this.sqlite.exec(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]) {
    this.throwIfFailing(sql);
    return this.sqlite.run(sql, parameters);
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
    this.throwIfFailing(sql);
    return this.sqlite.all(sql, parameters) as Row[];
  }

  async closeAsync() {}

  private throwIfFailing(sql: string) {
    if (this.shouldFail(sql)) throw new Error(`Injected failure in statement: ${sql}`);
  }
}
