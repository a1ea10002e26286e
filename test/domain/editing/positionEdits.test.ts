import { createPosition, duplicatePosition, updatePosition } from '../../../src/domain/editing/positionEdits';
import { DEFAULT_POSITION_STYLE } from '../../../src/domain/records/defaults';
import { buildCompany } from '../../builders/company';
import { editContext, runEdit } from '../../builders/edits';
import { createTestId, ORGANIZATION_ID } from '../../builders/records';
import { formatOutline } from '../../builders/trees';

const { dataset, director, manager, engineer, amara, mei } = buildCompany();

test.each([
  ['a blank title', { title: '  ' }],
  ['a title of 81 characters', { title: 'x'.repeat(81) }],
  ['a department of 61 characters', { title: 'Lead', department: 'x'.repeat(61) }],
])('createPosition rejects %s', (_fault, fields) => {
  expect(createPosition(dataset, { organizationId: ORGANIZATION_ID, fields }, editContext)).toEqual({
    ok: false,
    error: 'invalidInput',
  });
});

test('an inserted manager takes the rank of its subordinate', () => {
  const input = {
    organizationId: ORGANIZATION_ID,
    fields: { title: 'Deputy', parentId: director.id },
    subordinateId: manager.id,
  };

  expect(formatOutline(runEdit(dataset, createPosition, input).dataset)).toEqual([
    'Director',
    '  Deputy',
    '    Manager',
    '      Engineer',
    '  Accountant',
  ]);
});

test('an inserted manager cannot report to the branch below it', () => {
  const input = {
    organizationId: ORGANIZATION_ID,
    fields: { title: 'Deputy', parentId: engineer.id },
    subordinateId: manager.id,
  };

  expect(createPosition(dataset, input, editContext)).toEqual({ ok: false, error: 'parentIsDescendant' });
});

test.each([
  ['move', null],
  ['keep', mei.id],
  ['swap', amara.id],
] as const)('transferMode %s sets the holder of the former position', (transferMode, expectedPersonId) => {
  const assignment = { type: 'existingPerson', personId: mei.id, transferMode } as const;

  const { positions } = runEdit(dataset, updatePosition, { positionId: director.id, assignment }).dataset;

  expect([positions.get(director.id)?.personId, positions.get(manager.id)?.personId]).toEqual([
    mei.id,
    expectedPersonId,
  ]);
});

test('updatePosition rejects an unknown person', () => {
  const assignment = { type: 'existingPerson', personId: createTestId(), transferMode: 'keep' } as const;

  expect(updatePosition(dataset, { positionId: director.id, assignment }, editContext)).toEqual({
    ok: false,
    error: 'personNotFound',
  });
});

test('a style applied to a branch changes exactly that branch', () => {
  const fields = { style: { ...DEFAULT_POSITION_STYLE, bold: true } };

  const { positions } = runEdit(dataset, updatePosition, {
    positionId: manager.id,
    fields,
    appliesStyleToBranch: true,
  }).dataset;

  expect([...positions.values()].filter(({ style }) => style.bold).map(({ title }) => title)).toEqual([
    'Manager',
    'Engineer',
  ]);
});

test('a duplicate is an open position directly after the original', () => {
  const duplicated = runEdit(dataset, duplicatePosition, { positionId: manager.id });

  expect(formatOutline(duplicated.dataset)).toEqual([
    'Director',
    '  Manager',
    '    Engineer',
    '  Manager',
    '  Accountant',
  ]);
  expect(duplicated.dataset.positions.get(duplicated.positionId)?.personId).toBeNull();
});
