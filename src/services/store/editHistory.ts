import { hasContentChange, type ChangeSet } from '../../domain/editing/changeSet';

export type HistoryDirection = 'undo' | 'redo';

/** For each direction, the change sets that it would revert, most recent last. */
export type EditHistory = Readonly<Record<HistoryDirection, readonly ChangeSet[]>>;

export const EMPTY_HISTORY: EditHistory = { undo: [], redo: [] };

/** Adds `changeSet` as an undo step, unless it changes no content. */
export function recordEdit(history: EditHistory, changeSet: ChangeSet): EditHistory {
  return hasContentChange(changeSet) ? { undo: [...history.undo, changeSet], redo: [] } : history;
}

/** Pops the stack of `direction` and pushes `reversal`, which reverted the popped entry, on the other stack. */
export function recordReversal(history: EditHistory, direction: HistoryDirection, reversal: ChangeSet): EditHistory {
  return direction === 'undo'
    ? { undo: history.undo.slice(0, -1), redo: [...history.redo, reversal] }
    : { undo: [...history.undo, reversal], redo: history.redo.slice(0, -1) };
}
