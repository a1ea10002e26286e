import { CENTERED, RADIUS } from '../metrics';
import { defineStyles } from '../theme';

export const emptyStateStyles = defineStyles(() => ({
  container: { ...CENTERED, flexGrow: 1, gap: 10, paddingHorizontal: 32, paddingTop: 24, paddingBottom: 40 },
  iconCircle: { ...CENTERED, width: 96, height: 96, marginBottom: 8, borderRadius: RADIUS.pill },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 340, gap: 12, marginTop: 14 },
  inlineActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12, marginTop: 6 },
}));
