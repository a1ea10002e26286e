import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { shareStyles } from '../../styles/share/share.styles';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface MessagePanelProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the page preview when there is no page to show. */
export function MessagePanel({ icon, title, message }: MessagePanelProps): ReactElement {
  const styles = useStyles(shareStyles);
  return (
    <View style={[styles.panel, styles.messagePanel]}>
      <View style={styles.messageIcon}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <AppText variant="label" style={styles.centeredText}>
        {title}
      </AppText>
      <AppText variant="detail" color="onSurfaceVariant" style={styles.centeredText}>
        {message}
      </AppText>
    </View>
  );
}
