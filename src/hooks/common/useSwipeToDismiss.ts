import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
/** A dismissed sheet is gone after this delay. One that asks for confirmation moves back up. */
const RETURN_DELAY_MS = 250;

/** Lets a sheet follow a downward swipe, and calls `onDismiss` if the swipe is long or fast. */
export function useSwipeToDismiss(onDismiss: () => void): { gesture: PanGesture; style: AnimatedStyle<ViewStyle> } {
  const offset = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(ACTIVATION_DISTANCE)
        .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
          const shouldDismiss = event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
          if (shouldDismiss) scheduleOnRN(onDismiss);
          offset.set(withDelay(shouldDismiss ? RETURN_DELAY_MS : 0, withTiming(0)));
        }),
    [offset, onDismiss],
  );
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, style };
}
