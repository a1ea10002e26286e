import type { FileChooser, Page } from '@playwright/test';
import { tapButton } from './previewPage';

/** Taps "Import a file" and answers the file picker with `file`, a path or an in-memory file. */
export async function chooseImportFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Import a file')]);
  await fileChooser.setFiles(file);
}
