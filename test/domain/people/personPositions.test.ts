import { listPersonPositions } from '../../../src/domain/people/personPositions';
import { resolveDataset } from '../../../src/domain/records/resolveDataset';
import type { Organization } from '../../../src/domain/records/schemas';
import { buildDataset, buildOrganization, buildPerson, buildPosition } from '../../builders/records';

/** Gives one person a position in each of `organizations`, and returns the organization names in list order. */
function listOrganizationNames(organizations: Organization[]) {
  const person = buildPerson();
  const positions = organizations.map(({ id }) => buildPosition({ orgId: id, personId: person.id }));
  const resolved = resolveDataset(buildDataset({ organizations, positions, people: [person] }));
  return listPersonPositions(resolved, person.id).map(({ organization }) => organization.name);
}

test('listPersonPositions orders organizations by kind, then by name', () => {
  const organizations = [
    buildOrganization({ name: 'Autumn plan', kind: 'draft' }),
    buildOrganization({ name: 'Zenith' }),
    buildOrganization({ name: 'Fun run', kind: 'temporary' }),
    buildOrganization({ name: 'harbor' }),
  ];

  expect(listOrganizationNames(organizations)).toEqual(['harbor', 'Zenith', 'Fun run', 'Autumn plan']);
});

test('listPersonPositions omits a deleted organization', () => {
  expect(listOrganizationNames([buildOrganization({ deleted: true })])).toEqual([]);
});
