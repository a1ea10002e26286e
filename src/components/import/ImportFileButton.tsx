import type { ReactElement } from 'react';
import { useFileImport } from '../../hooks/import/useFileImport';
import { Button } from '../common/Button';

export function ImportFileButton({ label = 'Import a file' }: { label?: string }): ReactElement {
  const { isImporting, importFile } = useFileImport();
  return <Button label={label} variant="secondary" icon="tray-arrow-down" isBusy={isImporting} onPress={importFile} />;
}
