import { ROW } from '../metrics';
import { defineStyles } from '../theme';

export const contactsStyles = defineStyles(() => ({
  searchBar: { ...ROW, gap: 8 },
  searchField: { flex: 1 },
}));
