import { StyleSheet } from 'react-native';
import { createFloatingShadow, createSurfaceStyle, GUTTER, ROW } from '../metrics';
import { defineStyles } from '../theme';

/**
 * Keeps cards at their chart coordinates under a right-to-left system language. It is not part of the style sheet,
 * where react-native-web rejects `direction`.
 */
export const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

export const chartCanvasStyles = defineStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden' },
  viewport: StyleSheet.absoluteFill,
  content: { ...StyleSheet.absoluteFill, transformOrigin: 'top left' },
  vectorLayer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left', pointerEvents: 'none' },
  controls: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hiddenControls: { opacity: 0, pointerEvents: 'none' },
  overviewHint: { position: 'absolute', alignSelf: 'center', marginBottom: 14, pointerEvents: 'none' },
  fitButton: { position: 'absolute', right: GUTTER + 6 },
  dragBannerArea: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  dragBanner: {
    ...ROW,
    ...createSurfaceStyle(colors, 28),
    ...createFloatingShadow(colors),
    justifyContent: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 480,
    minHeight: 56,
    paddingHorizontal: 20,
    paddingVertical: 9,
  },
  dragMessage: { flexShrink: 1 },
}));
