import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';

/** Returns true if the system font scale is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
