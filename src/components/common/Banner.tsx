import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { feedbackStyles } from '../../styles/common/feedback.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Removes the corner radius, for a banner inside a `RowGroup`. */
  isFlush?: boolean;
}

export function Banner({ tone, icon, message, action, isFlush }: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(feedbackStyles);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, isFlush && styles.flushBanner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <AppText variant="control" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="controlStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
