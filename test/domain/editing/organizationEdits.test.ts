import { createRandom } from '../../../dev/sample-data/random';
import { copyAsDraft, deleteOrganization } from '../../../src/domain/editing/organizationEdits';
import { listSubtree } from '../../../src/domain/records/positionTree';
import { buildCompany } from '../../builders/company';
import { editContext, runEdit } from '../../builders/edits';
import { buildDataset, buildOrganization, buildPosition, ORGANIZATION_ID } from '../../builders/records';
import { formatOutline, resolveTree } from '../../builders/trees';

const { dataset, director, manager, engineer, accountant } = buildCompany();
const input = { organizationId: ORGANIZATION_ID };

test('a draft has the structure of its source', () => {
  const copy = runEdit(dataset, copyAsDraft, input);

  expect(formatOutline(copy.dataset, copy.draftId)).toEqual(formatOutline(dataset));
});

test('a draft refers to its source', () => {
  const copy = runEdit(dataset, copyAsDraft, input);

  expect(copy.dataset.organizations.get(copy.draftId)).toMatchObject({ kind: 'draft', sourceOrgId: ORGANIZATION_ID });
});

test('the positions of a draft refer to their source positions', () => {
  const copy = runEdit(dataset, copyAsDraft, input);

  expect(
    listSubtree(resolveTree(copy.dataset, copy.draftId), null).map(({ sourcePositionId }) => sourcePositionId),
  ).toEqual([director.id, manager.id, engineer.id, accountant.id]);
});

test('a draft keeps the order of siblings that share a sortIndex', () => {
  const source = buildDataset({ positions: [...'ABCDEF'].map((title) => buildPosition({ title, sortIndex: 0 })) });
  const context = { ...editContext, createId: createRandom(1).createId };

  const copy = runEdit(source, (current) => copyAsDraft(current, input, context), input);

  expect(formatOutline(copy.dataset, copy.draftId)).toEqual([...'ABCDEF']);
});

test('a second draft gets a numbered name', () => {
  const second = runEdit(runEdit(dataset, copyAsDraft, input).dataset, copyAsDraft, input);

  expect(second.dataset.organizations.get(second.draftId)?.name).toBe('Acme (draft 2)');
});

test('the name of a draft stays within 80 characters', () => {
  const organizations = [buildOrganization({ id: ORGANIZATION_ID, name: 'x'.repeat(80) })];

  const copy = runEdit(buildDataset({ organizations }), copyAsDraft, input);

  expect(copy.dataset.organizations.get(copy.draftId)?.name).toBe(`${'x'.repeat(71)}… (draft)`);
});

test('deleting an organization does not write its positions', () => {
  expect(runEdit(dataset, deleteOrganization, input).changeSet.positions).toEqual([]);
});
