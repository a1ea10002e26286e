import type { ReactElement } from 'react';
import { formatRecordNames } from '../../domain/backup/formatRecordNames';
import { countRecords, formatRecordCounts } from '../../domain/records/recordCounts';
import type { LoadedBackup } from '../../hooks/sync/useBackupLoader';
import { useRestore } from '../../hooks/sync/useRestore';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { formatNumber } from '../../utils/text';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { RowGroup, SectionHeading } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { StatStrip } from '../common/StatStrip';

const CHANGE_GROUPS = [
  { key: 'removed', heading: 'Will be removed', icon: 'minus', tone: 'danger' },
  { key: 'changed', heading: 'Will be changed back', icon: 'undo-variant', tone: 'info' },
  { key: 'added', heading: 'Will be brought back', icon: 'plus', tone: 'accent' },
] as const;

const SNAPSHOT_NOTE = 'What you have now is saved as a snapshot first, so you can go back.';

export function RestoreSheet({ name, records }: LoadedBackup): ReactElement {
  const { connected } = useSyncState();
  const { preview, isRestoring, confirmRestore } = useRestore(records);
  const counts = countRecords(preview.restored);
  const groups = CHANGE_GROUPS.map((group) => ({
    ...group,
    label: formatRecordCounts(countRecords(preview[group.key])),
  })).filter(({ label }) => label !== '');
  const hasChanges = groups.length > 0;

  return (
    <Sheet
      icon="history"
      title="Restore this backup?"
      subtitle={name}
      footer={
        <Button label="Restore" icon="history" disabled={!hasChanges} isBusy={isRestoring} onPress={confirmRestore} />
      }
    >
      <SectionHeading title="In this backup" />
      <StatStrip
        stats={[
          { label: 'Organizations', value: formatNumber(counts.organizations) },
          { label: 'Positions', value: formatNumber(counts.positions) },
          { label: 'People', value: formatNumber(counts.people) },
        ]}
      />
      {groups.map(({ key, heading, icon, tone, label }) => (
        <RowGroup key={key} heading={heading}>
          <Row leading={<IconTile icon={icon} tone={tone} />} label={label} detail={formatRecordNames(preview[key])} />
        </RowGroup>
      ))}
      {hasChanges ? (
        <Banner
          tone="info"
          icon="information-outline"
          message={connected ? `${SNAPSHOT_NOTE} The restore also syncs to your other devices.` : SNAPSHOT_NOTE}
        />
      ) : (
        <Banner tone="accent" icon="check-circle-outline" message="This backup matches what you have now." />
      )}
    </Sheet>
  );
}
