import { getIndexLetter } from '../../../src/domain/people/indexLetter';
import { foldText } from '../../../src/utils/search';

test.each([
  ['amara', 'A'],
  ['Élodie', 'E'],
  ['Øyvind', 'O'],
  ['Дарья', 'Д'],
  ['김민준', '\u1100'],
  ['3rd shift', '#'],
  ['(Interim)', '#'],
])('getIndexLetter lists %s under %s', (name, expectedLetter) => {
  expect(getIndexLetter(foldText(name))).toBe(expectedLetter);
});
