import { TaskQueue } from '../../utils/TaskQueue';
import { migrateSchema } from './migrations';
import type { SqlConnection } from './SqlConnection';

/** Serializes all access to one SQLite connection. expo-sqlite takes no lock, so overlapping transactions corrupt. */
export class Database {
  private readonly queue = new TaskQueue();

  private constructor(private readonly connection: SqlConnection) {}

  /** Configures `connection` and migrates its schema. A failed migration leaves the stored data unchanged. */
  static async open(connection: SqlConnection): Promise<Database> {
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    const database = new Database(connection);
    await database.runTransaction(migrateSchema);
    return database;
  }

  /**
   * Queues `task` as one transaction, which is rolled back if `task` rejects. `onCommit` runs after the commit and
   * before the next queued task. `task` must not await another `runTransaction` call: that would deadlock.
   */
  runTransaction<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ): Promise<Result> {
    return this.queue.enqueueTask(async () => {
      const result = await this.executeTransaction(task);
      onCommit?.(result);
      return result;
    });
  }

  private async executeTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    await this.connection.execAsync('BEGIN');
    try {
      const result = await task(this.connection);
      await this.connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK itself fails.
      await this.connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
