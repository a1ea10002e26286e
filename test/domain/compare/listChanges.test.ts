import { buildChangeMarks, findUnchangedBranchIds } from '../../../src/domain/compare/changeMarks';
import { describePersonEffect } from '../../../src/domain/compare/personEffectText';
import { reorderPosition } from '../../../src/domain/editing/structureEdits';
import { DEFAULT_POSITION_STYLE } from '../../../src/domain/records/defaults';
import { DraftScenario } from '../../builders/drafts';

let scenario: DraftScenario;
beforeEach(() => {
  scenario = new DraftScenario();
});

describe('change list', () => {
  test('a moved branch is one entry', () => {
    scenario.movePosition('Manager', 'Accountant');

    expect(scenario.describeChanges()).toEqual(['moved: Manager and 1 report | Director → Accountant']);
  });

  test('a moved branch does not count a position that was added to it', () => {
    scenario.updatePosition('Accountant', { parentId: null });
    scenario.addPosition('Clerk', 'Accountant');

    expect(scenario.describeChanges()).toEqual([
      'moved: Accountant | Director → Top of the chart',
      'added: Clerk | Open',
    ]);
  });

  test('a removed level is one entry that counts the reports that moved up', () => {
    scenario.deletePosition('Manager');

    expect(scenario.describeChanges()).toEqual([
      'removed: Manager | Was held by Mei Tanaka · 1 report moves up to Director',
    ]);
  });

  test('a report of a removed position that went elsewhere is listed as moved', () => {
    scenario.deletePosition('Manager');
    scenario.movePosition('Engineer', 'Accountant');

    expect(scenario.describeChanges()).toEqual([
      'moved: Engineer | Manager → Accountant',
      'removed: Manager | Was held by Mei Tanaka',
    ]);
  });

  test('a removed branch lists each of its positions', () => {
    scenario.deletePosition('Manager', 'deleteSubtree');

    expect(scenario.describeChanges()).toEqual([
      'removed: Manager | Was held by Mei Tanaka',
      'removed: Engineer | Was open',
    ]);
  });

  test('a position is listed once for each changed field', () => {
    scenario.updatePosition('Engineer', { title: 'Architect', department: '' });
    scenario.assignPerson('Architect', 'Sam');

    expect(scenario.describeChanges()).toEqual([
      'renamed: Architect | Was Engineer',
      'departmentChanged: Architect | Product → No department',
      'reassigned: Architect | Open → Sam Reyes',
    ]);
  });

  test('a repeated title is followed by its holder', () => {
    const { positionId: parentId } = scenario.addPosition('Manager', 'Director');
    scenario.updatePosition('Engineer', { parentId });

    expect(scenario.describeChanges()).toContain('moved: Engineer | Manager (Mei Tanaka) → Manager (Open)');
  });

  test.each<[string, () => unknown]>([
    ['formatting', () => scenario.updatePosition('Manager', { style: { ...DEFAULT_POSITION_STYLE, bold: true } })],
    ['notes', () => scenario.updatePosition('Manager', { notes: 'Part time' })],
    [
      'sibling order',
      () => scenario.runEdit(reorderPosition, { positionId: scenario.getPositionId('Manager'), offset: 1 }),
    ],
  ])('a difference in %s is detected but not listed', (_name, editDraft) => {
    editDraft();

    expect(scenario.getComparison()).toMatchObject({ changes: [], isIdentical: false });
  });
});

describe('effect on people', () => {
  function describeEffects() {
    const comparison = scenario.getComparison();
    return comparison.personEffects.map((effect) => {
      const { label, detail } = describePersonEffect(comparison, effect);
      return `${effect.kind}: ${label} | ${detail}`;
    });
  }

  test('a replaced holder has no position, and the successor is new', () => {
    scenario.assignPerson('Manager', 'Sam');

    expect(describeEffects()).toEqual(['unassigned: Mei Tanaka | Was Manager', 'joined: Sam Reyes | Manager']);
  });

  test('a new holder of the parent position is a new manager', () => {
    scenario.assignPerson('Director', 'Sam');

    expect(describeEffects()).toContain('managerChanged: Mei Tanaka | Amara Okafor → Sam Reyes');
  });

  test('an open manager position is named by its title', () => {
    scenario.movePosition('Manager', 'Accountant');

    expect(describeEffects()).toEqual(['managerChanged: Mei Tanaka | Amara Okafor → Accountant (Open)']);
  });

  test('another position under the same manager is no effect', () => {
    scenario.assignPerson('Accountant', 'Mei');

    expect(describeEffects()).toEqual([]);
  });

  test('a person who also holds a subordinate position is not their own manager', () => {
    scenario.assignPerson('Engineer', 'Mei', 'keep');

    expect(describeEffects()).toEqual([]);
  });
});

describe('marks', () => {
  function getMarkLabel(title: string) {
    return buildChangeMarks(scenario.getComparison().changes, 'after').get(scenario.getPositionId(title))?.label;
  }

  test('a card with several changes names the first and counts the others', () => {
    scenario.movePosition('Engineer', 'Director');
    scenario.assignPerson('Engineer', 'Sam');

    expect(getMarkLabel('Engineer')).toBe('Moved +1');
  });

  test('the reports of a removed level are marked', () => {
    scenario.deletePosition('Manager');

    expect(getMarkLabel('Engineer')).toBe('Moved up');
  });

  test('a large chart collapses only the branches without a change', () => {
    for (let index = 0; index < 40; index += 1) scenario.addPosition('Clerk', 'Accountant');
    scenario.applyDraft();
    scenario.assignPerson('Engineer', 'Sam');
    const { after, changes } = scenario.getComparison();

    const collapsedIds = findUnchangedBranchIds(after, buildChangeMarks(changes, 'after'));

    const managerTitles = ['Director', 'Manager', 'Accountant'];
    expect(managerTitles.filter((title) => collapsedIds.has(scenario.getPositionId(title)))).toEqual(['Accountant']);
  });
});
