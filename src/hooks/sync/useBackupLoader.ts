import type { BackupRecords } from '../../domain/backup/backup';
import { describeImportError } from '../../domain/import/importErrors';
import { parseJsonImport } from '../../domain/import/parseJsonImport';
import { readFileText } from '../../domain/import/readFileText';
import type { BackupResult } from '../../services/backup/BackupService';
import { SyncError } from '../../services/sync/SyncError';
import { useBusyTask } from '../common/useBusyTask';
import { useDialogs } from '../common/useDialogs';
import { useSession } from '../common/useSession';

export type BackupSource =
  { type: 'snapshot'; id: number; name: string } | { type: 'revision'; rev: string; name: string } | { type: 'file' };

export interface LoadedBackup {
  name: string;
  records: BackupRecords;
}

interface BackupLoader {
  isLoading: boolean;
  loadBackup: (source: BackupSource) => Promise<void>;
}

/** Reads and validates a backup, then calls `onLoad` or tells the user why it cannot be opened. */
export function useBackupLoader(onLoad: (backup: LoadedBackup) => void): BackupLoader {
  const { services, backups } = useSession();
  const { showAlert } = useDialogs();
  const { isBusy, runTask } = useBusyTask();

  function showFailure(message: string): void {
    void showAlert({ title: "Couldn't open this backup", message });
  }

  function handleResult(name: string, result: BackupResult): void {
    if (!result) showFailure('It is no longer available.');
    else if (!result.ok) showFailure(describeImportError(result.error));
    else onLoad({ name, records: result.records });
  }

  function handleError(error: unknown): void {
    if (error instanceof SyncError) {
      showFailure("It couldn't be downloaded from Dropbox. Check your connection and try again.");
    } else {
      services.system.logError('Reading a backup failed', error);
      showFailure("It couldn't be read. Please try again.");
    }
  }

  async function loadBackup(source: BackupSource): Promise<void> {
    if (source.type === 'snapshot') return handleResult(source.name, await backups.readSnapshot(source.id));
    if (source.type === 'revision') return handleResult(source.name, await backups.readRevision(source.rev));
    const file = await services.filePicker.pickFile();
    if (!file) return;
    const result = await readFileText(file);
    handleResult(file.name, result.ok ? parseJsonImport(result.text) : result);
  }

  return { isLoading: isBusy, loadBackup: (source) => runTask(() => loadBackup(source).catch(handleError)) };
}
