import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Point } from '../../domain/layout/geometry';
import { useStyles } from '../../hooks/common/useAppTheme';
import { chartCardStyles } from '../../styles/chart/chartCard.styles';

interface LiftedCardProps extends Point {
  dragOffset: DerivedValue<Point>;
  children: ReactNode;
}

/** The copy of a card that follows the finger. It is a little smaller, so the target's ring shows around it. */
export function LiftedCard({ x, y, dragOffset, children }: LiftedCardProps): ReactElement {
  const styles = useStyles(chartCardStyles);
  const dragStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    return {
      transform: [{ translateX: x + offset.x }, { translateY: y + offset.y }, { rotate: '-4deg' }, { scale: 0.94 }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.placement, styles.lifted, dragStyle]}>
      {children}
    </Animated.View>
  );
}
