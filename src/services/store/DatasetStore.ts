import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyChangeSet, hasContentChange, type ChangeSet } from '../../domain/editing/changeSet';
import type { Edit, EditContext, EditResult } from '../../domain/editing/edit';
import { revertChangeSet } from '../../domain/editing/revertChangeSet';
import type { Dataset } from '../../domain/records/dataset';
import type { Database } from '../storage/Database';
import { readDataset, writeChangeSet } from '../storage/recordRepository';
import type { SqlConnection } from '../storage/SqlConnection';
import type { SystemServices } from '../SystemServices';
import { EMPTY_HISTORY, recordEdit, recordReversal, type EditHistory, type HistoryDirection } from './editHistory';

interface DatasetState {
  dataset: Dataset;
  /** Undo histories by key. A chart's key is its organization id. */
  histories: ReadonlyMap<string, EditHistory>;
  /** Increases with each edit, undo and redo that changes synced content. */
  editCount: number;
}

/** Computes a merge, import or restore. Writes through `connection` join the same transaction. */
type BulkChange = (dataset: Dataset, context: EditContext, connection: SqlConnection) => Promise<ChangeSet>;

/** Holds the dataset in memory. A change is computed in the write queue and published only after its commit. */
export class DatasetStore {
  readonly state: StoreApi<DatasetState>;

  private constructor(
    private readonly database: Database,
    private readonly system: SystemServices,
    dataset: Dataset,
  ) {
    this.state = createStore<DatasetState>(() => ({ dataset, histories: new Map(), editCount: 0 }));
  }

  static async load(database: Database, system: SystemServices): Promise<DatasetStore> {
    return new DatasetStore(database, system, await database.runTransaction(readDataset));
  }

  /** Commits a user edit. With `historyKey`, the edit becomes one undo step of that history. */
  applyEdit<Input, Output>(edit: Edit<Input, Output>, input: Input, historyKey?: string): Promise<EditResult<Output>> {
    return this.commitEdit(({ dataset }) => edit(dataset, input, this.createContext()), historyKey, recordEdit);
  }

  /** Undoes or redoes the most recent step of the history `historyKey`. */
  revertEdit(historyKey: string, direction: HistoryDirection): Promise<EditResult> {
    return this.commitEdit(
      ({ dataset, histories }): EditResult => {
        const changeSet = histories.get(historyKey)?.[direction].at(-1);
        if (!changeSet) return { ok: false, error: 'historyEmpty' };
        return { ok: true, changeSet: revertChangeSet(dataset, changeSet, this.system.getTime()) };
      },
      historyKey,
      (history, reversal) => recordReversal(history, direction, reversal),
    );
  }

  clearHistory(historyKey: string): void {
    const histories = new Map(this.state.getState().histories);
    if (histories.delete(historyKey)) this.state.setState({ histories });
  }

  /**
   * Commits a merge, import or restore, and rejects if the write fails. A change of content clears every history,
   * because an older undo step would overwrite the new records.
   */
  applyBulkChange(computeChangeSet: BulkChange): Promise<ChangeSet> {
    return this.database.runTransaction(
      async (connection) => {
        const changeSet = await computeChangeSet(this.state.getState().dataset, this.createContext(), connection);
        await writeChangeSet(connection, changeSet);
        return changeSet;
      },
      (changeSet) =>
        this.state.setState(({ dataset, histories }) => ({
          dataset: applyChangeSet(dataset, changeSet),
          histories: hasContentChange(changeSet) ? new Map() : histories,
        })),
    );
  }

  private createContext(): EditContext {
    return { now: this.system.getTime(), createId: this.system.createId };
  }

  private async commitEdit<Output>(
    computeResult: (state: DatasetState) => EditResult<Output>,
    historyKey: string | undefined,
    updateHistory: (history: EditHistory, changeSet: ChangeSet) => EditHistory,
  ): Promise<EditResult<Output>> {
    const publishChangeSet = (changeSet: ChangeSet): void => {
      const { dataset, histories, editCount } = this.state.getState();
      const isContentChange = hasContentChange(changeSet);
      const nextHistories = new Map(histories);
      if (historyKey !== undefined) {
        nextHistories.set(historyKey, updateHistory(histories.get(historyKey) ?? EMPTY_HISTORY, changeSet));
      }
      this.state.setState({
        dataset: applyChangeSet(dataset, changeSet),
        histories: nextHistories,
        editCount: isContentChange ? editCount + 1 : editCount,
      });
    };

    try {
      return await this.database.runTransaction(
        async (connection) => {
          const result = computeResult(this.state.getState());
          if (result.ok) await writeChangeSet(connection, result.changeSet);
          return result;
        },
        (result) => {
          if (result.ok) publishChangeSet(result.changeSet);
        },
      );
    } catch (error) {
      this.system.logError('Edit transaction failed', error);
      return { ok: false, error: 'writeFailed' };
    }
  }
}
