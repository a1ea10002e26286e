import { deleteOrganization } from '../../../src/domain/editing/organizationEdits';
import { purgeExpiredPositions } from '../../../src/domain/merge/purgeExpiredPositions';
import type { Position } from '../../../src/domain/records/schemas';
import { DraftScenario } from '../../builders/drafts';
import { buildDataset, buildOrganization, buildPosition, createTestId, ORGANIZATION_ID } from '../../builders/records';

describe('linked organizations', () => {
  let scenario: DraftScenario;
  beforeEach(() => {
    scenario = new DraftScenario();
    scenario.updatePosition('Engineer', { title: 'Architect' });
  });

  test('a draft of a draft matches the original', () => {
    const nestedDraftId = scenario.copyAsDraft(scenario.draftId);

    expect(scenario.describeChanges(nestedDraftId)).toEqual(['renamed: Architect | Was Engineer']);
  });

  test('two drafts of one source match each other', () => {
    const siblingId = scenario.copyAsDraft(ORGANIZATION_ID);

    expect(scenario.describeChanges(scenario.draftId, siblingId)).toEqual(['renamed: Architect | Was Engineer']);
  });

  test('a source matches its draft in the reverse direction', () => {
    expect(scenario.describeChanges(ORGANIZATION_ID, scenario.draftId)).toEqual(['renamed: Engineer | Was Architect']);
  });

  test('links continue through a deleted intermediate draft', () => {
    const nestedDraftId = scenario.copyAsDraft(scenario.draftId);
    scenario.runEdit(deleteOrganization, { organizationId: scenario.draftId });

    expect(scenario.describeChanges(nestedDraftId)).toEqual(['renamed: Architect | Was Engineer']);
  });

  test('titles match once the positions of an intermediate draft are purged', () => {
    const nestedDraftId = scenario.copyAsDraft(scenario.draftId);
    scenario.runEdit(deleteOrganization, { organizationId: scenario.draftId });
    scenario.dataset = purgeExpiredPositions(scenario.dataset, Date.parse('2028-01-01'));

    expect(scenario.describeChanges(nestedDraftId)).toEqual([
      'added: Architect | Open',
      'removed: Engineer | Was open',
    ]);
  });

  test('a link takes priority over a title', () => {
    scenario.updatePosition('Manager', { title: 'Engineer' });

    expect(scenario.describeChanges()).toEqual([
      'renamed: Engineer | Was Manager',
      'renamed: Architect | Was Engineer',
    ]);
  });
});

describe('unrelated organizations', () => {
  function listChangeKinds(beforeFields: Partial<Position>[], afterFields: Partial<Position>[]) {
    const other = buildOrganization();
    const positions = [...beforeFields, ...afterFields.map((fields) => ({ ...fields, orgId: other.id }))];
    const organizations = [buildOrganization({ id: ORGANIZATION_ID }), other];
    const scenario = new DraftScenario(buildDataset({ organizations, positions: positions.map(buildPosition) }));
    return scenario.getComparison(other.id).changes.map(({ kind }) => kind);
  }

  const analyst = { title: 'Analyst', department: 'Sales' };

  test('positions match when title and department are unique in both', () => {
    const financeAnalyst = { ...analyst, department: 'Finance' };

    expect(listChangeKinds([analyst, financeAnalyst], [financeAnalyst, analyst])).toEqual([]);
  });

  test('titles match regardless of letter case', () => {
    expect(listChangeKinds([analyst], [{ ...analyst, title: 'ANALYST' }])).toEqual(['renamed']);
  });

  test('a title in another department does not match', () => {
    expect(listChangeKinds([analyst], [{ ...analyst, department: 'Finance' }])).toEqual(['added', 'removed']);
  });

  test('a title that repeats on one side does not match', () => {
    expect(listChangeKinds([analyst, analyst], [analyst])).toEqual(['added', 'removed', 'removed']);
  });

  test('a cycle of links ends the chain', () => {
    const [firstId, secondId] = [createTestId(), createTestId()];
    const cycle = [
      { ...analyst, id: firstId, sourcePositionId: secondId },
      { id: secondId, sourcePositionId: firstId },
    ];

    expect(listChangeKinds([analyst], cycle)).toEqual(['added']);
  });

  test('only one of two positions with the same link matches', () => {
    const id = createTestId();

    expect(listChangeKinds([{ sourcePositionId: id }, { sourcePositionId: id }], [{ id }])).toEqual(['removed']);
  });
});
