import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../hooks/common/useAppTheme';

const REPORT_CARD = { y: 96, width: 62, height: 38, rx: 10, strokeWidth: 2 };

/** In a shorter window, the full size would push the empty state's buttons under the tab bar. */
const MIN_HEIGHT_FOR_FULL_SIZE = 660;

/** A manager with two reports and an open position, for empty states. */
export function ChartIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const scale = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE ? 0.5 : 1;
  return (
    <Svg width={210 * scale} height={166 * scale} viewBox="0 0 210 166" aria-hidden>
      <Circle cx={105} cy={77} r={76} fill={colors.accentContainer} />
      <Path
        d="M105 60V96M34 96V86Q34 78 42 78H168Q176 78 176 86V96"
        fill="none"
        stroke={colors.accentOutline}
        strokeWidth={3}
      />
      <Rect x={70} y={22} width={70} height={40} rx={10} fill={colors.accent} />
      <Rect {...REPORT_CARD} x={3} fill={colors.surface} stroke={colors.accentOutline} />
      <Rect {...REPORT_CARD} x={74} fill={colors.surface} stroke={colors.accentOutline} />
      <Rect
        {...REPORT_CARD}
        x={145}
        fill={colors.warningContainer}
        stroke={colors.warningOutline}
        strokeDasharray="5 4"
      />
      <G strokeLinecap="round" strokeWidth={4}>
        <Path d="M87 37H123M94 47H116" stroke={colors.onAccent} />
        <Path d="M19 110H49M25 120H43M90 110H120M96 120H114" stroke={colors.connector} />
        <Path d="M176 108V122M169 115H183" stroke={colors.warning} strokeWidth={3} />
      </G>
    </Svg>
  );
}
