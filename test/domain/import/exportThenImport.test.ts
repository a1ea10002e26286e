import { deleteOrganization } from '../../../src/domain/editing/organizationEdits';
import { deletePerson } from '../../../src/domain/editing/personEdits';
import { describeImportedChanges } from '../../../src/domain/import/describeImportedChanges';
import { importRecords } from '../../../src/domain/import/importRecords';
import { createDataset } from '../../../src/domain/records/dataset';
import { buildCompany } from '../../builders/company';
import { DraftScenario } from '../../builders/drafts';
import { NOW, runEdit } from '../../builders/edits';
import { exportBackup, exportWithoutNotes, importJson, parseRecords } from '../../builders/jsonFiles';
import { buildDataset, buildPosition, ORGANIZATION_ID } from '../../builders/records';

test('applying a draft that was imported without notes keeps the notes of its source', () => {
  const owner = new DraftScenario(buildDataset({ positions: [buildPosition({ title: 'CEO', notes: 'Retires' })] }));
  const planner = new DraftScenario(importJson(createDataset(), exportWithoutNotes(owner.dataset)));
  planner.updatePosition('CEO', { title: 'President' });
  owner.dataset = importJson(owner.dataset, exportWithoutNotes(planner.dataset, planner.draftId));

  owner.applyDraft(planner.draftId);

  expect(owner.listContent(ORGANIZATION_ID)).toMatchObject([{ title: 'President', notes: 'Retires' }]);
});

test('importing a backup into its source changes nothing if a holder is deleted', () => {
  const company = buildCompany();
  const { dataset } = runEdit(company.dataset, deletePerson, { personId: company.mei.id });

  expect(importJson(dataset, exportBackup(dataset))).toBe(dataset);
});

describe('an organization that was exported, edited and deleted', () => {
  function buildScenario() {
    const scenario = new DraftScenario();
    const text = exportWithoutNotes(scenario.dataset);
    const exportedContent = scenario.listContent(ORGANIZATION_ID);
    scenario.updatePosition('Director', { title: 'President' }, ORGANIZATION_ID);
    scenario.addPosition('Intern', 'Manager', ORGANIZATION_ID);
    scenario.runEdit(deleteOrganization, { organizationId: ORGANIZATION_ID });
    return { scenario, text, exportedContent };
  }

  test('is imported with the content of the file', () => {
    const { scenario, text, exportedContent } = buildScenario();

    scenario.dataset = importJson(scenario.dataset, text);

    expect(scenario.listContent(ORGANIZATION_ID)).toEqual(exportedContent);
  });

  test('is reported as added with its positions', () => {
    const { scenario, text } = buildScenario();

    const changeSet = importRecords(scenario.dataset, parseRecords(text), NOW);

    expect(describeImportedChanges(changeSet).message).toBe('Added 1 organization and 4 positions.');
  });
});
