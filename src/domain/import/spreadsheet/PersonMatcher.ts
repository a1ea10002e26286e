import { groupByKey } from '../../../utils/collections';
import type { PersonName } from '../../records/personName';
import type { PeopleById } from '../../records/resolveDataset';
import type { Person } from '../../records/schemas';
import { createNameKey } from './cellValues';
import type { RowPerson } from './readRowFields';

/** Matches the name key of a position that is filled by someone whom the file does not name. */
const WITHHELD_NAME = /^(n\/d|not disclosed|undisclosed|withheld|redacted|unknown)$/;

function createPersonKey(name: PersonName, email: string | null): string {
  return `${createNameKey(name)}\n${email?.toLowerCase() ?? ''}`;
}

/** Decides which rows are the same person. Name and email must both match, because many people can share a mailbox. */
export class PersonMatcher {
  /** The people to create, by provisional id. */
  readonly newPeople = new Map<string, RowPerson>();
  /** The number of rows without an email whose name equals that of an earlier row or an existing person. */
  equalNameCount = 0;

  private readonly personIdsByKey = new Map<string, string>();
  private readonly unmatchedPeopleByKey: Map<string, Person[]>;

  constructor(
    existingPeople: PeopleById,
    private readonly mergeEqualNames: boolean,
  ) {
    this.unmatchedPeopleByKey = groupByKey(existingPeople.values(), (person) => createPersonKey(person, person.email));
  }

  /**
   * Returns the id of an existing person, or a key of `newPeople`. `emailCell` is the email as written: an invalid one
   * is not stored, but still distinguishes two people who have the same name.
   */
  resolvePersonId(person: RowPerson, emailCell: string): string {
    const key = createPersonKey(person, emailCell);
    const matchId = this.personIdsByKey.get(key) ?? this.claimExistingPersonId(person);
    const isEqualName = matchId !== undefined && person.email === null;
    if (isEqualName) this.equalNameCount += 1;
    const id = matchId === undefined || (isEqualName && !this.mergeEqualNames) ? this.addPerson(person) : matchId;
    if (!WITHHELD_NAME.test(createNameKey(person))) this.personIdsByKey.set(key, id);
    return id;
  }

  /** Each existing person matches at most one person in the file. */
  private claimExistingPersonId(person: RowPerson): string | undefined {
    return this.unmatchedPeopleByKey.get(createPersonKey(person, person.email))?.shift()?.id;
  }

  private addPerson(person: RowPerson): string {
    const id = `person-${this.newPeople.size}`;
    this.newPeople.set(id, person);
    return id;
  }
}
