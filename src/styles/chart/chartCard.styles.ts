import { CARD_AVATAR_SIZE, CHART_METRICS } from '../../config/chart';
import { CENTERED, createSurfaceStyle, RADIUS, ROW } from '../metrics';
import { defineStyles } from '../theme';
import { FONT_FAMILIES } from '../typography';

const CARD_RADIUS = 14;
const HALO_WIDTH = 7;
const CARD_SIZE = { width: CHART_METRICS.cardWidth, height: CHART_METRICS.cardHeight };

export const chartCardStyles = defineStyles(({ colors }) => ({
  placement: { ...CARD_SIZE, position: 'absolute', left: -CHART_METRICS.cardWidth / 2, top: 0 },
  dimmed: { opacity: 0.35 },
  lifted: { borderRadius: CARD_RADIUS, boxShadow: `0 14px 28px ${colors.scrim}59` },
  halo: { position: 'absolute', inset: -HALO_WIDTH, borderWidth: 2.5, borderRadius: CARD_RADIUS + HALO_WIDTH },
  card: {
    ...CARD_SIZE,
    ...CENTERED,
    paddingHorizontal: 7,
    paddingTop: 18,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  dashedCard: { borderWidth: 1.5, borderStyle: 'dashed' },
  markedCard: { borderWidth: 2, paddingHorizontal: 6 },
  avatar: {
    ...ROW,
    justifyContent: 'center',
    gap: 2,
    position: 'absolute',
    top: -CARD_AVATAR_SIZE / 2,
    width: CHART_METRICS.cardWidth + CHART_METRICS.siblingGap,
  },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 16, textAlign: 'center', maxWidth: '100%' },
  longTitle: { fontSize: 12, lineHeight: 14.5 },
  holder: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 13,
    lineHeight: 17,
    marginTop: 1,
    textAlign: 'center',
    maxWidth: '100%',
  },
  openHolder: { fontFamily: FONT_FAMILIES.semiBold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  toggle: {
    ...ROW,
    ...createSurfaceStyle(colors, RADIUS.pill),
    position: 'absolute',
    bottom: -13,
    height: 24,
    paddingLeft: 11,
    paddingRight: 6,
  },
  collapsedToggle: { backgroundColor: colors.accent, borderColor: colors.accent },
  mark: { ...ROW, gap: 3, height: 22, paddingLeft: 6, paddingRight: 8, borderRadius: RADIUS.pill },
}));
