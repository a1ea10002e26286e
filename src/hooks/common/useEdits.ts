import { useMemo } from 'react';
import type { Edit, EditResult } from '../../domain/editing/edit';
import { EDIT_ERROR_MESSAGES } from '../../domain/editing/editErrorMessages';
import type { DatasetStore } from '../../services/store/DatasetStore';
import type { HistoryDirection } from '../../services/store/editHistory';
import { hideToastWithAction, isToastActionReachable, showErrorToast, showToast } from './toasts';
import { useDialogs } from './useDialogs';
import { useSession } from './useSession';

export interface Edits {
  /** Commits `edit`. A chart edit passes its organization id as `historyKey`, which makes it an undo step. */
  applyEdit: <Input, Output>(
    edit: Edit<Input, Output>,
    input: Input,
    historyKey?: string,
  ) => Promise<EditResult<Output>>;
  revertEdit: (historyKey: string, direction: HistoryDirection) => Promise<EditResult>;
  /** Shows `message` with an Undo action for the latest edit of `historyKey`. VoiceOver users get a dialog. */
  showUndoToast: (message: string, historyKey: string) => void;
}

function reportFailure<Output>(result: EditResult<Output>): EditResult<Output> {
  if (!result.ok) showErrorToast(EDIT_ERROR_MESSAGES[result.error]);
  return result;
}

/** Calls `listener` once, when the latest undo step of `historyKey` is replaced or removed. */
function subscribeToUndoStepChange(store: DatasetStore, historyKey: string, listener: () => void): void {
  const unsubscribe = store.state.subscribe(({ histories }, previous) => {
    if (histories.get(historyKey)?.undo.at(-1) === previous.histories.get(historyKey)?.undo.at(-1)) return;
    unsubscribe();
    listener();
  });
}

/** Returns the store's write operations. Each shows its own error toast, so callers handle only success. */
export function useEdits(): Edits {
  const { store } = useSession();
  const { confirmAction } = useDialogs();
  return useMemo(() => {
    const revertEdit: Edits['revertEdit'] = (historyKey, direction) =>
      store.revertEdit(historyKey, direction).then(reportFailure);
    return {
      applyEdit: async (edit, input, historyKey) => reportFailure(await store.applyEdit(edit, input, historyKey)),
      revertEdit,
      async showUndoToast(message, historyKey) {
        const undoEdit = (): Promise<EditResult> => revertEdit(historyKey, 'undo');
        if (await isToastActionReachable()) {
          const action = { label: 'Undo', onPress: undoEdit };
          showToast(message, action);
          subscribeToUndoStepChange(store, historyKey, () => hideToastWithAction(action));
          return;
        }
        const shouldUndo = await confirmAction({
          title: message,
          message: 'You can still undo this.',
          confirmLabel: 'Undo',
          cancelLabel: 'OK',
        });
        if (shouldUndo) await undoEdit();
      },
    };
  }, [store, confirmAction]);
}
