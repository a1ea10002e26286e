import { AVATAR_GRADIENTS, DARK_COLORS, LIGHT_COLORS, type ColorName } from '../../src/config/colorTokens';
import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../src/utils/color';

const TONES = ['accent', 'warning', 'info', 'draft', 'danger'] as const;
const NEUTRAL_TEXT = ['onSurface', 'onSurfaceVariant', 'onSurfaceMuted'] as const;

function listPairs(foregrounds: readonly ColorName[], backgrounds: readonly ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background] as const));
}

const TEXT_PAIRS = [
  ...listPairs([...NEUTRAL_TEXT, ...TONES], ['pageBackground', 'surface']),
  ...listPairs(NEUTRAL_TEXT, ['surfaceVariant', 'warningContainer', 'accentContainer']),
  ...TONES.map((tone) => [tone, `${tone}Container`] as const),
  ['onAccent', 'accent'] as const,
];

test('black on white has the maximum contrast of 21', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test('each text color is legible on its backgrounds', () => {
    expect(
      TEXT_PAIRS.filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });

  test('button text is legible at both ends of the accent gradient', () => {
    expect(colors.accentGradient.filter((stop) => getContrastRatio(colors.onAccent, stop) < MIN_TEXT_CONTRAST)).toEqual(
      [],
    );
  });

  test('initials are legible on each avatar gradient', () => {
    expect(
      AVATAR_GRADIENTS.flat().filter((stop) => getContrastRatio(colors.onAvatar, stop) < MIN_TEXT_CONTRAST),
    ).toEqual([]);
  });
});
