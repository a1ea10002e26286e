import fc from 'fast-check';
import type { Comparison } from '../../../src/domain/compare/compareOrganizations';
import { wasSourceEdited } from '../../../src/domain/compare/draftSources';
import type { Change } from '../../../src/domain/compare/listChanges';
import { createPosition, updatePosition } from '../../../src/domain/editing/positionEdits';
import { deletePosition, movePosition, reorderPosition } from '../../../src/domain/editing/structureEdits';
import { DEFAULT_POSITION_STYLE } from '../../../src/domain/records/defaults';
import type { Position } from '../../../src/domain/records/schemas';
import { createForestArbitrary, getPropertyOptions } from '../../builders/arbitraries';
import { DraftScenario } from '../../builders/drafts';
import { buildDataset, buildPerson, ORGANIZATION_ID } from '../../builders/records';

const PEOPLE = [buildPerson(), buildPerson(), buildPerson()];

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'move',
    'moveChildrenUp',
    'deleteSubtree',
    'title',
    'department',
    'assign',
    'format',
    'reorder',
  ),
  positionIndex: fc.nat(),
  parentIndex: fc.nat(),
  // Few values, so that titles repeat.
  text: fc.constantFrom('Analyst', 'Lead', 'Position 1'),
  personId: fc.constantFrom(...PEOPLE.map(({ id }) => id)),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function runOperation(scenario: DraftScenario, organizationId: string, operation: Operation) {
  const { type, text, personId } = operation;
  const positions = scenario.listPositions(organizationId);
  const index = operation.positionIndex % positions.length;
  const positionId = positions[index]?.id;
  if (type === 'add' || !positionId) {
    return scenario.runEdit(createPosition, { organizationId, fields: { title: text, parentId: positionId ?? null } });
  }
  switch (type) {
    case 'move': {
      // A position that comes earlier in pre-order is never a descendant.
      const parentId = positions.slice(0, index)[operation.parentIndex % (index + 1)]?.id ?? null;
      return scenario.runEdit(movePosition, { positionId, parentId });
    }
    case 'moveChildrenUp':
    case 'deleteSubtree':
      return scenario.runEdit(deletePosition, { positionId, mode: type });
    case 'title':
    case 'department':
      return scenario.runEdit(updatePosition, { positionId, fields: { [type]: text } });
    case 'assign':
      return scenario.runEdit(updatePosition, {
        positionId,
        assignment: { type: 'existingPerson', personId, transferMode: 'swap' },
      });
    case 'format':
      return scenario.runEdit(updatePosition, {
        positionId,
        fields: { notes: text, style: { ...DEFAULT_POSITION_STYLE, bold: true } },
      });
    case 'reorder':
      return scenario.runEdit(reorderPosition, { positionId, offset: 1 });
  }
}

/** Calls `checkScenario` with random sources and drafts, each edited after the copy. */
function assertForEditedDrafts(checkScenario: (scenario: DraftScenario) => void) {
  const property = fc.property(
    createForestArbitrary(20),
    fc.array(operationArbitrary, { maxLength: 12 }),
    fc.array(operationArbitrary, { maxLength: 4 }),
    (positions, draftOperations, sourceOperations) => {
      const scenario = new DraftScenario(buildDataset({ positions, people: PEOPLE }));
      for (const operation of draftOperations) runOperation(scenario, scenario.draftId, operation);
      for (const operation of sourceOperations) runOperation(scenario, ORGANIZATION_ID, operation);
      checkScenario(scenario);
    },
  );
  fc.assert(property, getPropertyOptions());
}

function pickListedFields({ parentId, title, department, personId }: Position) {
  return { parentId, title, department, personId };
}

/** Applies `changes` to the listed fields of `comparison.before`, with ids translated to those of `comparison.after`. */
function replayChanges({ before, counterparts }: Comparison, changes: readonly Change[]) {
  const translateId = (id: string) => counterparts.get(id)?.id ?? id;
  const rows = new Map<string, Partial<Position>>();
  const patchRow = (id: string, fields: Partial<Position>) => rows.set(id, { ...rows.get(id), ...fields });
  for (const position of before.positions.values()) {
    const parentId = position.parentId && translateId(position.parentId);
    patchRow(translateId(position.id), { ...pickListedFields(position), parentId });
  }
  const fieldNames = {
    moved: 'parentId',
    renamed: 'title',
    departmentChanged: 'department',
    reassigned: 'personId',
  } as const;
  for (const change of changes) {
    if (change.kind === 'removed') {
      rows.delete(change.before.id);
      for (const { after } of change.movedUpReports) patchRow(after.id, { parentId: after.parentId });
    } else if (change.kind === 'added') {
      patchRow(change.after.id, pickListedFields(change.after));
    } else {
      patchRow(change.after.id, { [fieldNames[change.kind]]: change.after[fieldNames[change.kind]] });
    }
  }
  return rows;
}

function getExpectedRows({ after }: Comparison) {
  return new Map(Array.from(after.positions, ([id, position]) => [id, pickListedFields(position)]));
}

const NO_DIFFERENCES = { changes: [], personEffects: [], isIdentical: true };

test('a fresh copy has no changes', () => {
  assertForEditedDrafts((scenario) => {
    const copyId = scenario.copyAsDraft(scenario.draftId);

    expect(scenario.getComparison(copyId, scenario.draftId)).toMatchObject(NO_DIFFERENCES);
  });
});

test('the change list accounts for each difference', () => {
  assertForEditedDrafts((scenario) => {
    const comparison = scenario.getComparison();

    expect(replayChanges(comparison, comparison.changes)).toEqual(getExpectedRows(comparison));
  });
});

test('the change list has no redundant entry', () => {
  assertForEditedDrafts((scenario) => {
    const comparison = scenario.getComparison();

    for (const omittedChange of comparison.changes) {
      const otherChanges = comparison.changes.filter((change) => change !== omittedChange);
      expect(replayChanges(comparison, otherChanges)).not.toEqual(getExpectedRows(comparison));
    }
  });
});

test('after an apply, source and draft have no changes', () => {
  assertForEditedDrafts((scenario) => {
    scenario.applyDraft();

    expect(scenario.getComparison()).toMatchObject(NO_DIFFERENCES);
  });
});

test('an apply gives the source the content of a draft of its draft', () => {
  assertForEditedDrafts((scenario) => {
    const expectedContent = scenario.listContent();

    scenario.applyDraft(scenario.copyAsDraft(scenario.draftId));

    expect(scenario.listContent(ORGANIZATION_ID)).toEqual(expectedContent);
  });
});

test('an apply does not count as an edit of the source', () => {
  assertForEditedDrafts((scenario) => {
    fc.pre(!scenario.getComparison().isIdentical);
    scenario.applyDraft();

    expect(wasSourceEdited(scenario.dataset, scenario.getComparison().organization, ORGANIZATION_ID)).toBe(false);
  });
});

test('a second apply changes nothing', () => {
  assertForEditedDrafts((scenario) => {
    scenario.applyDraft();
    const expectedDataset = scenario.dataset;

    scenario.applyDraft();

    expect(scenario.dataset).toBe(expectedDataset);
  });
});

test('undo restores the source', () => {
  assertForEditedDrafts((scenario) => {
    const listSourceRecords = () =>
      scenario.listPositions(ORGANIZATION_ID).map((position) => ({ ...position, updatedAt: '' }));
    const expectedRecords = listSourceRecords();

    scenario.undoEdit(scenario.applyDraft());

    expect(listSourceRecords()).toEqual(expectedRecords);
  });
});

test('applying the dated draft restores the previous structure', () => {
  assertForEditedDrafts((scenario) => {
    fc.pre(!scenario.getComparison().isIdentical);
    const expectedContent = scenario.listContent(ORGANIZATION_ID);
    const { datedDraftId } = scenario.applyDraft();

    scenario.applyDraft(datedDraftId);

    expect(scenario.listContent(ORGANIZATION_ID)).toEqual(expectedContent);
    expect(scenario.getComparison(datedDraftId)).toMatchObject(NO_DIFFERENCES);
  });
});
