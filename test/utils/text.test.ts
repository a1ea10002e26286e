import { filterByQuery, foldText } from '../../src/utils/search';
import { formatCount, truncateText } from '../../src/utils/text';

test.each([
  ['anais', 'Anaïs Moreau'],
  ['MOREAU ana', 'Anaïs Moreau'],
  ['soren', 'Søren Weiß'],
  ['weiss', 'Søren Weiß'],
  ['ilkay', 'İlkay Yıldız'],
  ['o’b', "Pat O'Brien"],
  ['민준', '김민준'],
])('the query %j finds %j', (query, expectedName) => {
  const names = ['Anaïs Moreau', 'Søren Weiß', 'İlkay Yıldız', "Pat O'Brien", '김민준'];

  expect(filterByQuery(names, query, foldText)).toEqual([expectedName]);
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('ab🚀cd', 4)).toBe('ab…');
});

test.each([
  [1, '1 person'],
  [0, '0 people'],
  [12_345, '12,345 people'],
])('formatCount(%d) is %j', (count, expected) => {
  expect(formatCount(count, 'person', 'people')).toBe(expected);
});
