import type { ColorTokens } from '../../config/colorTokens';
import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../utils/color';
import { DEFAULT_POSITION_STYLE } from '../records/defaults';
import type { Position, PositionStyle } from '../records/schemas';

export interface CardAppearance {
  fill: string;
  border: string;
  titleColor: string;
  /** Color of the holder's name, or of the word "Open". */
  holderColor: string;
  isDashed: boolean;
  isBold: boolean;
}

function hasDefaultFillAndText({ fill, text }: PositionStyle): boolean {
  return fill === DEFAULT_POSITION_STYLE.fill && text === DEFAULT_POSITION_STYLE.text;
}

/**
 * Returns how the card of `position` is drawn, on screen and in print. Default colors follow `colors`; chosen colors
 * are drawn as chosen. `highlightAllOpen` is the global "highlight open" setting.
 */
export function getCardAppearance(
  { style, personId }: Pick<Position, 'style' | 'personId'>,
  highlightAllOpen: boolean,
  colors: ColorTokens,
): CardAppearance {
  const isOpen = personId === null;
  if (isOpen && (highlightAllOpen || style.highlightOpen)) {
    return {
      fill: colors.warningContainer,
      border: colors.warningOutline,
      titleColor: colors.onSurface,
      holderColor: colors.warning,
      isDashed: true,
      isBold: style.bold,
    };
  }

  const followsTheme = hasDefaultFillAndText(style);
  const fill = followsTheme ? colors.surface : style.fill;
  const nameColor = followsTheme ? colors.onSurfaceVariant : style.text;
  const usesWarningColor = isOpen && getContrastRatio(colors.warning, fill) >= MIN_TEXT_CONTRAST;
  return {
    fill,
    border: followsTheme && style.border === DEFAULT_POSITION_STYLE.border ? colors.outline : style.border,
    titleColor: followsTheme ? colors.onSurface : style.text,
    holderColor: usesWarningColor ? colors.warning : nameColor,
    isDashed: false,
    isBold: style.bold,
  };
}
