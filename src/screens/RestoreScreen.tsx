import type { ReactElement } from 'react';
import { Banner } from '../components/common/Banner';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { BackupRow } from '../components/sync/BackupRow';
import { RevisionGroup } from '../components/sync/RevisionGroup';
import { SnapshotGroup } from '../components/sync/SnapshotGroup';
import { describeOverwrittenEdits, useDismissOverwriteNotice } from '../hooks/sync/useOverwriteNotice';
import { useSyncState } from '../hooks/sync/useSyncState';

export function RestoreScreen(): ReactElement {
  const { connected, overwrittenEditCount } = useSyncState();
  const dismissOverwriteNotice = useDismissOverwriteNotice();
  return (
    <Screen header={<ScreenHeader title="Restore from backup" subtitle="Choose one to preview" />} isScrollable>
      {overwrittenEditCount > 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          message={`${describeOverwrittenEdits(overwrittenEditCount)} Your version is in the "Before a sync" snapshot.`}
          action={{ label: 'Dismiss', onPress: dismissOverwriteNotice }}
        />
      )}
      <RowGroup heading="From a file">
        <BackupRow
          source={{ type: 'file' }}
          icon="file-restore-outline"
          label="Choose a backup file"
          detail='Made with "Export everything"'
        />
      </RowGroup>
      <SnapshotGroup />
      {connected && <RevisionGroup />}
    </Screen>
  );
}
