import { useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_SCALE, MIN_DETAIL_SCALE } from '../../config/chart';
import { getFitZoom } from '../../domain/chart/framing';
import { alignPoints, clampToRange, getPanRanges, toChartPoint, type Range } from '../../domain/chart/viewport';
import type { Point } from '../../domain/layout/geometry';
import type { CardDrag } from './useCardDrag';
import type { Viewport } from './useViewport';

/**
 * Pinch around the focal point, and pan with momentum. The pan pauses while a card is dragged. `onSettled` runs when
 * the momentum has ended.
 */
export function usePanZoomGesture(
  viewport: Viewport,
  { draggedId, gesture: dragGesture }: CardDrag,
  onSettled: () => void,
): SimultaneousGesture {
  const movingAxisCount = useSharedValue(0);
  // The drop can clear `draggedId` before the pan ends.
  const hasDraggedCard = useSharedValue(false);
  const pinchCenter = useSharedValue<Point | null>(null);

  return useMemo(() => {
    const { size, chartBounds, translateX, translateY, getTransform, setTransform } = viewport;
    const fitZoom = getFitZoom(chartBounds, size);
    const scaleRange: Range = [Math.min(fitZoom.scale, MIN_DETAIL_SCALE), MAX_SCALE];

    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      // The event's own focal point jumps to the remaining finger when the other one lifts.
      .onTouchesMove((event) => {
        const [first, second] = event.allTouches;
        if (first && second) pinchCenter.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onFinalize(() => pinchCenter.set(null))
      .onChange((event) => {
        const transform = getTransform();
        // A trackpad pinch has no touches.
        const focalPoint = pinchCenter.get() ?? { x: event.focalX, y: event.focalY };
        const scale = clampToRange(transform.scale * event.scaleChange, scaleRange);
        const zoom = { scale, scaleY: Math.max(scale, Math.min(fitZoom.scaleY, MIN_DETAIL_SCALE)) };
        setTransform(alignPoints(toChartPoint(focalPoint, transform), focalPoint, zoom));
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
      // A long press on empty canvas lifts no card, and must still be able to pan.
      .simultaneousWithExternalGesture(dragGesture)
      .onBegin(() => {
        hasDraggedCard.set(false);
        if (movingAxisCount.get() === 0) return;
        movingAxisCount.set(0);
        cancelAnimation(translateX);
        cancelAnimation(translateY);
      })
      .onChange((event) => {
        if (draggedId.get() !== null) hasDraggedCard.set(true);
        if (hasDraggedCard.get()) return;
        const transform = getTransform();
        setTransform({ ...transform, x: transform.x + event.changeX, y: transform.y + event.changeY });
      })
      .onEnd((event) => {
        if (hasDraggedCard.get()) return;
        const ranges = getPanRanges(chartBounds, size, getTransform());
        movingAxisCount.set(2);
        translateX.set(withDecay({ velocity: event.velocityX, clamp: ranges.x }, handleDecayEnd));
        translateY.set(withDecay({ velocity: event.velocityY, clamp: ranges.y }, handleDecayEnd));
      });

    return Gesture.Simultaneous(pinch, pan);
  }, [viewport, draggedId, dragGesture, hasDraggedCard, movingAxisCount, pinchCenter, onSettled]);
}
