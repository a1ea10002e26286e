import { deletePosition, movePosition, reorderPosition } from '../../../src/domain/editing/structureEdits';
import { buildCompany } from '../../builders/company';
import { editContext, runEdit } from '../../builders/edits';
import { buildDataset, buildOrganization, buildPosition, createTestId, ORGANIZATION_ID } from '../../builders/records';
import { formatOutline } from '../../builders/trees';

const { dataset, director, manager, engineer, accountant } = buildCompany();

test.each([
  ['itself', director],
  ['a descendant', engineer],
])('movePosition rejects %s as the new parent', (_relation, parent) => {
  expect(movePosition(dataset, { positionId: director.id, parentId: parent.id }, editContext)).toEqual({
    ok: false,
    error: 'parentIsDescendant',
  });
});

test('movePosition rejects a parent in another organization', () => {
  const other = buildOrganization();
  const foreignPosition = buildPosition({ orgId: other.id });
  const twoOrganizations = buildDataset({
    organizations: [buildOrganization({ id: ORGANIZATION_ID }), other],
    positions: [director, foreignPosition],
  });

  expect(
    movePosition(twoOrganizations, { positionId: director.id, parentId: foreignPosition.id }, editContext),
  ).toEqual({ ok: false, error: 'parentNotFound' });
});

test('movePosition to the current parent writes nothing', () => {
  expect(runEdit(dataset, movePosition, { positionId: manager.id, parentId: director.id }).dataset).toBe(dataset);
});

test('movePosition expands the new parent without a new version of it', () => {
  const target = buildPosition({ collapsed: true });

  const moved = runEdit(buildDataset({ positions: [director, target] }), movePosition, {
    positionId: director.id,
    parentId: target.id,
  });

  expect(moved.dataset.positions.get(target.id)).toEqual({ ...target, collapsed: false });
});

test('moving a member of a stored cycle leaves the other member in place', () => {
  const [firstId, secondId] = [createTestId(), createTestId()];
  const positions = [
    buildPosition({ id: firstId, title: 'First', parentId: secondId }),
    buildPosition({ id: secondId, title: 'Second', parentId: firstId }),
    buildPosition({ title: 'Target' }),
  ];

  const moved = runEdit(buildDataset({ positions }), movePosition, { positionId: secondId, parentId: positions[2].id });

  expect(formatOutline(moved.dataset)).toEqual(['First', 'Target', '  Second']);
});

test('reorderPosition writes one record', () => {
  const reordered = runEdit(dataset, reorderPosition, { positionId: accountant.id, offset: -1 });

  expect(formatOutline(reordered.dataset)).toEqual(['Director', '  Accountant', '  Manager', '    Engineer']);
  expect(reordered.changeSet.positions).toHaveLength(1);
});

test('reorderPosition renumbers siblings that leave no gap', () => {
  const positions = ['A', 'B', 'C'].map((title) => buildPosition({ title, sortIndex: 5 }));

  const reordered = runEdit(buildDataset({ positions }), reorderPosition, { positionId: positions[0].id, offset: 1 });

  expect(formatOutline(reordered.dataset)).toEqual(['B', 'A', 'C']);
});

test('children that move up take the rank of the deleted position', () => {
  const [left, middle, right] = ['Left', 'Middle', 'Right'].map((title) => buildPosition({ title }));
  const children = ['First', 'Second'].map((title) => buildPosition({ title, parentId: middle.id }));

  const deleted = runEdit(buildDataset({ positions: [left, middle, right, ...children] }), deletePosition, {
    positionId: middle.id,
    mode: 'moveChildrenUp',
  });

  expect(formatOutline(deleted.dataset)).toEqual(['Left', 'First', 'Second', 'Right']);
});

test('deleting a subtree keeps its people', () => {
  const deleted = runEdit(dataset, deletePosition, { positionId: manager.id, mode: 'deleteSubtree' });

  expect(formatOutline(deleted.dataset)).toEqual(['Director', '  Accountant']);
  expect(deleted.dataset.people).toBe(dataset.people);
});
