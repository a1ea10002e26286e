import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { OverlayContext, type DialogButton, type DialogRequest, type OverlayState } from '../../context/OverlayContext';
import { useRequiredContext } from './useRequiredContext';

interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

export interface DialogOption<Value> extends Pick<DialogButton, 'label' | 'variant'> {
  value: Value;
}

export interface Dialogs {
  /** Resolves with the chosen value, or with `null` if the user cancels. */
  chooseOption: <Value>(request: DialogText & { options: readonly DialogOption<Value>[] }) => Promise<Value | null>;
  confirmAction: (request: DialogText & { confirmLabel: string; isDestructive?: boolean }) => Promise<boolean>;
  /** Shows a message that is too long or too important for a toast. */
  showAlert: (request: DialogText) => Promise<void>;
}

function createDialogs(store: StoreApi<OverlayState>): Dialogs {
  function chooseOption<Value>(
    request: DialogText & { options: readonly DialogOption<Value>[] },
  ): Promise<Value | null> {
    const { title, message, options, cancelLabel = 'Cancel' } = request;
    Keyboard.dismiss();
    store.getState().dialog?.onCancel();
    return new Promise((resolve) => {
      const createHandler = (value: Value | null) => () => {
        store.setState({ dialog: null });
        resolve(value);
      };
      const onCancel = createHandler(null);
      const buttons: DialogButton[] = [
        ...options.map(({ label, variant, value }) => ({ label, variant, onPress: createHandler(value) })),
        { label: cancelLabel, variant: 'secondary', onPress: onCancel },
      ];
      store.setState({ dialog: { title, message, buttons, onCancel } });
    });
  }

  return {
    chooseOption,
    async confirmAction({ confirmLabel, isDestructive, ...text }) {
      const variant = isDestructive ? 'danger' : 'primary';
      return (await chooseOption({ ...text, options: [{ label: confirmLabel, variant, value: true }] })) ?? false;
    },
    async showAlert(text) {
      await chooseOption({ cancelLabel: 'OK', ...text, options: [] });
    },
  };
}

export function useDialogs(): Dialogs {
  const store = useRequiredContext(OverlayContext, 'OverlayContext');
  return useMemo(() => createDialogs(store), [store]);
}

export function useDialogRequest(): DialogRequest | null {
  return useStore(useRequiredContext(OverlayContext, 'OverlayContext'), (state) => state.dialog);
}
