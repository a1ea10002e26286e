import { applyDraft } from '../../../src/domain/compare/applyDraft';
import { wasSourceEdited } from '../../../src/domain/compare/draftSources';
import { deleteOrganization } from '../../../src/domain/editing/organizationEdits';
import { deletePerson } from '../../../src/domain/editing/personEdits';
import { setCollapsed } from '../../../src/domain/editing/setCollapsed';
import { createDataset, listRecords } from '../../../src/domain/records/dataset';
import { DraftScenario } from '../../builders/drafts';
import { editContext } from '../../builders/edits';
import { buildDataset, buildOrganization, buildPosition, ORGANIZATION_ID } from '../../builders/records';

let scenario: DraftScenario;
beforeEach(() => {
  scenario = new DraftScenario();
});

describe('applyDraft', () => {
  test("it keeps the ids of the source's positions", () => {
    const expectedId = scenario.getPositionId('Engineer', ORGANIZATION_ID);
    scenario.updatePosition('Engineer', { title: 'Architect' });

    scenario.applyDraft();

    expect(scenario.getPositionId('Architect', ORGANIZATION_ID)).toBe(expectedId);
  });

  test('added positions with one title match afterwards', () => {
    scenario.addPosition('Engineer', 'Manager');
    scenario.addPosition('Engineer', 'Accountant');

    scenario.applyDraft();

    expect(scenario.describeChanges()).toEqual([]);
  });

  test('it keeps the order of siblings with one sortIndex', () => {
    const [first, second] = [buildPosition({ title: 'First' }), buildPosition({ title: 'Second' })];
    const draft = buildOrganization({ kind: 'draft', sourceOrgId: ORGANIZATION_ID });
    const copies = [second, first].map(({ title }) => buildPosition({ title, orgId: draft.id, sortIndex: 0 }));
    const organizations = [buildOrganization({ id: ORGANIZATION_ID }), draft];
    scenario.dataset = buildDataset({ organizations, positions: [first, second, ...copies] });

    scenario.applyDraft(draft.id);

    expect(scenario.listPositions(ORGANIZATION_ID).map(({ title }) => title)).toEqual(['Second', 'First']);
  });

  test('the previous structure is kept as a dated draft', () => {
    scenario.deletePosition('Engineer');

    const { datedDraftId } = scenario.applyDraft();

    const expectedFields = { name: 'Acme (before Jan 8, 2027)', kind: 'draft', sourceOrgId: ORGANIZATION_ID };
    expect(scenario.dataset.organizations.get(datedDraftId)).toMatchObject(expectedFields);
  });

  test('undo keeps an edit that was made to the draft in the meantime', () => {
    scenario.addPosition('Clerk', 'Accountant');
    const result = scenario.applyDraft();
    scenario.assignPerson('Clerk', 'Sam');

    scenario.undoEdit(result);

    expect(scenario.describeChanges()).toEqual(['added: Clerk | Sam Reyes']);
  });

  test('it rejects a deleted source', () => {
    scenario.runEdit(deleteOrganization, { organizationId: ORGANIZATION_ID });

    const result = applyDraft(scenario.dataset, { draftId: scenario.draftId, sourceId: ORGANIZATION_ID }, editContext);

    expect(result).toEqual({ ok: false, error: 'organizationNotFound' });
  });

  test('it rejects an organization that the draft was not copied from', () => {
    const sourceId = scenario.copyAsDraft(ORGANIZATION_ID);

    const result = applyDraft(scenario.dataset, { draftId: scenario.draftId, sourceId }, editContext);

    expect(result).toEqual({ ok: false, error: 'invalidInput' });
  });
});

describe('wasSourceEdited', () => {
  function checkSourceEdited(draftId = scenario.draftId) {
    return wasSourceEdited(scenario.dataset, scenario.getComparison(draftId).organization, ORGANIZATION_ID);
  }

  function editNotes(notes: string, organizationId: string) {
    return scenario.updatePosition('Manager', { notes }, organizationId);
  }

  test('it detects an edit in the millisecond of the copy', () => {
    editNotes('Part time', ORGANIZATION_ID);

    expect(checkSourceEdited()).toBe(true);
  });

  test('it detects a deleted position', () => {
    scenario.deletePosition('Engineer', 'deleteSubtree', ORGANIZATION_ID);

    expect(checkSourceEdited()).toBe(true);
  });

  test('it detects the undo of an edit that preceded the copy', () => {
    const result = editNotes('Part time', ORGANIZATION_ID);
    const draftId = scenario.copyAsDraft(ORGANIZATION_ID);
    scenario.undoEdit(result);

    expect(checkSourceEdited(draftId)).toBe(true);
  });

  test('it detects that another draft was applied', () => {
    const siblingId = scenario.copyAsDraft(ORGANIZATION_ID);
    editNotes('Part time', siblingId);
    scenario.applyDraft(siblingId);

    expect(checkSourceEdited()).toBe(true);
  });

  test('it detects an edit that precedes a draft of a draft but follows the first copy', () => {
    editNotes('Part time', ORGANIZATION_ID);

    expect(checkSourceEdited(scenario.copyAsDraft(scenario.draftId))).toBe(true);
  });

  test('it ignores the edits of an intermediate draft', () => {
    editNotes('Part time', scenario.draftId);

    expect(checkSourceEdited(scenario.copyAsDraft(scenario.draftId))).toBe(false);
  });

  test('it ignores an edit before the copy that is dated ahead of the clock', () => {
    editNotes('Part time', ORGANIZATION_ID);
    editNotes('Full time', ORGANIZATION_ID);

    expect(checkSourceEdited(scenario.copyAsDraft(ORGANIZATION_ID))).toBe(false);
  });

  test('it ignores an earlier apply of the same draft', () => {
    editNotes('Part time', scenario.draftId);
    scenario.applyDraft();
    editNotes('Full time', scenario.draftId);

    expect(checkSourceEdited()).toBe(false);
  });

  test('it ignores an apply that was undone', () => {
    editNotes('Part time', scenario.draftId);
    scenario.undoEdit(scenario.applyDraft());

    expect(checkSourceEdited()).toBe(false);
  });

  test('it ignores the apply that created a dated draft', () => {
    editNotes('Part time', scenario.draftId);

    expect(checkSourceEdited(scenario.applyDraft().datedDraftId)).toBe(false);
  });

  test('it ignores a collapsed branch', () => {
    scenario.runEdit(setCollapsed, new Map([[scenario.getPositionId('Manager', ORGANIZATION_ID), true]]));

    expect(checkSourceEdited()).toBe(false);
  });

  test('it ignores a deleted person', () => {
    scenario.runEdit(deletePerson, { personId: scenario.getPersonId('Mei') });

    expect(checkSourceEdited()).toBe(false);
  });

  test.each([
    ['2027-01-01T00:00:00Z', true],
    ['2027-02-01T00:00:00Z', false],
  ])('a draft of %s without a checksum is compared by date', (createdAt, expected) => {
    const draft = buildOrganization({ kind: 'draft', sourceOrgId: ORGANIZATION_ID, createdAt });
    const records = listRecords(scenario.dataset);
    scenario.dataset = createDataset({ ...records, organizations: [...records.organizations, draft] });

    expect(checkSourceEdited(draft.id)).toBe(expected);
  });
});
