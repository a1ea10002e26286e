import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../utils/color';
import { DEFAULT_POSITION_STYLE } from '../records/defaults';
import { hexColorSchema, type PositionStyle } from '../records/schemas';

export type ColorProperty = 'fill' | 'border' | 'text';
export type CardColors = Pick<PositionStyle, ColorProperty>;

export const WHITE = '#ffffff';
export const BLACK = '#000000';

export const SWATCHES = [
  { name: 'White', color: WHITE },
  { name: 'Light green', color: '#d3f9d8' },
  { name: 'Light blue', color: '#d0ebff' },
  { name: 'Light purple', color: '#e5dbff' },
  { name: 'Light pink', color: '#ffdeeb' },
  { name: 'Light yellow', color: '#fff3bf' },
  { name: 'Light gray', color: DEFAULT_POSITION_STYLE.border },
  { name: 'Black', color: DEFAULT_POSITION_STYLE.text },
  { name: 'Green', color: '#1e6b2c' },
  { name: 'Blue', color: '#1864ab' },
  { name: 'Purple', color: '#5f3dc4' },
  { name: 'Red', color: '#c92a2a' },
  { name: 'Orange', color: '#f08c00' },
] as const;

function selectLegibleTextColor(fill: string): string {
  const candidates = [DEFAULT_POSITION_STYLE.text, WHITE];
  return candidates.find((color) => getContrastRatio(color, fill) >= MIN_TEXT_CONTRAST) ?? BLACK;
}

/** Sets one color of `style`. A new fill also selects a legible text color, and a border that matched it follows. */
export function setStyleColor(style: PositionStyle, property: ColorProperty, color: string): PositionStyle {
  if (property !== 'fill') return { ...style, [property]: color };
  const matchingBorder = color === WHITE ? DEFAULT_POSITION_STYLE.border : color;
  const border = style.border === style.fill ? matchingBorder : style.border;
  return { ...style, fill: color, border, text: selectLegibleTextColor(color) };
}

/** Parses `#2B8A3E`, `2b8a3e` or `#fc0`, and returns `null` for any other `text`. */
export function parseHexColor(text: string): string | null {
  const digits = text.trim().replace(/^#/, '');
  return hexColorSchema.safeParse(`#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`).data ?? null;
}
