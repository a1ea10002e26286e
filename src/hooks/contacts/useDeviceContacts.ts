import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { listCandidates, type ContactCandidate } from '../../domain/contacts/contactCandidates';
import type { AppServices } from '../../services/AppServices';
import { showErrorToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useServices } from '../common/useSession';

type ContactsState =
  | { status: 'loading' }
  | { status: 'denied' }
  | { status: 'failed' }
  | { status: 'ready'; candidates: readonly ContactCandidate[]; isLimited: boolean };

interface DeviceContacts {
  state: ContactsState;
  retryLoading: () => void;
  openSystemSettings: () => void;
  chooseMoreContacts: () => void;
}

async function loadContacts(
  { contactSource, system }: AppServices,
  { shouldPrompt }: { shouldPrompt: boolean },
): Promise<ContactsState> {
  try {
    const access = await (shouldPrompt ? contactSource.requestAccess() : contactSource.getAccess());
    if (access === 'denied') return { status: 'denied' };
    const candidates = listCandidates(await contactSource.listContacts());
    return { status: 'ready', candidates, isLimited: access === 'limited' };
  } catch (error) {
    system.logError('Reading device contacts failed', error);
    return { status: 'failed' };
  }
}

/** Requests access and reads the contacts. Reads both again, without a prompt, on each return to the foreground. */
export function useDeviceContacts(): DeviceContacts {
  const services = useServices();
  const { runTask } = useBusyTask();
  const [state, setState] = useState<ContactsState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) void loadContacts(services, { shouldPrompt: true }).then(setState);
  }, [services, isLoading]);

  useEffect(() => {
    // The permission prompt itself changes the app state.
    if (isLoading) return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void loadContacts(services, { shouldPrompt: false }).then(setState);
    });
    return () => subscription.remove();
  }, [services, isLoading]);

  function openSystemSettings(): void {
    services.linkOpener
      .openSystemSettings()
      .catch(() => showErrorToast("Couldn't open the settings. Look for Branchline in your phone's Settings app."));
  }

  async function chooseMoreContacts(): Promise<void> {
    try {
      await services.contactSource.presentAccessPicker();
      setState(await loadContacts(services, { shouldPrompt: false }));
    } catch (error) {
      // The system settings offer the same choice.
      services.system.logError('presentAccessPicker failed', error);
      openSystemSettings();
    }
  }

  return {
    state,
    retryLoading: () => setState({ status: 'loading' }),
    openSystemSettings,
    chooseMoreContacts: () => runTask(chooseMoreContacts),
  };
}
