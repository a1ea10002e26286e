import { useState } from 'react';
import { createMailUrl } from '../../domain/people/contactUrls';
import { showErrorToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useServices } from '../common/useSession';
import { useCloseSheet } from '../common/useSheets';

interface TeamEmail {
  isBusy: boolean;
  /** True once an attempt has found neither a mail account nor a mail app. */
  isMailUnavailable: boolean;
  composeMail: () => void;
  shareAddresses: () => void;
}

export function useTeamEmail(emails: string[], subject: string): TeamEmail {
  const { mailComposer, linkOpener, fileExporter, system } = useServices();
  const closeSheet = useCloseSheet();
  const { isBusy, runTask } = useBusyTask();
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);

  async function composeMail(): Promise<void> {
    try {
      const isComposed = await mailComposer.composeMail({ recipients: emails, subject });
      // The iOS composer needs an account in Apple Mail. A mailto URL also reaches other mail apps.
      if (!isComposed) await linkOpener.openUrl(`${createMailUrl(emails)}?subject=${encodeURIComponent(subject)}`);
      closeSheet();
    } catch {
      setIsMailUnavailable(true);
    }
  }

  async function shareAddresses(): Promise<void> {
    try {
      const file = await fileExporter.writeTextFile('Team addresses.txt', 'text/plain', emails.join(', '));
      await fileExporter.shareFile(file);
    } catch (error) {
      system.logError('Sharing the team addresses failed', error);
      showErrorToast("Couldn't share the addresses. Try again.");
    }
  }

  return {
    isBusy,
    isMailUnavailable,
    composeMail: () => runTask(composeMail),
    shareAddresses: () => runTask(shareAddresses),
  };
}
