import { StyleSheet } from 'react-native';

/** Each weight is its own family, because Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  subtitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  control: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  controlStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  heading: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limit of the system font scale in content. */
export const MAX_FONT_SCALE = 2;
/** Limit of the system font scale in controls whose width is fixed, such as tabs and toolbars. */
export const COMPACT_MAX_FONT_SCALE = 1.25;
