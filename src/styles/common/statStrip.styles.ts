import { createSurfaceStyle } from '../metrics';
import { defineStyles } from '../theme';

export const statStripStyles = defineStyles(({ colors }) => ({
  strip: { ...createSurfaceStyle(colors), flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, paddingVertical: 11 },
  stat: { flexGrow: 1, minWidth: 56, alignItems: 'center', paddingHorizontal: 4 },
  dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  value: { fontSize: 18, lineHeight: 24 },
}));
