import { restoreBackup } from '../../../src/domain/backup/restoreBackup';
import { createDataset, listRecords } from '../../../src/domain/records/dataset';
import { parseDocument, serializeDocument } from '../../../src/domain/records/document';
import { hasSameContent } from '../../../src/domain/records/recordContent';
import { DraftScenario } from '../../builders/drafts';
import { NOW } from '../../builders/edits';
import { buildDataset, buildOrganization, buildPosition, ORGANIZATION_ID } from '../../builders/records';

const draft = buildOrganization({ kind: 'draft', sourceOrgId: ORGANIZATION_ID });
const draftWithChecksum = { ...draft, sourceChecksum: '811c9dc5' };

test('a document keeps sourceChecksum on a copy and adds it to no other organization', () => {
  const { dataset } = new DraftScenario();

  expect(parseDocument(serializeDocument(listRecords(dataset)))).toStrictEqual({ ok: true, dataset });
});

test('hasSameContent detects an absent sourceChecksum on either side', () => {
  expect([hasSameContent(draft, draftWithChecksum), hasSameContent(draftWithChecksum, draft)]).toEqual([false, false]);
});

test('a restore removes a sourceChecksum that the backup lacks', () => {
  const backup = { organizations: [draft], positions: [], people: [] };

  const changeSet = restoreBackup(createDataset({ organizations: [draftWithChecksum] }), backup, NOW);

  expect(changeSet.organizations[0]?.after).toEqual({ ...draft, updatedAt: expect.any(String) });
});

test('undo removes the sourceChecksum that an apply added', () => {
  const organizations = [buildOrganization({ id: ORGANIZATION_ID }), draft];
  const scenario = new DraftScenario(buildDataset({ organizations, positions: [buildPosition()] }));

  scenario.undoEdit(scenario.applyDraft(draft.id));

  expect(scenario.dataset.organizations.get(draft.id)).toEqual({ ...draft, updatedAt: expect.any(String) });
});
