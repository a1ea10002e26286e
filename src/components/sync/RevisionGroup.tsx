import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useRevisions } from '../../hooks/sync/useRevisions';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { formatNumber } from '../../utils/text';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { BackupRow, formatBackupName } from './BackupRow';
import { LoadStatusRow } from './LoadStatusRow';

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
      {status !== 'loaded' && (
        <LoadStatusRow
          status={status}
          itemsName="versions"
          failureDetail={lastError === 'unauthorized' ? 'Reconnect Dropbox in Settings.' : 'Check your connection.'}
          onRetry={loadNextPage}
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
