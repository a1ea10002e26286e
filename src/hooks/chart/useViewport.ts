import { useMemo } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../config/chart';
import { clampTransform, type Transform } from '../../domain/chart/viewport';
import type { Rect, Size } from '../../domain/layout/geometry';

/** The pan and zoom of a chart. It lives in shared values, so gestures change it without a React render. */
export interface Viewport {
  /** The part of the canvas that no toolbar covers. */
  size: Size;
  chartBounds: Rect;
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
  scale: SharedValue<number>;
  /** A worklet. */
  getTransform: () => Transform;
  /** A worklet. It clamps `transform`, so that the chart stays in view. */
  setTransform: (transform: Transform) => void;
  animateTo: (transform: Transform) => void;
}

export function useViewport(size: Size, chartBounds: Rect, initialTransform: Transform): Viewport {
  const translateX = useSharedValue(initialTransform.x);
  const translateY = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);

  return useMemo(() => {
    const getTransform = (): Transform => {
      'worklet';
      return { x: translateX.get(), y: translateY.get(), scale: scale.get() };
    };
    const setTransform = (transform: Transform): void => {
      'worklet';
      const clamped = clampTransform(transform, chartBounds, size);
      translateX.set(clamped.x);
      translateY.set(clamped.y);
      scale.set(clamped.scale);
    };
    const animateTo = (transform: Transform): void => {
      const timing = { duration: TRANSITION_DURATION_MS };
      translateX.set(withTiming(transform.x, timing));
      translateY.set(withTiming(transform.y, timing));
      scale.set(withTiming(transform.scale, timing));
    };
    return { size, chartBounds, translateX, translateY, scale, getTransform, setTransform, animateTo };
  }, [size, chartBounds, translateX, translateY, scale]);
}
