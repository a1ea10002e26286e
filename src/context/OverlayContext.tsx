import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface SheetEntry {
  id: number;
  content: ReactElement;
  /** False while the sheet animates out. */
  isOpen: boolean;
  hasUnsavedChanges: boolean;
}

export interface DialogButton {
  label: string;
  variant: 'primary' | 'secondary' | 'danger';
  onPress: () => void;
}

export interface DialogRequest {
  title: string;
  message: string;
  buttons: readonly DialogButton[];
  onCancel: () => void;
}

export interface OverlayState {
  /** From bottom to top. */
  sheets: readonly SheetEntry[];
  nextSheetId: number;
  dialog: DialogRequest | null;
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore<OverlayState>(() => ({ sheets: [], nextSheetId: 1, dialog: null })));
  return <OverlayContext value={store}>{children}</OverlayContext>;
}
