import { ROW } from '../metrics';
import { defineStyles } from '../theme';

export const summarySheetStyles = defineStyles(({ colors }) => ({
  details: { flex: 1, gap: 7 },
  department: { ...ROW, gap: 12, paddingHorizontal: 14, paddingVertical: 11 },
  labels: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  name: { maxWidth: '100%' },
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.surfaceVariant,
  },
  filledBar: { backgroundColor: colors.accent },
  openBar: { backgroundColor: colors.warningOutline },
}));
