import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { feedbackStyles } from '../../styles/common/feedback.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE } from '../../styles/typography';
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
  /** Spans the screen below its header. It does not scroll away, so its font scale is limited. */
  isPinned?: boolean;
}

export function Banner({ tone, icon, message, action, isFlush, isPinned }: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(feedbackStyles);
  const isStacked = useIsLargeText() && !isPinned;
  const maxFontScale = isPinned ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE;
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, (isFlush || isPinned) && styles.flushBanner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={isStacked ? styles.stackedContent : styles.content}>
        <AppText
          variant="control"
          maxFontSizeMultiplier={maxFontScale}
          color={foreground}
          style={[styles.message, !isStacked && styles.inlineMessage]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText
              variant="controlStrong"
              maxFontSizeMultiplier={maxFontScale}
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
