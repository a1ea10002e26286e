import { useMemo, useState } from 'react';
import { searchPeople } from '../../domain/records/recordSearch';
import { groupPositionsByPersonId, resolveDataset } from '../../domain/records/resolveDataset';
import type { Person } from '../../domain/records/schemas';
import { useScreenDataset } from '../common/useScreenDataset';

interface PeopleList {
  personCount: number;
  /** The people who match `query`, in alphabetical order. */
  matches: readonly Person[];
  query: string;
  setQuery: (query: string) => void;
  getPositionCount: (personId: string) => number;
}

export function usePeopleList(): PeopleList {
  const dataset = resolveDataset(useScreenDataset());
  const { people } = dataset;
  const positionsByPersonId = groupPositionsByPersonId(dataset);
  const [query, setQuery] = useState('');

  // An earlier query would hide a person who has just been added, imported or restored.
  const [previousPersonCount, setPreviousPersonCount] = useState(people.size);
  if (people.size !== previousPersonCount) {
    setPreviousPersonCount(people.size);
    if (people.size > previousPersonCount) setQuery('');
  }

  const matches = useMemo(() => searchPeople(people, query), [people, query]);
  return {
    personCount: people.size,
    matches,
    query,
    setQuery,
    getPositionCount: (personId) => positionsByPersonId.get(personId)?.length ?? 0,
  };
}
