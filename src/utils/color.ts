function getLinearChannel(hexColor: string, offset: number): number {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  const red = getLinearChannel(hexColor, 1);
  const green = getLinearChannel(hexColor, 3);
  const blue = getLinearChannel(hexColor, 5);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG AA minimum for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#rrggbb` colors. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getLuminance(firstColor);
  const second = getLuminance(secondColor);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}
