import { useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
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
  /** For animated styles and reactions. It lags behind `getTransform` until the end of the frame. */
  transform: DerivedValue<Transform>;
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
  const scaleY = useSharedValue(initialTransform.scaleY);
  const transform = useDerivedValue(() => ({
    x: translateX.get(),
    y: translateY.get(),
    scale: scale.get(),
    scaleY: scaleY.get(),
  }));

  return useMemo(() => {
    const getTransform = (): Transform => {
      'worklet';
      return { x: translateX.get(), y: translateY.get(), scale: scale.get(), scaleY: scaleY.get() };
    };
    const setTransform = (target: Transform): void => {
      'worklet';
      const clamped = clampTransform(target, chartBounds, size);
      translateX.set(clamped.x);
      translateY.set(clamped.y);
      scale.set(clamped.scale);
      scaleY.set(clamped.scaleY);
    };
    const animateTo = (target: Transform): void => {
      const timing = { duration: TRANSITION_DURATION_MS };
      translateX.set(withTiming(target.x, timing));
      translateY.set(withTiming(target.y, timing));
      scale.set(withTiming(target.scale, timing));
      scaleY.set(withTiming(target.scaleY, timing));
    };
    return { size, chartBounds, translateX, translateY, transform, getTransform, setTransform, animateTo };
  }, [size, chartBounds, translateX, translateY, scale, scaleY, transform]);
}
