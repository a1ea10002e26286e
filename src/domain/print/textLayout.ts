import type { Font } from './drawing';
import { findMaximum } from './findMaximum';

/** Helvetica and Arial have the same advance widths, and Android substitutes Roboto, which is close to them. */
export const PRINT_FONT_FAMILY = 'Helvetica, Arial, sans-serif';

/** Helvetica's advance widths in em, rounded up. */
const WIDTH_CLASSES = [
  { characters: "ijl'|", normal: 0.26, bold: 0.28 },
  { characters: ' ,./\\I', normal: 0.28, bold: 0.28 },
  { characters: 'ft!:;[]·', normal: 0.28, bold: 0.34 },
  { characters: 'r()-`{}', normal: 0.34, bold: 0.39 },
  { characters: 'cksvxyzJ"*', normal: 0.5, bold: 0.56 },
  { characters: 'ae0123456789#$_', normal: 0.56, bold: 0.56 },
  { characters: 'bdghnopquL?', normal: 0.56, bold: 0.62 },
  { characters: 'FTZ+<=>^~', normal: 0.62, bold: 0.62 },
  { characters: 'EPSVXY', normal: 0.67, bold: 0.67 },
  { characters: 'ABCDHKNRU&', normal: 0.73, bold: 0.73 },
  { characters: 'wGOQ', normal: 0.78, bold: 0.78 },
  { characters: 'mM%æжмфшщыю', normal: 0.84, bold: 0.89 },
  { characters: 'W@ÆŒœЖШЩЫЮ', normal: 1, bold: 1 },
];
const WIDTHS_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap((widths) => Array.from(widths.characters, (character) => [character, widths] as const)),
);

/** Upper estimates in em for other characters, whose fallback font depends on the device. The first match applies. */
const FALLBACK_WIDTHS = [
  { pattern: /[\p{Mn}\p{Cf}]/u, width: 0 },
  { pattern: /\p{Extended_Pictographic}/u, width: 1.35 },
  { pattern: /[\uff00-\uffef]/, width: 1 },
  { pattern: /\p{Lu}/u, width: 0.8 },
  { pattern: /[\p{Ll}\p{Script=Arabic}\p{Script=Hebrew}]/u, width: 0.64 },
];

function getCharacterWidth(character: string, font: Font): number {
  const width =
    WIDTHS_BY_CHARACTER.get(character)?.[font.weight] ??
    FALLBACK_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ??
    1;
  return width * font.size;
}

/** Estimates the width of one line. The print engine runs no script on Android, so text cannot be measured there. */
export function measureText(text: string, font: Font): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character, font);
  return width;
}

/** Replaces each run of white space, control characters and unpaired surrogates with one space. */
export function normalizeText(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

/** Splits `text` at its line break opportunities: after a space, a hyphen or a slash. */
function splitIntoWords(text: string): string[] {
  return normalizeText(text).match(/[^ /-]+[/-]* ?|[/-]+ ?/g) ?? [];
}

/** Returns the smallest width at which `wrapText` breaks no word of `text`. */
export function measureLongestWord(text: string, font: Font): number {
  return findMaximum(splitIntoWords(text), (word) => measureText(word.trimEnd(), font));
}

/** Breaks `text` into lines of at most `maxWidth`. A wider word breaks between characters, so no text is dropped. */
export function wrapText(text: string, font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of splitIntoWords(text)) {
    const segments = measureText(word.trimEnd(), font) > maxWidth ? [...word] : [word];
    for (const segment of segments) {
      const visibleWidth = measureText(segment.trimEnd(), font);
      if (line !== '' && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += segment;
      lineWidth += measureText(segment, font);
    }
  }
  if (line !== '') lines.push(line.trimEnd());
  return lines;
}

/** Returns `font`, reduced if necessary so that `text` fits `maxWidth` on one line. */
export function fitFont(text: string, font: Font, maxWidth: number): Font {
  return { ...font, size: font.size * Math.min(1, maxWidth / measureText(text, font)) };
}

/** Distance from the vertical center of a line of text to its baseline. */
const BASELINE_OFFSET_EM = 0.33;

/** Returns the baseline that centers a line of `font` on `centerY`. */
export function getBaseline(centerY: number, font: Font): number {
  return centerY + font.size * BASELINE_OFFSET_EM;
}
