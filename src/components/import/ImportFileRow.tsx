import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useFileImport } from '../../hooks/import/useFileImport';
import { Row } from '../common/Row';

const LABEL = 'Import a file';

export function ImportFileRow(): ReactElement {
  const { isImporting, importFile } = useFileImport();
  return (
    <Row
      icon="tray-arrow-down"
      label={LABEL}
      detail="A CSV spreadsheet or a Branchline file"
      accessibilityLabel={LABEL}
      trailing={isImporting && <ActivityIndicator size={18} />}
      hasChevron={!isImporting}
      onPress={importFile}
    />
  );
}
