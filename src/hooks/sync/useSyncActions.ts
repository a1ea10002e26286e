import { getSyncErrorCode } from '../../services/sync/SyncError';
import { showErrorToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useDialogs } from '../common/useDialogs';
import { useSession } from '../common/useSession';

export type SyncActionName = 'connect' | 'disconnect' | 'syncNow' | 'replaceRemoteFile' | 'resolveAccountConflict';

interface SyncActions extends Record<SyncActionName, () => Promise<void>> {
  isChangingConnection: boolean;
}

export function useSyncActions(): SyncActions {
  const { services, sync } = useSession();
  const { chooseOption, confirmAction } = useDialogs();
  const { isBusy, runTask } = useBusyTask();

  function handleConnectError(error: unknown): void {
    if (getSyncErrorCode(error) === 'offline') {
      showErrorToast("Couldn't reach Dropbox. Check your connection and try again.");
    } else {
      services.system.logError('Connecting to Dropbox failed', error);
      showErrorToast("Couldn't connect to Dropbox. Please try again.");
    }
  }

  function handleDisconnectError(error: unknown): void {
    services.system.logError('Disconnecting from Dropbox failed', error);
    showErrorToast("Couldn't finish disconnecting. Please try again.");
  }

  function disconnectAccount(): Promise<void> {
    return runTask(() => sync.disconnect().catch(handleDisconnectError));
  }

  return {
    isChangingConnection: isBusy,
    connect: () => runTask(() => sync.connect().catch(handleConnectError)),
    syncNow: () => sync.requestSync(),

    async disconnect() {
      const isConfirmed = await confirmAction({
        title: 'Disconnect Dropbox?',
        message: 'Your charts and people stay on this phone and in Dropbox, but changes will no longer sync.',
        confirmLabel: 'Disconnect Dropbox',
        isDestructive: true,
      });
      if (isConfirmed) await disconnectAccount();
    },

    async replaceRemoteFile() {
      const isConfirmed = await confirmAction({
        title: 'Replace the file in Dropbox?',
        message:
          'The damaged file will be replaced with the charts and people on this phone. Your other devices will add theirs when they next sync.',
        confirmLabel: 'Replace file',
        isDestructive: true,
      });
      if (isConfirmed) await sync.resolveConflict('unreadableRemote');
    },

    async resolveAccountConflict() {
      const choice = await chooseOption({
        title: 'Combine with this account?',
        message:
          'This phone last synced with a different Dropbox account. Combining puts the charts and people of both on this phone and in this account.',
        options: [
          { label: 'Combine', variant: 'primary', value: 'merge' },
          { label: 'Disconnect Dropbox', variant: 'secondary', value: 'disconnect' },
        ] as const,
        cancelLabel: 'Decide later',
      });
      if (choice === 'merge') await sync.resolveConflict('differentAccount');
      if (choice === 'disconnect') await disconnectAccount();
    },
  };
}
