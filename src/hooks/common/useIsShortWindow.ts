import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 480;

/** Returns true for a phone in landscape or in split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
