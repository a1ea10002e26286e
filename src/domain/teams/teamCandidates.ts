import { filterByQuery, foldText } from '../../utils/search';
import { isValidPersonName, type Assignment } from '../editing/assignment';
import { formatPersonName, splitFullName, type PersonName } from '../records/personName';
import { searchPeople } from '../records/recordSearch';
import type { PeopleById } from '../records/resolveDataset';
import type { Person } from '../records/schemas';

export interface TeamCandidate extends Pick<Person, 'id' | 'firstName' | 'lastName' | 'jobNote'> {
  /** Marks a typed name. It becomes a person record only when the team is saved. */
  isNew?: boolean;
}

function getCandidateKey(candidate: TeamCandidate): string {
  return foldText(formatPersonName(candidate));
}

/** Returns the `newCandidates` that match `query`, followed by the matching `people`. */
export function searchTeamCandidates(
  people: PeopleById,
  newCandidates: readonly TeamCandidate[],
  query: string,
): TeamCandidate[] {
  return [...filterByQuery(newCandidates, query, getCandidateKey), ...searchPeople(people, query)];
}

/** Returns `query` as the name of a new person, or `null` if it is blank or too long. */
export function parseNewName(query: string): PersonName | null {
  const name = splitFullName(query);
  return isValidPersonName(name) ? name : null;
}

export function toAssignment({ id, firstName, lastName, isNew }: TeamCandidate): Assignment {
  if (isNew) return { type: 'newPerson', name: { firstName, lastName } };
  return { type: 'existingPerson', personId: id, transferMode: 'keep' };
}
