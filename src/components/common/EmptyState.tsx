import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { useIsKeyboardVisible } from '../../hooks/common/useIsKeyboardVisible';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { emptyStateStyles } from '../../styles/common/emptyState.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  /** An icon name, drawn in a tinted circle, or an illustration. */
  graphic: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

function IconCircle({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(emptyStateStyles);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={44} color={foreground} />
    </View>
  );
}

/** Fills a screen or sheet that is empty, has no search results or has failed. */
export function EmptyState({ graphic, tone = 'accent', title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles(emptyStateStyles);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const showsGraphic = !isKeyboardVisible && !isShortWindow && !isLargeText;
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {showsGraphic && (typeof graphic === 'string' ? <IconCircle icon={graphic} tone={tone} /> : graphic)}
      <AppText role="heading" variant="headline" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onSurfaceMuted" style={styles.text}>
        {message}
      </AppText>
      {!!children && <View style={isShortWindow ? styles.inlineActions : styles.actions}>{children}</View>}
    </ScrollView>
  );
}
