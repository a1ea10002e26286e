import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SyncState } from '../../domain/sync/syncState';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useOverwriteToast } from '../../hooks/sync/useOverwriteNotice';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { syncStatusLineStyles } from '../../styles/sync/syncStatusLine.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { formatRelativeDayAndTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { SYNC_ERROR_DISPLAY } from './syncErrorDisplay';

interface StatusDisplay {
  icon: IconName;
  summary: string;
  tone?: 'info' | 'warning' | 'danger';
}

function formatSyncTime(lastSyncAt: number, now: number): string {
  const minuteCount = dayjs(now).diff(lastSyncAt, 'minute');
  if (minuteCount < 1) return 'just now';
  return minuteCount < 60 ? `${formatCount(minuteCount, 'minute')} ago` : formatRelativeDayAndTime(lastSyncAt, now);
}

function getStatusDisplay(state: SyncState, now: number): StatusDisplay {
  const { connected, status, lastError, lastSyncAt, overwrittenEditCount } = state;
  if (!connected) return { icon: 'cellphone-check', summary: 'Saved on this phone' };
  if (lastError) return SYNC_ERROR_DISPLAY[lastError];
  if (status === 'syncing' || lastSyncAt === null) return { icon: 'cloud-sync-outline', summary: 'Syncing…' };
  if (overwrittenEditCount > 0) {
    const summary = `Sync replaced ${formatCount(overwrittenEditCount, 'change')}`;
    return { icon: 'information-outline', summary, tone: 'info' };
  }
  return { icon: 'cloud-check-outline', summary: `Synced ${formatSyncTime(lastSyncAt, now)}` };
}

export function SyncStatusLine(): ReactElement {
  const styles = useStyles(syncStatusLineStyles);
  const { icon, summary, tone } = getStatusDisplay(useSyncState(), useCurrentTime());
  // The Organizations tab stays mounted below every other screen.
  useOverwriteToast();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={15} color={tone ?? 'accent'} />
      <AppText
        variant="detail"
        color={tone ?? 'onSurfaceMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {summary}
      </AppText>
    </View>
  );
}
