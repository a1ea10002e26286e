import { sortByKey } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { filterByQuery, foldText } from '../../utils/search';
import { formatPersonName } from './personName';
import { getHolder, type PeopleById } from './resolveDataset';
import type { Person, Position } from './schemas';

/** Returns the full name of `person` without case or accents. */
export const getNameKey = memoizeByIdentity((person: Person): string => foldText(formatPersonName(person)));

const getPersonSearchKey = memoizeByIdentity(
  (person: Person): string => `${getNameKey(person)} ${foldText(`${person.jobNote} ${person.email ?? ''}`)}`,
);

const getTitleKey = memoizeByIdentity((position: Position): string => foldText(position.title));
const getDepartmentKey = memoizeByIdentity((position: Position): string => foldText(position.department));

export const sortPeopleByName = memoizeByIdentity((people: PeopleById): readonly Person[] =>
  sortByKey(people.values(), getNameKey),
);

/** Returns the people whose name, job note or email matches `query`, in alphabetical order. */
export function searchPeople(people: PeopleById, query: string): readonly Person[] {
  return filterByQuery(sortPeopleByName(people), query, getPersonSearchKey);
}

/** Returns the `positions` whose title or holder's name matches `query`, then those that match with their department. */
export function searchPositions(
  positions: readonly Position[],
  people: PeopleById,
  query: string,
): readonly Position[] {
  function getCardKey(position: Position): string {
    const holder = getHolder(people, position);
    return holder ? `${getTitleKey(position)} ${getNameKey(holder)}` : getTitleKey(position);
  }

  const matches = filterByQuery(
    positions,
    query,
    (position) => `${getCardKey(position)} ${getDepartmentKey(position)}`,
  );
  return [...new Set([...filterByQuery(matches, query, getCardKey), ...matches])];
}
