import type { RecordLists } from '../../../src/domain/records/dataset';
import { listChildren, listSubtree } from '../../../src/domain/records/positionTree';
import { getTree, resolveDataset } from '../../../src/domain/records/resolveDataset';
import { addTeamMembers, type AddTeamMembersInput } from '../../../src/domain/teams/addTeamMembers';
import { toAssignment } from '../../../src/domain/teams/teamCandidates';
import { editContext, runEdit } from '../../builders/edits';
import { buildDataset, buildPerson, buildPosition, createTestId, ORGANIZATION_ID } from '../../builders/records';

const BASE_INPUT: AddTeamMembersInput = { organizationId: ORGANIZATION_ID, parentId: null, members: [] };

/** Unless `input` names the members, each of `records.people` is one. */
function addMembers(records: Partial<RecordLists>, input: Partial<AddTeamMembersInput> = {}) {
  const members = (records.people ?? []).map(toAssignment);
  const { dataset } = runEdit(buildDataset(records), addTeamMembers, { ...BASE_INPUT, members, ...input });
  return { people: dataset.people, tree: getTree(resolveDataset(dataset), ORGANIZATION_ID) };
}

test.each([
  ['First aider', 'First aider'],
  ['', 'Team member'],
  ['x'.repeat(120), `${'x'.repeat(79)}…`],
])('addTeamMembers derives the title from the job note "%s"', (jobNote, expectedTitle) => {
  const { tree } = addMembers({ people: [buildPerson({ jobNote })] });

  expect(listSubtree(tree, null)).toMatchObject([{ title: expectedTitle }]);
});

test('addTeamMembers appends the members in order after the existing reports', () => {
  const manager = buildPosition();
  const report = buildPosition({ parentId: manager.id });
  const people = [buildPerson(), buildPerson()];

  const { tree } = addMembers({ positions: [manager, report], people }, { parentId: manager.id });

  expect(listChildren(tree, manager.id).map(({ personId }) => personId)).toEqual([null, ...people.map(({ id }) => id)]);
});

test('addTeamMembers puts the members under the lead', () => {
  const [lead, member] = [buildPerson(), buildPerson()];

  const { tree } = addMembers(
    { people: [lead, member] },
    { lead: toAssignment(lead), members: [toAssignment(member)] },
  );

  const positions = listSubtree(tree, null);
  expect(positions).toMatchObject([
    { title: 'Team lead', personId: lead.id, parentId: null },
    { personId: member.id, parentId: positions[0]?.id },
  ]);
});

test('addTeamMembers creates a person from a typed name', () => {
  const name = { firstName: 'Sam', lastName: 'Reyes' };

  const { tree, people } = addMembers({}, { members: [{ type: 'newPerson', name }] });

  expect([...people.values()]).toMatchObject([{ ...name, id: listSubtree(tree, null)[0]?.personId }]);
});

test('addTeamMembers keeps the position that a member already holds', () => {
  const person = buildPerson();
  const position = buildPosition({ personId: person.id });

  const { tree } = addMembers({ positions: [position], people: [person] });

  expect(tree.positions.get(position.id)).toBe(position);
});

test('addTeamMembers expands a collapsed parent without changing its timestamp', () => {
  const manager = buildPosition({ collapsed: true });

  const { tree } = addMembers({ positions: [manager], people: [buildPerson()] }, { parentId: manager.id });

  expect(tree.positions.get(manager.id)).toEqual({ ...manager, collapsed: false });
});

test.each<[string, Partial<AddTeamMembersInput>]>([
  ['organizationNotFound', { organizationId: createTestId() }],
  ['parentNotFound', { parentId: createTestId() }],
  ['personNotFound', { members: [toAssignment(buildPerson())] }],
  ['invalidInput', { lead: { type: 'newPerson', name: { firstName: ' ', lastName: '' } } }],
])('addTeamMembers rejects its input with %s', (expectedError, input) => {
  const result = addTeamMembers(buildDataset(), { ...BASE_INPUT, ...input }, editContext);

  expect(result).toEqual({ ok: false, error: expectedError });
});
