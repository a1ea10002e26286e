import { createDataset, type RecordLists } from '../../src/domain/records/dataset';
import { PERSON_DEFAULTS, POSITION_DEFAULTS, SORT_INDEX_STEP } from '../../src/domain/records/defaults';
import type { Organization, Person, Position } from '../../src/domain/records/schemas';

/** The organization that `buildPosition` and `buildDataset` use by default. */
export const ORGANIZATION_ID = '00000000-0000-4000-8000-000000000000';
export const CREATED_AT = '2027-01-04T09:00:00.000Z';

let idCount = 0;

/** Returns UUIDs in ascending order. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildRecordFields() {
  return { id: createTestId(), updatedAt: CREATED_AT, deleted: false };
}

export function buildOrganization(fields: Partial<Organization> = {}): Organization {
  return {
    ...buildRecordFields(),
    name: 'Acme',
    kind: 'standard',
    sourceOrgId: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Siblings are ordered as they were built. */
export function buildPosition(fields: Partial<Position> = {}): Position {
  return {
    ...POSITION_DEFAULTS,
    ...buildRecordFields(),
    orgId: ORGANIZATION_ID,
    title: 'Position',
    sortIndex: idCount * SORT_INDEX_STEP,
    ...fields,
  };
}

export function buildPerson(fields: Partial<Person> = {}): Person {
  return { ...PERSON_DEFAULTS, ...buildRecordFields(), firstName: 'Mei', lastName: 'Tanaka', ...fields };
}

/** Unless `organizations` is given, the dataset holds the organization "Acme" with `ORGANIZATION_ID`. */
export function buildDataset(records: Partial<RecordLists> = {}) {
  return createDataset({ organizations: [buildOrganization({ id: ORGANIZATION_ID })], ...records });
}
