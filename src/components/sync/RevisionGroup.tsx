import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useRevisions } from '../../hooks/sync/useRevisions';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { formatNumber } from '../../utils/text';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { BackupRow, formatBackupName } from './BackupRow';

export function RevisionGroup(): ReactElement {
  const now = useCurrentTime();
  const { lastError } = useSyncState();
  const { status, revisions, hasMore, loadNextPage } = useRevisions();
  return (
    <RowGroup heading="In Dropbox" footnote="Dropbox keeps earlier versions for 30 days, or longer on some plans.">
      {revisions.map(({ rev, createdAt, byteCount }, index) => {
        const name = formatBackupName(createdAt, now);
        return (
          <BackupRow
            key={rev}
            source={{ type: 'revision', rev, name }}
            icon="dropbox"
            tone="info"
            label={name}
            detail={`${index === 0 ? 'Latest' : 'Earlier'} version · ${formatNumber(Math.ceil(byteCount / 1024))} KB`}
          />
        );
      })}
      {status === 'loading' && (
        <Row icon="dropbox" tone="neutral" label="Loading versions…" trailing={<ActivityIndicator size={20} />} />
      )}
      {status === 'failed' && (
        <Row
          icon="cloud-off-outline"
          tone="warning"
          label="Couldn't load versions"
          detail={lastError === 'unauthorized' ? 'Reconnect Dropbox in Settings.' : 'Check your connection.'}
          trailing={<Chip label="Retry" onPress={loadNextPage} />}
        />
      )}
      {status === 'loaded' && hasMore && (
        <Row icon="chevron-down" tone="neutral" label="Show older versions" onPress={loadNextPage} />
      )}
      {status === 'loaded' && revisions.length === 0 && (
        <Row icon="dropbox" tone="neutral" label="No versions yet" detail="Each sync with changes adds one." />
      )}
    </RowGroup>
  );
}
