import { createContext, useCallback, useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { OverlayContext, type OverlayState, type SheetEntry } from '../../context/OverlayContext';
import { hideToast } from './toasts';
import { useDialogs } from './useDialogs';
import { useRequiredContext } from './useRequiredContext';

/** Identifies the sheet that a component is rendered in. */
export const SheetIdContext = createContext<number | null>(null);

function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

function useUpdateCurrentSheet(): (fields: Partial<SheetEntry>) => void {
  const store = useOverlayStore();
  const sheetId = useRequiredContext(SheetIdContext, 'SheetIdContext');
  return useCallback(
    (fields) =>
      store.setState(({ sheets }) => ({
        sheets: sheets.map((sheet) => (sheet.id === sheetId ? { ...sheet, ...fields } : sheet)),
      })),
    [store, sheetId],
  );
}

/**
 * Returns a function that shows `content` above the screen and any open sheet. The element keeps the props that it was
 * opened with, so pass ids and let the sheet read the current records.
 */
export function useOpenSheet(): (content: ReactElement) => void {
  const store = useOverlayStore();
  return useCallback(
    (content) => {
      Keyboard.dismiss();
      hideToast();
      store.setState(({ sheets, nextSheetId }) => ({
        sheets: [...sheets, { id: nextSheetId, content, isOpen: true, hasUnsavedChanges: false }],
        nextSheetId: nextSheetId + 1,
      }));
    },
    [store],
  );
}

/** Returns a function that closes the enclosing sheet without asking. */
export function useCloseSheet(): () => void {
  const updateSheet = useUpdateCurrentSheet();
  return useCallback(() => {
    Keyboard.dismiss();
    updateSheet({ isOpen: false });
  }, [updateSheet]);
}

/** Returns a function that closes the enclosing sheet and opens `content`. */
export function useReplaceSheet(): (content: ReactElement) => void {
  const closeSheet = useCloseSheet();
  const openSheet = useOpenSheet();
  return (content) => {
    closeSheet();
    openSheet(content);
  };
}

/** Closes the enclosing sheet once `shouldClose` is true, such as when its record has been deleted. */
export function useCloseSheetWhen(shouldClose: boolean): void {
  const closeSheet = useCloseSheet();
  useEffect(() => {
    if (shouldClose) closeSheet();
  }, [shouldClose, closeSheet]);
}

/** Returns a function that closes the enclosing sheet, after a confirmation if it has unsaved changes. */
export function useDismissSheet(): () => Promise<void> {
  const store = useOverlayStore();
  const sheetId = useRequiredContext(SheetIdContext, 'SheetIdContext');
  const closeSheet = useCloseSheet();
  const { confirmAction } = useDialogs();
  return useCallback(async () => {
    const hasUnsavedChanges = store.getState().sheets.some((sheet) => sheet.id === sheetId && sheet.hasUnsavedChanges);
    const shouldClose =
      !hasUnsavedChanges ||
      (await confirmAction({
        title: 'Discard changes?',
        message: "What you entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) closeSheet();
  }, [store, sheetId, closeSheet, confirmAction]);
}

export function useUnsavedChangesFlag(hasUnsavedChanges: boolean): void {
  const updateSheet = useUpdateCurrentSheet();
  useEffect(() => updateSheet({ hasUnsavedChanges }), [updateSheet, hasUnsavedChanges]);
}

export function useSheetStack(): { sheets: readonly SheetEntry[]; removeSheet: (sheetId: number) => void } {
  const store = useOverlayStore();
  return {
    sheets: useStore(store, (state) => state.sheets),
    removeSheet: (sheetId) => store.setState(({ sheets }) => ({ sheets: sheets.filter(({ id }) => id !== sheetId) })),
  };
}
