import { CENTERED, createSurfaceStyle, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';

export const formatSheetStyles = defineStyles(({ colors }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  preset: { ...createSurfaceStyle(colors), flexGrow: 1, flexBasis: '40%', gap: 8, padding: 8 },
  appliedPreset: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  preview: { ...CENTERED, paddingVertical: 10, borderRadius: RADIUS.tile, backgroundColor: colors.pageBackground },
  presetLabel: { ...ROW, justifyContent: 'center', gap: 4 },
  presetName: { flexShrink: 1, textAlign: 'center' },
  legend: {
    ...createSurfaceStyle(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
    rowGap: 8,
    padding: 12,
  },
}));
