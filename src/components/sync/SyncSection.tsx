import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { SyncState } from '../../domain/sync/syncState';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useStackNavigation } from '../../hooks/common/useStackNavigation';
import { describeOverwrittenEdits } from '../../hooks/sync/useOverwriteNotice';
import { useSyncActions } from '../../hooks/sync/useSyncActions';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { formatRelativeDayAndTime } from '../../utils/dates';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SYNC_ERROR_DISPLAY } from './syncErrorDisplay';

function describeConnection({ connected, status, lastSyncAt }: SyncState, now: number): string {
  if (!connected) return 'Not connected';
  if (status === 'syncing') return 'Syncing…';
  return lastSyncAt === null ? 'Not synced yet' : `Synced ${formatRelativeDayAndTime(lastSyncAt, now)}`;
}

export function SyncSection(): ReactElement {
  const navigation = useStackNavigation();
  const now = useCurrentTime();
  const state = useSyncState();
  const actions = useSyncActions();
  const { isAvailable, connected, status, lastError, overwrittenEditCount } = state;
  const error = lastError && SYNC_ERROR_DISPLAY[lastError];

  function renderControl(): ReactElement {
    if (actions.isChangingConnection || status === 'syncing')
      return <ActivityIndicator aria-label="Waiting for Dropbox" size={18} />;
    if (connected) return <Chip label="Sync now" onPress={actions.syncNow} />;
    return <Chip label="Connect" onPress={actions.connect} />;
  }

  return (
    <RowGroup
      heading="Sync and backup"
      footnote={
        isAvailable && !connected ? 'Connect Dropbox to back up your charts and use them on other devices.' : undefined
      }
    >
      <>
        <Row
          icon="dropbox"
          tone={isAvailable ? 'info' : 'neutral'}
          label="Dropbox"
          detail={isAvailable ? describeConnection(state, now) : 'Sync is unavailable in this version of the app'}
          trailing={isAvailable && renderControl()}
        />
        {error && (
          <Banner
            isFlush
            tone={error.tone}
            icon={error.icon}
            message={error.message}
            action={error.action && { label: error.action.label, onPress: actions[error.action.name] }}
          />
        )}
        {overwrittenEditCount > 0 && (
          <Banner
            isFlush
            tone="info"
            icon="information-outline"
            message={describeOverwrittenEdits(overwrittenEditCount)}
            action={{ label: 'Review', onPress: () => navigation.navigate('Restore') }}
          />
        )}
      </>
      <Row icon="history" label="Restore from backup" hasChevron onPress={() => navigation.navigate('Restore')} />
      {connected && <Row icon="link-variant-off" tone="neutral" label="Disconnect" onPress={actions.disconnect} />}
    </RowGroup>
  );
}
