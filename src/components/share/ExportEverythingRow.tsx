import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useBackupExport } from '../../hooks/share/useBackupExport';
import { useFileDelivery } from '../../hooks/share/useFileDelivery';
import { Row } from '../common/Row';

export function ExportEverythingRow(): ReactElement {
  const backup = useBackupExport();
  const { activeMethod, deliverFile } = useFileDelivery();
  const isBusy = activeMethod !== null;
  return (
    <Row
      icon="tray-arrow-up"
      label="Export everything"
      detail={backup.isEmpty ? 'Nothing to export yet' : 'A complete backup, with notes'}
      disabled={backup.isEmpty}
      hasChevron={!isBusy}
      trailing={isBusy && <ActivityIndicator size={18} />}
      onPress={() => deliverFile('share', backup.createContent)}
    />
  );
}
