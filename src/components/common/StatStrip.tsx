import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../config/colorTokens';
import { useStyles } from '../../hooks/common/useAppTheme';
import { statStripStyles } from '../../styles/common/statStrip.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles(statStripStyles);
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, color = 'accent' }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.dividedStat]}
        >
          <AppText variant="headline" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
