import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { badgeStyles } from '../../styles/common/badges.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Tag({ label, tone, icon }: TagProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(badgeStyles);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="tag" color={foreground} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
