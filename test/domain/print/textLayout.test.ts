import fc from 'fast-check';
import type { Font } from '../../../src/domain/print/drawing';
import { measureText, wrapText } from '../../../src/domain/print/textLayout';
import { getPropertyOptions } from '../../builders/arbitraries';

const FONT: Font = { size: 10, weight: 'normal' };
const MAX_WIDTH = 60;
const textArbitrary = fc.string({ unit: fc.constantFrom(...'Wia -/김م🚀\u0301'), maxLength: 80, size: 'max' });

test.each([
  ['Head of Engineering', ['Head of', 'Engineering']],
  ['Ashworth-Bellamy', ['Ashworth-', 'Bellamy']],
  ['Sales/Marketing', ['Sales/', 'Marketing']],
])('wrapText breaks %p between words', (text, expectedLines) => {
  expect(wrapText(text, FONT, MAX_WIDTH)).toEqual(expectedLines);
});

test('wrapText returns no line wider than maxWidth', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const widths = wrapText(text, FONT, MAX_WIDTH).map((line) => measureText(line, FONT));
      expect(widths.filter((width) => width > MAX_WIDTH + 1e-6)).toEqual([]);
    }),
    getPropertyOptions(),
  );
});

test('wrapText keeps each character other than a space', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(wrapText(text, FONT, MAX_WIDTH).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
    getPropertyOptions(),
  );
});
