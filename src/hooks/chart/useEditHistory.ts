import { useEffect } from 'react';
import { useStore } from 'zustand';
import { EMPTY_HISTORY } from '../../services/store/editHistory';
import { useEdits } from '../common/useEdits';
import { useSession } from '../common/useSession';

export interface EditHistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** Undo and redo for one chart. The history ends when the calling screen closes. */
export function useEditHistory(organizationId: string): EditHistoryControls {
  const { store } = useSession();
  const { revertEdit } = useEdits();
  const history = useStore(store.state, ({ histories }) => histories.get(organizationId) ?? EMPTY_HISTORY);
  useEffect(() => () => store.clearHistory(organizationId), [store, organizationId]);
  return {
    canUndo: history.undo.length > 0,
    canRedo: history.redo.length > 0,
    undoEdit: () => revertEdit(organizationId, 'undo'),
    redoEdit: () => revertEdit(organizationId, 'redo'),
  };
}
