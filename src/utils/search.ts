const NON_ASCII = /[^ -~]/;
/** Latin accents, Hebrew points and Arabic vowel marks. */
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Characters that Unicode normalization does not reduce to ASCII. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  '’': "'",
};
const HAS_ASCII_EQUIVALENT = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Removes case and accents from `text`, for use as a search or sort key. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(HAS_ASCII_EQUIVALENT, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Returns the `items` whose search key contains each word of `query`. `getSearchKey` must return folded text. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getSearchKey: (item: Item) => string,
): readonly Item[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const searchKey = getSearchKey(item);
    return terms.every((term) => searchKey.includes(term));
  });
}
