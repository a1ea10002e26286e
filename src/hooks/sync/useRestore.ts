import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { BackupRecords } from '../../domain/backup/backup';
import { previewRestore, type RestorePreview } from '../../domain/backup/restoreBackup';
import { EDIT_ERROR_MESSAGES } from '../../domain/editing/editErrorMessages';
import type { Dataset } from '../../domain/records/dataset';
import { showErrorToast, showToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useSession } from '../common/useSession';
import { useCloseSheet } from '../common/useSheets';

interface Restore {
  preview: RestorePreview;
  isRestoring: boolean;
  confirmRestore: () => Promise<void>;
}

export function useRestore(backup: BackupRecords): Restore {
  const { services, store, backups } = useSession();
  const closeSheet = useCloseSheet();
  const { isBusy, runTask } = useBusyTask();
  // The preview follows merges until the user confirms, and then stays as it is while the sheet closes.
  const [confirmedDataset, setConfirmedDataset] = useState<Dataset | null>(null);
  const dataset = useStore(store.state, (state) => confirmedDataset ?? state.dataset);
  const preview = useMemo(() => previewRestore(dataset, backup), [dataset, backup]);

  async function confirmRestore(): Promise<void> {
    setConfirmedDataset(dataset);
    try {
      await backups.applyRestore(backup);
      closeSheet();
      showToast('Backup restored');
    } catch (error) {
      setConfirmedDataset(null);
      services.system.logError('Restore transaction failed', error);
      showErrorToast(EDIT_ERROR_MESSAGES.writeFailed);
    }
  }

  return { preview, isRestoring: isBusy, confirmRestore: () => runTask(confirmRestore) };
}
