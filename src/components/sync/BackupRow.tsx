import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { useBackupLoader, type BackupSource } from '../../hooks/sync/useBackupLoader';
import { formatRelativeDayAndTime } from '../../utils/dates';
import { Row, type RowProps } from '../common/Row';
import { RestoreSheet } from './RestoreSheet';

/** Names a snapshot or a revision by its time: `Today at 8:12 AM`. */
export function formatBackupName(createdAt: number, now: number): string {
  return formatRelativeDayAndTime(createdAt, now).replace(/^./, (letter) => letter.toUpperCase());
}

interface BackupRowProps extends Pick<RowProps, 'icon' | 'tone' | 'label' | 'detail'> {
  source: BackupSource;
}

/** A row that loads the backup at `source` and opens its preview. */
export function BackupRow({ source, ...rowProps }: BackupRowProps): ReactElement {
  const openSheet = useOpenSheet();
  const { isLoading, loadBackup } = useBackupLoader((backup) => openSheet(<RestoreSheet {...backup} />));
  return (
    <Row
      {...rowProps}
      trailing={isLoading && <ActivityIndicator size={20} />}
      hasChevron={!isLoading}
      onPress={() => loadBackup(source)}
    />
  );
}
