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

const getPositionSearchKey = memoizeByIdentity((position: Position): string =>
  foldText(`${position.title} ${position.department}`),
);

export const sortPeopleByName = memoizeByIdentity((people: PeopleById): readonly Person[] =>
  sortByKey(people.values(), getNameKey),
);

/** Returns the people whose name, job note or email matches `query`, in alphabetical order. */
export function searchPeople(people: PeopleById, query: string): readonly Person[] {
  return filterByQuery(sortPeopleByName(people), query, getPersonSearchKey);
}

/** Returns the `positions` whose title, department or holder's name matches `query`. */
export function searchPositions(
  positions: readonly Position[],
  people: PeopleById,
  query: string,
): readonly Position[] {
  return filterByQuery(positions, query, (position) => {
    const holder = getHolder(people, position);
    return holder ? `${getPositionSearchKey(position)} ${getNameKey(holder)}` : getPositionSearchKey(position);
  });
}
