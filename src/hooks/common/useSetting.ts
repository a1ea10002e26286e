import { useStore } from 'zustand';
import { SettingsContext } from '../../context/SettingsContext';
import type { Settings } from '../../domain/records/settings';
import { showErrorToast } from './toasts';
import { useRequiredContext } from './useRequiredContext';

/** Returns one setting and its setter, like `useState`. */
export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const settingsStore = useRequiredContext(SettingsContext, 'SettingsContext');
  const value = useStore(settingsStore.state, (settings) => settings[key]);

  function setValue(nextValue: Settings[Key]): void {
    settingsStore
      .update({ [key]: nextValue })
      .catch(() => showErrorToast("Couldn't save this setting. It will last until you close the app."));
  }

  return [value, setValue];
}
