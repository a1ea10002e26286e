import { StyleSheet } from 'react-native';
import { createFloatingShadow, createSurfaceStyle, GUTTER, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const chartCanvasStyles = defineStyles(({ colors }) => ({
  // Chart coordinates start at the left edge, also in a right-to-left locale.
  canvas: { flex: 1, direction: 'ltr', overflow: 'hidden' },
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
