import { updatePosition } from '../../../src/domain/editing/positionEdits';
import { DraftScenario } from '../../builders/drafts';
import { ORGANIZATION_ID } from '../../builders/records';

function assignNewPerson(scenario: DraftScenario) {
  const assignment = { type: 'newPerson', name: { firstName: 'Ben', lastName: 'Adler' } } as const;
  return scenario.runEdit(updatePosition, { positionId: scenario.getPositionId('Engineer'), assignment });
}

test('undo deletes the person that the edit created', () => {
  const scenario = new DraftScenario();
  const edit = assignNewPerson(scenario);
  const personId = scenario.getPersonId('Ben');

  scenario.undoEdit(edit);

  expect(scenario.dataset.people.get(personId)?.deleted).toBe(true);
});

test('undo keeps a created person who has since got a position in another organization', () => {
  const scenario = new DraftScenario();
  const edit = assignNewPerson(scenario);
  scenario.applyDraft();
  const expectedContent = scenario.listContent(ORGANIZATION_ID);

  scenario.undoEdit(edit);

  expect(scenario.listContent(ORGANIZATION_ID)).toEqual(expectedContent);
});
