import { useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_SCALE, MIN_DETAIL_SCALE } from '../../config/chart';
import { getFitScale } from '../../domain/chart/framing';
import { alignPoints, clampToRange, getPanRanges, toChartPoint, type Range } from '../../domain/chart/viewport';
import type { Viewport } from './useViewport';

/**
 * Pinch around the focal point, and pan with momentum. Both pause while `draggedId` holds a card. `onSettled` runs when
 * the momentum has ended.
 */
export function usePanZoomGesture(
  viewport: Viewport,
  draggedId: SharedValue<string | null>,
  onSettled: () => void,
): SimultaneousGesture {
  const movingAxisCount = useSharedValue(0);

  return useMemo(() => {
    const { size, chartBounds, translateX, translateY, getTransform, setTransform } = viewport;
    const scaleRange: Range = [Math.min(getFitScale(chartBounds, size), MIN_DETAIL_SCALE), MAX_SCALE];

    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onChange((event) => {
        // When one finger lifts, iOS reports the other finger as the focal point.
        if (draggedId.get() !== null || event.numberOfPointers === 1) return;
        const transform = getTransform();
        const focalPoint = { x: event.focalX, y: event.focalY };
        const scale = clampToRange(transform.scale * event.scaleChange, scaleRange);
        setTransform(alignPoints(toChartPoint(focalPoint, transform), focalPoint, scale));
      });

    const handleDecayEnd = (isFinished?: boolean): void => {
      'worklet';
      if (!isFinished) return;
      movingAxisCount.set(movingAxisCount.get() - 1);
      if (movingAxisCount.get() === 0) scheduleOnRN(onSettled);
    };

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .averageTouches(true)
      .onBegin(() => {
        if (movingAxisCount.get() === 0) return;
        movingAxisCount.set(0);
        cancelAnimation(translateX);
        cancelAnimation(translateY);
      })
      .onChange((event) => {
        if (draggedId.get() !== null) return;
        const { x, y, scale } = getTransform();
        setTransform({ x: x + event.changeX, y: y + event.changeY, scale });
      })
      .onEnd((event) => {
        if (draggedId.get() !== null) return;
        const ranges = getPanRanges(chartBounds, size, getTransform().scale);
        movingAxisCount.set(2);
        translateX.set(withDecay({ velocity: event.velocityX, clamp: ranges.x }, handleDecayEnd));
        translateY.set(withDecay({ velocity: event.velocityY, clamp: ranges.y }, handleDecayEnd));
      });

    return Gesture.Simultaneous(pinch, pan);
  }, [viewport, draggedId, movingAxisCount, onSettled]);
}
