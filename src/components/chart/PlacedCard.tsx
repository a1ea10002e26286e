import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../config/chart';
import { formatHolderName } from '../../domain/records/positionText';
import type { Person, Position } from '../../domain/records/schemas';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { chartCardStyles } from '../../styles/chart/chartCard.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { formatCount } from '../../utils/text';
import { getExpansionAction } from '../common/expansionAction';
import type { TagProps } from '../common/Tag';
import { ChartCard } from './ChartCard';

const MOVE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: TRANSITION_DURATION_MS,
};

interface PlacedCardProps {
  position: Position;
  holder: Person | undefined;
  x: number;
  y: number;
  reportCount: number;
  isExpanded: boolean;
  highlightAllOpen: boolean;
  /** Draws a ring around a found card or a drop target. */
  haloTone: Tone | undefined;
  isDimmed: boolean;
  mark: TagProps | undefined;
  onPress: (position: Position) => void;
  onToggle: (position: Position) => void;
}

/** A card at its chart coordinates. Touches go to the canvas's gestures; screen readers use the actions here. */
export const PlacedCard = memo(function PlacedCard(props: PlacedCardProps): ReactElement {
  const { position, holder, x, y, reportCount, isExpanded, highlightAllOpen, haloTone, isDimmed, mark } = props;
  const { colors } = useAppTheme();
  const styles = useStyles(chartCardStyles);
  const isMotionReduced = useReducedMotion();
  const halo = haloTone && TONE_COLORS[haloTone];
  const hasReports = reportCount > 0;
  const labelParts = [
    position.title,
    formatHolderName(holder),
    hasReports && formatCount(reportCount, 'direct report'),
    mark?.label,
  ];
  const toggleActions = hasReports ? [getExpansionAction(isExpanded)] : [];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') props.onPress(position);
    else props.onToggle(position);
  }

  return (
    <Animated.View
      testID="chart-card"
      accessible
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-expanded={hasReports ? isExpanded : undefined}
      accessibilityActions={[{ name: 'activate', label: 'Open' }, ...toggleActions]}
      onAccessibilityTap={() => props.onPress(position)}
      onAccessibilityAction={handleAccessibilityAction}
      style={[
        styles.placement,
        isDimmed && styles.dimmed,
        { transform: [{ translateX: x }, { translateY: y }] },
        !isMotionReduced && MOVE_TRANSITION,
      ]}
    >
      {halo && (
        <View
          style={[styles.halo, { borderColor: colors[halo.foreground], backgroundColor: colors[halo.background] }]}
        />
      )}
      <ChartCard
        title={position.title}
        holder={holder}
        positionStyle={position.style}
        highlightAllOpen={highlightAllOpen}
        reportCount={reportCount}
        isExpanded={isExpanded}
        mark={mark}
      />
    </Animated.View>
  );
});
