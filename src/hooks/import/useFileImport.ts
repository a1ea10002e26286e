import { EDIT_ERROR_MESSAGES } from '../../domain/editing/editErrorMessages';
import { describeImportedChanges } from '../../domain/import/describeImportedChanges';
import { describeImportError, IMPORT_ERROR_TITLE, type ImportError } from '../../domain/import/importErrors';
import { parseJsonImport } from '../../domain/import/parseJsonImport';
import { isJsonFile, readFileText } from '../../domain/import/readFileText';
import { useBusyTask } from '../common/useBusyTask';
import { useDialogs } from '../common/useDialogs';
import { useSession } from '../common/useSession';
import { useStackNavigation } from '../common/useStackNavigation';

interface FileImport {
  isImporting: boolean;
  /** Lets the user pick a file. A JSON document is imported at once; a spreadsheet opens its preview. */
  importFile: () => Promise<void>;
}

export function useFileImport(): FileImport {
  const { services, backups } = useSession();
  const navigation = useStackNavigation();
  const { showAlert } = useDialogs();
  const { isBusy, runTask } = useBusyTask();

  function showImportError(error: ImportError): void {
    showAlert({ title: IMPORT_ERROR_TITLE, message: describeImportError(error) });
  }

  async function importJson(text: string): Promise<void> {
    const result = parseJsonImport(text);
    if (!result.ok) return showImportError(result.error);
    try {
      showAlert(describeImportedChanges(await backups.applyImport(result.records)));
    } catch (error) {
      services.system.logError('Import transaction failed', error);
      showAlert({ title: IMPORT_ERROR_TITLE, message: EDIT_ERROR_MESSAGES.writeFailed });
    }
  }

  async function importFile(): Promise<void> {
    const file = await services.filePicker.pickFile().catch((error: unknown) => {
      services.system.logError('File picker failed', error);
      showImportError({ code: 'readFailed' });
    });
    if (!file) return;
    const result = await readFileText(file);
    if (!result.ok) showImportError(result.error);
    else if (isJsonFile(file.name, result.text)) await importJson(result.text);
    else navigation.navigate('SpreadsheetImport', { fileName: file.name, text: result.text });
  }

  return { isImporting: isBusy, importFile: () => runTask(importFile) };
}
