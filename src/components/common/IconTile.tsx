import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { badgeStyles } from '../../styles/common/badges.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(badgeStyles);
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
    </View>
  );
}
