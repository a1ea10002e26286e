import { ROW } from '../metrics';
import { defineStyles } from '../theme';

export const syncStatusLineStyles = defineStyles(() => ({
  line: { ...ROW, gap: 5, maxWidth: '100%' },
  text: { flexShrink: 1 },
}));
