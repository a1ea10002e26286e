import { defineStyles } from '../theme';

export const helpStyles = defineStyles(() => ({
  answer: { gap: 10, paddingHorizontal: 14, paddingBottom: 16 },
  version: { marginTop: 8, textAlign: 'center' },
}));
