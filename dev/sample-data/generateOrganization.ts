import type { RecordLists } from '../../src/domain/records/dataset';
import { PERSON_DEFAULTS, POSITION_DEFAULTS, SORT_INDEX_STEP } from '../../src/domain/records/defaults';
import type { Organization, Person, Position } from '../../src/domain/records/schemas';
import { foldText } from '../../src/utils/search';
import { createRandom, type Random } from './random';

const FIRST_NAMES =
  'Aiden Amara Anaïs Ben Bianca Carlos Chloe Dara Elif Farid Greta Hana Ivan Jonas Kofi Lena Luis Mei Noor Omar Priya Rosa Sam Tomás Uma Wei Yara Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Adler Bakker Clarke Demir Eriksen Fischer García Haddad Ito Jansen Kowalski Lima Moreau Nair Okafor Ortega Park Quinn Reyes Rossi Silva Tanaka Usman Varga Weber Young'.split(
    ' ',
  );
const DEPARTMENTS = 'Finance Product Sales Engineering Operations Marketing People Legal Support Research'.split(' ');
const ROLES = ['Analyst', 'Specialist', 'Coordinator', 'Associate', 'Consultant', 'Program Manager', 'Team Lead'];
const TIMESTAMP = '2026-12-01T09:00:00.000Z';
const LIVE_RECORD = { updatedAt: TIMESTAMP, deleted: false };
const OPEN_PERCENTAGE = 8;
const MIN_TEAM_SIZE = 3;
const MAX_TEAM_SIZE = 10;

export interface GeneratedOrganization extends RecordLists {
  organizationId: string;
}

/** Generates a fictional person. `index` makes the email unique. */
export function generatePerson(random: Random, index: number): Person {
  const firstName = random.pickItem(FIRST_NAMES);
  const lastName = random.pickItem(LAST_NAMES);
  const email = foldText(`${firstName}.${lastName}${index}@example.com`);
  return { ...PERSON_DEFAULTS, ...LIVE_RECORD, id: random.createId(), firstName, lastName, email };
}

function generateRole(random: Random, index: number, parent?: Position): Pick<Position, 'title' | 'department'> {
  if (!parent) return { title: 'Managing Director', department: 'Executive' };
  if (parent.parentId !== null) {
    return { title: `${parent.department} ${random.pickItem(ROLES)}`, department: parent.department };
  }
  const department = DEPARTMENTS[index - 1] ?? '';
  return { title: `Head of ${department}`, department };
}

/** Generates one fictional organization with a single root, filled level by level with teams of 3 to 10. */
export function generateOrganization(positionCount: number, seed: number = 1): GeneratedOrganization {
  const random = createRandom(seed);
  const organization: Organization = {
    ...LIVE_RECORD,
    id: random.createId(),
    name: `Company of ${positionCount}`,
    kind: 'standard',
    sourceOrgId: null,
    createdAt: TIMESTAMP,
  };
  const positions: Position[] = [];
  const people: Person[] = [];
  let parentIndex = -1;
  let remainingTeamSize = 1;

  for (let index = 0; index < positionCount; index += 1) {
    if (remainingTeamSize === 0) {
      parentIndex += 1;
      remainingTeamSize = random.nextInteger(MIN_TEAM_SIZE, MAX_TEAM_SIZE);
    }
    remainingTeamSize -= 1;
    const parent = positions[parentIndex];
    const isOpen = parent !== undefined && random.nextInteger(1, 100) <= OPEN_PERCENTAGE;
    const person = isOpen ? undefined : generatePerson(random, index);
    if (person) people.push(person);
    positions.push({
      ...POSITION_DEFAULTS,
      ...LIVE_RECORD,
      ...generateRole(random, index, parent),
      id: random.createId(),
      orgId: organization.id,
      parentId: parent?.id ?? null,
      sortIndex: (index + 1) * SORT_INDEX_STEP,
      personId: person?.id ?? null,
    });
  }
  return { organizationId: organization.id, organizations: [organization], positions, people };
}
