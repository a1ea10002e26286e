import type { ReactElement } from 'react';
import type { SnapshotReason } from '../../domain/backup/backup';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useSnapshots } from '../../hooks/sync/useSnapshots';
import type { Tone } from '../../styles/theme';
import { formatCount } from '../../utils/text';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { BackupRow, formatBackupName } from './BackupRow';
import { LoadStatusRow } from './LoadStatusRow';

const REASON_DISPLAY: Record<SnapshotReason, { description: string; icon: IconName; tone: Tone }> = {
  daily: { description: "Before the day's edits", icon: 'calendar-today-outline', tone: 'accent' },
  import: { description: 'Before an import', icon: 'tray-arrow-down', tone: 'accent' },
  restore: { description: 'Before a restore', icon: 'history', tone: 'accent' },
  merge: { description: 'Before a sync', icon: 'cloud-sync-outline', tone: 'info' },
};

export function SnapshotGroup(): ReactElement {
  const now = useCurrentTime();
  const { status, snapshots, loadSnapshots } = useSnapshots();
  return (
    <RowGroup heading="On this phone">
      {snapshots.map(({ id, reason, createdAt, positionCount }) => {
        const { description, icon, tone } = REASON_DISPLAY[reason];
        const name = formatBackupName(createdAt, now);
        return (
          <BackupRow
            key={id}
            source={{ type: 'snapshot', id, name }}
            icon={icon}
            tone={tone}
            label={name}
            detail={`${description} · ${formatCount(positionCount, 'position')}`}
          />
        );
      })}
      {status !== 'loaded' && <LoadStatusRow status={status} itemsName="snapshots" onRetry={loadSnapshots} />}
      {status === 'loaded' && snapshots.length === 0 && (
        <Row
          icon="cellphone"
          tone="neutral"
          label="No snapshots yet"
          detail="One is saved on each day that you make changes, and before a restore."
        />
      )}
    </RowGroup>
  );
}
