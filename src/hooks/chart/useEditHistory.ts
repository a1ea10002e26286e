import { useEffect } from 'react';
import { useStore } from 'zustand';
import { EMPTY_HISTORY, type HistoryDirection } from '../../services/store/editHistory';
import { useBusyTask } from '../common/useBusyTask';
import { useEdits } from '../common/useEdits';
import { useSession } from '../common/useSession';

/** Reverting more positions than this takes long enough to need a progress indicator. */
const MAX_IMMEDIATE_CHANGE_COUNT = 500;

export interface EditHistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  isReverting: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** Undo and redo for one chart. The history ends when the calling screen closes. */
export function useEditHistory(organizationId: string): EditHistoryControls {
  const { store } = useSession();
  const { revertEdit } = useEdits();
  const history = useStore(store.state, ({ histories }) => histories.get(organizationId) ?? EMPTY_HISTORY);
  useEffect(() => () => store.clearHistory(organizationId), [store, organizationId]);
  const { isBusy, runTask } = useBusyTask();

  function revertStep(direction: HistoryDirection): void {
    const changeCount = history[direction].at(-1)?.positions.length ?? 0;
    if (changeCount > MAX_IMMEDIATE_CHANGE_COUNT) void runTask(() => revertEdit(organizationId, direction));
    else void revertEdit(organizationId, direction);
  }

  return {
    isReverting: isBusy,
    canUndo: history.undo.length > 0,
    canRedo: history.redo.length > 0,
    undoEdit: () => revertStep('undo'),
    redoEdit: () => revertStep('redo'),
  };
}
