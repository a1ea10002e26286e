import { CENTERED, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';
import { FONT_FAMILIES } from '../typography';

export const badgeStyles = defineStyles(({ colors }) => ({
  tag: { ...ROW, gap: 3, paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADIUS.control },
  iconTile: { ...CENTERED, width: 32, height: 32, borderRadius: RADIUS.tile },
  avatar: { ...CENTERED, borderRadius: RADIUS.pill },
  initials: { fontFamily: FONT_FAMILIES.semiBold, color: colors.onAvatar },
  openAvatar: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warningOutline,
  },
}));
