import { useCallback, useEffect } from 'react';
import { useFrameCallback, type FrameInfo, type SharedValue } from 'react-native-reanimated';
import { getEdgePanSpeed } from '../../domain/chart/viewport';
import type { Point, Size } from '../../domain/layout/geometry';
import type { Viewport } from './useViewport';

/** Limits the jump after a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

/** While `isActive`, pans the chart on each frame in which `pointer` is near an edge of a canvas of `size`. */
export function useEdgePan(
  { getTransform, setTransform }: Viewport,
  size: Size,
  pointer: SharedValue<Point | null>,
  isActive: boolean,
): void {
  const panOneFrame = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      const screenPoint = pointer.get();
      if (!screenPoint) return;
      const duration = Math.min(frame.timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
      const transform = getTransform();
      setTransform({
        ...transform,
        x: transform.x + getEdgePanSpeed(screenPoint.x, size.width) * duration,
        y: transform.y + getEdgePanSpeed(screenPoint.y, size.height) * duration,
      });
    },
    [size, getTransform, setTransform, pointer],
  );
  const frameCallback = useFrameCallback(panOneFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
