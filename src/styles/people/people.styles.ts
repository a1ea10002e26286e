import { defineStyles } from '../theme';

export const peopleStyles = defineStyles(() => ({
  profile: { alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  profileName: { marginTop: 10, maxWidth: '100%', textAlign: 'center' },
  profileNote: { maxWidth: '100%', textAlign: 'center' },
}));
