/**
 * Returns the list heading for `nameKey`, a name folded by `foldText`. Digits and punctuation sort before the letters
 * and share the heading `#`.
 */
export function getIndexLetter(nameKey: string): string {
  const [firstCharacter = ''] = nameKey;
  return firstCharacter < 'a' ? '#' : firstCharacter.toUpperCase();
}
